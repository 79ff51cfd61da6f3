import { PX_PER_POINT } from './entities';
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
  /** Cropped and upright, in the page's own units. */
  readonly size: Pick<Box, 'width' | 'height'>;
  readonly scales: readonly EmbeddedScale[];
}

/**
 * A PDF page in sheet pixels. Android squeezes a page into whole points, which would shorten every
 * length at a standard scale, so the page's own entry gives the fraction where the two agree.
 */
export function sheetSize(drawn: PageEntry['size'], entry?: PageEntry) {
  const pixelsAlong = (side: 'width' | 'height') => {
    const stated = entry?.size[side] ?? NaN;
    const units = Math.trunc(stated) === drawn[side] ? stated : drawn[side];
    return units * (entry?.userUnit ?? 1) * PX_PER_POINT;
  };
  return { widthPx: pixelsAlong('width'), heightPx: pixelsAlong('height') };
}

export const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };
