import { spansAt } from '../../../../shared/domain/markup/rings';
import { lineBetween, spotOn, type Spot } from '../lines/Line';
import { NEARLY_CERTAIN } from './Barrier';
import { isPartition, LONG, totalLength } from './manner';
import type { Outline } from './outline';
import { SIZES } from './sizes';
import { middleOf, runWithin, type Strip } from './Strip';
import type { Survey } from './survey';

/** Readings that differ by less than this share of the area agree. */
export const AGREEMENT = 0.04;
export const LEAST_WALLED = 0.4;
const MOST_CORNERS = 20;
/** In metres. */
const LONGEST_STUB = 2.5;
/** How far out an outline is, in metres, where it takes the wrong face of a partition. */
const WRONG_FACE = 0.1;
/** The points that a filled wall has for its looks alone. */
const AS_IF_FILLED = 5;

function floorOf({ corners }: Outline) {
  const ring = corners.map(({ x, y }) => [x, y] as const);
  return ({ x, y }: Spot) =>
    spansAt([ring], y).some(([left, right]) => x > left && x < right);
}

function standsIn(outline: Outline) {
  const isFloor = floorOf(outline);
  return (strip: Strip) =>
    [-0.3, strip.thickness + 0.3].every(aside =>
      isFloor(spotOn(strip, strip.length / 2, aside)),
    );
}

const roomDoors = ({ doors }: Survey) =>
  doors.filter(({ length }) => length > SIZES.widestCupboardDoor);

/** A door or a long wall with one floor on both sides shows a leak into the next room. */
export function leaks(survey: Survey, outline: Outline): boolean {
  const isWithin = standsIn(outline);
  const walls = survey.usual.filter(({ kind }) => kind === 'wall');
  return (
    roomDoors(survey).some(isWithin) ||
    totalLength(walls.filter(isWithin)) > LONGEST_STUB
  );
}

/** A door that stands on the floor and shuts no opening belongs to a wall that was not read. */
function hasStrayDoor(survey: Survey, outline: Outline): boolean {
  const isFloor = floorOf(outline);
  const openings = survey.usual.filter(({ kind }) => kind !== 'wall');
  return roomDoors(survey).some(
    door =>
      isFloor(middleOf(door)) &&
      openings.every(gap => runWithin(gap, door, 0.15) <= door.length / 2),
  );
}

/** A good partition that was taken for clutter may lead to a door that was not read. */
const hasLoosePartition = ({ crowded, usual }: Survey, outline: Outline) =>
  crowded
    .filter(
      wall =>
        wall.points >= NEARLY_CERTAIN &&
        wall.length > LONG &&
        isPartition(wall) &&
        !usual.includes(wall),
    )
    .some(standsIn(outline));

/** The area of short, stout, unfilled walls along an outline. Each may be a thin wall and the dimension beside it. */
function swollenArea({ usual }: Survey, { corners }: Outline): number {
  const edges = corners.map((from, i) =>
    lineBetween(from, corners[(i + 1) % corners.length]),
  );
  return usual
    .filter(
      ({ kind, length, thickness, points }) =>
        kind === 'wall' &&
        thickness > SIZES.thickestPartition &&
        length < 5 * thickness &&
        points < AS_IF_FILLED,
    )
    .flatMap(wall =>
      edges.map(edge => runWithin(wall, edge, 0.03) * wall.thickness),
    )
    .reduce((total, area) => total + area, 0);
}

export const restsOnGuess = ({ guessed }: Outline): boolean =>
  guessed.walls + guessed.openings >= SIZES.narrowestDoor;

/** A plain box with one way in cannot be two rooms. */
export const isOneRoom = ({ corners, doorways }: Outline): boolean =>
  corners.length === 4 && doorways.length === 1;

export const looksSound = (survey: Survey, outline: Outline): boolean =>
  outline.corners.length <= MOST_CORNERS &&
  outline.walled > LEAST_WALLED &&
  outline.shaky * WRONG_FACE < AGREEMENT * outline.area &&
  outline.islands < AGREEMENT * outline.area &&
  swollenArea(survey, outline) / 2 < AGREEMENT * outline.area &&
  !hasLoosePartition(survey, outline) &&
  !hasStrayDoor(survey, outline);
