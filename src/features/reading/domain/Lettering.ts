import type { Box, SheetPoint } from '../../../shared/domain/geometry/points';
import { plainText } from '../../../shared/domain/numbers/parseNumber';
import type { TextRun } from '../../../shared/domain/page';
import type { Work } from './Work';

export interface SheetSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

/** A run of text placed in sheet pixels, with its quotes, dashes and spaces made plain. */
export interface Lettering extends TextRun {
  /** It reads up or down the sheet. */
  readonly upright: boolean;
  /** The height of its letters. */
  readonly size: number;
}

export const placeBox = (
  { x, y, width, height }: Box,
  { widthPx, heightPx }: SheetSize,
): Box => ({
  x: x * widthPx,
  y: y * heightPx,
  width: width * widthPx,
  height: height * heightPx,
});

/** A page's runs as the renderer gives them, in fractions of the page. */
export interface PageText {
  readonly runs: readonly TextRun[];
  readonly sheet: SheetSize;
}

export function* letteringOf({ runs, sheet }: PageText): Work<Lettering[]> {
  const lettering: Lettering[] = [];
  for (const run of runs) {
    const text = plainText(run.text);
    const box = placeBox(run.box, sheet);
    // One or two letters are taller than wide whichever way they read.
    const upright = text.length > 2 && box.height > box.width;
    const size = upright ? box.width : box.height;
    if (text !== '' && size > 0) {
      lettering.push({ text, box, upright, size });
    }
    yield;
  }
  return lettering;
}

export const centreOf = (box: Box): SheetPoint => [
  box.x + box.width / 2,
  box.y + box.height / 2,
];

export const cornersOf = ({ x, y, width, height }: Box): SheetPoint[] => [
  [x, y],
  [x + width, y + height],
];

/** The clear space between two boxes, across and down; negative where they overlap. */
export const gapsBetween = (a: Box, b: Box): [x: number, y: number] => [
  Math.max(a.x, b.x) - Math.min(a.x + a.width, b.x + b.width),
  Math.max(a.y, b.y) - Math.min(a.y + a.height, b.y + b.height),
];

export function spaceBetween(a: Box, b: Box): number {
  const [x, y] = gapsBetween(a, b);
  return Math.hypot(Math.max(0, x), Math.max(0, y));
}
