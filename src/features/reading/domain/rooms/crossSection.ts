import type { Ink } from '../lines/Ink';
import type { Line } from '../lines/Line';

/** A cut through what may be a wall. */
export interface Section {
  /** How much darker than the floor its lightest part is. */
  readonly fill: number;
  /** The ink between its outlines, pixel by pixel, over that of the floor. */
  readonly inside: readonly number[];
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

/** Reads a face from a profile that starts on the floor outside it. */
function outlineOf(profile: readonly number[], floor: number, step: number) {
  const limit = Math.min(profile.length / 2, MARGIN + 2 + WIDEST_PEN / step);
  let peak = MARGIN;
  while (peak < limit && profile[peak + 1] > profile[peak] + 0.02) {
    peak++;
  }
  let foot = peak;
  while (
    foot < limit &&
    (profile[foot + 1] < profile[foot] - 0.02 ||
      profile[foot] > 0.85 * profile[peak] ||
      // Two lines that touch, as the faces of a wall's board do, are one outline.
      (profile[foot] > 0.65 &&
        profile[foot + 1] > 0.85 * profile[peak] &&
        profile[foot + 3] < 0.1))
  ) {
    foot++;
  }
  if (profile[peak] - profile[foot] < 0.2 * (profile[peak] - floor)) {
    return { pen: 0, inset: 0, foot: MARGIN + 1 };
  }
  let total = 0;
  let moment = 0;
  for (let i = 1; i < foot; i++) {
    const ink = Math.max(0, profile[i] - (i > peak ? profile[foot] : floor));
    total += ink;
    moment += ink * (i - MARGIN);
  }
  const inset = total > 0 ? (moment / total) * step : 0;
  return { pen: total * step, inset, foot };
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
  const stepX = -face.dy * step;
  const stepY = face.dx * step;
  for (let i = -MARGIN; i <= steps + MARGIN; i++) {
    profile.push(ink.at(x + stepX * i, y + stepY * i));
  }
  // A fitting's line may run hard by the face, with the floor beyond it.
  const floorBeyond = (from: number, way: number) => {
    let floor = Math.min(profile[from], profile[from - way]);
    for (let i = 1; i <= 4 && floor > 0.05; i++) {
      const aside = (from - MARGIN + way * i) * step;
      floor = Math.min(floor, ink.at(x - face.dy * aside, y + face.dx * aside));
    }
    return floor;
  };
  const nearFloor = floorBeyond(0, -1);
  const farFloor = floorBeyond(profile.length - 1, 1);
  const near = outlineOf(profile, nearFloor, step);
  const other = outlineOf(profile.reverse(), farFloor, step);
  const floor = Math.max(nearFloor, farFloor);
  const last = Math.max(other.foot, profile.length - 1 - near.foot);
  const inside = profile.slice(other.foot, last + 1).map(here => here - floor);
  return {
    fill: Math.min(...inside),
    inside,
    nearPen: near.pen,
    farPen: other.pen,
    nearInset: near.inset,
    farInset: other.inset,
  };
}
