import fc from 'fast-check';
import { SETTINGS } from '../../../../test/support/builders';
import { Estimate } from '../../../../test/support/Estimate';
import { BUILT_IN_TRADES } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { roundTo, sum } from '../../../shared/domain/numbers/decimal';
import { bidForLines } from '../../../shared/domain/pricing/breakdown';
import { clientPrices } from '../domain/proposal/clientPrices';
import { proposal } from '../domain/proposal/proposal';
import { snapshot, textOf } from './papers';

const WAYS = ['sum', 'trade', 'location', 'item'] as const;

const wordsOf = async ({ job }: Estimate, settings = SETTINGS) =>
  (await textOf(proposal(snapshot(job, 'en-US', settings)))).join(' | ');

test('three trades that cost 1,000 add up to 1,270.50', () => {
  const bid = new Estimate();
  [333.33, 333.33, 333.34].forEach((unitCost, index) =>
    bid.markers(
      bid.item('count', { unitCost, tradeId: BUILT_IN_TRADES[index].id }),
      1,
    ),
  );
  const { rows, total } = clientPrices(snapshot(bid.job), 'trade');
  expect(rows.map(row => row.price)).toEqual([423.5, 423.49, 423.51]);
  expect(total).toBe(1270.5);
});

test('for any items, each price is within a cent of its share and they add up to the total', () => {
  const pct = fc.nat(10_000).map(n => n / 100);
  const item = fc.record({
    feet: fc.integer({ min: 1, max: 90_000 }).map(n => n / 7),
    unitCost: fc.option(fc.nat(5_000_000).map(n => n / 1000)),
    wastePct: pct,
    tradeId: fc.constantFrom(...BUILT_IN_TRADES.map(trade => trade.id)),
    location: fc.constantFrom('East', 'West', null),
  });
  const project = fc.record({
    contingencyPct: pct,
    overheadPct: pct,
    profitPct: pct,
    tax: fc.option(
      fc.record({
        name: fc.constant('Tax'),
        pct,
        on: fc.constantFrom('materials', 'price'),
      }),
    ),
  });
  fc.assert(
    fc.property(fc.array(item, { maxLength: 25 }), project, (items, fields) => {
      const bid = new Estimate(fields);
      items.forEach(({ feet, location, ...rest }, index) =>
        bid.run(bid.item('length', { name: `${index}`, ...rest }), feet, {
          location,
        }),
      );
      const estimate = snapshot(bid.job);
      for (const by of WAYS) {
        const { rows, tax } = clientPrices(estimate, by);
        expect(sum([...rows.map(row => row.price), tax])).toBe(
          roundTo(bid.job.bid.total, 2),
        );
      }
      for (const { name, price } of clientPrices(estimate, 'item').rows) {
        const share = bidForLines(
          [estimate.lines[+name]],
          estimate.project,
        ).sellingPrice;
        expect(Math.abs(price - share)).toBeLessThan(0.01);
      }
    }),
  );
});

test('by location, a named room has a row of its own unless it has a location', () => {
  const bid = new Estimate({ contingencyPct: 0, overheadPct: 0, profitPct: 0 });
  const floor = bid.item('area', { unitCost: 2 });
  bid.room(floor, 10, 10, { name: 'Kitchen' });
  bid.room(floor, 5, 10, { name: 'Hall' });
  bid.room(floor, 10, 20, { name: 'Bedroom', location: 'Upstairs' });
  bid.room(floor, 2, 2);
  bid.item('length', {
    unitCost: 1,
    follows: [{ itemId: floor.id, takes: 'perimeter' }],
  });
  const trim = bid.item('length', { unitCost: 1 });
  bid.run(trim, 7, { name: 'KITCHEN' });
  bid.run(trim, 3, { name: 'W1' });
  bid.room(bid.item('area', { unitCost: 1, isBudget: true }), 10, 100, {
    name: 'Floor area',
  });
  expect(clientPrices(snapshot(bid.job), 'location').rows).toEqual([
    { name: 'Hall', price: 100 + 30 },
    { name: 'Kitchen', price: 200 + 40 + 7 },
    { name: 'Upstairs', price: 400 + 60 },
    { name: 'Other work', price: 8 + 8 + 3 + 1000 },
  ]);
});

