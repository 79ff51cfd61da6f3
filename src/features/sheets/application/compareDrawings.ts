import { fromByteArray } from 'base64-js';
import type { PlanShelf } from '../../../shared/application/PlanShelf';
import type { Drawing } from '../../../shared/domain/entities';
import { stopIfCancelled } from '../../../shared/domain/errors';
import {
  boxAround,
  transformPoint,
  type Box,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { cornersOf } from '../../../shared/domain/markup/paths';
import { enlargementOf, followedBy, inverseOf } from '../domain/alignment';
import { inTwoColours } from '../domain/twoColours';

export interface DrawingPair {
  readonly before: Drawing;
  readonly after: Drawing;
  readonly toNew: Transform;
}

export interface Comparison {
  readonly uri: string;
  /** In the new drawing's pixels. */
  readonly box: Box;
  /** From 0 to 1. */
  readonly agreement: number;
}

const MOST_PIXELS = 1_000_000;

/** A box of the new drawing with the old one over it, in two colours. It is made from grey pixels, since phones cannot blend two pictures. */
export async function compareDrawings(
  shelf: PlanShelf,
  { before, after, toNew }: DrawingPair,
  wanted: Box,
  signal: AbortSignal,
): Promise<Comparison | null> {
  const toOld = inverseOf(toNew);
  const onOld = (box: Box) =>
    boxAround(cornersOf(box).map(corner => transformPoint(toOld, corner)));
  const onPage = cutToPage(wanted, after, 1).box;
  const turned = onOld(onPage);
  const oldStep = Math.sqrt((turned.width * turned.height) / MOST_PIXELS);
  const step = oldStep * enlargementOf(toNew);
  if (step === 0) {
    return null;
  }
  // Both are drawn on one grid, so that a line which has not moved covers the very same pixels.
  const newCut = cutToPage(onPage, after, step);
  const oldCut = cutToPage(onOld(newCut.box), before, oldStep);
  const [oldImage, newImage] = await Promise.all([
    readCut(shelf, before, oldCut, signal),
    readCut(shelf, after, newCut, signal),
  ]);

  const work = inTwoColours(
    oldImage,
    newImage,
    followedBy(followedBy(newCut.toPage, toOld), inverseOf(oldCut.toPage)),
  );
  for (let slice = work.next(); ; slice = work.next()) {
    if (slice.done) {
      const { bmp, agreement } = slice.value;
      return {
        uri: `data:image/bmp;base64,${fromByteArray(bmp)}`,
        box: newCut.box,
        agreement,
      };
    }
    await new Promise<void>(resume => setTimeout(resume, 0));
    stopIfCancelled(signal);
  }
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
  signal: AbortSignal,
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
