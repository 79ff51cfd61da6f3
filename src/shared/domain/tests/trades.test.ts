import { Estimate, ft, inches } from '../../../../test/support/Estimate';
import type { ConversionStep, Opening } from '../entities';
import { updated } from '../job/changes';
import { inAnotherUnit } from '../pricing/unitCost';
import { pitchFactor } from '../quantities/convert';
import { unitInSystem } from '../units/units';

const high = (feet: number, sides = 1): ConversionStep => ({
  type: 'height',
  height: ft(feet),
  sides,
});
const pack = (unit: string, value: number, per: string): ConversionStep => ({
  type: 'coverage',
  unit,
  covers: { value, unit: per },
});
const times = (factor: number, label: string): ConversionStep => ({
  type: 'times',
  factor,
  label,
});
const STUDS: ConversionStep = {
  type: 'spacing',
  spacing: inches(16),
  plusOne: true,
};
const SLAB: ConversionStep = { type: 'depth', depth: inches(4) };
const DOOR: Opening = { type: 'door', count: 1, width: ft(3), height: ft(7) };
const WINDOWS: Opening = {
  type: 'window',
  count: 2,
  width: ft(3),
  height: ft(5),
};

let bid: Estimate;
beforeEach(() => {
  bid = new Estimate();
});

describe('framing', () => {
  test.each([
    [16, 13],
    [16.01, 13],
    [16 + 1 / 12, 13],
    [16.1, 14],
  ])('a %d ft wall has %d studs', (feet, studs) => {
    const item = bid.item('length', { unit: 'EA', steps: [STUDS] });
    bid.run(item, feet);
    expect(bid.line(item).quantity).toBe(studs);
  });

  test('one traced wall gives studs, plates and sheathing, in either unit system', () => {
    const wall = bid.item('length', { measureOnly: true });
    bid.run(wall, 40);
    const parts = [
      {
        unit: 'EA',
        steps: [
          STUDS,
          { type: 'extra', amount: { value: 12, unit: 'EA' } } as const,
        ],
      },
      { unit: 'stick', steps: [times(3, 'plates'), pack('stick', 16, 'ft')] },
      { unit: 'sheet', steps: [high(8), pack('sheet', 32, 'SF')] },
      { unit: 'SF', steps: [high(8, 2)] },
    ].map(fields =>
      bid.follower(wall, 'measured', {
        ...fields,
        wastePct: 10,
        unitCost: 4.35,
      }),
    );
    expect(parts.map(part => bid.quantity(part))).toEqual([
      '48 EA',
      '9 sticks',
      '11 sheets',
      '704.00 SF',
    ]);

    const { total } = bid.job.bid;
    bid.apply([
      updated('projects', bid.job.project, { unitSystem: 'metric' }),
      ...bid.job.items.map(item =>
        updated(
          'lineItems',
          item,
          inAnotherUnit(item, unitInSystem(item.unit, 'metric')),
        ),
      ),
    ]);
    expect(parts.map(part => bid.quantity(part))).toEqual([
      '48 EA',
      '9 sticks',
      '11 sheets',
      '65.40 m²',
    ]);
    expect(bid.job.bid.total).toBe(total);
    expect(bid.working(parts[3])).toBe(
      '12.19 m × 2.4384 m × 2 sides = 59.46 m²; + 10% waste = 65.40 m²',
    );
  });
});

