import type {
  Kind,
  Measurement,
  SheetScale,
} from '../../../shared/domain/entities';
import {
  cutOutsAmong,
  sizeOf,
} from '../../../shared/domain/quantities/measure';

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
