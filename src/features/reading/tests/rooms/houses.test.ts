import { shapeArea } from '../../../../shared/domain/geometry/shape';
import { RoomFinder } from '../../application/rooms/RoomFinder';
import { drawPlan, type Pen } from '../draughtsman';

const SCALE = { scaleUnitsPerPx: 1 / 36, scaleUnit: 'ft' } as const;

async function roomIn(draw: (pen: Pen) => void) {
  const open = await drawPlan([640, 560], draw);
  const answer = await new RoomFinder({ ...open.sheet, ...SCALE }).find(
    open,
    [440, 440],
  );
  if (typeof answer === 'string') {
    throw new Error(`No room: ${answer}`);
  }
  return answer;
}

/** There are 18 points to the foot, and the bedroom is 12 ft square, from 100 to 316 each way. */
async function bedroomIn(draw: (pen: Pen) => void) {
  const { outline } = await roomIn(draw);
  return {
    share: (shapeArea(outline) * SCALE.scaleUnitsPerPx ** 2) / 144,
    corners: outline.points.length,
    doorways: outline.doorways.length,
  };
}

const WHOLE = { share: expect.closeTo(1, 1.5), corners: 4 };
const SHELL = 'M91 91H549V459H91Z';
/** Rooms run the other way round from the shell, which makes them holes in its fill. */
const BEDROOM = 'M100 100V316H316V100Z';
const NEXT_DOOR = 'M323 100V450H540V100Z';
const BELOW = 'M100 323V450H316V323Z';
const WALLS = {
  black: { isFilled: true, width: 0 },
  grey: { isFilled: true, width: 0, grey: 0.6 },
  'two-line': { width: 0.9 },
};

describe.each(Object.entries(WALLS))('with %s walls', (_, style) => {
  test.each([
    ['sliding', 'M106 317h50v2h-50ZM152 320h50v2h-50Z'],
    ['folding', 'M106 316l17 -17l17 17M202 316l-17 -17l-17 17'],
  ])(
    'a closet behind %s doors on 4 in nibs is not part of the room',
    async (__, doors) => {
      const room = await bedroomIn(pen => {
        pen.path(
          `${SHELL}M100 100V316h6v7h-6v36H208v-36h-6v-7H316V100Z${NEXT_DOOR}M100 366V450H316V323H215V366Z`,
          style,
        );
        pen.path(doors);
      });
      expect(room).toEqual({ ...WHOLE, doorways: 1 });
    },
  );
});

test('folding doors close a closet that has no nibs', async () => {
  const room = await bedroomIn(pen => {
    pen.path(
      `${SHELL}M100 100V359H208V316H316V100Z${NEXT_DOOR}M100 366V450H316V323H215V366Z`,
      WALLS.black,
    );
    pen.path('M101 318l19 -19l19 19M207 318l-19 -19l-19 19');
  });
  expect(room).toEqual({ ...WHOLE, doorways: 1 });
});

test('a filled wall goes on past a chimney behind it', async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, WALLS.black);
    pen.path('M180 320h70v60h-70Z', WALLS.black);
  });
  expect(room).toMatchObject({ ...WHOLE, doorways: 0 });
});

test('one heavy line across a room is no wall', async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, WALLS.grey);
    pen.path('M100 145H316', { width: 3.9, grey: 0.6 });
  });
  expect(room).toMatchObject(WHOLE);
});

test('the heavy dashes round a detail do not thicken the wall beside them', async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, { width: 2 });
    pen.path(`M307 108${'v40m0 13'.repeat(4)}`, { width: 2.4 });
  });
  expect(room).toMatchObject(WHOLE);
});

test('a room stops at the studs inside a brick wall, where its partitions do', async () => {
  const room = await bedroomIn(pen => {
    pen.path(`M85 85H555V465H85Z${BEDROOM}${NEXT_DOOR}${BELOW}`, {
      width: 0.9,
    });
    pen.path('M79 79H561V471H79Z', { width: 0.9 });
    for (let at = 85; at < 460; at += 4) {
      pen.path(`M79 ${at}l6 6M${at} 79l6 6`);
    }
  });
  expect(room).toMatchObject(WHOLE);
});

test('a plumbing wall is a wall, though no other is as thick', async () => {
  const room = await bedroomIn(pen =>
    pen.path(
      `${SHELL}${BEDROOM}M340 100V170H540V100ZM340 177V243H540V177ZM340 250V316H540V250ZM100 323V450H540V323Z`,
      WALLS['two-line'],
    ),
  );
  expect(room).toMatchObject(WHOLE);
});

test('a faint wall that stays is a wall among bold new ones', async () => {
  const room = await bedroomIn(pen => {
    pen.path(
      `${SHELL}M316 316H100V100H316M326 100H540V316H326M100 323V450H540V323Z`,
      { width: 2.4 },
    );
    pen.path('M316 100V316', { width: 0.5, grey: 0.55 });
    pen.path('M326 100V316', { width: 1.1 });
  });
  expect(room).toMatchObject(WHOLE);
});

test('a bed drawn in heavy lines takes no bite where walls are filled', async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, WALLS.black);
    pen.path('M40 40H600V520H40ZM60 60H580V500H60Z');
    pen.path('M150 100v100h90V100M157 100v93h76V100', { width: 1.6 });
  });
  expect(room).toMatchObject(WHOLE);
});

