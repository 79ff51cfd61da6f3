import type { Kind, LineItem } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { unitOf } from '../../../shared/domain/units/units';

/** Whether shapes can be drawn for it. A follower takes its leader's, and would count its own on top. */
export const takesShapes = (item: LineItem): boolean =>
  !item.isBudget && item.follows.length === 0;

/** A permit or a week's hire is counted, but never on a plan. */
function isOffPlan({ unit, steps }: LineItem): boolean {
  const { dimension, whole } = unitOf(unit);
  return dimension === 'count' && !whole && steps.length === 0;
}

/** The chosen item, or else the one of this kind that was last made or measured. */
export function itemFor(
  job: JobView,
  kind: Kind,
  chosenId: string | undefined,
): LineItem | undefined {
  const chosen = chosenId ? job.item(chosenId) : undefined;
  if (chosen?.kind === kind) {
    return chosen;
  }
  let latest: { item?: LineItem; id: string } = { id: '' };
  for (const item of job.items) {
    if (item.kind === kind && takesShapes(item) && !isOffPlan(item)) {
      // Ids sort in the order they were made.
      const id = job.measurementsOf(item.id).at(-1)?.id ?? item.id;
      latest = id > latest.id ? { item, id } : latest;
    }
  }
  return latest.item;
}

/** The item to draw for, to give this one its quantity: itself, or the leader at the head of its assembly. */
export function leaderToMeasure(job: JobView, item: LineItem): LineItem {
  const chain = new Set([item]);
  // A Set's loop also visits what is added during it.
  chain.forEach(({ follows }) =>
    chain.add(job.item(follows.at(0)?.itemId ?? '') ?? item),
  );
  return [...chain].at(-1) ?? item;
}
