import {
  across,
  beside,
  endOf,
  indexLines,
  lineBetween,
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
  type Barrier,
} from './Barrier';
import { gapsAfter, type Gap } from './gaps';
import { joinedUp } from './joinedUp';
import { SIZES } from './sizes';
import {
  areParallel,
  flipped,
  holds,
  indexStrips,
  lengthened,
  runWithin,
  type Strip,
} from './Strip';
import type { Swing } from './swings';

const USUAL_WALL = 0.115;

interface Signs {
  /** The width that door leaves fill. */
  readonly doors: number;
  /** Lines along it, as of glass or a sill. */
  readonly lines: number;
}

/** Two leaves on their own tracks, each reaching about halfway from its jamb. A sliding window has a sill along each face too. */
function hasSlidingDoor(gap: Gap, edges: readonly Line[]): boolean {
  const { length, thickness } = gap;
  const runs = edges
    .filter(edge => runWithin(gap, edge, 0.04) > 0.35 * length)
    .map(edge => beside(gap, edge));
  const hasSill = (face: number) =>
    runs.some(
      ({ from, to, offset }) =>
        to - from > 0.85 * length && Math.abs(offset - face) < 0.025,
    );
  const halves = runs.filter(({ from, to }) => to - from < 0.65 * length);
  const near = halves.filter(({ from }) => from < 0.1 * length);
  const far = halves.filter(({ to }) => to > 0.9 * length);
  const standsOff = (these: typeof runs, those: typeof runs) =>
    these.some(a => those.every(b => Math.abs(a.offset - b.offset) > 0.015));
  return (
    length > 2 * SIZES.narrowestDoor &&
    standsOff(near, far) &&
    standsOff(far, near) &&
    !(hasSill(0) && hasSill(thickness))
  );
}

function judge(
  gap: Gap,
  { doors, lines }: Signs,
): Pick<Barrier, 'kind' | 'points'> | null {
  const doorway = (points: number) => ({ kind: 'doorway', points }) as const;
  const { length, resumes, jambs } = gap;
  if (doors > 0.6 * length) {
    return doorway(CERTAIN);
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
  return length <= SIZES.widestDoor && gap.wallPoints > 2
    ? doorway(LIKELY)
    : null;
}

/** Closes the doorways and windows between walls, flush with their faces. */
export function* closeOpenings(
  walls: readonly Barrier[],
  swings: readonly Swing[],
  edgesNear: ReturnType<typeof indexLines>,
): Work<Barrier[]> {
  const near = indexStrips(walls);

  const isOtherDoorsJamb = (gap: Gap) =>
    swings.some(
      ({ shut }) =>
        !areParallel(shut, gap) &&
        [0, gap.length].some(far =>
          holds(
            { ...shut, thickness: 0 },
            spotOn(gap, far, gap.thickness / 2),
            0.35,
          ),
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
        const edges = edgesNear(gap, -0.04, gap.thickness + 0.04);
        const signs = {
          doors: filled(
            swings.map(({ shut }) => shut),
            0.1,
          ),
          lines: Math.floor(filled(edges, 0.04) / gap.length / 2 + 0.3),
        };
        const verdict = judge(gap, signs);
        if (verdict) {
          const opening = barrierOn(
            gap,
            hasSlidingDoor(gap, edges) ? 'doorway' : verdict.kind,
            Math.min(verdict.points, gap.wallPoints),
          );
          const isShown =
            signs.doors > 0 || (gap.resumes && verdict.kind === 'window');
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
        barrierOn(
          lengthened({ ...face, thickness: USUAL_WALL }, 0.03),
          'doorway',
          2.5,
        ),
      );
    }
    yield;
  }
  return openings;
}

/** An open leaf looks like a thin wall, by itself or with the face of the wall that it stands beside. */
export const isLeaf = (strip: Strip, swings: readonly Swing[]): boolean =>
  swings.some(
    ({ leaf }) =>
      strip.length < leaf.length + 0.1 &&
      runWithin(strip, leaf, 0.03) > 0.85 * strip.length,
  );
