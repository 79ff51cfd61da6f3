import { spansAt } from '../../../../shared/domain/markup/rings';
import { spotOn, type Line, type Spot } from '../lines/Line';
import type { Work } from '../Work';
import { barrierOn, CERTAIN, type Barrier } from './Barrier';
import { facesAlong } from './faces';
import { FloorGrid, type Side } from './FloorGrid';
import { outlineOf, type Outline } from './outline';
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
  const outline =
    faces.length < 3 ? null : outlineOf(faces, border, barriers, floor.area);
  return { outline, spills: [] };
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
  const checks = {
    corners: outline.corners.length <= MOST_CORNERS,
    walled: outline.walled > 0.4,
    guessed: outline.guessed < 0.6,
    islands: outline.islands < AGREEMENT * outline.area,
    // A door or a long wall with this floor on both sides shows a leak into the next room.
    door:
      lengthWithin(
        outline,
        doors.filter(({ length }) => length > 0.66),
      ) === 0,
    wall:
      lengthWithin(
        outline,
        usual.filter(({ kind }) => kind === 'wall'),
      ) < 2.5,
    lenient: yield* agrees(lenient),
    crowded: yield* agrees([...crowded, ...usual]),
  };
  return Object.values(checks).every(Boolean);
}

/** Outlines the room around a tap, and says whether it can be trusted. */
export function* traceRoom(asked: Asked): Work<Trace> {
  const { usual, lenient } = asked.survey;
  const { outline, spills } = yield* read(asked, usual);
  if (outline) {
    return { outline, spills, isSure: yield* isSound(asked, outline) };
  }
  const guess = spills.length > 0 ? yield* read(asked, lenient) : null;
  return { outline: guess?.outline ?? null, spills, isSure: false };
}
