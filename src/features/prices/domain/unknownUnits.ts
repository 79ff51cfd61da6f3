import { timestamp, type Price } from '../../../shared/domain/entities';
import { isKnownUnit } from '../../../shared/domain/units/units';

/** A supplier's labels, each with the unit that it is another word for, or null. */
export type UnitMap = ReadonlyMap<string, string | null>;

type Sold = Pick<Price, 'unit' | 'covers'>;

const mappedUnit = ({ unit, covers }: Sold) =>
  covers?.value === 1 && !isKnownUnit(unit) ? covers.unit : null;

/** The unit to show a price in. */
export const shownUnit = (price: Sold): string =>
  mappedUnit(price) ?? price.unit;

/** A pack with a size of its own is not just another word for a unit. */
const isMappable = ({ unit, covers }: Sold) =>
  !isKnownUnit(unit) && (covers?.value ?? 1) === 1;

/** A label counts as mapped only if all of its prices agree. */
export function unknownUnits(prices: readonly Sold[]): UnitMap {
  const labels = new Map<string, string | null>();
  for (const price of prices.filter(isMappable)) {
    const unit = mappedUnit(price);
    const agrees = !labels.has(price.unit) || labels.get(price.unit) === unit;
    labels.set(price.unit, agrees ? unit : null);
  }
  return labels;
}

/** The prices that have this label, mapped to a unit. They keep the label, by which the next import knows them. */
export const mapLabel = (
  prices: readonly Price[],
  label: string,
  unit: string | null,
): Price[] =>
  prices
    .filter(price => price.unit === label && isMappable(price))
    .map(price => ({
      ...price,
      covers: unit === null ? null : { value: 1, unit },
      updatedAt: timestamp(),
    }));
