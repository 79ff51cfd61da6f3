import type { Edge } from '../lines/findEdges';
import type { Ink } from '../lines/Ink';
import { agreement, beside, indexLines, spotOn } from '../lines/Line';
import type { Work } from '../Work';
import { median } from './crossSection';
import { SIZES } from './sizes';

/** How much ink lies just inside an edge, whichever pixels its line happens to fall on. */
function weightOf(ink: Ink, edge: Edge): number {
  return median(
    [0.13, 0.3, 0.52, 0.71, 0.9].map(share => {
      let total = 0;
      for (let depth = 0; depth < 3; depth++) {
        const { x, y } = spotOn(edge, edge.length * share, depth * ink.pixel);
        total += ink.at(x, y);
      }
      return total;
    }),
  );
}

/** Leaves out tiles, boards and stair treads: like lines, evenly spaced, with more of them on both sides. */
export function* withoutPatterns(
  ink: Ink,
  edges: readonly Edge[],
): Work<Edge[]> {
  const weighed: (Edge & { weight: number })[] = [];
  for (const edge of edges) {
    weighed.push({ ...edge, weight: weightOf(ink, edge) });
    yield;
  }
  const near = indexLines(weighed);
  const reach = 2 * SIZES.thickestWall;
  const kept: Edge[] = [];
  for (const edge of weighed) {
    const offsets: number[] = [];
    for (const other of near(edge, -reach, reach)) {
      const likeness = other.weight / edge.weight;
      if (likeness > 0.7 && likeness < 1.4 && agreement(edge, other) > 0.999) {
        const { from, to, offset } = beside(edge, other);
        if (to - from > 0.4 * edge.length) {
          offsets.push(offset);
        }
      }
    }
    const has = (wanted: number) =>
      offsets.some(offset => Math.abs(offset - wanted) < 1.2 * ink.pixel);
    const repeats = offsets.some(
      pitch =>
        Math.abs(pitch) > 2 * ink.pixel &&
        has(-pitch) &&
        has(2 * pitch) &&
        // The layers of a wall can make four even lines.
        (Math.abs(pitch) > SIZES.thickestPartition ||
          has(3 * pitch) ||
          has(-2 * pitch)),
    );
    if (!repeats) {
      kept.push(edge);
    }
    yield;
  }
  return kept;
}
