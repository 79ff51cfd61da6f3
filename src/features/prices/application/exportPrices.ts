import {
  EXPORTS_FOLDER,
  FILE_STORE,
} from '../../../shared/application/ports/FileStore';
import { SHARER } from '../../../shared/application/ports/Sharer';
import type { Services } from '../../../shared/application/token';
import { csvOf, plainNumber } from '../../../shared/domain/csv';
import { newId, type Price } from '../../../shared/domain/entities';

const ALL_PLACES = 30;

/** In columns that the import reads back unchanged. */
export const pricesCsv = (prices: readonly Price[]): string =>
  csvOf([
    ['Code', 'Section', 'Name', 'Unit', 'Price', 'Currency', 'Basis', 'Covers'],
    ...prices.map(({ covers, ...price }) => [
      price.code ?? '',
      price.section ?? '',
      price.name,
      price.unit,
      plainNumber(price.amount, 2, ALL_PLACES),
      price.currency,
      price.basis,
      covers
        ? `${plainNumber(covers.value, 0, ALL_PLACES)} ${covers.unit}`
        : '',
    ]),
  ]);

export async function exportPrices(
  services: Services,
  prices: readonly Price[],
): Promise<void> {
  const path = `${EXPORTS_FOLDER}/${newId()}/Price book.csv`;
  await services.get(FILE_STORE).writeText(path, pricesCsv(prices));
  await services.get(SHARER).share(path, 'text/csv');
}
