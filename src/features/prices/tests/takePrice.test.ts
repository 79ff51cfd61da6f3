import { anItem, aProject } from '../../../../test/support/builders';
import type { LineItem, Price } from '../../../shared/domain/entities';
import { pricedByParts } from '../../../shared/domain/pricing/unitCost';
import { atLinkedPrices } from '../application/kitLinks';
import { PriceBook } from '../domain/PriceBook';
import { takePrice, withLabour } from '../domain/takePrice';
import { aPrice } from './lists';

const PARTS = {
  material: 1.2,
  labourHours: 0.025,
  labourRate: 55,
  equipment: 0.1,
};
const SHEETS: Partial<LineItem> = {
  unit: 'sheet',
  steps: [
    { type: 'coverage', unit: 'sheet', covers: { value: 32, unit: 'SF' } },
  ],
};
const covering = (value: number) => ({ value, unit: 'SF' });
const item = (fields?: Partial<LineItem>) => anItem(aProject(), fields);

test('a material price replaces only the material', () => {
  const before = item(pricedByParts(PARTS));
  expect(before.unitCost).toBe(2.675);
  expect(takePrice(before, aPrice(), 1)).toMatchObject({
    unitCost: 2.825,
    costParts: { ...PARTS, material: 1.35 },
  });
  expect(takePrice(before, aPrice({ basis: 'installed' }), 1)).toMatchObject({
    unitCost: 1.35,
    costParts: null,
  });
});

test.each<[Partial<LineItem>, Partial<Price>, number | 'unit']>([
  [{}, { amount: 47, unit: 'carton', covers: covering(23.5) }, 2],
  [{}, { amount: 18, unit: 'SY' }, 2],
  [{}, { amount: 100, unit: 'm²' }, 9.290304],
  [SHEETS, { amount: 0.5 }, 16],
  [SHEETS, { amount: 15, unit: 'sheet' }, 15],
  [SHEETS, { amount: 24, unit: 'sheet', covers: covering(48) }, 16],
  [SHEETS, { unit: 'box' }, 'unit'],
  [{}, { unit: 'carton' }, 'unit'],
  [{}, { unit: 'LF' }, 'unit'],
])('an item %j takes %j as %s', (fields, price, wanted) => {
  const priced = takePrice(item(fields), aPrice(price), 1);
  expect(typeof priced === 'string' ? priced : priced.unitCost).toBe(wanted);
});

test('a lump cost takes a material price only once its labour is known', () => {
  const lump = item({ unitCost: 5 });
  expect(takePrice(lump, aPrice(), 1)).toBe('lump');
  expect(takePrice(withLabour(lump, 3, 55), aPrice(), 1)).toMatchObject({
    unitCost: 4.35,
  });
});

test('a kit links a price in another currency without taking it', () => {
  const template = item(pricedByParts(PARTS));
  const price = aPrice({ currency: 'EUR' });
  const { items } = atLinkedPrices(
    { id: 'kit', currency: 'USD', items: [template] },
    new Map([[template.id, price]]),
  );
  expect(items).toEqual([{ ...template, priceId: price.id }]);
});

test('a search wants every word, in any order, case and accent', () => {
  const book = PriceBook.EMPTY.with([
    aPrice({ name: 'Café door', code: 'D-07' }),
    aPrice({ name: '1/2" board', section: 'Drywall' }),
  ]);
  const found = (text: string) => book.search(text).map(({ name }) => name);
  expect(found('d-07 CAFE')).toEqual(['Café door']);
  expect(found('drywall 1/2”')).toEqual(['1/2" board']);
  expect(found('door drywall')).toEqual([]);
});
