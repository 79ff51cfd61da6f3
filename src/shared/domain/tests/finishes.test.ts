import { Estimate, ft } from '../../../../test/support/Estimate';
import { high, pack, times, DOOR, WINDOWS } from './usualSteps';

let bid: Estimate;
beforeEach(() => {
  bid = new Estimate();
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
    expect(bid.working(base)).toBe('52.00 LF − 3.00 LF of doorways = 49.00 LF');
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
