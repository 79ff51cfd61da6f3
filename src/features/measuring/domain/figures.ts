import {
  boxAround,
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { Shape } from '../../../shared/domain/geometry/shape';
import { cornersOf } from '../../../shared/domain/markup/paths';
import { pointAlong } from './nearest';

export const rectangle = (corner: SheetPoint, opposite: SheetPoint): Shape => ({
  points: cornersOf(boxAround([corner, opposite])),
  closed: true,
  arcs: [],
});

export function circle([x, y]: SheetPoint, rim: SheetPoint): Shape {
  const [dx, dy] = [rim[0] - x, rim[1] - y];
  return {
    points: [rim, [x - dy, y + dx], [x - dx, y - dy], [x + dy, y - dx]],
    closed: true,
    arcs: [1, 3],
  };
}

/** Null for any shape but a circle. */
export function centreOfCircle({
  points,
  closed,
  arcs,
}: Shape): SheetPoint | null {
  if (!closed || points.length !== 4 || arcs.length !== 2) {
    return null;
  }
  const centre = pointAlong([points[0], points[2]], 0.5);
  const radius = distance(centre, points[0]);
  return points.every(
    point => Math.abs(distance(centre, point) - radius) < radius * 1e-6,
  )
    ? centre
    : null;
}
