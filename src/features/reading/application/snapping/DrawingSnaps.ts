import {
  PLAN_SHELF,
  type PlanShelf,
} from '../../../../shared/application/PlanShelf';
import { recipe } from '../../../../shared/application/token';
import { Watched } from '../../../../shared/application/Watched';
import type { Drawing } from '../../../../shared/domain/entities';
import {
  distance,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { SnapPoint } from '../../domain/snapping/findSnapPoints';
import { BACKGROUND_WORK, type BackgroundWork } from '../BackgroundWork';
import { readGrey } from '../readGrey';

/** In sheet pixels. The margin lets a line that only clips a square be seen at its full length. */
const SQUARE = 256;
const MARGIN = 32;
const SQUARES_KEPT = 400;

interface Square {
  readonly key: string;
  readonly sheet: Drawing;
  readonly column: number;
  readonly row: number;
}

/** Points of the drawing to snap to, read a square at a time around the pointer. It announces each square. */
export class DrawingSnaps extends Watched {
  /** Oldest first. */
  private readonly squares = new Map<string, readonly SnapPoint[]>();

  /** Only what the pointer is over now: squares that it has swept past are dropped unread. */
  private wanted: Square[] = [];

  private isReading = false;

  constructor(
    private readonly shelf: PlanShelf,
    private readonly work: BackgroundWork,
  ) {
    super();
  }

  /** Answers at once: with null while any of the drawing within reach is still to be read. */
  nearest(sheet: Drawing, at: SheetPoint, reach: number): SheetPoint | null {
    const span = (middle: number, size: number) =>
      [middle - reach, middle + reach].map(end =>
        Math.floor(Math.max(0, Math.min(size - 1, end)) / SQUARE),
      );
    const [left, right] = span(at[0], sheet.widthPx);
    const [top, bottom] = span(at[1], sheet.heightPx);
    let best: { at: SheetPoint | null; gap: number } = { at: null, gap: reach };
    this.wanted = [];
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const key = [
          sheet.sourceFile,
          sheet.pageIndex,
          sheet.password,
          column,
          row,
        ].join();
        const points = this.squares.get(key);
        if (!points) {
          this.wanted.push({ key, sheet, column, row });
        }
        for (const point of points ?? []) {
          // An extension line ends just past the crossing that is meant.
          const gap = distance(point.at, at) * (point.isEnd ? 1.5 : 1);
          best = gap < best.gap ? { at: point.at, gap } : best;
        }
      }
    }
    if (this.wanted.length === 0) {
      return best.at;
    }
    this.readWanted();
    return null;
  }

  private async readWanted(): Promise<void> {
    const next = this.wanted.find(({ key }) => !this.squares.has(key));
    if (this.isReading || !next) {
      return;
    }
    this.isReading = true;
    // The board says so when a plan cannot be drawn; here there is just nothing to snap to.
    this.squares.set(next.key, await this.read(next).catch(() => []));
    [...this.squares.keys()]
      .slice(0, -SQUARES_KEPT)
      .forEach(key => this.squares.delete(key));
    this.isReading = false;
    this.announce();
    this.readWanted();
  }

  private async read({ sheet, column, row }: Square): Promise<SnapPoint[]> {
    const side = SQUARE + 2 * MARGIN;
    const box = {
      x: column * SQUARE - MARGIN,
      y: row * SQUARE - MARGIN,
      width: side,
      height: side,
    };
    const patch = await this.shelf.use(sheet, document =>
      readGrey(document, sheet, box, sheet.sourceType === 'pdf' ? 2 : 1),
    );
    const points = await this.work.run('findSnapPoints', patch);
    const isWithin = (place: number, index: number) =>
      Math.abs(place - (index + 0.5) * SQUARE) <= SQUARE / 2 + 1;
    return points.filter(
      ({ at: [x, y] }) => isWithin(x, column) && isWithin(y, row),
    );
  }
}

export const DRAWING_SNAPS = recipe(
  'DrawingSnaps',
  services =>
    new DrawingSnaps(services.get(PLAN_SHELF), services.get(BACKGROUND_WORK)),
);
