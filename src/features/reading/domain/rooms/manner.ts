import type { Line } from '../lines/Line';
import type { Band } from './bands';
import type { WeighedEdge } from './patterns';
import { SIZES } from './sizes';

/** How part of a drawing shows its walls. */
export interface Manner {
  /** Walls are cut, so they get the heaviest pen in common use. */
  readonly wallPen: number;
  /** That of furniture and dimensions. */
  readonly usualPen: number;
  readonly wallFill: number;
  readonly fillsWalls: boolean;
}

/** Metres of wall that must be drawn one way for it to count as the drawing's manner. */
export const COMMON = 4;
export const LONG = 1;

export const totalLength = (lines: readonly Line[]): number =>
  lines.reduce((total, line) => total + line.length, 0);

export const isPartition = (band: Pick<Band, 'thickness'>): boolean =>
  band.thickness <= SIZES.thickestPartition;

/** Windows make up the rest. */
export const areFilled = (
  walls: readonly (Line & Pick<Band, 'body'>)[],
): boolean =>
  totalLength(walls.filter(({ body }) => body === 'solid')) >
  0.7 * totalLength(walls);

const isEvenlyDrawn = (band: Band) => band.heavierPen <= 1.6 * band.pen;

/** The value that the boldest `length` metres of these lines reach. */
function reachedBy<Key extends string>(
  lines: readonly (Line & Record<Key, number>)[],
  key: Key,
  length: number,
): number {
  let left = length;
  const boldestFirst = [...lines].sort((a, b) => b[key] - a[key]);
  return boldestFirst.find(line => (left -= line.length) <= 0)?.[key] ?? 0;
}

export function mannerOf(
  bands: readonly Band[],
  edges: readonly WeighedEdge[],
  pixel: number,
): Manner {
  const long = bands.filter(band => band.length >= LONG);
  const withBody = (wanted: Band['body']) =>
    long.filter(({ body }) => body === wanted);
  const lines = edges.filter(
    edge => !edge.nearPattern && edge.length > LONG / 2,
  );
  const solid = withBody('solid');
  const partitions = withBody('hollow').filter(
    band => isPartition(band) && isEvenlyDrawn(band),
  );
  return {
    wallPen: reachedBy(
      partitions,
      'pen',
      Math.min(COMMON, totalLength(partitions) / 2),
    ),
    // No line is drawn thinner than a pixel.
    usualPen: Math.max(
      pixel,
      reachedBy(lines, 'weight', 0.8 * totalLength(lines)),
    ),
    wallFill: reachedBy(
      solid,
      'fill',
      Math.max(COMMON, totalLength(solid) / 2),
    ),
    fillsWalls: totalLength([...solid, ...withBody('hatched')]) > 3 * COMMON,
  };
}

/** Points for how a band is drawn. `run` is the length of it with the piers and windows in its line. */
export function looksOf(band: Band, run: number, manner: Manner): number {
  const { pen, heavierPen, thickness } = band;
  // Two faint lines of a tiled floor have the other tiles' lines between them.
  const body =
    band.body === 'hatched' && pen < 0.6 * manner.usualPen
      ? 'hollow'
      : band.body;
  const isCounterDeep = thickness > 2 * SIZES.thickestPartition;
  if (body === 'solid') {
    // A scanner spreads a heavy line until it is as wide as a thin wall.
    if (thickness < 1.4 * manner.wallPen) {
      return 0;
    }
    const isPale = band.fill < 0.5 * manner.wallFill;
    return isPale
      ? (pen && !isCounterDeep ? 2.5 : 0.5) - band.patterned
      : 5 + Math.round(4 * band.fill) / 100;
  }
  const hasWallPen = pen >= 0.62 * manner.wallPen;
  const standsOut =
    hasWallPen &&
    pen >= 1.2 * manner.usualPen &&
    heavierPen >= 1.45 * manner.usualPen;
  const forPen = standsOut
    ? 3
    : (hasWallPen && !manner.fillsWalls ? 1.5 : 0.5) - band.patterned / 2;
  const forBody = {
    hatched: 2,
    lined: standsOut ? 0.15 : 0.5,
    hollow: 0,
    cluttered: -1.5,
  }[body];
  const forLength = run > 2.5 * LONG ? 0.5 : 0;
  const uneven =
    standsOut || isEvenlyDrawn(band)
      ? 0
      : body !== 'hatched'
        ? Math.min(2, 2 * (heavierPen / pen - 1.35))
        : isPartition(band)
          ? 0
          : 0.75;
  const stout = isPartition(band)
    ? 0
    : (run < 4 * thickness ? 2 : 0.25) + (isCounterDeep ? 1 : 0);
  return forPen + forBody + forLength - uneven - stout;
}
