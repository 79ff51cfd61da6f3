import { apart, endOf, type Line, type Spot } from '../lines/Line';
import type { Work } from '../Work';
import {
  barrierOn,
  CERTAIN,
  LIKELY,
  NEARLY_CERTAIN,
  type Barrier,
} from './Barrier';
import { withoutClutter } from './clutter';
import {
  AGREEMENT,
  isOneRoom,
  leaks,
  LEAST_WALLED,
  looksSound,
  restsOnGuess,
} from './doubts';
import { facesAlong } from './faces';
import { FloorGrid, type Spill } from './FloorGrid';
import { outlineOf, type Outline } from './outline';
import { SIZES } from './sizes';
import { flipped, holds, middleOf, runWithin } from './Strip';
import type { Survey } from './survey';

export interface Asked {
  readonly survey: Survey;
  readonly tap: Spot;
  /** Drawn by the user to close an open space. */
  readonly lines: readonly Line[];
}

interface Reading {
  readonly outline: Outline | null;
  /** Where a larger survey might find the rest of the room. Null with no outline, the tap is on a wall. */
  readonly spill: Spill | null;
}

export interface Trace extends Reading {
  readonly isSure: boolean;
  /** What other readings of the walls give. */
  readonly others: readonly Outline[];
}

/** With less of its floor than this on the tap's side of a door-wide neck, an outline may be two rooms. */
const MAIN_PART = 0.75;

function* read(
  { survey, tap, lines }: Asked,
  found: readonly Barrier[],
  passage: number = SIZES.narrowestPassage,
): Work<Reading> {
  const isDrawnOver = (barrier: Barrier) =>
    barrier.kind !== 'wall' &&
    lines.some(line => runWithin(barrier, line, 0.25) > barrier.length / 2);
  const barriers = [
    ...lines.map(line => barrierOn({ ...line, thickness: 0 }, 'line', CERTAIN)),
    ...found.filter(barrier => !isDrawnOver(barrier)),
  ];
  const grid = new FloorGrid(survey, Math.max(0.03, 2 * survey.pixel));
  yield* grid.lay(barriers, passage);
  const floor = yield* grid.pour(tap);
  if (!floor || floor.spill) {
    return { outline: null, spill: floor?.spill ?? null };
  }
  const border = grid.border();
  const faces = yield* facesAlong(border);
  const outline = outlineOf(faces, border, barriers, floor.area);
  return { outline: outline.area > 0 ? outline : null, spill: null };
}

/** The last resort, for a sketch with one-line walls or a room with one wall unread: any long line stops the floor. */
function* withinLines(asked: Asked): Work<Outline | null> {
  const { survey } = asked;
  const { outline } = yield* read(
    asked,
    yield* withoutClutter(survey, survey.everything),
  );
  // Otherwise the space between a building and its dimension lines would be a room.
  const hasWalls = survey.usual.some(({ points }) => points >= CERTAIN);
  return outline && outline.area > 2 && (!hasWalls || outline.walled > 0.52)
    ? outline
    : null;
}

/** A door that the survey's edge cuts through lets the floor off more sides than the room lies beyond. */
function* leastSpill(asked: Asked): Work<Spill | null> {
  const { usual, width, height } = asked.survey;
  const stops = usual
    .filter(({ kind, points }) => kind === 'wall' && points >= CERTAIN)
    .flatMap(wall => [wall, flipped(wall)])
    .map(wall => ({ ...wall, length: wall.length + SIZES.widestDoor }))
    .filter(wall => {
      const { x, y } = endOf(wall);
      return Math.min(x, y, width - x, height - y) < 0;
    });
  return (yield* read(asked, [...stops, ...usual])).spill;
}

