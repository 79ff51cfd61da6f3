import { across, agreement, shifted, spotOn } from '../lines/Line';
import { CERTAIN, LIKELY } from './Barrier';
import { SIZES } from './sizes';
import {
  areParallel,
  holds,
  lengthened,
  middleOf,
  passage,
  type Strip,
} from './Strip';
import type { Wall } from './walls';

/** The space from the end of a wall to the next thing in its line. */
export interface Gap extends Strip {
  /** The same wall goes on beyond it. */
  readonly resumes: boolean;
  /** How many of its two sides are a wall's free end, rather than a corner or another wall's face. */
  readonly jambs: number;
  /** One face runs straight on past both its sides, as at the mouth of a passage. */
  readonly isFlush: boolean;
  /** Its sides may only happen to face each other, as a symbol and a wall's end do. */
  readonly isChance: boolean;
  /** The longer of the walls at its sides. */
  readonly wallLength: number;
  /** The points of the weaker of them. */
  readonly wallPoints: number;
}

const INSIDE_FACE = 0.03;

/** Walls on both sides of an opening have a face in line, and slight ones must have both. */
function isSameWall(wall: Wall, other: Wall): boolean {
  const offset = Math.abs(across(wall, middleOf(other)) - wall.thickness / 2);
  const step = Math.abs(wall.thickness - other.thickness) / 2;
  return wall.isSlight || other.isSlight
    ? offset + step < 0.025
    : offset - step < 0.035;
}

/** `ahead` are the walls that may lie in this one's line, beyond its far end. */
export function gapsAfter(wall: Wall, ahead: readonly Wall[]): Gap[] {
  const crossers = ahead.filter(
    other => other.points > LIKELY && !areParallel(wall, other),
  );
  /** Whether another wall leaves this one's face, and its back, `far` along it. */
  const turnsAt = (far: number, nib: number) =>
    [-1, 1].map(side =>
      [0.15, 0.3].some(out => {
        const spot = spotOn(wall, far, side < 0 ? -out : wall.thickness + out);
        return crossers.some(
          other =>
            holds(other, spot, 0.08) &&
            holds(lengthened(other, 0.08), spot, nib),
        );
      }),
    );

  const rays =
    wall.thickness < 0.14
      ? [wall.thickness / 2]
      : [INSIDE_FACE, wall.thickness - INSIDE_FACE];
  return rays.flatMap(aside => {
    const ray = shifted(wall, aside);
    const met: { other: Wall; enter: number; leave: number }[] = [];
    for (const other of ahead) {
      // Two-line walls open into each other, which leaves a hole at every junction.
      const through = passage(
        ray,
        areParallel(wall, other) ? other : lengthened(other, 0.15),
      );
      if (through) {
        met.push({ other, enter: through.enter, leave: through.leave });
      }
    }
    met.sort((a, b) => a.enter - b.enter);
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
    // The least nib is a jamb if the wall goes on across from it.
    const near = turnsAt(from - 0.04, resumes ? 0 : 0.08);
    const far = resumes ? turnsAt(next.enter + 0.04, 0) : [true, true];
    return [
      {
        ...spotOn(wall, from, left),
        dx: wall.dx,
        dy: wall.dy,
        length: next.enter - from,
        thickness: right - left,
        resumes,
        jambs: Number(!near.includes(true)) + Number(!far.includes(true)),
        isFlush: near.some((turns, side) => !turns && !far[side]),
        isChance: resumes
          ? !resumed.some(({ other }) => isSameWall(wall, other))
          : wall.isSlight,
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
