import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import truth from '../../../../test/fixtures/saved-ways/truth.json';
import { outsideFile } from '../../../../test/standins/MemoryFiles';
import {
  anItem,
  aProject,
  drawn,
  sheetS,
  squareJob,
  type SeedJob,
} from '../../../../test/support/builders';
import { layOutBoard } from '../../../../test/support/board';
import { standInPorts } from '../../../../test/standins/standInPorts';
import {
  pdfOf,
  savedWay,
  shiftedPlan,
} from '../../../../test/support/planFiles';
import { enter, press, renderApp } from '../../../../test/support/renderApp';
import { projectFolder } from '../../../shared/application/ports/FileStore';

const openSheets = (job: SeedJob) =>
  renderApp({ jobs: [job], at: `/projects/${job.project.id}/sheets` });

test('with photos denied, the app explains and offers the document picker', async () => {
  const { ports } = await openSheets({ project: aProject() });
  ports.pickers.photosDenied = true;
  ports.pickers.willPick(outsideFile('plan.pdf', savedWay('plain.pdf')));
  await press('Import plan');
  await press('Photo library');
  expect(await screen.findByText('No access to your photos')).toBeOnTheScreen();
  await press('PDF or file');
  expect(await screen.findByText('A-101 Floor Plan')).toBeOnTheScreen();
  expect(screen.getByTestId('sheet-tile')).toHaveTextContent(
    /No scale.*Not measured/,
  );
});

test('a wrong password is asked for again, and the right one is kept', async () => {
  const app = await openSheets({ project: aProject() });
  app.ports.pickers.willPick(
    outsideFile('set.pdf', savedWay('needs-password.pdf')),
  );
  await press('Import plan');
  await press('PDF or file');
  await enter('Password', 'bid set');
  await screen.findByText('That password is not right. Try again.');
  await enter('Password', 'bidset');
  await screen.findByText('A-101 Floor Plan');
  expect(await app.ports.records.list('sheets')).toMatchObject([
    { password: 'bidset' },
  ]);
});

test('a locked plan that came without its password asks again, once for all its sheets', async () => {
  const project = aProject();
  const sheets = [sheetS(project), sheetS(project, { name: 'Detail' })];
  const ports = standInPorts();
  await ports.files.write(sheets[0].sourceFile, savedWay('needs-password.pdf'));
  const { desk } = await renderApp({
    ports,
    jobs: [{ project, sheets }],
    at: `/projects/${project.id}/sheets/${sheets[0].id}`,
  });
  await layOutBoard();
  await press('Enter password');
  await enter('Password', 'bidset');
  await waitFor(() =>
    expect(desk.job.sheets.map(sheet => sheet.password)).toEqual([
      'bidset',
      'bidset',
    ]),
  );
  await layOutBoard();
  await waitFor(() => expect(screen.queryByText('Enter password')).toBeNull());
});

test('a sheet is repeated, marked as reference, renamed and deleted from its options', async () => {
  const { desk } = await openSheets(squareJob());
  await press('Options for Sheet S');
  await enter('Repeats', '1.5');
  expect(desk.job.sheets[0].repeats).toBe(1);
  await enter('Repeats', '24');
  await press('Reference or counts only', 'switch');
  await press('Rename');
  await enter('Name', 'Typical unit');
  const tile = within(screen.getByTestId('sheet-tile'));
  ['Typical unit', 'Repeats × 24', 'Reference', 'Measured'].forEach(words =>
    expect(tile.getByText(words)).toBeOnTheScreen(),
  );
  expect(desk.job.lines[0].measured).toBeCloseTo(600, 9);

  await press('Options for Typical unit');
  await press('Delete');
  await screen.findByText(
    'Its 1 measurement will be deleted too, and come off the bid.',
  );
  await press('Delete');
  expect(await screen.findByText('No sheets yet')).toBeOnTheScreen();
});

