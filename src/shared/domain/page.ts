import type { Box } from './geometry/points';

/** One byte a pixel, row by row: 0 is black and 255 white. */
export interface GreyImage {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
}

/** Words that stand together on one line of a page, with the upright box around them. */
export interface TextRun {
  readonly text: string;
  readonly box: Box;
}
