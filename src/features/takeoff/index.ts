import { lazy } from 'react';

export const TakeoffScreen = lazy(() => import('./screens/TakeoffScreen'));
export const ItemScreen = lazy(() => import('./screens/ItemScreen'));
