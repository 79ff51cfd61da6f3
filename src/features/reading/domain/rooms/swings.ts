import type { Edge } from '../lines/findEdges';
import type { Ink } from '../lines/Ink';
import {
  agreement,
  apart,
  endOf,
  lineBetween,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';
import type { Work } from '../Work';
import { POSSIBLE, PROBABLE, type Barrier } from './Barrier';
import { SIZES } from './sizes';
import { areParallel, holds, indexStrips } from './Strip';

/** A door, as it is drawn and as it would be when shut. Both lines start at the hinge. */
export interface Swing {
  readonly leaf: Line;
  readonly shut: Line;
}

const DEGREE = Math.PI / 180;
const STEP = 6 * DEGREE;
const HINGE_TO_WALL = 0.3;

/** How far from `radius` a line runs round `centre` at this angle, in pixels; null if none does. */
function arcAt(ink: Ink, centre: Spot, radius: number, angle: number) {
  const dx = Math.cos(angle) * ink.pixel;
  const dy = Math.sin(angle) * ink.pixel;
  let x = centre.x + (dx * radius) / ink.pixel;
  let y = centre.y + (dy * radius) / ink.pixel;
  let peak = -Infinity;
  let stray = 0;
  for (let out = -4; out <= 2; out++) {
    const here = ink.at(x + dx * out, y + dy * out);
    if (here > peak) {
      peak = here;
      stray = out;
    }
  }
  if (peak <= 0) {
    return null;
  }
  x += dx * stray;
  y += dy * stray;
  const ground = Math.max(
    ink.at(x + 3 * dx, y + 3 * dy),
    ink.at(x - 3 * dx, y - 3 * dy),
  );
  const halfway = (peak + ground) / 2;
  return peak - ground > 0.6 * ink.faintest &&
    ink.at(x - 3 * dy, y + 3 * dx) > halfway &&
    ink.at(x + 3 * dy, y - 3 * dx) > halfway
    ? Math.abs(stray + 1)
    : null;
}

/** From 0 to 1, how well an arc is drawn from the leaf's tip through `sweep`. */
function arcFit(ink: Ink, leaf: Line, sweep: number, needed: number): number {
  const steps = Math.round(Math.abs(sweep) / STEP);
  const start = Math.atan2(leaf.dy, leaf.dx);
  let spare = (1 - needed) * (steps - 1);
  let fit = 0;
  for (let i = 1; i < steps; i++) {
    const stray = arcAt(ink, leaf, leaf.length, start + (sweep * i) / steps);
    if (stray !== null) {
      fit += 1 - stray / 6;
    } else if (--spare < 0) {
      return 0;
    }
  }
  return fit / (steps - 1);
}

/** A blurred edge ends short of the leaf's tip, so it is drawn on to where a line leaves it; null if none does. */
function fromArc(ink: Ink, edge: Line, way: number): Line | null {
  for (const aside of [0.1, 0.2]) {
    const sag = aside ** 2 / 2 / edge.length;
    let peak = -Infinity;
    let ground = Infinity;
    let tip = 0;
    for (let step = -5; step <= 4; step++) {
      const here = ink.beside(edge, sag + step * ink.pixel, -way * aside);
      ground = here < ground ? here : ground;
      if (here > peak) {
        peak = here;
        tip = (step - 1) * ink.pixel;
      }
    }
    if (peak - ground > 0.6 * ink.faintest) {
      return lineBetween(spotOn(edge, tip), endOf(edge));
    }
  }
  return null;
}

/** Finds doors by their leaf and the arc from its tip. */
export function* findSwings(
  ink: Ink,
  edges: readonly Edge[],
  walls: readonly Barrier[],
): Work<Swing[]> {
  const near = indexStrips(walls);
  const found: (Swing & { fit: number })[] = [];

  const tryLeaf = (edge: Line, way: number) => {
    const fromTip = fromArc(ink, edge, way);
    if (!fromTip) {
      return;
    }
    const leafOf = (width: number) =>
      lineBetween(spotOn(fromTip, width), fromTip);
    // The leaf's line often runs on along the jamb, so the hinge may be short of its end.
    const widest = Math.min(SIZES.widestDoor, fromTip.length + 0.06);
    const narrowest = Math.max(SIZES.narrowestDoor, fromTip.length - 0.4);
    // By here an arc has left the straight line that any corner has.
    const likely = leafOf((widest + narrowest) / 2);
    const open = Math.atan2(likely.dy, likely.dx);
    if (
      [3, 4, 5, 6].filter(
        i => arcAt(ink, likely, likely.length, open + way * i * STEP) !== null,
      ).length < 2
    ) {
      return;
    }
    const around = near(fromTip, -HINGE_TO_WALL, HINGE_TO_WALL, HINGE_TO_WALL);
    for (let width = widest; width >= narrowest; width -= 2 * ink.pixel) {
      const leaf = leafOf(width);
      const [wall] = around
        .filter(strip => holds(strip, leaf, HINGE_TO_WALL))
        .sort((a, b) => b.length * b.thickness - a.length * a.thickness);
      if (!wall) {
        continue;
      }
      // A shut door is in line with, or square to, the wall at its hinge.
      const turn = way * (Math.atan2(wall.dy, wall.dx) - open) + 4 * Math.PI;
      let sweep = ((turn - 25 * DEGREE) % (90 * DEGREE)) + 25 * DEGREE;
      const fit = arcFit(ink, leaf, way * sweep, 0.6);
      // Some doors are drawn folded right back.
      if (
        fit > 0.5 &&
        arcFit(ink, leaf, way * (sweep + 90 * DEGREE), 0.72) > 0.5
      ) {
        sweep += 90 * DEGREE;
      }
      if (fit > 0.5) {
        const angle = open + way * sweep;
        const shut = { ...leaf, dx: Math.cos(angle), dy: Math.sin(angle) };
        found.push({ leaf, shut, fit });
      }
    }
  };

  for (const edge of edges) {
    if (
      edge.cover > 0.7 &&
      edge.length >= SIZES.narrowestDoor &&
      edge.length <= SIZES.widestDoor + 0.4
    ) {
      for (const fromTip of [edge, lineBetween(endOf(edge), edge)]) {
        tryLeaf(fromTip, 1);
        tryLeaf(fromTip, -1);
      }
      yield;
    }
  }

  // A door shuts against a wall or its twin, and best of all in line with a wall.
  const seatOf = (shut: Line) => {
    const around = near(
      shut,
      -HINGE_TO_WALL,
      HINGE_TO_WALL,
      3 * HINGE_TO_WALL,
    ).filter(wall => wall.points > POSSIBLE);
    const at = (far: number, margin: number) =>
      around.filter(wall => holds(wall, spotOn(shut, far), margin));
    const hasTwin = found.some(
      twin =>
        agreement(shut, twin.shut) < -0.99 &&
        apart(endOf(shut), endOf(twin.shut)) < HINGE_TO_WALL,
    );
    if (!hasTwin && at(shut.length + 0.15, HINGE_TO_WALL).length === 0) {
      // The jamb itself may be too short to have been found.
      return Math.min(1, at(shut.length + 0.6, HINGE_TO_WALL).length);
    }
    const isInLine = (far: number) =>
      Number(
        at(far, 0.1).some(
          wall => wall.points >= PROBABLE && areParallel(wall, shut),
        ),
      );
    return (
      4 +
      isInLine(-0.25) +
      isInLine(shut.length + 0.25) -
      3 * isInLine(shut.length / 2)
    );
  };

  const middleOf = ({ leaf, shut }: Swing) =>
    spotOn({ ...shut, ...spotOn(leaf, leaf.length / 2) }, shut.length / 2);
  const swings: Swing[] = [];
  for (const swing of found.sort((a, b) => b.fit - a.fit)) {
    if (swings.every(other => apart(middleOf(other), middleOf(swing)) > 0.3)) {
      // A threshold line looks just like a leaf, so either side of the arc may be the doorway.
      const { leaf, shut } = swing;
      const isSquare = Math.abs(agreement(leaf, shut)) < 0.2;
      const [asFound, swapped] = [seatOf(shut), isSquare ? seatOf(leaf) : 0];
      if (asFound + swapped > 0) {
        swings.push(
          swapped > asFound ? { leaf: shut, shut: leaf } : { leaf, shut },
        );
      }
      yield;
    }
  }
  return swings;
}
