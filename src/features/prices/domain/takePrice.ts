import type { LineItem, Price } from '../../../shared/domain/entities';
import { settle } from '../../../shared/domain/numbers/decimal';
import {
  pricedAt,
  pricedByParts,
} from '../../../shared/domain/pricing/unitCost';
import {
  amountIn,
  isKnownUnit,
  unitOf,
  type Amount,
} from '../../../shared/domain/units/units';

/** A line item, or a kit's template for one. */
export type Priceable = Pick<
  LineItem,
  'unit' | 'steps' | 'unitCost' | 'costParts' | 'isStartingPrice' | 'priceId'
>;

/** Sheets, boxes and hours all count in ones, but are not the same thing. */
function ratio(a: Amount | undefined, b: Amount | null): number | null {
  if (!a || !b) {
    return null;
  }
  const { dimension } = unitOf(a.unit);
  return a.unit === b.unit ||
    (dimension !== 'count' && dimension === unitOf(b.unit).dimension)
    ? amountIn(a, b.unit) / b.value
    : null;
}

/** What one of an item's packs covers, by its own conversion. */
export const coverageOf = ({ steps, unit }: Priceable): Amount | undefined =>
  steps
    .flatMap(step =>
      step.type === 'coverage' && step.unit === unit ? step.covers : [],
    )
    .at(-1);

/** How many of the price's unit make one of the item's; null if nothing says. */
export function unitsNeeded(
  item: Priceable,
  { unit, covers }: Pick<Price, 'unit' | 'covers'>,
): number | null {
  const [wanted, sold] = [item.unit, unit].map(of => ({ value: 1, unit: of }));
  const coverage = coverageOf(item);
  const bySize = ratio(coverage, covers);
  // One sheet need not be the size of another, but a gallon is a gallon.
  return (
    (unitOf(item.unit).dimension === 'count' ? bySize : null) ??
    ratio(wanted, sold) ??
    ratio(wanted, covers) ??
    ratio(coverage, sold) ??
    bySize
  );
}

/** What a carton covers belongs to the product. What a cubic yard covers depends on the job, so that is the item's conversion. */
export const isPack = (unit: string): boolean =>
  !isKnownUnit(unit) || unitOf(unit).whole === true;

/** One figure that may hold labour, which a material price must not wipe out. */
export const isLump = ({ unitCost, costParts }: Priceable): boolean =>
  Boolean(unitCost) && !costParts;

export type Obstacle = 'unit' | 'lump';

const NO_PARTS = { material: 0, labourHours: 0, labourRate: 0, equipment: 0 };

/** Conversion there and back leaves noise, which is no change of price. */
const unlessSame = (old: number | null, next: number) =>
  old !== null && Math.abs(old - next) <= next * 1e-11 ? old : next;

/** The item linked to a price and priced by it. `rate` is the item's currency for one of the price's. */
export function takePrice<T extends Priceable>(
  item: T,
  price: Price,
  rate: number,
): T | Obstacle {
  const needed = unitsNeeded(item, price);
  if (needed === null) {
    return 'unit';
  }
  const cost = settle(price.amount * needed * rate);
  const linked = { ...item, priceId: price.id, isStartingPrice: false };
  if (price.basis === 'installed') {
    return unlessSame(item.unitCost, cost) === item.unitCost
      ? linked
      : { ...linked, ...pricedAt(cost) };
  }
  if (isLump(item)) {
    return 'lump';
  }
  const parts = item.costParts ?? NO_PARTS;
  return {
    ...linked,
    ...pricedByParts({ ...parts, material: unlessSame(parts.material, cost) }),
  };
}

/** A lump unit cost as parts, given the labour in it. The material is left for a price to fill. */
export const withLabour = <T extends Priceable>(
  item: T,
  labour: number,
  labourRate: number,
): T => ({
  ...item,
  ...pricedByParts({
    ...NO_PARTS,
    labourRate,
    labourHours: labour && labour / labourRate,
  }),
});
