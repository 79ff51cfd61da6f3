import fc from 'fast-check';
import { Estimate, ft, US } from '../../../../test/support/Estimate';
import { newMeasurement, type ConversionStep } from '../entities';
import { added, reversed, updated, type ChangeSet } from '../job/changes';
import { followsText, underLeaders } from '../job/followers';
import { Job } from '../job/Job';
import { reachedBy } from '../job/reach';
import { removeItems, removeMeasurements } from '../job/removals';
import { unitAfter } from '../quantities/convert';
import { workingOf } from '../quantities/working';

function house() {
  const bid = new Estimate();
  const tile = bid.item('area', {
    name: 'Tile',
    unitCost: 6.25,
    wastePct: 10,
    tradeId: 'flooring',
  });
  const plank = bid.item('area', {
    name: 'Plank',
    unitCost: 4.145,
    tradeId: 'flooring',
  });
  const base = bid.item('length', {
    name: 'Base',
    unitCost: 3.4,
    follows: [tile, plank].map(({ id }) => ({
      itemId: id,
      takes: 'perimeter',
    })),
  });
  const walls = bid.follower(base, 'measured', {
    name: 'Walls',
    unit: 'SF',
    unitCost: 1.1,
    tradeId: 'paint',
    steps: [{ type: 'height', height: ft(8), sides: 1 }],
  });
  bid.room(tile, 12, 20);
  return { bid, tile, plank, base, walls };
}

const figuresOf = (job: Job) => ({
  bid: job.bid,
  byTrade: Object.fromEntries(job.costs.byTrade),
  lines: job.lines.map(({ item, quantity, extended, problems }) => [
    item.id,
    quantity,
    extended,
    problems,
  ]),
});

const some = <T>(list: readonly T[], n: number) =>
  list.filter((_, i) => i === n % list.length);

const EDITS: ((job: Job, n: number) => ChangeSet)[] = [
  (job, n) =>
    some(job.items, n).map(item =>
      updated('lineItems', item, { unitCost: n / 7, wastePct: n % 100 }),
    ),
  (job, n) =>
    some(job.items, n).map(item =>
      updated('lineItems', item, { tradeId: n % 3 ? 'paint' : 'general' }),
    ),
  (job, n) =>
    some(job.items, n).map(item =>
      updated('lineItems', item, {
        alternate: item.alternate ? null : { id: 'a', role: 'add' },
      }),
    ),
  (job, n) =>
    some(job.items, n).map(item =>
      added(
        'measurements',
        newMeasurement(item, {
          sheetId: job.sheets[0].id,
          points: [
            [0, 0],
            [n, 3],
            [7, n],
          ],
        }),
      ),
    ),
  (job, n) =>
    some(job.contents.measurements, n).map(each =>
      updated('measurements', each, { repeats: n }),
    ),
  (job, n) =>
    removeMeasurements(
      job,
      some(job.contents.measurements, n).map(({ id }) => id),
    ),
  (job, n) =>
    n % 3
      ? []
      : removeItems(
          job,
          some(job.items, n).map(({ id }) => id),
        ),
  (job, n) => [
    updated('sheets', job.sheets[0], {
      scaleUnitsPerPx: 1 / n,
      repeats: 1 + (n % 3),
    }),
  ],
  (job, n) => [
    updated('projects', job.project, {
      profitPct: n % 100,
      unitSystem: n % 2 ? 'metric' : 'imperial',
    }),
  ],
];

