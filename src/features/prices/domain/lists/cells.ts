import { settle } from '../../../../shared/domain/numbers/decimal';
import {
  readUnsigned,
  type DecimalMark,
} from '../../../../shared/domain/numbers/parseNumber';

/** Tidied text, or a workbook's number. */
export type Cell = string | number;

export interface Row {
  /** As the spreadsheet numbers it. */
  readonly number: number;
  readonly cells: readonly Cell[];
}

/** A file or a paste, with its empty rows left out. */
export interface PriceList {
  readonly tabs: readonly { name: string | null; rows: readonly Row[] }[];
  /** Null for a workbook. */
  readonly delimiter: string | null;
}

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'number' ? String(settle(cell)) : (cell ?? '');

export const filledCells = (row: Row): Cell[] =>
  row.cells.filter(cell => cell !== '');

const SIGNS = new Map(
  Object.entries({
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₪': 'ILS',
    '₺': 'TRY',
    '₴': 'UAH',
    zł: 'PLN',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    R$: 'BRL',
  }),
);
const CURRENCY =
  /[A-Z]{0,2}\$|[€£₹₪₺₴¥]|zł|\b(?:Rs|kr)(?![a-z])\.?|\b(USD|EUR|GBP|CAD|AUD|NZD|AED|BRL|CHF|CNY|CZK|DKK|HKD|ILS|INR|JPY|KES|MXN|MYR|NGN|NOK|PHP|PLN|RON|SAR|SEK|SGD|TRY|UAH|ZAR)(?![A-Z])/;

/** The currency that a cell or heading names: its code, or `$` for a dollar that it leaves open. */
export function currencyIn(text: string): string | null {
  const [sign, code] = CURRENCY.exec(text) ?? [];
  return sign === '$' ? sign : (code ?? SIGNS.get(sign ?? '') ?? null);
}

const WRITTEN_PRICE =
  /^([-−(])? ?([.,]?\d[\d.,'’ ]*?)(?:[.,]-)? ?\)?(?: ?(\/ ?\S.*|per .+|each|ea\.?))?$/i;

/** "$1,250.00 / MSF", taken apart. */
function partsOf(text: string) {
  const [, minus, figure, per = ''] =
    WRITTEN_PRICE.exec(text.normalize('NFKC').replace(CURRENCY, '').trim()) ??
    [];
  // What follows the stroke of a date or a fraction is no unit.
  return figure && !/^\/ ?(?!1,?000?(?:$|[ a-z]))\d/i.test(per)
    ? { sign: minus ? -1 : 1, figure: figure.replace(/’/g, "'"), per }
    : null;
}

/** The figure in a price cell, and any unit written after it. */
export function readAmount(
  cell: Cell,
  mark: DecimalMark,
): { amount: number; per: string } | null {
  if (typeof cell === 'number' || /^\d(\.\d+)?e[+-]\d\d?$/i.test(cell)) {
    return { amount: Number(cell), per: '' };
  }
  const parts = partsOf(cell);
  const size = parts && readUnsigned(parts.figure, mark);
  return parts && size !== null
    ? { amount: parts.sign * size, per: parts.per }
    : null;
}

export const isAmount = (cell: Cell): boolean => readAmount(cell, '.') !== null;

/**
 * A column's decimal mark, from the cells that can be read only one way. Where they are silent or
 * disagree, `doubt` is the first cell that can be read both ways, such as 1,250.
 */
export function decimalMarkOf(
  cells: readonly Cell[],
  delimiter: string | null,
): { mark: DecimalMark; doubt: string | null } {
  const marks = new Set<DecimalMark>();
  let doubt: string | null = null;
  for (const cell of cells) {
    const figure = typeof cell === 'string' && partsOf(cell)?.figure;
    const found = figure ? figure.match(/[.,]/g) : null;
    if (!figure || !found) {
      continue;
    }
    const isPlain =
      !/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) ||
      (delimiter === ',' && found[0] === '.');
    if (isPlain) {
      const isGrouping = found.length > 1 && found[0] === found.at(-1);
      marks.add((found.at(-1) === '.') === isGrouping ? ',' : '.');
    } else if (/^[$£]/.test(cell)) {
      marks.add('.');
    } else {
      doubt ??= figure;
    }
  }
  return {
    mark: marks.size === 1 && marks.has(',') ? ',' : '.',
    doubt: marks.size === 1 ? null : doubt,
  };
}
