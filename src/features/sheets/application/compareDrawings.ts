import { fromByteArray } from 'base64-js';
import type { PlanShelf } from '../../../shared/application/PlanShelf';
import type { Box } from '../../../shared/domain/geometry/points';
import { inTwoColours } from '../domain/twoColours';
import { inSlices } from './inSlices';
import { MOST_PIXELS, readPair, type DrawingPair } from './readPair';

export interface Comparison {
  readonly uri: string;
  /** In the new drawing's pixels. */
  readonly box: Box;
}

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
  const bmp = await inSlices(inTwoColours(overlay), signal);
  return {
    uri: `data:image/bmp;base64,${fromByteArray(bmp)}`,
    box: overlay.box,
  };
}
