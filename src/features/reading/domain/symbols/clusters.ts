import type { Work } from '../Work';
import type { Edge } from './EdgeMap';

/** Gathers edges that are joined through others within `reach`. */
export function* clustersOf<T extends Edge>(
  given: readonly T[],
  reach: number,
  areJoined: (a: T, b: T) => boolean = () => true,
): Work<T[][]> {
  const edges = [...given].sort((a, b) => a.y - b.y);
  const leader = edges.map((_, i) => i);
  const find = (start: number) => {
    let i = start;
    while (leader[i] !== i) {
      i = leader[i] = leader[leader[i]];
    }
    return i;
  };
  for (let i = 0; i < edges.length; i++) {
    const { x, y } = edges[i];
    for (let j = i - 1; j >= 0 && y - edges[j].y < reach; j--) {
      if (Math.abs(x - edges[j].x) < reach && areJoined(edges[i], edges[j])) {
        leader[find(i)] = find(j);
      }
    }
    if (i % 32 === 0) {
      yield;
    }
  }
  const clusters = edges.map((): T[] => []);
  edges.forEach((edge, i) => clusters[find(i)].push(edge));
  return clusters.filter(cluster => cluster.length > 0);
}
