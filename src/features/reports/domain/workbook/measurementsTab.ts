import type { Row } from '../../../../shared/domain/cells';
import { settle } from '../../../../shared/domain/numbers/decimal';
import type { Line, Piece } from '../../../../shared/domain/quantities/Line';
import { fromBase } from '../../../../shared/domain/units/units';
import type { Estimate } from '../Estimate';
import { figure, FORMATS, headingRow, type Heading, type Tab } from './cells';

const HEADINGS: readonly Heading[] = [
  ['Sheet', 28],
  ['Item', 44],
  ['Measurement', 20],
  ['Location', 16],
  ['Unit', 8],
  ['Size', 13, true],
  ['Repeats', 9, true],
  ['Total', 13, true],
];

function* rowsOf({ sheets, lines }: Estimate): Generator<Row> {
  const bySheet = new Map<
    string | null,
    { name: string; pieces: [Line, Piece][] }
  >(
    [...sheets, { id: null, name: 'Typed' }].map(({ id, name }) => [
      id,
      { name, pieces: [] },
    ]),
  );
  for (const line of lines) {
    for (const piece of line.source.pieces) {
      if (piece.measurement.lineItemId === line.item.id) {
        bySheet.get(piece.measurement.sheetId)?.pieces.push([line, piece]);
      }
    }
  }

  yield headingRow(HEADINGS);
  for (const { name, pieces } of bySheet.values()) {
    for (const [{ item, source }, { measurement, size, repeats }] of pieces) {
      const format = item.kind === 'count' ? FORMATS.whole : FORMATS.quantity;
      const once = fromBase(size, source.unit);
      yield [
        name,
        item.name,
        measurement.name || null,
        measurement.location,
        source.unit,
        figure(settle(once), format),
        repeats,
        figure(settle(once * repeats), format),
      ];
    }
  }
}

/** Every measurement, sheet by sheet, less its cut-outs and before any conversion. */
export const measurementsTab = (estimate: Estimate): Tab => ({
  name: 'Measurements',
  headings: HEADINGS,
  frozenRows: 1,
  rows: rowsOf(estimate),
});
