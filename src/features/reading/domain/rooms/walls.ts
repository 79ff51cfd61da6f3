import { across, beside, type Line } from '../lines/Line';
import type { Work } from '../Work';
import type { Band } from './bands';
import {
  barrierOn,
  CERTAIN,
  LIKELY,
  NEARLY_CERTAIN,
  POSSIBLE,
  PROBABLE,
  type Barrier,
} from './Barrier';
import type { WeighedEdge } from './patterns';
import { SIZES } from './sizes';
import {
  areParallel,
  centreLine,
  indexStrips,
  middleOf,
  touch,
  type Strip,
} from './Strip';

/** Metres of wall that must be drawn one way for it to count as the drawing's manner. */
const COMMON = 4;
const LONG = 1;

const totalLength = (bands: readonly Line[]) =>
  bands.reduce((total, band) => total + band.length, 0);

const isFilled = ({ body }: Band) => body === 'solid' || body === 'hatched';

const isAsThick = (a: Strip, b: Strip) =>
  Math.abs(a.thickness - b.thickness) < 0.007 + 0.04 * a.thickness;

/** Whether the thinner lies within the line of the thicker. */
function isInLine(wall: Strip, other: Strip, slack: number): boolean {
  const aside = Math.abs(across(wall, middleOf(other)) - wall.thickness / 2);
  return (
    areParallel(wall, other) &&
    aside < Math.abs(wall.thickness - other.thickness) / 2 + slack
  );
}

/** By itself it is more likely a letter, a tag or a dash than a wall. */
const isScrap = ({ body, length, thickness }: Band) =>
  length <
  (body === 'solid'
    ? thickness < 0.08
      ? LONG
      : LONG / 2
    : Math.max(LONG / 2, 3.5 * thickness));

const isEvenlyDrawn = (band: Band) => band.heavierPen <= 1.6 * band.pen;

/** The value that the boldest `length` metres of these bands reach. */
function reachedBy<Key extends string>(
  bands: readonly (Line & Record<Key, number>)[],
  key: Key,
  length: number,
): number {
  let left = length;
  const boldestFirst = [...bands].sort((a, b) => b[key] - a[key]);
  return boldestFirst.find(band => (left -= band.length) <= 0)?.[key] ?? 0;
}

/** How this part of the drawing shows its walls. */
function mannerOf(
  bands: readonly Band[],
  edges: readonly WeighedEdge[],
  pixel: number,
) {
  const long = bands.filter(band => band.length >= LONG);
  const lines = edges.filter(
    edge => !edge.nearPattern && edge.length > LONG / 2,
  );
  const solid = long.filter(({ body }) => body === 'solid');
  const partitions = long.filter(
    band =>
      band.body === 'hollow' &&
      band.thickness <= SIZES.thickestPartition &&
      isEvenlyDrawn(band),
  );
  return {
    /** Walls are cut, so they get the heaviest pen in common use. */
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
    fillsWalls: totalLength(long.filter(isFilled)) > 3 * COMMON,
  };
}

/** Points for how a band is drawn, whatever lies around it. */
function looksOf(
  band: Band,
  length: number,
  manner: ReturnType<typeof mannerOf>,
): number {
  const { body, pen, thickness } = band;
  const isThick = thickness > SIZES.thickestPartition;
  const isCounterDeep = thickness > 2 * SIZES.thickestPartition;
  if (body === 'solid') {
    const isPale = band.fill < 0.5 * manner.wallFill;
    return 5 - (isPale ? (pen && !isCounterDeep ? 2.5 : 4.5) : 0);
  }
  const hasWallPen = pen >= 0.62 * manner.wallPen;
  const standsOut =
    hasWallPen &&
    pen >= 1.2 * manner.usualPen &&
    band.heavierPen >= 1.45 * manner.usualPen;
  return (
    (standsOut ? 3 : hasWallPen && !manner.fillsWalls ? 1.5 : 0.5) +
    { hatched: 2, lined: 0.5, hollow: 0, cluttered: -1.5 }[body] +
    (length > 2.5 * LONG ? 0.5 : 0) -
    (isEvenlyDrawn(band) || standsOut || (body === 'hatched' && !isThick)
      ? 0
      : 2) -
    (isThick ? (length < 4 * thickness ? 2 : 0.25) : 0) -
    (isCounterDeep ? 1 : 0) -
    (standsOut ? 0 : band.patterned / 2)
  );
}

/** How far a band sticks out from a parallel one that it lies against or over; null if it does not. */
function overhang(
  band: Band,
  other: Strip,
): { depth: number; share: number } | null {
  if (!areParallel(band, other)) {
    return null;
  }
  const { from, to, offset } = beside(centreLine(band), centreLine(other));
  const depth = Math.abs(offset) + (band.thickness - other.thickness) / 2;
  return to > from && depth < band.thickness + 0.04
    ? { depth, share: (to - from) / band.length }
    : null;
}

