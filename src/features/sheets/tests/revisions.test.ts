import fc from 'fast-check';
import truth from '../../../../test/fixtures/saved-ways/truth.json';
import { MemoryFiles } from '../../../../test/standins/MemoryFiles';
import { NodePlanRenderer } from '../../../../test/standins/NodePlanRenderer';
import {
  anItem,
  aProject,
  drawn,
  sheetS,
} from '../../../../test/support/builders';
import { savedWay, shiftedPlan } from '../../../../test/support/planFiles';
import { PlanShelf } from '../../../shared/application/PlanShelf';
import type { Drawing } from '../../../shared/domain/entities';
import {
  distance,
  transformPoint,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { reversed } from '../../../shared/domain/job/changes';
import { Job } from '../../../shared/domain/job/Job';
import { compareDrawings } from '../application/compareDrawings';
import {
  drawingOf,
  replaceDrawing,
  restorePlan,
} from '../application/replaceDrawing';
import { alignByPoints, pageOnPage } from '../domain/alignment';
import { CHANGE_COLOURS } from '../domain/twoColours';

const project = aProject();
const sheet = sheetS(project, {
  sourceFile: 'plain',
  widthPx: 2448,
  heightPx: 1584,
  scaleUnitsPerPx: 4 / 144,
});
const PLAIN = drawingOf(sheet);
const HALF = { ...PLAIN, sourceFile: 'half', widthPx: 1224, heightPx: 792 };
const SHIFTED = { ...PLAIN, sourceFile: 'shifted' };
const SHIFT: Transform = [1, 0, 0, 1, 80, 50];

const roomsOn = ({ widthPx, heightPx }: Drawing) =>
  truth.rooms.map(({ polygon }) =>
    polygon.map(([x, y]): SheetPoint => [x * widthPx, y * heightPx]),
  );

function house() {
  const lineItems = truth.rooms.map(({ label }) =>
    anItem(project, { name: label }),
  );
  const measurements = roomsOn(PLAIN).map((room, i) =>
    drawn(lineItems[i], sheet, room, { doorways: [[room[0], room[1]]] }),
  );
  return new Job({ project, sheets: [sheet], lineItems, measurements });
}

const replace = (
  job: Job,
  drawing: Drawing,
  toNew: Transform,
  isLinedUp = true,
) =>
  job.apply(
    replaceDrawing(job, { sheetId: sheet.id, drawing, toNew, isLinedUp }),
  );

function expectRooms(job: Job, outlines: SheetPoint[][]) {
  truth.rooms.forEach((room, i) => {
    const { points, doorways } = job.measurementsOn(sheet.id)[i];
    expect(job.lines[i].measured).toBeCloseTo(room.squareFeet, 2);
    points.forEach((point, corner) =>
      expect(distance(point, outlines[i][corner])).toBeLessThan(1e-6),
    );
    expect(doorways).toEqual([[points[0], points[1]]]);
  });
}

test('on a half-size print every room keeps its area and its walls, until one Undo', () => {
  const job = house();
  const made = replace(job, HALF, pageOnPage(PLAIN, HALF));
  expectRooms(job, roomsOn(HALF));
  job.apply(reversed(made));
  expectRooms(job, roomsOn(PLAIN));
  expect(job.sheets).toEqual([sheet]);
});

test.each([true, false])(
  'the scale stays checked only if the drawings line up (%s)',
  isLinedUp => {
    const job = house();
    replace(job, SHIFTED, pageOnPage(PLAIN, SHIFTED), isLinedUp);
    expectRooms(job, roomsOn(PLAIN));
    expect(job.sheets[0].scaleChecked).toBe(isLinedUp);
  },
);

test('a second addendum keeps both earlier drawings lined up', () => {
  const job = house();
  replace(job, HALF, pageOnPage(PLAIN, HALF));
  replace(job, SHIFTED, [2, 0, 0, 2, 80, 50]);
  expectRooms(
    job,
    roomsOn(PLAIN).map(room => room.map(point => transformPoint(SHIFT, point))),
  );
  expect(job.sheets[0].superseded.map(({ toSheet }) => toSheet)).toEqual([
    SHIFT,
    [2, 0, 0, 2, 80, 50],
  ]);
});

test('any two points land on their partners, and no quantity moves', () => {
  const point = fc.tuple(
    fc.integer({ min: 0, max: 3000 }),
    fc.integer({ min: 0, max: 3000 }),
  );
  const span = fc.tuple(point, point).filter(ends => distance(...ends) > 100);
  fc.assert(
    fc.property(span, span, (from, to) => {
      const toNew = alignByPoints(from, to);
      from.forEach((end, i) =>
        expect(distance(transformPoint(toNew, end), to[i])).toBeLessThan(1e-6),
      );
      const job = house();
      replace(job, SHIFTED, toNew);
      expect(job.lines[0].measured).toBeCloseTo(224, 2);
    }),
  );
});

test('taps that miss by a little leave a shifted sheet square and at its exact scale', () => {
  const [a, b, , , e, f] = alignByPoints(
    [
      [300, 240],
      [1740, 1180],
    ],
    [
      [382, 289],
      [1818, 1231],
    ],
    [1],
    3,
  );
  expect([a, Math.abs(b), e, f]).toEqual([1, 0, 80, 50]);
});

test('a lost plan comes back only from a file of the same name and size', () => {
  const job = house();
  expect(restorePlan(job, sheet, [HALF])).toEqual([]);
  expect(
    restorePlan(job, sheet, [{ ...SHIFTED, fileName: 'other.pdf' }]),
  ).toEqual([]);
  job.apply(restorePlan(job, sheet, [{ ...PLAIN, sourceFile: 'again' }]));
  expect(job.sheets).toEqual([{ ...sheet, sourceFile: 'again' }]);
});

async function shelfOfPlans() {
  const files = new MemoryFiles();
  await files.write('plain', savedWay('plain.pdf'));
  await files.write('half', savedWay('half-size-print.pdf'));
  await files.write('shifted', await shiftedPlan(40, 25));
  return new PlanShelf(new NodePlanRenderer(files));
}

describe('old and new in two colours', () => {
  async function compare(
    before: Drawing,
    after: Drawing,
    toNew: Transform,
    box = { x: 0, y: 0, width: 9000, height: 9000 },
  ) {
    const shelf = await shelfOfPlans();
    const { uri } = (await compareDrawings(
      shelf,
      { before, after, toNew },
      box,
      new AbortController().signal,
    ))!;
    const bmp = Buffer.from(uri.split(',')[1], 'base64');
    const used = [...new Set(bmp.subarray(bmp.readUInt32LE(10)))].map(index =>
      bmp.readUInt32LE(54 + 4 * index),
    );
    const shows = Object.entries(CHANGE_COLOURS).flatMap(([kind, colour]) =>
      used.includes(parseInt(colour.slice(1), 16)) ? kind : [],
    );
    return shows.filter(kind => kind !== 'same');
  }

  test('a half-size print shows no change', async () => {
    const changes = await compare(PLAIN, HALF, pageOnPage(PLAIN, HALF));
    expect(changes).toEqual([]);
  });

  test('a shifted copy that is lined up shows only its new wall', async () => {
    const changes = await compare(PLAIN, SHIFTED, SHIFT, {
      x: 300,
      y: 300,
      width: 900,
      height: 700,
    });
    expect(changes).toEqual(['added']);
  });
});
