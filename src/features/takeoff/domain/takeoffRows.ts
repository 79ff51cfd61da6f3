import {
  GENERAL_TRADE,
  type LineItem,
  type Trade,
} from '../../../shared/domain/entities';
import { underLeaders } from '../../../shared/domain/job/followers';
import { searchable, seeking } from '../../../shared/domain/search';

interface TradeGroup {
  readonly trade: Trade;
  readonly items: readonly LineItem[];
}

export type TakeoffRow = Readonly<
  | { type: 'trade'; trade: Trade; shown: number; all: number }
  | { type: 'item'; itemId: string; depth: number; isLast: boolean }
>;

/** The trades that have items, in their own order. */
export function groupByTrade(
  items: readonly LineItem[],
  trades: readonly Trade[],
): TradeGroup[] {
  const groups = new Map(
    trades.map(trade => [trade.id, { trade, items: [] as LineItem[] }]),
  );
  items.forEach(item =>
    (groups.get(item.tradeId) ?? groups.get(GENERAL_TRADE.id))?.items.push(
      item,
    ),
  );
  return [...groups.values()].filter(group => group.items.length > 0);
}

const searchTexts = new WeakMap<LineItem, string>();

function searchTextOf(item: LineItem): string {
  const text =
    searchTexts.get(item) ?? searchable(`${item.name}\n${item.notes}`);
  searchTexts.set(item, text);
  return text;
}

/** The items whose name or notes hold every word of the search. */
export function itemsMatching(
  items: readonly LineItem[],
  search: string,
): readonly LineItem[] {
  const isSought = seeking(search);
  return search ? items.filter(item => isSought(searchTextOf(item))) : items;
}

/** The matching items in any of the trades (or in all, if none is given), under their headings. */
export function takeoffRows(
  groups: readonly TradeGroup[],
  search: string,
  tradeIds: readonly string[],
): TakeoffRow[] {
  return groups
    .filter(({ trade }) => tradeIds.length === 0 || tradeIds.includes(trade.id))
    .flatMap(({ trade, items }): TakeoffRow[] => {
      const found = itemsMatching(items, search);
      const rows = underLeaders(found).map(
        ({ item, depth }, index): TakeoffRow => ({
          type: 'item',
          itemId: item.id,
          depth,
          isLast: index === found.length - 1,
        }),
      );
      return rows.length === 0
        ? []
        : [
            { type: 'trade', trade, shown: rows.length, all: items.length },
            ...rows,
          ];
    });
}
