import type { StepOf } from '../entities';
import { boxAround, distance, type SheetPoint } from '../geometry/points';
import { edgesOf, flatten } from '../geometry/shape';
import { roundUp } from '../numbers/decimal';
import { INCH, toBase } from '../units/units';
import type { Piece } from './Line';
import { outlineOf } from './measure';

/** How far the outline reaches along x between two values of y. */
function reachWithin(
  ring: readonly SheetPoint[],
  low: number,
  high: number,
): number {
  let [least, most] = [Infinity, -Infinity];
  ring.forEach(([x1, y1], i) => {
    const [x2, y2] = ring[(i + 1) % ring.length];
    if (Math.max(y1, y2) > low && Math.min(y1, y2) < high) {
      const xAt = (y: number) =>
        x1 + ((x2 - x1) * (Math.min(high, Math.max(low, y)) - y1)) / (y2 - y1);
      const ends = y1 === y2 ? [x1, x2] : [xAt(y1), xAt(y2)];
      least = Math.min(least, ...ends);
      most = Math.max(most, ...ends);
    }
  });
  return Math.max(0, most - least);
}

/** Metres of roll for strips laid along x. An inch over is the tracing hand, not another strip. */
function rollLength(ring: readonly SheetPoint[], width: number): number {
  const box = boxAround(ring);
  const strips = Math.max(1, roundUp((box.height - INCH) / width));
  // Only a mistyped width or scale gives this many, and each would cost a pass over the outline.
  if (strips > 1000) {
    return strips * box.width;
  }
  const hair = width * 1e-9;
  let length = 0;
  for (let strip = 0; strip < strips; strip++) {
    length += reachWithin(
      ring,
      box.y + strip * width + hair,
      box.y + (strip + 1) * width - hair,
    );
  }
  return length;
}

/** Strips are laid in an outline: not in a wall's area, or in an area typed without its sides. */
export const takesStrips = ({ isAsMeasured, measurement }: Piece): boolean =>
  isAsMeasured && measurement.typed?.type !== 'amount';

/** Square metres of whole strips, laid square to the room's longest wall. */
export function rollArea(step: StepOf<'roll'>, piece: Piece): number {
  const { shape, scale } = outlineOf(piece.measurement, piece.sheet);
  if (!takesStrips(piece)) {
    return piece.size;
  }
  const { from, to } = edgesOf(shape).reduce((a, b) =>
    distance(b.from, b.to) > distance(a.from, a.to) ? b : a,
  );
  const [cos, sin] = [to[0] - from[0], to[1] - from[1]].map(
    part => (part / distance(from, to)) * scale,
  );
  const along = flatten(shape).map(([x, y]): SheetPoint => [
    x * cos + y * sin,
    y * cos - x * sin,
  ]);
  const across = along.map(([x, y]): SheetPoint => [y, x]);
  const box = boxAround(along);
  const width = toBase(step.width);
  const [long, short] = (
    box.width >= box.height ? [along, across] : [across, along]
  ).map(ring => rollLength(ring, width));
  return { long, short, least: Math.min(long, short) }[step.direction] * width;
}
