import type { Box } from '../../../../shared/domain/geometry/points';
import { centreOf } from '../Lettering';
import type { Work } from '../Work';
import type { Entry } from './captions';

/** A discipline's letters and a number: A-101, S2.1, AF101, A1-101, A-100-B. */
const USUAL = /^\p{Lu}{1,3}[-. ]?\d{1,4}(?:[-.]\d{1,3})?(?:[-.]?\p{L})?$/u;
/** Any joined-up code with a digit in it, such as E-PL-03-B1 or 1908116. */
const CODE = /^(?=.*\d)[\p{L}\d]{1,10}(?:[-._/][\p{L}\d]{1,10}){0,8}$/u;
const DATE = /^(?:\d\d?[-./]\w{1,3}[-./]\d{2,4}|\d{4}[-./]\d\d[-./]\d\d)$/;
const REVISION = /^(?:rev|ver|issue)/i;
const PAPER_SIZE = /^A[0-4]$/;

const CAPTION_WEIGHT = {
  number: 5,
  page: 2.5,
  title: -2,
  rival: -5,
  other: -1.5,
};
const ENOUGH = 4.5;

/** Where a box's middle is, in fractions of a frame. */
export function placeIn(frame: Box, box: Box): number[] {
  const [x, y] = centreOf(box);
  return [(x - frame.x) / frame.width, (y - frame.y) / frame.height];
}

/** Takes "3" from "3 of 12", and closes up "A - 101". */
const codeIn = (text: string) =>
  text
    .replace(/ (?:of|van|von|de|sur|di|\/) ?\d*$/i, '')
    .replace(/ ?([-.]) ?/g, '$1');

function shapeWeight(code: string, isCaptioned: boolean): number {
  if (DATE.test(code) || REVISION.test(code)) {
    return -Infinity;
  }
  if (USUAL.test(code)) {
    // One letter and one digit is as often a paper size, a grid line or a type mark.
    return PAPER_SIZE.test(code) || code.length < 3 ? -0.5 : 1.5;
  }
  if (!CODE.test(code)) {
    return -Infinity;
  }
  if (/\p{Lu}/u.test(code) && /[-._]/.test(code)) {
    return 0.5;
  }
  return isCaptioned ? -0.5 : -2.5;
}

/** The entry most like a sheet number by its shape, caption, size and place, if any is enough like one. */
export function* findSheetNumber(
  entries: readonly Entry[],
  bodySize: number,
  frame: Box,
): Work<Entry | null> {
  let best: Entry | null = null;
  let bestScore = ENOUGH;
  for (const entry of entries) {
    const text = codeIn(entry.text);
    const [right, bottom] = placeIn(frame, entry.box).map(at => 1 - at);
    const toAnyCorner = Math.hypot(
      Math.min(right, 1 - right),
      Math.min(bottom, 1 - bottom),
    );
    const captioned = entry.caption ? CAPTION_WEIGHT[entry.caption] : 0;
    const score =
      shapeWeight(text, captioned > 0) +
      captioned +
      1.6 * Math.min(2.2, Math.log2(entry.size / bodySize)) +
      Math.max(-2, 2 - 12 * toAnyCorner) +
      Math.max(0, 1.5 - 4 * Math.hypot(right, bottom));
    if (score > bestScore) {
      [best, bestScore] = [{ ...entry, text }, score];
    }
    yield;
  }
  return best;
}
