import type { Drawing, SheetScale } from '../../../../shared/domain/entities';
import {
  boxAround,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { metresPerPx } from '../../../../shared/domain/quantities/measure';
import type { Spill } from './FloorGrid';
import { LATTICE } from './Grid';

export type ScaledDrawing = Drawing & SheetScale;

/** The part of a sheet to look for a room in, and how finely. */
export interface SurveyWindow {
  readonly centre: SheetPoint;
  readonly step: number;
  readonly box: Box;
  readonly zoom: number;
}

export const FIRST_REACH = 6;

/** Metres from the tap, and the most pixels to read. Most rooms fit in the first. */
const STEPS = [
  { reach: FIRST_REACH, pixels: 1_000_000 },
  { reach: 9, pixels: 1_700_000 },
  { reach: 18, pixels: 3_000_000 },
  { reach: 45, pixels: 5_000_000 },
];

/** Metres enough for a wall, and a door that opens away from the room. */
const BEYOND_FLOOR = 1.8;

/** Metres to a pixel. Any coarser, and a wall's pen is drawn as thin as a dimension line's. */
const COARSEST = 0.014;
const FINEST = 0.012;

/** A photo enlarged further has only blur to add. */
const MOST_ENLARGED = 2;

function windowOf(
  sheet: ScaledDrawing,
  [x, y]: SheetPoint,
  step: number,
  last: Box,
  spill: Spill,
): SurveyWindow {
  const scale = metresPerPx(sheet);
  const reach = STEPS[step].reach / scale;
  // Where the floor stopped, only its walls are read again.
  const reachOn = (side: keyof Spill, before: number) =>
    spill[side]
      ? before - Math.max(0, spill[side] - BEYOND_FLOOR) / scale
      : reach;
  const left = Math.max(0, x - reachOn('left', x - last.x));
  const top = Math.max(0, y - reachOn('top', y - last.y));
  const right = Math.min(
    sheet.widthPx,
    x + reachOn('right', last.x + last.width - x),
  );
  const bottom = Math.min(
    sheet.heightPx,
    y + reachOn('bottom', last.y + last.height - y),
  );
  const area = (right - left) * (bottom - top);
  let zoom = Math.min(
    scale / Math.min(COARSEST, Math.max(FINEST, scale)),
    sheet.sourceType === 'image' ? MOST_ENLARGED : Infinity,
  );
  // In steps, so that taps all over a large room read the same pixels.
  while (area * zoom ** 2 > STEPS[step].pixels + 1) {
    zoom *= 0.9;
  }
  const onLattice = (at: number, limit: number) =>
    at < limit
      ? Math.min(limit, (Math.round((at * zoom) / LATTICE) * LATTICE) / zoom)
      : limit;
  const box = boxAround([
    [onLattice(left, sheet.widthPx), onLattice(top, sheet.heightPx)],
    [onLattice(right, sheet.widthPx), onLattice(bottom, sheet.heightPx)],
  ]);
  return { centre: [x, y], step, box, zoom };
}

export const firstWindow = (
  sheet: ScaledDrawing,
  tap: SheetPoint,
): SurveyWindow =>
  windowOf(
    sheet,
    tap,
    0,
    { x: 0, y: 0, width: 0, height: 0 },
    { left: 0, top: 0, right: 0, bottom: 0 },
  );

/** Reaches further on the sides that the floor ran off. Null when there is nowhere further to look. */
export function widerWindow(
  sheet: ScaledDrawing,
  { centre, step, box }: SurveyWindow,
  spill: Spill | null,
): SurveyWindow | null {
  if (!spill || step + 1 === STEPS.length) {
    return null;
  }
  const runsOffSheet = [
    [spill.left, box.x],
    [spill.top, box.y],
    [spill.right, sheet.widthPx - box.x - box.width],
    [spill.bottom, sheet.heightPx - box.y - box.height],
  ].some(([short, beyond]) => short === 0 && beyond <= 1);
  return runsOffSheet ? null : windowOf(sheet, centre, step + 1, box, spill);
}
