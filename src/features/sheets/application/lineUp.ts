import type { PlanShelf } from '../../../shared/application/PlanShelf';
import {
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { alignByPoints, enlargementOf, pageOnPage } from '../domain/alignment';
import { bestShift } from '../domain/overlay';
import { readPair, type DrawingPair } from './readPair';

const PATCH_SIDE = 160;
const REACH = 8;
const FINEST_STEP = 0.25;

/**
 * The transform from two taps on each drawing, where a screen pixel was `coarseness` pixels of the new one.
 * The lines around the taps then correct their misses, in ever finer steps, wherever they match.
 */
export async function lineUp(
  shelf: PlanShelf,
  { before, after }: Omit<DrawingPair, 'toNew'>,
  from: Segment,
  to: Segment,
  coarseness: number,
): Promise<Transform> {
  const likelyScales = [enlargementOf(pageOnPage(before, after)), 1, 0.5, 2];
  let toNew = alignByPoints(from, to, likelyScales, 3 * coarseness);
  for (let step = 2 * coarseness; step >= FINEST_STEP; step /= 2.5) {
    const pair = { before, after, toNew };
    const [first, second] = await Promise.all(
      from.map(point => findOnNew(shelf, pair, point, step)),
    );
    if (first && second) {
      toNew = alignByPoints(from, [first, second], likelyScales, step);
    }
  }
  return toNew;
}

async function findOnNew(
  shelf: PlanShelf,
  pair: DrawingPair,
  onOld: SheetPoint,
  step: number,
): Promise<SheetPoint | null> {
  const [x, y] = transformPoint(pair.toNew, onOld);
  const side = PATCH_SIDE * step;
  const around = {
    x: x - side / 2,
    y: y - side / 2,
    width: side,
    height: side,
  };
  const onPage = (middle: number, page: number) =>
    Math.min(page, middle + side / 2) - Math.max(0, middle - side / 2);
  const pixels =
    (onPage(x, pair.after.widthPx) * onPage(y, pair.after.heightPx)) /
    step ** 2;
  // With the old plan file gone there is nothing to match, and the taps stand.
  const overlay = await readPair(shelf, pair, around, pixels).catch(() => null);
  const shift = overlay && bestShift(overlay, REACH);
  return shift && [x + shift[0] * step, y + shift[1] * step];
}
