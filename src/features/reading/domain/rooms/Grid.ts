import { boundsOf } from '../lines/Line';
import { passage, type Strip } from './Strip';

/** Part of a sheet, and the side of the pixels that it was read in, all in metres. */
export interface Extent {
  readonly width: number;
  readonly height: number;
  readonly pixel: number;
}

/** Surveys start a multiple of this many pixels from the sheet's corner, so cells fall alike wherever the tap is. */
export const LATTICE = 60;

/** Square cells over part of a sheet, numbered row by row. */
export class Grid {
  readonly columns: number;

  readonly rows: number;

  readonly cell: number;

  constructor({ width, height, pixel }: Extent, roughCell: number) {
    const period = LATTICE * pixel;
    this.cell = period / Math.round(period / roughCell);
    this.columns = Math.ceil(width / this.cell);
    this.rows = Math.ceil(height / this.cell);
  }

  /** Visits the cells within `margin` of a strip, a row at a time; `to` is past the last. */
  eachRun(
    strip: Strip,
    margin: number,
    visit: (from: number, to: number) => void,
  ): void {
    const { cell, columns } = this;
    const { minY, maxY } = boundsOf(
      strip,
      -margin,
      strip.thickness + margin,
      margin,
    );
    const lastRow = Math.min(this.rows - 1, Math.floor(maxY / cell));
    const scan = { x: 0, y: 0, dx: 1, dy: 0, length: 0 };
    const runAt = (row: number) => {
      scan.y = (row + 0.5) * cell;
      const through = passage(scan, strip, margin);
      return through && through.leave > 0
        ? {
            from: Math.max(0, Math.round(through.enter / cell)),
            to: Math.min(columns, Math.round(through.leave / cell)),
          }
        : null;
    };
    const low = runAt(lastRow - 1);
    const isSquare = Math.abs(strip.dx * strip.dy) < 0.001;
    let run: typeof low = null;
    for (
      let row = Math.max(0, Math.floor(minY / cell));
      row <= lastRow;
      row++
    ) {
      // Most walls lie square to the sheet, and cover the same columns all the way down.
      const repeats: boolean =
        isSquare &&
        row < lastRow &&
        !!run &&
        run.from === low?.from &&
        run.to === low.to;
      run = repeats ? run : runAt(row);
      if (run) {
        visit(row * columns + run.from, row * columns + run.to);
      }
    }
  }
}
