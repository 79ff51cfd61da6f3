import sharp from 'sharp';
import truth from '../../../../test/fixtures/saved-ways/truth.json';
import { savedWay } from '../../../../test/support/planFiles';
import { seeded } from '../../../../test/support/seeded';
import { PX_PER_POINT } from '../../../shared/domain/entities';
import { Cancelled } from '../../../shared/domain/errors';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { OpenSheet } from '../application/OpenSheet';
import { readGrey } from '../application/readGrey';
import { findLike } from '../application/symbols/findLike';
import { circle, drawPlan, openPlan, type Pen } from './draughtsman';

const PAGE: [number, number] = [560, 320];

/** Each with another device that is drawn much like it. */
const SYMBOLS = {
  outlet: [`${circle(6)} M-2 -11 V5.6 M2 -11 V5.6`, `${circle(6)} M0 -11 V6`],
  light: [`${circle(8)} M-5.6 -5.6 L5.6 5.6 M5.6 -5.6 L-5.6 5.6`, circle(8)],
  diffuser: [
    'M-9 -9 H9 V9 H-9 Z M-9 -9 L9 9',
    'M-9 -9 H9 V9 H-9 Z M-9 -9 L9 9 M9 -9 L-9 9',
  ],
};
const FLAG = 'M-5 10 V-10 L7 -5 L-5 0 M-5 10 H2';
const MIRRORED_FLAG = 'M5 10 V-10 L-7 -5 L5 0 M5 10 H-2';

const SPOTS = Array.from({ length: 18 }, (_, i): SheetPoint => [
  60 + 83.3 * (i % 6),
  60 + 97.7 * Math.floor(i / 6),
]);
const inPixels = ([x, y]: SheetPoint): SheetPoint => [
  x * PX_PER_POINT,
  y * PX_PER_POINT,
];

const boxAt = ([x, y]: SheetPoint, reach: number) => ({
  x: x - reach,
  y: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});

/** Which of the places got each verdict; -1 stands for a match at none of them. */
async function search(
  open: OpenSheet,
  places: readonly SheetPoint[],
  reach = 28,
) {
  const finding = await findLike(open, boxAt(places[0], reach));
  const given = (wanted: string) =>
    finding?.matches
      .filter(({ verdict }) => verdict === wanted)
      .map(({ centre }) =>
        places.findIndex(place => distance(place, centre) < 22),
      )
      .sort((a, b) => a - b);
  return {
    sure: given('sure'),
    doubtful: given('doubtful'),
    legend: given('legend'),
  };
}

const first = (count: number) => Array.from({ length: count }, (_, i) => i);

/** Twelve of a symbol, turned every way, and six of its lookalike, among wires and grid lines. */
function scatter(pen: Pen, [symbol, lookalike]: string[], seed: number) {
  const chance = seeded(seed);
  SPOTS.forEach((at, i) => {
    const turn = i === 0 ? 0 : chance.oneOf([0, 90, 180, 270, 45, 30, 112]);
    pen.path(i < 12 ? symbol : lookalike, {
      at,
      turn,
      width: 0.8,
      grey: i % 4 === 3 ? 0.55 : 0,
    });
    if (i % 3 === 1) {
      pen.path('M-38 3 H38', { at, turn: chance.below(180) });
    }
  });
  pen.path(`M0 ${SPOTS[6][1] - 4} H560`, { grey: 0.5 });
}

/** Blurred, grainy and a little askew, on grey paper. */
async function scanned({ document, sheet }: OpenSheet) {
  const whole = { x: 0, y: 0, width: sheet.widthPx, height: sheet.heightPx };
  const { width, height, pixels } = (await readGrey(document, sheet, whole, 1))
    .image;
  const chance = seeded(5);
  const grainy = pixels.map(tone => 30 + 0.72 * tone + chance.below(36));
  const photo = await sharp(Buffer.from(grainy), {
    raw: { width, height, channels: 1 },
  })
    .rotate(0.6, { background: '#e6e6e6' })
    .blur(0.6)
    .jpeg({ quality: 60 })
    .toBuffer();
  return openPlan(new Uint8Array(photo));
}

test.each(['plain.pdf', 'plain.png', 'white-on-blue.jpg'])(
  'all 18 outlets of %s are found',
  async file => {
    const open = await openPlan(savedWay(file));
    const { widthPx, heightPx } = open.sheet;
    const outlets = truth.outlets.map(([x, y]): SheetPoint => [
      x * widthPx,
      y * heightPx,
    ]);
    expect(await search(open, outlets, 22)).toMatchObject({
      sure: first(18),
      doubtful: [],
    });
  },
);

