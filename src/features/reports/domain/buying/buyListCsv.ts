import { csvOf, plainNumber } from '../../../../shared/domain/csv';
import type { Estimate } from '../Estimate';
import { purchases } from './purchases';

export const buyListCsv = (estimate: Estimate): string =>
  csvOf([
    ['trade', 'name', 'quantity', 'unit', 'size'],
    ...purchases(estimate).map(({ trade, name, quantity, unit, size }) => [
      trade.name,
      name,
      plainNumber(quantity, 0, 2),
      unit,
      size,
    ]),
  ]);
