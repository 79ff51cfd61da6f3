import type { Box } from '../../../../shared/domain/geometry/points';
import type { TextRun } from '../../../../shared/domain/page';
import { placeBox, spaceBetween } from '../../domain/Lettering';
import type { Pattern } from '../../domain/symbols/Pattern';
import { grown, sizeOf } from '../../domain/symbols/size';
import type { OpenSheet } from '../OpenSheet';
import { readGrey } from '../readGrey';

/** A symbol is drawn this many pixels across: the least, unless its strokes would then run together. */
const SYMBOL_PIXELS = { least: 36, most: 72 };
const STROKES_APART_ZOOM = 0.5;
/** Past this size of sheet, speed is worth a smaller symbol. */
const LARGE_SHEET = { pixels: 12_000_000, symbolPixels: 29 };
/** No sheet is drawn larger, however small its symbols. */
const SHEET_PIXELS = 28_000_000;
/** In sheet pixels. */
const SMALLEST_BOX = 3;

/** A sheet to search, with its text layer if it has one. */
export interface Searched extends OpenSheet {
  readonly runs: readonly TextRun[];
}

export const withText = async (open: OpenSheet): Promise<Searched> => ({
  ...open,
  runs: await open.document.readText(open.sheet.pageIndex),
});

export async function learnAt(
  { work, document, sheet, runs }: Searched,
  box: Box,
  zoom: number,
  signal?: AbortSignal,
): Promise<Pattern | null> {
  const around = grown(box, sizeOf(box) + 12 / zoom);
  const patch = await readGrey(document, sheet, around, zoom, signal);
  const words = runs
    .map(run => placeBox(run.box, sheet))
    .filter(word => spaceBetween(word, box) === 0);
  return work.run('learnSymbol', { patch, box, words }, { signal });
}

/** What to look for, from the box that the user drew; null when there is no symbol in it. */
export async function learnSample(
  open: Searched,
  box: Box,
  signal?: AbortSignal,
): Promise<Pattern | null> {
  const { widthPx, heightPx } = open.sheet;
  const zoomFor = (size: number) =>
    Math.min(
      Math.max(SYMBOL_PIXELS.least / size, STROKES_APART_ZOOM),
      SYMBOL_PIXELS.most / size,
      Math.max(
        LARGE_SHEET.symbolPixels / size,
        Math.sqrt(LARGE_SHEET.pixels / widthPx / heightPx),
      ),
      Math.sqrt(SHEET_PIXELS / widthPx / heightPx),
    );
  // The first look only finds how much of the box is symbol.
  const rough =
    Math.min(box.width, box.height) < SMALLEST_BOX
      ? null
      : await learnAt(open, box, zoomFor(sizeOf(box) / 1.5), signal);
  if (!rough) {
    return null;
  }
  const zoom = Math.min(zoomFor(sizeOf(rough.box)), 2 * rough.zoom);
  return zoom === rough.zoom
    ? rough
    : ((await learnAt(open, box, zoom, signal)) ?? rough);
}
