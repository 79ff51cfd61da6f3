import RBush, { type BBox } from 'rbush';
import type { Measurement, SheetScale } from '../../../shared/domain/entities';
import { coveredArea } from '../../../shared/domain/geometry/overlap';
import {
  boxAround,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { flatten } from '../../../shared/domain/geometry/shape';
import {
  cutOutsAmong,
  metresPerPx,
} from '../../../shared/domain/quantities/measure';
import type { Clash } from './Clash';
import { sharedArea } from './sharedArea';

/** Markers this close, in sheet pixels, are on one symbol. */
const STACKED_WITHIN = 4;
/** An overlap no thicker than this is a shared edge, traced by hand. */
const SLIVER = 1.5;

interface Spot extends BBox {
  readonly shape: Measurement;
  readonly ring: readonly SheetPoint[];
}

function spotOf(shape: Measurement, ring: readonly SheetPoint[], reach = 0) {
  const { x, y, width, height } = boxAround(ring);
  return {
    minX: x - reach,
    minY: y - reach,
    maxX: x + width + reach,
    maxY: y + height + reach,
    shape,
    ring,
  };
}

function overlapOf(a: Spot, b: Spot, holes: readonly Measurement[]): number {
  const sliver =
    SLIVER *
    Math.hypot(
      Math.min(a.maxX, b.maxX) - Math.max(a.minX, b.minX),
      Math.min(a.maxY, b.maxY) - Math.max(a.minY, b.minY),
    );
  let area = sharedArea(a.ring, b.ring);
  if (area > sliver && holes.length > 0) {
    area =
      coveredArea(a.shape, [b.shape, ...holes]) - coveredArea(a.shape, holes);
  }
  return area > Math.max(sliver, 1) ? area : 0;
}

/**
 * Finds a sheet's overlapping areas and stacked markers, pausing after each shape. `layers` gives a
 * key for each item id, and only items with the same key can clash.
 */
export function* findClashes(
  drawn: readonly Measurement[],
  sheet: SheetScale,
  layers: ReadonlyMap<string, string>,
): Generator<void, Clash[]> {
  const holes = cutOutsAmong(drawn);
  const holesIn = (id: string) => holes.get(id) ?? [];

  const found = new Map<string, Clash>();
  const note = (kind: Clash['kind'], a: Spot, b: Spot, size: number) => {
    const [at, other] =
      a.shape.lineItemId >= b.shape.lineItemId
        ? [a.shape, b.shape]
        : [b.shape, a.shape];
    const key = at.lineItemId + other.lineItemId;
    found.set(key, {
      kind,
      itemId: at.lineItemId,
      otherItemId: other.lineItemId,
      size: size + (found.get(key)?.size ?? 0),
      at,
    });
  };

  const indexes = new Map<string, RBush<Spot>>();
  for (const shape of drawn) {
    const layer = `${shape.kind} ${layers.get(shape.lineItemId)}`;
    const index = indexes.get(layer) ?? new RBush<Spot>();
    indexes.set(layer, index);
    if (shape.kind === 'count') {
      for (const point of shape.points) {
        const marker = spotOf(shape, [point], STACKED_WITHIN / 2);
        const near = index.search(marker);
        const under =
          near.find(spot => spot.shape.lineItemId === shape.lineItemId) ??
          near[0];
        if (under) {
          note('count', marker, under, 1);
        }
        index.insert(marker);
      }
    } else if (shape.kind === 'area' && !shape.cutsOutOf) {
      const area = spotOf(shape, flatten(shape));
      for (const other of index.search(area)) {
        const size =
          overlapOf(area, other, [
            ...holesIn(shape.id),
            ...holesIn(other.shape.id),
          ]) *
          metresPerPx(sheet) ** 2;
        if (size > 0) {
          note('area', area, other, size);
        }
      }
      index.insert(area);
    }
    yield;
  }
  return [...found.values()];
}
