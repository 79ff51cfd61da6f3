import type { Opening } from '../../../shared/domain/entities';
import { ft, kitJob, room, run, tally } from './kitJob';

const doors = (count: number): Opening => ({
  type: 'door',
  count,
  width: ft(3),
  height: ft(7),
});
const NO_EXTRAS = {
  'Extra studs for corners and openings': { value: 0, unit: 'EA' },
};

describe('framing', () => {
  test.each([16, 16.01])('a wall of %d ft has 13 studs', length => {
    const { measure, line } = kitJob('interior-partition', {
      answers: NO_EXTRAS,
    });
    measure('wall', run(length));
    expect(line('studs').measured).toBe(13);
  });

  test('a 40 × 8 ft wall takes 48 studs, 9 plates and 11 sheets', () => {
    const { measure, line } = kitJob('exterior-wall');
    measure('wall', run(40));
    expect(
      ['studs', 'plates', 'sheathing'].map(key => line(key).quantity),
    ).toEqual([48, 9, 11]);
  });
});

describe('drywall', () => {
  test('135 LF × 8 ft is 1,080 SF and 34 sheets', () => {
    const { measure, line, edit } = kitJob('drywall-wall');
    measure('wall', run(135));
    edit('board', { wastePct: 0 });
    expect([line('wall').measured, line('board').quantity]).toEqual([1080, 34]);
  });

  test('a 12 × 14 × 9 ft room is 636 SF and 15 long sheets', () => {
    const { measure, line } = kitJob('drywall-room', {
      answers: { 'Wall height': ft(9) },
    });
    measure('room', room(12, 14));
    expect([line('finish').measured, line('board').quantity]).toEqual([
      636, 15,
    ]);
    expect([line('tape').measured, line('compound').measured]).toEqual([
      235.32, 82.68,
    ]);
  });
});

describe('flooring', () => {
  test('12 × 14 ft with one door takes 8 cartons and 49 LF of base', () => {
    const { measure, line } = kitJob('vinyl-plank');
    measure('plank', room(12, 14), { openings: [doors(1)] });
    expect([line('plank').quantity, line('base').measured]).toEqual([8, 49]);
  });

  test('600 SF is 66.67 SY', () => {
    const { measure, line } = kitJob('carpet-tile');
    measure('tile', room(20, 30));
    expect(line('tile').measured).toBeCloseTo(66.67);
  });

  test('14 × 16 ft from a 12 ft roll is 336 SF, on 224 SF of pad', () => {
    const { measure, line } = kitJob('carpet');
    measure('carpet', room(14, 16));
    expect(line('carpet').measured * 9).toBeCloseTo(336);
    expect(line('pad').measured * 9).toBeCloseTo(224);
  });
});

describe('paint', () => {
  test.each([
    [1, 2],
    [2, 3],
  ])(
    '64 LF × 8 ft less 42 SF, in %d coats, takes %d gallons',
    (Coats, gallons) => {
      const { measure, line } = kitJob('paint-walls', { answers: { Coats } });
      measure('wall', run(64), { openings: [doors(2)] });
      expect([line('wall').measured, line('paint').quantity]).toEqual([
        470,
        gallons,
      ]);
    },
  );

  test('468 SF less 51, in two coats, takes 3 gallons', () => {
    const { measure, line } = kitJob('paint-room', {
      answers: { 'Wall height': ft(9) },
    });
    measure('room', room(12, 14), {
      openings: [
        doors(1),
        { type: 'window', count: 2, width: ft(3), height: ft(5) },
      ],
    });
    expect(line('walls').measured).toBeCloseTo((417 * 2) / 350, 6);
    expect(line('walls').quantity).toBe(3);
  });
});

