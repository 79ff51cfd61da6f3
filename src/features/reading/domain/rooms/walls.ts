import type { Ink } from '../lines/Ink';
import { agreement, along, beside, crossing } from '../lines/Line';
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
import { followWalls } from './followWalls';
import {
  areFilled,
  COMMON,
  isPartition,
  LONG,
  totalLength,
  type Manner,
} from './manner';
import {
  isAsThick,
  isInLine,
  isScrap,
  isSlender,
  rivalsAmong,
  type Near,
  type Rival,
} from './rivals';
import { SIZES } from './sizes';
import { areParallel, centreLine, passage, touch } from './Strip';

/** A barrier, with how it is drawn. */
export interface Wall extends Barrier, Pick<Band, 'body' | 'pen'> {
  /** It is unfilled, and short or against another, so it may be part of a symbol or a fitting. */
  readonly isSlight: boolean;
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
    (isPartition(band) &&
      band.length > SIZES.widestDoor &&
      band.points + custom >= CERTAIN);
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
  return Math.max(isPartition(band) ? -1.25 : -2.5, Math.min(1.25, points));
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

/** Bands unlike the drawing's walls are walls only if it has many of them, or as the windows in a wall. */
function doubtOdd(
  standing: readonly Rival[],
  near: Near,
  isOdd: (band: Rival) => boolean,
): void {
  const isGood = (band: Rival) => band.points >= CERTAIN && !isOdd(band);
  const odd = standing.filter(
    band =>
      band.points >= LIKELY &&
      isOdd(band) &&
      !near(band, 0, band.thickness, SIZES.narrowestDoor).some(
        wall => isGood(wall) && !wall.leans && isInLine(wall, band),
      ),
  );
  const lengthOf = (bands: Rival[]) =>
    totalLength(bands.filter(band => !isScrap(band)));
  if (lengthOf(odd) < lengthOf(standing.filter(isGood)) / 2) {
    odd.forEach(band => (band.points = POSSIBLE));
  }
}

/** A scanner can thin one of a wall's lines. Its other is then a wall's line that no wall has claimed. */
const isThinnedWall = (band: Rival, near: Near, manner: Manner) =>
  band.body === 'hollow' &&
  band.length > SIZES.widestDoor &&
  isPartition(band) &&
  !isSlender(band) &&
  !band.patterned &&
  band.heavierPen > Math.max(0.8 * manner.wallPen, 1.45 * manner.usualPen) &&
  band.pen > 0.8 * manner.usualPen &&
  !near(band, -0.05, band.thickness + 0.05).some(
    wall =>
      wall.points >= LIKELY &&
      areParallel(wall, band) &&
      touch(wall, band, 0.05),
  );

function wallOn(band: Rival): Wall {
  const { body, pen, points, length, thickness } = band;
  const isSmall =
    body === 'solid'
      ? length * thickness < 0.05
      : length < Math.max(0.6, 4 * thickness);
  const isCustomary =
    points >= (body === 'solid' ? 6 : 4) && body !== 'hatched';
  const most = isSmall && !isCustomary ? NEARLY_CERTAIN : points;
  return {
    ...barrierOn(band, 'wall', Math.min(points, most)),
    body,
    pen,
    isSlight:
      body !== 'solid' &&
      ((band.leans && points < CERTAIN) ||
        length < Math.max(0.35, 2 * thickness)),
  };
}

/** Tells walls from furniture, tags and dimension lines: by their looks, and then by the company they keep. */
export function* gradeWalls(
  ink: Ink,
  bands: readonly Band[],
  manner: Manner,
): Work<Wall[]> {
  const { standing, near } = yield* rivalsAmong(bands, manner);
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
    rival =>
      !rival.leans &&
      (rival.points < CERTAIN ||
        (rival.body !== 'solid' && !isPartition(rival))),
  )) {
    band.points = Math.min(
      Math.max(band.points, 2.6),
      band.points + forJunctions(band, near),
    );
    yield;
  }
  const trusted = yield* followWalls(ink, standing, near);
  doubtOdd(
    standing,
    near,
    band =>
      isSlender(band) &&
      !(band.pen > 0 && Math.abs(band.fill / manner.wallFill - 1) < 0.2),
  );
  if (areFilled(trusted)) {
    doubtOdd(
      standing,
      near,
      ({ body, fill, length }) =>
        (body !== 'solid' || fill < manner.wallFill / 2) && length < 2 * LONG,
    );
  } else {
    standing
      .filter(band => band.points < LIKELY && isThinnedWall(band, near, manner))
      .forEach(band => (band.points = PROBABLE));
  }
  const held = new Set(trusted);
  const vouchers = new Set(
    standing.filter(band => band.points >= LIKELY && !isScrap(band)),
  );
  for (const wall of vouchers) {
    for (const band of vouchFor(wall, near)) {
      held.add(band);
      if (
        band.settled &&
        !band.leans &&
        band.points >= LIKELY &&
        isAsThick(band, wall)
      ) {
        vouchers.add(band);
      }
    }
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
