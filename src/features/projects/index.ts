import { lazy } from 'react';

export const StartScreen = lazy(() => import('./screens/StartScreen'));
