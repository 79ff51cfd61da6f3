import { lazy } from 'react';

export const FieldScreen = lazy(() => import('./screens/FieldScreen'));
export const BudgetScreen = lazy(() => import('./screens/BudgetScreen'));
