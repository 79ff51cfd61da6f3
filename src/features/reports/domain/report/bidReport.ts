import { marginOf } from '../../../../shared/domain/pricing/breakdown';
import { counted } from '../../../../shared/domain/words';
import type { Estimate } from '../Estimate';
import {
  bullet,
  facts,
  heading,
  letterhead,
  paragraph,
  title,
} from '../print/blocks';
import { gap, roomOn, together, type Block, type Flow } from '../print/flow';
import { INKS, PAPERS } from '../print/marks';
import { table, type TableRow } from '../print/table';
import { alternateRows, ITEM_COLUMNS, itemRows } from './itemRows';
import { buildRows, locationRows, makeupRows } from './summaryRows';

const CAUTION = { size: 8.5, bold: true, colour: INKS.caution };

function* blocksOf(
  estimate: Estimate,
  warnings: readonly string[],
  room: number,
): Generator<Block> {
  const { project, bid, settings, notation, money } = estimate;
  const breakdown = (name: string, first: string, rows: TableRow[]) =>
    rows.length === 0
      ? []
      : together(
          ...heading(name),
          ...table(first, [['Amount', 100]], rows, room),
        );

  yield* letterhead(settings.company, room);
  yield* title('Bid report', project.name, room);
  yield facts(
    [
      ['Client', project.client],
      ['Date', notation.date(estimate.today)],
      ['Final total', money(bid.total)],
      ['Margin', notation.percent(marginOf(bid))],
    ],
    room,
  );
  yield gap(8);
  yield* paragraph(
    'Internal copy: it shows costs and markups, and is not for the client.' +
      (warnings.length > 0
        ? ` See ${counted(warnings.length, 'warning')} at the end.`
        : ''),
    room,
    CAUTION,
  );

  yield* heading('Bid build');
  yield* table(
    'Trade or markup',
    [
      ['Rate', 60],
      ['Base', 100],
      ['Amount', 100],
    ],
    buildRows(estimate),
    room,
  );
  yield* breakdown('Cost breakdown', 'Cost', makeupRows(estimate));
  yield* breakdown('By location', 'Location', locationRows(estimate));
  if (estimate.lines.length > 0) {
    yield* heading('Items');
    yield* table('Item', ITEM_COLUMNS, itemRows(estimate), room);
  }
  if (project.alternates.length > 0) {
    yield* heading('Alternates');
    yield* table('Item', ITEM_COLUMNS, alternateRows(estimate), room);
  }

  yield* heading('Bid check');
  if (warnings.length === 0) {
    yield* paragraph('No warnings.', room, { size: 8.5 });
  }
  for (const warning of warnings) {
    yield* bullet(warning, room, { size: 8.5 });
  }
}

/** The estimator's own copy, with costs, markups, working and warnings. */
export function bidReport(
  estimate: Estimate,
  warnings: readonly string[],
): Flow {
  const paper = PAPERS[estimate.settings.paper];
  return {
    paper,
    footer: `Internal bid report · ${estimate.project.name}`,
    blocks: blocksOf(estimate, warnings, roomOn(paper)),
  };
}
