import type { Ink } from '../lines/Ink';
import type { Line } from '../lines/Line';

/** A cut through what may be a wall. */
export interface Section {
  /** How much darker than the floor its lightest part is. */
  readonly fill: number;
  /** The same for the average of its middle. */
  readonly shade: number;
  /** The outline of each face, as the width of a black line with as much ink. */
  readonly nearPen: number;
  readonly farPen: number;
  /** A face is at the middle of its outline, this far in from the edge of the ink. */
  readonly nearInset: number;
  readonly farInset: number;
}

/** Pixels of floor that are read outside each face. */
const MARGIN = 2;
const WIDEST_PEN = 0.06;

export function median(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1];
}

/** Reads a face from a profile that starts on the floor outside it. */
function outlineOf(profile: readonly number[], step: number) {
  const floor = Math.min(profile[0], profile[1]);
  const limit = Math.min(profile.length / 2, MARGIN + 2 + WIDEST_PEN / step);
  let peak = MARGIN;
  while (peak < limit && profile[peak + 1] > profile[peak] + 0.02) {
    peak++;
  }
  let foot = peak;
  while (
    foot < limit &&
    (profile[foot + 1] < profile[foot] - 0.02 ||
      profile[foot] > 0.85 * profile[peak])
  ) {
    foot++;
  }
  if (profile[peak] - profile[foot] < 0.2 * (profile[peak] - floor)) {
    return { floor, pen: 0, inset: 0, foot: MARGIN + 1 };
  }
  let total = 0;
  let moment = 0;
  for (let i = 1; i < foot; i++) {
    const ink = Math.max(0, profile[i] - (i > peak ? profile[foot] : floor));
    total += ink;
    moment += ink * (i - MARGIN);
  }
  const inset = total > 0 ? (moment / total) * step : 0;
  return { floor, pen: total * step, inset, foot };
}

/** Cuts from `face`, `far` along it, to the edge that lies `depth` to its right. */
export function crossSection(
  ink: Ink,
  face: Line,
  far: number,
  depth: number,
): Section {
  const steps = Math.max(2, Math.round(depth / ink.pixel));
  const step = depth / steps;
  const x = face.x + face.dx * far;
  const y = face.y + face.dy * far;
  const profile: number[] = [];
  for (let i = -MARGIN; i <= steps + MARGIN; i++) {
    profile.push(ink.at(x - face.dy * i * step, y + face.dx * i * step));
  }
  const near = outlineOf(profile, step);
  const other = outlineOf(profile.reverse(), step);
  const floor = Math.max(near.floor, other.floor);
  const last = Math.max(other.foot, profile.length - 1 - near.foot);
  let lightest = Infinity;
  let total = 0;
  for (let i = other.foot; i <= last; i++) {
    lightest = profile[i] < lightest ? profile[i] : lightest;
    total += profile[i];
  }
  return {
    fill: lightest - floor,
    shade: total / (last - other.foot + 1) - floor,
    nearPen: near.pen,
    farPen: other.pen,
    nearInset: near.inset,
    farInset: other.inset,
  };
}
