import {
  boxAround,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { spansAt } from '../../../../shared/domain/markup/rings';
import { toBase } from '../../../../shared/domain/units/units';
import { centreOf, gapsBetween, type Lettering } from '../Lettering';
import type { Outline } from './outline';

/** Letters of any alphabet that has capitals, without the property escapes that Hermes lacks. */
const WORD = /[A-Za-zÀ-ɏͰ-ԯ]{3}|\b(WC|RM|CL|BR)\b/;
const ROOM_WORD =
  /room|\b(bed|bath|kitchen|living|dining|office|closet|clo?\b|wic\b|linen|hall|corridor|entry|foyer|lobby|garage|laundry|utility|pantry|stor|toilet|wc|den|study|lounge|stair|suite|mech|elec|porch)/i;
const ROOM_NUMBER = /^#?[A-Z]{0,2}-?\d{1,4}(\.\d{1,2})?[A-Z]?$/;
/** Finish codes, sizes, heights and the like. */
const NOT_A_NAME =
  /[A-Za-z]-\w*\d|\d\s*['"x×]|[=@:]|\b(typ|see|ceiling|clg|aff)\b/i;
const PRINTED_AREA = /(\d[\d.,]*)\s*(m[²2]|N?\.?S\.?F\b|SQ\.? ?FT|ft[²2])/i;
const PRINTED_SIZE = /\d['"]\s*[x×]\s*\d/i;

/** A printed area is rounded, and may be taken to another face of the wall. */
const AREA_SLACK = 0.05;
/** No wrong outline is likely to come this near by chance. */
const CLOSE_FIT = 0.02;
/** In metres. */
const HALF_A_WALL = 0.07;

const isName = ({ text }: Lettering) =>
  WORD.test(text) &&
  !NOT_A_NAME.test(text) &&
  !PRINTED_AREA.test(text) &&
  text.split(' ').length <= 4;

/** Lines of text one above another, in reading order. */
function stackAround(
  first: Lettering,
  others: readonly Lettering[],
): Lettering[] {
  const stack = new Set([first]);
  const downward = first.upright ? 0 : 1;
  for (const line of stack) {
    for (const other of others) {
      const gaps = gapsBetween(line.box, other.box);
      if (gaps[downward] < first.size && gaps[1 - downward] < 0) {
        stack.add(other);
      }
    }
  }
  return [...stack].sort(
    (a, b) => centreOf(a.box)[downward] - centreOf(b.box)[downward],
  );
}

function nameAmong(inside: readonly Lettering[]): string {
  const standing = (line: Lettering) =>
    line.size *
    (ROOM_WORD.test(line.text) ? 2 : 1) *
    (stackAround(line, inside).some(({ text }) => PRINTED_AREA.test(text))
      ? 1.5
      : 1);
  const [main] = inside
    .filter(isName)
    .sort((a, b) => standing(b) - standing(a));
  if (!main) {
    return '';
  }
  const alike = inside.filter(
    line =>
      ROOM_NUMBER.test(line.text) ||
      (isName(line) && Math.abs(line.size / main.size - 1) < 0.15),
  );
  return stackAround(main, alike)
    .slice(0, 4)
    .map(({ text }) => text)
    .join(' ');
}

function hasSeveralNames(inside: readonly Lettering[]): boolean {
  const [largest, ...others] = inside
    .filter(line => isName(line) && ROOM_WORD.test(line.text))
    .sort((a, b) => b.size - a.size);
  return others.some(
    line =>
      line.size > 0.85 * largest.size &&
      !stackAround(largest, inside).includes(line),
  );
}

/** How far, as a share, a printed area is from a measured one in square metres: at least and at most, given its rounding. */
function misfit([, digits, unit]: RegExpExecArray, area: number) {
  const isMetric = /^m/i.test(unit);
  const value = Number(
    isMetric ? digits.replace(',', '.') : digits.replace(/,/g, ''),
  );
  const each = isMetric ? 1 : toBase({ value: 1, unit: 'ft' }) ** 2;
  const rounding = Number.isInteger(value) ? each : 0;
  const gap = Math.abs(value * each - area);
  return { least: (gap - rounding) / area, most: (gap + rounding) / area };
}

/** The name that is printed in an outline, and whether a printed area or a second room's name speaks against that outline. */
export function readRoomLabel(
  lettering: readonly Lettering[],
  outline: readonly SheetPoint[],
  { area, perimeter }: Pick<Outline, 'area' | 'perimeter'>,
) {
  const around = boxAround(outline);
  const level = lettering.filter(
    ({ box }) =>
      box.y < around.y + around.height && box.y + box.height > around.y,
  );
  const inside = level.filter(({ box }) => {
    const [x, y] = centreOf(box);
    return spansAt([outline], y).some(([left, right]) => x > left && x < right);
  });
  const printed = inside.flatMap(line => {
    const match = PRINTED_AREA.exec(line.text);
    return match ? [{ line, match }] : [];
  });
  const fitting = printed.find(
    ({ match }) => misfit(match, area).least < AREA_SLACK,
  );
  // House plans that print a room's size give its area to the middle of its walls.
  const fitsGross = printed.some(
    ({ line, match }) =>
      misfit(match, area + perimeter * HALF_A_WALL).least < AREA_SLACK &&
      stackAround(line, inside).some(({ text }) => PRINTED_SIZE.test(text)),
  );
  return {
    name:
      (fitting && nameAmong(stackAround(fitting.line, inside))) ||
      nameAmong(inside),
    hasItsArea: !!fitting,
    isConfirmed: !!fitting && misfit(fitting.match, area).most < CLOSE_FIT,
    disagrees:
      !fitting &&
      ((printed.length > 0 && !fitsGross) || hasSeveralNames(inside)),
  };
}
