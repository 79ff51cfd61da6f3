import type { Alternate, Project } from '../entities';
import { sum } from '../numbers/decimal';
import type { Notation } from '../numbers/Notation';
import type { Line } from '../quantities/Line';
import { bidForLines } from './breakdown';

export interface PricedAlternate extends Alternate {
  readonly adds: readonly Line[];
  readonly deducts: readonly Line[];
  /** What taking it does to the final total, with the bid's markups and tax. */
  readonly change: number;
}

export function priceAlternates(
  lines: readonly Line[],
  project: Project,
): PricedAlternate[] {
  return project.alternates.map(alternate => {
    const [adds, deducts] = (['add', 'deduct'] as const).map(role =>
      lines.filter(
        ({ item }) =>
          item.alternate?.id === alternate.id && item.alternate.role === role,
      ),
    );
    const change = sum([
      bidForLines(adds, project).total,
      -bidForLines(deducts, project).total,
    ]);
    return { ...alternate, adds, deducts, change };
  });
}

/** +$381.15, −$254.10 */
export const signedMoney = (
  notation: Notation,
  change: number,
  currency: string,
): string =>
  `${change <= -0.005 ? '−' : '+'}${notation.money(Math.abs(change), currency)}`;
