import { difference, type Geom } from 'polyclip-ts';
import type { SheetPoint } from '../geometry/points';
import { flatten, type Shape } from '../geometry/shape';

export type Ring = readonly SheetPoint[];

const clippable = (shape: Shape): Geom => [
  flatten(shape, 1).map(([x, y]): [number, number] => [x, y]),
];

/** What is left of an area, with straight edges. Holes are wound against the ring around them. */
export function ringsOf(
  outline: Shape,
  cutOuts: readonly Shape[] = [],
): Ring[] {
  const holes = cutOuts.filter(({ points }) => points.length > 2);
  return holes.length === 0 || outline.points.length < 3
    ? [flatten(outline, 1)]
    : difference(clippable(outline), ...holes.map(clippable)).flat();
}

/** The stretches of a level line that lie inside the rings, from left to right. */
export function spansAt(
  rings: readonly Ring[],
  y: number,
): [left: number, right: number][] {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach(([x1, y1], i) => {
      const [x2, y2] = ring[(i + 1) % ring.length];
      if (y1 > y !== y2 > y) {
        crossings.push(x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
      }
    });
  }
  crossings.sort((a, b) => a - b);
  return Array.from({ length: crossings.length / 2 }, (_, i) => [
    crossings[2 * i],
    crossings[2 * i + 1],
  ]);
}
