import type { Ink } from '../lines/Ink';
import { agreement, along, crossing, lineBetween, spotOn } from '../lines/Line';
import type { Work } from '../Work';
import { CERTAIN, LIKELY } from './Barrier';
import { isPartition, LONG } from './manner';
import {
  isAsThick,
  isInLine,
  isScrap,
  isSlender,
  type Near,
  type Rival,
} from './rivals';
import { SIZES } from './sizes';
import { areParallel, centreLine, holds, lengthened, passage } from './Strip';

/** A filled wall would have its inner leaf filled too, so this is a line beside it, such as a dimension. */
const isAgainstFill = ({ fill }: Rival) => fill < -0.2;

/** Partitions stop at a wall's inner leaf, but run on past a shelf or a radiator to the wall behind it. */
function isInnerLeaf(ink: Ink, band: Rival, near: Near): boolean {
  if (
    isAgainstFill(band) ||
    band.length < LONG ||
    band.thickness > SIZES.thickestPartition + 0.05
  ) {
    return false;
  }
  const walls = near(band, -0.1, band.thickness + 0.1, 0.2).filter(
    wall => wall.settled && wall.points >= LIKELY && !isScrap(wall),
  );
  return walls.some(wall => {
    const axis = centreLine(wall);
    const through =
      Math.abs(agreement(wall, band)) < 0.1 &&
      !wall.leans &&
      (wall.points >= CERTAIN ||
        (wall.length > SIZES.narrowestDoor && opensInto(ink, wall, band))) &&
      band.pen > wall.pen / 2 &&
      (wall.body !== 'solid' || band.body === 'solid') &&
      passage(axis, lengthened(band, 0.2));
    if (!through) {
      return false;
    }
    const { enter, leave } = through;
    const end = spotOn(axis, enter > 0 ? enter : leave);
    return (
      Math.abs(Math.min(leave, wall.length) - Math.max(enter, 0)) < 0.04 &&
      !walls.some(
        other =>
          other.points >= CERTAIN &&
          areParallel(other, band) &&
          holds(lengthened(other, 0.2), end, 0.04),
      )
    );
  });
}

const isSameLeaf = (wall: Rival, band: Rival) =>
  (band.body === 'hollow' || band.body === 'lined') &&
  wall.body !== 'solid' &&
  !isAgainstFill(band) &&
  isAsThick(wall, band) &&
  (areParallel(wall, band)
    ? (wall.leans || band.leans) && isInLine(wall, band)
    : wall.leans && band.leans && band.length > SIZES.widestDoor);

/** Two-line walls have no line across where they meet, and a counter against a wall has. */
function opensInto(ink: Ink, wall: Rival, band: Rival): boolean {
  if (
    areParallel(wall, band) ||
    wall.body !== 'hollow' ||
    band.body !== 'hollow' ||
    band.thickness > 2 * SIZES.thickestPartition ||
    band.length < 1.5 * band.thickness
  ) {
    return false;
  }
  const junction = crossing(centreLine(wall), centreLine(band));
  return [wall, band].every(strip => {
    const far = Math.max(
      0.05,
      Math.min(strip.length - 0.05, along(strip, junction)),
    );
    const way = lineBetween(spotOn(strip, far, strip.thickness / 2), junction);
    let clear = 0;
    while (clear < 0.45 && ink.beside(way, clear, 0) < ink.faintest) {
      clear += ink.pixel;
    }
    return clear > way.length;
  });
}

/** Makes certain the bands that are plainly more of a certain wall, and gives all that then are. */
export function* followWalls(
  ink: Ink,
  standing: readonly Rival[],
  near: Near,
): Work<Rival[]> {
  for (const band of standing.filter(
    ({ points, leans }) => leans && points < CERTAIN && points > -1.5,
  )) {
    band.points = isInnerLeaf(ink, band, near) ? CERTAIN : band.points;
    yield;
  }
  const trusted = standing.filter(
    band => band.points >= CERTAIN && !isScrap(band) && !isSlender(band),
  );
  for (const wall of trusted) {
    for (const band of near(wall, -0.3, wall.thickness + 0.3, 0.3)) {
      if (
        band.settled &&
        band.points < CERTAIN &&
        band.length > 0.3 &&
        Math.abs(band.pen - wall.pen) <= 0.3 * wall.pen &&
        (isSameLeaf(wall, band) || opensInto(ink, wall, band))
      ) {
        band.points = CERTAIN;
        trusted.push(band);
      }
    }
    yield;
  }
  // Walls that stay, on a plan of alterations, are as faint as furniture, but open into each other.
  for (const band of standing.filter(
    rival =>
      rival.points < LIKELY &&
      !rival.leans &&
      rival.length > 2 * LONG &&
      isPartition(rival) &&
      !isSlender(rival) &&
      !rival.patterned,
  )) {
    if (
      near(band, -0.1, band.thickness + 0.1, 0.3).some(
        other =>
          other.settled &&
          !other.leans &&
          other.length > LONG / 2 &&
          opensInto(ink, band, other),
      )
    ) {
      band.points = LIKELY;
    }
    yield;
  }
  return trusted;
}
