import type { Work } from '../Work';
import { indexStrips, touch, type Strip } from './Strip';

/** Metres from corner to corner. */
const LARGEST_LOOSE_THING = 1.8;

/** Those that join up into something larger than a label or a chair. */
export function* joinedUp<T extends Strip>(strips: readonly T[]): Work<Set<T>> {
  const near = indexStrips(strips);
  const seen = new Set<T>();
  const joined = new Set<T>();
  for (const first of strips) {
    if (seen.has(first)) {
      continue;
    }
    seen.add(first);
    const group = [first];
    for (let i = 0; i < group.length; i++) {
      const strip = group[i];
      for (const other of near(strip, -0.2, strip.thickness + 0.2, 0.2)) {
        if (!seen.has(other) && touch(strip, other, 0.12)) {
          seen.add(other);
          group.push(other);
        }
      }
      yield;
    }
    const xs = group.flatMap(({ x, dx, length }) => [x, x + dx * length]);
    const ys = group.flatMap(({ y, dy, length }) => [y, y + dy * length]);
    const extent = (values: number[]) =>
      Math.max(...values) - Math.min(...values);
    if (Math.hypot(extent(xs), extent(ys)) > LARGEST_LOOSE_THING) {
      group.forEach(strip => joined.add(strip));
    }
  }
  return joined;
}
