import {
  Estimate,
  ft,
  inches,
  US_SETTINGS,
} from '../../../../test/support/Estimate';
import {
  BUILT_IN_TRADES,
  type ConversionStep,
  type LineItem,
} from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import {
  addTypedCost,
  joinAlternate,
  whatGoesWith,
} from '../application/itemEdits';
import { reshaped, withUnit } from '../application/reshapeItem';
import { leaderChoices, takeChoices } from '../domain/followChoices';
import { stepOffers } from '../domain/stepOffers';
import { groupByTrade, takeoffRows } from '../domain/takeoffRows';
import { unitChoices } from '../domain/unitChoices';

const HEIGHT: ConversionStep = { type: 'height', height: ft(8), sides: 1 };
const SHEETS: ConversionStep = {
  type: 'coverage',
  covers: { value: 32, unit: 'SF' },
  unit: 'sheet',
};

let bid: Estimate;
beforeEach(() => {
  bid = new Estimate();
});

describe('search', () => {
  const found = (search: string, ...tradeIds: string[]) =>
    takeoffRows(
      groupByTrade(bid.job.items, BUILT_IN_TRADES),
      search,
      tradeIds,
    ).flatMap(row =>
      row.type === 'item' ? bid.job.item(row.itemId)!.name : [],
    );

  beforeEach(() => {
    [
      { name: 'Window TRIM', tradeId: 'openings' },
      { name: 'Enamel', tradeId: 'paint', notes: 'On all trim' },
      { name: 'Sill, 2×4 (PT)', tradeId: 'framing' },
      { name: '½” board, façade', tradeId: 'drywall' },
    ].forEach(fields => bid.item('length', fields));
  });

  test('is text AND trades, several trades OR, in any case, in names or notes', () => {
    expect(found('trim')).toEqual(['Enamel', 'Window TRIM']);
    expect(found('trim', 'paint', 'framing')).toEqual(['Enamel']);
    expect(found('', 'paint', 'framing')).toEqual(['Sill, 2×4 (PT)', 'Enamel']);
  });

  test('takes plain text, as a keyboard types it', () => {
    expect(found('2x4 (PT)')).toEqual(['Sill, 2×4 (PT)']);
    expect(found('facade 1/2"')).toEqual(['½” board, façade']);
    expect(found('.*')).toEqual([]);
  });
});

describe('changing the unit', () => {
  test('converts the price and its parts, but not the hourly rate', () => {
    const item = bid.item('area', {
      unitCost: 2,
      costParts: {
        material: 1,
        labourHours: 0.02,
        labourRate: 50,
        equipment: 0,
      },
    });
    expect(withUnit(bid.job, item, 'SY', US_SETTINGS)).toMatchObject({
      unitCost: 18,
      costParts: { material: 9, labourHours: 0.18, labourRate: 50 },
    });
  });

  test('to another kind clears the price, and default waste with it', () => {
    const item = bid.item('area', { unitCost: 2, wastePct: 10 });
    expect(withUnit(bid.job, item, 'EA', US_SETTINGS)).toMatchObject({
      kind: 'count',
      unitCost: null,
      wastePct: 0,
    });
    expect(
      withUnit(bid.job, { ...item, wastePct: 0 }, 'LF', US_SETTINGS),
    ).toMatchObject({ kind: 'length', wastePct: 0 });
  });

  test('offers no other kind once the item is measured', () => {
    const item = bid.item('area');
    const codes = () => unitChoices(bid.job, item).map(({ code }) => code);
    expect(codes().slice(0, 3)).toEqual(['LF', 'SF', 'EA']);
    bid.room(item, 5, 5);
    expect(codes()).toEqual(['SF', 'SY', 'SQ', 'm²']);
  });
});

