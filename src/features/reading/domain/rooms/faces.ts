import {
  across,
  agreement,
  along,
  apart,
  crossing,
  endOf,
  lineBetween,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';
import { signedArea } from '../../../../shared/domain/geometry/points';
import type { Work } from '../Work';
import type { BorderStep } from './FloorGrid';
import { NEARLY_CERTAIN, type Barrier } from './Barrier';

/** A straight stretch of a room's border, clockwise, so that the floor is to its right. */
export interface Face extends Line {
  /** The length of it that is certainly wall. */
  readonly walled: number;
  /** It lies on a line that the user drew. */
  readonly isOpen: boolean;
}

/** In metres, and square metres. */
const FLUSH = 0.035;
const SHORTEST_FACE = 0.05;
const SHORTEST_STUB = 0.3;
const LEAST_FEATURE = 0.05;
const LEAST_DOUBTFUL_FEATURE = 0.22;

const MOST_SKIPPED = 7;

/** Which side of its barrier a step is on: the face, the far end, the back or the near end. */
function sideAt(barrier: Barrier, step: Spot): number {
  const far = along(barrier, step);
  const aside = across(barrier, step);
  const outside = [
    -aside,
    far - barrier.length,
    aside - barrier.thickness,
    -far,
  ];
  return outside.indexOf(Math.max(...outside));
}

function faceOn(barrier: Barrier, side: number, first: Spot, last: Spot): Face {
  const { dx, dy, length, thickness } = barrier;
  const line = {
    ...(side === 0 || side === 3
      ? spotOn(barrier, 0)
      : spotOn(barrier, length, thickness)),
    dx: [-dx, dy, dx, -dy][side],
    dy: [-dy, -dx, dy, dx][side],
    length: 0,
  };
  const run = along(line, last) - along(line, first);
  return {
    ...line,
    ...spotOn(line, along(line, first)),
    length: run,
    walled:
      barrier.kind === 'wall' && barrier.points >= NEARLY_CERTAIN ? run : 0,
    isOpen: barrier.kind === 'line',
  };
}

const areFlush = (a: Face, b: Face) =>
  a.isOpen === b.isOpen &&
  agreement(a, b) > 0.997 &&
  Math.abs(
    a.length > b.length
      ? across(a, spotOn(b, b.length / 2))
      : across(b, spotOn(a, a.length / 2)),
  ) < FLUSH &&
  along(a, endOf(b)) > 0;

function merged(a: Face, b: Face): Face {
  const line = a.length + 3 * a.walled > b.length + 3 * b.walled ? a : b;
  const from = along(line, a);
  return {
    ...line,
    ...spotOn(line, from),
    length: along(line, endOf(b)) - from,
    walled: a.walled + b.walled,
  };
}

function mergeFlush(faces: readonly Face[]): Face[] {
  const kept: Face[] = [];
  for (const face of faces) {
    const last = kept[kept.length - 1];
    kept.push(last && areFlush(last, face) ? merged(kept.pop()!, face) : face);
  }
  if (kept.length > 1 && areFlush(kept[kept.length - 1], kept[0])) {
    kept[0] = merged(kept.pop()!, kept[0]);
  }
  return kept;
}

/** The corner, or the two corners of a jog, that lead from one face to the next. */
export function cornersBetween(a: Line, b: Line): Spot[] {
  const end = endOf(a);
  if (Math.abs(agreement(a, b)) > 0.997) {
    const far = (a.length + along(a, b)) / 2;
    const turn = spotOn(a, far);
    const onto = spotOn(b, along(b, turn));
    return apart(turn, onto) < FLUSH ? [turn] : [turn, onto];
  }
  const corner = crossing(a, b);
  const reach = 0.3 + 1.5 * apart(end, b);
  const isNear = apart(corner, end) < reach && apart(corner, b) < reach;
  return isNear && along(a, corner) > 0 && along(b, corner) < b.length
    ? [corner]
    : [end, { x: b.x, y: b.y }];
}

/** The area between two ways from one spot to another, with parts on either side both counted. */
function areaBetween(detour: readonly Spot[], direct: readonly Spot[]): number {
  const ring = [...detour, ...[...direct].reverse()];
  const enclosed = Math.abs(signedArea(ring.map(({ x, y }) => [x, y])));
  const legs = direct.slice(1).map((to, i) => lineBetween(direct[i], to));
  const strayed = detour.slice(1).reduce((total, to, i) => {
    const step = lineBetween(detour[i], to);
    const middle = spotOn(step, step.length / 2);
    const away = legs.map(leg =>
      apart(
        middle,
        spotOn(leg, Math.max(0, Math.min(leg.length, along(leg, middle)))),
      ),
    );
    const least = Math.min(...away);
    return (
      total +
      least * step.length * Math.abs(agreement(step, legs[away.indexOf(least)]))
    );
  }, 0);
  return Math.max(enclosed, strayed);
}

/** Under 1 when the faces between two others are clutter: a nick, a door frame or a sliver of furniture. */
function worthOf(run: readonly Face[]): number {
  const [first, last] = [run[0], run[run.length - 1]];
  const between = run.slice(1, -1);
  const shortCut = cornersBetween(first, last);
  const length = between.reduce((total, face) => total + face.length, 0);
  const isJog = shortCut.length > 1;
  if (
    between.some(face => face.isOpen && face.length > SHORTEST_STUB) ||
    (isJog && Math.abs(agreement(first, last)) <= 0.997) ||
    (agreement(first, last) < -0.997 && apart(endOf(first), last) > 0.5)
  ) {
    return Infinity;
  }
  const detour = run
    .slice(1)
    .flatMap((face, i) => cornersBetween(run[i], face));
  if (detour.length <= shortCut.length) {
    return Infinity;
  }
  const walled = between.reduce((total, face) => total + face.walled, 0);
  const isWall = walled > 0.6 * length;
  if (
    isWall &&
    between.some(
      a =>
        a.walled > SHORTEST_STUB &&
        between.some(b => b.walled > SHORTEST_STUB && agreement(a, b) < -0.99),
    )
  ) {
    return Infinity;
  }
  const area = areaBetween(
    [first, ...detour, endOf(last)],
    [first, ...shortCut, endOf(last)],
  );
  return area / (isWall ? LEAST_FEATURE : LEAST_DOUBTFUL_FEATURE);
}

/** The few straight faces that a border follows. */
export function* facesAlong(border: readonly BorderStep[]): Work<Face[]> {
  let faces: Face[] = [];
  const sides = border.map(step => step.barrier && sideAt(step.barrier, step));
  yield;
  for (let from = 0, to = 0; from < border.length; from = ++to) {
    const { barrier } = border[from];
    while (
      to + 1 < border.length &&
      border[to + 1].barrier === barrier &&
      sides[to + 1] === sides[from]
    ) {
      to++;
    }
    if (barrier) {
      faces.push(faceOn(barrier, sides[from]!, border[from], border[to]));
    }
  }
  faces = mergeFlush(faces.filter(face => face.length > 0));
  faces = mergeFlush(faces.filter(face => face.length >= SHORTEST_FACE));

  // The least clutter goes first, so that a real corner is never cut to spare a nick.
  for (const limit of [0.1, 0.35, 1, 1]) {
    for (let turns = faces.length; turns > 0; turns--) {
      let best = { skipped: 0, worth: limit };
      for (
        let skipped = 1;
        skipped <= Math.min(MOST_SKIPPED, faces.length - 4);
        skipped++
      ) {
        const worth = worthOf(faces.slice(0, skipped + 2));
        best = worth < best.worth ? { skipped, worth } : best;
      }
      const rest = faces.slice(1 + best.skipped);
      faces = best.skipped
        ? mergeFlush([faces[0], ...rest])
        : [...rest, faces[0]];
      yield;
    }
  }
  return faces;
}
