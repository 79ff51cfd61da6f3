import { onDemand } from '../../shared/ui/onDemand';

export const FieldScreen = onDemand(() => import('./screens/FieldScreen'));
export const BudgetScreen = onDemand(() => import('./screens/BudgetScreen'));
