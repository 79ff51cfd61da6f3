import type { PlanShelf } from '../../../shared/application/PlanShelf';
import {
  boxAround,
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
  moveEnds,
  pageOnPage,
} from '../domain/alignment';
import { bestHold, bestSlide } from '../domain/overlay';
import { inSlices } from './inSlices';
import { MOST_PIXELS, readPair, type DrawingPair } from './readPair';

const PATCH_SIDE = 80;
const REACH = 10;
const FINEST_STEP = 0.25;
/* Of a tap, in screen pixels. */
const USUAL_MISS = 3;
const WORST_MISS = 12;
/** Each round's pixel, in screen pixels, and how many of them a point may move. */
const FITTING = [
  { size: 3, reach: 4 },
  { size: 1.7, reach: 3 },
  { size: 0.9, reach: 2 },
];

/**
 * The transform from two taps on each drawing, where a screen pixel was `coarseness` pixels of the new one.
 * The lines around the taps correct their misses, in ever finer steps. Where they do not match, the taps stand.
 */
export async function lineUp(
  shelf: PlanShelf,
  { before, after }: Omit<DrawingPair, 'toNew'>,
  from: Segment,
  to: Segment,
  coarseness: number,
): Promise<Transform> {
  const likelyScales = [enlargementOf(pageOnPage(before, after)), 1, 0.5, 2];
  const tapped = (miss: number) =>
    alignByPoints(from, to, likelyScales, miss * coarseness);
  // Patches that overlapped would say the same thing twice, and nothing of turn or scale.
  const firstStep = Math.min(1.5 * coarseness, distance(...to) / PATCH_SIDE);

  const refined = async (toNew: Transform, fromStep: number) => {
    let doubt = Infinity;
    for (let step = fromStep; step >= FINEST_STEP; step /= 1.6) {
      const pair = { before, after, toNew };
      // A patch starts with few pixels, which forgives a wrong turn, and gains them as the fit improves.
      const side = PATCH_SIDE * step * Math.min(3, Math.sqrt(firstStep / step));
      const [a, b] = await Promise.all(
        from.map(point => matchNear(shelf, pair, point, side, step)),
      );
      if (a && b) {
        toNew = alignByPoints([a[0], b[0]], [a[1], b[1]], likelyScales, step);
        doubt = step;
      }
    }
    return doubt < firstStep / 3 ? toNew : null;
  };
  const fitted = () =>
    fitBetween(shelf, { before, after, toNew: tapped(0) }, from, coarseness);

  // Most revisions have only shifted, so that is tried before any turn or odd scale.
  const shifted = tapped(WORST_MISS);
  const mayBeShifted = likelyScales.includes(Math.abs(shifted[0] + shifted[1]));

  try {
    return (
      (mayBeShifted ? await refined(shifted, firstStep) : null) ??
      (await refined(await fitted(), firstStep / 2)) ??
      (await refined(tapped(0), firstStep)) ??
      tapped(USUAL_MISS)
    );
  } catch {
    // With the old plan file gone there is nothing to match.
    return tapped(USUAL_MISS);
  }
}

/** Corrects a turn and scale by all the lines between two points, since a patch at each matches only once those are nearly right. */
async function fitBetween(
  shelf: PlanShelf,
  pair: DrawingPair,
  from: Segment,
  coarseness: number,
): Promise<Transform> {
  let { toNew } = pair;
  for (const { size, reach } of FITTING) {
    const ends = moveEnds(toNew, from);
    const margin = distance(...ends) / 4;
    const box = boxAround(
      ends.flatMap(([x, y]): SheetPoint[] => [
        [Math.max(0, x - margin), Math.max(0, y - margin)],
        [
          Math.min(pair.after.widthPx, x + margin),
          Math.min(pair.after.heightPx, y + margin),
        ],
      ]),
    );
    const pixels = Math.min(
      MOST_PIXELS,
      (box.width * box.height) / (size * coarseness) ** 2,
    );
    const overlay = await readPair(shelf, { ...pair, toNew }, box, pixels);
    if (overlay) {
      const held = moveEnds(inverseOf(overlay.toPage), ends);
      const best = await inSlices(bestHold(overlay, held, reach));
      toNew = alignByPoints(from, moveEnds(overlay.toPage, best), [], 0);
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
  const overlay = await readPair(shelf, pair, around, pixels);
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
