import {
  GENERAL_TRADE,
  newId,
  newLineItem,
  newTypedCount,
  type Follow,
  type LineItem,
} from '../../../shared/domain/entities';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import { firstFreeName, isUnnamed } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { isSameName } from '../../../shared/domain/words';
import { givingWay, isUntouchedPart } from './givingWay';
import {
  headsOf,
  isCopyOf,
  isMeasuredByHand,
  type Kit,
  type KitItem,
} from './Kit';
import { isNamedFor } from './namesakes';

/** The project's items whose measurements stand in for a kit's leaders, by the leader's id. */
export type Sources = Readonly<Record<string, readonly LineItem[]>>;

export interface Addition {
  readonly changes: ChangeSet;
  /** What the user measures next, unless the kit already has its quantities. */
  readonly toMeasure: LineItem | undefined;
}

export const isInJob = (job: JobView, kit: Kit): boolean =>
  job.items.some(item => kit.items.some(({ id }) => isCopyOf(item, id)));

/** Whether one row can be both. "Bedrooms" cannot be the carpet too, or the bid would no longer say what is laid. */
const canBecome = (source: LineItem, line: KitItem) =>
  isUnpriced(source) &&
  source.steps.length + source.follows.length === 0 &&
  (line.measureOnly ||
    source.kind === 'count' ||
    isUnnamed(source) ||
    isNamedFor(source, line));

/** What stands for a kit's line in the project: the sources that become it, and a copy unless they leave it nothing to do. */
function placeOf(line: KitItem, sources: readonly LineItem[] = []) {
  const followed = sources.filter(source => !canBecome(source, line));
  const isNeeded =
    sources.length === 0 ||
    (followed.length > 0 && (!line.measureOnly || line.steps.length > 0));
  return {
    adopted: sources.filter(source => canBecome(source, line)),
    followed,
    copyIds: isNeeded ? [newId()] : [],
  };
}

/** Two items of one name could not be told apart when choosing what to measure. */
function freeNames(job: JobView): (name: string) => string {
  const named: { name: string }[] = [...job.items];
  return wanted => {
    const name = firstFreeName(named, n =>
      n === 1 ? wanted : `${wanted} (${n})`,
    );
    named.push({ name });
    return name;
  };
}

const ownTrade = (source: LineItem, line: KitItem) =>
  source.tradeId === GENERAL_TRADE.id ? line.tradeId : source.tradeId;

/** What an item keeps as it becomes a kit's line. Where its name no longer says what is priced, its notes do. */
function keptBy(source: LineItem, line: KitItem): Partial<LineItem> {
  const isNameLost =
    !line.measureOnly &&
    !isUnnamed(source) &&
    !isSameName(source.name, line.name);
  return {
    id: source.id,
    tradeId: line.measureOnly ? ownTrade(source, line) : line.tradeId,
    notes: [source.notes, isNameLost && `Priced as “${line.name}”.`, line.notes]
      .filter(Boolean)
      .join('\n'),
  };
}

/** A follower of base-bid work stays in the base bid, or that work would be left out of the total. */
const sharedAlternate = ([first, ...rest]: readonly LineItem[]) =>
  first &&
  rest.every(
    ({ alternate }) =>
      alternate?.id === first.alternate?.id &&
      alternate?.role === first.alternate?.role,
  )
    ? first.alternate
    : null;

/** Copies a kit, already answered, priced and ticked, into the project. */
export function addKit(
  job: JobView,
  kit: Kit,
  sources: Sources = {},
): Addition {
  const freeName = freeNames(job);
  const places = Object.fromEntries(
    kit.items.map(line => [line.id, placeOf(line, sources[line.id])]),
  );
  const relinked = ({ itemId: lineId, takes }: Follow): Follow[] => {
    const { adopted, followed, copyIds } = places[lineId];
    return [
      ...[...adopted.map(({ id }) => id), ...copyIds].map(itemId => ({
        itemId,
        takes,
      })),
      // The line that they replace had no conversion, so their own must not reach its followers.
      ...(copyIds.length > 0 ? [] : followed).map(({ id }) => ({
        itemId: id,
        takes: takes === 'converted' ? 'measured' : takes,
      })),
    ];
  };

  const changes: ChangeSet[number][] = [];
  const copies: LineItem[] = [];
  let toMeasure: LineItem | undefined;
  for (const line of kit.items) {
    const { quantity, ...fields } = line;
    const { adopted, followed, copyIds } = places[line.id];
    for (const source of adopted) {
      const name = isUnnamed(source) ? freeName(line.name) : source.name;
      changes.push(
        updated('lineItems', source, {
          ...fields,
          ...keptBy(source, line),
          name,
        }),
      );
    }
    for (const source of followed.filter(isUnpriced)) {
      // The kit now prices it, so it is no longer "unpriced".
      changes.push(
        updated('lineItems', source, {
          measureOnly: true,
          wastePct: 0,
          tradeId: ownTrade(source, line),
        }),
      );
    }
    for (const id of copyIds) {
      const copy = newLineItem(job, line, {
        ...fields,
        id,
        name: isMeasuredByHand(line) ? freeName(line.name) : line.name,
        sortOrder: job.nextItemOrder + copies.length,
        follows: [
          ...followed.map(source => ({
            itemId: source.id,
            takes: 'measured' as const,
          })),
          ...line.follows.flatMap(relinked),
        ],
        alternate: sharedAlternate(
          headsOf(kit, line).flatMap(head => sources[head.id] ?? []),
        ),
      });
      copies.push(copy);
      changes.push(added('lineItems', copy));
      if (quantity !== null) {
        changes.push(added('measurements', newTypedCount(copy, quantity)));
      } else if (copy.follows.length === 0) {
        toMeasure ??= copy;
      }
    }
  }

  const used = kit.items.flatMap(line => sources[line.id] ?? []);
  return {
    toMeasure: used.length > 0 ? undefined : toMeasure,
    changes: [
      ...changes,
      ...job.items
        .filter(
          item =>
            isUntouchedPart(job, item) &&
            !used.some(({ id }) => id === item.id),
        )
        .flatMap(part => givingWay(job, part, copies)),
    ],
  };
}
