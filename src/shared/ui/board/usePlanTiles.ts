import { useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { PLAN_PICTURES } from '../../application/PlanPictures';
import type { Drawing } from '../../domain/entities';
import type { Box } from '../../domain/geometry/points';
import { overviewOf, tilesOver, type Tile } from '../../domain/tiles';
import { useService, useWatched } from '../hooks/useServices';

interface DrawnTile {
  readonly uri: string;
  /** In the drawing's pixels. */
  readonly box: Box;
}

const keysOf = (tiles: readonly Tile[]) =>
  tiles
    .map(({ key }) => key)
    .sort()
    .join();

/** Keeps these pictures in the cache, and gives those that are drawn so far. */
function useDrawnTiles(tiles: readonly Tile[]): DrawnTile[] {
  const pictures = useService(PLAN_PICTURES);
  const held = useRef<{ keys: string; letGo(): void } | null>(null);
  useEffect(() => {
    const [before, keys] = [held.current, keysOf(tiles)];
    if (before?.keys !== keys) {
      // Holding the new before letting go of the old keeps the work on any tile that is in both.
      held.current = { keys, letGo: pictures.hold(tiles) };
      before?.letGo();
    }
  });
  useEffect(
    () => () => {
      held.current?.letGo();
      held.current = null;
    },
    [],
  );

  const uris = useWatched(pictures, () =>
    tiles.map(tile => pictures.uriOf(tile)),
  );
  return tiles.flatMap(({ region, drawing: { widthPx, heightPx } }, index) => {
    const uri = uris[index];
    const box = {
      x: region.x * widthPx,
      y: region.y * heightPx,
      width: region.width * widthPx,
      height: region.height * heightPx,
    };
    return uri ? { uri, box } : [];
  });
}

/** The pictures that show a box of a drawing, lowest first: until this view is sharp, the overview and the last sharp view lie under it. */
export function usePlanTiles(
  drawing: Drawing,
  box: Box,
  zoom: number,
): { tiles: DrawnTile[]; isSharp: boolean } {
  const overview = overviewOf(drawing);
  const [first, setFirst] = useState({ zoom, box });
  if (first.zoom !== zoom) {
    setFirst({ zoom, box });
  }
  const wanted = tilesOver(
    drawing,
    box,
    zoom * PixelRatio.get(),
    first.zoom === zoom ? first.box : box,
  );
  const [last, setLast] = useState<readonly Tile[]>([]);
  const under = last.filter(
    tile =>
      wanted.length > 0 &&
      tile.key.startsWith(`${overview.key} `) &&
      !wanted.some(({ key }) => key === tile.key),
  );

  const tiles = useDrawnTiles([overview, ...under, ...wanted]);
  const isSharp = tiles.length === 1 + under.length + wanted.length;
  if (isSharp && keysOf(last) !== keysOf(wanted)) {
    setLast(wanted);
  }
  return {
    tiles: isSharp && wanted.length > 0 ? tiles.slice(-wanted.length) : tiles,
    isSharp,
  };
}
