import {
  newId,
  newLineItem,
  newTypedCount,
  type LineItem,
  type Settings,
} from '../../../shared/domain/entities';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { itemsGoingWith } from '../../../shared/domain/job/removals';
import { counted, isSameName, listed } from '../../../shared/domain/words';

/** A cost that is not on the plan, such as a permit: an ordinary item with a typed count. */
export function addTypedCost(
  job: JobView,
  settings: Settings,
  {
    quantity,
    ...fields
  }: Pick<LineItem, 'name' | 'tradeId' | 'unit' | 'unitCost'> & {
    quantity: number;
  },
): ChangeSet {
  const item = newLineItem(job, settings, { ...fields, kind: 'count' });
  return [
    added('lineItems', item),
    added('measurements', newTypedCount(item, quantity)),
  ];
}

/** Puts an item into the alternate of this name, which is made if the project has none. */
export function joinAlternate(
  { project }: JobView,
  item: LineItem,
  name: string,
): ChangeSet {
  const known = project.alternates.find(each => isSameName(each.name, name));
  const id = known?.id ?? newId();
  const joined = updated('lineItems', item, {
    alternate: { id, role: item.alternate?.role ?? 'add' },
  });
  return known
    ? [joined]
    : [
        updated('projects', project, {
          alternates: [...project.alternates, { id, name }],
        }),
        joined,
      ];
}

const MOST_NAMED = 6;

function named(items: readonly LineItem[]): string {
  const names = items.slice(0, MOST_NAMED).map(({ name }) => `“${name}”`);
  const more = items.length - names.length;
  return listed(more > 0 ? [...names, `${more} more`] : names);
}

/** Says what else deleting an item would take or change. */
export function whatGoesWith(job: JobView, item: LineItem): string {
  const going = itemsGoingWith(job, [item.id]);
  const ids = new Set(going.map(({ id }) => id));
  const followers = going.filter(({ id }) => id !== item.id);
  const staying = job.items.filter(
    ({ id, follows }) =>
      !ids.has(id) && follows.some(({ itemId }) => ids.has(itemId)),
  );
  const measurements = job.measurementsOf(item.id).length;
  return [
    measurements > 0
      ? `This also deletes its ${counted(measurements, 'measurement')}.`
      : 'It has no measurements.',
    followers.length > 0 &&
      `${counted(followers.length, 'item that follows it goes', 'items that follow it go')} too: ${named(followers)}.`,
    staying.length > 0 && `${named(staying)} will stop following it.`,
  ]
    .filter(Boolean)
    .join(' ');
}
