import { coveredArea } from '../../../shared/domain/geometry/overlap';
import { cross, type SheetPoint } from '../../../shared/domain/geometry/points';
import {
  flatten,
  shapeArea,
  type Shape,
} from '../../../shared/domain/geometry/shape';
import { pointAlong } from './nearest';

export const CROSSES_ITSELF = 'An outline cannot cross itself.';

/** Where an outline crosses itself, which would make the shoelace formula wrong. One that only touches itself is sound. */
export function crossingOf(outline: Shape): SheetPoint | null {
  const ring = outline.closed ? flatten(outline, 6) : [];
  let touch: SheetPoint | null = null;
  for (let i = 0; i < ring.length - 2; i++) {
    const [a, b] = [ring[i], ring[i + 1]];
    for (let j = i + 2; j < ring.length - Number(i === 0); j++) {
      const c = ring[j];
      const d = ring[(j + 1) % ring.length];
      const before = cross(c, d, a);
      const after = cross(c, d, b);
      const sides = cross(a, b, c) * cross(a, b, d);
      if (before !== after && before * after <= 0 && sides <= 0) {
        touch = pointAlong([a, b], before / (before - after));
        if (before * after < 0 && sides < 0) {
          return touch;
        }
      }
    }
  }
  // It may still cross exactly at a corner, as snapping makes likely. Then the two ways of finding its area differ.
  const covered = touch ? coveredArea(outline, [outline]) : 0;
  return Math.abs(covered - shapeArea(outline)) > covered * 1e-4 ? touch : null;
}
