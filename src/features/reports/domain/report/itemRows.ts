import { roundTo } from '../../../../shared/domain/numbers/decimal';
import {
  priceAlternates,
  signedMoney,
} from '../../../../shared/domain/pricing/alternates';
import {
  baseLines,
  costOfLines,
  linesByTrade,
} from '../../../../shared/domain/pricing/breakdown';
import type { Line } from '../../../../shared/domain/quantities/Line';
import { workingOf } from '../../../../shared/domain/quantities/working';
import type { Estimate } from '../Estimate';
import type { Columns, TableRow } from '../print/table';
import { totalOf } from './footed';

export const ITEM_COLUMNS: Columns = [
  ['Measured', 74],
  ['Waste', 40],
  ['Quantity', 74],
  ['Unit cost', 64],
  ['Extended', 72],
];

function itemRow(line: Line, estimate: Estimate, sign = 1): TableRow {
  const { project, notation, money } = estimate;
  const { item, source, extended } = line;
  const measured = notation.quantity(line.measured, item.unit);
  const follows = estimate.followsOf(item);
  // A plain item's columns are its whole working.
  const isPlain =
    !follows &&
    item.steps.length === 0 &&
    source.unit === item.unit &&
    line.quantity === line.withWaste &&
    source.pieces.every(piece => piece.repeats === 1);
  const working = isPlain ? '' : workingOf(line, project.unitSystem, notation);
  const details = [follows ? `${working} (${follows})` : working, item.notes];
  if (item.measureOnly) {
    const figures = [measured, '', '', '', 'Measures only'];
    return { name: item.name, look: 'soft', figures, details };
  }
  const figures = [
    measured,
    notation.percent(item.wastePct),
    notation.quantity(line.quantity, item.unit),
    ...(extended === null || item.unitCost === null
      ? ['', 'Unpriced']
      : [
          notation.unitCost(item.unitCost, project.currency),
          money(sign * extended),
        ]),
  ];
  return { name: item.name, figures, details };
}

const costsOf = (lines: readonly Line[], sign = 1) =>
  lines.map(line => sign * (line.extended ?? 0));

/** The base bid's items under their trades. */
export function* itemRows(estimate: Estimate): Generator<TableRow> {
  const { bid, money } = estimate;
  const groups = linesByTrade(baseLines(estimate.lines), estimate.trades);
  for (const { trade, lines } of groups) {
    yield { name: trade.name, look: 'group', swatch: trade.color };
    for (const line of lines) {
      yield itemRow(line, estimate);
    }
    yield* totalOf(
      costsOf(lines),
      { name: `${trade.name} total`, amount: costOfLines(lines) },
      money,
    );
  }
  yield* totalOf(
    groups.map(group => costOfLines(group.lines)),
    { name: 'Subtotal', look: 'total', amount: bid.subtotal },
    money,
  );
}

/** What each alternate adds and takes out, and the markups on the difference. */
export function* alternateRows(estimate: Estimate): Generator<TableRow> {
  const { lines, project, notation, money } = estimate;
  for (const { name, adds, deducts, change } of priceAlternates(
    lines,
    project,
  )) {
    const amount = costOfLines(adds) - costOfLines(deducts);
    yield { name, look: 'group' };
    yield* adds.map(line => itemRow(line, estimate));
    yield* deducts.map(line => itemRow(line, estimate, -1));
    yield* totalOf(
      [...costsOf(adds), ...costsOf(deducts, -1)],
      { name: 'Change in cost', amount },
      money,
    );
    yield {
      name: project.tax ? 'Markups and tax' : 'Markups',
      figures: [money(roundTo(change, 2) - roundTo(amount, 2))],
    };
    yield {
      name: 'Change to the final total',
      look: 'sum',
      figures: [signedMoney(notation, change, project.currency)],
    };
  }
}
