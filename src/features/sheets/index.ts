import { lazy } from 'react';

export const SheetsScreen = lazy(() => import('./screens/SheetsScreen'));
export const RevisionScreen = lazy(() => import('./screens/RevisionScreen'));
export { SheetOptions } from './components/SheetOptions';
export { usePlanImport } from './hooks/usePlanImport';
export { useReplaceDrawing } from './hooks/useReplaceDrawing';
export { useUnlockPlan } from './hooks/useUnlockPlan';
