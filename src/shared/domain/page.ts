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

/** For a box in fractions of the page. A crop box hides words without removing them. */
export const isOnPage = ({ x, y, width, height }: Box): boolean =>
  x < 1 && y < 1 && x + width > 0 && y + height > 0;

/** A scale that the drawing program wrote into a PDF, for part of a page. */
export interface EmbeddedScale {
  readonly unitsPerPx: number;
  /** As the file spells it. AutoCAD leaves it blank. */
  readonly unit: string;
  /** In sheet pixels. */
  readonly box: Box;
}

export interface PageEntry {
  /** Points to one of the page's own units. */
  readonly userUnit: number;
  readonly scales: readonly EmbeddedScale[];
}

export const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };
