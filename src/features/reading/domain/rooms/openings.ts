import {
  across,
  endOf,
  indexLines,
  lineBetween,
  shifted,
  spotOn,
  type Line,
} from '../lines/Line';
import type { Work } from '../Work';
import {
  barrierOn,
  CERTAIN,
  LIKELY,
  NEARLY_CERTAIN,
  POSSIBLE,
  PROBABLE,
  type Barrier,
} from './Barrier';
import { gapsAfter, type Gap } from './gaps';
import { joinedUp } from './joinedUp';
import { hasLeafAjar, hasSlidingDoor } from './leaves';
import { isPartition } from './manner';
import { SIZES } from './sizes';
import {
  areParallel,
  centreLine,
  flipped,
  holds,
  indexStrips,
  lengthened,
  middleOf,
  runWithin,
} from './Strip';
import type { Swing } from './swings';
import type { Wall } from './walls';

const USUAL_WALL = 0.115;

interface Signs {
  /** The width that door leaves fill. */
  readonly doors: number;
  /** Lines along it, as of glass or a sill. */
  readonly lines: number;
  readonly isAjar: boolean;
}

function judge(
  gap: Gap,
  { doors, lines, isAjar }: Signs,
): Pick<Barrier, 'kind' | 'points'> | null {
  const doorway = (points: number) => ({ kind: 'doorway', points }) as const;
  const { length, resumes, jambs } = gap;
  if (doors > 0.6 * length) {
    return doorway(gap.isChance ? NEARLY_CERTAIN : CERTAIN);
  }
  if (isAjar) {
    return doorway(resumes && !gap.isChance ? CERTAIN : NEARLY_CERTAIN);
  }
  if (length < SIZES.narrowestDoor) {
    return resumes ? { kind: 'window', points: CERTAIN } : null;
  }
  const isDoorWide = length <= SIZES.widestDoubleDoor;
  if (
    lines >= 2 &&
    (resumes || (jambs > 0 && isDoorWide)) &&
    (isDoorWide || gap.wallLength > 0.6 || lines >= 3)
  ) {
    return { kind: 'window', points: resumes ? CERTAIN : LIKELY };
  }
  if (jambs === 0) {
    return gap.isFlush && isDoorWide && !gap.isChance ? doorway(LIKELY) : null;
  }
  if (gap.isChance && lines === 0) {
    const signs =
      Number(resumes && isDoorWide) + Number(length <= SIZES.widestDoor);
    return signs ? doorway(signs > 1 ? LIKELY : POSSIBLE) : null;
  }
  if (
    length > 2 * SIZES.widestDoor &&
    gap.wallLength < 2 * SIZES.shortestWall
  ) {
    return null;
  }
  if (resumes) {
    if (length <= (jambs === 2 ? SIZES.widestDoubleDoor : SIZES.widestDoor)) {
      return doorway(CERTAIN);
    }
    if (isDoorWide || (jambs === 2 && lines > 0)) {
      return doorway(LIKELY);
    }
    return jambs === 2 ? doorway(POSSIBLE) : null;
  }
  return length <= SIZES.widestDoor &&
    gap.wallPoints >
      (gap.thickness > SIZES.thickestPartition ? CERTAIN : PROBABLE)
    ? doorway(LIKELY)
    : null;
}

/** A shut door lies in the line of the wall that it hangs in, even if that wall was not read as far as its jamb. */
function doorwayBehind(door: Line, walls: readonly Wall[]): Barrier {
  const faceOf = (wall: Wall) =>
    across(door, middleOf(wall)) - wall.thickness / 2;
  const [wall] = walls
    .filter(
      other =>
        areParallel(door, other) &&
        isPartition(other) &&
        other.points >= PROBABLE &&
        Math.abs(faceOf(other)) < USUAL_WALL,
    )
    .sort((a, b) => b.length - a.length);
  const sill = wall
    ? { ...shifted(door, faceOf(wall)), thickness: wall.thickness }
    : { ...door, thickness: USUAL_WALL };
  return barrierOn(lengthened(sill, 0.03), 'doorway', wall ? 2.55 : 2.5);
}

/** Closes the doorways and windows between walls, flush with their faces. */
export function* closeOpenings(
  walls: readonly Wall[],
  swings: readonly Swing[],
  edgesNear: ReturnType<typeof indexLines>,
): Work<Barrier[]> {
  const near = indexStrips(walls);

  const doors = swings.map(({ shut }) => ({ ...shut, thickness: 0 }));
  const isOtherDoorsJamb = (gap: Gap) =>
    doors.some(
      door =>
        !areParallel(door, gap) &&
        [0, gap.length].some(far =>
          holds(door, spotOn(gap, far, gap.thickness / 2), 0.35),
        ),
    );
  const openings: Barrier[] = [];
  /** Those with no door drawn and only one jamb, by the wall that they lead from. */
  const bare = new Map<Barrier, Barrier>();
  for (const wall of walls) {
    for (const facing of [wall, flipped(wall)]) {
      const onward = {
        ...facing,
        ...endOf(facing),
        length: SIZES.widestOpening,
      };
      const ahead = near(onward, -0.3, wall.thickness + 0.3, 0.1);
      for (const gap of gapsAfter(facing, ahead)) {
        const filled = (lines: readonly Line[], margin: number) =>
          lines.reduce(
            (total, line) => total + runWithin(gap, line, margin),
            0,
          );
        const edges = edgesNear(gap, -0.1, gap.thickness + 0.1);
        const signs = {
          doors: filled(doors, 0.1),
          lines: Math.floor(filled(edges, 0.04) / gap.length / 2 + 0.3),
          isAjar: hasLeafAjar(gap, edges, ahead),
        };
        const verdict = judge(gap, signs);
        const isBlind =
          verdict?.kind === 'doorway' &&
          signs.lines < 2 &&
          filled(
            ahead.filter(({ points }) => points >= CERTAIN).map(centreLine),
            0.15,
          ) >
            0.8 * gap.length;
        if (verdict && !isBlind) {
          const opening = barrierOn(
            gap,
            hasSlidingDoor(gap, edges) ? 'doorway' : verdict.kind,
            Math.min(verdict.points, gap.wallPoints),
          );
          const isShown =
            signs.doors > 0 ||
            signs.isAjar ||
            (gap.resumes && verdict.kind === 'window');
          if (!isShown && isOtherDoorsJamb(gap)) {
            openings.push(barrierOn(gap, verdict.kind, POSSIBLE));
          } else if (isShown || gap.resumes) {
            openings.push(opening);
          } else {
            bare.set(opening, wall);
          }
        }
      }
    }
    yield;
  }

  const joined = yield* joinedUp(
    [...walls, ...openings].filter(({ points }) => points > 2),
  );
  bare.forEach((wall, opening) => {
    if (joined.has(wall) && wall.length > 2 * wall.thickness) {
      openings.push(opening);
    }
  });

  // A door between two corners has no wall in its line to be found from.
  for (const { leaf, shut } of swings) {
    const isClosed = [...walls, ...openings].some(
      other =>
        other.points >= NEARLY_CERTAIN &&
        (runWithin(other, shut, 0.1) > shut.length / 2 ||
          (other.kind === 'doorway' &&
            runWithin(other, leaf, 0.1) > shut.length / 2)),
    );
    if (!isClosed) {
      const face =
        across(shut, endOf(leaf)) < 0 ? shut : lineBetween(endOf(shut), shut);
      openings.push(
        doorwayBehind(face, near(face, 0, USUAL_WALL, SIZES.widestDoor)),
      );
    }
    yield;
  }
  return openings;
}
