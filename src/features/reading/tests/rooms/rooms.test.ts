import { readFileSync } from 'node:fs';
import truth from '../../../../../test/fixtures/saved-ways/truth.json';
import { savedWay } from '../../../../../test/support/planFiles';
import {
  distance,
  type Segment,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import {
  shapeArea,
  shapeLength,
} from '../../../../shared/domain/geometry/shape';
import type { OpenSheet } from '../../application/OpenSheet';
import {
  RoomFinder,
  type RoomAnswer,
} from '../../application/rooms/RoomFinder';
import { readRoomLabel } from '../../domain/rooms/roomLabel';
import { drawPlan, openPlan, type Pen } from '../draughtsman';
import { COPIES, inventPlan, WALL_STYLES } from './inventPlan';

const QUARTER_INCH = 1 / 36;

function tapper(
  open: OpenSheet,
  scaleUnitsPerPx = QUARTER_INCH,
  scaleUnit: 'ft' | 'm' = 'ft',
) {
  const finder = new RoomFinder({ ...open.sheet, scaleUnitsPerPx, scaleUnit });
  return (at: SheetPoint, lines?: Segment[]) => finder.find(open, at, lines);
}

function found(answer: RoomAnswer, scale = QUARTER_INCH) {
  if (typeof answer === 'string') {
    throw new Error(`No room: ${answer}`);
  }
  return {
    ...answer.outline,
    isSure: answer.isSure,
    area: shapeArea(answer.outline) * scale ** 2,
  };
}

test.each([
  'plain.pdf',
  'rotate-90.pdf',
  'half-size-print.pdf',
  'white-on-blue.jpg',
])(
  'each room of %s is four corners on the inside faces, with its doorways',
  async file => {
    const open = await openPlan(savedWay(file));
    const { widthPx, heightPx, sourceType } = open.sheet;
    const scale = 68 / widthPx;
    const tap = tapper(open, scale);
    for (const [index, { seed, squareFeet, label }] of truth.rooms.entries()) {
      const room = found(
        await tap([seed[0] * widthPx, seed[1] * heightPx]),
        scale,
      );
      expect(room.area / squareFeet).toBeCloseTo(1, 1.7);
      expect(room.points).toHaveLength(4);
      expect(room).toMatchObject({
        isSure: true,
        openEdges: [],
        name: sourceType === 'pdf' ? label : '',
      });
      expect(room.doorways.map(ends => distance(...ends) * scale)).toEqual(
        Array(index % 3 === 2 ? 1 : 2).fill(expect.closeTo(3, 0.6)),
      );
    }
  },
);

test('fittings, door swings and tags take no bites out of the demo house', async () => {
  const tap = tapper(
    await openPlan(readFileSync('assets/demo/demo-house.pdf')),
  );
  for (const [at, name] of [
    [[1150, 500], 'BATH'],
    [[1400, 400], 'BEDROOM 2'],
    [[1400, 950], 'BEDROOM 1'],
  ] as const) {
    const room = found(await tap(at));
    expect(room).toMatchObject({ name, isSure: true });
    expect(room.points).toHaveLength(name === 'BEDROOM 2' ? 6 : 4);
  }
});

test.each(
  WALL_STYLES.map((walls, i) => ({
    walls,
    copy: COPIES[(i + 1) % 3],
    seed: 100 + i,
  })),
)(
  'an invented house with $walls walls, as a $copy',
  async ({ seed, ...manner }) => {
    const { png, scale, rooms } = await inventPlan(seed, manner);
    const tap = tapper(await openPlan(png), scale, 'm');
    const results = [];
    for (const room of rooms) {
      const { area, isSure } = found(await tap(room.tap), scale);
      results.push({ error: Math.abs(area / room.area - 1), isSure });
    }
    expect(results.filter(({ error }) => error > 0.03).length).toBeLessThan(2);
    expect(
      results.filter(({ error, isSure }) => error > 0.05 && isSure),
    ).toEqual([]);
  },
);

test('a tap that is in no room says why', async () => {
  const tap = tapper(await openPlan(savedWay('plain.pdf')));
  expect(await tap([903, 600])).toBe('on a wall');
  expect(await tap([1000, 200])).toBe('not enclosed');
  expect(await tap([1000, 1350])).toBe('not enclosed');
  expect(await tap([-5, 200])).toBe('not enclosed');
  const blank = tapper(await drawPlan([400, 300], () => {}));
  expect(await blank([400, 300])).toBe('not enclosed');
});

test('a drawn line closes an open space, and is no wall', async () => {
  const open = await drawPlan([600, 500], pen =>
    pen.path('M91 91H469V316H460V100H100V316H91Z', {
      isFilled: true,
      width: 0,
    }),
  );
  const tap = tapper(open);
  expect(await tap([500, 400])).toBe('not enclosed');

  const room = found(
    await tap(
      [500, 400],
      [
        [
          [212, 560],
          [910, 560],
        ],
      ],
    ),
  );
  expect(room.area / 200).toBeCloseTo(1, 1.6);
  expect(room.points).toHaveLength(4);
  expect(shapeLength(room, room.openEdges) * QUARTER_INCH).toBeCloseTo(40, 0);
});

test('a sketch with one-line walls is measured, but is not sure', async () => {
  const open = await drawPlan([500, 400], pen =>
    pen.path('M100 100h216v180h-216Z', { width: 1 }),
  );
  const room = found(await tapper(open)([400, 400]));
  expect(room.area / 120).toBeCloseTo(1, 1.3);
  expect(room.isSure).toBe(false);
});

describe('in a walled space of 20 by 12 ft', () => {
  const FILLED = { isFilled: true, width: 0 };
  const wall = (pen: Pen, x: number, y: number, long: number, deep: number) =>
    pen.path(`M${x} ${y}h${long}v${deep}h${-long}Z`, FILLED);
  /** The drawing adds the bottom wall. There are 18 points to the foot. */
  const roomWith = async (draw: (pen: Pen) => void) => {
    const open = await drawPlan([600, 560], pen => {
      pen.path('M91 91H469V316H460V100H100V316H91Z', FILLED);
      pen.path('M60 40V500M40 60H560M520 40V500M40 520H560', { width: 0.4 });
      draw(pen);
    });
    return found(await tapper(open)([500, 480]));
  };

  test('a sliding door is a doorway, and a sliding window is not', async () => {
    const slider = (pen: Pen) => {
      wall(pen, 91, 316, 129, 9);
      wall(pen, 328, 316, 141, 9);
      pen.path('M220 318h56v2.5h-56ZM272 320.5h56v2.5h-56Z', { width: 0.5 });
    };
    const { doorways } = await roomWith(slider);
    expect(doorways.map(ends => distance(...ends) * QUARTER_INCH)).toEqual([
      expect.closeTo(6, 0.5),
    ]);
    const glazed = await roomWith(pen => {
      slider(pen);
      pen.path('M220 316h108M220 325h108', { width: 0.5 });
    });
    expect(glazed.doorways).toEqual([]);
  });

  test.each([
    [180, 157.1],
    [300, 45.4],
  ])('a bow of radius %d adds its %d SF', async (radius, added) => {
    const room = await roomWith(pen =>
      pen.path(
        `M100 316A${radius} ${radius} 0 0 0 460 316H${radius > 180 ? 475 : 469}A${radius + 9} ${radius + 9} 0 0 1 ${radius > 180 ? 85 : 91} 316Z`,
        FILLED,
      ),
    );
    expect(room.area / (240 + added)).toBeCloseTo(1, 1.4);
  });

  test('a cupboard whose corner is blanked out by a label puts the room in doubt', async () => {
    const room = await roomWith(pen => {
      wall(pen, 91, 316, 378, 9);
      wall(pen, 380, 100, 7, 68);
      wall(pen, 414, 196, 46, 7);
    });
    expect(room.isSure).toBe(false);
  });
});

describe('the label in a room of 20 m²', () => {
  const read = (...lines: [text: string, y: number][]) =>
    readRoomLabel(
      lines.map(([text, y]) => ({
        text,
        box: { x: 40, y, width: 20, height: 4 },
        upright: false,
        size: 4,
      })),
      [
        [0, 0],
        [100, 0],
        [100, 100],
        [0, 100],
      ],
      { area: 20, perimeter: 18 },
    );

  test('joins a stacked name and number, and leaves out codes and sizes', () => {
    expect(
      read(
        ['CPT-1', 10],
        ['PATIENT', 40],
        ['ROOM', 45],
        ['137', 50],
        [`12'-0" x 18'-0"`, 55],
        ['HALL', 120],
      ),
    ).toMatchObject({
      name: 'PATIENT ROOM 137',
      disagrees: false,
    });
  });

  test('may give the area to the middle of the walls, under a printed size', () => {
    expect(read(['232 SQ FT', 45]).disagrees).toBe(true);
    expect(read([`13'-1" X 16'-5"`, 40], ['232 SQ FT', 45])).toMatchObject({
      disagrees: false,
      isConfirmed: false,
    });
  });

  test('confirms the outline only if its area fits closely', () => {
    expect(read(['20,14 m²', 40]).isConfirmed).toBe(true);
    expect(read(['20 m²', 40]).isConfirmed).toBe(false);
    expect(read(['20,70 m²', 40]).isConfirmed).toBe(false);
  });

  test.each([
    ['215 SF', false],
    ['20,14 m²', false],
    ['119 SF', true],
    ['KITCHEN', true],
    ['CL.', true],
  ])('beside "%s", doubts the outline: %s', (text, disagrees) => {
    expect(read(['OFFICE', 20], [text, 70])).toMatchObject({
      name: 'OFFICE',
      disagrees,
    });
  });
});
