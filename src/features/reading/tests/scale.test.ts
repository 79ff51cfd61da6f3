import { savedWay } from '../../../../test/support/planFiles';
import { seeded } from '../../../../test/support/seeded';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import { PAPER_METRES_PER_PX } from '../../../shared/domain/scales';
import { INCH } from '../../../shared/domain/units/units';
import { readScale } from '../application/scale/readScale';
import { circle, drawPlan, openPlan, type Pen } from './draughtsman';

const A3: [number, number] = [1191, 842];

/** Each is drawn at the start of a line that runs to the right. */
const ENDS = {
  tick: { svg: 'M-3 3 L3 -3', width: 1.2 },
  arrow: { svg: 'M0 0 L8 -1.6 L8 1.6 Z', isFilled: true },
  'open arrow': { svg: 'M7 -2.5 L0 0 L7 2.5' },
  dot: { svg: circle(1.6), isFilled: true },
};

const PRINTED = {
  feet(metres: number) {
    const inches = Math.round(metres / INCH);
    return `${Math.floor(inches / 12)}'-${inches % 12}"`;
  },
  mm: (metres: number) => (1000 * metres).toFixed(0),
  cm: (metres: number) => (100 * metres).toFixed(0),
  m: (metres: number) => metres.toFixed(2).replace('.', ','),
};

interface Habit {
  readonly ratio: number;
  readonly unit: keyof typeof PRINTED;
  readonly end?: keyof typeof ENDS;
  readonly breaksLine?: boolean;
  readonly upright?: boolean;
}

/** A string of dimensions, given in inches. */
function chain(
  pen: Pen,
  [x, y]: SheetPoint,
  inches: readonly number[],
  habit: Habit,
) {
  const { ratio, unit, end = 'tick', breaksLine, upright } = habit;
  const { svg, ...style } = ENDS[end];
  const turn = upright ? 90 : 0;
  const at = (along: number, aside = 0): SheetPoint =>
    upright ? [x + aside, y - along] : [x + along, y + aside];
  let start = 0;
  for (const length of inches) {
    const span = (72 * length) / ratio;
    const gap = breaksLine ? 19 : 0;
    pen.path(
      `M0 0 H${span / 2 - gap} M${span / 2 + gap} 0 H${span} M0 -4 V25 M${span} -4 V25`,
      { at: at(start), turn, width: 0.35 },
    );
    pen.path(svg, { ...style, at: at(start), turn });
    pen.path(svg, { ...style, at: at(start + span), turn: turn + 180 });
    pen.write(
      PRINTED[unit](length * INCH),
      at(start + span / 2, breaksLine ? 3 : -3),
      { upright },
    );
    start += span;
  }
}

const read = async (draw: (pen: Pen) => void) =>
  readScale(await drawPlan(A3, draw), []);

const namesOf = async (draw: (pen: Pen) => void) =>
  (await read(draw)).offers.map(({ name, isChecked }) =>
    isChecked ? `${name} checked` : name,
  );

test.each(['plain.pdf', 'rotate-270.pdf', 'cropped.pdf', 'centred-origin.pdf'])(
  '%s is checked against its 40 ft wall',
  async file => {
    expect(await readScale(await openPlan(savedWay(file)), [])).toMatchObject({
      contradicted: null,
      offers: [
        {
          name: `1/4" = 1'-0"`,
          isChecked: true,
          dimension: { text: `40'-0"` },
        },
      ],
    });
  },
);

test('a half-size print gets the scale of its dimensions, and its note is called wrong', async () => {
  const { offers, contradicted } = await readScale(
    await openPlan(savedWay('half-size-print.pdf')),
    [],
  );
  expect(offers).toMatchObject([{ name: `1/8" = 1'-0"`, isChecked: true }]);
  expect(offers[0].scale.scaleUnitsPerPx).toBeCloseTo(1 / 18, 12);
  expect(contradicted).toBe(`1/4" = 1'-0"`);
});

describe.each(['tick', 'arrow', 'open arrow', 'dot'] as const)(
  'dimensions that end in a %s',
  end => {
    test.each(['feet', 'mm', 'cm', 'm'] as const)(
      'in %s give the scale of a print fitted to its page',
      async unit => {
        const chance = seeded(
          1009 * end.length + 77 * unit.charCodeAt(0) + unit.length,
        );
        const ratio = 52 + 30 * chance.fraction();
        const lengths = () =>
          [0, 1, 2].map(i => 90 + 45 * i + chance.below(30));
        const habit = { ratio, unit, end, breaksLine: chance.below(2) === 0 };
        const { offers, contradicted } = await read(pen => {
          chain(pen, [120, 80], lengths(), habit);
          chain(pen, [80, 800], lengths(), { ...habit, upright: true });
          pen.write(
            unit === 'feet' ? `SCALE: 1/4" = 1'-0"` : 'Scale 1:50',
            [900, 780],
          );
        });
        expect(offers).toMatchObject([{ isChecked: true }]);
        expect(
          metresPerPx(offers[0].scale) / PAPER_METRES_PER_PX / ratio,
        ).toBeCloseTo(1, 2);
        expect(contradicted).not.toBeNull();
      },
    );
  },
);

