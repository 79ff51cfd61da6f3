import fc from 'fast-check';
import { SQUARE, UNSCALED } from '../../../../test/support/builders';
import { Estimate, ft, US } from '../../../../test/support/Estimate';
import type { LineItem, Sheet } from '../../../shared/domain/entities';
import { coveredArea } from '../../../shared/domain/geometry/overlap';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { updated } from '../../../shared/domain/job/changes';
import { ClashWatch } from '../application/ClashWatch';
import { checkBid } from '../domain/bidCheck';
import { sharedArea } from '../domain/sharedArea';

let bid: Estimate;
let watch: ClashWatch;

const setSheet = (fields: Partial<Sheet>) =>
  bid.apply([updated('sheets', bid.sheet, fields)]);
const warnings = async () => checkBid(bid.job, await watch.review(bid.job), US);
const messages = async () => (await warnings()).map(each => each.message);
const squareAt = (right: number) =>
  SQUARE.map(([x, y]): SheetPoint => [x + right, y]);

function floor(name: string, right = 0, fields: Partial<LineItem> = {}) {
  const item = bid.item('area', {
    name,
    tradeId: 'flooring',
    unitCost: 2,
    ...fields,
  });
  return { item, shape: bid.draw(item, squareAt(right)) };
}

beforeEach(() => {
  bid = new Estimate();
  watch = new ClashWatch();
  setSheet({ scaleChecked: true });
});

test('each item and sheet gets one warning with all its reasons', async () => {
  setSheet(UNSCALED);
  const paint = bid.item('area', { name: 'Paint' });
  expect(await warnings()).toMatchObject([
    {
      message: 'Paint has no unit cost and has zero quantity',
      target: { itemId: paint.id },
    },
    {
      message: 'S has no scale and no measurements',
      target: { sheetId: bid.sheet.id },
    },
  ]);
});

test('a typed 0 is a price, and a measure-only leader needs none', async () => {
  floor('By owner', 0, { unitCost: 0 });
  floor('Room', 200, { unitCost: null, measureOnly: true });
  expect(await messages()).toEqual([]);
});

test('an unscaled sheet with counts warns until it is marked as counts only', async () => {
  setSheet(UNSCALED);
  bid.draw(bid.item('count', { unitCost: 1 }), [[5, 5]]);
  expect(await messages()).toEqual(['S has no scale']);
  setSheet({ needsMeasurement: false });
  expect(await messages()).toEqual([]);
});

test('a scale that was only picked is unchecked', async () => {
  floor('Carpet');
  setSheet({ scaleChecked: false });
  expect(await messages()).toEqual(['S has an unchecked scale']);
});

test('an incomplete shape leads to its spot on the sheet', async () => {
  const stub = bid.draw(floor('Carpet').item, squareAt(300).slice(0, 2));
  expect(await warnings()).toMatchObject([
    {
      message: 'Carpet has 1 incomplete shape',
      target: { measurementId: stub.id },
    },
  ]);
});

test('a room that the app was not sure of leads to that room, priced or not', async () => {
  const { item } = floor('Carpet', 0, { unitCost: null });
  const room = bid.draw(item, squareAt(300), { isDoubtful: true });
  expect(await warnings()).toMatchObject([
    {
      message: 'Carpet has 1 room marked "Not sure" and has no unit cost',
      target: { measurementId: room.id },
    },
  ]);
});

test('a quantity that cannot be trusted says why', async () => {
  const wall = bid.item('length', {
    name: 'Wall',
    unit: 'SF',
    unitCost: 1,
    steps: [{ type: 'height', height: ft(8), sides: 1 }],
  });
  bid.run(wall, 10);
  bid.run(wall, 2, {
    openings: [{ type: 'door', count: 1, width: ft(3), height: ft(7) }],
  });
  expect(await messages()).toEqual([
    'Wall has openings larger than their wall',
  ]);
});

test('a budget is flagged once its trade has measured items', async () => {
  const budget = bid.item('count', {
    name: 'Flooring budget',
    tradeId: 'flooring',
    unit: 'LS',
    unitCost: 5000,
    isBudget: true,
  });
  bid.markers(budget, 1);
  floor('Paint', 0, { tradeId: 'paint' });
  expect(await messages()).toEqual([]);
  floor('Carpet');
  expect(await messages()).toEqual([
    expect.stringMatching(/^Flooring budget may be counted twice/),
  ]);
});

describe('overlaps', () => {
  test('the Square in two flooring items is 25 SF, and can be dismissed for good', async () => {
    floor('Carpet');
    const { item: underlay } = floor('Underlay');
    const [{ message, dismissKeys }] = await warnings();
    expect(message).toBe('Underlay overlaps Carpet by 25.00 SF');

    bid.apply([
      updated('projects', bid.job.project, { dismissedChecks: dismissKeys }),
    ]);
    bid.job.items.forEach(item => bid.draw(item, squareAt(500)));
    expect(await messages()).toEqual([]);
    bid.draw(underlay, squareAt(550));
    expect(await messages()).toEqual(['Underlay overlaps itself by 12.50 SF']);
  });

  test('a shared edge, another trade and an alternate give none', async () => {
    floor('Carpet');
    floor('Tile', 100);
    floor('Vinyl', 199);
    floor('Ceiling', 0, { tradeId: 'paint' });
    floor('Oak', 0, { alternate: { id: 'oak', role: 'add' } });
    expect(await messages()).toEqual([]);
  });

  test('an area that fills a cut-out gives none', async () => {
    const carpet = bid.item('area', { tradeId: 'flooring', unitCost: 1 });
    bid.draw(carpet, squareAt(50), { cutsOutOf: bid.room(carpet, 20, 20).id });
    floor('Hearth', 50);
    expect(await messages()).toEqual([]);
  });

  test('markers on one spot are stacked, within a measurement too', async () => {
    bid.draw(bid.item('count', { name: 'Outlets', unitCost: 95 }), [
      [10, 10],
      [11, 12],
      [40, 10],
    ]);
    expect(await messages()).toEqual(['Outlets has 1 stacked marker']);
  });

  test('a price edit searches nothing again, but a change of trade does', async () => {
    floor('Carpet');
    const { item } = floor('Underlay');
    const found = await watch.review(bid.job);
    bid.apply([updated('lineItems', item, { unitCost: 3 })]);
    expect(await watch.review(bid.job)).toBe(found);
    bid.apply([updated('lineItems', item, { tradeId: 'concrete' })]);
    expect(await watch.review(bid.job)).toEqual([]);
  });

  test('the quick overlap agrees with clipping, for any two stars', () => {
    const star = fc
      .tuple(
        fc.nat(300),
        fc.nat(300),
        fc.array(fc.integer({ min: 20, max: 200 }), {
          minLength: 3,
          maxLength: 9,
        }),
        fc.constantFrom(1, -1),
      )
      .map(([x, y, reaches, way]) => ({
        closed: true,
        arcs: [],
        points: reaches.map((reach, i): SheetPoint => {
          const angle = (way * 2 * Math.PI * i) / reaches.length;
          return [
            Math.round(x + reach * Math.cos(angle)),
            Math.round(y + reach * Math.sin(angle)),
          ];
        }),
      }));
    fc.assert(
      fc.property(star, star, (a, b) => {
        expect(sharedArea(a.points, b.points)).toBeCloseTo(
          coveredArea(a, [b]),
          4,
        );
      }),
    );
  });
});
