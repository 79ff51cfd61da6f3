import { lazy } from 'react';

export const ViewerScreen = lazy(() => import('./screens/ViewerScreen'));
