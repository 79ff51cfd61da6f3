import {
  COS,
  edgeNear,
  facesLike,
  pixelAt,
  SIN,
  type Edge,
  type EdgeMap,
} from './EdgeMap';
import { posed, type Pose } from './Pose';

const ROUNDS = 3;

export const shareFound = (map: EdgeMap, edges: readonly Edge[]): number =>
  edges.filter(({ x, y, facing }) => edgeNear(map, x, y, facing) > 0).length /
  edges.length;

/** How far along its own direction an edge must move to lie on the sheet's; NaN when none is near. */
function pullOn(map: EdgeMap, { x, y, facing }: Edge): number {
  const cos = COS[facing];
  const sin = SIN[facing];
  let weight = 0;
  let moment = 0;
  for (let side = -2; side <= 2; side++) {
    const i = pixelAt(map, x + side * cos, y + side * sin);
    if (facesLike(map.facing[i], facing)) {
      const column = i % map.width;
      const row = (i - column) / map.width;
      weight += map.strength[i];
      moment += map.strength[i] * ((column - x) * cos + (row - y) * sin);
    }
  }
  return moment / weight;
}

/** Shifts and turns a pose by least squares, until its edges lie on those of the sheet. */
export function settle(
  map: EdgeMap,
  edges: readonly Edge[],
  start: Pose,
): Pose {
  const pose = { ...start };
  for (let round = 0; round < ROUNDS; round++) {
    const push = { x: 0, y: 0, turn: 0 };
    // These start above zero so that a way in which nothing holds the symbol leaves it still.
    const hold = { x: 1, y: 1, turn: 200 };
    for (const edge of posed(edges, pose)) {
      const pull = pullOn(map, edge);
      if (!Number.isNaN(pull)) {
        const cos = COS[edge.facing];
        const sin = SIN[edge.facing];
        const lever = (edge.x - pose.x) * sin - (edge.y - pose.y) * cos;
        push.x += pull * cos;
        push.y += pull * sin;
        push.turn += pull * lever;
        hold.x += cos * cos;
        hold.y += sin * sin;
        hold.turn += lever * lever;
      }
    }
    pose.x += push.x / hold.x;
    pose.y += push.y / hold.y;
    pose.angle += push.turn / hold.turn;
  }
  return pose;
}
