import type { Spot } from '../lines/Line';
import type { Work } from '../Work';
import type { Barrier } from './Barrier';
import { Grid } from './Grid';

/** What a cell is. A margin is floor too near a barrier to pass along. */
const CLEAR = 0;
const MARGIN = 1;
const BLOCKED = 2;
const FLOOR = 3;

/** A step along the floor's border, with what lies beyond it. */
export interface BorderStep extends Spot {
  readonly barrier: Barrier | undefined;
}

/** How far short of each side of the grid a floor stops, when on some side it does not stop at all. */
export type Spill = Readonly<
  Record<'left' | 'top' | 'right' | 'bottom', number>
>;

/** Barriers laid out on square cells, for the floor to be poured between. */
export class FloorGrid extends Grid {
  private readonly cells = new Uint8Array(this.columns * this.rows);

  private readonly owners = new Uint16Array(this.cells.length);

  private barriers: readonly Barrier[] = [];

  private firstFloor = Infinity;

  private passage = 0;

  /** Floor will pass no slot narrower than `passage`. Where barriers overlap, it meets the later one. */
  *lay(barriers: readonly Barrier[], passage: number): Work<void> {
    this.passage = passage;
    this.barriers = barriers;
    for (const barrier of barriers) {
      this.eachRun(barrier, this.passage / 2, (from, to) =>
        this.cells.fill(MARGIN, from, to),
      );
      yield;
    }
    for (let i = 0; i < barriers.length; i++) {
      this.eachRun(barriers[i], 0.75 * this.cell, (from, to) => {
        this.cells.fill(BLOCKED, from, to);
        this.owners.fill(i + 1, from, to);
      });
      yield;
    }
  }

  /** Fills the floor around a spot. Null if there is none; else its area, and where it runs off the grid. */
  *pour(spot: Spot): Work<{ area: number; spill: Spill | null } | null> {
    const { cells, columns, rows, cell } = this;
    const start = this.nearestClear(spot);
    if (start === null) {
      return null;
    }
    let [left, top, right, bottom] = [columns, rows, 0, 0];
    let shore: number[] = [];
    let count = 0;
    let runs = 0;
    for (const pending = [start]; pending.length > 0;) {
      let from = pending.pop()!;
      if (cells[from] !== CLEAR) {
        continue;
      }
      const row = Math.floor(from / columns);
      const [first, last] = [row * columns, (row + 1) * columns - 1];
      let to = from;
      while (from > first && cells[from - 1] === CLEAR) {
        from--;
      }
      while (to < last && cells[to + 1] === CLEAR) {
        to++;
      }
      cells.fill(FLOOR, from, to + 1);
      count += to - from + 1;
      this.firstFloor = Math.min(this.firstFloor, from);
      shore.push(from, to);
      left = Math.min(left, from - first);
      right = Math.max(right, to - first);
      top = Math.min(top, row);
      bottom = Math.max(bottom, row);
      for (const step of [-columns, columns]) {
        for (let i = from, before = BLOCKED; i <= to; i++) {
          const next = cells[i + step];
          if (next === CLEAR && before !== CLEAR) {
            pending.push(i + step);
          } else if (next === MARGIN) {
            shore.push(i);
          }
          before = next;
        }
      }
      if (++runs % 32 === 0) {
        yield;
      }
    }
    const spill = {
      left: left * cell,
      top: top * cell,
      right: (columns - 1 - right) * cell,
      bottom: (rows - 1 - bottom) * cell,
    };
    if (Object.values(spill).includes(0)) {
      return { area: Infinity, spill };
    }
    const rings = Math.ceil((0.6 * this.passage) / this.cell);
    for (let ring = 0; ring < rings; ring++) {
      shore = this.spread(shore);
      count += shore.length;
      yield;
    }
    return { area: count * cell ** 2, spill: null };
  }

  /** Walks clockwise round the outside of the poured floor. */
  border(): BorderStep[] {
    const { cells, columns, cell } = this;
    const moves = [1, columns, -1, -columns];
    const steps: BorderStep[] = [];
    let at = this.firstFloor;
    let heading = 0;
    do {
      const left = (heading + 3) % 4;
      steps.push({
        x: ((at % columns) + (left === 0 ? 1 : left === 2 ? 0 : 0.5)) * cell,
        y:
          (Math.floor(at / columns) + (left === 1 ? 1 : left === 3 ? 0 : 0.5)) *
          cell,
        barrier: this.barriers[this.owners[at + moves[left]] - 1],
      });
      if (cells[at + moves[heading]] !== FLOOR) {
        heading = (heading + 1) % 4;
      } else if (cells[at + moves[heading] + moves[left]] === FLOOR) {
        at += moves[heading] + moves[left];
        heading = left;
      } else {
        at += moves[heading];
      }
    } while (at !== this.firstFloor || heading !== 0);
    return steps;
  }

  /** Takes the floor one cell further into the margins, and gives the cells gained. */
  private spread(shore: readonly number[]): number[] {
    const { cells, columns } = this;
    const gained: number[] = [];
    const gain = (i: number) => {
      if (cells[i] === MARGIN) {
        cells[i] = FLOOR;
        gained.push(i);
        this.firstFloor = Math.min(this.firstFloor, i);
      }
      return cells[i] === FLOOR;
    };
    for (const at of shore) {
      // Corners are reached by way of a side, so that the floor stays in one piece.
      for (let i = at - 1; i <= at + 1; i++) {
        if (gain(i)) {
          gain(i - columns);
          gain(i + columns);
        }
      }
    }
    return gained;
  }

  private nearestClear({ x, y }: Spot): number | null {
    const { cells, columns, cell } = this;
    const reached = new Set([
      Math.floor(y / cell) * columns + Math.floor(x / cell),
    ]);
    const most = ((1.5 * this.passage) / cell) ** 2;
    for (const at of reached) {
      if (cells[at] === CLEAR) {
        return at;
      }
      if (cells[at] === MARGIN && reached.size < most) {
        [1, -1, columns, -columns].forEach(move => reached.add(at + move));
      }
    }
    return null;
  }
}
