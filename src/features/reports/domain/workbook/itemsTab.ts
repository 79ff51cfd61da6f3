import type { Cell, Row } from '../../../../shared/domain/cells';
import type { Project } from '../../../../shared/domain/entities';
import { percentOf } from '../../../../shared/domain/numbers/decimal';
import { taxableCost } from '../../../../shared/domain/pricing/bidBuild';
import { linesByTrade } from '../../../../shared/domain/pricing/breakdown';
import type { Line } from '../../../../shared/domain/quantities/Line';
import { workingOf } from '../../../../shared/domain/quantities/working';
import { unitOf } from '../../../../shared/domain/units/units';
import type { Estimate } from '../Estimate';
import { figure, FORMATS, headingRow, type Heading, type Tab } from './cells';

const HEADINGS: readonly Heading[] = [
  ['Trade', 22],
  ['Item', 44],
  ['Unit', 8],
  ['Measured', 13, true],
  ['Waste', 9, true],
  ['Quantity', 13, true],
  ['Unit cost', 13, true],
  ['Extended', 15, true],
  ['Scope', 9],
  ['Alternate', 20],
  ['Working', 60],
  ['Notes', 40],
];
const TAXED: Heading = ['Taxed cost', 15, true];

const LETTERS = {
  trade: 'A',
  extended: 'H',
  scope: 'I',
  alternate: 'J',
  taxed: 'M',
};

export const SCOPES = { base: 'Base', add: 'Add', deduct: 'Deduct' };

/** A column of this sheet, for the summary's formulas. It runs one row past the last item, so a row inserted there counts. */
export const itemColumn = (
  column: keyof typeof LETTERS,
  items: number,
): string => `Items!$${LETTERS[column]}$2:$${LETTERS[column]}$${items + 2}`;

/** Numbered, since formulas find an alternate's items by this text and two may share a name. */
export function alternateLabel(
  { alternates }: Project,
  id?: string,
): string | null {
  const index = alternates.findIndex(each => each.id === id);
  return index < 0 ? null : `${index + 1}. ${alternates[index].name}`;
}

/** An unpriced item's cost stays empty until a price is typed into the workbook. */
function costCell(
  { item, extended }: Line,
  value: number,
  n: number,
  formula: string,
): Cell {
  if (extended !== null) {
    return figure(value, FORMATS.money, formula);
  }
  return item.measureOnly
    ? null
    : {
        format: FORMATS.money,
        formula: `IF(G${n}="","",${formula})`,
      };
}

function itemRow(
  line: Line,
  trade: string,
  n: number,
  { project, notation }: Estimate,
): Row {
  const { item, extended } = line;
  const withWaste = `D${n}*(1+E${n})`;
  const row: Row = [
    trade,
    item.name,
    item.unit,
    figure(line.measured, FORMATS.quantity),
    figure(percentOf(1, item.wastePct), FORMATS.percent),
    unitOf(item.unit).whole
      ? // Without the inner rounding, 100 with 10% waste comes to 111.
        figure(line.quantity, FORMATS.whole, `ROUNDUP(ROUND(${withWaste},8),0)`)
      : figure(line.quantity, FORMATS.quantity, withWaste),
    {
      value: extended === null ? undefined : (item.unitCost ?? undefined),
      format: FORMATS.unitCost,
    },
    costCell(line, extended ?? 0, n, `F${n}*G${n}`),
    SCOPES[item.alternate?.role ?? 'base'],
    alternateLabel(project, item.alternate?.id),
    workingOf(line, project.unitSystem, notation),
    item.notes || null,
  ];
  const taxed = item.costParts ? `F${n}*${item.costParts.material}` : `H${n}`;
  return project.tax?.on === 'materials'
    ? [...row, costCell(line, taxableCost(line), n, taxed)]
    : row;
}

export function itemsTab(estimate: Estimate): Tab {
  const headings =
    estimate.project.tax?.on === 'materials' ? [...HEADINGS, TAXED] : HEADINGS;
  function* rows() {
    yield headingRow(headings);
    let n = 2;
    for (const { trade, lines } of linesByTrade(
      estimate.lines,
      estimate.trades,
    )) {
      for (const line of lines) {
        yield itemRow(line, trade.name, n++, estimate);
      }
    }
  }
  return { name: 'Items', headings, frozenRows: 1, rows: rows() };
}
