import { intersection, union, type Geom } from 'polyclip-ts';
import { signedArea } from './points';
import { flatten, type Shape } from './shape';

// Half-degree chords keep a round cut-out within 0.002% of its true area.
const polygonOf = (shape: Shape): Geom => [
  flatten(shape, 0.5).map(([x, y]): [number, number] => [x, y]),
];

/** The part of an outline that the others cover, in square pixels. Where those overlap it counts once. */
export function coveredArea(outline: Shape, others: readonly Shape[]): number {
  const [first, ...rest] = others
    .filter(other => other.points.length > 2)
    .map(polygonOf);
  if (!first || outline.points.length < 3) {
    return 0;
  }
  // Holes come back wound against their outer ring, so signed areas net them off.
  const rings = intersection(polygonOf(outline), union(first, ...rest)).flat();
  return Math.abs(rings.reduce((total, ring) => total + signedArea(ring), 0));
}