test('each view of a sheet has its own scale on offer, the plan first', async () => {
  expect(
    await namesOf(pen => {
      chain(pen, [100, 80], [300, 420, 210], { ratio: 96, unit: 'feet' });
      pen.write(`1/8" = 1'-0"`, [300, 600]);
      chain(pen, [850, 500], [30, 44], { ratio: 24, unit: 'feet' });
      pen.write(`1/2" = 1'-0"`, [950, 600]);
      pen.write(`1" = 20'`, [950, 780]);
    }),
  ).toEqual([`1/8" = 1'-0" checked`, `1/2" = 1'-0" checked`, `1" = 20'`]);
});

test('numbers that could be centimetres or millimetres are a choice, and neither is checked', async () => {
  const { offers } = await read(pen =>
    chain(pen, [100, 80], [100, 160, 230], { ratio: 50, unit: 'cm' }),
  );
  expect(offers).toMatchObject([
    { name: '1:5', guessedUnit: 'mm', isChecked: false },
    { name: '1:50', guessedUnit: 'cm', isChecked: false },
  ]);
});

test('equal bays on a half-size print are not taken in pairs to fit the note', async () => {
  const names = await namesOf(pen => {
    chain(pen, [100, 80], Array(5).fill(240), { ratio: 96, unit: 'feet' });
    pen.write(`1/4" = 1'-0"`, [300, 600]);
  });
  expect(names).toEqual([`1/8" = 1'-0" checked`]);
});

test('one clear dimension against the note is a choice, not a quiet wrong scale', async () => {
  const { offers, contradicted } = await read(pen => {
    chain(pen, [100, 80], [480], { ratio: 96, unit: 'feet' });
    pen.write(`1/4" = 1'-0"`, [300, 600]);
  });
  expect(offers.map(({ name, isChecked }) => [name, isChecked])).toEqual([
    [`1/8" = 1'-0"`, false],
    [`1/4" = 1'-0"`, false],
  ]);
  expect(contradicted).toBe(`1/4" = 1'-0"`);
});

test('two round figures on one small thing do not overrule the note', async () => {
  expect(
    await namesOf(pen => {
      const habit = { ratio: 248, unit: 'feet' } as const;
      chain(pen, [300, 300], [360], habit);
      chain(pen, [280, 420], [288], { ...habit, upright: true });
      pen.write(`1" = 20'`, [300, 600]);
    }),
  ).toEqual([`1" = 20.7'`, `1" = 20'`]);
});

test.each([
  [50, null],
  [53.2, '1:50'],
])(
  "a plan at 1:%d is held against its own note, and not a detail's",
  async (ratio, note) => {
    const { contradicted } = await read(pen => {
      chain(pen, [100, 80], [100, 160, 230], { ratio, unit: 'mm' });
      pen.write('1:50', [300, 600]);
      pen.write('Detail A 1:5', [950, 600]);
    });
    expect(contradicted).toBe(note);
  },
);

test('a print a little under size is not named like its note', async () => {
  expect(
    await namesOf(pen =>
      chain(pen, [100, 80], [200, 330], { ratio: 48.5, unit: 'feet' }),
    ),
  ).toEqual([`1" = 4.04' checked`]);
});

test('a note is read across wide spaces', async () => {
  expect(
    await namesOf(pen => {
      pen.write(`20'-0"`, [640, 700]);
      pen.write('=', [615, 700]);
      pen.write('SCALE 1"', [582, 700]);
    }),
  ).toEqual([`1" = 20'`]);
});

test('room numbers in boxes check nothing', async () => {
  expect(
    await namesOf(pen =>
      [101, 102, 103, 204, 205].forEach((number, i) => {
        pen.path('M-40 -10 H40 V4 H-40 Z', { at: [150 + 150 * i, 300] });
        pen.write(String(number), [150 + 150 * i, 300]);
      }),
    ),
  ).toEqual([]);
});

test.each([
  [`SCALE: 1 1/2" = 1'-0"`, [`1 1/2" = 1'-0"`]],
  ['1 inch = 30 feet', [`1" = 30'`]],
  ['M 1:100', ['1:100']],
  ['Échelle 1/50', ['1:50']],
  ['GROUND FLOOR PLAN 1 : 75', ['1:75']],
  ['Scale 1:50 / 1:20', ['1:50', '1:20']],
  ['Scale 1:100 @ A1', ['1:200']],
  ['1:50 PM', []],
  ['Plan printed 03/04/2024 1:50', []],
  ['SLOPE 1:20', []],
  ['RAMP 1:12', []],
  [`SLOPE 1/4" = 1'-0"`, []],
  ['1:20', []],
])('the words %s offer %j', async (note, names) => {
  expect(await namesOf(pen => pen.write(note, [600, 700]))).toEqual(names);
});

test('a note that does not show is not offered', async () => {
  expect(
    await namesOf(pen => {
      pen.write('Scale 1:100', [600, 600], { grey: 1 });
      pen.write('Scale 1:200', [600, 650]);
      pen.path('M540 635 H660 V660 H540 Z', { grey: 1, isFilled: true });
      pen.write('Scale 1:50', [600, 700]);
    }),
  ).toEqual(['1:50']);
});

test("the file's own scale is offered unchecked, unless it names no unit", async () => {
  const blank = await drawPlan(A3, () => {});
  const box = { x: 0, y: 0, width: 100, height: 100 };
  const { offers } = await readScale(blank, [
    { unitsPerPx: 1 / 36, unit: 'ft', box },
    { unitsPerPx: 7, unit: '', box },
  ]);
  expect(offers).toMatchObject([
    { name: `1/4" = 1'-0"`, source: 'file', isChecked: false },
  ]);
});
