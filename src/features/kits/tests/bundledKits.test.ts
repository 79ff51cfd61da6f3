import { BUNDLED_KITS } from '../../../shared/data/bundledKits';
import { kitSchema } from '../../../shared/data/kitSchema';
import { BUILT_IN_TRADES } from '../../../shared/domain/entities';
import { costOfParts } from '../../../shared/domain/pricing/unitCost';
import { unitOf, type UnitSystem } from '../../../shared/domain/units/units';
import { builtInKits } from '../domain/builtInKits';
import { answerIn, usualAnswer } from '../domain/questions';
import { searchKits } from '../domain/searchKits';
import {
  emptyJob,
  kitCalled,
  kitJob,
  room,
  run,
  tally,
  typeInto,
} from './kitJob';

const ITEMS = BUNDLED_KITS.flatMap(kit => kit.items);

function measuredThroughout(kitId: string, unitSystem: UnitSystem) {
  const { job } = kitJob(kitId, {}, emptyJob({ unitSystem }));
  job.items
    .filter(
      item => item.follows.length + job.measurementsOf(item.id).length === 0,
    )
    .forEach(item =>
      typeInto(
        job,
        item,
        { length: run(400), area: room(48, 60), count: tally(20) }[item.kind],
      ),
    );
  return job;
}

test.each(BUNDLED_KITS)(
  '$name fits the schema, with leaders before followers',
  kit => {
    kitSchema.parse(kit);
    kit.items.forEach((item, index) => {
      expect([item.kitId, item.id.split('.')[0]]).toEqual([kit.id, kit.id]);
      expect(kit.items.slice(0, index).map(({ id }) => id)).toEqual(
        expect.arrayContaining(item.follows?.map(({ itemId }) => itemId) ?? []),
      );
    });
  },
);

test('there are over 200 priced items, each with an id of its own', () => {
  expect(ITEMS.filter(item => item.unitCost).length).toBeGreaterThan(200);
  expect(new Set(ITEMS.map(({ id }) => id)).size).toBe(ITEMS.length);
});

test.each(BUILT_IN_TRADES)('$name has three kits or more', ({ name }) => {
  expect(
    BUNDLED_KITS.filter(kit => kit.tradeName === name).length,
  ).toBeGreaterThanOrEqual(3);
});

test.each([
  ...['wall', 'pipe', 'curb', 'conduit', 'cable', 'trim'].map(word => [
    word,
    'length',
  ]),
  ...['fixture', 'outlet', 'door', 'window', 'device'].map(word => [
    word,
    'count',
  ]),
  ['room', 'area'],
])('a kit measures a %s by %s', (word, kind) => {
  expect(
    ITEMS.filter(
      item =>
        !item.follows &&
        item.kind === kind &&
        item.name.toLowerCase().includes(word),
    ),
  ).not.toEqual([]);
});

test('the bathroom remodel crosses the trades, from its demolition on', () => {
  const { items } = kitCalled('bathroom-remodel');
  expect(new Set(items.map(item => item.tradeId)).size).toBeGreaterThanOrEqual(
    6,
  );
  expect(items.map(item => item.name)).toContain(
    'Demolition: walls to the studs',
  );
});

describe.each(['imperial', 'metric'] as const)('in %s', system => {
  const kits = builtInKits(system);
  const items = kits.flatMap(kit => kit.items);

  test('each cost equals its parts, in whole cents', () => {
    for (const { id, unitCost, costParts } of items) {
      expect([id, costParts && costOfParts(costParts)]).toEqual([
        id,
        unitCost && Number(unitCost.toFixed(2)),
      ]);
    }
  });

  test('every unit and size belongs to the system', () => {
    const units = [
      ...JSON.stringify(kits).matchAll(/"(?:unit|per)":"(.+?)"/g),
    ].map(([, unit]) => unit);
    expect(new Set(units.map(unit => unitOf(unit).system))).toEqual(
      new Set([system, undefined]),
    );
  });

  test('each question starts from what all its items hold', () => {
    for (const kit of kits) {
      for (const question of kit.questions) {
        const usual = usualAnswer(kit, question);
        const held = kit.items
          .filter(({ id }) => question.itemIds.includes(id))
          .map(item => answerIn(item, question));
        expect(usual).toBeDefined();
        expect(held).toEqual(question.itemIds.map(() => usual));
        expect(
          question.choices?.map(({ value }) => value) ?? held,
        ).toContainEqual(usual);
      }
    }
  });

  test('measuring the leaders gives every item a quantity', () => {
    const lines = kits.flatMap(
      ({ id }) => measuredThroughout(id, system).lines,
    );
    expect(
      lines
        .filter(line => line.problems.length > 0 || line.quantity <= 0)
        .map(line => line.item.kitItemId),
    ).toEqual([]);
  });
});

test('metric names use metric trade sizes, and sticks are 3 m', () => {
  const words = builtInKits('metric').flatMap(kit => [
    kit.name,
    ...kit.items.flatMap(item => [item.name, item.notes]),
  ]);
  expect(
    words.filter(text =>
      /\d (in|ft|SF|lb|psi|gal|yd|mil|gauge)\b|2×\d|#\d|R-\d/.test(text),
    ),
  ).toEqual([]);
  expect(words).toContain('12.5 mm board, 1.2 × 2.4 m');
  expect(kitCalled('conduit-run', 'metric').items[1].steps).toEqual([
    { type: 'coverage', covers: { value: 3, unit: 'm' }, unit: 'stick' },
  ]);
});

test.each(BUNDLED_KITS)(
  '$name costs about the same in either system',
  ({ id }) => {
    const ratio =
      measuredThroughout(id, 'metric').costs.subtotal /
      measuredThroughout(id, 'imperial').costs.subtotal;
    expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
  },
);

test('search finds a kit by its name, trade or items, in either spelling', () => {
  const found = (words: string) =>
    searchKits(builtInKits('imperial'), words, BUILT_IN_TRADES);
  expect(found('  ')).toHaveLength(BUNDLED_KITS.length);
  expect(found('HVAC').map(({ kit }) => kit.tradeId)).toEqual(
    Array(4).fill('hvac'),
  );
  expect(found('2x4 stud')).toMatchObject([
    { kit: { id: 'interior-partition' }, itemNames: ['2×4 studs, 8 ft'] },
  ]);
  expect(found('vapor')).toMatchObject([{ kit: { id: 'slab-on-grade' } }]);
  expect(found('(.*')).toEqual([]);
});
