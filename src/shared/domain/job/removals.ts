import type { LineItem } from '../entities';
import { removed, updated, type ChangeSet } from './changes';
import type { JobView } from './Job';

/** Measurements go with their cut-outs. */
export function removeMeasurements(
  job: JobView,
  ids: readonly string[],
): ChangeSet {
  const going = new Set(ids);
  const itemIds = new Set(
    ids.flatMap(id => job.measurement(id)?.lineItemId ?? []),
  );
  return [...itemIds]
    .flatMap(itemId => job.measurementsOf(itemId))
    .filter(
      ({ id, cutsOutOf }) =>
        going.has(id) || (cutsOutOf !== null && going.has(cutsOutOf)),
    )
    .map(measurement => removed('measurements', measurement));
}

/** Sheets go with their measurements. */
export function removeSheets(job: JobView, ids: readonly string[]): ChangeSet {
  return ids
    .flatMap(id => job.sheet(id) ?? [])
    .flatMap(sheet => [
      ...job
        .measurementsOn(sheet.id)
        .map(each => removed('measurements', each)),
      removed('sheets', sheet),
    ]);
}

/** The items themselves, and every follower that would be left with nothing to measure. */
export function itemsGoingWith(
  job: JobView,
  ids: readonly string[],
): LineItem[] {
  const going = new Set(ids);
  const isStranded = (item: LineItem) =>
    item.follows.length > 0 &&
    item.follows.every(({ itemId }) => going.has(itemId)) &&
    job.measurementsOf(item.id).length === 0;
  for (let known = 0; known < going.size;) {
    known = going.size;
    job.items.filter(isStranded).forEach(item => going.add(item.id));
  }
  return job.items.filter(item => going.has(item.id));
}

/** Items go with their measurements and stranded followers; other followers let go of them. */
export function removeItems(job: JobView, ids: readonly string[]): ChangeSet {
  const going = new Set(itemsGoingWith(job, ids).map(item => item.id));
  return job.items.flatMap((item): ChangeSet => {
    if (going.has(item.id)) {
      return [
        ...job
          .measurementsOf(item.id)
          .map(each => removed('measurements', each)),
        removed('lineItems', item),
      ];
    }
    const follows = item.follows.filter(({ itemId }) => !going.has(itemId));
    return follows.length < item.follows.length
      ? [updated('lineItems', item, { follows })]
      : [];
  });
}
