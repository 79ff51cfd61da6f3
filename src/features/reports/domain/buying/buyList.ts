import type { Estimate } from '../Estimate';
import { facts, letterhead, paragraph, title } from '../print/blocks';
import { gap, roomOn, type Block, type Flow } from '../print/flow';
import { PAPERS } from '../print/marks';
import { table, type Columns, type TableRow } from '../print/table';
import { purchases } from './purchases';

const COLUMNS: Columns = [
  ['Size', 100],
  ['Quantity', 100],
];

function* blocksOf(estimate: Estimate, room: number): Generator<Block> {
  const { project, settings, notation, today } = estimate;
  const rows = purchases(estimate).flatMap(
    ({ trade, name, quantity, unit, size }, index, all): TableRow[] => [
      ...(trade === all[index - 1]?.trade
        ? []
        : [{ name: trade.name, look: 'group' as const }]),
      { name, figures: [size, notation.quantity(quantity, unit)] },
    ],
  );
  yield* letterhead(settings.company, room);
  yield* title('Buy list', project.name, room);
  yield facts(
    [
      ['Date', notation.date(today)],
      ['Site', project.proposal.site],
    ],
    room,
  );
  yield gap(16);
  yield* rows.length > 0
    ? table('Item', COLUMNS, rows, room)
    : paragraph(
        'No material is measured yet, so there is nothing to order.',
        room,
      );
}

/** It has no prices, so it can go to a supplier. */
export function buyList(estimate: Estimate): Flow {
  const paper = PAPERS[estimate.settings.paper];
  return {
    paper,
    footer: `Buy list · ${estimate.project.name}`,
    blocks: blocksOf(estimate, roomOn(paper)),
  };
}
