import type { LineItem } from '../../../shared/domain/entities';
import { updated, type Change } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import type { PriceBook } from '../domain/PriceBook';
import { takePrice, type Obstacle } from '../domain/takePrice';

export interface LeftOut {
  readonly item: LineItem;
  readonly why: Obstacle | 'gone';
}

/** The project's currency for one of each other currency. */
export type Rates = Readonly<Record<string, number | undefined>>;

/** Every linked item at the book's price of today. `needsRate` is a currency that must be given a rate first. */
export function reprice(job: JobView, book: PriceBook, rates: Rates) {
  const linked = job.items.filter(item => item.priceId && !item.measureOnly);
  const changes: Change[] = [];
  const leftOut: LeftOut[] = [];
  let needsRate: string | undefined;
  for (const item of linked) {
    const price = book.price(item.priceId);
    if (!price) {
      leftOut.push({ item, why: 'gone' });
      continue;
    }
    const rate =
      price.currency === job.project.currency ? 1 : rates[price.currency];
    if (rate === undefined) {
      needsRate ??= price.currency;
      continue;
    }
    const priced = takePrice(item, price, rate);
    if (typeof priced === 'string') {
      leftOut.push({ item, why: priced });
    } else if (priced.unitCost !== item.unitCost) {
      changes.push(updated('lineItems', item, priced));
    }
  }
  return { linkedCount: linked.length, changes, leftOut, needsRate };
}