/** Tells walls from furniture, tags and dimension lines by how this drawing draws its walls. */
export function* gradeWalls(
  bands: readonly Band[],
  edges: readonly WeighedEdge[],
  pixel: number,
): Work<Barrier[]> {
  const manner = mannerOf(bands, edges, pixel);
  yield;
  const bandsNear = indexStrips(bands);
  const rivals: (Band & {
    run: number;
    points: number;
    settled: boolean;
    leans: boolean;
  })[] = [];
  for (const band of bands) {
    if (looksOf(band, Infinity, manner) > -1.6) {
      // Piers and windows in a row are one wall.
      const run = totalLength(
        bandsNear(band, 0, band.thickness, 2 * LONG).filter(
          other => isAsThick(band, other) && isInLine(band, other, 0.02),
        ),
      );
      rivals.push({
        ...band,
        run,
        points: looksOf(band, run, manner),
        settled: false,
        leans: false,
      });
      yield;
    }
  }
  rivals.sort((a, b) => b.points - a.points || b.length - a.length);
  const near = indexStrips(rivals);

  // A line beside a wall makes a band with that wall's face, so the better band of the two claims the face.
  for (const band of rivals) {
    let [within, against] = [0, 0];
    for (const other of near(band, -0.05, band.thickness + 0.05)) {
      const over =
        other.settled &&
        other.points >= band.points &&
        !other.leans &&
        overhang(band, other);
      if (over) {
        within += over.depth < 0.02 && over.share > 0.9 ? 1 : 0;
        against += over.depth < 0.02 ? 0 : over.share;
      }
    }
    band.settled = within === 0;
    band.leans = against > 0.35;
    yield;
  }

  const standing = rivals.filter(({ settled }) => settled);
  const free = standing.filter(
    band =>
      !band.leans &&
      band.points > 0 &&
      band.length > LONG / 2 &&
      band.run > 4 * band.thickness,
  );
  for (const band of standing) {
    const alike = totalLength(
      free.filter(
        other =>
          other !== band &&
          isAsThick(band, other) &&
          Math.abs(other.pen - band.pen) <= 0.25 * band.pen,
      ),
    );
    const custom = Math.min(1.5, alike / COMMON);
    const isLining =
      band.body === 'solid' ||
      (band.points + custom >= CERTAIN &&
        band.thickness <= SIZES.thickestPartition);
    band.points += band.leans && !isLining ? -1.5 : custom;
    yield;
  }

  // A wall goes on round a corner, or past a door, even where something is drawn over it.
  const anchors = standing.filter(
    band => band.points >= LIKELY && !isScrap(band),
  );
  const anchored = new Set<Band>();
  for (const wall of anchors) {
    for (const band of near(
      wall,
      -0.2,
      wall.thickness + 0.2,
      SIZES.widestOpening / 2,
    )) {
      const { from, to } = beside(wall, band);
      const inLine = isInLine(wall, band, 0.03);
      const touches = touch(wall, band, 0.12);
      if (
        inLine ||
        (touches &&
          (band.body === 'solid' || band.thickness <= SIZES.thickestPartition))
      ) {
        anchored.add(band);
      }
      if (
        isAsThick(band, wall) &&
        (areParallel(band, wall)
          ? inLine && from - to < SIZES.widestDoor
          : touches)
      ) {
        band.points = Math.max(
          band.points,
          Math.min(PROBABLE, wall.points - 0.25, band.points + 3.5),
        );
      }
    }
    yield;
  }

  const walls = standing
    .filter(
      band => band.points >= POSSIBLE && (anchored.has(band) || !isScrap(band)),
    )
    .map(band => {
      const { body, points, length, thickness } = band;
      const isSmall =
        body === 'solid'
          ? length * thickness < 0.05
          : length < Math.max(0.6, 4 * thickness);
      const isCustomary =
        points >= (body === 'solid' ? 6 : 4) && body !== 'hatched';
      return barrierOn(
        band,
        'wall',
        isSmall && !isCustomary ? Math.min(points, NEARLY_CERTAIN) : points,
      );
    });
  return walls;
}

/** Those that join up into something larger than a label or a chair. */
export function* joinedUp<T extends Strip>(strips: readonly T[]): Work<Set<T>> {
  const near = indexStrips(strips);
  const seen = new Set<T>();
  const joined = new Set<T>();
  for (const first of strips) {
    if (seen.has(first)) {
      continue;
    }
    seen.add(first);
    const group = [first];
    for (let i = 0; i < group.length; i++) {
      const strip = group[i];
      for (const other of near(strip, -0.2, strip.thickness + 0.2, 0.2)) {
        if (!seen.has(other) && touch(strip, other, 0.12)) {
          seen.add(other);
          group.push(other);
        }
      }
      yield;
    }
    const xs = group.flatMap(({ x, dx, length }) => [x, x + dx * length]);
    const ys = group.flatMap(({ y, dy, length }) => [y, y + dy * length]);
    const extent = (values: number[]) =>
      Math.max(...values) - Math.min(...values);
    if (Math.hypot(extent(xs), extent(ys)) > 1.8) {
      group.forEach(strip => joined.add(strip));
    }
  }
  return joined;
}
