import { linesByTrade } from '../../../shared/domain/pricing/breakdown';
import { csvOf, plainNumber } from '../../../shared/domain/csv';
import type { Estimate } from './Estimate';

const HEADER = [
  'trade',
  'name',
  'unit',
  'measured',
  'waste %',
  'quantity',
  'unit cost',
  'extended',
];

/** One row for each item, with every figure in that row's unit. */
export function itemsCsv({ lines, trades, project }: Estimate): string {
  const rows = linesByTrade(lines, trades).flatMap(group =>
    group.lines.map(({ item, measured, quantity, extended }) => {
      // Its cost is outside the bid, which whoever sums the last column has to know.
      const addedBy =
        item.alternate?.role === 'add' &&
        project.alternates.find(({ id }) => id === item.alternate?.id);
      return [
        group.trade.name,
        addedBy ? `${item.name} (alternate: ${addedBy.name})` : item.name,
        item.unit,
        plainNumber(measured, 0, 4),
        plainNumber(item.wastePct, 0, 4),
        plainNumber(quantity, 0, 4),
        ...(extended === null || item.unitCost === null
          ? ['', '']
          : [plainNumber(item.unitCost, 2, 6), plainNumber(extended, 2, 2)]),
      ];
    }),
  );
  return csvOf([HEADER, ...rows]);
}
