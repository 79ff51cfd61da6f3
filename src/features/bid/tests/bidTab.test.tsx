import { screen, waitFor } from '@testing-library/react-native';
import { Estimate } from '../../../../test/support/Estimate';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import type { LineItem, Measurement } from '../../../shared/domain/entities';
import { pricedByParts } from '../../../shared/domain/pricing/unitCost';
import { kitJob, tally } from '../../kits/tests/kitJob';

type Area = [
  squareFeet: number,
  item: Partial<LineItem>,
  fields?: Partial<Measurement>,
];

const TRADES = ['flooring', 'paint', 'drywall'];

/** At 5%, 10% and 10%. Each area is in a trade of its own unless it says otherwise. */
async function openBid(...areas: Area[]) {
  const bid = new Estimate();
  areas.forEach(([squareFeet, item, fields], index) =>
    bid.room(
      bid.item('area', { tradeId: TRADES[index], ...item }),
      squareFeet / 10,
      10,
      fields,
    ),
  );
  const app = await renderApp({
    jobs: [bid.job.contents],
    at: `/projects/${bid.job.project.id}/bid`,
  });
  await screen.findByTestId('bid-total');
  return app;
}

const expectTotal = (text: string) =>
  expect(screen.getByTestId('bid-total')).toHaveTextContent(text);
const expectShown = (...texts: (string | RegExp)[]) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

const BOARD = {
  name: 'Board',
  ...pricedByParts({
    material: 1.2,
    labourHours: 0.025,
    labourRate: 55,
    equipment: 0.1,
  }),
};

test('the build shows each base and the margin, and refuses a bad percentage', async () => {
  await openBid([500, { unitCost: 2 }]);
  expectTotal('$1,270.50');
  expectShown(
    'on $1,000.00',
    'on $1,050.00',
    'on $1,155.00',
    /margin of 9\.09%/,
  );
  for (const bad of ['150', '-5']) {
    await enter('Profit %', bad);
    expectShown('Enter 0 to 100.');
    expectTotal('$1,270.50');
  }
  await enter('Profit %', '0');
  expectTotal('$1,155.00');
  expect(screen.queryByText('Enter 0 to 100.')).toBeNull();
});

test('it totals by location', async () => {
  await openBid(
    [300, { unitCost: 2 }, { location: 'East' }],
    [200, { unitCost: 2 }, { location: 'West' }],
  );
  await press('By location');
  expectShown('$762.30', '$508.20');
});

test('it splits the cost, and prices the floor area', async () => {
  await openBid([1000, BOARD], [100, { unitCost: 3.25 }]);
  await press('Cost breakdown');
  expectShown(
    '$1,200.00',
    '$1,375.00',
    '$100.00',
    '25 hr',
    '1 item priced as one figure',
  );
  await enter('Floor area', '1000');
  expectShown('$3.81');
});

test('a labour rate shows its differences first, and is one undo step', async () => {
  const { desk } = await openBid(
    [1000, BOARD],
    [100, { ...BOARD, name: 'Other trade' }],
  );
  const prices = () => desk.job.items.map(item => item.unitCost);
  await press('Labour rates');
  await enter('Flooring labour rate', '80');
  expectShown('$2.675 → $3.30 per SF', '+$625.00');
  await press('Cancel');
  expect(prices()).toEqual([2.675, 2.675]);

  await enter('Flooring labour rate', '80');
  await press('Reprice 1 item');
  expect(prices()).toEqual([3.3, 2.675]);
  expect(desk.job.project.labourRates).toEqual({ flooring: 80 });
  await waitFor(() => desk.undo());
  expect(prices()).toEqual([2.675, 2.675]);
  expect(desk.job.project.labourRates).toEqual({});
});

test('tax falls on materials, all of an unsplit item included, or on the price', async () => {
  await openBid([1000, BOARD], [100, { unitCost: 3.25 }]);
  await press('Tax');
  await press('Materials', 'radio');
  await enter('Tax rate', '10');
  expectShown('$152.50', /whole cost is taxed on 1 item/);
  expectTotal('$4,005.25');
  await press('Selling price', 'radio');
  expectTotal('$4,192.65');
  await press('No tax', 'radio');
  expectTotal('$3,811.50');
});

