import {
  boxAround,
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { shapeArea, type Shape } from '../../../shared/domain/geometry/shape';
import { FEWEST_POINTS } from '../../../shared/domain/quantities/measure';
import { CROSSES_ITSELF, crossingOf } from './crossing';
import { circle, rectangle } from './figures';

/** What the Length or Area tool is drawing. */
export interface Tracing {
  readonly kind: 'length' | 'area';
  readonly figure: 'points' | 'rectangle' | 'circle';
}

export interface Draft {
  readonly points: readonly SheetPoint[];
  readonly arcs: readonly number[];
  /** The next point that can be is the middle of an arc. */
  readonly isBending: boolean;
  /** Why the last try to finish was refused. */
  readonly problem: string | null;
  /** A tap finished the shape before, and may have been the first half of a double tap. */
  readonly followsTap?: boolean;
}

export const NO_DRAFT: Draft = {
  points: [],
  arcs: [],
  isBending: false,
  problem: null,
};

interface Tap {
  readonly type: 'tap';
  readonly at: SheetPoint;
  readonly zoom: number;
  readonly isRepeat: boolean;
}

export type TracingEvent =
  Tap | { readonly type: 'done' | 'cancel' | 'takeBack' | 'bend' };

export interface Traced {
  readonly draft: Draft;
  readonly finished?: Shape;
}

/** In screen pixels. */
const SAME_SPOT = 2;
const CLOSING_REACH = { least: 10, most: 16 };

export const isInArc = ({ points, arcs, isBending }: Draft): boolean =>
  isBending || arcs.at(-1) === points.length - 1;

/** The draft as a shape, with one more point if the pointer is about to place it. */
export function shapeOf(
  { kind, figure }: Tracing,
  draft: Draft,
  next?: SheetPoint,
): Shape {
  if (figure !== 'points' && next && draft.points.length > 0) {
    return { rectangle, circle }[figure](draft.points[0], next);
  }
  const { points, arcs } = next ? extended(draft, next) : draft;
  const closed = kind === 'area';
  return {
    points,
    closed,
    arcs: arcs.filter(middle => closed || middle < points.length - 1),
  };
}

/** Whether a tap here lands on an outline's first point. A small outline needs a closer tap. */
export function closesAt(
  { kind }: Tracing,
  { points }: Draft,
  at: SheetPoint,
  zoom: number,
): boolean {
  if (kind !== 'area' || points.length < FEWEST_POINTS.area) {
    return false;
  }
  const { width, height } = boxAround(points);
  const reach = Math.max(
    CLOSING_REACH.least,
    Math.min(CLOSING_REACH.most, (Math.min(width, height) * zoom) / 10),
  );
  return distance(points[0], at) * zoom <= reach;
}

function extended(
  { points, arcs, isBending }: Draft,
  point: SheetPoint,
): Draft {
  const isMiddle = isBending && points.length > 0;
  return {
    points: [...points, point],
    arcs: isMiddle ? [...arcs, points.length] : arcs,
    isBending: isBending && !isMiddle,
    problem: null,
  };
}

function problemWith({ kind }: Tracing, shape: Shape): string | null {
  if (shape.points.length < FEWEST_POINTS[kind]) {
    return `${kind === 'area' ? 'An area' : 'A length'} needs at least ${FEWEST_POINTS[kind]} points.`;
  }
  if (crossingOf(shape)) {
    return CROSSES_ITSELF;
  }
  return shape.closed && shapeArea(shape) === 0
    ? 'These points enclose nothing.'
    : null;
}

function finish(tracing: Tracing, draft: Draft, last?: SheetPoint): Traced {
  const finished = shapeOf(tracing, draft, last);
  const problem = problemWith(tracing, finished);
  return problem
    ? { draft: { ...draft, problem } }
    : { draft: NO_DRAFT, finished };
}

function tapped(
  tracing: Tracing,
  draft: Draft,
  { at, zoom, isRepeat }: Tap,
): Traced {
  const last = draft.points.at(-1);
  if (!last) {
    return {
      draft: isRepeat && draft.followsTap ? draft : extended(draft, at),
    };
  }
  const isOnLast = isRepeat || distance(last, at) * zoom < SAME_SPOT;
  if (tracing.figure !== 'points') {
    return isOnLast ? { draft } : finish(tracing, draft, at);
  }
  if (isOnLast && draft.points.length < FEWEST_POINTS[tracing.kind]) {
    return { draft };
  }
  return isOnLast || closesAt(tracing, draft, at, zoom)
    ? finish(tracing, draft)
    : { draft: extended(draft, at) };
}

/** The Length and Area tools. */
export function trace(
  tracing: Tracing,
  draft: Draft,
  event: TracingEvent,
): Traced {
  const lastIndex = draft.points.length - 1;
  const arcs = draft.arcs.filter(middle => middle < lastIndex);
  switch (event.type) {
    case 'tap': {
      const next = tapped(tracing, draft, event);
      return next.finished
        ? { ...next, draft: { ...NO_DRAFT, followsTap: true } }
        : next;
    }
    case 'done':
      return lastIndex < 0 || tracing.figure !== 'points'
        ? { draft }
        : finish(tracing, draft);
    case 'cancel':
      return { draft: NO_DRAFT };
    case 'takeBack':
      return {
        draft: { ...NO_DRAFT, points: draft.points.slice(0, -1), arcs },
      };
    case 'bend':
      return {
        draft: { ...draft, arcs, isBending: !isInArc(draft), problem: null },
      };
  }
}
