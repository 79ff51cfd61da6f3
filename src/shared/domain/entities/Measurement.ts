import type { Segment } from '../geometry/points';
import type { Shape } from '../geometry/shape';
import type { Amount } from '../units/units';
import type { Opening } from './ConversionStep';
import type { Kind } from './LineItem';

/** A typed measurement. A rectangle's edges 0 and 2 are its length, 1 and 3 its width. */
export type TapeReading = Readonly<
  | { type: 'amount'; amount: Amount }
  | { type: 'rectangle'; length: Amount; width: Amount }
>;

/** Replaces a step's size for this measurement, in its item and in every follower. */
export interface Overrides {
  readonly height?: Amount;
  readonly depth?: Amount;
  readonly rise?: number;
  readonly drop?: Amount;
  readonly dropCount?: number;
}

export interface Measurement extends Shape {
  readonly id: string;
  readonly projectId: string;
  readonly lineItemId: string;
  /** Null for a typed measurement. */
  readonly sheetId: string | null;
  readonly kind: Kind;
  /**
   * Derived on every edit, in the sheet's scale unit (squared for an area), before cut-outs.
   * Quantities never read it: they come from the points and the scale.
   */
  readonly value: number;
  readonly createdAt: string;
  readonly name: string;
  readonly location: string | null;
  readonly repeats: number;
  readonly overrides: Overrides;
  /** Doors and windows in this wall or room, which repeat with it. */
  readonly openings: readonly Opening[];
  /** Edges with no wall, each by the index of its first point. */
  readonly openEdges: readonly number[];
  /** Stretches of the outline that cross a doorway; they come off the base only. */
  readonly doorways: readonly Segment[];
  /** A one-tap room that the app was not sure of, and that the user has neither edited nor passed. */
  readonly isDoubtful: boolean;
  /** The id of the area this is a hole in, on the same item and sheet. */
  readonly cutsOutOf: string | null;
  readonly typed: TapeReading | null;
}
