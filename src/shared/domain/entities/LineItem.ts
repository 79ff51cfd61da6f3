import type { ConversionStep } from './ConversionStep';

export type Kind = 'length' | 'area' | 'count';

/** The unit cost calculator's inputs, each per one of the item's unit. */
export interface CostParts {
  readonly material: number;
  readonly labourHours: number;
  readonly labourRate: number;
  readonly equipment: number;
}

/** What an item takes from its leader. Waste never passes on. */
export interface Follow {
  readonly itemId: string;
  /**
   * - `measured`: the leader's length, area or count before its conversion
   * - `converted`: the same after its conversion
   * - `perimeter`: around its areas, less edges with no wall
   * - `base`: that perimeter less doorways
   * - `count`: its markers, or one for each run or area
   */
  readonly takes: 'measured' | 'converted' | 'perimeter' | 'base' | 'count';
}

export interface LineItem {
  readonly id: string;
  readonly projectId: string;
  readonly tradeId: string;
  readonly name: string;
  /** How it is measured. */
  readonly kind: Kind;
  /** How it is priced; `steps` lead from the kind to this unit. */
  readonly unit: string;
  /** Null is unpriced; 0 is a price. */
  readonly unitCost: number | null;
  readonly wastePct: number;
  readonly notes: string;
  readonly createdAt: string;
  readonly sortOrder: number;
  /** When present, these add up to `unitCost`. */
  readonly costParts: CostParts | null;
  readonly steps: readonly ConversionStep[];
  readonly follows: readonly Follow[];
  /** Only carries measurements for its followers: it has no cost and is not "unpriced". */
  readonly measureOnly: boolean;
  /** A quick budget's line for a whole trade. */
  readonly isBudget: boolean;
  /** An `add` is outside the base total; a `deduct` is inside it. */
  readonly alternate: {
    readonly id: string;
    readonly role: 'add' | 'deduct';
  } | null;
  /** The price book entry it is linked to, which may since have gone. */
  readonly priceId: string | null;
  /** The kit item it was copied from, so that the kit can remember a price link. */
  readonly kitItemId: string | null;
  readonly isStartingPrice: boolean;
}
