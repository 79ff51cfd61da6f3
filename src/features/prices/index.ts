import { onDemand } from '../../shared/ui/onDemand';

export { PriceBookFold } from './components/PriceBookFold';
export { useLinkedPrices } from './hooks/useLinkedPrices';
export { isPriceList, usePriceImport } from './hooks/usePriceImport';

export const PriceBookScreen = onDemand(
  () => import('./screens/PriceBookScreen'),
);
export const PriceImportScreen = onDemand(
  () => import('./screens/PriceImportScreen'),
);
export const RepriceFromBook = onDemand(
  () => import('./components/Repricing'),
  null,
);
