import fc from 'fast-check';
import Papa from 'papaparse';
import { Refusal } from '../../../shared/domain/errors';
import { ITEM_UNITS } from '../../../shared/domain/units/units';
import { pricesCsv } from '../application/exportPrices';
import { identityOf, PriceBook, tidied } from '../domain/PriceBook';
import { aPrice, imported } from './lists';

const words = fc
  .oneof(
    fc.string(),
    fc.constantFrom(
      '=SUM(A1)',
      '<b>x</b>',
      '-5',
      '0012',
      'Price',
      'Name',
      'a;b',
    ),
  )
  .map(tidied)
  .filter(text => text !== '' && !/^'[=+\-@]/.test(text));

const unit = fc.constantFrom(...ITEM_UNITS.map(({ code }) => code));

const price = fc
  .record({
    code: fc.option(words),
    section: fc.option(words),
    name: words,
    unit: fc.oneof(unit, fc.constantFrom('set', 'BF')),
    amount: fc.nat(1e9).map(thousandths => thousandths / 1000),
    currency: fc.constantFrom('USD', 'EUR', 'ISK'),
    basis: fc.constantFrom('material', 'installed'),
    covers: fc.option(fc.record({ value: fc.constantFrom(1, 23.125), unit })),
  })
  .map(aPrice);

test('any book, exported, imports again unchanged and with no formula', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(price, { selector: identityOf, minLength: 1 }),
      async all => {
        const book = PriceBook.EMPTY.with(all);
        const csv = pricesCsv(book.prices);
        expect(book.prices).toMatchObject((await imported(csv)).prices);
        const { plan } = await imported(csv, { book });
        expect(plan.unchanged).toHaveLength(all.length);
        expect([plan.doubtfulFigure, plan.hasDoubtfulM]).toEqual([null, false]);
        const cells = Papa.parse<string[]>(csv, { delimiter: ',' }).data.flat();
        expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
      },
    ),
  ));

test('prices read the same in any locale, under any title and delimiter', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(1e9), { minLength: 1 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
      fc.constantFrom('decimal', 'currency'),
      fc.constantFrom(',', ';', '\t'),
      fc.subarray([['Acme, Inc. price list'], [''], ['Valid to', 'June']]),
      async (cents, locale, style, delimiter, titles) => {
        const amounts = cents.map(cent => cent / 100);
        const { format } = new Intl.NumberFormat(locale, {
          style,
          currency: 'EUR',
          minimumFractionDigits: 2,
        });
        const { prices, plan } = await imported(
          Papa.unparse(
            [
              ...titles,
              ['Description', 'Unit', 'Price'],
              ...amounts.map((one, n) => [`Tile, no. ${n}`, 'm2', format(one)]),
            ],
            { delimiter },
          ),
        );
        expect(prices.map(({ amount }) => amount)).toEqual(amounts);
        expect(plan.doubtfulFigure).toBeNull();
      },
    ),
  ));

test('any text gives sound prices or a refusal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'a10.,,\n\n"-$/MC( '), size: '+1' }),
      async text => {
        const { prices } = await imported(`Name,Price,Unit\n${text}`).catch(
          error =>
            error instanceof Refusal ? { prices: [] } : Promise.reject(error),
        );
        expect(
          prices.filter(
            one =>
              !(one.name && one.unit && one.amount >= 0 && one.amount <= 1e12),
          ),
        ).toEqual([]);
      },
    ),
  ));