describe('drywall and paint', () => {
  test('135 LF of 8 ft wall takes 34 sheets, and shows why', () => {
    const board = bid.item('length', {
      unit: 'sheet',
      steps: [high(8), pack('sheet', 32, 'SF')],
    });
    bid.run(board, 135);
    expect(bid.working(board)).toBe(
      '135.00 LF × 8 ft = 1,080.00 SF; ÷ 32 = 33.75, so 34 sheets',
    );
  });

  test('the working shows the sliver that costs another pack', () => {
    const pipe = bid.item('length', {
      unit: 'stick',
      steps: [pack('stick', 10, 'ft')],
    });
    bid.run(pipe, 30.01);
    expect(bid.working(pipe)).toBe('30.01 LF ÷ 10 = 3.001, so 4 sticks');
  });

  test('a 12 × 14 × 9 ft room is 636 SF of board, with its tape and compound', () => {
    const room = bid.item('area', { measureOnly: true });
    bid.room(room, 12, 14);
    const walls = bid.follower(room, 'perimeter', { steps: [high(9)] });
    const board = bid.item('area', {
      follows: [
        { itemId: room.id, takes: 'measured' },
        { itemId: walls.id, takes: 'converted' },
      ],
      unit: 'sheet',
      wastePct: 10,
      steps: [pack('sheet', 48, 'SF')],
    });
    const [tape, compound] = [
      { value: 0.37, unit: 'LF' },
      { value: 0.13, unit: 'lb' },
    ].map(gives =>
      bid.follower(board, 'measured', {
        unit: gives.unit,
        steps: [{ type: 'rate', gives, per: 'SF' }],
      }),
    );
    expect(bid.working(board)).toBe(
      '636.00 SF ÷ 48 = 13.25 sheets; + 10% waste = 14.58, so 15 sheets',
    );
    expect([bid.quantity(tape), bid.quantity(compound)]).toEqual([
      '235.32 LF',
      '82.68 lb',
    ]);
  });

  test.each([
    [1, '2 gal'],
    [2, '3 gal'],
  ])('64 LF × 8 ft less 42 SF in %d coats is %s', (coats, gallons) => {
    const paint = bid.item('length', {
      unit: 'gal',
      steps: [
        high(8),
        { type: 'openings', openings: [{ ...DOOR, count: 2 }] },
        times(coats, 'coats'),
        pack('gal', 350, 'SF'),
      ],
    });
    bid.run(paint, 64);
    expect(bid.quantity(paint)).toBe(gallons);
    expect(bid.working(paint)).toContain('− 42.00 SF of openings = 470.00 SF');
  });

  test("a room's own door and windows come off its walls, and the door off its base", () => {
    const room = bid.item('area');
    bid.room(room, 12, 14, { openings: [DOOR, WINDOWS] });
    const walls = bid.follower(room, 'perimeter', { steps: [high(9)] });
    const paint = bid.follower(walls, 'converted', {
      unit: 'gal',
      steps: [times(2, 'coats'), pack('gal', 350, 'SF')],
    });
    const base = bid.follower(room, 'base', { unit: 'LF' });
    expect([walls, paint, base].map(item => bid.quantity(item))).toEqual([
      '417.00 SF',
      '3 gal',
      '49.00 LF',
    ]);
  });

  test("one wall's own height reaches every follower", () => {
    const wall = bid.item('length', { unit: 'SF', steps: [high(8)] });
    const paint = bid.follower(wall, 'measured', {
      unit: 'SF',
      steps: [high(8, 2)],
    });
    bid.run(wall, 10);
    bid.run(wall, 10, { overrides: { height: ft(12) } });
    expect(bid.working(paint)).toBe(
      '20.00 LF × 8 ft or 12 ft × 2 sides = 400.00 SF',
    );
  });
});

