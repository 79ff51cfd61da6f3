import { GENERAL_TRADE, type LineItem } from '../../../shared/domain/entities';
import { isUnnamed } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import { followsItem } from '../../../shared/domain/job/soundness';
import { isUnpriced, type Line } from '../../../shared/domain/quantities/Line';
import type { Sources } from './addKit';
import { headsOf, isCopyOf, isMeasuredByHand, type Kit } from './Kit';
import { isNamedFor, namesakeOf } from './namesakes';

/** The project's items with measurements of their own, which a kit can use in place of its leaders. */
export const measuredLines = (job: JobView): Line[] =>
  job.lines.filter(
    ({ item }) => !item.isBudget && job.measurementsOf(item.id).length > 0,
  );

/** One item behind two leaders would reach their shared followers twice, so it leaves any other. */
export function withSource(
  sources: Sources,
  item: LineItem,
  leaderId: string | null,
): Sources {
  const rest = Object.fromEntries(
    Object.entries(sources).map(([id, items]) => [
      id,
      items.filter(other => other.id !== item.id),
    ]),
  );
  return leaderId === null
    ? rest
    : { ...rest, [leaderId]: [...(rest[leaderId] ?? []), item] };
}

/** Whether a kit may well be meant for an item: a floor kit counts transition strips, but a water heater is none. */
export function mayFit(item: LineItem, kit: Kit): boolean {
  const byHand = kit.items.filter(isMeasuredByHand);
  // One outline serves many trades, but a count is of one thing.
  const suitsAnyTrade =
    item.kind !== 'count' || item.tradeId === GENERAL_TRADE.id;
  return byHand.some(
    leader =>
      leader.kind === item.kind &&
      (isUnnamed(item) ||
        isNamedFor(item, leader) ||
        leader.tradeId === item.tradeId ||
        (leader === byHand[0] && suitsAnyTrade)),
  );
}

/**
 * What a kit is taken to be for: the item asked about, each unpriced one that is named for one of its lines
 * and the only measured one that fits. Once anything has a price, that one must still be unnamed.
 */
export function firstSources(
  job: JobView,
  kit: Kit,
  asked: LineItem | undefined,
): Sources {
  const byHand = kit.items.filter(isMeasuredByHand);
  const unpriced = measuredLines(job)
    .map(({ item }) => item)
    .filter(isUnpriced);
  const [only, ...more] = unpriced.filter(
    ({ kind }) => kind === byHand.at(0)?.kind,
  );
  // A length or an area may be named for its place, but a count's name says what it is.
  const isPlain =
    only &&
    more.length === 0 &&
    (isUnnamed(only) || (only.kind !== 'count' && job.items.every(isUnpriced)));
  const meant = asked ?? (isPlain ? only : undefined);
  return [...unpriced, ...(asked ? [asked] : [])].reduce<Sources>(
    (sources, item) => {
      const leaders = byHand.filter(({ kind }) => kind === item.kind);
      const leader =
        item === meant
          ? (leaders.find(line => isNamedFor(item, line)) ?? leaders.at(0))
          : item.steps.length === 0 && namesakeOf(item, kit, leaders);
      return leader ? withSource(sources, item, leader.id) : sources;
    },
    {},
  );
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
      headsOf(kit, item)
        .flatMap(({ id }) => sources[id] ?? [])
        .flatMap(source => costsOn(job, source))
        .some(cost => cost.name === item.name || isCopyOf(cost, item.id)),
    )
    .map(({ id }) => id);
}
