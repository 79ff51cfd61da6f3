import type { Drawing } from '../../../shared/domain/entities';
import {
  distance,
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { sumOf } from './sumOf';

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

const middleOf = (points: readonly SheetPoint[]): SheetPoint => [
  sumOf(points, ([x]) => x) / points.length,
  sumOf(points, ([, y]) => y) / points.length,
];

/**
 * The transform that best takes points to their partners, by least squares. No point is exact, so where a square
 * turn and one of `likelyScales` fit within `slack` pixels, they win: a sheet that only shifted keeps its exact scale.
 */
export function alignByPoints(
  from: readonly SheetPoint[],
  to: readonly SheetPoint[],
  likelyScales: readonly number[] = [],
  slack = 0,
): Transform {
  const [[x, y], [toX, toY]] = [middleOf(from), middleOf(to)];
  let [along, across, spread, radius] = [0, 0, 0, 0];
  from.forEach((point, i) => {
    const [u, v] = [point[0] - x, point[1] - y];
    const [toU, toV] = [to[i][0] - toX, to[i][1] - toY];
    along += u * toU + v * toV;
    across += u * toV - v * toU;
    spread += u * u + v * v;
    radius = Math.max(radius, Math.hypot(u, v));
  });
  const length = Math.hypot(along, across);
  const scale =
    likelyScales.find(
      likely => Math.abs(likely - length / spread) * radius <= slack,
    ) ?? length / spread;
  const [cos, sin] = [along / length, across / length];
  const isSquare =
    Math.min(Math.abs(cos), Math.abs(sin)) <=
    Math.min(0.1, slack / (radius * scale));
  const [a, b] = [cos, sin].map(
    part => scale * (isSquare ? Math.round(part) : part),
  );
  return [a, b, -b, a, toX - a * x + b * y, toY - b * x - a * y];
}

/** A place on the old drawing, where the new one seems to have it, and how much that matters. */
export interface Tie {
  readonly from: SheetPoint;
  readonly to: SheetPoint;
  readonly weight: number;
}

export const weightOf = (ties: readonly Pick<Tie, 'weight'>[]): number =>
  sumOf(ties, ({ weight }) => weight);

/** The weightiest set of ties that one transform meets within `tolerance` pixels. Any two agree, so it takes three. */
export function tiesThatAgree(ties: readonly Tie[], tolerance: number): Tie[] {
  let best: Tie[] = [];
  ties.forEach((first, i) => {
    for (const second of ties.slice(i + 1)) {
      const toNew = alignByPoints(
        [first.from, second.from],
        [first.to, second.to],
      );
      const met = ties.filter(
        ({ from, to }) => distance(transformPoint(toNew, from), to) < tolerance,
      );
      if (met.length > 2 && weightOf(met) > weightOf(best)) {
        best = met;
      }
    }
  });
  return best;
}
