import type { LineItem } from '../../../shared/domain/entities';
import {
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import { followersOf } from '../../../shared/domain/job/followers';
import type { JobView } from '../../../shared/domain/job/Job';
import { floorsServed, isRoomPart } from '../../../shared/domain/job/roomParts';
import { isUnpriced } from '../../../shared/domain/quantities/Line';

/** A typed room's baseboard, walls or ceiling that the user has put no work into. */
export const isUntouchedPart = (job: JobView, item: LineItem) =>
  isRoomPart(item) &&
  isUnpriced(item) &&
  !item.notes &&
  !item.alternate &&
  item.steps.every(({ type }) => type === 'height') &&
  job.measurementsOf(item.id).length === 0 &&
  followersOf(job, item).length === 0;

/** Such a part lets go of the floors where the kit does its job, or it would ask to be priced a second time. */
export function givingWay(
  job: JobView,
  part: LineItem,
  arriving: readonly LineItem[],
): ChangeSet {
  const items = new Map(
    [...job.items, ...arriving].map(item => [item.id, item]),
  );
  const served = new Set(
    arriving.flatMap(item => floorsServed(item, part.kitItemId)),
  );
  // A finish or a ceiling stands for the floor whose area it takes. A Set's loop also visits what is added.
  served.forEach(id =>
    items
      .get(id)
      ?.follows.filter(({ takes }) => takes === 'measured')
      .forEach(({ itemId }) => served.add(itemId)),
  );
  const follows = part.follows.filter(({ itemId }) => !served.has(itemId));
  if (follows.length === part.follows.length) {
    return [];
  }
  return [
    follows.length > 0
      ? updated('lineItems', part, { follows })
      : removed('lineItems', part),
  ];
}
