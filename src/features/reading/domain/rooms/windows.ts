import type { Drawing, SheetScale } from '../../../../shared/domain/entities';
import type {
  Box,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { metresPerPx } from '../../../../shared/domain/quantities/measure';
import type { Side } from './FloorGrid';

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
  sides: readonly Side[],
): SurveyWindow {
  const scale = metresPerPx(sheet);
  const reach = STEPS[step].reach / scale;
  const left = sides.includes('left') ? Math.max(0, x - reach) : last.x;
  const top = sides.includes('top') ? Math.max(0, y - reach) : last.y;
  const right = sides.includes('right')
    ? Math.min(sheet.widthPx, x + reach)
    : last.x + last.width;
  const bottom = sides.includes('bottom')
    ? Math.min(sheet.heightPx, y + reach)
    : last.y + last.height;
  const box = { x: left, y: top, width: right - left, height: bottom - top };
  const zoom = Math.min(
    scale / Math.min(COARSEST, Math.max(FINEST, scale)),
    Math.sqrt(STEPS[step].pixels / Math.max(1, box.width * box.height)),
    sheet.sourceType === 'image' ? MOST_ENLARGED : Infinity,
  );
  return { centre: [x, y], step, box, zoom };
}

export const firstWindow = (
  sheet: ScaledDrawing,
  tap: SheetPoint,
): SurveyWindow =>
  windowOf(sheet, tap, 0, { x: 0, y: 0, width: 0, height: 0 }, [
    'left',
    'top',
    'right',
    'bottom',
  ]);

/** Reaches further on the sides that the floor ran off. Null when there is nowhere further to look. */
export function widerWindow(
  sheet: ScaledDrawing,
  { centre, step, box }: SurveyWindow,
  spills: readonly Side[],
): SurveyWindow | null {
  const beyond = {
    left: box.x,
    top: box.y,
    right: sheet.widthPx - box.x - box.width,
    bottom: sheet.heightPx - box.y - box.height,
  };
  return step + 1 < STEPS.length &&
    spills.length > 0 &&
    spills.every(side => beyond[side] > 1)
    ? windowOf(sheet, centre, step + 1, box, spills)
    : null;
}
