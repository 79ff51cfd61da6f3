import type { GreyImage, TextRun } from '../../../domain/page';
import type { Cut, Pause } from '../pdfium/drawPage';

/** A PDF or a photo, open in a worker. */
export interface OpenPlan {
  readonly sourceType: 'pdf' | 'image';
  readonly pageCount: number;
  pageSize(page: number): { width: number; height: number };
  drawCanvas(page: number, cut: Cut, pause: Pause): Promise<OffscreenCanvas>;
  readPixels(page: number, cut: Cut, pause: Pause): Promise<GreyImage>;
  readText(page: number): TextRun[];
  close(): void;
}

/** Kept off the graphics card, since every pixel drawn on it is read back. */
export function paperOf({
  width,
  height,
}: Cut): OffscreenCanvasRenderingContext2D {
  const paper = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!paper) {
    throw new Error('There is not enough memory to draw this page.');
  }
  return paper;
}
