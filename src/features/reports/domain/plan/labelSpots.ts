import {
  boxAround,
  distance,
  transformPoint,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import {
  edgeLength,
  edgesOf,
  type Shape,
} from '../../../../shared/domain/geometry/shape';
import { areaAnchor, runAnchor } from '../../../../shared/domain/markup/labels';
import { ringsOf, spansAt } from '../../../../shared/domain/markup/rings';
import type { PlanFrame } from './planFrame';

/** A place on the page for a label's middle. Its cost grows with the doubt about which shape is meant. */
export interface Spot {
  readonly at: SheetPoint;
  readonly cost: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** On the scale of `inkUnder`. */
const COSTS = { aLabelAway: 0.5, beside: 1, outside: 40 };
const MOST_STEPS = 8;
const LEAST_STEP = 4;
const CLEARANCE = 2;

/** Evenly from one end to the other. None if the ends have crossed. */
function between(from: number, to: number): number[] {
  const steps = Math.min(MOST_STEPS, Math.ceil((to - from) / LEAST_STEP));
  return to > from
    ? Array.from(
        { length: steps + 1 },
        (_, i) => from + ((to - from) * i) / steps,
      )
    : [];
}

const around = (
  [x, y]: SheetPoint,
  across: number,
  down: number,
): SheetPoint[] => [
  [x, y + down],
  [x, y - down],
  [x + across, y],
  [x - across, y],
];

function withCosts(
  anchor: SheetPoint,
  { width, height }: Size,
  on: readonly SheetPoint[],
  beside: readonly SheetPoint[] = [],
): Spot[] {
  const costing = (extra: number) => (at: SheetPoint) => ({
    at,
    cost: extra + (COSTS.aLabelAway * distance(at, anchor)) / width,
  });
  return [
    ...[anchor, ...on].map(costing(0)),
    ...beside.map(costing(COSTS.beside)),
    ...around(anchor, 0.6 * width, 1.1 * height).map(costing(COSTS.outside)),
  ];
}

/** All over the inside of an area. */
export function areaSpots(
  outline: Shape,
  cutOuts: readonly Shape[] | undefined,
  label: Size,
  { fromSheet }: PlanFrame,
): Spot[] {
  const onPage = (point: SheetPoint) => transformPoint(fromSheet, point);
  const rings = ringsOf(outline, cutOuts).map(ring => ring.map(onPage));
  const box = boxAround(rings.flat());
  const [across, down] = [
    label.width / 2 + CLEARANCE,
    label.height / 2 + CLEARANCE,
  ];
  const inside = between(box.y + down, box.y + box.height - down).flatMap(y =>
    spansAt(rings, y).flatMap(([left, right]) =>
      between(left + across, right - across).map((x): SheetPoint => [x, y]),
    ),
  );
  return withCosts(onPage(areaAnchor(outline, cutOuts)), label, inside);
}

/** Along a run's longest straight edges, on them or touching them. */
export function runSpots(
  run: Shape,
  label: Size,
  { fromSheet }: PlanFrame,
): Spot[] {
  const [on, beside]: SheetPoint[][] = [[], []];
  const longest = edgesOf(run)
    .filter(({ bend }) => !bend)
    .sort((a, b) => edgeLength(b) - edgeLength(a))
    .slice(0, 2);
  for (const edge of longest) {
    const [from, to] = [edge.from, edge.to].map(end =>
      transformPoint(fromSheet, end),
    );
    const length = distance(from, to);
    const [dx, dy] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    const aside =
      Math.abs(dy * label.width) / 2 +
      Math.abs(dx * label.height) / 2 +
      CLEARANCE;
    for (const along of between(0.2 * length, 0.8 * length)) {
      const [x, y] = [from[0] + dx * along, from[1] + dy * along];
      on.push([x, y]);
      beside.push(
        [x - dy * aside, y + dx * aside],
        [x + dy * aside, y - dx * aside],
      );
    }
  }
  return withCosts(
    transformPoint(fromSheet, runAnchor(run)),
    label,
    on,
    beside,
  );
}