test('deleting 57 of 60 sheets is one confirmation and one undo step', async () => {
  const project = aProject();
  const sheets = Array.from({ length: 60 }, (_, i) =>
    sheetS(project, { name: `A-${i + 1}`, sortOrder: i }),
  );
  const { desk } = await openSheets({ project, sheets });
  await press('Select many');
  await press('Select all');
  ['A-1', 'A-2', 'A-3'].forEach(name =>
    fireEvent.press(screen.getByLabelText(name)),
  );
  await press('Delete selected');
  await screen.findByText('Delete 57 sheets?');
  await press('Delete');
  await waitFor(() =>
    expect(screen.getAllByTestId('sheet-tile')).toHaveLength(3),
  );
  await act(async () => fireEvent.press(screen.getAllByLabelText('Undo')[0]));
  expect(desk.job.sheets).toHaveLength(60);
  expect(desk.lastStep).toBeUndefined();
});

test('Replace drawing brings a missing plan back for all of its sheets', async () => {
  const project = aProject();
  const sheets = [
    sheetS(project, { widthPx: 2448, heightPx: 1584 }),
    sheetS(project, {
      name: 'Other',
      pageIndex: 2,
      widthPx: 1224,
      heightPx: 792,
    }),
  ];
  const { desk, ports } = await openSheets({ project, sheets });
  await waitFor(() =>
    expect(screen.getAllByText('No preview')).toHaveLength(2),
  );
  ports.pickers.willPick(
    outsideFile('plan.pdf', savedWay('three-mixed-pages.pdf')),
  );
  await press('Options for Sheet S');
  await press('Replace drawing');
  await press('PDF or file');
  await screen.findByText('plan.pdf is back');
  await waitFor(() =>
    expect(desk.job.sheets.filter(sheet => sheet.thumbnailUri)).toHaveLength(2),
  );
});

test('the sheets of an addendum that line up are replaced in one undo step, and the rest wait', async () => {
  const project = aProject();
  const ports = standInPorts();
  const plans = [
    ...Array(3).fill(savedWay('plain.pdf')),
    await shiftedPlan(40, 25),
    await (await pdfOf(1)).save(),
    await shiftedPlan(4, 0),
    await shiftedPlan(10, 10),
  ];
  const sheets = plans.map((_, i) =>
    sheetS(project, {
      name: `A-${1 + (i % 3)} Plan`,
      nameIsTyped: false,
      searchText: '',
      sortOrder: i,
      sourceFile: `${projectFolder(project.id)}/${i}.pdf`,
      fileName: `${i}.pdf`,
      widthPx: 2448,
      heightPx: 1584,
    }),
  );
  for (const [i, { sourceFile }] of sheets.entries()) {
    await ports.files.write(sourceFile, plans[i]);
  }
  const room = truth.rooms[0].polygon.map(
    ([x, y]) => [x * 2448, y * 1584] as const,
  );
  const item = anItem(project);
  const measurements = sheets.slice(0, 3).map(on => drawn(item, on, room));
  const { desk } = await renderApp({
    ports,
    jobs: [{ project, sheets, lineItems: [item], measurements }],
    at: `/projects/${project.id}/sheets`,
  });
  const lefts = () =>
    sheets
      .slice(0, 3)
      .map(({ id }) => desk.job.measurementsOn(id)[0].points[0][0]);
  const movedBy = (...shifts: number[]) =>
    shifts.map(shift => expect.closeTo(room[0][0] + shift, 0));

  await press('Replace all that line up');
  await screen.findByText('Replaced 2 drawings', {}, { timeout: 150_000 });
  expect(lefts()).toEqual(movedBy(80, 0, 8));
  expect(desk.job.sheets.map(({ fileName }) => fileName).join()).toBe(
    '3.pdf,1.pdf,5.pdf,4.pdf,6.pdf',
  );
  expect(
    screen.getByText(
      'The one from 4.pdf did not line up by itself. 1 more sheet to go.',
    ),
  ).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getAllByLabelText('Undo')[0]));
  expect(lefts()).toEqual(movedBy(0, 0, 0));
  expect(desk.job.sheets).toHaveLength(7);
  expect(desk.lastStep).toBeUndefined();
});
