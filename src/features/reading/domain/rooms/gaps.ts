import { across, agreement, shifted, spotOn } from '../lines/Line';
import { CERTAIN, LIKELY, type Barrier } from './Barrier';
import { SIZES } from './sizes';
import {
  areParallel,
  holds,
  lengthened,
  middleOf,
  passage,
  type Strip,
} from './Strip';

/** The space from the end of a wall to the next thing in its line. */
export interface Gap extends Strip {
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

/** `ahead` are the walls that may lie in this one's line, beyond its far end. */
export function gapsAfter(wall: Barrier, ahead: readonly Barrier[]): Gap[] {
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
    const slant = Math.abs(agreement(wall, next.other));
    // Walls meet square or well splayed. A little askew, this one is a fitting.
    if (!resumes && slant > 0.1 && slant < 0.45 && wall.points < CERTAIN) {
      return [];
    }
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
