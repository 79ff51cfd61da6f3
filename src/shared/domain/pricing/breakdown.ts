import { GENERAL_TRADE, type Measurement, type Trade } from '../entities';
import { product, sum } from '../numbers/decimal';
import type { Line } from '../quantities/Line';
import {
  buildBid,
  isInBaseBid,
  taxableCost,
  type BidBuild,
  type Markups,
} from './bidBuild';

export const baseLines = (lines: readonly Line[]): Line[] =>
  lines.filter(line => isInBaseBid(line.item));

export const costOfLines = (lines: readonly Line[]): number =>
  sum(lines.map(line => line.extended ?? 0));

export const bidForLines = (
  lines: readonly Line[],
  markups: Markups,
): BidBuild =>
  buildBid(costOfLines(lines), sum(lines.map(taxableCost)), markups);

/** Profit as a percentage of the selling price. */
export const marginOf = ({ profit, sellingPrice }: BidBuild): number =>
  sellingPrice > 0 ? (100 * profit) / sellingPrice : 0;

interface TradeLines {
  readonly trade: Trade;
  readonly lines: readonly Line[];
}

/** In the trades' order. A line whose trade is unknown goes under General, so that none is left out. */
export function linesByTrade(
  lines: readonly Line[],
  trades: readonly Trade[],
): TradeLines[] {
  const groups = new Map(
    trades.map(trade => [trade.id, { trade, lines: [] as Line[] }]),
  );
  for (const line of lines) {
    (groups.get(line.item.tradeId) ?? groups.get(GENERAL_TRADE.id))?.lines.push(
      line,
    );
  }
  return [...groups.values()].filter(group => group.lines.length > 0);
}

interface CostMakeup {
  readonly material: number;
  readonly labour: number;
  readonly equipment: number;
  /** The cost of items priced as one figure, and how many they are. */
  readonly unsplit: number;
  readonly unsplitItems: number;
  readonly hours: number;
}

export function costMakeup(lines: readonly Line[]): CostMakeup {
  const split = lines.flatMap(({ item: { costParts }, quantity, extended }) =>
    costParts && extended !== null ? { ...costParts, quantity } : [],
  );
  const total = (perUnit: (parts: (typeof split)[number]) => number) =>
    sum(split.map(parts => product(parts.quantity, perUnit(parts))));
  const unsplit = lines.filter(line => line.extended && !line.item.costParts);
  return {
    material: total(parts => parts.material),
    labour: total(parts => parts.labourHours * parts.labourRate),
    equipment: total(parts => parts.equipment),
    unsplit: costOfLines(unsplit),
    unsplitItems: unsplit.length,
    hours: total(parts => parts.labourHours),
  };
}

interface LocationBid {
  /** Null gathers the measurements that have none, and comes last. */
  readonly location: string | null;
  readonly bid: BidBuild;
}

/** A named area is a room, and so a location of its own. Whatever has its name, in any case, and no other location, is in it. */
function locatorFor(lines: readonly Line[]) {
  const keyOf = (name: string) => name.trim().toLowerCase();
  const places = new Map<string, string>();
  for (const { source } of lines.filter(({ item }) => !item.isBudget)) {
    for (const { measurement } of source.pieces) {
      const { location, kind, name } = measurement;
      const place = location || (kind === 'area' && name.trim());
      if (place && (location || !places.has(keyOf(place)))) {
        places.set(keyOf(place), place);
      }
    }
  }
  return ({ location, name }: Measurement) =>
    location || (places.get(keyOf(name)) ?? null);
}

/** Each location takes its measured share of every item, so waste and whole packs are spread and the locations add up to the bid. */
export function bidByLocation(
  lines: readonly Line[],
  markups: Markups,
): LocationBid[] {
  const locationOf = locatorFor(lines);
  const places = new Map<string | null, { cost: number[]; taxed: number[] }>();
  for (const line of lines) {
    const sizes = new Map<string | null, number>();
    for (const { measurement, size, repeats } of line.result.pieces) {
      const location = locationOf(measurement);
      if (size > 0 && line.extended !== null) {
        sizes.set(location, (sizes.get(location) ?? 0) + size * repeats);
      }
    }
    sizes.forEach((size, location) => {
      const share = size / line.result.total;
      const place = places.get(location) ?? { cost: [], taxed: [] };
      place.cost.push((line.extended ?? 0) * share);
      place.taxed.push(taxableCost(line) * share);
      places.set(location, place);
    });
  }
  return [...places]
    .sort(([a], [b]) =>
      a === null || b === null
        ? Number(a === null) - Number(b === null)
        : a.localeCompare(b, undefined, { numeric: true }),
    )
    .map(([location, { cost, taxed }]) => ({
      location,
      bid: buildBid(sum(cost), sum(taxed), markups),
    }));
}
