import { boxAround, type Box, type SheetPoint } from '../geometry/points';
import { edgesOf, type Edge, type Shape } from '../geometry/shape';
import type { MarkerShape } from './looks';
import { ringsOf, spansAt, type Ring } from './rings';

const short = (value: number) => Math.round(value * 100) / 100;
const pair = (point: SheetPoint) => `${short(point[0])} ${short(point[1])}`;

function stepAlong({ to, bend }: Edge): string {
  if (!bend) {
    return `L${pair(to)}`;
  }
  const { radius, sweep } = bend;
  return `A${pair([radius, radius])} 0 ${Number(Math.abs(sweep) > Math.PI)} ${Number(sweep > 0)} ${pair(to)}`;
}

export const edgePath = (edge: Edge): string =>
  `M${pair(edge.from)}${stepAlong(edge)}`;

const ringPath = (ring: Ring) => `M${ring.map(pair).join('L')}Z`;

/** SVG path data for a run or an outline, in sheet pixels, with true arcs. */
export function shapePath(shape: Shape): string {
  const { points, arcs, closed } = shape;
  if (points.length === 0) {
    return '';
  }
  const steps =
    arcs.length === 0
      ? points.map(pair).join('L')
      : pair(points[0]) + edgesOf(shape).map(stepAlong).join('');
  return `M${steps}${closed && points.length > 2 ? 'Z' : ''}`;
}

/** What is left of an area after its cut-outs, to fill by either rule. */
export const areaPath = (
  outline: Shape,
  cutOuts: readonly Shape[] = [],
): string =>
  cutOuts.length === 0
    ? shapePath(outline)
    : ringsOf(outline, cutOuts).map(ringPath).join('');

/** Hatch lines cut to the rings, since not every printer draws SVG patterns. Lines that miss `within` are left out. */
export function hatchPath(
  rings: readonly Ring[],
  angles: readonly number[],
  spacing: number,
  within?: Box,
): string {
  const lines: string[] = [];
  for (const degrees of angles) {
    const cos = Math.cos((degrees * Math.PI) / 180);
    const sin = Math.sin((degrees * Math.PI) / 180);
    const level = ([x, y]: SheetPoint): SheetPoint => [
      x * cos + y * sin,
      y * cos - x * sin,
    ];
    const back = (x: number, y: number) =>
      pair([x * cos - y * sin, x * sin + y * cos]);
    const levelled = rings.map(ring => ring.map(level));
    const own = boxAround(levelled.flat());
    const limit = within ? boxAround(cornersOf(within).map(level)) : own;
    const bottom = Math.min(own.y + own.height, limit.y + limit.height);
    for (
      let row = Math.ceil(Math.max(own.y, limit.y) / spacing);
      row * spacing < bottom;
      row++
    ) {
      for (const [left, right] of spansAt(levelled, row * spacing)) {
        lines.push(
          `M${back(left, row * spacing)}L${back(right, row * spacing)}`,
        );
      }
    }
  }
  return lines.join('');
}

/** Clockwise from the top left. */
export const cornersOf = ({ x, y, width, height }: Box): SheetPoint[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** Corners around a circle, at each of `reaches` in turn, with the first this many degrees from straight up. */
const spokes = (count: number, degrees: number, ...reaches: number[]): Ring =>
  Array.from({ length: count }, (_, i) => {
    const angle = (degrees / 180 + (2 * i) / count) * Math.PI;
    const reach = reaches[i % reaches.length];
    return [reach * Math.sin(angle), -reach * Math.cos(angle)];
  });

// Sized to look as heavy as a circle of radius 1.
const MARKER_RINGS: Record<Exclude<MarkerShape, 'circle'>, Ring> = {
  square: spokes(4, 45, 1.27),
  triangle: spokes(3, 0, 1.4),
  diamond: spokes(4, 0, 1.27),
  cross: spokes(12, -15, 1.25, 1.25, 0.55),
  star: spokes(10, 0, 1.45, 0.7),
  wedge: spokes(3, 180, 1.4),
  hexagon: spokes(6, 30, 1.12),
};

export function markerPath(
  marker: MarkerShape,
  [x, y]: SheetPoint,
  radius: number,
): string {
  if (marker !== 'circle') {
    return ringPath(
      MARKER_RINGS[marker].map(([dx, dy]) => [
        x + dx * radius,
        y + dy * radius,
      ]),
    );
  }
  const r = short(radius);
  return `M${pair([x - r, y])}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;
}
