import { act, screen, waitFor } from '@testing-library/react-native';
import {
  layOutBoard,
  runningValue,
  tapSheet,
} from '../../../../test/support/board';
import { anItem, SQUARE } from '../../../../test/support/builders';
import { press, type RunningApp } from '../../../../test/support/renderApp';
import type { Sheet } from '../../../shared/domain/entities';
import { added, updated } from '../../../shared/domain/job/changes';
import { removeItems, removeSheets } from '../../../shared/domain/job/removals';
import { DRAFTS_KEY } from '../application/KeptDrafts';
import { requestsFor, RoomProposal } from '../application/RoomProposal';
import { openViewer } from './openViewer';

const reads = (value: string) =>
  waitFor(() => expect(runningValue()).toHaveTextContent(value));

const stores = ({ ports }: RunningApp, drafts: object[]) =>
  waitFor(async () =>
    expect(
      JSON.parse(`${await ports.smallValues.get(DRAFTS_KEY)}`),
    ).toMatchObject(drafts),
  );

/** Three corners of the Square, for the first of two items. */
async function startOutline() {
  const app = await openViewer(project => ({
    lineItems: ['Tile', 'Carpet'].map(name =>
      anItem(project, { name, kind: 'area' }),
    ),
  }));
  await press(/^Active item/);
  await press('Tile', 'radio');
  await screen.findByText('Tap each corner in turn');
  await tapSheet(...SQUARE.slice(0, 3));
  await stores(app, [{ draft: { points: { length: 3 } } }]);
  return app;
}

/** Unmounting finishes a shape, as a kill would not, so `button` ends it first and its draft is put back. */
async function kill(app: RunningApp, thenOpen: string, button = 'Cancel') {
  const { smallValues } = app.ports;
  const left = await smallValues.get(DRAFTS_KEY);
  await press(button);
  await stores(app, []);
  const get = smallValues.get.bind(smallValues);
  smallValues.get = async key => (key === DRAFTS_KEY ? left : get(key));
  return app.restart(`/projects/${app.desk.projectId}/${thenOpen}`);
}

async function killAndReopen(app: RunningApp, button?: string) {
  const next = await kill(app, `sheets/${app.desk.job.sheets[0].id}`, button);
  await layOutBoard();
  return next;
}

const change = ({ desk }: RunningApp, fields: Partial<Sheet>) =>
  act(async () =>
    desk.edit('Change', [updated('sheets', desk.job.sheets[0], fields)]),
  );

const quantities = ({ desk }: RunningApp) =>
  desk.job.lines.map(({ measured }) => Number(measured.toFixed(2)));

test('a shape outlasts a kill, stays out of the bid, and goes on into its own item', async () => {
  const app = await killAndReopen(await startOutline());
  await reads('12.50 SF');
  expect(quantities(app)).toEqual([0, 0]);
  await tapSheet(SQUARE[3]);
  await press('Done');
  expect(quantities(app)).toEqual([25, 0]);
  expect(screen.queryByText(/left unfinished/)).toBeNull();
});

test('the bid check leads to a shape that was left, which a newer item does not take', async () => {
  const first = await openViewer(project => ({
    lineItems: [anItem(project, { name: 'Tile', kind: 'area' })],
  }));
  await press('Area');
  await screen.findByText('Tap each corner in turn');
  await tapSheet(...SQUARE.slice(0, 3));
  await stores(first, [{ draft: { points: { length: 3 } } }]);
  const app = await kill(first, 'bid');
  const roof = anItem(app.desk.job.project, { name: 'Roof', kind: 'area' });
  await act(async () => app.desk.edit('Add', [added('lineItems', roof)]));
  await press(/has an unfinished measurement$/);
  await layOutBoard();
  await reads('12.50 SF');
  await press('Done');
  expect(quantities(app)).toEqual([12.5, 0]);
  await press('Back');
  await screen.findByText('Bid check');
  expect(screen.queryByText(/unfinished/)).toBeNull();
});

test('a shape whose item was deleted does not come back on another', async () => {
  const { desk } = await kill(await startOutline(), 'bid');
  const going = removeItems(desk.job, [desk.job.items[0].id]);
  await act(async () => desk.edit('Delete', going));
  await press(/has no measurements$/);
  await layOutBoard();
  await press('Area');
  await screen.findByText('Tap each corner in turn');
  await reads('0.00 SF');
});

test('a shape that was finished just before a kill is not offered again', async () => {
  const app = await killAndReopen(await startOutline(), 'Done');
  await press('Area');
  await reads('0.00 SF');
  expect(quantities(app)).toEqual([12.5, 0]);
});

test('an outline that crosses itself waits for its tool, when it cannot be added on leaving', async () => {
  const app = await startOutline();
  await tapSheet([200, 50]);
  await press('Select');
  expect(quantities(app)).toEqual([0, 0]);
  await press('Area');
  await press('Take back');
  await reads('12.50 SF');
});

test('a cancelled shape does not come back', async () => {
  const app = await startOutline();
  await press('Cancel');
  await stores(app, []);
  await app.restart();
  await press('Continue');
  await layOutBoard();
  await press('Area');
  await reads('0.00 SF');
});

test('a shape follows a replaced drawing, and is read at its scale', async () => {
  const app = await startOutline();
  await change(app, {
    sourceFile: 'half-size.pdf',
    scaleUnitsPerPx: 0.1,
    superseded: [
      { ...app.sheet(), toSheet: [0.5, 0, 0, 0.5, 30, 0], replacedAt: '' },
    ],
  });
  await reads('12.50 SF');
  await press('Done');
  const [{ points }, ...others] = app.desk.job.contents.measurements;
  expect(points[2].map(Math.round)).toEqual([80, 50]);
  expect(others).toEqual([]);
});

test('a shape goes with its sheet, and Undo brings both back', async () => {
  const { desk, sheet } = await startOutline();
  const going = removeSheets(desk.job, [sheet().id]);
  await act(async () => desk.edit('Delete', going));
  await screen.findByText('This sheet has been deleted');
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Undo');
  await reads('12.50 SF');
});

test('rooms are kept as their lines and taps, answered or not', async () => {
  const outline = { points: SQUARE, closed: true, arcs: [] };
  const proposal = new RoomProposal(async () => ({
    outline: { ...outline, name: '', openEdges: [], doorways: [] },
    isSure: true,
  }));
  const line = [SQUARE[0], SQUARE[1]] as const;
  proposal.tap([50, 50]);
  proposal.drawLine(line);
  await waitFor(() => expect(proposal.isBusy).toBe(false));
  proposal.tap([500, 50]);
  expect(requestsFor(proposal.current, proposal.waiting)).toEqual([
    { line },
    { tap: [50, 50] },
    { tap: [500, 50] },
  ]);
});
