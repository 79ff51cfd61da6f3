import fc from 'fast-check';
import { anItem, aProject } from '../../../../test/support/builders';
import type { LineItem } from '../../../shared/domain/entities';
import { added } from '../../../shared/domain/job/changes';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { addKit, isInJob } from '../domain/addKit';
import { builtInKits } from '../domain/builtInKits';
import { pricedFor } from '../domain/kitPrices';
import { kitFromOwn, newOwnKit } from '../domain/ownKits';
import {
  doubledItems,
  firstSources,
  mayFit,
  withSource,
} from '../domain/sources';
import { tickable, withoutUnticked } from '../domain/ticking';
import {
  emptyJob,
  kitCalled,
  kitJob,
  room,
  run,
  tally,
  typeInto,
} from './kitJob';

describe('unticking', () => {
  test('a leader stays at no cost while its followers need it', () => {
    const { item, line, measure } = kitJob('vinyl-plank', {
      without: ['plank'],
    });
    measure('plank', room(12, 14));
    expect(item('plank')).toMatchObject({ measureOnly: true, unitCost: null });
    expect(line('base').measured).toBe(52);
  });

  test('a leader goes when its followers have others', () => {
    const { item } = kitJob('house-wiring', { without: ['gfci'] });
    expect(item('gfci')).toBeUndefined();
    expect(item('boxes').follows).toHaveLength(2);
  });

  test('whatever is unticked, just the ticked are priced and no follower is stranded', () => {
    const picks = fc
      .constantFrom(...builtInKits('imperial'))
      .chain(kit =>
        fc.tuple(fc.constant(kit), fc.subarray(tickable(kit.items))),
      );
    fc.assert(
      fc.property(picks, ([kit, off]) => {
        const items = withoutUnticked(
          kit.items,
          new Set(off.map(({ id }) => id)),
        );
        expect(
          items.filter(item => item.unitCost !== null).map(({ id }) => id),
        ).toEqual(
          tickable(kit.items)
            .filter(item => !off.includes(item))
            .map(({ id }) => id),
        );
        for (const item of items) {
          const leaders = item.follows.filter(({ itemId }) =>
            items.some(({ id }) => id === itemId),
          );
          expect(leaders).toEqual(item.follows);
          expect(leaders.length > 0).toBe(
            kit.items.find(({ id }) => id === item.id)!.follows.length > 0,
          );
        }
      }),
    );
  });
});

describe('what is already measured', () => {
  function withArea(fields?: Partial<LineItem>) {
    const job = emptyJob();
    const area = anItem(job.project, { name: 'Area 1', ...fields });
    job.apply([added('lineItems', area)]);
    typeInto(job, area, room(12, 14));
    return { job, area };
  }

  test.each([
    ['vinyl-plank', 'plank'],
    ['drywall-room', 'room'],
    ['carpet', 'carpet'],
  ])('is priced by %s as if measured for it', (kitId, key) => {
    const afresh = kitJob(kitId);
    afresh.measure(key, room(12, 14));
    const { job, area } = withArea();
    const addition = addKit(job, kitCalled(kitId), {
      [`${kitId}.${key}`]: [area],
    });
    job.apply(addition.changes);
    expect(job.bid.total).toBe(afresh.job.bid.total);
    expect(job.items.filter(isUnpriced)).toEqual([]);
    expect(addition.toMeasure).toBeUndefined();
  });

  test.each([
    ['Area 1', ['Broadloom carpet', '7/16 in carpet pad']],
    ['Carpet', ['Carpet', '7/16 in carpet pad']],
    ['Bedrooms', ['Bedrooms', 'Broadloom carpet']],
  ])('as “%s” gives a takeoff that starts %j', (name, names) => {
    const { job, area } = withArea({ name });
    job.apply(
      addKit(job, kitCalled('carpet'), { 'carpet.carpet': [area] }).changes,
    );
    expect(job.items.slice(0, 2).map(item => item.name)).toEqual(names);
  });

  function withCounts(counts: Record<string, number>) {
    const job = emptyJob();
    Object.entries(counts).forEach(([name, count], sortOrder) => {
      const item = anItem(job.project, {
        name,
        kind: 'count',
        unit: 'EA',
        sortOrder,
      });
      job.apply([added('lineItems', item)]);
      typeInto(job, item, tally(count));
    });
    return job;
  }

  test('as several counts is priced by the line that fits each, under the user’s names', () => {
    const job = withCounts({
      'Ceiling light': 6,
      Switches: 4,
      'Duplex sockets': 12,
      Dimmer: 1,
      'Count 1': 2,
    });
    const kit = kitCalled('house-wiring');
    const [dimmer, unnamed] = job.items.slice(3);
    const sources = withSource(
      withSource(
        firstSources(job, kit, undefined),
        dimmer,
        'house-wiring.switch',
      ),
      unnamed,
      'house-wiring.smoke',
    );
    job.apply(addKit(job, kit, sources).changes);
    expect(
      job.lines.map(({ item, measured }) => [
        item.name,
        measured,
        item.unitCost,
      ]),
    ).toEqual([
      ['Ceiling light', 6, 143],
      ['Switches', 4, 25.9],
      ['Duplex sockets', 12, 25.7],
      ['Dimmer', 1, 25.9],
      ['Smoke and CO alarm', 2, 106],
      ['GFCI outlet', 0, 48],
      ['6 in recessed LED light', 0, 87],
      ['Device box and plate', 17, 20.9],
      ['14/2 NM-B branch cable', 500, 1.72],
    ]);
    expect(job.item(dimmer.id)).toMatchObject({
      tradeId: 'electrical',
      notes: 'Priced as “Single-pole switch”.',
    });
  });

  test('is not given to a line on a doubtful name', () => {
    const job = withCounts({ Doors: 9, Windows: 7, Lights: 3 });
    const first = (kitId: string) =>
      firstSources(job, kitCalled(kitId), undefined);
    expect(first('windows')).toEqual({ 'windows.window': [job.items[1]] });
    expect(first('house-wiring')).toEqual({});
  });

  test.each([
    ['Area 1', ['carpet.carpet']],
    ['Porch', []],
  ])('as “%s” goes by itself to %j of a second kit', (name, leaderIds) => {
    const { job } = kitJob('house-wiring', {}, withArea({ name }).job);
    expect(
      Object.keys(firstSources(job, kitCalled('carpet'), undefined)),
    ).toEqual(leaderIds);
  });

  test.each([
    ['Water heater', 'count', 'plumbing', 'vinyl-plank', false],
    ['Water heater', 'count', 'plumbing', 'house-wiring', false],
    ['Socket', 'count', 'general', 'vinyl-plank', false],
    ['Socket', 'count', 'general', 'house-wiring', true],
    ['Transitions', 'count', 'general', 'vinyl-plank', true],
    ['Reducer', 'count', 'flooring', 'vinyl-plank', true],
    ['Count 1', 'count', 'general', 'vinyl-plank', true],
    ['Bedrooms', 'area', 'flooring', 'paint-room', true],
  ] as const)(
    '“%s”, a %s in %s, may fit %s: %s',
    (name, kind, tradeId, kitId, fits) => {
      const item = anItem(emptyJob().project, { name, kind, tradeId });
      expect(mayFit(item, kitCalled(kitId))).toBe(fits);
    },
  );

  test('keeps its own price, and takes the kit into its alternate', () => {
    const alternate = { id: 'porch', role: 'add' } as const;
    const { job, area } = withArea({ unitCost: 2, alternate });
    job.apply(
      addKit(job, kitCalled('paint-room'), { 'paint-room.room': [area] })
        .changes,
    );
    expect(job.item(area.id)).toEqual(area);
    expect(job.items.map(item => item.alternate)).toEqual(
      Array(5).fill(alternate),
    );
  });

  test('is not taped, painted or given a baseboard twice', () => {
    const wall = kitJob('interior-partition');
    const doubled = (kitId: string) =>
      doubledItems(wall.job, kitCalled(kitId), {
        [`${kitId}.wall`]: [wall.item('wall')],
      });
    expect(doubled('drywall-wall')).toEqual(
      ['board', 'tape', 'compound', 'finish'].map(key => `drywall-wall.${key}`),
    );
    expect(doubled('paint-walls')).toEqual(['paint-walls.paint']);
    const floor = kitJob('vinyl-plank');
    expect(
      doubledItems(floor.job, kitCalled('carpet'), {
        'carpet.carpet': [floor.item('plank')],
      }),
    ).toEqual(['carpet.base']);
  });
});