test('a long room is read again only as widely as its floor reaches', async () => {
  const open = await drawPlan([1200, 1200], pen =>
    pen.path(
      'M491 491H653V1069H491ZM500 500V1060H644V985h9v-54h-9V500Z',
      WALLS.black,
    ),
  );
  const readPixels = jest.spyOn(open.document, 'readPixels');
  const room = await new RoomFinder({ ...open.sheet, ...SCALE }).find(
    open,
    [1144, 1240],
  );
  expect(room).toMatchObject({ isSure: true });
  const [first, second] = new Set(
    readPixels.mock.calls.map(([, { width }]) => width),
  );
  expect(second).toBeLessThan(first / 2);
});

test('black ducts over a building in halftone do not part a room', async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, { width: 2.4, grey: 0.67 });
    pen.path('M160 180H500v9H160ZM360 189V420h9V189', { width: 1.6 });
  });
  expect(room).toMatchObject(WHOLE);
});

test('every tap in a room gives one outline', async () => {
  const open = await drawPlan([1400, 1400], pen => {
    const place = { at: [500, 500], turn: 3 } as const;
    pen.path(
      `${SHELL}M100 100V316H200v-2H316V190h-2V100Z${NEXT_DOOR}${BELOW}`,
      { ...WALLS['two-line'], ...place },
    );
  });
  const areas = [];
  for (const step of [0, 59, 203]) {
    const answer = await new RoomFinder({ ...open.sheet, ...SCALE }).find(
      open,
      [1300 + step, 1500 - step],
    );
    areas.push(
      typeof answer === 'string' ? 0 : shapeArea(answer.outline) / 36 ** 2,
    );
  }
  expect(areas[0]).toBeCloseTo(143, -0.5);
  expect(areas).toEqual(Array(3).fill(expect.closeTo(areas[0], 3)));
});

test('a wall with one line thinned, as by a scanner, still parts two rooms', async () => {
  const room = await bedroomIn(pen => {
    pen.path(`${SHELL}M100 100V316H540V100ZM100 323V450H540V323Z`, {
      width: 1.6,
    });
    pen.path('M316 100V316', { width: 0.75 });
    pen.path('M326 100V316', { width: 1.7 });
    pen.path('M60 40V500M40 60H600M580 40V500M40 520H600', { width: 0.4 });
  });
  expect(room).toMatchObject(WHOLE);
});

test.each([0, 0.18])(
  'a face drawn as two lines that touch is one face, %d pt along',
  async shift => {
    const room = await bedroomIn(pen => {
      pen.path(`${SHELL}M100 100V316H540V100ZM100 323V450H540V323Z`, {
        width: 2.2,
      });
      pen.path('M315.3 100V316M316.7 100V316M322.3 100V316M323.7 100V316', {
        width: 1.15,
        at: [shift, 0],
      });
    });
    expect(room).toMatchObject(WHOLE);
  },
);

const WITH_DOORWAY = `${SHELL}M100 100V316H140v7H100V450H316V323H185v-7H316V100Z${NEXT_DOOR}`;

test("a door's leaf and the shelf beside it make no wall", async () => {
  const room = await bedroomIn(pen => {
    pen.path(WITH_DOORWAY, { width: 1.2 });
    pen.path('M131 316v-43M138 316v-45', { width: 1.2 });
    pen.path('M140.5 316v-45A45 45 0 0 1 185.5 316M60 40V500M40 60H600');
  });
  expect(room).toEqual({ ...WHOLE, doorways: 1 });
});

test("a shower's cross is no folding door", async () => {
  const room = await bedroomIn(pen => {
    pen.path(
      `${SHELL}M100 100V193H316V100ZM100 200V316H316V200Z${NEXT_DOOR}M100 323V450H236V323ZM243 323V450H316V323Z`,
      WALLS.black,
    );
    pen.path('M241 314l21 -21l-21 -21M270 285l14 -14M270 301l14 14');
  });
  expect(room).toEqual({
    ...WHOLE,
    share: expect.closeTo(116 / 216, 1.5),
    doorways: 0,
  });
});

test('a printed area takes in the shower behind its screen', async () => {
  const room = await bedroomIn(pen => {
    pen.path(`${SHELL}${BEDROOM}${NEXT_DOOR}${BELOW}`, WALLS.black);
    pen.path('M150 200h7v116h-7Z', WALLS.black);
    pen.path('M104 200v-46A46 46 0 0 1 150 200');
    pen.write('142 SF', [240, 160]);
  });
  expect(room.share).toBeCloseTo(141.5 / 144, 2);
});

test.each([
  ['a larger room', true, 'H540V450H323V150'],
  ['a nook', false, 'H420V200H323V150'],
])(
  'with a bare doorway in its corner to %s, a room is sure: %s',
  async (_, isSure, beyond) => {
    const room = await roomIn(pen =>
      pen.path(
        `M91 91H549V459H91ZM316 150V316H100V100${beyond}Z${BELOW}${isSure ? '' : 'M427 100H540V450H323V207H427Z'}`,
        WALLS['two-line'],
      ),
    );
    expect(room.isSure).toBe(isSure);
    expect(room.outline.points).toHaveLength(4);
  },
);

test("a dimension in line with a filled wall's insulation is no wall", async () => {
  const room = await bedroomIn(pen => {
    pen.path(SHELL + BEDROOM + NEXT_DOOR + BELOW, WALLS.grey);
    pen.path(`${SHELL}${BEDROOM}${NEXT_DOOR}${BELOW}M307 100V450`, {
      width: 0.7,
    });
    pen.path(`M307 324${'l9 3l-9 3'.repeat(21)}`);
  });
  expect(room).toMatchObject(WHOLE);
});
