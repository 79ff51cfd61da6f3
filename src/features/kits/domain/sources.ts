import type { LineItem } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { followsItem } from '../../../shared/domain/job/soundness';
import { isUnpriced, type Line } from '../../../shared/domain/quantities/Line';
import type { Sources } from './addKit';
import { headsOf, isCopyOf, isMeasuredByHand, type Kit } from './Kit';

/** The project's items with measurements of their own, which a kit can use in place of its leaders. */
export const measuredLines = (job: JobView): Line[] =>
  job.lines.filter(
    ({ item }) => !item.isBudget && job.measurementsOf(item.id).length > 0,
  );

/** What a kit is taken to be for: the item asked about or, while nothing has a price, the only measured one that fits. */
export function firstSources(
  job: JobView,
  kit: Kit,
  asked: LineItem | undefined,
): Sources {
  const leaders = kit.items.filter(isMeasuredByHand);
  const fitting = job.items.every(isUnpriced)
    ? measuredLines(job).filter(({ item }) => item.kind === leaders.at(0)?.kind)
    : [];
  const source = asked ?? (fitting.length === 1 ? fitting[0].item : undefined);
  const leader = leaders.find(({ kind }) => kind === source?.kind);
  return leader ? { [leader.id]: source } : {};
}

/** The costs that an item's measurements already carry, also where it has them from a leader. */
export const costsOn = (job: JobView, source: LineItem): LineItem[] =>
  job.items.filter(
    item =>
      item.unitCost !== null &&
      !item.measureOnly &&
      (item.id === source.id ||
        followsItem(job, item.id, source.id) ||
        source.follows.some(
          ({ itemId }) =>
            item.id !== itemId && followsItem(job, item.id, itemId),
        )),
  );

/** The ids of the kit's items that would price the same measurements a second time. */
export function doubledItems(
  job: JobView,
  kit: Kit,
  sources: Sources,
): string[] {
  return kit.items
    .filter(item =>
      headsOf(kit, item).some(({ id }) => {
        const source = sources[id];
        return (
          source &&
          costsOn(job, source).some(
            cost => cost.name === item.name || isCopyOf(cost, item.id),
          )
        );
      }),
    )
    .map(({ id }) => id);
}
