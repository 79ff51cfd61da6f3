import type { CostParts, LineItem } from '../entities';
import { product, sum } from '../numbers/decimal';
import { amountIn } from '../units/units';

export const costOfParts = (parts: CostParts): number =>
  sum([
    parts.material,
    product(parts.labourHours, parts.labourRate),
    parts.equipment,
  ]);

type Pricing = Pick<LineItem, 'unitCost' | 'costParts' | 'isStartingPrice'>;

export const pricedByParts = (costParts: CostParts): Pricing => ({
  unitCost: costOfParts(costParts),
  costParts,
  isStartingPrice: false,
});

/** A price typed over the calculator's drops its parts, which would no longer add up. */
export const pricedAt = (unitCost: number | null): Pricing => ({
  unitCost,
  costParts: null,
  isStartingPrice: false,
});

/** The same price in another unit of the same dimension, so that the item's cost holds. */
export function inAnotherUnit<
  T extends Pick<LineItem, 'unit' | 'unitCost' | 'costParts'>,
>(item: T, unit: string): T {
  const factor = amountIn({ value: 1, unit }, item.unit);
  const convert = (price: number) => {
    // A price that has been there and back is 2 again, not 2.0000000000000004.
    const short = Number((price * factor).toPrecision(10));
    return Math.abs(short - price * factor) <= short * 1e-15
      ? short
      : price * factor;
  };
  const parts = item.costParts;
  return {
    ...item,
    unit,
    unitCost: item.unitCost === null ? null : convert(item.unitCost),
    costParts: parts && {
      material: convert(parts.material),
      labourHours: convert(parts.labourHours),
      labourRate: parts.labourRate,
      equipment: convert(parts.equipment),
    },
  };
}
