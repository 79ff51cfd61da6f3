import { screen, waitFor } from '@testing-library/react-native';
import {
  anItem,
  aProject,
  drawn,
  sheetS,
} from '../../../../test/support/builders';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import type { LineItem } from '../../../shared/domain/entities';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { kitJob, run } from '../../kits/tests/kitJob';

/** The editor of an item with one run, or with one rectangle, measured in feet. */
async function openEditor(
  [length, width]: readonly number[],
  fields: Partial<LineItem> = {},
) {
  const project = aProject();
  const sheet = sheetS(project, { thumbnailUri: 'none', searchText: '' });
  const item = anItem(project, {
    name: 'Work',
    kind: width ? 'area' : 'length',
    ...fields,
  });
  const [x, y] = [length * 20, width * 20];
  const points: SheetPoint[] = width
    ? [
        [0, 0],
        [x, 0],
        [x, y],
        [0, y],
      ]
    : [
        [0, 0],
        [x, 0],
      ];
  const app = await renderApp({
    jobs: [
      {
        project,
        sheets: [sheet],
        lineItems: [item],
        measurements: [drawn(item, sheet, points)],
      },
    ],
    at: `/projects/${project.id}/items/${item.id}`,
  });
  await screen.findByTestId('working');
  return app;
}

const figures = () => screen.getByTestId('item-figures');

/** A conversion's title, then presets to press and `label=text` to type. */
async function convert([title, ...inputs]: readonly string[]) {
  await press('Add a conversion');
  await press(title);
  for (const [label, text] of inputs.map(input => input.split('='))) {
    await (text ? enter(label, text) : press(label));
  }
  if (screen.queryByRole('button', { name: 'Save' })) {
    await press('Save');
  }
}

test.each([
  [
    'framing',
    [40],
    10,
    [
      ['On-centre spacing', '16 in'],
      ['Add extra', 'Extra=12'],
    ],
    /so 48 EA$/,
  ],
  [
    'drywall',
    [135],
    0,
    [
      ['Wall height', 'Height=8'],
      ['Packs and coverage', '4 × 8 sheet'],
    ],
    /so 34 sheets$/,
  ],
  ['flooring', [14, 16], 0, [['Roll goods', 'Roll width=12']], / 336.00 SF$/],
  [
    'paint',
    [52],
    0,
    [
      ['Wall height', 'Height=9'],
      ['Packs and coverage', 'Gallon of paint'],
      ['Coats or layers', 'How many=2'],
      ['Take off openings', 'Add window', 'Add window', 'Door 1 height=7'],
    ],
    / 417.00 SF; × 2 coats .* so 3 gal$/,
  ],
  [
    'roofing',
    [40, 30],
    15,
    [
      ['Packs and coverage', 'Shingle bundle'],
      ['Roof pitch', 'Rise=6/12'],
    ],
    /1,341.64 SF.* so 47 bundles$/,
  ],
  [
    'concrete',
    [20, 30],
    5,
    [['Depth or thickness', 'Depth=4']],
    /× 4 in = 7.41 CY.* 7.78 CY$/,
  ],
  [
    'electrical',
    [40],
    10,
    [['Drops and risers', 'Length of each=10']],
    / 55.00 LF$/,
  ],
  [
    'plumbing',
    [60],
    0,
    [['Cross-section', "Width=2'", 'Depth=3 ft']],
    / 13.33 CY$/,
  ],
  [
    'HVAC',
    [50],
    15,
    [
      ['Duct size', 'Height=12', 'Width or diameter=24'],
      ['Weight by gauge', '24 gauge'],
    ],
    / 398.82 lb$/,
  ],
] as const)(
  '%s comes out right through the editor',
  async (_, size, wastePct, conversions, answer) => {
    await openEditor(size, { wastePct });
    await press('Conversions');
    for (const conversion of conversions) {
      await convert(conversion);
    }
    expect(screen.getByTestId('working')).toHaveTextContent(answer);
  },
);

