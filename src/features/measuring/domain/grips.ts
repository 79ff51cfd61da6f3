import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import {
  edgeLength,
  edgesOf,
  type Shape,
} from '../../../shared/domain/geometry/shape';
import { middleOf } from '../../../shared/domain/markup/labels';
import { closest } from './nearest';
import { splitEdge, type Vertex } from './pointEdits';
import {
  hitTest,
  holds,
  NO_SELECTION,
  partOf,
  type Selection,
} from './selecting';
import type { Indexed } from './ShapeIndex';

/** How near, in screen pixels, a pointer must be to what it picks. */
export const REACH = { finger: 22, pen: 10, mouse: 9 };
/** An edge shorter than this on screen has no room for a handle in its middle. */
const ROOM_FOR_HANDLE = 72;

/** What a press takes hold of, and what is selected while it is dragged. */
export type Grip =
  | ({ readonly type: 'point'; readonly selection: Selection } & Vertex)
  | { readonly type: 'parts'; readonly selection: Selection }
  | { readonly type: 'box' };

/** The middles of a selected shape's edges, where a drag pulls out a new point. */
export const middleHandles = (
  shape: Shape,
  zoom: number,
): { edge: number; at: SheetPoint }[] =>
  edgesOf(shape).flatMap((line, edge) =>
    edgeLength(line) * zoom >= ROOM_FOR_HANDLE
      ? { edge, at: middleOf(line) }
      : [],
  );

/** The points joined to a vertex by straight edges. */
export function neighboursOf({ measurement, index }: Vertex): SheetPoint[] {
  const point = measurement.points[index];
  return edgesOf(measurement).flatMap(({ from, to, bend }) =>
    bend ? [] : from === point ? [to] : to === point ? [from] : [],
  );
}

function holding(vertex: Vertex): Grip {
  const parts = [{ id: vertex.measurement.id, marker: null }];
  return {
    type: 'point',
    ...vertex,
    selection: { ...NO_SELECTION, parts, point: vertex.index },
  };
}

/** Null leaves the drag to move the sheet. What is not selected gives way only to a press right on one of its points. */
export function gripAt(
  near: readonly Indexed[],
  selection: Selection,
  {
    at,
    zoom,
    device,
  }: { at: SheetPoint; zoom: number; device: keyof typeof REACH },
  isBoxing: boolean,
): Grip | null {
  const selected = near.filter(entry => holds(selection, partOf(entry)));
  const onSelected = hitTest(selected, at, REACH[device] / zoom);
  if (onSelected.parts.length > 0) {
    const [{ measurement, marker }] = selected;
    if (selection.parts.length > 1 || marker !== null) {
      return { type: 'parts', selection };
    }
    if (onSelected.point !== null) {
      return holding({ measurement, index: onSelected.point });
    }
    const middle = closest(
      middleHandles(measurement, zoom),
      handle => distance(handle.at, at),
      REACH[device] / zoom,
    );
    if (middle) {
      return holding(splitEdge(measurement, middle.edge));
    }
  }

  const onOther = isBoxing
    ? NO_SELECTION
    : hitTest(near, at, REACH.mouse / zoom);
  const other = near.find(entry => holds(onOther, partOf(entry)));
  if (other && onOther.point !== null) {
    return holding({ measurement: other.measurement, index: onOther.point });
  }
  if (other && other.marker !== null) {
    return { type: 'parts', selection: onOther };
  }
  if (onSelected.parts.length > 0) {
    return {
      type: 'parts',
      selection: { ...NO_SELECTION, parts: selection.parts },
    };
  }
  return isBoxing ? { type: 'box' } : null;
}
