import { roundTo, sum } from '../../../../shared/domain/numbers/decimal';
import {
  baseLines,
  bidByLocation,
  bidForLines,
  linesByTrade,
} from '../../../../shared/domain/pricing/breakdown';
import { spreadCents } from '../../../../shared/domain/pricing/cents';
import {
  isUnpriced,
  type Line,
} from '../../../../shared/domain/quantities/Line';
import {
  fromBase,
  unitOf,
  type Amount,
} from '../../../../shared/domain/units/units';
import type { Estimate } from '../Estimate';
import type { Wording } from './wording';

interface ClientPrice {
  readonly name: string;
  /** The trade that an item is listed under. */
  readonly group?: string;
  /** Net: before waste. */
  readonly quantity?: Amount;
  readonly price: number;
}

/** All in whole cents: the rows add up to `beforeTax`, and that and `tax` to `total`. */
interface ClientPrices {
  readonly rows: readonly ClientPrice[];
  readonly beforeTax: number;
  readonly tax: number;
  readonly total: number;
}

type Figures = Pick<Estimate, 'project' | 'lines' | 'trades' | 'bid'>;

/** Work that the client is told about: it has a quantity, and is more than a measurement. */
export const isOffered = ({ item, quantity }: Line): boolean =>
  quantity > 0 && !item.measureOnly;

export const awaitsPrice = (line: Line): boolean =>
  isOffered(line) && isUnpriced(line.item);

/** Nobody is sold 33.75 sheets, so a part of a pack is given as the size that it covers. Coats do not make that larger. */
function netQuantity({ item, measured, source, conversions }: Line): Amount {
  const own = { value: measured, unit: item.unit };
  const sizes = conversions.filter(
    ({ step, unit }) =>
      step.type !== 'times' || unitOf(unit).dimension !== 'area',
  );
  const earlier = [source, ...sizes]
    .map(({ total, unit }) => ({ value: fromBase(total, unit), unit }))
    .reverse();
  return (
    [own, ...earlier].find(
      ({ value, unit }) =>
        value > 0 &&
        (!unitOf(unit).whole || Number.isInteger(roundTo(value, 6))),
    ) ?? own
  );
}

/** Two kits can bring the same item, which listed twice would look billed twice. */
function likeItems(lines: readonly Line[]) {
  const groups = new Map<
    string,
    { name: string; quantity: Amount; members: Line[] }
  >();
  for (const line of lines) {
    const { name } = line.item;
    const { value, unit } = netQuantity(line);
    const like = groups.get(`${name}\n${unit}`);
    groups.set(`${name}\n${unit}`, {
      name,
      quantity: { value: value + (like?.quantity.value ?? 0), unit },
      members: [...(like?.members ?? []), line],
    });
  }
  return [...groups.values()];
}

function exactShares(
  { project, lines, trades }: Figures,
  by: Wording['pricesBy'],
): ClientPrice[] {
  const priced = baseLines(lines).filter(
    line => isOffered(line) && !awaitsPrice(line),
  );
  const priceOf = (some: readonly Line[]) =>
    bidForLines(some, project).sellingPrice;
  switch (by) {
    case 'sum':
      return priced.length > 0
        ? [{ name: 'The work described', price: priceOf(priced) }]
        : [];
    case 'trade':
      return linesByTrade(priced, trades).map(group => ({
        name: group.trade.name,
        price: priceOf(group.lines),
      }));
    case 'location':
      return bidByLocation(baseLines(lines), project).map(
        ({ location, bid }, index) => ({
          name: location ?? (index > 0 ? 'Other work' : 'The work described'),
          price: bid.sellingPrice,
        }),
      );
    case 'item':
      return linesByTrade(priced, trades).flatMap(group =>
        likeItems(group.lines).map(({ members, ...item }) => ({
          ...item,
          group: group.trade.name,
          price: priceOf(members),
        })),
      );
  }
}

/** Prices with the markups, and any tax on materials, spread into them. */
export function clientPrices(
  figures: Figures,
  by: Wording['pricesBy'],
): ClientPrices {
  const total = roundTo(figures.bid.total, 2);
  const tax = roundTo(figures.bid.priceTax, 2);
  const beforeTax = sum([total, -tax]);
  const shares = exactShares(figures, by);
  const prices = spreadCents(
    shares.map(share => share.price),
    beforeTax,
  );
  return {
    rows: shares.map((share, index) => ({ ...share, price: prices[index] })),
    beforeTax,
    tax,
    total,
  };
}
