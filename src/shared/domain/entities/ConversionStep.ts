import type { Amount } from '../units/units';

export interface Opening {
  /** A door interrupts base; a window does not. */
  readonly type: 'door' | 'window';
  readonly count: number;
  readonly width: Amount;
  readonly height: Amount;
}

/**
 * One step from what was measured towards what is bought. Sizes stay as they were typed, so a
 * change of unit system never moves a quantity.
 */
export type ConversionStep = Readonly<
  /** Length to wall area, less each measurement's own openings. */
  | { type: 'height'; height: Amount; sides: number }
  /** Area to volume. */
  | { type: 'depth'; depth: Amount }
  /** Length to volume. */
  | { type: 'section'; width: Amount; depth: Amount }
  /** Plan length or area to sloped, at `rise` in 12. A valley counts as a hip. */
  | { type: 'pitch'; rise: number; along: 'slope' | 'hip' }
  /** Adds `count` drops or risers to each run, or turns each marker into that many. */
  | { type: 'drops'; length: Amount; count: number }
  /** A run to a number of members, or an area to their length. `studLength` is what each is priced for. */
  | { type: 'spacing'; spacing: Amount; plusOne: boolean; studLength?: Amount }
  /** Area to the whole strips that cover it, run the long way, the short way, or whichever takes least. */
  | { type: 'roll'; width: Amount; direction: 'least' | 'long' | 'short' }
  /** Duct length to its surface. A round duct has a diameter for `width` and no height. */
  | { type: 'duct'; width: Amount; height: Amount | null }
  /** Comes off the whole item, before repeats: width × height from each side of an area, door widths from a length. */
  | { type: 'openings'; openings: readonly Opening[] }
  /** Added to the whole item, before repeats: corner studs, slack at the panel. */
  | { type: 'extra'; amount: Amount }
  /** `label` names what is multiplied: "coats", "conductors", "plates". */
  | { type: 'times'; factor: number; label: string }
  /** So much for each `per`: 0.37 LF of tape per SF, 1.156 lb per SF. */
  | { type: 'rate'; gives: Amount; per: string }
  /** One `unit` covers this much: a sheet 32 SF, a gallon 350 SF, a stick 10 LF. */
  | { type: 'coverage'; covers: Amount; unit: string }
>;

export type StepOf<T extends ConversionStep['type']> = Extract<
  ConversionStep,
  { type: T }
>;
