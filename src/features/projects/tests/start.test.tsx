import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { outsideFile } from '../../../../test/standins/MemoryFiles';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { anItem, squareJob } from '../../../../test/support/builders';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import { removed } from '../../../shared/domain/job/changes';

const PLAN = readFileSync('test/fixtures/saved-ways/plain.pdf');

async function withPlan(job = squareJob(), at?: string) {
  const ports = standInPorts();
  await ports.files.write(job.sheets[0].sourceFile, PLAN);
  return renderApp({ ports, jobs: [job], at });
}

test('a new project needs a name, and takes its client, units and currency', async () => {
  const app = await renderApp();
  await press('New project');
  await press('Create project');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await press('Metric', 'radio');
  await press('Currency: USD');
  await press('EUR');
  await screen.findByRole('button', { name: 'Currency: EUR' });
  await enter('Client', 'Łódź Housing');
  await enter('Name', ' Unit 3/4 #2 ');
  await screen.findByRole('tab', { name: 'Takeoff' });
  expect(await app.ports.records.list('projects')).toMatchObject([
    {
      name: 'Unit 3/4 #2',
      client: 'Łódź Housing',
      unitSystem: 'metric',
      currency: 'EUR',
    },
  ]);
});

test('Continue follows the last edit, not the last look', async () => {
  const older = squareJob({
    name: 'Older',
    updatedAt: '2026-01-01T00:00:00.000Z',
  });
  const newer = squareJob({
    name: 'Newer',
    updatedAt: '2026-02-01T00:00:00.000Z',
  });
  await renderApp({ jobs: [older, newer] });
  await press('Older');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toHaveTextContent(/Newer/);

  await press('Options for Older');
  await press('Rename');
  await enter('Name', 'Garage slab');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Continue' })).toHaveTextContent(
      /Garage slab/,
    ),
  );
});

test('Continue opens the Sheets tab when its sheet is gone', async () => {
  const job = squareJob();
  let app = await withPlan(job);
  const { id } = job.project;
  await app.ports.records.put('recents', {
    id,
    projectId: id,
    openedAt: job.project.createdAt,
    place: 'sheet',
    sheetId: 'gone',
  });
  app = await app.restart();
  await press('Continue');
  expect(await screen.findByRole('tab', { name: 'Sheets' })).toBeSelected();
});

test('a duplicate has the same total, and outlives the original with its own plan', async () => {
  const square = squareJob();
  const base = anItem(square.project, {
    name: 'Base',
    kind: 'length',
    unitCost: 2.5,
    follows: [{ itemId: square.lineItems[0].id, takes: 'base' }],
  });
  const { ports } = await withPlan({
    ...square,
    lineItems: [...square.lineItems, base],
  });
  await press('Options for Maple Street');
  await press('Duplicate');
  expect(await screen.findByLabelText('Maple Street (copy)')).toHaveTextContent(
    /1 sheet.*\$127\.05/,
  );

  await press('Options for Maple Street');
  await press('Delete');
  await screen.findByText(/1 sheet, 2 items and 1 measurement go with it/);
  await press('Delete');
  await waitFor(() =>
    expect(screen.queryByLabelText('Maple Street')).toBeNull(),
  );
  const sheets = await ports.records.list('sheets');
  expect(sheets).toHaveLength(1);
  expect(await ports.files.list('projects')).toEqual([sheets[0].projectId]);
  expect(await ports.files.size(sheets[0].sourceFile)).toBe(PLAN.length);
});

test('a duplicate that finds no room leaves nothing behind', async () => {
  const { ports } = await withPlan();
  await press('Options for Maple Street');
  ports.records.failNextWrite();
  await press('Duplicate');
  await screen.findByText(/Storage is full/);
  expect(await ports.records.list('projects')).toHaveLength(1);
  expect(await ports.files.list('projects')).toHaveLength(1);
});

test('deleting offers the project file first, and then asks again', async () => {
  const { ports } = await withPlan();
  await press('Options for Maple Street');
  await press('Delete');
  await press('Save its file first');
  await waitFor(() =>
    expect(ports.sharer.sent).toMatchObject([
      { name: 'Maple Street.tallyrod' },
    ]),
  );
  await screen.findByText('Delete “Maple Street”?');
  await press('Cancel');
  expect(await ports.records.list('projects')).toHaveLength(1);
});

test('switching units holds the total, and switching currency converts nothing', async () => {
  const job = squareJob({ kitRate: 1 });
  const { desk } = await withPlan(job, `/projects/${job.project.id}/bid`);
  await press('Project details');
  await press('Metric', 'radio');
  expect(desk.job.lines).toMatchObject([
    { item: { unit: 'm²' }, measured: 2.322576, extended: 50 },
  ]);
  await press('Imperial', 'radio');
  expect(desk.job.items).toMatchObject([{ unit: 'SF', unitCost: 2 }]);

  await press('Currency: USD');
  await press('EUR');
  await screen.findByText('Prices are now in EUR. None was converted.');
  expect(desk.job.project).toMatchObject({
    currency: 'EUR',
    kitRate: null,
    total: 63.525,
  });
});

test.each([
  ['Maple Street', 1],
  ['A new project', 2],
])('a plan opened from another app can go to "%s"', async (place, projects) => {
  const { ports } = await withPlan();
  await press('Settings');
  await screen.findByText('Defaults');
  await act(async () =>
    ports.incomingFiles.deliver([outsideFile('Lot #4 100%.pdf', PLAN)]),
  );
  await screen.findByText('Add “Lot #4 100%.pdf” to');
  await press(place);
  await waitFor(async () =>
    expect(await ports.records.list('sheets')).toHaveLength(2),
  );
  expect(await ports.records.list('projects')).toHaveLength(projects);
  await waitFor(() =>
    expect(screen.getAllByTestId('sheet-tile')).toHaveLength(3 - projects),
  );
});

test("Continue shows its sheet's measurements, as they are after each edit", async () => {
  const job = squareJob();
  const [{ id, projectId }] = job.sheets;
  const viewer = await withPlan(job, `/projects/${projectId}/sheets/${id}`);
  await screen.findByTestId('board');
  const { desk } = await viewer.restart();
  const sketched = () =>
    screen.queryAllByTestId('sketched-item', { includeHiddenElements: true });
  await waitFor(() =>
    expect(sketched().map(({ props }) => props.d)).toEqual([
      'M0 0L100 0L100 100L0 100Z',
    ]),
  );

  await press('Continue');
  await screen.findByTestId('board');
  act(() =>
    desk.edit('Delete', [removed('measurements', job.measurements[0])]),
  );
  await press('Back');
  await press('Back');
  await screen.findByRole('button', { name: 'Continue' });
  await waitFor(() => expect(sketched()).toHaveLength(0));
});
