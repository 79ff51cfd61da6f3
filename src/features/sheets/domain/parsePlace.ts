import {
  parseWholeNumber,
  where,
  type Parser,
} from '../../../shared/domain/numbers/parseNumber';

/** A position or page number, counted from 1. */
export const parsePlaceAmong = (count: number): Parser<number> =>
  where(
    parseWholeNumber,
    place => place <= count,
    `Enter a number from 1 to ${count}.`,
  );
