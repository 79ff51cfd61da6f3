import {
  across,
  along,
  beside,
  indexLines,
  shifted,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';

/** A rectangle: a line, and all within `thickness` to its right. */
export interface Strip extends Line {
  readonly thickness: number;
}

export const indexStrips = <T extends Strip>(strips: readonly T[]) =>
  indexLines(strips, ({ thickness }) => thickness);

export const areParallel = (a: Line, b: Line): boolean =>
  Math.abs(a.dx * b.dx + a.dy * b.dy) > 0.995;

export const middleOf = (strip: Strip): Spot =>
  spotOn(strip, strip.length / 2, strip.thickness / 2);

export const centreLine = (strip: Strip): Line =>
  shifted(strip, strip.thickness / 2);

/** The same rectangle, seen from its other face. */
export const flipped = <T extends Strip>(strip: T): T => ({
  ...strip,
  ...spotOn(strip, strip.length, strip.thickness),
  dx: -strip.dx,
  dy: -strip.dy,
});

export function holds(strip: Strip, spot: Spot, margin = 0): boolean {
  const far = along(strip, spot);
  const aside = across(strip, spot);
  return (
    far >= -margin &&
    far <= strip.length + margin &&
    aside >= -margin &&
    aside <= strip.thickness + margin
  );
}

/** How far along a line, drawn on both ways, it enters and leaves a strip. */
export function passage(
  line: Line,
  strip: Strip,
  margin = 0,
): { enter: number; leave: number } | null {
  // A rate of exactly nothing would give 0 / 0 on the strip's border.
  const forward = line.dx * strip.dx + line.dy * strip.dy || 1e-9;
  const sideways = line.dy * strip.dx - line.dx * strip.dy || 1e-9;
  const far = along(strip, line);
  const aside = across(strip, line);
  const start = (-margin - far) / forward;
  const end = (strip.length + margin - far) / forward;
  const face = (-margin - aside) / sideways;
  const back = (strip.thickness + margin - aside) / sideways;
  const enter = Math.max(Math.min(start, end), Math.min(face, back));
  const leave = Math.min(Math.max(start, end), Math.max(face, back));
  return enter < leave ? { enter, leave } : null;
}

export function touch(a: Strip, b: Strip, margin: number): boolean {
  const through = passage(centreLine(a), b, margin + a.thickness / 2);
  return through !== null && through.leave > 0 && through.enter < a.length;
}

export function lengthened(strip: Strip, atEachEnd: number): Strip {
  const { dx, dy, length, thickness } = strip;
  const { x, y } = spotOn(strip, -atEachEnd);
  return { x, y, dx, dy, length: length + 2 * atEachEnd, thickness };
}

/** How much of a strip's length a line inside it runs along. */
export function runWithin(strip: Strip, line: Line, margin: number): number {
  if (!areParallel(strip, line)) {
    return 0;
  }
  const { from, to, offset } = beside(strip, line);
  return offset > -margin && offset < strip.thickness + margin
    ? Math.max(0, to - from)
    : 0;
}
