import type { Measurement } from '../../../shared/domain/entities';

/** Where two items of one trade, or one item twice, are drawn on the same spots of a sheet. */
export interface Clash {
  readonly kind: 'area' | 'count';
  readonly itemId: string;
  readonly otherItemId: string;
  /** Square metres that overlap, or stacked markers. */
  readonly size: number;
  /** One of the shapes, to show the user. */
  readonly at: Measurement;
}
