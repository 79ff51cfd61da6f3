import { across, agreement, along, beside, crossing } from '../lines/Line';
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
import { findCurves } from './curves';
import {
  COMMON,
  isPartition,
  LONG,
  looksOf,
  totalLength,
  type Manner,
} from './manner';
import { SIZES } from './sizes';
import {
  areParallel,
  centreLine,
  indexStrips,
  middleOf,
  passage,
  touch,
  type Strip,
} from './Strip';

/** A band while it is being judged. */
interface Rival extends Band {
  readonly run: number;
  points: number;
  /** It has had its turn, and is not just a layer of a better band. */
  settled: boolean;
  /** It lies against a better band. */
  leans: boolean;
}

type Near = ReturnType<typeof indexStrips<Rival>>;

/** Too few points for any company to make up. */
const HOPELESS = -1.6;

const isAsThick = (a: Strip, b: Strip) =>
  Math.abs(a.thickness - b.thickness) < 0.007 + 0.04 * a.thickness;

/** Whether the thinner lies within the line of the thicker. */
const isInLine = (wall: Strip, other: Strip) =>
  areParallel(wall, other) &&
  Math.abs(across(wall, middleOf(other)) - wall.thickness / 2) <
    Math.abs(wall.thickness - other.thickness) / 2 + 0.025;

/** By itself it is more likely a letter, a tag or a dash than a wall. */
const isScrap = ({ body, length, thickness }: Band) =>
  length <
  (body === 'solid'
    ? thickness < 0.08
      ? LONG
      : LONG / 2
    : Math.max((body === 'hatched' ? 0.75 : 0.5) * LONG, 3.5 * thickness));

function* byLooks(bands: readonly Band[], manner: Manner): Work<Rival[]> {
  const hopeful = bands.filter(
    band => looksOf(band, Infinity, manner) > HOPELESS,
  );
  const near = indexStrips(hopeful);
  const rivals: Rival[] = [];
  for (const band of hopeful) {
    const run = totalLength(
      near(band, 0, band.thickness, 2 * LONG).filter(
        other => isAsThick(band, other) && isInLine(band, other),
      ),
    );
    rivals.push({
      run,
      points: looksOf(band, run, manner),
      settled: false,
      leans: false,
      ...band,
    });
    yield;
  }
  return rivals.sort((a, b) => b.points - a.points || b.length - a.length);
}

/** A line beside a wall makes a band with that wall's face, so the better band of the two claims the face. */
function settle(band: Rival, near: Near): void {
  let isLayer = false;
  let against = 0;
  for (const other of near(band, -0.05, band.thickness + 0.05)) {
    if (
      other.settled &&
      !other.leans &&
      areParallel(band, other) &&
      (other.body === 'solid' || !isScrap(other))
    ) {
      const { from, to, offset } = beside(centreLine(band), centreLine(other));
      const share = Math.max(0, to - from) / band.length;
      const overhang =
        Math.abs(offset) + (band.thickness - other.thickness) / 2;
      // A lined band may yet prove to be this wall with a door's leaf beside it.
      const standsAlone =
        other.body === 'lined' &&
        band.body === 'hollow' &&
        band.points >= CERTAIN;
      isLayer ||= overhang < 0.02 && share > 0.9 && !standsAlone;
      against +=
        overhang >= 0.02 && overhang < band.thickness + 0.04 ? share : 0;
    }
  }
  band.settled = !isLayer;
  band.leans = against > 0.35;
}

/** A drawing repeats its few kinds of wall, and chance pairs of lines are each of their own kind. */
function forCustom(band: Rival, free: readonly Rival[]): number {
  const alike = free.filter(
    other =>
      other !== band &&
      isAsThick(band, other) &&
      Math.abs(other.pen - band.pen) <= 0.25 * band.pen,
  );
  const custom = Math.min(1.5, totalLength(alike) / COMMON);
  const isLining =
    band.body === 'solid' ||
    (isPartition(band) && band.points + custom >= CERTAIN);
  return band.leans && !isLining ? -1.5 : custom;
}

/** Other walls stop at a wall, but run through a pair of dimension lines. */
function forJunctions(band: Rival, near: Near): number {
  const middle = centreLine(band);
  let points = 0;
  for (const wall of near(band, -0.1, band.thickness + 0.1)) {
    const through =
      wall.points >= CERTAIN &&
      !isScrap(wall) &&
      Math.abs(agreement(wall, band)) < 0.8 &&
      passage(centreLine(wall), band);
    if (through) {
      const far = along(band, crossing(middle, centreLine(wall)));
      const entered =
        Math.min(through.leave, wall.length) - Math.max(through.enter, 0);
      if (Math.abs(entered) < 0.04) {
        points += 1.25;
      } else if (
        entered > 0.8 * band.thickness &&
        far > 0.3 &&
        far < band.length - 0.3
      ) {
        points -= 1.25;
      }
    }
  }
  return Math.max(-1.25, Math.min(1.25, points));
}

/** A wall goes on round a corner, or past a door, even where something is drawn over it. Gives the bands that it holds to. */
function vouchFor(wall: Rival, near: Near): Rival[] {
  return near(wall, -0.2, wall.thickness + 0.2, SIZES.widestOpening / 2).filter(
    band => {
      const { from, to } = beside(wall, band);
      const inLine = isInLine(wall, band);
      const touches = touch(wall, band, 0.12);
      const goesOn = areParallel(band, wall)
        ? inLine && from - to < SIZES.widestDoor
        : touches;
      if (goesOn && isAsThick(band, wall)) {
        band.points = Math.max(
          band.points,
          Math.min(PROBABLE, wall.points - 0.25, band.points + 3.5),
        );
      }
      return (
        (inLine && band.thickness > Math.min(0.7 * wall.thickness, 0.09)) ||
        (touches && (band.body !== 'hollow' || isPartition(band)))
      );
    },
  );
}

function wallOn(band: Rival): Barrier {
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
}

/** Tells walls from furniture, tags and dimension lines: by their looks, and then by the company they keep. */
export function* gradeWalls(
  bands: readonly Band[],
  manner: Manner,
): Work<Barrier[]> {
  const rivals = yield* byLooks(bands, manner);
  const near = indexStrips(rivals);
  for (const band of rivals) {
    settle(band, near);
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
    band.points += forCustom(band, free);
    yield;
  }
  for (const band of standing.filter(
    ({ points, leans }) => points < CERTAIN && !leans,
  )) {
    band.points = Math.min(
      Math.max(band.points, 2.6),
      band.points + forJunctions(band, near),
    );
    yield;
  }
  const held = new Set<Rival>();
  for (const wall of standing.filter(
    band => band.points >= LIKELY && !isScrap(band),
  )) {
    vouchFor(wall, near).forEach(band => held.add(band));
    yield;
  }
  const pieces = standing.filter(
    ({ length, leans, points, body }) =>
      length < LONG &&
      !leans &&
      points >= POSSIBLE &&
      (body === 'solid' || body === 'hollow'),
  );
  for (const piece of (yield* findCurves(pieces)).flat()) {
    piece.points = Math.max(piece.points, PROBABLE);
    held.add(piece);
  }
  return standing
    .filter(
      band => band.points >= POSSIBLE && (held.has(band) || !isScrap(band)),
    )
    .map(wallOn);
}
