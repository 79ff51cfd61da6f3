import type { Amount } from '../units/units';

/** An entry of the price book, kept across projects. */
export interface Price {
  readonly id: string;
  readonly code: string | null;
  readonly section: string | null;
  readonly name: string;
  /** One of our units, or the supplier's own label. */
  readonly unit: string;
  /** What one `unit` comes to: 23.5 SF for a carton, or 1 L for a label mapped to litres. */
  readonly covers: Amount | null;
  /** Per one `unit`. */
  readonly amount: number;
  readonly currency: string;
  readonly basis: 'material' | 'installed';
  readonly updatedAt: string;
}

/** A kit item's link to a price, remembered for the next job. Its `id` is the kit item's. */
export interface PriceLink {
  readonly id: string;
  readonly priceId: string;
}
