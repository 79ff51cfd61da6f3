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

/** Nobody is sold 33.75 sheets, so a part of a pack is given as the size that it covers. */
function netQuantity({ item, measured, source, conversions }: Line): Amount {
  const own = { value: measured, unit: item.unit };
  const earlier = [source, ...conversions]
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
        group.lines.map(line => ({
          name: line.item.name,
          group: group.trade.name,
          quantity: netQuantity(line),
          price: priceOf([line]),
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
