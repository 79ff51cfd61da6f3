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
  type Barrier,
} from './Barrier';
import { SIZES } from './sizes';
import {
  areParallel,
  flipped,
  holds,
  indexStrips,
  lengthened,
  middleOf,
  passage,
  runWithin,
  type Strip,
} from './Strip';
import type { Swing } from './swings';
import { joinedUp } from './joinedUp';

/** The space from the end of a wall to the next thing in its line. */
interface Gap extends Strip {
  /** The same wall goes on beyond it. */
  readonly resumes: boolean;
  /** How many of its two sides are a wall's free end, rather than a corner or another wall's face. */
  readonly jambs: number;
  /** The longer of the walls at its sides. */
  readonly wallLength: number;
  /** The points of the weaker of them. */
  readonly wallPoints: number;
}

const INSIDE_FACE = 0.03;
const USUAL_WALL = 0.115;

function gapsAfter(wall: Barrier, ahead: readonly Barrier[]): Gap[] {
  const isCorner = (far: number) =>
    [-0.3, wall.thickness + 0.3].some(aside => {
      const spot = spotOn(wall, far, aside);
      return ahead.some(
        other =>
          other.points > LIKELY &&
          !areParallel(wall, other) &&
          holds(other, spot, 0.08),
      );
    });

  const rays =
    wall.thickness < 0.14
      ? [wall.thickness / 2]
      : [INSIDE_FACE, wall.thickness - INSIDE_FACE];
  return rays.flatMap(aside => {
    const ray = shifted(wall, aside);
    const met = ahead
      .flatMap(other => {
        // Two-line walls open into each other, which leaves a hole at every junction.
        const through = passage(
          ray,
          areParallel(wall, other) ? other : lengthened(other, 0.15),
        );
        return through ? [{ other, ...through }] : [];
      })
      .sort((a, b) => a.enter - b.enter);
    let from = wall.length;
    const next = met.find(({ enter, leave }) => {
      const isBeyond = enter > from + 0.02;
      from = isBeyond ? from : Math.max(from, leave);
      return isBeyond;
    });
    if (!next || from > wall.length + SIZES.thickestWall) {
      return [];
    }
    const resumed = met.filter(
      ({ other, enter }) =>
        enter >= next.enter &&
        enter < next.enter + 0.4 &&
        areParallel(wall, other) &&
        Math.abs(across(wall, middleOf(other)) - wall.thickness / 2) <
          Math.max(wall.thickness, other.thickness) / 2,
    );
    // Where the wall changes thickness, only what both sides share is closed.
    const reach = (side: number) =>
      resumed.map(
        ({ other }) =>
          across(wall, middleOf(other)) + (side * other.thickness) / 2,
      );
    const resumes = resumed.length > 0;
    const left = resumes ? Math.max(0, Math.min(...reach(-1))) : 0;
    const right = Math.min(
      wall.thickness,
      resumes ? Math.max(...reach(1)) : Infinity,
    );
    return [
      {
        ...spotOn(wall, from, left),
        dx: wall.dx,
        dy: wall.dy,
        length: next.enter - from,
        thickness: right - left,
        resumes,
        jambs:
          Number(!isCorner(from - 0.04)) +
          Number(resumes && !isCorner(next.enter + 0.04)),
        wallPoints: Math.min(
          wall.points,
          Math.max(
            next.other.points,
            ...resumed.map(({ other }) => other.points),
          ),
        ),
        wallLength: Math.max(
          wall.length,
          ...resumed.map(({ other }) => other.length),
        ),
      },
    ];
  });
}

interface Signs {
  /** The width that door leaves fill. */
  readonly doors: number;
  /** Lines along it, as of glass, a sill or a sliding door. */
  readonly lines: number;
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
  /** Those with no door drawn and only one jamb,, by the wall that they lead from. */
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
            verdict.kind,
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
