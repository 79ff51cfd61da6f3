import { act, screen, waitFor } from '@testing-library/react-native';
import truth from '../../../../test/fixtures/saved-ways/truth.json';
import {
  dragOnSheet,
  runningValue,
  tapSheet,
} from '../../../../test/support/board';
import { sheetS } from '../../../../test/support/builders';
import { enter, press } from '../../../../test/support/renderApp';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { openViewer } from './openViewer';

const PLAIN = {
  widthPx: 2448,
  heightPx: 1584,
  scaleUnitsPerPx: null,
  scaleUnit: null,
  calibrationPoints: null,
  scaleChecked: false,
};
const OUTLETS = truth.outlets.map(([x, y]): SheetPoint => [
  x * PLAIN.widthPx,
  y * PLAIN.heightPx,
]);
const PATIENCE = { timeout: 40_000 };

jest.setTimeout(90_000);

async function boxAround([x, y]: SheetPoint) {
  await press('Count');
  await press('Find matches');
  await dragOnSheet([x - 24, y - 24], [x + 24, y + 24]);
}

const proposes = (value: string) =>
  waitFor(() => expect(runningValue()).toHaveTextContent(value), PATIENCE);

test('the offered scale is set only when it is accepted, as one undo step', async () => {
  const { sheet } = await openViewer(undefined, PLAIN);
  expect(
    await screen.findByTestId('scale-offer', {}, PATIENCE),
  ).toHaveTextContent(/1\/4" = 1'-0".*Checked against 40'-0"/);
  expect(screen.getByText('No scale')).toBeOnTheScreen();

  await press('Use this scale');
  expect(sheet()).toMatchObject({ scaleUnit: 'ft', scaleChecked: true });
  expect(sheet().scaleUnitsPerPx).toBeCloseTo(1 / 36, 12);
  expect(screen.queryByTestId('scale-offer')).toBeNull();

  await press('Undo');
  expect(sheet().scaleUnitsPerPx).toBeNull();
});

test('matches skip what is counted, can be left out or sent on, and are one undo step', async () => {
  const { measured, desk } = await openViewer(undefined, PLAIN);
  await press('Count');
  await tapSheet(OUTLETS[5], OUTLETS[6]);
  await boxAround(OUTLETS[0]);
  await proposes('16 EA');
  expect(screen.getByText('2 already counted')).toBeOnTheScreen();
  expect(measured()).toEqual({ 'Count 1': 2 });

  await tapSheet(OUTLETS[0]);
  await press('Send some…');
  await screen.findByText('No other item is measured by count.');
  await press('New item');
  await enter('Name', 'GFCI');
  await screen.findByText(/^Tap those that go to GFCI/);
  await tapSheet(OUTLETS[15], OUTLETS[16], OUTLETS[17]);
  await press('Done');
  expect(measured()).toEqual({ 'Count 1': 14, GFCI: 3 });

  act(() => desk.undo());
  expect(measured()).toEqual({ 'Count 1': 2, GFCI: 0 });
});

test('a search goes on over other sheets into one new item', async () => {
  const { measured, desk } = await openViewer(
    (project, sheet) => ({
      sheets: [
        sheet,
        sheetS(project, { ...PLAIN, name: 'Upper floor', sortOrder: 1 }),
      ],
    }),
    PLAIN,
  );
  await boxAround(OUTLETS[0]);
  await proposes('18 EA');
  await press('Other sheets');
  await press('Search 1 sheet');
  await proposes('36 EA');
  await press('Done');
  expect(measured()).toEqual({ 'Count 1': 36 });
  expect(
    desk.job.sheets.map(({ id }) => desk.job.measurementsOn(id)[0].value),
  ).toEqual([18, 18]);
});

test('an empty box gets a hint, and Cancel keeps nothing', async () => {
  const { measured } = await openViewer(undefined, PLAIN);
  await boxAround([520, 420]);
  await screen.findByText(/^No symbol in that box/, {}, PATIENCE);

  const [x, y] = OUTLETS[0];
  await tapSheet([x - 20, y - 20], [x + 20, y + 20]);
  await proposes('18 EA');
  await press('Cancel');
  await press('Select');
  expect(measured()).toEqual({});
});