/** Outlines the room around a tap, and says whether it can be trusted. */
export function* traceRoom(asked: Asked): Work<Trace> {
  const { survey } = asked;
  const { outline, spill } = yield* read(asked, survey.usual);
  const lenient = (yield* read(asked, survey.lenient)).outline;
  if (!outline && !spill) {
    // The tap itself speaks against a doubtful barrier under it.
    const cleared = survey.usual.filter(
      barrier => barrier.points >= CERTAIN || !holds(barrier, asked.tap, 0.05),
    );
    return { ...(yield* read(asked, cleared)), isSure: false, others: [] };
  }
  // Whatever doorway was missed, this reading does not get through it.
  const crowded = [...survey.crowded, ...survey.usual];
  const shut = (yield* read(asked, crowded, SIZES.widestDoor)).outline;
  const isWhole = (other: Outline | null) =>
    other !== null && !leaks(survey, other) && other.walled > LEAST_WALLED;
  const second = [lenient, shut].find(isWhole);
  const doubted = (
    best: Outline | null,
    ...others: (Outline | null)[]
  ): Trace => ({
    outline: best,
    spill,
    isSure: false,
    others: [outline, lenient, shut, ...others].flatMap(other => other ?? []),
  });
  if (!outline) {
    return {
      ...doubted(second ?? lenient ?? shut ?? (yield* withinLines(asked))),
      spill: (yield* leastSpill(asked)) ?? spill,
    };
  }
  const shareIn = (other: Outline | null) => (other?.area ?? 0) / outline.area;
  const isLeaky = leaks(survey, outline);
  if (isLeaky && second && shareIn(second) < MAIN_PART) {
    return doubted(second);
  }
  // Floor behind a slot too narrow for a room's door may lie past a break in a wall, as under a label.
  const furnished = (yield* read(asked, crowded, SIZES.widestCupboardDoor))
    .outline;
  const agrees = (other: Outline | null) =>
    Math.abs(shareIn(other) - 1) < AGREEMENT;
  // A bathroom is all neck, between its fittings.
  const hasNeck =
    shut &&
    shareIn(shut) <= MAIN_PART &&
    outline.area > (2 * SIZES.widestDoor) ** 2;
  const isSound =
    !isLeaky &&
    looksSound(survey, outline) &&
    agrees(furnished) &&
    (isOneRoom(outline) || (!hasNeck && agrees(lenient)));
  const sure = { outline, spill, isSure: true, others: shut ? [shut] : [] };
  if (isSound && !restsOnGuess(outline)) {
    return sure;
  }
  const strict = survey.usual.filter(({ points }) => points > LIKELY);
  const plainer = (yield* read(asked, strict)).outline;
  // One bare doorway is a safe guess if it leads to somewhere much larger, which is no part of this room.
  if (
    isSound &&
    outline.guessed.walls < SIZES.shortestWall &&
    outline.guessed.openings < SIZES.widestDoor &&
    (!plainer || shareIn(plainer) > 2)
  ) {
    return sure;
  }
  // A guessed wall or doorway is no use if the room is as plain without it.
  const isPlainer =
    plainer &&
    restsOnGuess(outline) &&
    !restsOnGuess(plainer) &&
    plainer.corners.length <= outline.corners.length &&
    isWhole(plainer) &&
    looksSound(survey, plainer);
  return doubted(isPlainer ? plainer : outline, furnished, plainer);
}

/** A door in no good wall may be a shower's. Gives the room with each such door open, for a printed area to choose among. */
export function* tracePastScreens(asked: Asked): Work<Outline[]> {
  const { doors, usual } = asked.survey;
  const outlines: (Outline | null)[] = [];
  for (const door of doors.filter(
    one => apart(middleOf(one), asked.tap) < 2 * SIZES.widestDoor,
  )) {
    const opened = usual.filter(
      barrier =>
        barrier.points >= NEARLY_CERTAIN ||
        runWithin(barrier, door, 0.1) < door.length / 2,
    );
    if (opened.length < usual.length) {
      outlines.push((yield* read(asked, opened)).outline);
    }
  }
  return outlines.flatMap(outline => outline ?? []);
}
