import { useNotation } from '../../../shared/ui/hooks/useServices';
import type { PriceFields } from '../domain/PriceBook';
import { shownUnit } from '../domain/unknownUnits';

export const perUnit = (unit: string): string =>
  unit === 'EA' ? 'each' : `per ${unit}`;

export function usePriceWords() {
  const notation = useNotation();
  const amount = (price: PriceFields) =>
    notation.unitCost(price.amount, price.currency);
  return {
    amount,
    /** $47.00 per carton */
    whole: (price: PriceFields) =>
      `${amount(price)} ${perUnit(shownUnit(price))}`,
    /** 20,000 prices */
    count: ({ length }: { length: number }) =>
      `${notation.number(length)} ${length === 1 ? 'price' : 'prices'}`,
  };
}