describe('flooring', () => {
  test('by the carton and by the square yard', () => {
    const plank = bid.item('area', {
      unit: 'carton',
      wastePct: 10,
      steps: [pack('carton', 23.5, 'SF')],
    });
    const carpet = bid.item('area', { unit: 'SY' });
    bid.room(plank, 12, 14);
    bid.room(carpet, 20, 30);
    expect([bid.quantity(plank), bid.working(carpet)]).toEqual([
      '8 cartons',
      '600.00 SF ÷ 9 = 66.67 SY',
    ]);
  });

  test.each([
    ['least', '336.00 SF'],
    ['short', '336.00 SF'],
    ['long', '384.00 SF'],
  ] as const)(
    '14 × 16 ft from a 12 ft roll, the %s way, is %s: drawn, drawn askew or typed',
    (direction, area) => {
      const items = [1, 2, 3].map(() =>
        bid.item('area', {
          steps: [{ type: 'roll', width: ft(12), direction }],
        }),
      );
      const { points } = bid.room(items[0], 14, 16);
      bid.draw(
        items[1],
        points.map(([x, y]) => [0.6 * x - 0.8 * y + 900, 0.8 * x + 0.6 * y]),
      );
      bid.draw(items[2], [], {
        sheetId: null,
        typed: { type: 'rectangle', length: ft(14), width: ft(16) },
      });
      expect(items.map(item => bid.quantity(item))).toEqual([area, area, area]);
    },
  );

  test("strips on a room's walls are flagged, and never laid on its floor instead", () => {
    const room = bid.item('area');
    bid.room(room, 12, 20);
    const paper = bid.follower(room, 'perimeter', {
      steps: [high(8), { type: 'roll', width: ft(3), direction: 'least' }],
    });
    expect(bid.line(paper)).toMatchObject({
      measured: 512,
      problems: [expect.stringContaining('no outline')],
    });
  });

  test('a room in two finishes has 64 LF of base, not 88', () => {
    const floors = [bid.item('area'), bid.item('area')];
    bid.room(floors[0], 12, 8, { openEdges: [2] });
    bid.room(floors[1], 12, 12, { openEdges: [0] });
    const base = bid.item('length', {
      follows: floors.map(({ id }) => ({ itemId: id, takes: 'base' })),
    });
    expect(bid.quantity(base)).toBe('64.00 LF');
  });
});

describe('roofing', () => {
  test('pitch factors', () => {
    expect(
      [4, 6, 8, 9, 12].map(rise => pitchFactor(rise, 'slope').toFixed(3)),
    ).toEqual(['1.054', '1.118', '1.202', '1.250', '1.414']);
  });

  test('40 × 30 ft at 6:12, with a hip', () => {
    const roof = bid.item('area', {
      steps: [{ type: 'pitch', rise: 6, along: 'slope' }],
    });
    const squares = bid.follower(roof, 'converted', {
      unit: 'SQ',
      wastePct: 15,
    });
    const bundles = bid.follower(squares, 'converted', {
      unit: 'bundle',
      wastePct: 15,
      steps: [pack('bundle', 100 / 3, 'SF')],
    });
    const hip = bid.item('length', {
      steps: [{ type: 'pitch', rise: 6, along: 'hip' }],
    });
    bid.room(roof, 40, 30);
    bid.run(hip, 21.21);
    expect(
      [roof, squares, bundles, hip].map(item => bid.quantity(item)),
    ).toEqual(['1,341.64 SF', '15.43 SQ', '47 bundles', '22.50 LF']);
  });
});

describe('concrete', () => {
  test.each([
    [30, '7.41 CY', '7.78 CY'],
    [20, '4.94 CY', '5.19 CY'],
  ])('20 × %d ft × 4 in is %s, or %s with waste', (width, net, ordered) => {
    const slab = bid.item('area', { unit: 'CY', wastePct: 5, steps: [SLAB] });
    bid.room(slab, 20, width);
    expect([bid.measured(slab), bid.quantity(slab)]).toEqual([net, ordered]);
  });

  test('a thicker slab does not deepen the gravel under it', () => {
    const slab = bid.item('area', { unit: 'CY', steps: [SLAB] });
    const gravel = bid.follower(slab, 'measured', {
      unit: 'CY',
      steps: [SLAB],
    });
    bid.room(slab, 20, 30, { overrides: { depth: inches(6) } });
    expect([bid.quantity(slab), bid.quantity(gravel)]).toEqual([
      '11.11 CY',
      '7.41 CY',
    ]);
  });
});

