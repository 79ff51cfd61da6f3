import type { Drawing } from './entities';
import type { Box } from './geometry/points';
import { WHOLE_PAGE } from './page';

/** Android shrinks any larger picture inside an Svg. */
const OVERVIEW_SIDE = 2048;
const TILE_SIDE = 1024;
/** From here a plan's lettering can be read, and a shrunken overview would make it ragged. */
const LEGIBLE_DENSITY = 0.3;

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
  region: WHOLE_PAGE,
  ...pageAt(drawing, overviewDensity(drawing)),
});

type Stretch = readonly [start: number, length: number];

/** The tiles along one side of a page that cover a stretch, on a grid that covers the `first` with as few as can be. */
function cutsAlong(
  stretch: Stretch,
  first: Stretch,
  scale: number,
  whole: number,
): Stretch[] {
  const [from, length, firstFrom, firstLength] = [...stretch, ...first].map(
    value => Math.round(value * scale),
  );
  const slack = Math.ceil(firstLength / TILE_SIDE) * TILE_SIDE - firstLength;
  const origin = firstFrom - Math.floor(slack / 2);
  const cuts: Stretch[] = [];
  const end = Math.min(whole, from + length);
  for (let at = Math.max(0, from); at < end;) {
    const line = origin + Math.floor((at - origin) / TILE_SIDE) * TILE_SIDE;
    const start = Math.max(0, line);
    at = Math.min(whole, line + TILE_SIDE);
    cuts.push([start, at - start]);
  }
  return cuts;
}

/**
 * The tiles that cover a box of the sheet at exactly `density` device pixels to the sheet pixel, so that
 * nothing is resampled. There are none while the overview is sharp enough. Each tile costs a pass over
 * the whole page, so their grid is laid around the `first` box that was seen at this density.
 */
export function tilesOver(
  drawing: Drawing,
  box: Box,
  density: number,
  first = box,
): Tile[] {
  const scale = usefulDensity(drawing, density);
  const isLegible = drawing.sourceType === 'pdf' && scale >= LEGIBLE_DENSITY;
  if (scale <= overviewDensity(drawing) && !isLegible) {
    return [];
  }
  const page = pageAt(drawing, scale);
  const columns = cutsAlong(
    [box.x, box.width],
    [first.x, first.width],
    scale,
    page.width,
  );
  const rows = cutsAlong(
    [box.y, box.height],
    [first.y, first.height],
    scale,
    page.height,
  );
  return rows.flatMap(([y, height]) =>
    columns.map(([x, width]) => ({
      key: [
        overviewOf(drawing).key,
        page.width,
        page.height,
        x,
        y,
        width,
        height,
      ].join(' '),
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
    })),
  );
}
