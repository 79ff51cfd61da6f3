import type { Follow, LineItem } from '../entities';
import { listed } from '../words';
import type { JobView } from './Job';

export interface PlacedItem {
  readonly item: LineItem;
  /** How many leaders it stands under. */
  readonly depth: number;
}

function byLeader(
  items: readonly LineItem[],
  leadersOf: (item: LineItem) => readonly Follow[],
): Map<string, LineItem[]> {
  const followers = new Map<string, LineItem[]>();
  for (const item of items) {
    for (const { itemId } of leadersOf(item)) {
      const group = followers.get(itemId) ?? [];
      followers.set(itemId, group);
      group.push(item);
    }
  }
  return followers;
}

/** The same items, with each follower under the first of its leaders that is among them. */
export function underLeaders(items: readonly LineItem[]): PlacedItem[] {
  const ids = new Set(items.map(item => item.id));
  const firstLeader = (item: LineItem) =>
    item.follows.filter(({ itemId }) => ids.has(itemId)).slice(0, 1);
  const followers = byLeader(items, firstLeader);
  const placed = new Map<string, PlacedItem>();
  const place = (item: LineItem, depth: number) => {
    if (!placed.has(item.id)) {
      placed.set(item.id, { item, depth });
      followers.get(item.id)?.forEach(next => place(next, depth + 1));
    }
  };
  items.forEach(item => firstLeader(item).length === 0 && place(item, 0));
  // A damaged file could hold a circle, and its items must still be listed.
  items.forEach(item => place(item, 0));
  return [...placed.values()];
}

/** Every item that follows this one, directly or through others for which `passesOn` holds. */
export function followersOf(
  job: Pick<JobView, 'items'>,
  leader: LineItem,
  passesOn: (item: LineItem) => boolean = () => true,
): LineItem[] {
  const followers = byLeader(job.items, item => item.follows);
  const found = new Set([leader]);
  // A Set's loop also visits what is added during it.
  found.forEach(
    item =>
      passesOn(item) &&
      followers.get(item.id)?.forEach(next => found.add(next)),
  );
  return [...found].slice(1);
}

const TAKEN: Record<Follow['takes'], string> = {
  measured: '',
  converted: '',
  perimeter: ' perimeter',
  base: ' perimeter less doors',
  count: ' count',
};

const MOST_NAMED = 3;

/** "from Vinyl plank and Tile perimeter", or '' for an item that follows nothing. */
export function followsText(
  job: Pick<JobView, 'item'>,
  { follows }: Pick<LineItem, 'follows'>,
): string {
  const named = follows.slice(0, MOST_NAMED);
  const parts = named.map(
    ({ itemId, takes }, i) =>
      (job.item(itemId)?.name ?? 'a deleted item') +
      (named[i + 1]?.takes === takes ? '' : TAKEN[takes]),
  );
  const more = follows.length - named.length;
  return parts.length === 0
    ? ''
    : `from ${listed(more > 0 ? [...parts, `${more} more`] : parts)}`;
}
