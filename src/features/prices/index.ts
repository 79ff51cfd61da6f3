import { lazy } from 'react';

export { PriceBookFold, RepriceFromBook } from './components/loadedLater';
export { useLinkedPrices } from './hooks/useLinkedPrices';
export { isPriceList, usePriceImport } from './hooks/usePriceImport';

export const PriceBookScreen = lazy(() => import('./screens/PriceBookScreen'));
export const PriceImportScreen = lazy(
  () => import('./screens/PriceImportScreen'),
);
