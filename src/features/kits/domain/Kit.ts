import type { ConversionStep, LineItem } from '../../../shared/domain/entities';
import type { Amount } from '../../../shared/domain/units/units';

/** A template for a line item. Its `follows` name ids within the kit. */
export interface KitItem extends Omit<
  LineItem,
  | 'projectId'
  | 'createdAt'
  | 'sortOrder'
  | 'alternate'
  | 'isBudget'
  | 'kitItemId'
> {
  /** What its copies carry: its id, and after an "@" any size other than the usual. */
  readonly kitItemId: string;
  /** The number typed in on arrival, for what no plan shows. */
  readonly quantity: number | null;
}

export type Answer = Amount | number;

/** Sets one field of one type of step, or the typed quantity, on the items it names. */
export interface KitQuestion {
  readonly label: string;
  readonly step: ConversionStep['type'] | 'quantity';
  readonly field: string;
  readonly itemIds: readonly string[];
  /** The items whose price is for the usual answer's size, and goes in proportion to it. */
  readonly pricesOf?: readonly string[];
  readonly choices?: readonly { label: string; value: Answer }[];
}

/** A bundled kit or one of the user's own, in one unit system. */
export interface Kit {
  readonly id: string;
  readonly name: string;
  readonly summary: string;
  /** The trade it is listed under; null for the user's own. */
  readonly tradeId: string | null;
  readonly currency: string;
  readonly questions: readonly KitQuestion[];
  readonly items: readonly KitItem[];
}

/** Whether the user has to measure it, rather than its quantity following or being given. */
export const isMeasuredByHand = (item: KitItem): boolean =>
  item.follows.length === 0 && item.quantity === null;

export const isCopyOf = ({ kitItemId }: LineItem, id: string): boolean =>
  kitItemId?.split('@')[0] === id;

export const leadersOf = (kit: Kit, item: KitItem): KitItem[] =>
  kit.items.filter(({ id }) =>
    item.follows.some(follow => follow.itemId === id),
  );

/** The items at the head of each chain that this one follows, or itself. */
export const headsOf = (kit: Kit, item: KitItem): KitItem[] =>
  item.follows.length === 0
    ? [item]
    : leadersOf(kit, item).flatMap(leader => headsOf(kit, leader));
