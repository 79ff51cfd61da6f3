import { boxAround, type Box } from '../../../../shared/domain/geometry/points';
import { COS, SIN, TURN, type Edge } from './EdgeMap';

/** A convex shape, as how far it reaches from the origin in each of sixteen directions. */
export type Outline = readonly number[];

const SIDES = 16;
const STEP = TURN / SIDES;

export const boxOf = (edges: readonly Edge[]): Box =>
  boxAround(edges.map(({ x, y }) => [x, y]));

/** How far a point lies outside a box; negative inside. */
export const outsideBox = (box: Box, x: number, y: number): number =>
  Math.max(box.x - x, x - box.x - box.width, box.y - y, y - box.y - box.height);

export const outlineOf = (edges: readonly Edge[]): Outline =>
  Array.from({ length: SIDES }, (_, side) =>
    edges.reduce(
      (most, { x, y }) =>
        Math.max(most, x * COS[side * STEP] + y * SIN[side * STEP]),
      -Infinity,
    ),
  );

/** How far a point lies outside; negative inside. */
export function beyond(outline: Outline, x: number, y: number): number {
  let most = -Infinity;
  for (let side = 0; side < SIDES; side++) {
    const past = x * COS[side * STEP] + y * SIN[side * STEP] - outline[side];
    most = past > most ? past : most;
  }
  return most;
}
