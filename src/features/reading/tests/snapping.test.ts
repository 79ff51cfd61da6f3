import { NodePlanRenderer } from '../../../../test/standins/NodePlanRenderer';
import { savedWay } from '../../../../test/support/planFiles';
import { PlanShelf } from '../../../shared/application/PlanShelf';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { readGrey } from '../application/readGrey';
import { DrawingSnaps } from '../application/snapping/DrawingSnaps';
import { drawPlan, openPlan } from './draughtsman';

/** In the pixels of `plain.pdf`, whatever the file's own size. */
async function snapsOn(file: string) {
  const bytes = savedWay(file);
  const { sheet, work } = await openPlan(bytes);
  const shelf = new PlanShelf(
    new NodePlanRenderer({ read: async () => bytes, write: async () => {} }),
  );
  const reads = jest.spyOn(shelf, 'use');
  const snaps = new DrawingSnaps(shelf, work);
  const size = sheet.widthPx / 2448;
  const now = ([x, y]: SheetPoint) =>
    snaps
      .nearest(sheet, [x * size, y * size], 16 * size)
      ?.map(place => place / size);
  async function settled(at: SheetPoint) {
    now(at);
    while (snaps.version() < reads.mock.calls.length) {
      await new Promise<void>(snaps.subscribe);
    }
    return now(at);
  }
  return { now, settled, reads };
}

describe.each(['plain.pdf', 'white-on-blue.jpg'])('on %s', file => {
  test.each([
    ['the centre of a dimension’s tick', 300, 154],
    ['the centre of its other tick', 1740, 154],
    ['the tick of an upright dimension', 210, 1180],
    ['the inside faces at a room’s corner', 318, 262],
    ['the outside corner of the house', 1740, 1180],
  ])('a pointer on or near %s gets it', async (_, x, y) => {
    const { settled } = await snapsOn(file);
    const digits = file.endsWith('pdf') ? 0 : -0.4;
    const exact = [expect.closeTo(x, digits), expect.closeTo(y, digits)];
    expect(await settled([x, y])).toEqual(exact);
    expect(await settled([x + 4, y - 4])).toEqual(exact);
  });
});

test('a line’s loose end is a point, but lettering and bare floor are not', async () => {
  const { settled } = await snapsOn('plain.pdf');
  expect(await settled([1742, 226])).toEqual([
    expect.closeTo(1740, 0),
    expect.closeTo(230, -0.4),
  ]);
  expect(await settled([606, 506])).toBeUndefined();
  expect(await settled([640, 640])).toBeUndefined();
});

test('each face of a thin partition has its own corner', async () => {
  const { sheet, document, work } = await drawPlan([100, 100], pen =>
    pen.path('M20 10 V50 H80 M20 90 V51.2 H80', { width: 0.3 }),
  );
  const box = { x: 0, y: 0, width: 200, height: 200 };
  const points = await work.run(
    'findSnapPoints',
    await readGrey(document, sheet, box, 2),
  );
  expect(points.map(({ at }) => at)).toEqual(
    expect.arrayContaining(
      [100, 102.4].map(y => [expect.closeTo(40, 0), expect.closeTo(y, 0)]),
    ),
  );
});

test('a sweeping pointer never waits, and only where it stops is read, once', async () => {
  const { now, settled, reads } = await snapsOn('plain.pdf');
  for (let x = 2200; x > 400; x -= 100) {
    expect(now([x, 154])).toBeUndefined();
  }
  await settled([300, 154]);
  expect(now([302, 152])).toBeDefined();
  expect(reads).toHaveBeenCalledTimes(2);
});
