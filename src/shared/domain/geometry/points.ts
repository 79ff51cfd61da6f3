/** In sheet pixels, from the top left. Screen points are `{ x, y }`, so the two cannot be mixed up. */
export type SheetPoint = readonly [x: number, y: number];

export type Segment = readonly [from: SheetPoint, to: SheetPoint];

export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** An affine matrix in SVG's order. */
export type Transform = readonly [
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
];

export const transformPoint = (
  [a, b, c, d, e, f]: Transform,
  [x, y]: SheetPoint,
): SheetPoint => [a * x + c * y + e, b * x + d * y + f];

export const distance = (a: SheetPoint, b: SheetPoint): number =>
  Math.hypot(b[0] - a[0], b[1] - a[1]);

/** Twice the signed area of the triangle; positive when a, b, c run clockwise on the sheet. */
export const cross = (a: SheetPoint, b: SheetPoint, c: SheetPoint): number =>
  (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

/** The shoelace formula, taken about the first point to keep its digits far from the origin. */
export function signedArea(ring: readonly SheetPoint[]): number {
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    twice += cross(ring[0], ring[i - 1], ring[i]);
  }
  return twice / 2;
}

export function boxAround(points: readonly SheetPoint[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
