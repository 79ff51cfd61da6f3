import RBush from 'rbush';

export interface Spot {
  readonly x: number;
  readonly y: number;
}

/** A straight stretch from (x, y) in the unit direction (dx, dy). "Across" is measured to its right. */
export interface Line extends Spot {
  readonly dx: number;
  readonly dy: number;
  readonly length: number;
}

export const apart = (a: Spot, b: Spot): number =>
  Math.hypot(b.x - a.x, b.y - a.y);

export function lineBetween(from: Spot, to: Spot): Line {
  const length = apart(from, to);
  return {
    x: from.x,
    y: from.y,
    dx: length ? (to.x - from.x) / length : 1,
    dy: length ? (to.y - from.y) / length : 0,
    length,
  };
}

export const along = (line: Line, spot: Spot): number =>
  (spot.x - line.x) * line.dx + (spot.y - line.y) * line.dy;

export const across = (line: Line, spot: Spot): number =>
  (spot.y - line.y) * line.dx - (spot.x - line.x) * line.dy;

export const spotOn = (line: Line, far: number, aside = 0): Spot => ({
  x: line.x + line.dx * far - line.dy * aside,
  y: line.y + line.dy * far + line.dx * aside,
});

export const endOf = (line: Line): Spot => spotOn(line, line.length);

/** The cosine of the angle between two lines. */
export const agreement = (a: Line, b: Line): number =>
  a.dx * b.dx + a.dy * b.dy;

/** Where two lines meet if drawn on; they must not be parallel. */
export const crossing = (a: Line, b: Line): Spot =>
  spotOn(b, across(a, b) / (b.dx * a.dy - b.dy * a.dx));

/** The stretch of `line` that a roughly parallel one lies beside, and how far off it is there. */
export function beside(line: Line, other: Line) {
  const start = along(line, other);
  const cosine = agreement(line, other);
  const end = start + other.length * cosine;
  const from = Math.max(0, Math.min(start, end));
  const to = Math.min(line.length, Math.max(start, end));
  const slope = (other.dy * line.dx - other.dx * line.dy) / cosine;
  const offset = across(line, other) + ((from + to) / 2 - start) * slope;
  return { from, to, offset };
}

/** The upright box around the strip from `left` to `right` of a line, and `beyond` past its ends. */
export function boundsOf(line: Line, left: number, right: number, beyond = 0) {
  const { x, y } = spotOn(line, line.length / 2, (left + right) / 2);
  const long = line.length / 2 + beyond;
  const wide = (right - left) / 2;
  const reachX = Math.abs(line.dx) * long + Math.abs(line.dy) * wide;
  const reachY = Math.abs(line.dy) * long + Math.abs(line.dx) * wide;
  return {
    minX: x - reachX,
    minY: y - reachY,
    maxX: x + reachX,
    maxY: y + reachY,
  };
}

/** Finds the lines that may lie in a strip beside another. */
export function indexLines<T extends Line>(
  lines: readonly T[],
  widthOf: (line: T) => number = () => 0,
) {
  const tree = new RBush<ReturnType<typeof boundsOf> & { line: T }>().load(
    lines.map(line => {
      const { minX, minY, maxX, maxY } = boundsOf(line, 0, widthOf(line));
      return { minX, minY, maxX, maxY, line };
    }),
  );
  return (...strip: Parameters<typeof boundsOf>): T[] =>
    tree.search(boundsOf(...strip)).map(({ line }) => line);
}

/** The same, among lines that point within a few degrees of the other's way (1) or of its opposite (-1). */
export function indexByHeading<T extends Line>(
  lines: readonly T[],
  way: 1 | -1,
): ReturnType<typeof indexLines<T>> {
  const eighth = Math.PI / 4;
  const indexes = Array.from({ length: 8 }, (_, i) => {
    const [dx, dy] = [way * Math.cos(i * eighth), way * Math.sin(i * eighth)];
    return indexLines(lines.filter(line => line.dx * dx + line.dy * dy > 0.85));
  });
  return (line, left, right, beyond) =>
    indexes[Math.round(Math.atan2(line.dy, line.dx) / eighth) & 7](
      line,
      left,
      right,
      beyond,
    );
}

/** A parallel line, `aside` to the right. */
export const shifted = (
  { x, y, dx, dy, length }: Line,
  aside: number,
): Line => ({
  x: x - dy * aside,
  y: y + dx * aside,
  dx,
  dy,
  length,
});
