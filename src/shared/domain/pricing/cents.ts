import { exact, roundTo, sum } from '../numbers/decimal';

/** What a printed column needs on a "Rounding" line for its figures to add up to its printed total. */
export const roundingOf = (parts: readonly number[], total: number): number =>
  sum([roundTo(total, 2), ...parts.map(part => -roundTo(part, 2))]);

/** Rounds each share of a total to one of its two nearest cents, so that together they make the rounded total. */
export function spreadCents(
  shares: readonly number[],
  total: number,
): number[] {
  const parts = shares.map(share => {
    const inCents = exact(share).times(100);
    const whole = inCents.round(0, 0);
    return {
      share,
      cents: whole.toNumber(),
      over: inCents.minus(whole).toNumber(),
    };
  });
  const short =
    exact(total).times(100).round().toNumber() -
    sum(parts.map(part => part.cents));
  [...parts]
    .sort((a, b) => b.over - a.over || b.share - a.share)
    .slice(0, Math.max(0, short))
    .forEach(part => part.cents++);
  return parts.map(part => part.cents / 100);
}
