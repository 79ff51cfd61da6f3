import { fromByteArray } from 'base64-js';
import type { PlanShelf } from '../../../shared/application/PlanShelf';
import { stopIfCancelled } from '../../../shared/domain/errors';
import type { Box } from '../../../shared/domain/geometry/points';
import { inTwoColours } from '../domain/twoColours';
import { readPair, type DrawingPair } from './readPair';

export interface Comparison {
  readonly uri: string;
  /** In the new drawing's pixels. */
  readonly box: Box;
  /** From 0 to 1. */
  readonly agreement: number;
}

const MOST_PIXELS = 1_000_000;

/** A box of the new drawing over the old, in two colours. It is made from grey pixels, since not every phone can blend pictures. */
export async function compareDrawings(
  shelf: PlanShelf,
  pair: DrawingPair,
  wanted: Box,
  signal: AbortSignal,
): Promise<Comparison | null> {
  const overlay = await readPair(shelf, pair, wanted, MOST_PIXELS, signal);
  if (!overlay) {
    return null;
  }
  const work = inTwoColours(overlay);
  let slice = work.next();
  while (!slice.done) {
    await new Promise<void>(resume => setTimeout(resume, 0));
    stopIfCancelled(signal);
    slice = work.next();
  }
  const { bmp, agreement } = slice.value;
  return {
    uri: `data:image/bmp;base64,${fromByteArray(bmp)}`,
    box: overlay.box,
    agreement,
  };
}
