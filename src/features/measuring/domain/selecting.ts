import type { Measurement } from '../../../shared/domain/entities';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import {
  edgesOf,
  flatten,
  shapeArea,
} from '../../../shared/domain/geometry/shape';
import { spansAt } from '../../../shared/domain/markup/rings';
import { closest, distanceToEdge } from './nearest';
import type { Indexed } from './ShapeIndex';

/** What can be selected: a run, an area, or one marker of a count. */
export interface Part {
  readonly id: string;
  readonly marker: number | null;
}

export interface Selection {
  readonly parts: readonly Part[];
  /** Within a single run or area: the point or the edge that was tapped. */
  readonly point: number | null;
  readonly edge: number | null;
}

export const NO_SELECTION: Selection = { parts: [], point: null, edge: null };

export const partOf = ({
  measurement,
  marker,
}: Pick<Indexed, 'measurement' | 'marker'>): Part => ({
  id: measurement.id,
  marker,
});

export const partsOf = (measurement: Measurement): Part[] =>
  measurement.kind === 'count'
    ? measurement.points.map((_, marker) => ({ id: measurement.id, marker }))
    : [{ id: measurement.id, marker: null }];

const keyOf = ({ id, marker }: Part) => `${id} ${marker}`;

export const holds = ({ parts }: Selection, part: Part): boolean =>
  parts.some(({ id, marker }) => id === part.id && marker === part.marker);

/** What a tap selects among the shapes near it: a marker before a point, a point before an edge, then the smallest area around it. */
export function hitTest(
  near: readonly Indexed[],
  at: SheetPoint,
  reach: number,
): Selection {
  const shapes = near
    .filter(({ marker }) => marker === null)
    .sort((a, b) => (a.measurement.id < b.measurement.id ? -1 : 1));
  const hit = (entry: Indexed, detail?: Partial<Selection>) => ({
    ...NO_SELECTION,
    parts: [partOf(entry)],
    ...detail,
  });

  const markers = near.filter(entry => entry.marker !== null);
  const marker = closest(
    markers,
    ({ minX, minY }) => distance([minX, minY], at),
    reach,
  );
  if (marker) {
    return hit(marker);
  }
  const corners = shapes.flatMap(entry =>
    entry.measurement.points.map((spot, point) => ({ entry, spot, point })),
  );
  const corner = closest(corners, ({ spot }) => distance(spot, at), reach);
  if (corner) {
    return hit(corner.entry, { point: corner.point });
  }
  const sides = shapes.flatMap(entry =>
    edgesOf(entry.measurement).map((line, edge) => ({ entry, line, edge })),
  );
  const side = closest(sides, ({ line }) => distanceToEdge(line, at), reach);
  if (side) {
    return hit(side.entry, { edge: side.edge });
  }
  const around = shapes.filter(
    ({ measurement }) =>
      measurement.kind === 'area' &&
      spansAt([flatten(measurement)], at[1]).some(
        ([left, right]) => left <= at[0] && at[0] <= right,
      ),
  );
  const area = closest(around, ({ measurement }) => shapeArea(measurement));
  return area ? hit(area) : NO_SELECTION;
}

export type SelectingEvent =
  | {
      readonly type: 'tap';
      readonly hit: Selection;
      readonly isAdding: boolean;
    }
  | { readonly type: 'add' | 'only'; readonly parts: readonly Part[] };

/** The Select tool. */
export function select(selection: Selection, event: SelectingEvent): Selection {
  const without = (parts: readonly Part[]) => {
    const going = new Set(parts.map(keyOf));
    return selection.parts.filter(part => !going.has(keyOf(part)));
  };
  switch (event.type) {
    case 'only':
      return { ...NO_SELECTION, parts: event.parts };
    case 'add':
      return {
        ...NO_SELECTION,
        parts: [...without(event.parts), ...event.parts],
      };
    case 'tap': {
      const { parts } = event.hit;
      return event.isAdding
        ? {
            ...NO_SELECTION,
            parts: [
              ...without(parts),
              ...parts.filter(part => !holds(selection, part)),
            ],
          }
        : event.hit;
    }
  }
}

/** The selection less whatever an edit or Undo has taken away. */
export function stillThere(
  selection: Selection,
  find: (id: string) => Measurement | undefined,
): Selection {
  const has = (id: string, index: number | null) =>
    (index ?? 0) < (find(id)?.points.length ?? 0);
  const parts = selection.parts.filter(({ id, marker }) => has(id, marker));
  const only = parts.length === 1 ? find(parts[0].id) : undefined;
  return {
    parts,
    point: only && has(only.id, selection.point) ? selection.point : null,
    edge:
      only && (selection.edge ?? 0) < edgesOf(only).length
        ? selection.edge
        : null,
  };
}
