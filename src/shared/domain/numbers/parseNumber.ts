import { LIMITS } from '../limits';

export type DecimalMark = '.' | ',';

/** What typed text means, or the sentence to show beside its field. */
export type Parsed<T> =
  | { readonly ok: true; readonly value: T }
  | { readonly ok: false; readonly problem: string };

export type Parser<T> = (text: string, mark: DecimalMark) => Parsed<T>;

export const accepted = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const refused = (problem: string): Parsed<never> => ({
  ok: false,
  problem,
});

const FRACTION_SIGNS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

/** Undoes what phone keyboards and word processors do to quotes, dashes and fractions. */
export function plainText(text: string): string {
  return text
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/[½⅓⅔¼¾⅛⅜⅝⅞]/g, sign => ` ${FRACTION_SIGNS[sign]}`)
    .replace(/\s+/g, ' ')
    .trim();
}

// The middle branch of the first is Indian grouping: 1,25,000.
const WRITTEN_WITH: Record<DecimalMark, RegExp> = {
  '.': /^([1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3}|\d*)(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:[. ']\d{3})+|\d*)(?:,(\d*))?$/,
};

/** A decimal, fraction or mixed number with no sign. The locale's mark decides only where both would fit. */
export function readUnsigned(text: string, mark: DecimalMark): number | null {
  const fraction = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?([1-9]\d*)$/.exec(text);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  const decimal =
    WRITTEN_WITH[mark].exec(text) ??
    WRITTEN_WITH[mark === '.' ? ',' : '.'].exec(text);
  return decimal && /\d/.test(text)
    ? Number(`0${decimal[1].replace(/\D/g, '')}.${decimal[2] ?? ''}`)
    : null;
}

const CURRENCY_SIGN =
  /^(?:[A-Z]{0,2}\$|[€£¥₹₽₩₪₺₴]) ?| ?(?:[$€£¥₹₽₩₪₺₴]|zł|kr)$/;

/** Reads the whole text as a number, or refuses it. */
export const parseNumber: Parser<number> = (text, mark) => {
  const plain = plainText(text).replace(CURRENCY_SIGN, '');
  const isNegative = plain.startsWith('-');
  const value = readUnsigned(
    isNegative ? plain.slice(1).replace(CURRENCY_SIGN, '') : plain,
    mark,
  );
  if (value === null) {
    return refused(`Enter a number, such as 12${mark}5.`);
  }
  return value <= LIMITS.typedNumber
    ? accepted(isNegative ? 0 - value : value)
    : refused('That number is too large.');
};

export const where =
  <T>(
    parse: Parser<T>,
    holds: (value: T) => boolean,
    problem: string,
  ): Parser<T> =>
  (text, mark) => {
    const parsed = parse(text, mark);
    return parsed.ok && !holds(parsed.value) ? refused(problem) : parsed;
  };

export const orBlank =
  <T>(parse: Parser<T>): Parser<T | null> =>
  (text, mark) =>
    text.trim() === '' ? accepted(null) : parse(text, mark);

export const parseZeroOrMore = where(
  parseNumber,
  value => value >= 0,
  'Enter 0 or more.',
);

export const parseAboveZero = where(
  parseNumber,
  value => value > 0,
  'Enter a number above 0.',
);

export const parseWholeNumber = where(
  parseNumber,
  value => Number.isInteger(value) && value >= 1,
  'Enter a whole number, 1 or more.',
);

/** Blank is unpriced. */
export const parseUnitCost = orBlank(parseZeroOrMore);

export const parsePercent = where<number>(
  (text, mark) => parseNumber(text.replace(/%\s*$/, ''), mark),
  value => value >= 0 && value <= 100,
  'Enter 0 to 100.',
);
