import { onDemand } from '../../shared/ui/onDemand';

export const SheetsScreen = onDemand(() => import('./screens/SheetsScreen'));
export const RevisionScreen = onDemand(
  () => import('./screens/RevisionScreen'),
);
export { SheetOptions } from './components/SheetOptions';
export { usePlanImport } from './hooks/usePlanImport';
export { useReplaceDrawing } from './hooks/useReplaceDrawing';
export { useUnlockPlan } from './hooks/useUnlockPlan';
