import { lazy } from 'react';

export const KitsScreen = lazy(() => import('./screens/KitsScreen'));
