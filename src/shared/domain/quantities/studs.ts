import type { LineItem } from '../entities';
import { INCH, toBase, type Amount } from '../units/units';
import type { Stage } from './Line';
import type { Surroundings } from './source';

/** Its plates make a wall a little taller than its studs: 8 ft studs frame one of 8'-1 1/8". */
export const ABOVE_STUDS = 2 * INCH;

export const studLengthOf = ({
  steps,
}: Pick<LineItem, 'steps'>): Amount | undefined =>
  steps.find(step => step.type === 'spacing')?.studLength;

/** Studs are priced each, so a wall that has outgrown them would be underbid with no change in any quantity. */
export function areStudsShort(
  item: LineItem,
  source: Stage,
  around: Surroundings,
): boolean {
  const length = studLengthOf(item);
  if (!length) {
    return false;
  }
  const usual = item.follows
    .flatMap(({ itemId }) => around.leader(itemId)?.item.steps ?? [])
    .find(step => step.type === 'height')?.height;
  return source.pieces.some(
    ({ overrides: { height = usual } }) =>
      height && toBase(height) - ABOVE_STUDS > toBase(length) + 1e-9,
  );
}
