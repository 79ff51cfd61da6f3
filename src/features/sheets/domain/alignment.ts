import type { Drawing } from '../../../shared/domain/entities';
import {
  distance,
  transformPoint,
  type Segment,
  type Transform,
} from '../../../shared/domain/geometry/points';

type PageSize = Pick<Drawing, 'widthPx' | 'heightPx'>;

/* Every transform here only shifts, turns and enlarges, so that shapes keep their form. */

export const enlargementOf = ([a, b]: Transform): number => Math.hypot(a, b);

export const moveEnds = (by: Transform, [from, to]: Segment): Segment => [
  transformPoint(by, from),
  transformPoint(by, to),
];

export function followedBy(first: Transform, second: Transform): Transform {
  const [a, b, c, d, e, f] = first;
  const turn: Transform = [second[0], second[1], second[2], second[3], 0, 0];
  return [
    ...transformPoint(turn, [a, b]),
    ...transformPoint(turn, [c, d]),
    ...transformPoint(second, [e, f]),
  ];
}

export function inverseOf([a, b, c, d, e, f]: Transform): Transform {
  const area = a * d - b * c;
  return [
    d / area,
    -b / area,
    -c / area,
    a / area,
    (c * f - d * e) / area,
    (b * e - a * f) / area,
  ];
}

/** Lays one page on another: a page of the same shape is taken for a larger or smaller print. */
export function pageOnPage(from: PageSize, to: PageSize): Transform {
  const [across, down] = [
    to.widthPx / from.widthPx,
    to.heightPx / from.heightPx,
  ];
  // Android gives page sizes in whole points, so the same page can differ a little between devices.
  const isReprint =
    Math.abs(across / down - 1) < 0.01 && Math.abs(across - 1) > 0.002;
  const scale = isReprint ? across : 1;
  return [scale, 0, 0, scale, 0, 0];
}

const bearing = ([a, b]: Segment) => Math.atan2(b[1] - a[1], b[0] - a[0]);
const middle = ([a, b]: Segment) => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/**
 * The transform that takes two points to two others. A tap is never exact, so where a square turn and
 * one of `likelyScales` fit within `slack` pixels, they win: a sheet that only shifted keeps its exact scale.
 */
export function alignByPoints(
  from: Segment,
  to: Segment,
  likelyScales: readonly number[],
  slack: number,
): Transform {
  const [before, after] = [distance(...from), distance(...to)];
  const scale =
    likelyScales.find(
      likely => Math.abs(before * likely - after) <= 2 * slack,
    ) ?? after / before;
  const turn = bearing(to) - bearing(from);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const isSquare =
    Math.min(Math.abs(cos), Math.abs(sin)) <=
    Math.min(0.1, (2 * slack) / after);
  const [a, b] = [cos, sin].map(
    part => scale * (isSquare ? Math.round(part) : part),
  );
  const [[x, y], [toX, toY]] = [middle(from), middle(to)];
  return [a, b, -b, a, toX - a * x + b * y, toY - b * x - a * y];
}
