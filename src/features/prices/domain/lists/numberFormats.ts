import type { Cell } from './cells';

/** What a workbook's number stands for, under its cell's format. */
export type NumberReading = (value: number) => Cell;

const LITERAL = /"[^"]*"|\\./g;
const LAYOUT = /\[[^\]]*\]|[_*]./g;
const DAY_MS = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);

/** As text, so that a date is never taken for a price. */
const asDate: NumberReading = days =>
  new Date(DAY_ZERO + days * DAY_MS).toJSON()?.slice(0, 10) ?? '';

function asCode(format: string): NumberReading {
  const places = format.replace(LITERAL, '').replace(/[^0]/g, '').length;
  return value => {
    if (!Number.isSafeInteger(value) || value < 0) {
      return value;
    }
    const digits = [...String(value).padStart(places, '0')];
    let left = places;
    return format.replace(
      /"([^"]*)"|\\(.)|0/g,
      (_, quoted, escaped) =>
        quoted ?? escaped ?? digits.splice(0, digits.length - --left).join(''),
    );
  };
}

/** A date or a padded code (000123, 09 29 00) is read as it shows. Any other number keeps all its digits. */
export function readingOf(id: number, format = ''): NumberReading {
  const signs = format.replace(LITERAL, '').replace(LAYOUT, '');
  const isBuiltInDate =
    (id >= 14 && id <= 22) ||
    (id >= 27 && id <= 36) ||
    (id >= 45 && id <= 47) ||
    (id >= 50 && id <= 58);
  if (format ? /^[^0#]*[dmy][^0#]*$/i.test(signs) : isBuiltInDate) {
    return asDate;
  }
  return /^[- ]*0[- ]*0[-0 ]*$/.test(signs) ? asCode(format) : value => value;
}
