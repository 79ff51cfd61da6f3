import type { Measurement } from '../../../shared/domain/entities';
import { boxAround, type Box } from '../../../shared/domain/geometry/points';
import { flatten } from '../../../shared/domain/geometry/shape';

/** In sheet pixels. One path for a whole item is slow to paint, and so is one for each of thousands of shapes. */
const CELL = 2048;
const STACKING = { area: 0, length: 1, count: 2 };

/** One item's shapes in one square of the sheet, with their cut-outs. They are drawn, and redrawn, together. */
export interface Patch {
  readonly key: string;
  readonly measurements: readonly Measurement[];
  readonly box: Box;
}

const keys = new WeakMap<Measurement, string>();

function keyOf(measurement: Measurement): string {
  let key = keys.get(measurement);
  if (!key) {
    const [x, y] = measurement.points[0];
    key = `${STACKING[measurement.kind]} ${measurement.lineItemId} ${Math.floor(x / CELL)} ${Math.floor(y / CELL)}`;
    keys.set(measurement, key);
  }
  return key;
}

/** Areas first and markers last. A patch that no edit reached is the same object as it was `before`. */
export function patchesOf(
  measurements: readonly Measurement[],
  before: readonly Patch[],
): Patch[] {
  const holed = new Set(measurements.map(({ cutsOutOf }) => cutsOutOf));
  const outlines = new Map<string | null, Measurement>(
    measurements
      .filter(({ id }) => holed.has(id))
      .map(outline => [outline.id, outline]),
  );
  const groups = new Map<string, Measurement[]>();
  for (const measurement of measurements.filter(
    ({ points }) => points.length > 0,
  )) {
    const key = keyOf(outlines.get(measurement.cutsOutOf) ?? measurement);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(measurement);
  }

  const known = new Map(before.map(patch => [patch.key, patch]));
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, group]) => {
      const old = known.get(key);
      return old?.measurements.length === group.length &&
        old.measurements.every((each, i) => each === group[i])
        ? old
        : {
            key,
            measurements: group,
            box: boxAround(group.flatMap(each => flatten(each))),
          };
    });
}

/** The patches that touch a box, by item id, in the order they are drawn. */
export function patchesByItem(
  patches: readonly Patch[],
  { x, y, width, height }: Box,
): Map<string, Patch[]> {
  const byItem = new Map<string, Patch[]>();
  for (const patch of patches) {
    const { box, measurements } = patch;
    if (
      box.x <= x + width &&
      box.y <= y + height &&
      box.x + box.width >= x &&
      box.y + box.height >= y
    ) {
      const { lineItemId } = measurements[0];
      byItem.set(lineItemId, [...(byItem.get(lineItemId) ?? []), patch]);
    }
  }
  return byItem;
}