describe('electrical, plumbing and HVAC', () => {
  test('conduit with drops, and the wire in it', () => {
    const conduit = bid.item('length', {
      steps: [{ type: 'drops', count: 6, length: ft(8.5) }],
    });
    const sticks = bid.follower(conduit, 'converted', {
      unit: 'stick',
      wastePct: 5,
      steps: [pack('stick', 10, 'ft')],
    });
    const wire = bid.follower(conduit, 'converted', {
      wastePct: 10,
      steps: [{ type: 'extra', amount: ft(6) }, times(3, 'conductors')],
    });
    bid.run(conduit, 100);
    expect([conduit, sticks, wire].map(item => bid.quantity(item))).toEqual([
      '151.00 LF',
      '16 sticks',
      '518.10 LF',
    ]);
  });

  test('40 LF of cable, 10 ft of drops and 10% slack', () => {
    const cable = bid.item('length', {
      wastePct: 10,
      steps: [{ type: 'drops', count: 1, length: ft(10) }],
    });
    bid.run(cable, 40);
    expect(bid.quantity(cable)).toBe('55.00 LF');
  });

  test('9 boxes on a sheet that repeats 24 times, with 5% waste, are 227', () => {
    const boxes = bid.item('count', { wastePct: 5 });
    bid.markers(boxes, 9);
    bid.apply([updated('sheets', bid.sheet, { repeats: 24 })]);
    expect(bid.working(boxes)).toBe(
      '9 EA × 24 repeats = 216 EA; + 5% waste = 226.80, so 227 EA',
    );
  });

  test('pipe with risers, and the trench under its plan length', () => {
    const pipe = bid.item('length', {
      unit: 'stick',
      wastePct: 5,
      steps: [
        { type: 'drops', count: 3, length: ft(3) },
        pack('stick', 10, 'ft'),
      ],
    });
    const trench = bid.follower(pipe, 'measured', {
      unit: 'CY',
      steps: [{ type: 'section', width: ft(2), depth: ft(3) }],
    });
    bid.run(pipe, 60);
    expect(bid.working(pipe)).toBe(
      '60.00 LF + 3 × 3 ft = 69.00 LF; ÷ 10 = 6.90 sticks; + 5% waste = 7.25, so 8 sticks',
    );
    expect(bid.quantity(trench)).toBe('13.33 CY');
  });

  test('50 LF of 24 × 12 in duct in 24 gauge', () => {
    const duct = bid.item('length', {
      unit: 'lb',
      wastePct: 15,
      steps: [
        { type: 'duct', width: inches(24), height: inches(12) },
        { type: 'rate', gives: { value: 1.156, unit: 'lb' }, per: 'SF' },
      ],
    });
    bid.run(duct, 50);
    expect(bid.working(duct)).toBe(
      '50.00 LF × girth of 24 in × 12 in = 300.00 SF; × 1.156 lb per SF = 346.80 lb; + 15% waste = 398.82 lb',
    );
  });
});

test.each<[string, string, ConversionStep[], RegExp]>([
  [
    'zero spacing',
    'EA',
    [{ ...STUDS, spacing: inches(0) }],
    /cannot be worked out/,
  ],
  ['zero coverage', 'stick', [pack('stick', 0, 'ft')], /cannot be worked out/],
  [
    'a negative depth',
    'CY',
    [high(8), { type: 'depth', depth: inches(-4) }],
    /cannot be worked out/,
  ],
  [
    'openings larger than the wall',
    'SF',
    [high(8), { type: 'openings', openings: [{ ...DOOR, count: 9 }] }],
    /openings larger/,
  ],
  [
    'a unit that the steps do not reach',
    'CY',
    [high(8)],
    /does not lead to cubic yards/,
  ],
])('%s counts as nothing, and is flagged', (_, unit, steps, problem) => {
  const item = bid.item('length', { unit, steps, unitCost: 1 });
  bid.run(item, 10);
  expect(bid.line(item)).toMatchObject({
    quantity: 0,
    extended: 0,
    problems: [expect.stringMatching(problem)],
  });
});
