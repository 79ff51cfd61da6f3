import {
  clip,
  concatTransformationMatrix,
  endPath,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
} from '@cantoo/pdf-lib';
import truth from '../../../../test/fixtures/saved-ways/truth.json';
import { MemoryFiles } from '../../../../test/standins/MemoryFiles';
import { NodePlanRenderer } from '../../../../test/standins/NodePlanRenderer';
import { aProject, sheetS } from '../../../../test/support/builders';
import {
  pdfOf,
  savedWay,
  shiftedPlan,
} from '../../../../test/support/planFiles';
import { PlanShelf } from '../../../shared/application/PlanShelf';
import {
  distance,
  transformPoint,
  type Box,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { lineUp, type Revision } from '../application/lineUp';
import { moveEnds } from '../domain/alignment';

const [WIDTH, HEIGHT] = [2448, 1584];
const PAGE = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
const PLAN = { x: 130, y: 100, width: 1750, height: 1200 };
/** Turned by 3° and printed at 80%. */
const SKEW: Transform = [0.799, 0.042, -0.042, 0.799, 250, 90];

const ROOMS = truth.rooms.map(({ polygon }) => ({
  points: polygon.map(([x, y]): SheetPoint => [x * WIDTH, y * HEIGHT]),
}));

/** `plain.pdf` with a box of it moved, in sheet pixels, which run down at 2 to the point. */
async function moved([a, b, c, d, e, f]: Transform, box: Box = PAGE) {
  const pdf = await PDFDocument.create();
  const [plan] = await pdf.embedPdf(savedWay('plain.pdf'));
  const page = pdf.addPage([plan.width, plan.height]);
  const [x, y, width, height] = [
    box.x,
    HEIGHT - box.y - box.height,
    box.width,
    box.height,
  ].map(px => px / 2);
  page.drawPage(plan);
  page.drawRectangle({ x, y, width, height, color: rgb(1, 1, 1) });
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      a,
      -b,
      -c,
      d,
      (c * HEIGHT + e) / 2,
      ((1 - d) * HEIGHT - f) / 2,
    ),
    rectangle(x, y, width, height),
    clip(),
    endPath(),
  );
  page.drawPage(plan);
  page.pushOperators(popGraphicsState());
  return pdf.save();
}

async function fitOf(
  revised: Uint8Array,
  given: Partial<Revision> = {},
  size = 1,
) {
  const files = new MemoryFiles();
  await files.write('old', savedWay('plain.pdf'));
  await files.write('new', revised);
  const drawing = (sourceFile: string, times: number) =>
    sheetS(aProject(), {
      sourceFile,
      widthPx: WIDTH * times,
      heightPx: HEIGHT * times,
    });
  return lineUp(new PlanShelf(new NodePlanRenderer(files)), {
    before: drawing('old', 1),
    after: drawing('new', size),
    measurements: ROOMS,
    ...given,
  });
}

async function expectFit(exact: Transform, ...given: Parameters<typeof fitOf>) {
  const { toNew, isLinedUp } = await fitOf(...given);
  const misses = ROOMS.flatMap(({ points }) => points).map(corner =>
    distance(transformPoint(toNew, corner), transformPoint(exact, corner)),
  );
  expect(Math.max(...misses)).toBeLessThan(1);
  expect(isLinedUp).toBe(true);
  return toNew;
}

test.each([0, 1.5, 5, 40, 200])(
  'a revision that moved by %d points lines up by itself, at its exact scale',
  async by => {
    const [a, b] = await expectFit(
      [1, 0, 0, 1, 2 * by, by],
      await shiftedPlan(by, by / 2),
    );
    expect([a, Math.abs(b)]).toEqual([1, 0]);
  },
);

test.each([
  ['half-size-print.pdf', 0.5],
  ['plain.png', 2550 / WIDTH],
])('%s lines up by itself', async (file, size) => {
  await expectFit([size, 0, 0, size, 0, 0], savedWay(file), {}, size);
});

// These copies hold every word twice, so only their lines can place them.
test.each<[string, Transform, Box]>([
  ['a print 0.3% smaller', [0.997, 0, 0, 0.997, 0, 0], PAGE],
  ['a print fitted to its margins', [0.96, 0, 0, 0.96, 49, 32], PAGE],
  ['a plan nudged within its border', [1, 0, 0, 1, 5, 3], PLAN],
  ['a plan moved within its border', [1, 0, 0, 1, 70, 40], PLAN],
])('%s lines up by itself', async (_, exact, box) => {
  await expectFit(exact, await moved(exact, box));
});

test('rough taps on a phone line a turned and reduced copy up to within a pixel', async () => {
  const from: Segment = [
    [330, 250],
    [1700, 1170],
  ];
  const to = moveEnds(SKEW, [
    [295, 275],
    [1740, 1150],
  ]);
  await expectFit(SKEW, await moved(SKEW), {
    taps: { from, to, coarseness: 5.6 },
  });
});

test.each([
  ['another sheet', async () => (await pdfOf(1)).save()],
  ['a print stretched one way', () => moved([1, 0, 0, 0.985, 0, 0])],
  [
    'a plan whose halves moved apart',
    () => moved([1, 0, 0, 1, 9, 0], { ...PLAN, x: 1300, width: 580 }),
  ],
  ['a file that cannot be read', async () => new Uint8Array()],
])('%s does not line up', async (_, make) => {
  expect((await fitOf(await make())).isLinedUp).toBe(false);
});
