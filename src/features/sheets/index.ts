import { lazy } from 'react';

export const SheetsScreen = lazy(() => import('./screens/SheetsScreen'));
export const RevisionScreen = lazy(() => import('./screens/RevisionScreen'));
