import { lazy } from 'react';

export const PriceBookScreen = lazy(() => import('./screens/PriceBookScreen'));
export const PriceImportScreen = lazy(
  () => import('./screens/PriceImportScreen'),
);
