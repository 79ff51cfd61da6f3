import { Estimate, ft, inches } from '../../../../test/support/Estimate';
import type { ConversionStep } from '../entities';
import { updated } from '../job/changes';
import { inAnotherUnit } from '../pricing/unitCost';
import { pitchFactor } from '../quantities/convert';
import { unitInSystem } from '../units/units';
import { high, pack, times, STUDS, SLAB, DOOR } from './usualSteps';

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

  test('slack and openings are given for one typical unit, and repeat with it', () => {
    const wire = bid.item('length', {
      steps: [{ type: 'extra', amount: ft(6) }],
    });
    const trim = bid.follower(wire, 'measured', {
      steps: [{ type: 'openings', openings: [DOOR] }],
    });
    bid.run(wire, 40);
    bid.apply([updated('sheets', bid.sheet, { repeats: 24 })]);
    expect(bid.working(wire)).toBe(
      '40.00 LF × 24 repeats = 960.00 LF; + 6 ft × 24 = 1,104.00 LF',
    );
    expect(bid.quantity(trim)).toBe('888.00 LF');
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
