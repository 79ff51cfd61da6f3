import { spansAt } from '../../../../shared/domain/markup/rings';
import { spotOn, type Line, type Spot } from '../lines/Line';
import type { Work } from '../Work';
import { barrierOn, CERTAIN, type Barrier } from './Barrier';
import { facesAlong } from './faces';
import { FloorGrid, type Side } from './FloorGrid';
import { outlineOf, type Outline } from './outline';
import { SIZES } from './sizes';
import { runWithin, type Strip } from './Strip';
import type { Survey } from './survey';

interface Asked {
  readonly survey: Survey;
  readonly tap: Spot;
  /** Drawn by the user to close an open space. */
  readonly lines: readonly Line[];
}

interface Reading {
  readonly outline: Outline | null;
  /** Where a larger survey might find the rest of the room. Empty with no outline, the tap is on a wall. */
  readonly spills: readonly Side[];
}

export interface Trace extends Reading {
  readonly isSure: boolean;
}

/** Readings that differ by less than this share of the area agree. */
const AGREEMENT = 0.04;
const MOST_CORNERS = 20;
const LEAST_WALLED = 0.4;
/** In metres. */
const WIDEST_CUPBOARD_DOOR = 0.66;
const LONGEST_STUB = 2.5;

function* read(
  { survey, tap, lines }: Asked,
  found: readonly Barrier[],
): Work<Reading> {
  const isDrawnOver = (barrier: Barrier) =>
    barrier.kind !== 'wall' &&
    lines.some(line => runWithin(barrier, line, 0.25) > barrier.length / 2);
  const barriers = [
    ...lines.map(line => barrierOn({ ...line, thickness: 0 }, 'line', CERTAIN)),
    ...found.filter(barrier => !isDrawnOver(barrier)),
  ];
  const grid = new FloorGrid(
    survey.width,
    survey.height,
    Math.max(0.03, 2 * survey.pixel),
  );
  yield* grid.lay(barriers);
  const floor = yield* grid.pour(tap);
  if (!floor || floor.spills.length > 0) {
    return { outline: null, spills: floor?.spills ?? [] };
  }
  const border = grid.border();
  const faces = yield* facesAlong(border);
  const outline = outlineOf(faces, border, barriers, floor.area);
  return { outline: outline.area > 0 ? outline : null, spills: [] };
}

/** The length of those strips that have the outline's floor on both sides. */
function lengthWithin({ corners }: Outline, strips: readonly Strip[]): number {
  const ring = corners.map(({ x, y }) => [x, y] as const);
  const isFloor = ({ x, y }: Spot) =>
    spansAt([ring], y).some(([left, right]) => x > left && x < right);
  return strips
    .filter(strip =>
      [-0.3, strip.thickness + 0.3].every(aside =>
        isFloor(spotOn(strip, strip.length / 2, aside)),
      ),
    )
    .reduce((total, { length }) => total + length, 0);
}

/** Each check is a way in which wrong outlines were seen to give themselves away. */
function* isSound(asked: Asked, outline: Outline): Work<boolean> {
  const { usual, lenient, crowded, doors } = asked.survey;
  function* agrees(barriers: readonly Barrier[]): Work<boolean> {
    const other = (yield* read(asked, barriers)).outline;
    return (
      other !== null && Math.abs(other.area / outline.area - 1) < AGREEMENT
    );
  }
  const walls = usual.filter(({ kind }) => kind === 'wall');
  return (
    outline.corners.length <= MOST_CORNERS &&
    outline.walled > LEAST_WALLED &&
    outline.guessed < SIZES.narrowestDoor &&
    outline.islands < AGREEMENT * outline.area &&
    // A door or a long wall with this floor on both sides shows a leak into the next room.
    lengthWithin(
      outline,
      doors.filter(({ length }) => length > WIDEST_CUPBOARD_DOOR),
    ) === 0 &&
    lengthWithin(outline, walls) < LONGEST_STUB &&
    (yield* agrees(lenient)) &&
    (yield* agrees([...crowded, ...usual]))
  );
}

/** The last resort, for a sketch with one-line walls or a room with one wall unread: any long line stops the floor. */
function* withinLines(asked: Asked): Work<Outline | null> {
  const { usual, lines } = asked.survey;
  const { outline } = yield* read(asked, [...lines, ...usual]);
  // Otherwise the space between a building and its dimension lines would be a room.
  const hasWalls = usual.some(({ points }) => points >= CERTAIN);
  return outline && outline.area > 2 && (!hasWalls || outline.walled > 0.55)
    ? outline
    : null;
}

/** Outlines the room around a tap, and says whether it can be trusted. */
export function* traceRoom(asked: Asked): Work<Trace> {
  const { usual, lenient } = asked.survey;
  const { outline, spills } = yield* read(asked, usual);
  if (outline) {
    return { outline, spills, isSure: yield* isSound(asked, outline) };
  }
  if (spills.length === 0) {
    return { outline: null, spills, isSure: false };
  }
  const guess =
    (yield* read(asked, lenient)).outline ?? (yield* withinLines(asked));
  return { outline: guess, spills, isSure: false };
}
