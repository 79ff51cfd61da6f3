import type { LineItem } from '../../../shared/domain/entities';
import { pricedAt } from '../../../shared/domain/pricing/unitCost';

type Linked = Pick<LineItem, 'id' | 'follows' | 'measureOnly'>;

/** Those with a tick of their own. The rest only carry measurements, and come when a follower needs them. */
export function tickable<T extends Linked>(items: readonly T[]): T[] {
  const followed = new Set(
    items.flatMap(item => item.follows.map(follow => follow.itemId)),
  );
  return items.filter(item => !item.measureOnly || !followed.has(item.id));
}

/**
 * The ticked items, and the leaders they need. An unticked leader stays, without its cost, for as long
 * as a follower would otherwise have nothing to follow.
 */
export function withoutUnticked<T extends Linked>(
  items: readonly T[],
  unticked: ReadonlySet<string>,
): T[] {
  const byId = new Map(items.map(item => [item.id, item]));
  const ticked = new Set(
    tickable(items)
      .map(({ id }) => id)
      .filter(id => !unticked.has(id)),
  );
  const staying = new Set(ticked);
  // A Set's loop also visits what is added during it.
  staying.forEach(id => {
    const leaderIds = byId.get(id)?.follows.map(follow => follow.itemId) ?? [];
    const hasTickedLeader = leaderIds.some(leaderId => ticked.has(leaderId));
    leaderIds
      .filter(leaderId => !hasTickedLeader || !unticked.has(leaderId))
      .forEach(leaderId => staying.add(leaderId));
  });
  return items
    .filter(({ id }) => staying.has(id))
    .map(item => ({
      ...item,
      follows: item.follows.filter(({ itemId }) => staying.has(itemId)),
      ...(unticked.has(item.id) && {
        ...pricedAt(null),
        priceId: null,
        wastePct: 0,
        measureOnly: true,
      }),
    }));
}
