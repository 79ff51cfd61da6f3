import type {
  ConversionStep,
  LineItem,
  Measurement,
  Overrides,
  Sheet,
} from '../entities';

/** One measurement on its way through the pipeline, in its own item or in a follower. */
export interface Piece {
  readonly measurement: Measurement;
  readonly sheet: Sheet | undefined;
  /** In metres, square metres, cubic metres, kilograms or ones, for one repeat. */
  readonly size: number;
  /** The measurement's repeats times its sheet's. */
  readonly repeats: number;
  /** Those of the measurement's overrides that reach this item. */
  readonly overrides: Overrides;
  /** Still the size that was drawn or typed, so the measurement's outline describes it. */
  readonly isAsMeasured: boolean;
}

/** All of an item's pieces at one point of the pipeline. */
export interface Stage {
  readonly pieces: readonly Piece[];
  /** Their sizes times their repeats. */
  readonly total: number;
  /** The unit to show it in, which also gives its dimension. */
  readonly unit: string;
  /** Metres of doorway that have come off a base, before repeats. */
  readonly doorways?: number;
}

/** A line item with its figures: the one kind of row that every screen and export shows. */
export interface Line {
  readonly item: LineItem;
  /** In the item's unit, before waste and rounding. */
  readonly measured: number;
  /** With waste, before rounding. */
  readonly withWaste: number;
  /** With waste, and rounded up if the unit is bought whole. */
  readonly quantity: number;
  /** Null when unpriced or measure-only. */
  readonly extended: number | null;
  /** Why the quantity cannot be trusted, each worded to follow the item's name. */
  readonly problems: readonly string[];
  readonly source: Stage;
  readonly conversions: readonly (Stage & { readonly step: ConversionStep })[];
  /** The last conversion, or the source. */
  readonly result: Stage;
}

export function stageOf(pieces: readonly Piece[], unit: string): Stage {
  return {
    pieces,
    unit,
    total: pieces.reduce(
      (total, piece) => total + piece.size * piece.repeats,
      0,
    ),
  };
}

/** A stage's total before repeats. */
export const sizeOnce = ({ pieces }: Stage): number =>
  pieces.reduce((total, piece) => total + piece.size, 0);

export function resized(
  stage: Stage,
  unit: string,
  sizeOf: (piece: Piece) => number,
): Stage {
  return stageOf(
    stage.pieces.map(piece => ({
      measurement: piece.measurement,
      sheet: piece.sheet,
      repeats: piece.repeats,
      overrides: piece.overrides,
      isAsMeasured: false,
      size: sizeOf(piece),
    })),
    unit,
  );
}

export const isUnpriced = (item: LineItem): boolean =>
  item.unitCost === null && !item.measureOnly;
