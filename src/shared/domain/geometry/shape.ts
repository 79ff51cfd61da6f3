import { cross, distance, signedArea, type SheetPoint } from './points';

/** A run or an outline. A circle is four points, closed, with arcs through the second and fourth. */
export interface Shape {
  readonly points: readonly SheetPoint[];
  readonly closed: boolean;
  /** Indexes of the points that an arc passes through, on its way from the point before to the one after. */
  readonly arcs: readonly number[];
}

export interface Bend {
  readonly centre: SheetPoint;
  readonly radius: number;
  /** Radians, positive clockwise on the sheet. */
  readonly sweep: number;
}

/** Edge `i` leads from point `i` to the next. */
export interface Edge {
  readonly from: SheetPoint;
  readonly to: SheetPoint;
  readonly bend: Bend | null;
}

const FULL_TURN = 2 * Math.PI;

const bearing = (centre: SheetPoint, point: SheetPoint) =>
  Math.atan2(point[1] - centre[1], point[0] - centre[0]);

/** The part of the arc a, b, c between two of its points; null when the three lie in a line. */
function bendOf(
  [a, b, c]: readonly SheetPoint[],
  from: SheetPoint,
  to: SheetPoint,
): Bend | null {
  const turn = cross(a, b, c);
  const [ab, ac] = [distance(a, b) ** 2, distance(a, c) ** 2];
  if (Math.abs(turn) <= 1e-6 * Math.max(ab, ac)) {
    return null;
  }
  const centre: SheetPoint = [
    a[0] + ((c[1] - a[1]) * ab - (b[1] - a[1]) * ac) / (2 * turn),
    a[1] + ((b[0] - a[0]) * ac - (c[0] - a[0]) * ab) / (2 * turn),
  ];
  const clockwise =
    (bearing(centre, to) - bearing(centre, from) + FULL_TURN) % FULL_TURN;
  return {
    centre,
    radius: distance(centre, a),
    sweep: turn > 0 ? clockwise : clockwise - FULL_TURN,
  };
}

export function edgesOf({ points, closed, arcs }: Shape): Edge[] {
  const count = points.length;
  const isRing = closed && count > 2;
  const at = (index: number) => points[(index + count) % count];
  const middles = new Set(
    arcs.filter(index => isRing || (index > 0 && index < count - 1)),
  );
  const edges: Edge[] = [];
  for (let i = 0; i < (isRing ? count : count - 1); i++) {
    const [from, to] = [at(i), at(i + 1)];
    const middle = middles.has(i) ? i : (i + 1) % count;
    const bend = middles.has(middle)
      ? bendOf([at(middle - 1), at(middle), at(middle + 1)], from, to)
      : null;
    edges.push({ from, to, bend });
  }
  return edges;
}

export const edgeLength = ({ from, to, bend }: Edge): number =>
  bend ? bend.radius * Math.abs(bend.sweep) : distance(from, to);

export function shapeLength(
  shape: Shape,
  leftOut: readonly number[] = [],
): number {
  return edgesOf(shape).reduce(
    (total, edge, index) =>
      leftOut.includes(index) ? total : total + edgeLength(edge),
    0,
  );
}

export function shapeArea(shape: Shape): number {
  let area = signedArea(shape.points);
  if (shape.arcs.length > 0) {
    for (const { bend } of edgesOf({ ...shape, closed: true })) {
      area += bend
        ? (bend.radius ** 2 * (bend.sweep - Math.sin(bend.sweep))) / 2
        : 0;
    }
  }
  return Math.abs(area);
}

/** The points along an edge after its first, with a bend cut into chords of at most `degrees`. */
export function pointsAlong(
  { from, to, bend }: Edge,
  degrees: number,
): SheetPoint[] {
  if (!bend) {
    return [to];
  }
  const { centre, radius, sweep } = bend;
  const start = bearing(centre, from);
  const chords = Math.max(
    1,
    Math.ceil((Math.abs(sweep) / FULL_TURN) * (360 / degrees)),
  );
  const between = Array.from({ length: chords - 1 }, (_, i): SheetPoint => {
    const angle = start + (sweep * (i + 1)) / chords;
    return [
      centre[0] + radius * Math.cos(angle),
      centre[1] + radius * Math.sin(angle),
    ];
  });
  return [...between, to];
}

/** The shape with straight edges only. A closed one does not repeat its first point. */
export function flatten(shape: Shape, degrees = 3): readonly SheetPoint[] {
  if (shape.arcs.length === 0 || shape.points.length < 3) {
    return shape.points;
  }
  const points = [
    shape.points[0],
    ...edgesOf(shape).flatMap(edge => pointsAlong(edge, degrees)),
  ];
  return shape.closed ? points.slice(0, -1) : points;
}