test('bad conversions are refused beside their field', async () => {
  const { desk } = await openEditor([10, 10]);
  await press('Conversions');
  for (const [problem, ...conversion] of [
    ['Enter a length greater than 0.', 'Depth or thickness', 'Depth=-4'],
    ['Enter a length greater than 0.', 'On-centre spacing', 'Spacing=0'],
    ['Enter a number above 0.', 'Packs and coverage', 'One covers=0'],
    [
      'These openings are larger than their wall.',
      'Take off openings',
      'Door 1 count=6',
    ],
  ]) {
    await convert(conversion);
    expect(screen.getByText(problem)).toBeOnTheScreen();
    await press('Cancel');
  }
  expect(desk.lastStep).toBeUndefined();
});

test('a waste of 150 is refused, and the old one kept', async () => {
  await openEditor([10, 10], { unitCost: 2 });
  await enter('Waste', '10');
  await enter('Waste', '150');
  expect(screen.getByText('Enter 0 to 100.')).toBeOnTheScreen();
  expect(figures()).toHaveTextContent(/110.00 SF.*\$220.00/);
});

test('another unit holds the cost, and another dimension clears the price and says so', async () => {
  await openEditor([10, 10], { unitCost: 2 });
  await press('Unit: SF');
  await press('m²');
  await screen.findByRole('button', { name: 'Unit: m²' });
  expect(figures()).toHaveTextContent(/9.29 m².*\$200.00/);
  await press('Conversions');
  await convert(['Depth or thickness', 'Depth=4']);
  expect(figures()).toHaveTextContent(/1.23 CY.*Unpriced/);
  await press('Undo: Now in cubic yards, so the price per m² was cleared');
  expect(figures()).toHaveTextContent(/\$200.00/);
});

test('the calculator wants a rate for its hours, and the item keeps its inputs', async () => {
  const { desk } = await openEditor([10, 10]);
  await press('Unit cost calculator');
  await enter('Labour hours', '0.025');
  await enter('Material cost', '1.20');
  await enter('Equipment', '$0.10');
  expect(screen.getByText('Enter a rate for these hours.')).toBeOnTheScreen();
  await enter('Labour rate', '55');
  expect(screen.getByLabelText('Unit cost')).toHaveDisplayValue('2.675');
  expect(desk.job.items[0].costParts).toEqual({
    material: 1.2,
    labourHours: 0.025,
    labourRate: 55,
    equipment: 0.1,
  });
});

test('a measurement takes a name and its own height, but not more door than wall', async () => {
  await openEditor([10]);
  await press('Edit Run 1');
  expect(screen.queryByLabelText('Height')).toBeNull();
  await enter('Measurement name', 'Kitchen');
  await press('Conversions');
  await convert(['Wall height', 'Height=8']);
  await press('Edit Kitchen');
  await press('Add door');
  await enter('Door 1 count', '5');
  await press('Save');
  expect(
    screen.getByText('These openings are larger than their wall.'),
  ).toBeOnTheScreen();
  await enter('Height', '12');
  expect(screen.getByTestId('working')).toHaveTextContent(
    '10.00 LF × 12 ft less openings = 20.00 SF',
  );
});

test.each([
  ['reaches the hips and framing of the only roof', false, 1224.74, 12],
  ["leaves those that may be another roof's", true, 1060.66, 6],
])('a new pitch %s', async (_, hasGarage, hips, framingRise) => {
  const { job, item, measure } = kitJob('shingle-roof');
  measure('hips', run(1000));
  const roof = item('roof');
  const framing = {
    ...roof,
    id: 'framed',
    tradeId: 'framing',
    follows: [{ itemId: roof.id, takes: 'measured' as const }],
  };
  const garage = hasGarage ? [{ ...roof, id: 'garage' }] : [];
  const { desk } = await renderApp({
    jobs: [{ ...job.contents, lineItems: [...job.items, framing, ...garage] }],
    at: `/projects/${job.project.id}/items/${roof.id}`,
  });
  await press('Roof pitch');
  await enter('Rise', '12');
  expect(desk.job.item(roof.id)?.steps).toMatchObject([{ rise: 12 }]);
  expect(desk.job.item('framed')?.steps).toMatchObject([{ rise: framingRise }]);
  expect(desk.job.line(item('hips').id)?.measured).toBeCloseTo(hips);
  await waitFor(() => desk.undo());
  expect(desk.job.line(item('hips').id)?.measured).toBeCloseTo(1060.66);
});
