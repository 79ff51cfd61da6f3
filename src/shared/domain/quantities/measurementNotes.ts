import type { Measurement, Opening } from '../entities';
import type { Notation } from '../numbers/Notation';
import type { UnitSystem } from '../units/units';
import { counted } from '../words';

/** What sets a measurement apart, in a few words each: "12 ft × 20 ft", "8 ft high", "Level 2". */
export function measurementNotes(
  { typed, overrides, openEdges, openings, location, repeats }: Measurement,
  system: UnitSystem,
  notation: Notation,
): string[] {
  const { height, depth, rise, drop, dropCount } = overrides;
  const tally = (type: Opening['type']) => {
    const count = openings.reduce(
      (total, each) => total + (each.type === type ? each.count : 0),
      0,
    );
    return count > 0 && counted(count, type);
  };
  return [
    typed?.type === 'rectangle' &&
      `${notation.amount(typed.length)} × ${notation.amount(typed.width)}`,
    height && `${notation.amount(height)} high`,
    depth && `${notation.amount(depth)} deep`,
    rise !== undefined && `${notation.pitch(rise, system)} pitch`,
    dropCount !== undefined && counted(dropCount, 'drop'),
    drop && `drops of ${notation.amount(drop)}`,
    openEdges.length > 0 && counted(openEdges.length, 'open side'),
    tally('door'),
    tally('window'),
    location,
    repeats > 1 && `repeats × ${notation.number(repeats)}`,
  ].flatMap(note => note || []);
}
