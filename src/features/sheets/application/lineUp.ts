import type { PlanShelf } from '../../../shared/application/PlanShelf';
import {
  distance,
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import {
  alignByPoints,
  enlargementOf,
  inverseOf,
  pageOnPage,
} from '../domain/alignment';
import { bestSlide } from '../domain/overlay';
import { readPair, type DrawingPair } from './readPair';

const PATCH_SIDE = 80;
const REACH = 10;
/** Of a tap, in screen pixels. */
const USUAL_MISS = 4;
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
  const align = ([first, second]: readonly Segment[], slack: number) =>
    alignByPoints(
      [first[0], second[0]],
      [first[1], second[1]],
      likelyScales,
      slack,
    );
  let matches = from.map((point, i): Segment => [point, to[i]]);
  let doubts = from.map(() => USUAL_MISS * coarseness);
  let toNew = align(matches, Math.max(...doubts));
  // Patches that overlapped would say the same thing twice, and nothing of turn or scale.
  const firstStep = Math.min(1.5 * coarseness, distance(...to) / PATCH_SIDE);
  for (let step = firstStep; step >= FINEST_STEP; step /= 1.6) {
    const pair = { before, after, toNew };
    // A patch starts with few pixels, which forgives a wrong turn, and gains them as the fit improves.
    const side = PATCH_SIDE * step * Math.min(3, Math.sqrt(firstStep / step));
    const found = await Promise.all(
      from.map(point => matchNear(shelf, pair, point, side, step)),
    );
    if (found.some(Boolean)) {
      matches = matches.map((match, i) => found[i] ?? match);
      doubts = doubts.map((doubt, i) => (found[i] ? step : doubt));
      toNew = align(matches, Math.max(...doubts));
    }
  }
  return toNew;
}

/** A point near `onOld`, and where the new drawing has it. */
async function matchNear(
  shelf: PlanShelf,
  pair: DrawingPair,
  onOld: SheetPoint,
  side: number,
  step: number,
): Promise<Segment | null> {
  const [x, y] = transformPoint(pair.toNew, onOld);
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
  const slide = overlay && bestSlide(overlay, REACH);
  if (!slide) {
    return null;
  }
  const [was, is] = slide.map(([across, down]): SheetPoint => [
    overlay.box.x + across * step,
    overlay.box.y + down * step,
  ]);
  return [transformPoint(inverseOf(pair.toNew), was), is];
}
