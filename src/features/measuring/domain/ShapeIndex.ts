import RBush, { type BBox } from 'rbush';
import type { Measurement } from '../../../shared/domain/entities';
import {
  boxAround,
  type Box,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { flatten } from '../../../shared/domain/geometry/shape';
import { boundsOf } from '../../../shared/domain/markup/labels';
import { patchesOf, type Patch } from './patches';

/** A run, an area, or one marker of a count, with the box around it. */
export interface Indexed extends BBox {
  readonly measurement: Measurement;
  readonly marker: number | null;
}

function entriesOf(measurement: Measurement): Indexed[] {
  if (measurement.kind === 'count') {
    return measurement.points.map(([x, y], marker) => ({
      minX: x,
      minY: y,
      maxX: x,
      maxY: y,
      measurement,
      marker,
    }));
  }
  const { x, y, width, height } = boxAround(flatten(measurement));
  return [
    {
      minX: x,
      minY: y,
      maxX: x + width,
      maxY: y + height,
      measurement,
      marker: null,
    },
  ];
}

/** Finds a sheet's shapes by place, for drawing, hit tests and snapping. */
export class ShapeIndex {
  patches: readonly Patch[] = [];
  private readonly tree = new RBush<Indexed>();
  private readonly entries = new Map<Measurement, Indexed[]>();
  private known: readonly Measurement[] = [];

  /** Catches up with the sheet's measurements. Only those that changed are indexed again. */
  holding(measurements: readonly Measurement[]): this {
    if (measurements !== this.known) {
      const present = new Set(measurements);
      for (const gone of this.known.filter(
        measurement => !present.has(measurement),
      )) {
        this.entries.get(gone)?.forEach(entry => this.tree.remove(entry));
        this.entries.delete(gone);
      }
      const fresh = measurements.filter(
        measurement => !this.entries.has(measurement),
      );
      fresh.forEach(measurement =>
        this.entries.set(measurement, entriesOf(measurement)),
      );
      this.tree.load(
        fresh.flatMap(measurement => this.entries.get(measurement) ?? []),
      );
      this.known = measurements;
      this.patches = patchesOf(measurements, this.patches);
    }
    return this;
  }

  touching(box: Box): Indexed[] {
    return this.tree.search(boundsOf(box));
  }
}

export const boxAbout = ([x, y]: SheetPoint, reach: number): Box => ({
  x: x - reach,
  y: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});

export const liesWithin = (
  { minX, minY, maxX, maxY }: BBox,
  { x, y, width, height }: Box,
): boolean => minX >= x && minY >= y && maxX <= x + width && maxY <= y + height;
