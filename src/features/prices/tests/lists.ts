import { outsideFile } from '../../../../test/standins/MemoryFiles';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { newId, timestamp, type Price } from '../../../shared/domain/entities';
import { planImport, type ImportChoices } from '../application/planImport';
import { pricesToSave } from '../application/pricesToSave';
import { listFromFile } from '../application/readList';
import { findTables } from '../domain/lists/tables';
import { PriceBook } from '../domain/PriceBook';

export const aPrice = (fields: Partial<Price> = {}): Price => ({
  id: newId(),
  code: null,
  section: null,
  name: 'Board',
  unit: 'SF',
  covers: null,
  amount: 1.35,
  currency: 'USD',
  basis: 'material',
  updatedAt: timestamp(),
  ...fields,
});

interface Setting extends Partial<ImportChoices> {
  readonly book?: PriceBook;
  readonly name?: string;
}

const ports = standInPorts();

/** A file taken through the whole import, and the book that it leaves. */
export async function imported(
  contents: string | Uint8Array,
  { book = PriceBook.EMPTY, name = 'list.csv', ...choices }: Setting = {},
) {
  const list = await listFromFile(ports, outsideFile(name, contents));
  const plan = await planImport(
    { tables: findTables(list), ...choices },
    { book, delimiter: list.delimiter, usualCurrency: 'USD' },
  );
  return {
    plan,
    prices: plan.added.map(({ price }) => price),
    book: book.with(await pricesToSave(plan, book)),
  };
}
