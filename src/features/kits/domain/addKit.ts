import {
  GENERAL_TRADE,
  newId,
  newLineItem,
  newMeasurement,
  type Follow,
  type LineItem,
} from '../../../shared/domain/entities';
import {
  added,
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import { isUnnamed } from '../../../shared/domain/job/itemNames';
import { followersOf } from '../../../shared/domain/job/followers';
import type { JobView } from '../../../shared/domain/job/Job';
import { floorsServed, isRoomPart } from '../../../shared/domain/job/roomParts';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import {
  headsOf,
  isCopyOf,
  isMeasuredByHand,
  type Kit,
  type KitItem,
} from './Kit';

/** The project's items whose measurements stand in for a kit's leaders, by the leader's id. */
export type Sources = Readonly<Record<string, LineItem | undefined>>;

export interface Addition {
  readonly changes: ChangeSet;
  readonly items: readonly LineItem[];
  /** What the user measures next, unless the kit already has its quantities. */
  readonly toMeasure: LineItem | undefined;
}

export const isInJob = (job: JobView, kit: Kit): boolean =>
  job.items.some(item => kit.items.some(({ id }) => isCopyOf(item, id)));

/** The kit now prices it, so it is no longer "unpriced", and it takes the kit's name and trade if it had none. */
const carrying = (source: LineItem, leader: KitItem, name: string) =>
  updated('lineItems', source, {
    name: isUnnamed(source) ? name : source.name,
    measureOnly: true,
    wastePct: 0,
    tradeId:
      source.tradeId === GENERAL_TRADE.id ? leader.tradeId : source.tradeId,
  });

/** A typed room's baseboard, walls or ceiling that the user has put no work into. */
const isUntouchedPart = (job: JobView, item: LineItem) =>
  isRoomPart(item) &&
  isUnpriced(item) &&
  !item.notes &&
  !item.alternate &&
  item.steps.every(({ type }) => type === 'height') &&
  job.measurementsOf(item.id).length === 0 &&
  followersOf(job, item).length === 0;

/** Such a part lets go of the floors where the kit does its job, or it would ask to be priced a second time. */
function givingWay(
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

/** Two items of one name could not be told apart when choosing what to measure. */
function unusedName(job: JobView, name: string): string {
  const taken = new Set(job.items.map(item => item.name));
  let unused = name;
  for (let copy = 2; taken.has(unused); copy++) {
    unused = `${name} ${copy}`;
  }
  return unused;
}

/** Copies a kit, already answered, priced and ticked, into the project. */
export function addKit(
  job: JobView,
  kit: Kit,
  sources: Sources = {},
): Addition {
  const isReplaced = (item: KitItem) =>
    sources[item.id] && item.measureOnly && item.steps.length === 0;
  const copied = kit.items.filter(item => !isReplaced(item));
  const ids = Object.fromEntries(copied.map(({ id }) => [id, newId()]));
  const relinked = ({ itemId, takes }: Follow): Follow => {
    const source = itemId in ids ? undefined : sources[itemId];
    // The leader it replaces had no conversion, so the source's own must not reach the followers.
    return source
      ? { itemId: source.id, takes: takes === 'converted' ? 'measured' : takes }
      : { itemId: ids[itemId], takes };
  };

  const copies = copied.map((template, index) => {
    const { quantity, ...fields } = template;
    const source = sources[template.id];
    const item = newLineItem(job, template, {
      ...fields,
      id: ids[template.id],
      name: isMeasuredByHand(template)
        ? unusedName(job, template.name)
        : template.name,
      sortOrder: job.nextItemOrder + index,
      follows: source
        ? [{ itemId: source.id, takes: 'measured' }]
        : template.follows.map(relinked),
      alternate: sources[headsOf(kit, template)[0].id]?.alternate ?? null,
    });
    return { template, item, quantity };
  });

  const items = copies.map(({ item }) => item);
  const sourceIds = Object.values(sources).map(source => source?.id);

  return {
    items,
    toMeasure: kit.items.some(({ id }) => sources[id])
      ? undefined
      : copies.find(({ template }) => isMeasuredByHand(template))?.item,
    changes: [
      ...kit.items.flatMap((leader, index) => {
        const source = sources[leader.id];
        const name = index === 0 ? kit.name : `${kit.name}: ${leader.name}`;
        return source && isUnpriced(source)
          ? [carrying(source, leader, unusedName(job, name))]
          : [];
      }),
      ...job.items
        .filter(
          item => isUntouchedPart(job, item) && !sourceIds.includes(item.id),
        )
        .flatMap(part => givingWay(job, part, items)),
      ...items.map(item => added('lineItems', item)),
      ...copies.flatMap(({ item, quantity }) =>
        quantity === null
          ? []
          : added(
              'measurements',
              newMeasurement(item, {
                sheetId: null,
                typed: {
                  type: 'amount',
                  amount: { value: quantity, unit: 'EA' },
                },
              }),
            ),
      ),
    ],
  };
}
