import { LIMITS } from '../limits';
import type { Amount, TapeUnit } from '../units/units';
import {
  accepted,
  plainText,
  readUnsigned,
  refused,
  type DecimalMark,
  type Parser,
} from './parseNumber';

export interface TapeLength extends Amount {
  readonly unit: TapeUnit;
}

const UNIT_ENDINGS: readonly (readonly [TapeUnit, RegExp])[] = [
  ['mm', / ?(mm|millimet(er|re)s?)$/],
  ['cm', / ?(cm|centimet(er|re)s?)$/],
  ['m', / ?(m|met(er|re)s?)$/],
  ['in', / ?("|in\.?|inch|inches)$/],
  ['ft', / ?('|ft\.?|foot|feet|lf)$/],
];

const FEET_THEN_INCHES =
  /^(.+?) ?(?:'|ft\.?|foot|feet) ?-? ?(\d.*?) ?(?:"|in\.?|inch|inches)?$/;

function readLength(
  text: string,
  mark: DecimalMark,
  bareUnit: TapeUnit,
): TapeLength | null {
  const both = FEET_THEN_INCHES.exec(text);
  if (both) {
    const feet = readUnsigned(both[1], mark);
    const inches = readUnsigned(both[2], mark);
    return feet === null || inches === null || inches >= 12
      ? null
      : { value: feet + inches / 12, unit: 'ft' };
  }
  const [unit, ending] = UNIT_ENDINGS.find(([, pattern]) =>
    pattern.test(text),
  ) ?? [bareUnit, ''];
  const value = readUnsigned(text.replace(ending, ''), mark);
  return value === null ? null : { value, unit };
}

/** Reads a length above zero. A unit in the text beats `bareUnit`, which the field must show. */
export const lengthParser =
  (bareUnit: TapeUnit): Parser<TapeLength> =>
  (text, mark) => {
    const plain = plainText(text).toLowerCase();
    const length =
      plain.length > 60
        ? null
        : readLength(plain.replace(/^-/, ''), mark, bareUnit);
    if (!length) {
      return refused(`Enter a length, such as 12'-6" or 3${mark}5 m.`);
    }
    if (length.value === 0 || plain.startsWith('-')) {
      return refused('Enter a length greater than 0.');
    }
    return length.value <= LIMITS.typedNumber
      ? accepted(length)
      : refused('That length is too large.');
  };
