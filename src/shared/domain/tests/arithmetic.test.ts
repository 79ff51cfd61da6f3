import fc from 'fast-check';
import { Estimate, US, US_SETTINGS } from '../../../../test/support/Estimate';
import { newLineItem } from '../entities';
import { updated } from '../job/changes';
import { costOfParts, inAnotherUnit } from '../pricing/unitCost';
import { isUnpriced } from '../quantities/Line';

let bid: Estimate;
beforeEach(() => {
  bid = new Estimate();
});

test('a count rounds up once for the item', () => {
  const hundred = bid.item('count', { wastePct: 10 });
  bid.markers(hundred, 100);
  const nine = bid.item('count', { wastePct: 10 });
  [3, 3, 3].forEach(count => bid.markers(nine, count));
  expect([bid.quantity(hundred), bid.quantity(nine)]).toEqual([
    '110 EA',
    '10 EA',
  ]);
});

test('any count with any waste matches whole-number arithmetic', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 40 }),
      fc.nat(100),
      (fifties, wastePct) => {
        const item = bid.item('count', { wastePct });
        bid.markers(item, fifties, { repeats: 50 });
        expect(bid.line(item).quantity).toBe(
          Math.ceil((fifties * 50 * (100 + wastePct)) / 100),
        );
      },
    ),
  );
});

test('default waste is for lengths and areas only, and a given 0 stays', () => {
  const waste = (['length', 'area', 'count'] as const).map(
    kind => newLineItem(bid.job, US_SETTINGS, { name: '', kind }).wastePct,
  );
  expect(waste).toEqual([10, 10, 0]);
  expect(
    newLineItem(bid.job, US_SETTINGS, { name: '', kind: 'area', wastePct: 0 })
      .wastePct,
  ).toBe(0);
});

test.each([
  [10.5, 0, 2.55, '26.78'],
  [1, 0, 1.005, '1.01'],
  [98_868, 0, 0.145, '14,335.86'],
  [100, 10, 2, '220.00'],
])(
  '%d LF with %d%% waste at %d costs %s',
  (feet, wastePct, unitCost, shown) => {
    const item = bid.item('length', { wastePct, unitCost });
    bid.run(item, feet);
    expect(bid.extended(item)).toBe(shown);
  },
);

test('any line shows the cents that whole-number arithmetic gives', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 400 }), {
        minLength: 1,
        maxLength: 30,
      }),
      fc.nat(4),
      fc.nat(5000),
      (halfFeet, fives, cents) => {
        const item = bid.item('area', {
          wastePct: fives * 5,
          unitCost: cents / 100,
        });
        halfFeet.forEach(halves => bid.room(item, halves / 2, 1));
        const twoHundredths =
          halfFeet.reduce((a, b) => a + b) * (100 + fives * 5) * cents;
        expect(bid.extended(item)).toBe(
          US.number(Math.floor((twoHundredths + 100) / 200) / 100, 2, 2),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('thousands of measurements leave no noise in the quantity or the half cent', () => {
  const item = bid.item('length', { unitCost: 2.55 });
  for (let i = 0; i < 9999; i++) {
    bid.run(item, 10.5);
  }
  expect(bid.line(item).measured).toBe(104_989.5);
  expect(bid.extended(item)).toBe('267,723.23');
});

test('money is rounded only when shown', () => {
  const items = [1, 2, 3].map(() => bid.item('length', { unitCost: 1.04 }));
  items.forEach(item => bid.run(item, 10.1));
  expect(bid.extended(items[0])).toBe('10.50');
  expect(US.money(bid.job.costs.subtotal, 'USD')).toBe('$31.51');
});

test('blank is unpriced, 0 is a price, and a leader that only measures is neither', () => {
  const items = [
    {},
    { unitCost: 0 },
    { measureOnly: true },
    { measureOnly: true, unitCost: 5 },
  ].map(fields => bid.item('length', fields));
  items.forEach(item => bid.run(item, 10));
  expect(items.map(isUnpriced)).toEqual([true, false, false, false]);
  expect(items.map(item => bid.extended(item))).toEqual([
    null,
    '0.00',
    null,
    null,
  ]);
});

test.each([
  [1000, 1270.5],
  [5000, 6352.5],
  [600, 762.3],
  [400, 508.2],
])('a cost of %d at 5, 10 and 10 per cent is bid at %d', (unitCost, total) => {
  bid.markers(bid.item('count', { unitCost }), 1);
  expect(bid.job.bid.total).toBe(total);
  expect(US.percent((100 * bid.job.bid.profit) / total)).toBe('9.09%');
});

test.each([
  [100, 5, 10, 115.5],
  [80_000, 0, 20, 96_000],
])(
  '%d with overhead %d and profit %d as markups is %d',
  (unitCost, overheadPct, profitPct, total) => {
    bid = new Estimate({ contingencyPct: 0, overheadPct, profitPct });
    bid.markers(bid.item('count', { unitCost }), 1);
    expect(bid.job.bid.total).toBe(total);
  },
);

test('a unit cost is material + hours × rate + equipment', () => {
  expect(
    costOfParts({
      material: 1.2,
      labourHours: 0.025,
      labourRate: 55,
      equipment: 0.1,
    }),
  ).toBe(2.675);
});

test('a sheet calibrated in metres gives feet to imperial items', () => {
  const [run, square] = [bid.item('length'), bid.item('area')];
  bid.run(run, 20);
  bid.room(square, 5, 5);
  expect([bid.measured(run), bid.measured(square)]).toEqual([
    '20.00 LF',
    '25.00 SF',
  ]);
  bid.apply([
    updated('sheets', bid.sheet, { scaleUnitsPerPx: 3 / 200, scaleUnit: 'm' }),
  ]);
  expect([bid.measured(run), bid.measured(square)]).toEqual([
    '19.69 LF',
    '24.22 SF',
  ]);
  expect(bid.job.contents.measurements.map(({ value }) => value)).toEqual([
    6, 2.25,
  ]);
});

test('100 SF at 2.00 is 9.29 m², still 200.00', () => {
  const item = bid.item('area', { unitCost: 2 });
  bid.room(item, 10, 10);
  bid.apply([updated('lineItems', item, inAnotherUnit(item, 'm²'))]);
  expect([bid.quantity(item), bid.extended(item)]).toEqual([
    '9.29 m²',
    '200.00',
  ]);
});

test('any price holds its cost in another unit, and comes back as it was', () => {
  fc.assert(
    fc.property(
      fc.nat(1e6),
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('m²', 'SY', 'SQ'),
      (mills, halves, unit) => {
        const item = bid.item('area', { unitCost: mills / 1000 });
        bid.room(item, halves / 2, 1);
        const before = bid.extended(item);
        const converted = inAnotherUnit(item, unit);
        bid.apply([updated('lineItems', item, converted)]);
        expect(bid.extended(item)).toBe(before);
        expect(inAnotherUnit(converted, 'SF').unitCost).toBe(item.unitCost);
      },
    ),
    { numRuns: 1000 },
  );
});