test('a deduct stays inside the base total', async () => {
  await openBid([400, { unitCost: 2 }], [100, { name: 'Porch', unitCost: 2 }]);
  await press('Alternates');
  await press('New alternate');
  await enter('Name', 'No porch');
  await press('Deduct Porch');
  await press('Done');
  expectShown('−$254.10');
  expectTotal('$1,270.50');
});

test('a swap adds the difference, and deleting it asks about what it adds', async () => {
  const { desk } = await openBid(
    [100, { name: 'Vinyl', unitCost: 2 }],
    [100, { name: 'Tile', unitCost: 5 }],
  );
  await press('Alternates');
  await press('New alternate');
  await enter('Name', 'Upgrade');
  await press('Deduct Vinyl');
  await press('Add Tile');
  await press('Done');
  expectShown('+$381.15');
  expectTotal('$254.10');

  await press('Upgrade');
  await press('Delete');
  await press('Delete 1 item');
  await waitFor(() => expect(desk.job.project.alternates).toEqual([]));
  expect(desk.job.items).toMatchObject([{ name: 'Vinyl', alternate: null }]);
  expectTotal('$254.10');
});

test('an overlap can be dismissed and restored', async () => {
  await openBid(
    [100, { name: 'Carpet', unitCost: 2 }],
    [100, { name: 'Underlay', tradeId: 'flooring', unitCost: 1 }],
  );
  await press('Dismiss');
  expect(screen.queryByText(/overlaps/)).toBeNull();
  await press('Restore 1 dismissed overlap');
  expectShown('Underlay overlaps Carpet by 100.00 SF');
});

test('an export shows its progress, and Cancel sends nothing', async () => {
  const { ports } = await openBid([100, { unitCost: 2 }]);
  let finish = () => {};
  const print = jest
    .spyOn(ports.printer, 'print')
    .mockImplementation(async (_, __, path) => {
      await ports.files.writeText(path, 'half a PDF');
      await new Promise<void>(resolve => (finish = resolve));
    });
  await press('Export');
  await press('Bid report PDF');
  await waitFor(() => expect(ports.files.paths).toHaveLength(1));
  expect(print.mock.calls[0][0]).toContain('S has an unchecked scale');
  expectShown('Making the bid report');
  await press('Cancel');
  finish();
  await waitFor(() => expect(ports.files.paths).toEqual([]));
  expect(ports.sharer.sent).toEqual([]);

  ports.files.isFull = true;
  await press('Export');
  await press('CSV');
  expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
});

test("the proposal's preview counts unpriced items and starting prices", async () => {
  await openBid(
    [100, {}],
    [100, { unitCost: 2, isStartingPrice: true }],
    [100, { unitCost: 3, isStartingPrice: true }],
  );
  await press('Export');
  await press('Client proposal PDF');
  expect(
    await screen.findByText(
      /1 item is unpriced.* 2 items are still at a kit's starting price/,
    ),
  ).toBeOnTheScreen();
  await press('Wording');
  await enter('Date', '2027-02-30');
  expectShown('Enter a date as YYYY-MM-DD.');
});

test('unused kit items are listed after the rest, and go in one undo step', async () => {
  const { job, measure, edit } = kitJob('house-wiring');
  measure('smoke', tally(2));
  edit('smoke', { unitCost: null, costParts: null });
  const { desk } = await renderApp({
    jobs: [job.contents],
    at: `/projects/${job.project.id}/bid`,
  });
  const warnings = await screen.findAllByTestId('bid-warning');
  expect(warnings).toHaveLength(7);
  expect(warnings[0]).toHaveTextContent('Smoke and CO alarm has no unit cost');

  await press('Remove 6 unused kit items');
  expect(desk.job.items.map(item => item.name)).toEqual([
    'Smoke and CO alarm',
    '14/2 NM-B branch cable',
  ]);
  expect(desk.job.bid.total).toBe(job.bid.total);
  await waitFor(() => desk.undo());
  expect(desk.job.items).toEqual(job.items);

  await press('GFCI outlet has zero quantity');
  await screen.findByText('Nothing measured yet.');
});