test('after any edits the running totals are those of a fresh job, and undoing them restores every record', () => {
  const edits = fc.array(
    fc.tuple(
      fc.nat(EDITS.length - 1),
      fc.integer({ min: 1, max: 999 }),
      fc.boolean(),
    ),
    { maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(edits, script => {
      const { job } = house().bid;
      const start = [job.contents, figuresOf(job)];
      const history = script.map(([edit, n, isRead]) => {
        const made = job.apply(EDITS[edit](job, n));
        if (isRead) {
          expect(figuresOf(job)).toEqual(figuresOf(new Job(job.contents)));
        }
        return made;
      });
      history.reverse().forEach(made => job.apply(reversed(made)));
      expect([job.contents, figuresOf(job)]).toEqual(start);
    }),
    { numRuns: 100 },
  );
});

test('no chain of steps gives a quantity that is negative, infinite or NaN', () => {
  const number = fc.constantFrom(-4, 0, 1e-9, 0.5, 8, 1e12);
  const length = number.map(ft);
  const unit = fc.constantFrom('LF', 'SF', 'CY', 'EA', 'gal');
  const amount = fc.record({ value: number, unit });
  const step = fc
    .tuple(number, length, length, amount, unit)
    .chain(([n, a, b, size, code]) =>
      fc.constantFrom<ConversionStep>(
        { type: 'height', height: a, sides: n },
        { type: 'depth', depth: a },
        { type: 'section', width: a, depth: b },
        { type: 'pitch', rise: n, along: 'hip' },
        { type: 'drops', length: a, count: n },
        { type: 'spacing', spacing: a, plusOne: true },
        { type: 'roll', width: a, direction: 'least' },
        { type: 'duct', width: a, height: b },
        {
          type: 'openings',
          openings: [{ type: 'door', count: n, width: a, height: b }],
        },
        { type: 'extra', amount: size },
        { type: 'times', factor: n, label: '' },
        { type: 'rate', gives: size, per: code },
        { type: 'coverage', covers: size, unit: code },
      ),
    );
  fc.assert(
    fc.property(
      fc.constantFrom('length', 'area', 'count'),
      fc.array(step, { maxLength: 4 }),
      (kind, steps) => {
        const bid = new Estimate();
        const plain = bid.item(kind);
        const reached = steps.reduce(
          (from, next) => unitAfter(next, from, 'imperial') ?? from,
          plain.unit,
        );
        const item = bid.follower(plain, 'measured', {
          steps,
          unit: reached,
          unitCost: 1e12,
          wastePct: 100,
        });
        bid.room(plain, 12, 20);
        const line = bid.line(item);
        expect(
          [line.measured, line.quantity, bid.job.bid.total].every(
            value => value >= 0 && value < Infinity,
          ),
        ).toBe(true);
        expect(workingOf(line, 'imperial', US)).not.toMatch(/NaN|∞|undefined/);
      },
    ),
    { numRuns: 1500 },
  );
});

test('an edit works out again only the lines that it reaches', () => {
  const { bid, tile, plank, walls } = house();
  const [tileLine, wallsLine] = [bid.line(tile), bid.line(walls)];
  bid.room(plank, 5, 5);
  expect(bid.line(tile)).toBe(tileLine);
  expect(bid.line(walls).measured - wallsLine.measured).toBe(160);
});

test('totals follow a drag, and go back when it is dropped', () => {
  const { bid, tile, walls } = house();
  const [room] = bid.job.measurementsOf(tile.id);
  bid.job.preview([
    { ...room, points: room.points.map(([x, y]) => [2 * x, 2 * y]) },
  ]);
  expect(bid.measured(walls)).toBe('1,024.00 SF');
  bid.job.preview([]);
  expect(bid.measured(walls)).toBe('512.00 SF');
});

describe('followers', () => {
  test('stand under their first leader, and say what they follow', () => {
    const { bid, base, tile } = house();
    expect(
      underLeaders(bid.job.items).map(
        ({ item, depth }) => `${depth} ${item.name}`,
      ),
    ).toEqual(['0 Tile', '1 Base', '2 Walls', '0 Plank']);
    expect(underLeaders([base])).toEqual([{ item: base, depth: 0 }]);
    expect([followsText(bid.job, base), followsText(bid.job, tile)]).toEqual([
      'from Tile and Plank perimeter',
      '',
    ]);
  });

  test('go with their last leader, and not before', () => {
    const { bid, tile, plank } = house();
    bid.apply(removeItems(bid.job, [tile.id]));
    expect(bid.job.items.map(({ name }) => name)).toEqual([
      'Plank',
      'Base',
      'Walls',
    ]);
    bid.apply(removeItems(bid.job, [plank.id]));
    expect(bid.job.items).toEqual([]);
  });

  test('cannot make a circle', () => {
    const { bid, tile, walls } = house();
    expect(() =>
      bid.apply([
        updated('lineItems', tile, {
          follows: [{ itemId: walls.id, takes: 'converted' }],
        }),
      ]),
    ).toThrow('circle');
  });

  test("make their sizes relevant to the leader's measurements", () => {
    const { bid, tile, walls } = house();
    expect(reachedBy(bid.job, tile, 'height')).toEqual([
      { item: walls, usual: ft(8) },
    ]);
    expect(reachedBy(bid.job, tile, 'depth')).toEqual([]);
  });
});
