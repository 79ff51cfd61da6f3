import {
  distance,
  type Segment,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { pointsAlong, type Edge } from '../../../shared/domain/geometry/shape';

/** How far along a segment a point lies: 0 at its start and 1 at its end. */
export function shareAlong([from, to]: Segment, [x, y]: SheetPoint): number {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  return ((x - from[0]) * dx + (y - from[1]) * dy) / (dx * dx + dy * dy || 1);
}

export const pointAlong = ([from, to]: Segment, share: number): SheetPoint => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

export const nearestOn = (segment: Segment, point: SheetPoint): SheetPoint =>
  pointAlong(segment, Math.max(0, Math.min(1, shareAlong(segment, point))));

export function distanceToEdge(edge: Edge, point: SheetPoint): number {
  const chain = [edge.from, ...pointsAlong(edge, 2)];
  return Math.min(
    ...chain
      .slice(1)
      .map((to, i) => distance(point, nearestOn([chain[i], to], point))),
  );
}

/** The candidate with the least gap, if that is within reach. Of equals, the last: it is drawn on top. */
export function closest<T>(
  candidates: readonly T[],
  gapOf: (candidate: T) => number,
  reach = Infinity,
): T | undefined {
  let best: T | undefined;
  let least = reach;
  for (const candidate of candidates) {
    const gap = gapOf(candidate);
    if (gap <= least) {
      [best, least] = [candidate, gap];
    }
  }
  return best;
}
