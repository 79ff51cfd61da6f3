import type { SheetPoint } from '../../../shared/domain/geometry/points';

type Ring = readonly SheetPoint[];

const heightAt = (from: SheetPoint, to: SheetPoint, x: number) =>
  from[1] + ((to[1] - from[1]) * (x - from[0])) / (to[0] - from[0]);

/** The area under the lower of two edges, over the span they share, signed by their directions. */
function underBoth(a: SheetPoint, b: SheetPoint, c: SheetPoint, d: SheetPoint) {
  const left = Math.max(Math.min(a[0], b[0]), Math.min(c[0], d[0]));
  const right = Math.min(Math.max(a[0], b[0]), Math.max(c[0], d[0]));
  if (right <= left) {
    return 0;
  }
  const [abLeft, abRight] = [heightAt(a, b, left), heightAt(a, b, right)];
  const gapLeft = abLeft - heightAt(c, d, left);
  const gapRight = abRight - heightAt(c, d, right);
  const meanExcess =
    gapLeft * gapRight < 0
      ? Math.max(gapLeft, gapRight) ** 2 / (2 * Math.abs(gapLeft - gapRight))
      : Math.max(0, (gapLeft + gapRight) / 2);
  return (
    Math.sign((b[0] - a[0]) * (d[0] - c[0])) *
    (right - left) *
    ((abLeft + abRight) / 2 - meanExcess)
  );
}

/**
 * The area that two outlines have in common, by the shoelace formula's trapezoids taken pair by pair.
 * It builds no outline of the overlap, which makes it quick enough to try every neighbour on a sheet.
 */
export function sharedArea(one: Ring, other: Ring): number {
  let area = 0;
  for (let i = 0; i < one.length; i++) {
    for (let j = 0; j < other.length; j++) {
      area += underBoth(
        one[i],
        one[(i + 1) % one.length],
        other[j],
        other[(j + 1) % other.length],
      );
    }
  }
  return Math.abs(area);
}
