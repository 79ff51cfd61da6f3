import type { Box } from '../../../../shared/domain/geometry/points';
import { COS, SIN, TURN, type Edge, type EdgeMap } from './EdgeMap';
import { outsideBox } from './Outline';
import { sizeOf } from './size';

/** In pixels: enough to get over a crossing stroke, or from one dash to the next. */
const WIDEST_GAP = 10;
const SIDESTEPS = [0, 0.8, -0.8];

/** Follows an edge one way while it runs straight or bends gently, and says how far outside it ends. */
function follow(
  { facing, strength, width, height }: EdgeMap,
  edge: Edge,
  way: 1 | -1,
  longest: number,
  outside: (x: number, y: number) => number,
): number {
  let { x, y } = edge;
  let endX = x;
  let endY = y;
  let heading = edge.facing;
  for (let step = 0, gap = 0; step < longest && gap <= WIDEST_GAP; step += 2) {
    const now = (heading + TURN + 0.5) & (TURN - 1);
    const cos = COS[now];
    const sin = SIN[now];
    x -= 2 * way * sin;
    y += 2 * way * cos;
    if (x < 1 || y < 1 || x > width - 2 || y > height - 2) {
      break;
    }
    let best = edge.strength / 2;
    let aside = NaN;
    let bend = 0;
    for (let k = 0; k < 3; k++) {
      const side = SIDESTEPS[k];
      const i =
        ((y + side * sin + 0.5) | 0) * width + ((x + side * cos + 0.5) | 0);
      const turn = ((facing[i] - now + TURN / 2) & (TURN - 1)) - TURN / 2;
      if (strength[i] > best && turn >= -2 && turn <= 2) {
        best = strength[i] * 1.15;
        aside = side;
        bend = turn;
      }
    }
    if (Number.isNaN(aside)) {
      gap += 2;
    } else {
      gap = gap > 1 ? gap - 2 : 0;
      endX = x += 0.6 * aside * cos;
      endY = y += 0.6 * aside * sin;
      heading += bend / 4;
    }
  }
  return outside(endX, endY);
}

/**
 * Whether an edge belongs to a wall, wire or grid line rather than to a symbol of this size:
 * it runs well out of the symbol on both sides, or far out on one.
 */
export function isPassing(
  map: EdgeMap,
  edge: Edge,
  size: number,
  outside: (x: number, y: number) => number,
): boolean {
  const one = follow(map, edge, 1, 2.2 * size, outside);
  if (one > 0.55 * size) {
    return true;
  }
  const other = follow(map, edge, -1, 2.2 * size, outside);
  return other > 0.55 * size || Math.min(one, other) > 0.25 * size;
}

/** Whether an edge can be followed out of the user's box at all, as can the dash of a wire that ends in the symbol. */
export function leavesBox(map: EdgeMap, edge: Edge, box: Box): boolean {
  const outside = (x: number, y: number) => outsideBox(box, x, y);
  return ([1, -1] as const).some(
    way => follow(map, edge, way, sizeOf(box), outside) > 2.5,
  );
}
