import {
  Estimate,
  ft,
  inches,
  US_SETTINGS,
} from '../../../../test/support/Estimate';
import {
  BUILT_IN_TRADES,
  type LineItem,
} from '../../../shared/domain/entities';
import { removeItems } from '../../../shared/domain/job/removals';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import type { Amount } from '../../../shared/domain/units/units';
import { addKit } from '../../kits/domain/addKit';
import { kitCalled } from '../../kits/tests/kitJob';
import { addReading, itemForReadings } from '../application/addReading';
import {
  emptyBudget,
  fillBudget,
  setAmount,
  setBasis,
  setFloorArea,
} from '../application/budgetEdits';
import { readingsOf } from '../domain/readings';

let bid: Estimate;
beforeEach(() => {
  bid = new Estimate();
});

describe('a typed room', () => {
  function room(
    length: Amount,
    width: Amount,
    { height = 8, openEdges = [] as number[] } = {},
    floor?: LineItem,
  ) {
    const item = floor ?? itemForReadings(bid.job, US_SETTINGS, 'room', '');
    bid.apply(
      addReading(bid.job, US_SETTINGS, item, {
        name: '',
        location: '',
        typed: { type: 'rectangle', length, width },
        height: ft(height),
        openEdges,
      }),
    );
    return item;
  }
  const quantities = () =>
    bid.job.items.map(item => `${item.name} ${bid.measured(item)}`);

  test.each([
    [ft(12), ft(20)],
    [inches(144), inches(240)],
  ])(
    'of %j × %j gives floor, perimeter, walls and ceiling',
    (length, width) => {
      room(length, width);
      expect(quantities()).toEqual([
        'Floor 240.00 SF',
        'Baseboard 64.00 LF',
        'Walls 512.00 SF',
        'Ceiling 240.00 SF',
      ]);
    },
  );

  test('split into two finishes has 64 LF of base, not 88', () => {
    room(ft(12), ft(8), { openEdges: [0] });
    room(ft(12), ft(12), { openEdges: [2] });
    expect(quantities()).toEqual([
      'Floor 96.00 SF',
      'Baseboard 64.00 LF',
      'Walls 512.00 SF',
      'Ceiling 240.00 SF',
      'Floor 2 144.00 SF',
    ]);
  });

  test('keeps its own height, and does not bring back a deleted part', () => {
    const floor = room(ft(12), ft(20));
    bid.apply(removeItems(bid.job, [bid.job.items[3].id]));
    room(ft(5), ft(5), { height: 10 }, floor);
    expect(quantities()).toEqual([
      'Floor 265.00 SF',
      'Baseboard 84.00 LF',
      'Walls 712.00 SF',
    ]);
  });

  function priceFrom(kitId: string, source: LineItem) {
    const kit = kitCalled(kitId);
    bid.apply(addKit(bid.job, kit, { [kit.items[0].id]: [source] }).changes);
  }
  const unpriced = () =>
    bid.job.items
      .filter(isUnpriced)
      .map(item => `${item.name} ${bid.measured(item)}`);

  test.each([
    ['paint-room', 0, []],
    ['bathroom-remodel', 0, []],
    ['tile-floor', 0, ['Walls 512.00 SF', 'Ceiling 240.00 SF']],
    [
      'paint-walls',
      2,
      ['Floor 240.00 SF', 'Baseboard 64.00 LF', 'Ceiling 240.00 SF'],
    ],
    ['paint-room', 3, ['Floor 240.00 SF']],
  ])(
    'priced from %s on item %i leaves only what the kit does not cover',
    (kitId, index, left) => {
      room(ft(12), ft(20));
      priceFrom(kitId, bid.job.items[index]);
      expect(unpriced()).toEqual(left);
    },
  );

  test('keeps a baseboard for each finish that no kit gives one', () => {
    priceFrom('tile-floor', room(ft(12), ft(20)));
    const second = room(ft(5), ft(5));
    room(ft(10), ft(10));
    expect(unpriced()).toContain('Baseboard 60.00 LF');
    priceFrom('vinyl-plank', second);
    expect(unpriced()).toContain('Baseboard 40.00 LF');
  });

  test('adds no second base to a floor that has one', () => {
    const tile = bid.item('area', { name: 'Tile' });
    bid.follower(tile, 'base', { name: 'Cove base', unit: 'LF' });
    room(ft(12), ft(20), {}, tile);
    expect(quantities()).toEqual([
      'Tile 240.00 SF',
      'Cove base 64.00 LF',
      'Walls 512.00 SF',
      'Ceiling 240.00 SF',
    ]);
  });
});

describe('a quick budget', () => {
  const [framing, drywall] = BUILT_IN_TRADES;

  test('of 5,000 at 5%, 10% and 10% is 6,352.50', () => {
    bid.apply(setAmount(bid.job, framing, 'lump', 5000));
    expect(bid.job.bid.total).toBe(6352.5);
    expect(readingsOf(bid.job)).toEqual([]);
  });

  test('prefills each trade that has no measured items, and later edits the same items', () => {
    bid.room(bid.item('area', { tradeId: drywall.id }), 5, 5);
    bid.apply(setFloorArea(bid.job, [framing, drywall], 1000));
    const ids = bid.job.items.map(({ id }) => id);
    expect(bid.job.costs.subtotal).toBe(22_000);
    bid.apply(setFloorArea(bid.job, BUILT_IN_TRADES, 500));
    bid.apply(setAmount(bid.job, framing, 'rate', 10));
    expect([bid.job.items.map(({ id }) => id), bid.job.costs.subtotal]).toEqual(
      [ids, 5000],
    );
  });

  test('can be emptied and filled again', () => {
    bid.apply(setFloorArea(bid.job, [framing], 100));
    bid.apply(fillBudget(bid.job, [framing, drywall]));
    expect(bid.job.costs.subtotal).toBe(3100);
    bid.apply(emptyBudget(bid.job));
    expect(bid.job.contents).toMatchObject({ lineItems: [], measurements: [] });
  });

  test('holds its cost from a rate to a lump sum and back', () => {
    bid.apply(setFloorArea(bid.job, [framing], 1200));
    bid.apply(setBasis(bid.job, bid.job.items[0], 'lump'));
    expect(bid.job.lines).toMatchObject([
      { item: { unit: 'LS', unitCost: 26_400 }, extended: 26_400 },
    ]);
    bid.apply(setBasis(bid.job, bid.job.items[0], 'rate'));
    expect(bid.job.lines).toMatchObject([
      { item: { unit: 'SF', unitCost: 22 }, extended: 26_400 },
    ]);
  });

  test("starts from rates in the project's units and currency", () => {
    bid = new Estimate({ unitSystem: 'metric', currency: 'EUR', kitRate: 0.9 });
    bid.apply(setFloorArea(bid.job, [framing], 100));
    expect(bid.job.lines).toMatchObject([
      { item: { unit: 'm²', unitCost: 213.13 }, extended: 21_313 },
    ]);
  });
});
