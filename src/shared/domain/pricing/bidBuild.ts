import type { LineItem, Project } from '../entities';
import { percentOf, product, sum } from '../numbers/decimal';
import type { Line } from '../quantities/Line';

/** Nothing in it is rounded. */
export interface BidBuild {
  readonly subtotal: number;
  readonly materialTax: number;
  readonly contingencyBase: number;
  readonly contingency: number;
  readonly overheadBase: number;
  readonly overhead: number;
  readonly profitBase: number;
  readonly profit: number;
  /** Before any tax on the selling price. */
  readonly sellingPrice: number;
  readonly priceTax: number;
  readonly total: number;
}

export type Markups = Pick<
  Project,
  'contingencyPct' | 'overheadPct' | 'profitPct' | 'tax'
>;

export const isInBaseBid = (item: LineItem): boolean =>
  item.alternate?.role !== 'add';

/** What a tax on materials applies to. With no material share given, all of the cost is taxed rather than none. */
export function taxableCost({ item, quantity, extended }: Line): number {
  return extended !== null && item.costParts
    ? product(quantity, item.costParts.material)
    : (extended ?? 0);
}

/** Marks up a cost: the whole bid's, or that of a trade, a location or an alternate. */
export function buildBid(
  subtotal: number,
  taxable: number,
  { tax, ...pct }: Markups,
): BidBuild {
  const materialTax = tax?.on === 'materials' ? percentOf(taxable, tax.pct) : 0;
  const contingencyBase = sum([subtotal, materialTax]);
  const contingency = percentOf(contingencyBase, pct.contingencyPct);
  const overheadBase = sum([contingencyBase, contingency]);
  const overhead = percentOf(overheadBase, pct.overheadPct);
  const profitBase = sum([overheadBase, overhead]);
  const profit = percentOf(profitBase, pct.profitPct);
  const sellingPrice = sum([profitBase, profit]);
  const priceTax = tax?.on === 'price' ? percentOf(sellingPrice, tax.pct) : 0;
  const total = sum([sellingPrice, priceTax]);
  return {
    subtotal,
    materialTax,
    contingencyBase,
    contingency,
    overheadBase,
    overhead,
    profitBase,
    profit,
    sellingPrice,
    priceTax,
    total,
  };
}
