import type { PlanDocument } from '../../../shared/application/ports/PlanRenderer';
import type { Drawing } from '../../../shared/domain/entities';
import type { Box } from '../../../shared/domain/geometry/points';
import type { Patch } from '../domain/Patch';

const MEGAPIXEL = 1_000_000;

/**
 * Reads a box of a sheet, cut to the page, in requests of at most a megapixel.
 * Patches of one zoom share one pixel grid, so they can be laid side by side.
 */
export async function readGrey(
  document: PlanDocument,
  sheet: Pick<Drawing, 'pageIndex' | 'widthPx' | 'heightPx'>,
  wanted: Box,
  zoom: number,
  signal?: AbortSignal,
): Promise<Patch> {
  const [pageWidth, pageHeight] = [sheet.widthPx * zoom, sheet.heightPx * zoom];
  const [left, width] = span(wanted.x * zoom, wanted.width * zoom, pageWidth);
  const [top, height] = span(wanted.y * zoom, wanted.height * zoom, pageHeight);
  const pixels = new Uint8Array(width * height);
  const rowsAtOnce = Math.max(1, Math.floor(MEGAPIXEL / width));
  for (let row = 0; row < height; row += rowsAtOnce) {
    const rows = Math.min(rowsAtOnce, height - row);
    const band = await document.readPixels(sheet.pageIndex, {
      region: {
        x: left / pageWidth,
        y: (top + row) / pageHeight,
        width: width / pageWidth,
        height: rows / pageHeight,
      },
      width,
      height: rows,
      signal,
    });
    pixels.set(band.pixels, row * width);
  }
  return {
    image: { width, height, pixels },
    box: {
      x: left / zoom,
      y: top / zoom,
      width: width / zoom,
      height: height / zoom,
    },
    zoom,
  };
}

/** The first whole pixel and the count of them, at least one, within the page. */
function span(start: number, length: number, page: number): [number, number] {
  const limit = Math.max(1, Math.floor(page + 1e-6));
  const first = Math.min(limit - 1, Math.max(0, Math.round(start)));
  const end = Math.min(limit, Math.round(start + length));
  return [first, Math.max(1, end - first)];
}