describe('a conversion', () => {
  test.each<[LineItem['kind'], string, ConversionStep, string, number | null]>([
    ['area', 'SF', { type: 'depth', depth: inches(4) }, 'CY', null],
    ['area', 'SF', SHEETS, 'sheet', null],
    [
      'count',
      'EA',
      { type: 'coverage', covers: { value: 50, unit: 'EA' }, unit: 'box' },
      'box',
      null,
    ],
    ['area', 'SQ', { type: 'pitch', rise: 6, along: 'slope' }, 'SQ', 3],
  ])(
    'on a %s in %s keeps a price only for the same thing (%j)',
    (kind, from, step, unit, unitCost) => {
      const item = bid.item(kind, { unit: from, unitCost: 3 });
      expect(reshaped(bid.job, item, { steps: [step] })).toMatchObject({
        unit,
        unitCost,
      });
    },
  );

  test('goes with what builds on it', () => {
    const item = bid.item('length', {
      unit: 'sheet',
      unitCost: 14,
      steps: [HEIGHT, SHEETS],
    });
    expect(reshaped(bid.job, item, { steps: [SHEETS] })).toMatchObject({
      steps: [],
      unit: 'LF',
      unitCost: null,
    });
  });

  test('is offered where it belongs: openings come off the wall, before it is bought in sheets', () => {
    const offers = stepOffers(
      bid.item('length', { unit: 'sheet', steps: [HEIGHT, SHEETS] }),
      'LF',
      'imperial',
    );
    expect(offers.find(({ step }) => step.type === 'openings')).toMatchObject({
      index: 1,
      from: 'SF',
    });
    expect(
      offers.filter(({ step }) =>
        ['height', 'coverage', 'depth', 'roll'].includes(step.type),
      ),
    ).toEqual([]);
  });
});

describe('following', () => {
  test('takes the kind and unit of what is followed, and then only more of the same', () => {
    const [tile, plank] = [bid.item('area'), bid.item('area')];
    const item = bid.item('area', { unitCost: 3 });
    const base = reshaped(bid.job, item, {
      follows: [{ itemId: tile.id, takes: 'perimeter' }],
    });
    expect(base).toMatchObject({ kind: 'length', unit: 'LF', unitCost: null });
    bid.apply([updated('lineItems', item, base)]);
    expect(
      takeChoices(bid.job, base, plank.id).map(({ takes }) => takes),
    ).toEqual(['perimeter', 'base']);
    expect(takeChoices(bid.job, base, tile.id)).toEqual([]);
    expect(leaderChoices(bid.job, tile)).toEqual([plank]);
  });

  test('deleting a leader says what goes with it', () => {
    const [tile, plank] = [bid.item('area'), bid.item('area')];
    bid.follower(tile, 'measured', { name: 'Grout' });
    bid.item('length', {
      name: 'Base',
      follows: [tile, plank].map(({ id }) => ({ itemId: id, takes: 'base' })),
    });
    bid.room(tile, 5, 5);
    bid.room(tile, 5, 5);
    expect(whatGoesWith(bid.job, tile)).toBe(
      'This also deletes its 2 measurements. 1 item that follows it goes too: “Grout”. “Base” will stop following it.',
    );
  });
});

test('an unmeasured cost is priced with no waste or rounding', () => {
  bid.apply(
    addTypedCost(bid.job, US_SETTINGS, {
      name: 'Supervision',
      tradeId: 'general',
      unit: 'week',
      quantity: 2.5,
      unitCost: 1000,
    }),
  );
  expect([bid.quantity(bid.job.items[0]), bid.job.costs.subtotal]).toEqual([
    '2.50 weeks',
    2500,
  ]);
});

test('naming an alternate twice makes one', () => {
  bid.apply(joinAlternate(bid.job, bid.item('area'), 'Oak floor'));
  bid.apply(joinAlternate(bid.job, bid.item('area'), 'oak FLOOR'));
  const [{ id }, ...others] = bid.job.project.alternates;
  expect([others, bid.job.items.map(item => item.alternate?.id)]).toEqual([
    [],
    [id, id],
  ]);
});