describe('roofing', () => {
  test.each([
    [4, 1.054],
    [6, 1.118],
    [8, 1.202],
    [9, 1.25],
    [12, 1.414],
    [0, 1],
  ])('a pitch of %d in 12 has a factor of %d', (rise, factor) => {
    const { measure, line } = kitJob('shingle-roof', {
      answers: { 'Roof pitch': rise },
    });
    measure('roof', room(10, 10));
    expect(line('underlay').measured).toBeCloseTo(factor, 3);
  });

  test('40 × 30 ft at 6:12 is 15.43 squares and 47 bundles, and a 21.21 ft hip is 22.50 LF', () => {
    const { measure, line } = kitJob('shingle-roof');
    measure('roof', room(40, 30));
    measure('hips', run(21.21));
    expect(line('roof').measured).toBeCloseTo(1341.64);
    expect(line('underlay').quantity).toBeCloseTo(15.43);
    expect(line('shingles').quantity).toBe(47);
    expect(line('hips').measured).toBeCloseTo(22.5);
  });
});

describe('concrete', () => {
  test('20 × 30 ft × 4 in is 7.78 CY with waste, and mesh and forms follow', () => {
    const { measure, line } = kitJob('slab-on-grade');
    measure('concrete', room(20, 30));
    expect(line('concrete').measured).toBeCloseTo(7.41);
    expect(line('concrete').quantity).toBeCloseTo(7.78);
    expect(['mesh', 'barrier', 'forms'].map(key => line(key).measured)).toEqual(
      [600, 600, 100],
    );
  });

  test('400 SF × 4 in is 4.94 CY, whatever the depth of gravel', () => {
    const { measure, line } = kitJob('slab-on-grade', {
      answers: { 'Gravel depth': { value: 6, unit: 'in' } },
    });
    measure('concrete', room(20, 20));
    expect(line('concrete').measured).toBeCloseTo(4.94);
    expect(line('gravel').measured).toBeCloseTo(7.41);
  });
});

describe('electrical', () => {
  test('100 LF with 6 drops takes 16 sticks and 518.10 LF of wire', () => {
    const { measure, line } = kitJob('conduit-run', {
      answers: { 'Drops on each run': 6 },
    });
    measure('run', run(100));
    expect(['run', 'conduit', 'wire'].map(key => line(key).quantity)).toEqual([
      151, 16, 518.1,
    ]);
  });

  test('40 LF of cable with 10 ft of drops and 10% slack is 55 LF', () => {
    const { measure, line } = kitJob('kitchen-circuits');
    measure('cable', run(40));
    expect([line('cable').quantity, line('breaker').quantity]).toEqual([55, 1]);
  });

  test('boxes and plates follow the devices', () => {
    const { measure, line } = kitJob('house-wiring');
    measure('outlet', tally(7));
    measure('switch', tally(3));
    expect(line('boxes').quantity).toBe(10);
  });
});

describe('plumbing', () => {
  test.each([
    ['water-supply', 'hangers', 11],
    ['underground-drain', 'trench', 13.33],
  ])(
    '%s: 60 LF with 3 risers takes 8 sticks, and the %s go by the plan length',
    (kitId, key, quantity) => {
      const { measure, line } = kitJob(kitId, {
        answers: { 'Risers on each run': 3 },
      });
      measure('run', run(60));
      expect([line('run').quantity, line('pipe').quantity]).toEqual([69, 8]);
      expect(line(key).quantity).toBeCloseTo(quantity);
    },
  );
});

describe('HVAC', () => {
  test('50 LF of 24 × 12 in duct is 300 SF and 398.82 lb', () => {
    const { measure, line } = kitJob('trunk-duct');
    measure('duct', run(50));
    expect([line('duct').quantity, line('metal').quantity]).toEqual([
      300, 398.82,
    ]);
  });

  test('flex follows the diffusers', () => {
    const { measure, line } = kitJob('diffusers');
    measure('diffuser', tally(5));
    expect(line('flex').measured).toBe(40);
  });
});

test('general conditions arrive with their quantities', () => {
  const { line } = kitJob('general-conditions', {
    answers: { 'Weeks on site': 6 },
  });
  expect([line('supervision').quantity, line('permit').extended]).toEqual([
    6, 1200,
  ]);
});
