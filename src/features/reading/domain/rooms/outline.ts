import { signedArea } from '../../../../shared/domain/geometry/points';
import {
  across,
  apart,
  beside,
  crossing,
  endOf,
  lineBetween,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';
import { cornersBetween, type Face } from './faces';
import { SIZES } from './sizes';
import { areParallel, centreLine } from './Strip';
import { LIKELY, NEARLY_CERTAIN, PROBABLE, type Barrier } from './Barrier';
import type { BorderStep } from './FloorGrid';

export interface Outline {
  readonly corners: readonly Spot[];
  readonly area: number;
  readonly perimeter: number;
  readonly openEdges: readonly number[];
  readonly doorways: readonly (readonly [Spot, Spot])[];
  /** The share of it, lines that the user drew aside, that runs along a wall. */
  readonly walled: number;
  /** The lengths of it that rest on little evidence. */
  readonly guessed: { readonly walls: number; readonly openings: number };
  /** The length of it that is less than nearly certain. */
  readonly shaky: number;
  /** The area inside it that is not floor. */
  readonly islands: number;
}

const areaOf = (ring: readonly Spot[]) =>
  signedArea(ring.map(({ x, y }) => [x, y]));

/** `isOpen` is of the edge that starts here. */
type Corner = Spot & { readonly isOpen: boolean };

/** Faces drawn on to meet can cross others near by. The smaller loop at each crossing is dropped. */
function untangled(ring: readonly Corner[]): readonly Corner[] {
  const edges = ring.map((from, i) =>
    lineBetween(from, ring[(i + 1) % ring.length]),
  );
  const straddles = (a: Line, b: Line) =>
    across(a, b) * across(a, endOf(b)) < -1e-9;
  for (let i = 0; i < edges.length; i++) {
    for (let j = i + 2; j < edges.length; j++) {
      if (straddles(edges[i], edges[j]) && straddles(edges[j], edges[i])) {
        const knot = crossing(edges[i], edges[j]);
        const outer = [
          ...ring.slice(0, i + 1),
          { ...knot, isOpen: ring[j].isOpen },
          ...ring.slice(j + 1),
        ];
        const inner = [
          { ...knot, isOpen: ring[i].isOpen },
          ...ring.slice(i + 1, j + 1),
        ];
        return untangled(areaOf(outer) > areaOf(inner) ? outer : inner);
      }
    }
  }
  return ring;
}

function doorwaysOn(from: Spot, to: Spot, doors: readonly Barrier[]) {
  const edge = lineBetween(from, to);
  const spans = doors
    .filter(door => areParallel(edge, door))
    .map(door => ({ ...beside(edge, centreLine(door)), door }))
    .filter(
      span =>
        Math.abs(span.offset) < span.door.thickness / 2 + 0.1 &&
        span.to - span.from > 0.8 * SIZES.narrowestDoor,
    )
    // One doorway is found from both its sides; the tighter fit is the true one.
    .sort((a, b) => a.to - a.from - (b.to - b.from));
  return spans
    .filter((span, i) =>
      spans
        .slice(0, i)
        .every(
          other =>
            Math.min(span.to, other.to) - Math.max(span.from, other.from) < 0.1,
        ),
    )
    .map(span => [spotOn(edge, span.from), spotOn(edge, span.to)] as const);
}

export function outlineOf(
  faces: readonly Face[],
  border: readonly BorderStep[],
  barriers: readonly Barrier[],
  floorArea: number,
): Outline {
  const corners = untangled(
    faces.flatMap((face, i) =>
      cornersBetween(faces[(i || faces.length) - 1], face).map(
        ({ x, y }, nth, all) => ({
          x,
          y,
          isOpen: face.isOpen && nth === all.length - 1,
        }),
      ),
    ),
  );
  const openEdges = corners.flatMap(({ isOpen }, i) => (isOpen ? [i] : []));
  const edges = corners.map(
    (from, i) => [from, corners[(i + 1) % corners.length]] as const,
  );
  const closed = edges.filter((_, i) => !openEdges.includes(i));
  const perimeter = edges.reduce(
    (total, [from, to]) => total + apart(from, to),
    0,
  );
  const met = border.flatMap(({ barrier }) =>
    barrier && barrier.kind !== 'line' ? [barrier] : [],
  );
  const shareOf = (isCounted: (barrier: Barrier) => boolean) =>
    met.filter(isCounted).length / met.length;
  const guessed = (isWall: boolean) =>
    perimeter *
    shareOf(
      ({ kind, points }) => points <= LIKELY && (kind === 'wall') === isWall,
    );
  const doors = barriers.filter(({ kind }) => kind === 'doorway');
  return {
    corners,
    area: areaOf(corners),
    perimeter,
    openEdges,
    doorways: closed.flatMap(([from, to]) => doorwaysOn(from, to, doors)),
    walled: shareOf(
      ({ kind, points }) => kind === 'wall' && points >= PROBABLE,
    ),
    guessed: { walls: guessed(true), openings: guessed(false) },
    shaky: perimeter * shareOf(({ points }) => points < NEARLY_CERTAIN),
    islands: areaOf(border) - floorArea,
  };
}