describe.each(Object.entries(SYMBOLS))('a %s', (name, drawings) => {
  const plan = () =>
    drawPlan(PAGE, pen => scatter(pen, drawings, 977 * name.length));

  test('is found turned, pale or crossed by a line, and its lookalike is not counted', async () => {
    expect((await search(await plan(), SPOTS.map(inPixels))).sure).toEqual(
      first(12),
    );
  });

  test('is found on a scan', async () => {
    const { sure } = await search(
      await scanned(await plan()),
      SPOTS.map(inPixels),
      34,
    );
    expect(sure).toEqual(first(12));
  });
});

test('mirrored ones are found', async () => {
  const open = await drawPlan(PAGE, pen =>
    SPOTS.slice(0, 8).forEach((at, i) =>
      pen.path(i % 2 ? MIRRORED_FLAG : FLAG, {
        at,
        turn: 90 * (i >> 1),
        width: 0.8,
      }),
    ),
  );
  expect((await search(open, SPOTS.map(inPixels))).sure).toEqual(first(8));
});

test('one with a mark or a filled part inside is set apart as doubtful', async () => {
  const open = await drawPlan(PAGE, pen => {
    SPOTS.slice(0, 5).forEach(at =>
      pen.path(SYMBOLS.diffuser[0], { at, width: 0.8 }),
    );
    pen.write('E', [SPOTS[3][0] + 4, SPOTS[3][1] - 1], { size: 7 });
    pen.path(circle(3.5), { at: SPOTS[4], isFilled: true });
  });
  expect(await search(open, SPOTS.map(inPixels))).toMatchObject({
    sure: first(3),
    doubtful: [3, 4],
  });
});

test('a loose box that catches a wall, a wire and a label finds the same', async () => {
  const open = await drawPlan(PAGE, pen => {
    SPOTS.slice(0, 6).forEach((at, i) =>
      pen.path(SYMBOLS.outlet[0], { at, turn: 90 * i, width: 0.8 }),
    );
    pen.path('M0 43 H120 V49 H0 Z', { isFilled: true });
    pen.path('M55 64 L48 74 H10');
    pen.write('CIRCUIT 12', [72, 72], { size: 6, fromStart: true });
  });
  expect((await search(open, SPOTS.map(inPixels), 38)).sure).toEqual(first(6));
});

test('dashed wires that end in the middle of the sample are no part of it', async () => {
  const open = await drawPlan(PAGE, pen => {
    SPOTS.slice(0, 10).forEach((at, i) => {
      pen.path(`${circle(8)} M-8 -8 H8 V8 H-8 Z`, { at });
      for (const turn of i === 0 ? [20, 160, 245] : [37 * i]) {
        pen.path('M0 0 H17 M27 0 H38', { at, turn });
      }
    });
  });
  expect((await search(open, SPOTS.map(inPixels), 22)).sure).toEqual(first(10));
});

test('among many exact copies, one with a stroke more is set apart', async () => {
  const spots = SPOTS.flatMap(([x, y]): SheetPoint[] => [
    [x, y],
    [x + 40, y + 30],
  ]);
  const open = await drawPlan(PAGE, pen => {
    spots.forEach(at => pen.path(SYMBOLS.outlet[0], { at, width: 0.8 }));
    pen.path('M0 -14 V6', { at: spots[35], width: 0.8 });
  });
  expect(await search(open, spots.map(inPixels))).toMatchObject({
    sure: first(35),
    doubtful: [35],
  });
});

test('a sample from the legend finds larger ones on the plan, and does not count itself', async () => {
  const open = await drawPlan(PAGE, pen => {
    pen.path('M-6 -6 H6 V6 H-6 Z M-6 -6 L6 6', { at: SPOTS[0], width: 0.7 });
    ['Return grille', 'Supply diffuser', 'Thermostat', 'Fire damper'].forEach(
      (words, i) => pen.write(words, [82, 63 + 18 * i], { fromStart: true }),
    );
    SPOTS.slice(14).forEach(at =>
      pen.path(SYMBOLS.diffuser[0], { at, width: 0.8 }),
    );
  });
  expect(await search(open, SPOTS.map(inPixels), 18)).toMatchObject({
    sure: [14, 15, 16, 17],
    legend: [0],
  });
});

test('a box with nothing in it, or only a wall, holds no symbol', async () => {
  const open = await openPlan(savedWay('plain.pdf'));
  const boxes = [
    boxAt([520, 420], 20),
    boxAt([520, 253], 20),
    boxAt([520, 420], 0),
    boxAt([-90, -90], 20),
  ];
  for (const box of boxes) {
    expect(await findLike(open, box)).toBeNull();
  }
});

test('a search can be called off part way', async () => {
  const control = new AbortController();
  const options = { signal: control.signal, onProgress: () => control.abort() };
  const open = await openPlan(savedWay('plain.pdf'));
  await expect(findLike(open, boxAt([692, 282], 22), options)).rejects.toThrow(
    Cancelled,
  );
});
