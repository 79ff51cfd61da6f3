import {
  filledCells,
  isAmount,
  textOf,
  type PriceList,
  type Row,
} from './cells';
import { headingsIn, proposeColumns, type Columns } from './columns';
import { isUnitLabel } from './unitLabels';

/** Rows under one header. Without a name and a price column it is left out of the import. */
export interface Table {
  /** Its tab, in a workbook that has several. */
  readonly tab: string | null;
  readonly firstRow: number;
  /** Empty for cells that came with no header. */
  readonly headings: readonly string[];
  readonly rows: readonly Row[];
  readonly columns: Columns;
}

export const holdsPrices = ({ columns }: Table): boolean =>
  columns.name !== undefined && columns.price !== undefined;

const INSTEAD_OF_PRICE =
  /\b(call|ask|request|application|contact|poa|tb[acd]|n\/a)\b|^(no|market) price/i;

function isHeader(row: Row, opensBlock: boolean): boolean {
  const filled = filledCells(row);
  if (filled.length < 2 || filled.some(isAmount)) {
    return false;
  }
  const { sure, likely } = headingsIn(row);
  const isUnpricedItem = filled
    .map(textOf)
    .some(
      text =>
        INSTEAD_OF_PRICE.test(text) ||
        (isUnitLabel(text) && !/^(units?|no|nr)\.?$/i.test(text)),
    );
  return sure >= 2 || (opensBlock && likely >= 1 && !isUnpricedItem);
}

/** A header has words over each column of figures, where an item with no price has a blank among them. */
const isBlankAmongFigures = (
  above: Row | undefined,
  row: Row,
  below: readonly Row[],
) =>
  above?.cells.some(
    (cell, index) =>
      !row.cells[index] &&
      isAmount(cell) &&
      below.some(next => isAmount(next.cells[index] ?? '')),
  );

function tablesOn({ name: tab, rows }: PriceList['tabs'][number]) {
  const startingAt = (row: Row, headings: string[]) => ({
    tab,
    firstRow: row.number,
    headings,
    rows: [] as Row[],
  });
  const tables = [startingAt(rows[0], [])];
  let lastWithAmounts: Row | undefined;
  rows.forEach((row, index) => {
    const table = tables[tables.length - 1];
    const followsGap = index > 0 && rows[index - 1].number < row.number - 1;
    // After a gap, two cells are more often a code and a name with no price than a new header.
    const opensBlock =
      (tables.length === 1 && !lastWithAmounts) ||
      (followsGap && filledCells(row).length > 2);
    if (
      !isHeader(row, opensBlock) ||
      (table.headings.length > 0 &&
        isBlankAmongFigures(
          lastWithAmounts,
          row,
          rows.slice(index + 1, index + 20),
        ))
    ) {
      table.rows.push(row);
      if (filledCells(row).length > 1 && row.cells.some(isAmount)) {
        lastWithAmounts = row;
      }
    } else if (row.cells.join('\n') !== table.headings.join('\n')) {
      tables.push(startingAt(row, row.cells.map(textOf)));
    }
  });
  return tables.filter(table =>
    table.rows.some(row => filledCells(row).length > 1),
  );
}

/** The tables of a list, each with the columns proposed for it. */
export function findTables(list: PriceList): Table[] {
  const found = list.tabs.flatMap(tablesOn);
  const proposed = (guessed?: (typeof found)[number]) =>
    found.map(table => ({
      ...table,
      columns: proposeColumns(table.headings, table.rows, table === guessed),
    }));
  const byHeadings = proposed();
  return byHeadings.some(holdsPrices)
    ? byHeadings
    : proposed([...found].sort((a, b) => b.rows.length - a.rows.length)[0]);
}
