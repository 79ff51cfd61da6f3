import Papa from 'papaparse';
import { exact } from './numbers/decimal';

/** With a dot and no grouping or exponent, whatever the device's locale. */
export function plainNumber(value: number, fewest: number, most: number) {
  const rounded = exact(value).round(most);
  return rounded.eq(rounded.round(fewest))
    ? rounded.toFixed(fewest)
    : rounded.toFixed();
}

/** The byte order mark is what makes Excel read it as UTF-8. */
export const csvOf = (rows: string[][]): string =>
  `\uFEFF${Papa.unparse(rows, {
    newline: '\r\n',
    // Papa's own pattern misses text that has a line break in it.
    escapeFormulae: /^[=+\-@\t\r]/,
  })}\r\n`;
