import type { Sighting } from '../../domain/symbols/findSymbols';
import type { Pattern } from '../../domain/symbols/Pattern';
import { grown, marginFor } from '../../domain/symbols/size';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { readGrey } from '../readGrey';

const TILE = { width: 2000, height: 1500 };
const TILES_AT_ONCE = 3;

/** Goes over the sheet a few tiles at a time, so that its pixels are never all held at once. Gives each pattern's sightings. */
export async function sweep(
  { work, document, sheet }: OpenSheet,
  patterns: readonly Pattern[],
  { signal, onProgress }: WorkOptions,
): Promise<Sighting[][]> {
  const [{ zoom }] = patterns;
  const margin = Math.max(...patterns.map(marginFor));
  const columns = Math.ceil((sheet.widthPx * zoom) / (TILE.width - 2 * margin));
  const rows = Math.ceil((sheet.heightPx * zoom) / (TILE.height - 2 * margin));
  const [width, height] = [sheet.widthPx / columns, sheet.heightPx / rows];
  const found: Sighting[][][] = [];
  let started = 0;
  let done = 0;
  const takeTiles = async () => {
    while (started < columns * rows) {
      const tile = started++;
      const [x, y] = [
        (tile % columns) * width,
        Math.floor(tile / columns) * height,
      ];
      const around = grown({ x, y, width, height }, margin / zoom);
      const patches = [await readGrey(document, sheet, around, zoom, signal)];
      found[tile] = await work.run(
        'findSymbols',
        { patches, patterns },
        { signal },
      );
      done++;
      onProgress?.(done / (columns * rows));
    }
  };
  await Promise.all(Array.from({ length: TILES_AT_ONCE }, takeTiles));
  return patterns.map((_, i) => found.flatMap(inTile => inTile[i]));
}
