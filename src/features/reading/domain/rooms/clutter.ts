import type { Work } from '../Work';
import { CERTAIN, NEARLY_CERTAIN, type Barrier } from './Barrier';
import { Grid, type Extent } from './Grid';
import { SIZES } from './sizes';

/** Square metres of clear floor, away from its walls, that the smallest room has. */
const SMALLEST_ROOM = 0.45;
/** Good walls are believed around a cupboard too. */
const SMALLEST_CUPBOARD = 0.04;

/**
 * Takes away, weakest first, every uncertain barrier that does not part one room from another:
 * a counter's edge, a tag, a dimension line beside a wall.
 */
export function* withoutClutter(
  extent: Extent,
  barriers: readonly Barrier[],
): Work<Barrier[]> {
  const grid = new Grid(extent, Math.max(0.07, 4 * extent.pixel));
  const { columns, rows, cell } = grid;
  const covers = new Uint16Array(columns * rows);
  const cover = (barrier: Barrier, change: number) => {
    const freed: number[] = [];
    grid.eachRun(barrier, SIZES.narrowestPassage / 2 - cell / 2, (from, to) => {
      for (let i = from; i < to; i++) {
        if ((covers[i] += change) === 0) {
          freed.push(i);
        }
      }
    });
    return freed;
  };
  for (const barrier of barriers) {
    cover(barrier, 1);
    yield;
  }

  // Spaces are numbered from 1, and joined as a disjoint-set forest.
  const spaces = new Int32Array(covers.length);
  const parents = [0];
  const areas = [0];
  const rootOf = (space: number): number =>
    parents[space] === space
      ? space
      : (parents[space] = rootOf(parents[space]));

  /** Numbers the uncovered cells around one, and gives the new space followed by those it touches. */
  function* explore(start: number): Work<number[]> {
    const space = parents.length;
    const touched = new Set([space]);
    parents.push(space);
    spaces[start] = space;
    let count = 0;
    for (const pending = [start]; pending.length > 0;) {
      const at = pending.pop()!;
      for (let side = 0; side < 4; side++) {
        const next =
          side < 2 ? at + 2 * side - 1 : at + (2 * side - 5) * columns;
        if (
          covers[next] !== 0 ||
          spaces[next] === space ||
          (side < 2 && (at + side) % columns === 0)
        ) {
          continue;
        }
        if (spaces[next] === 0) {
          spaces[next] = space;
          pending.push(next);
        } else {
          touched.add(rootOf(spaces[next]));
        }
      }
      if (++count % 4096 === 0) {
        yield;
      }
    }
    areas.push(count * cell ** 2);
    return [...touched];
  }

  for (let i = 0; i < covers.length; i++) {
    if (covers[i] === 0 && spaces[i] === 0) {
      yield* explore(i);
    }
  }

  const clutter = new Set<Barrier>();
  const uncertain = barriers.filter(({ points }) => points < CERTAIN);
  for (const barrier of uncertain.sort(
    (a, b) => a.points - b.points || b.thickness - a.thickness,
  )) {
    const least =
      barrier.points >= NEARLY_CERTAIN ? SMALLEST_CUPBOARD : SMALLEST_ROOM;
    const isRoom = (space: number) => areas[space] >= least;
    const freed = cover(barrier, -1);
    const meetings: number[][] = [];
    for (const at of freed) {
      if (spaces[at] === 0) {
        meetings.push(yield* explore(at));
      }
    }
    if (meetings.some(met => met.slice(1).filter(isRoom).length > 1)) {
      cover(barrier, 1);
      freed.forEach(at => (spaces[at] = 0));
    } else {
      clutter.add(barrier);
      for (const [space, ...others] of meetings) {
        for (const other of new Set(others.map(rootOf))) {
          parents[other] = space;
          areas[space] += areas[other];
        }
      }
    }
    yield;
  }
  return barriers.filter(barrier => !clutter.has(barrier));
}
