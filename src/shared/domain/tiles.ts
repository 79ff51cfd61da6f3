import type { Drawing } from './entities';
import type { Box } from './geometry/points';

/** Android shrinks any larger picture inside an Svg. */
const OVERVIEW_SIDE = 2048;
const TILE_SIDE = 512;

/** One picture of a page, or of part of it. */
export interface Tile {
  readonly key: string;
  readonly drawing: Drawing;
  readonly isOverview: boolean;
  /** In fractions of the page. */
  readonly region: Box;
  readonly width: number;
  readonly height: number;
}

/** A photo has no more to show than its own pixels. */
const usefulDensity = (drawing: Drawing, density: number) =>
  drawing.sourceType === 'image' ? Math.min(density, 1) : density;

const overviewDensity = (drawing: Drawing) =>
  usefulDensity(
    drawing,
    OVERVIEW_SIDE / Math.max(drawing.widthPx, drawing.heightPx),
  );

const pageAt = ({ widthPx, heightPx }: Drawing, density: number) => ({
  width: Math.max(1, Math.round(widthPx * density)),
  height: Math.max(1, Math.round(heightPx * density)),
});

export const overviewOf = (drawing: Drawing): Tile => ({
  key: `${drawing.sourceFile} ${drawing.pageIndex}`,
  drawing,
  isOverview: true,
  region: { x: 0, y: 0, width: 1, height: 1 },
  ...pageAt(drawing, overviewDensity(drawing)),
});

/** Where each tile starts along one side of a page `whole` pixels long, to cover a stretch of it. */
function startsAlong(from: number, length: number, whole: number): number[] {
  const first = Math.max(0, Math.floor(from / TILE_SIDE));
  const end = Math.ceil(Math.min(whole, from + length) / TILE_SIDE);
  return Array.from(
    { length: Math.max(0, end - first) },
    (_, i) => (first + i) * TILE_SIDE,
  );
}

/**
 * The tiles that cover a box of the sheet, middle first, at exactly `density` device pixels to the sheet
 * pixel, so that nothing is resampled. There are none while the overview is sharp enough.
 */
export function tilesOver(drawing: Drawing, box: Box, density: number): Tile[] {
  const scale = usefulDensity(drawing, density);
  if (scale <= overviewDensity(drawing)) {
    return [];
  }
  const page = pageAt(drawing, scale);
  const offCentre = ({ x, y }: { x: number; y: number }) =>
    Math.hypot(
      x + TILE_SIDE / 2 - (box.x + box.width / 2) * scale,
      y + TILE_SIDE / 2 - (box.y + box.height / 2) * scale,
    );
  return startsAlong(box.y * scale, box.height * scale, page.height)
    .flatMap(y =>
      startsAlong(box.x * scale, box.width * scale, page.width).map(x => ({
        x,
        y,
      })),
    )
    .sort((a, b) => offCentre(a) - offCentre(b))
    .map(({ x, y }) => {
      const width = Math.min(TILE_SIDE, page.width - x);
      const height = Math.min(TILE_SIDE, page.height - y);
      return {
        key: `${drawing.sourceFile} ${drawing.pageIndex} ${page.width} ${page.height} ${x} ${y}`,
        drawing,
        isOverview: false,
        region: {
          x: x / page.width,
          y: y / page.height,
          width: width / page.width,
          height: height / page.height,
        },
        width,
        height,
      };
    });
}
