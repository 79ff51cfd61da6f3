import { priceAlternates } from '../../../../shared/domain/pricing/alternates';
import type { Line } from '../../../../shared/domain/quantities/Line';
import type { Estimate } from '../Estimate';
import { heading } from '../print/blocks';
import { together, type Block } from '../print/flow';
import { table, type Columns, type TableRow } from '../print/table';
import { awaitsPrice, clientPrices, isOffered } from './clientPrices';
import type { Wording } from './wording';

const TO_FOLLOW = 'Price to follow';
const PRICE: Columns = [['Price', 110]];
const FIRST_COLUMN = {
  sum: 'Description',
  trade: 'Trade',
  location: 'Location',
  item: 'Item',
};

function* priceRows(
  estimate: Estimate,
  by: Wording['pricesBy'],
): Generator<TableRow> {
  const { project, notation, money } = estimate;
  const { rows, beforeTax, tax, total } = clientPrices(estimate, by);
  for (const [index, { name, group, quantity, price }] of rows.entries()) {
    if (group && group !== rows[index - 1]?.group) {
      yield { name: group, look: 'group' };
    }
    const figure = price === 0 ? 'Included' : money(price);
    yield {
      name,
      figures: quantity
        ? [notation.quantity(quantity.value, quantity.unit), figure]
        : [figure],
    };
  }
  if (project.tax?.on === 'price' && rows.length > 0) {
    yield {
      name: `Price before ${project.tax.name}`,
      look: 'sum',
      figures: [money(beforeTax)],
    };
    yield { name: project.tax.name, figures: [money(tax)] };
  }
  yield {
    name: 'Total',
    look: 'total',
    figures: [rows.length > 0 ? money(total) : TO_FOLLOW],
  };
}

export function* priceTable(
  estimate: Estimate,
  by: Wording['pricesBy'],
  room: number,
): Generator<Block> {
  const columns: Columns =
    by === 'item' ? [['Quantity', 100], ...PRICE] : PRICE;
  yield* heading('Price');
  yield* table(FIRST_COLUMN[by], columns, priceRows(estimate, by), room);
}

const namesOf = (verb: string, lines: readonly Line[]) =>
  lines.some(isOffered)
    ? `${verb}: ${lines
        .filter(isOffered)
        .map(line => line.item.name)
        .join('; ')}`
    : '';

export function alternatesTable(
  { lines, project, money }: Estimate,
  room: number,
): Block[] {
  const rows = priceAlternates(lines, project).flatMap(
    ({ name, adds, deducts, change }): TableRow | [] => {
      const members = [...adds, ...deducts];
      const price =
        Math.abs(change) < 0.005
          ? 'No change'
          : `${change < 0 ? 'Deduct' : 'Add'} ${money(Math.abs(change))}`;
      return members.some(isOffered)
        ? {
            name,
            details: [namesOf('Adds', adds), namesOf('Leaves out', deducts)],
            figures: [members.some(awaitsPrice) ? TO_FOLLOW : price],
          }
        : [];
    },
  );
  return rows.length === 0
    ? []
    : together(
        ...heading('Alternates'),
        ...table('Option', [['Change to the total', 110]], rows, room),
      );
}
