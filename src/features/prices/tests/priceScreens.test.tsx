import { act, screen, waitFor } from '@testing-library/react-native';
import { outsideFile } from '../../../../test/standins/MemoryFiles';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { aProject, squareJob } from '../../../../test/support/builders';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import { toPut } from '../../../shared/application/ports/RecordStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { LineItem, Price } from '../../../shared/domain/entities';
import { StorageFullError } from '../../../shared/domain/errors';
import { pricedByParts } from '../../../shared/domain/pricing/unitCost';
import { aPrice } from './lists';

async function deviceWith(...prices: Price[]) {
  const ports = standInPorts();
  await ports.records.batch(prices.map(price => toPut('prices', price)));
  return ports;
}

function jobWith(fields: Partial<LineItem>) {
  const job = squareJob();
  return { ...job, lineItems: [{ ...job.lineItems[0], ...fields }] };
}

test('an import waits for its answers, and changes nothing if it fails or is cancelled', async () => {
  const { ports } = await renderApp({ at: '/prices' });
  const file = outsideFile(
    'yard.csv',
    'Name,Unit,List price,Price\nBrick,M,700,650\nLintel,EA,,call',
  );
  ports.pickers.willPick(file);
  await press('Import prices');
  await press('Cancel');

  ports.pickers.willPick(file);
  await press('Import prices');
  expect(await screen.findByTestId('import-summary')).toHaveTextContent(
    /1 added, 0 changed, 1 skipped No price: 1/,
  );
  await press('Price column: Price');
  await press('List price');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press('Per thousand', 'radio');

  jest
    .spyOn(ports.records, 'batch')
    .mockRejectedValueOnce(new StorageFullError());
  await press('Import');
  await screen.findByText(/Storage is full/);
  expect(await ports.records.list('prices')).toEqual([]);

  await screen.findByRole('button', { name: 'Import', disabled: false });
  await press('Import');
  await screen.findByRole('button', { name: 'Brick' });
  expect(await ports.records.list('prices')).toMatchObject([{ amount: 0.7 }]);
});

test('another product with a known code waits for an answer, imported or typed', async () => {
  const board = aPrice({ code: '1001' });
  const ports = await deviceWith(board);
  await renderApp({ ports, at: '/prices' });
  ports.pickers.willPick(
    outsideFile('paint.csv', 'Code,Name,Price\n1001,Primer,38'),
  );
  await press('Import prices');
  await screen.findByText(/Code 1001 is “Board”, and now also “Primer”/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await press('Keep both', 'radio');
  await screen.findByRole('button', { name: 'Import', disabled: false });
  await press('Import');

  await press('Primer');
  await enter('Price', '39');
  await screen.findByText('$39.00');
  await press('Add price');
  await enter('Code', '1001');
  await enter('Name', 'Hinge');
  await enter('Price', '4');
  await press('Keep both');
  await screen.findByText('3 prices');
  expect(await ports.records.get('prices', board.id)).toEqual(board);
});

test.each(['/', '/prices'])(
  'a list that arrives on %s is imported, and a second takes its place',
  async at => {
    const { ports } = await renderApp({ at });
    for (const name of ['Brick', 'Lintel']) {
      const file = outsideFile(`${name}.CSV`, `Name,Price\n${name},2.50`);
      await act(async () => ports.incomingFiles.deliver([file]));
      await screen.findByText(file.name);
    }
    await screen.findByRole('button', { name: 'Import', disabled: false });
    await press('Import');
    await screen.findByRole('button', { name: 'Lintel' });
    expect(await ports.records.list('prices')).toHaveLength(1);
    expect(await ports.records.list('projects')).toEqual([]);
  },
);

test('a price is added, never twice, and deleted with Undo', async () => {
  const ports = await deviceWith(aPrice());
  await renderApp({ ports, at: '/prices' });
  await screen.findByText('1 price');
  await press('Add price');
  await enter('Name', 'Hinge');
  await enter('Price', '-4');
  expect(screen.getByText('Enter 0 or more.')).toBeTruthy();
  await enter('Price', '4');
  await press('Add price');
  await enter('Name', 'hinge');
  await enter('Price', '5');
  await press('Replace');
  await screen.findByText('$5.00');

  await enter('Search prices', 'hin');
  await press('Price book menu');
  await press('Delete the prices shown');
  await press('Delete');
  await waitFor(async () =>
    expect(await ports.records.list('prices')).toMatchObject([
      { name: 'Board' },
    ]),
  );
  await press('Undo');
  await screen.findByText('2 prices');
  await waitFor(async () =>
    expect(await ports.records.list('prices')).toHaveLength(2),
  );
});

test('linking asks what a carton covers, for a rate, and for the labour in a lump cost', async () => {
  const ports = await deviceWith(
    aPrice({ name: 'Oak', unit: 'carton', amount: 47, currency: 'EUR' }),
  );
  const job = jobWith({ unitCost: 5 });
  const { desk } = await renderApp({
    ports,
    jobs: [job],
    at: `/projects/${job.project.id}/items/${job.lineItems[0].id}`,
  });
  await press('Price book link');
  await press('Link a price');
  await press('Oak');
  await enter('One carton covers', '23.5');
  await enter('Exchange rate', '1.1');
  await enter('Labour to keep', '3');
  expect(desk.job.items[0].unitCost).toBe(5);
  await enter('Labour rate', '60');
  expect(desk.job.items[0]).toMatchObject({
    unitCost: 5.2,
    costParts: { material: 2.2, labourHours: 0.05 },
  });
  await screen.findByText('Covers 23.5 SF');
  await press('Unlink');
  expect(desk.job.items[0]).toMatchObject({ unitCost: 5.2, priceId: null });
});

test('repricing shows the differences first, and is one undo step', async () => {
  const price = aPrice();
  const job = jobWith({
    ...pricedByParts({
      material: 1.2,
      labourHours: 0.025,
      labourRate: 55,
      equipment: 0.1,
    }),
    priceId: price.id,
  });
  const { desk } = await renderApp({
    ports: await deviceWith(price),
    jobs: [job],
    at: `/projects/${job.project.id}/takeoff`,
  });
  await press('Takeoff menu');
  await press('Reprice from price book');
  await screen.findByText('$2.675 → $2.825 per SF');
  expect(desk.job.items[0].unitCost).toBe(2.675);
  await press('Reprice 1 item');
  expect(desk.job.items[0].unitCost).toBe(2.825);
  act(() => desk.undo());
  expect(desk.job.items[0].unitCost).toBe(2.675);
});

test('a kit item takes its link into the next job', async () => {
  const [first, next] = [aProject(), aProject()];
  const addKit = async () => {
    await enter('Search kits', 'slab');
    await press('4 in slab on grade');
    await press('Add kit');
    await screen.findByText('Kit added');
  };
  let app = await renderApp({
    jobs: [{ project: first }, { project: next }],
    at: `/projects/${first.id}/kits`,
  });
  await addKit();
  const { id, costParts } = app.desk.job.items[0];

  app = await app.restart(`/projects/${first.id}/items/${id}`);
  await press('Price book link');
  await press('Save to price book');
  await enter('Price', '222');
  await press('Apply');
  act(() => app.desk.undo());
  await act(async () =>
    expect(await app.services.get(SAVE_QUEUE).list('priceLinks')).toEqual([]),
  );
  await press('Redo');

  app = await app.restart(`/projects/${next.id}/kits`);
  await addKit();
  expect(app.desk.job.items[0]).toMatchObject({
    costParts: { ...costParts, material: 222 },
    isStartingPrice: false,
  });
});
