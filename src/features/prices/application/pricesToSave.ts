import { breathing } from '../../../shared/application/breathing';
import { newId, timestamp, type Price } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import type { PriceBook } from '../domain/PriceBook';
import type { ImportPlan } from './planImport';

/** The records that an import writes. A changed price keeps its id, and so its links. */
export async function pricesToSave(
  { added, changed }: ImportPlan,
  book: PriceBook,
): Promise<Price[]> {
  if (book.prices.length + added.length > LIMITS.priceRows) {
    throw new Refusal(
      'The price book takes up to 100,000 prices. Delete some, or import a shorter list.',
    );
  }
  const breathe = breathing();
  const updatedAt = timestamp();
  const prices: Price[] = [];
  for (const { price, old } of added.concat(changed)) {
    prices.push({ ...price, id: old?.id ?? newId(), updatedAt });
    if (prices.length % 500 === 0) {
      await breathe();
    }
  }
  return prices;
}
