import type {
  Kind,
  Measurement,
  SheetScale,
} from '../../../shared/domain/entities';
import { sizeOf } from '../../../shared/domain/quantities/measure';

/** By the id of the area that they are cut out of. */
export function cutOutsAmong(
  measurements: readonly Measurement[],
): ReadonlyMap<string, readonly Measurement[]> {
  const cutOuts = new Map<string, Measurement[]>();
  for (const hole of measurements) {
    if (hole.cutsOutOf) {
      cutOuts.set(hole.cutsOutOf, [
        ...(cutOuts.get(hole.cutsOutOf) ?? []),
        hole,
      ]);
    }
  }
  return cutOuts;
}

/** What some shapes of one sheet measure as drawn, for each kind among them. A cut-out on its own gives its own size. */
export function sizesOf(
  shapes: readonly Measurement[],
  scale: SheetScale,
): Map<Kind, number> {
  const cutOuts = cutOutsAmong(shapes);
  const ids = new Set<string | null>(shapes.map(({ id }) => id));
  const sizes = new Map<Kind, number>();
  for (const shape of shapes.filter(({ cutsOutOf }) => !ids.has(cutsOutOf))) {
    sizes.set(
      shape.kind,
      (sizes.get(shape.kind) ?? 0) +
        sizeOf(shape, scale, cutOuts.get(shape.id)),
    );
  }
  return sizes;
}
