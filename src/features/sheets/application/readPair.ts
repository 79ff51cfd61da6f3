import type { PlanShelf } from '../../../shared/application/PlanShelf';
import type { Drawing } from '../../../shared/domain/entities';
import {
  boxAround,
  transformPoint,
  type Box,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { cornersOf } from '../../../shared/domain/markup/paths';
import { enlargementOf, followedBy, inverseOf } from '../domain/alignment';
import type { Overlay } from '../domain/overlay';

/** The most that a renderer gives at once. */
export const MOST_PIXELS = 1_000_000;

export interface DrawingPair {
  readonly before: Drawing;
  readonly after: Drawing;
  readonly toNew: Transform;
}

/**
 * Draws a box of the new drawing and the same place on the old, in at most `pixels` each. Both lie on one
 * grid, so that a line which has not moved covers the very same pixels. Null when the box is off the page.
 */
export async function readPair(
  shelf: PlanShelf,
  pair: DrawingPair,
  wanted: Box,
  pixels: number,
  signal?: AbortSignal,
): Promise<(Overlay & { box: Box; toPage: Transform }) | null> {
  const toOld = inverseOf(pair.toNew);
  const onOld = (box: Box) =>
    boxAround(cornersOf(box).map(corner => transformPoint(toOld, corner)));
  const onPage = cutToPage(wanted, pair.after, 1).box;
  if (onPage.width * onPage.height === 0) {
    return null;
  }
  const turned = onOld(onPage);
  const oldStep = Math.sqrt((turned.width * turned.height) / pixels);
  const newCut = cutToPage(
    onPage,
    pair.after,
    oldStep * enlargementOf(pair.toNew),
  );
  const oldCut = cutToPage(onOld(newCut.box), pair.before, oldStep);
  const [before, after] = await Promise.all([
    readCut(shelf, pair.before, oldCut, signal),
    readCut(shelf, pair.after, newCut, signal),
  ]);
  return {
    before,
    after,
    toBefore: followedBy(
      followedBy(newCut.toPage, toOld),
      inverseOf(oldCut.toPage),
    ),
    box: newCut.box,
    toPage: newCut.toPage,
  };
}

/** The whole steps of a box that lie on the page. */
function cutToPage(wanted: Box, { widthPx, heightPx }: Drawing, step: number) {
  const along = (start: number, length: number, page: number) => {
    const skipped = Math.max(0, Math.ceil(-start / step - 1e-6));
    const last = Math.floor(Math.min(length, page - start) / step + 1e-6);
    return [Math.max(0, start + skipped * step), Math.max(0, last - skipped)];
  };
  const [x, width] = along(wanted.x, wanted.width, widthPx);
  const [y, height] = along(wanted.y, wanted.height, heightPx);
  const toPage: Transform = [step, 0, 0, step, x, y];
  return {
    box: { x, y, width: width * step, height: height * step },
    width,
    height,
    toPage,
  };
}

async function readCut(
  shelf: PlanShelf,
  drawing: Drawing,
  { box, width, height }: ReturnType<typeof cutToPage>,
  signal?: AbortSignal,
) {
  const { widthPx, heightPx, pageIndex } = drawing;
  const region = {
    x: box.x / widthPx,
    y: box.y / heightPx,
    width: box.width / widthPx,
    height: box.height / heightPx,
  };
  return width * height === 0
    ? { width, height, pixels: new Uint8Array(0) }
    : shelf.use(drawing, plan =>
        plan.readPixels(pageIndex, { region, width, height, signal }),
      );
}