describe('prices', () => {
  const kit = kitCalled('interior-partition');

  test('2.00 at a rate of 0.9 is 1.80, with parts or without', () => {
    const parts = {
      material: 0.8,
      labourHours: 0.02,
      labourRate: 50,
      equipment: 0.2,
    };
    const items = [parts, null].map(costParts => ({
      ...kit.items[1],
      unitCost: 2,
      costParts,
    }));
    expect(
      pricedFor(
        { ...kit, items },
        aProject({ currency: 'EUR' }),
        0.9,
      ).items.map(item => item.unitCost),
    ).toEqual([1.8, 1.8]);
  });

  test('the project’s labour rate replaces the kit’s, unconverted, in that trade only', () => {
    const [, studs, , board] = pricedFor(
      kit,
      aProject({ currency: 'EUR', labourRates: { framing: 100 } }),
      2,
    ).items;
    expect(studs).toMatchObject({
      unitCost: 20.5,
      costParts: { material: 8.5, labourRate: 100 },
      isStartingPrice: true,
    });
    expect(board.costParts?.labourRate).toBe(120);
  });
});

describe('a kit of the user’s own', () => {
  const saved = kitJob('interior-partition');
  saved.measure('wall', run(40));
  saved.edit('paint', { tradeId: 'since-deleted' });
  const own = newOwnKit(saved.job.project, 'My wall', saved.job.items);

  test('gives the same packs and total in the other unit system', () => {
    const job = emptyJob({ unitSystem: 'metric' });
    const kit = kitFromOwn(own, 'metric', []);
    const { changes, toMeasure } = addKit(job, kit);
    expect(isInJob(job, kit)).toBe(false);
    job.apply(changes);
    typeInto(job, toMeasure!, run(40));
    expect(isInJob(job, kit)).toBe(true);
    expect(job.items.map(item => item.unit)).toEqual([
      'm²',
      'EA',
      'stick',
      'sheet',
      'm',
      'kg',
      'm²',
      'gal',
    ]);
    expect(job.bid.total).toBeCloseTo(saved.job.bid.total, 6);
  });

  test('asks for its sizes, and puts a deleted trade’s items under General', () => {
    const kit = kitFromOwn(own, 'imperial', []);
    expect(kit.questions.map(({ label }) => label)).toEqual([
      'Wall height',
      'Spacing',
    ]);
    expect(kit.items.at(-1)?.tradeId).toBe('general');
  });
});
