import {
  cross,
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { closest, pointAlong } from './nearest';

/** Something to snap to: its nearest point within `reach` sheet pixels, if it has one. */
export type SnapSource = (
  at: SheetPoint,
  reach: number,
) => SheetPoint | null | undefined;

/** Where a point would go. */
export interface Aim {
  readonly at: SheetPoint;
  readonly isSnapped: boolean;
  /** The points that it is locked in line with. */
  readonly lockedTo: readonly SheetPoint[];
}

/** In screen pixels. */
const SNAP_REACH = 8;
const LOCK_REACH = 5;
/** In sheet pixels, so that at no zoom does it carry a point across a wall. */
const HEAD_START = 0.5;
/** A line further off than this is meant to be, however short it is. */
const LOCK_ANGLE = (1.5 * Math.PI) / 180;
const STEP = Math.PI / 4;

export const freeAim = (at: SheetPoint): Aim => ({
  at,
  isSnapped: false,
  lockedTo: [],
});

function lockFrom(anchor: SheetPoint, at: SheetPoint, zoom: number) {
  const angle = Math.atan2(at[1] - anchor[1], at[0] - anchor[0]);
  const steps = Math.round(angle / STEP);
  // Whole-number steps keep a level or upright line exactly so.
  const [dx, dy] = [
    Math.round(Math.cos(steps * STEP)),
    Math.round(Math.sin(steps * STEP)),
  ];
  const along =
    ((at[0] - anchor[0]) * dx + (at[1] - anchor[1]) * dy) / (dx * dx + dy * dy);
  const onLine: SheetPoint = [anchor[0] + dx * along, anchor[1] + dy * along];
  const holds =
    along > 0 &&
    Math.abs(angle - steps * STEP) <= LOCK_ANGLE &&
    distance(at, onLine) * zoom <= LOCK_REACH;
  return holds ? [{ anchor, onLine, axis: (steps + 4) % 4 }] : [];
}

/** The nearest point in reach wins, and earlier sources have a head start. Failing that, the point locks to 45° steps from its neighbours. */
export function snap(
  at: SheetPoint,
  zoom: number,
  sources: readonly SnapSource[],
  neighbours: readonly SheetPoint[],
): Aim {
  const offers = sources.flatMap((source, rank) => {
    const point = source(at, SNAP_REACH / zoom);
    return point ? { point, gap: distance(point, at) + rank * HEAD_START } : [];
  });
  const best = closest(offers, ({ gap }) => gap);
  if (best) {
    return { at: best.point, isSnapped: true, lockedTo: [] };
  }
  const [first, ...others] = neighbours.flatMap(anchor =>
    lockFrom(anchor, at, zoom),
  );
  if (!first) {
    return freeAim(at);
  }
  const second = others.find(({ axis }) => axis !== first.axis);
  if (!second) {
    return { at: first.onLine, isSnapped: false, lockedTo: [first.anchor] };
  }
  const sideOf = (point: SheetPoint) =>
    cross(second.anchor, second.onLine, point);
  const share =
    sideOf(first.anchor) / (sideOf(first.anchor) - sideOf(first.onLine));
  return {
    at: pointAlong([first.anchor, first.onLine], share),
    isSnapped: false,
    lockedTo: [first.anchor, second.anchor],
  };
}