test.each(WAYS)(
  'by %s it shows no cost, waste, percentage or note, and nothing as free',
  async pricesBy => {
    const bid = new Estimate({
      proposal: { pricesBy },
      tax: { name: 'Sales tax', pct: 8, on: 'materials' },
    });
    bid.room(
      bid.item('area', {
        name: 'Vinyl',
        unitCost: 2.37,
        wastePct: 10,
        notes: 'Pad this',
      }),
      10,
      10,
    );
    bid.room(bid.item('area', { name: 'Primer', tradeId: 'paint' }), 10, 10, {
      location: 'Loft',
    });
    const words = await wordsOf(bid);
    expect(words).toContain('Total | $357.72');
    expect(words).toMatch(/Price to follow.*Primer/);
    expect(words.includes('100.00 SF')).toBe(pricesBy === 'item');
    expect(words).not.toMatch(
      /2\.37|260\.70|110\.00|%|\$0\.00|Pad this|waste|profit|overhead|contingency|Sales tax/i,
    );
  },
);

test.each([
  [135, '1,080.00 SF'],
  [136, '34 sheets'],
])('by item, %d ft of boarded wall is offered as %s', async (feet, offered) => {
  const bid = new Estimate({ proposal: { pricesBy: 'item' } });
  const board = bid.item('length', {
    name: 'Board',
    unit: 'sheet',
    unitCost: 14,
    wastePct: 10,
    steps: [
      { type: 'height', height: { value: 8, unit: 'ft' }, sides: 1 },
      { type: 'coverage', covers: { value: 32, unit: 'SF' }, unit: 'sheet' },
    ],
  });
  bid.run(board, feet);
  expect(await wordsOf(bid)).toContain(`Board | ${offered} |`);
});

test('by item, like items share a row, and two coats do not double a ceiling', async () => {
  const bid = new Estimate({ proposal: { pricesBy: 'item' } });
  for (const feet of [10, 20]) {
    const paint = bid.item('area', {
      name: 'Ceiling paint',
      unit: 'gal',
      unitCost: 100,
      steps: [
        { type: 'times', factor: 2, label: 'coats' },
        { type: 'coverage', covers: { value: 350, unit: 'SF' }, unit: 'gal' },
      ],
    });
    bid.room(paint, 10, feet);
  }
  expect(await wordsOf(bid)).toContain(
    'Ceiling paint | 300.00 SF | $381.15 | Total | $381.15',
  );
});

test('it prices alternates, and none whose item is unpriced', async () => {
  const names = ['Tile', 'No porch', 'Skylight'];
  const bid = new Estimate({
    alternates: names.map(name => ({ id: name, name })),
  });
  for (const [id, role, unitCost] of [
    ['Tile', 'deduct', 2],
    ['Tile', 'add', 5],
    ['No porch', 'deduct', 2],
    ['Skylight', 'add', null],
  ] as const) {
    bid.room(bid.item('area', { unitCost, alternate: { id, role } }), 10, 10);
  }
  expect(await wordsOf(bid)).toMatch(
    /Total \| \$508\.20.*Tile \| Add \$381\.15.*No porch \| Deduct \$254\.10.*Skylight \| Price to follow/,
  );
});

test('it carries the letterhead, the wording, the drawings with their addenda, and signature lines', async () => {
  const bid = new Estimate({
    client: 'Peña',
    proposal: { title: 'Quotation', exclusions: '- Permits\n\nAppliances' },
  });
  const superseded = [
    {
      ...bid.sheet,
      toSheet: [1, 0, 0, 1, 0, 0] as const,
      replacedAt: '2027-01-05T12:00:00',
    },
  ];
  bid.apply([
    updated('sheets', bid.sheet, {
      fileName: 'rev-b.pdf',
      superseded,
      repeats: 24,
    }),
  ]);
  const company = {
    ...SETTINGS.company,
    name: 'Harlow',
    licence: 'BC-1',
    terms: 'One year warranty.',
  };
  const words = await wordsOf(bid, { ...SETTINGS, company });
  for (const part of [
    'Harlow | Licence BC-1 | Quotation',
    'January 8, 2027 | VALID UNTIL | February 7, 2027',
    'Total | Price to follow',
    'Exclusions | • | Permits | • | Appliances',
    's.pdf: S (typical of 24) | • | Addendum rev-b.pdf, received January 5, 2027: S',
    'One year warranty.',
    'For Peña | Signature | Date | For Harlow',
  ]) {
    expect(words).toContain(part);
  }
});

test.each([
  ['de-DE', '8. Januar 2027'],
  ['en-GB', '8 January 2027'],
  ['es-MX', '8 de enero de 2027'],
])('in %s it is dated %s, whatever the paper', async (locale, date) => {
  const settings = { ...SETTINGS, paper: 'letter' } as const;
  const [words] = await textOf(
    proposal(snapshot(new Estimate().job, locale, settings)),
  );
  expect(words).toContain(`DATE | ${date} |`);
});
