import type { Box } from '../../../../shared/domain/geometry/points';
import { letteringOf } from '../../domain/Lettering';
import type { Sighting } from '../../domain/symbols/findSymbols';
import type { Match } from '../../domain/symbols/judge';
import type { Pattern } from '../../domain/symbols/learnSymbol';
import { sizeOf } from '../../domain/symbols/size';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { readGrey } from '../readGrey';

/** A symbol is drawn about this many pixels across, if the sheet then stays within MOST_PIXELS. */
const SYMBOL_PIXELS = 36;
const MOST_PIXELS = 28_000_000;
const TILE = { width: 2000, height: 1500 };
const TILES_AT_ONCE = 3;

const grown = (box: Box, by: number): Box => ({
  x: box.x - by,
  y: box.y - by,
  width: box.width + 2 * by,
  height: box.height + 2 * by,
});

async function learnAt(
  { work, document, sheet }: OpenSheet,
  box: Box,
  zoom: number,
  signal?: AbortSignal,
): Promise<Pattern | null> {
  const around = grown(box, sizeOf(box) + 12 / zoom);
  const patch = await readGrey(document, sheet, around, zoom, signal);
  return work.run('learnSymbol', { patch, box }, { signal });
}

/** What to look for, from the box that the user drew; null when there is no symbol in it. */
export async function learnSample(
  open: OpenSheet,
  box: Box,
  signal?: AbortSignal,
): Promise<Pattern | null> {
  const { widthPx, heightPx } = open.sheet;
  const zoomFor = (symbol: Box, pixels: number) =>
    Math.min(
      pixels / sizeOf(symbol),
      Math.sqrt(MOST_PIXELS / widthPx / heightPx),
    );
  // The first look only finds how much of the box is symbol.
  const rough = await learnAt(
    open,
    box,
    zoomFor(box, 1.5 * SYMBOL_PIXELS),
    signal,
  );
  if (!rough) {
    return null;
  }
  const zoom = Math.min(zoomFor(rough.box, SYMBOL_PIXELS), 2 * rough.zoom);
  return zoom === rough.zoom
    ? rough
    : ((await learnAt(open, box, zoom, signal)) ?? rough);
}

/** Goes over the sheet a few tiles at a time, so that its pixels are never all held at once. */
async function sweep(
  { work, document, sheet }: OpenSheet,
  patterns: readonly Pattern[],
  zoom: number,
  { signal, onProgress }: WorkOptions,
): Promise<Sighting[]> {
  const margin = Math.max(...patterns.map(p => p.radius + 0.6 * p.size + 10));
  const columns = Math.ceil((sheet.widthPx * zoom) / (TILE.width - 2 * margin));
  const rows = Math.ceil((sheet.heightPx * zoom) / (TILE.height - 2 * margin));
  const [width, height] = [sheet.widthPx / columns, sheet.heightPx / rows];
  const found: Sighting[][] = [];
  let started = 0;
  let done = 0;
  const takeTiles = async () => {
    while (started < columns * rows) {
      const tile = started++;
      const [x, y] = [
        (tile % columns) * width,
        Math.floor(tile / columns) * height,
      ];
      const within = { x, y, width, height };
      const around = grown(within, margin / zoom);
      const patch = await readGrey(document, sheet, around, zoom, signal);
      found[tile] = await work.run(
        'findSymbols',
        { patch, within, patterns },
        { signal },
      );
      done++;
      onProgress?.(done / (columns * rows));
    }
  };
  await Promise.all(Array.from({ length: TILES_AT_ONCE }, takeTiles));
  return found.flat();
}

export async function searchSheet(
  open: OpenSheet,
  pattern: Pattern,
  options: WorkOptions = {},
): Promise<Match[]> {
  const { work, document, sheet } = open;
  const sightings = await sweep(open, [pattern], pattern.zoom, options);
  const lettering = letteringOf(
    await document.readText(sheet.pageIndex),
    sheet,
  );
  return work.run(
    'judgeSightings',
    { sightings, symbol: pattern.box, lettering },
    { signal: options.signal },
  );
}
