import type { Measurement } from '../../../shared/domain/entities';
import {
  distance,
  type Segment,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import { edgesOf, type Shape } from '../../../shared/domain/geometry/shape';
import { middleOf } from '../../../shared/domain/markup/labels';
import { centreOfCircle, circle } from './figures';
import { closest, distanceToEdge, pointAlong, shareAlong } from './nearest';

/** How far, in sheet pixels, a doorway may lie from the wall that it is in. */
const IN_WALL = 2;

/** Drops the doorways that no longer lie in a wall, or they would come off the base twice. */
export function withSoundDoorways(measurement: Measurement): Measurement {
  const walls = edgesOf(measurement).filter(
    (_, index) => !measurement.openEdges.includes(index),
  );
  const doorways = measurement.doorways.filter(doorway =>
    walls.some(
      wall => distanceToEdge(wall, pointAlong(doorway, 0.5)) <= IN_WALL,
    ),
  );
  return { ...measurement, doorways };
}

/** Each doorway goes with its edge, and keeps its width while the edge has room for it. */
function carriedDoorways(before: Measurement, after: Shape): Segment[] {
  const [edges, moved] = [edgesOf(before), edgesOf(after)];
  return before.doorways.map(doorway => {
    const middle = pointAlong(doorway, 0.5);
    const old = closest(edges, edge => distanceToEdge(edge, middle));
    const edge = old && moved[edges.indexOf(old)];
    if (!edge || (edge.from === old.from && edge.to === old.to)) {
      return doorway;
    }
    const wall: Segment = [edge.from, edge.to];
    const half = Math.min(1, distance(...doorway) / distance(...wall)) / 2;
    const share = Math.max(half, Math.min(1 - half, shareAlong(wall, middle)));
    return [pointAlong(wall, share - half), pointAlong(wall, share + half)];
  });
}

/** A point of a circle sets its radius. */
export function movePoint(
  measurement: Measurement,
  index: number,
  to: SheetPoint,
): Measurement {
  const centre = centreOfCircle(measurement);
  const points = measurement.points.map((point, i) =>
    centre
      ? circle(centre, to).points[(i - index + 4) % 4]
      : i === index
        ? to
        : point,
  );
  return {
    ...measurement,
    points,
    doorways: carriedDoorways(measurement, { ...measurement, points }),
  };
}

/** Splits a straight edge at a point on it. Both halves of an edge with no wall have none. */
export function insertPoint(
  measurement: Measurement,
  edge: number,
  at: SheetPoint,
): Measurement {
  const { points, arcs, openEdges } = measurement;
  const renumbered = (index: number) => (index > edge ? index + 1 : index);
  return {
    ...measurement,
    points: [...points.slice(0, edge + 1), at, ...points.slice(edge + 1)],
    arcs: arcs.map(renumbered),
    openEdges: openEdges.flatMap(index =>
      index === edge ? [edge, edge + 1] : renumbered(index),
    ),
  };
}

/** Adds a point in the middle of an edge, and changes no length or area. An arc becomes two, which takes a second point. */
export function splitEdge(measurement: Measurement, edge: number): Vertex {
  const edges = edgesOf(measurement);
  const halved = (shape: Measurement, index: number) =>
    insertPoint(shape, index, middleOf(edges[index]));
  if (!edges[edge].bend) {
    return { measurement: halved(measurement, edge), index: edge + 1 };
  }
  const { arcs, points } = measurement;
  const middle = arcs.includes(edge) ? edge : (edge + 1) % points.length;
  const [first, second] =
    middle === 0 ? [0, points.length - 1] : [middle - 1, middle];
  const split = [second, first].reduce(halved, {
    ...measurement,
    arcs: arcs.filter(other => other !== middle),
  });
  return {
    measurement: {
      ...split,
      arcs: [...split.arcs, first + 1, second + 2].sort((a, b) => a - b),
    },
    index: edge === first ? first + 1 : second + 2,
  };
}

/** An arc that loses one of its three points goes straight. The edge that closes the gap has no wall only if neither had. */
export function deletePoint(
  measurement: Measurement,
  index: number,
): Measurement {
  const { points, arcs, openEdges, closed } = measurement;
  const beside = (step: number) =>
    closed ? (index + step + points.length) % points.length : index + step;
  const renumbered = (other: number) => (other > index ? other - 1 : other);
  return withSoundDoorways({
    ...measurement,
    points: points.filter((_, i) => i !== index),
    arcs: arcs
      .filter(middle => ![beside(-1), index, beside(1)].includes(middle))
      .map(renumbered),
    openEdges: openEdges
      .filter(
        edge =>
          edge !== index && (edge !== beside(-1) || openEdges.includes(index)),
      )
      .map(renumbered),
  });
}

export const withEachPoint = (
  measurement: Measurement,
  place: (point: SheetPoint) => SheetPoint,
): Measurement => ({
  ...measurement,
  points: measurement.points.map(place),
  doorways: measurement.doorways.map(([from, to]) => [place(from), place(to)]),
});

export const backwards = ({ points, arcs, closed }: Shape): Shape => ({
  points: [...points].reverse(),
  arcs: arcs.map(middle => points.length - 1 - middle).reverse(),
  closed,
});

/** One point of a measurement. */
export interface Vertex {
  readonly measurement: Measurement;
  readonly index: number;
}

export const isLooseEnd = ({
  measurement: { kind, closed, points },
  index,
}: Vertex): boolean =>
  kind === 'length' && !closed && (index === 0 || index === points.length - 1);

/** The ends that a run's end can be connected to: any other run's, or its own far end if that makes a loop. */
export const looseEndsFor = (
  end: Vertex,
  near: readonly { measurement: Measurement }[],
): Vertex[] =>
  near
    .flatMap(({ measurement }) =>
      [0, measurement.points.length - 1].map(index => ({ measurement, index })),
    )
    .filter(isLooseEnd)
    .filter(
      ({ measurement, index }) =>
        measurement.id !== end.measurement.id ||
        (index !== end.index && measurement.points.length > 2),
    );

/** One run through both, with a new edge between the two ends unless they are the same point. */
export function joined(one: Vertex, other: Vertex): Shape {
  const head = one.index === 0 ? backwards(one.measurement) : one.measurement;
  const tail =
    other.index === 0 ? other.measurement : backwards(other.measurement);
  const shared = Number(
    distance(head.points[head.points.length - 1], tail.points[0]) === 0,
  );
  return {
    points: [...head.points, ...tail.points.slice(shared)],
    arcs: [
      ...head.arcs,
      ...tail.arcs.map(middle => middle + head.points.length - shared),
    ],
    closed: false,
  };
}
