import {
  newLineItem,
  newMeasurement,
  type Kind,
  type LineItem,
  type Measurement,
} from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { coveredArea } from '../../../shared/domain/geometry/overlap';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import type { Shape } from '../../../shared/domain/geometry/shape';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import { freshItemName } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import { itemFor } from '../domain/activeItem';

/** Each tap saves its whole count again, so a long count goes on in a new measurement. */
const MARKERS_IN_ONE = 500;

/** Where new shapes go. */
export interface Target {
  readonly sheetId: string;
  readonly kind: Kind;
  /** With none, the last item of the kind takes them, or a new one. */
  readonly itemId: string | undefined;
  readonly location: string | null;
  /** The default waste, for a new item. */
  readonly wastePct: number;
}

function withItem(
  job: JobView,
  target: Target,
  changesFor: (item: LineItem) => ChangeSet,
): ChangeSet {
  const { kind } = target;
  const known = itemFor(job, kind, target.itemId);
  const item =
    known ?? newLineItem(job, target, { kind, name: freshItemName(job, kind) });
  return [...(known ? [] : [added('lineItems', item)]), ...changesFor(item)];
}

export function addShapes(
  job: JobView,
  target: Target,
  shapes: readonly (Shape & Partial<Measurement>)[],
): ChangeSet {
  const { sheetId, location } = target;
  return withItem(job, target, item =>
    shapes.map(shape =>
      added(
        'measurements',
        newMeasurement(item, { sheetId, location, ...shape }),
      ),
    ),
  );
}

/** Markers join the item's plain count on this sheet and in this location, if it has one. */
export function addMarkers(
  job: JobView,
  target: Target,
  points: readonly SheetPoint[],
): ChangeSet {
  const { sheetId, location } = target;
  return withItem(job, target, item => {
    const count = job
      .measurementsOf(item.id)
      .filter(each => each.sheetId === sheetId && each.location === location)
      .at(-1);
    const isPlain =
      count?.name === '' &&
      count.repeats === 1 &&
      Object.keys(count.overrides).length === 0;
    return isPlain && count.points.length + points.length <= MARKERS_IN_ONE
      ? [
          updated('measurements', count, {
            points: [...count.points, ...points],
          }),
        ]
      : [
          added(
            'measurements',
            newMeasurement(item, { sheetId, location, points }),
          ),
        ];
  });
}

/** Cuts a hole in every area of the target's item that it overlaps. */
export function addCutOut(
  job: JobView,
  { sheetId, itemId }: Target,
  hole: Shape,
): ChangeSet {
  const item = itemFor(job, 'area', itemId);
  const outlines = (item ? job.measurementsOf(item.id) : []).filter(
    area =>
      area.sheetId === sheetId &&
      !area.cutsOutOf &&
      coveredArea(area, [hole]) > 0,
  );
  if (!item || outlines.length === 0) {
    throw new Refusal(
      item
        ? `Draw the cut-out over an area of ${item.name}, or choose another item.`
        : 'Draw an area first, then cut out of it.',
    );
  }
  return outlines.map(({ id, location }) =>
    added(
      'measurements',
      newMeasurement(item, { sheetId, location, ...hole, cutsOutOf: id }),
    ),
  );
}

/** The measurements that an edit adds or changes. */
export const measurementsAfter = (changes: ChangeSet): Measurement[] =>
  changes.flatMap(
    change => (change.collection === 'measurements' && change.after) || [],
  );
