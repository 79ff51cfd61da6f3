import { screen, waitFor } from '@testing-library/react-native';
import {
  dragOnSheet,
  runningValue,
  tapSheet,
} from '../../../../test/support/board';
import { anItem, drawn, SQUARE } from '../../../../test/support/builders';
import { press } from '../../../../test/support/renderApp';
import { openViewer } from './openViewer';

const PLAIN = { widthPx: 2448, heightPx: 1584, scaleUnitsPerPx: 1 / 36 };
const LIVING = [600, 600] as const;
const KITCHEN = [1100, 600] as const;
const PATIENTLY = { timeout: 50_000, interval: 500 };

async function takeRoomTool() {
  const viewer = await openViewer(undefined, PLAIN);
  await press('Area');
  await press('Room');
  return {
    ...viewer,
    rooms: () =>
      viewer.desk.job.items.flatMap(({ id }) =>
        viewer.desk.job.measurementsOf(id),
      ),
  };
}

test('Done waits for every tap, and saves the named rooms as one undo step', async () => {
  const { rooms, measured } = await takeRoomTool();
  await tapSheet(LIVING, KITCHEN);
  await press('Done');
  await screen.findByText(/Added 2 rooms/, {}, PATIENTLY);
  expect(rooms().map(({ name, doorways }) => [name, doorways.length])).toEqual([
    ['LIVING', 2],
    ['KITCHEN', 2],
  ]);
  expect(measured()['Area 1'] / 392).toBeCloseTo(1, 1.7);

  await tapSheet(LIVING);
  expect(
    screen.getByText('That floor is already in Area 1.'),
  ).toBeOnTheScreen();

  await press('Undo');
  expect(rooms()).toEqual([]);
  expect(runningValue()).toHaveTextContent('0.00 SF');
});

test('a bad tap gets a hint, and a second tap takes a room back', async () => {
  const { rooms } = await takeRoomTool();
  await tapSheet(LIVING, [903, 600]);
  await screen.findByText(/That is a wall/, {}, PATIENTLY);
  expect(
    screen.getAllByTestId('proposed-room', { includeHiddenElements: true }),
  ).toHaveLength(1);

  await tapSheet([500, 700]);
  await waitFor(() => expect(runningValue()).toHaveTextContent('0.00 SF'));
  await press('Done');
  expect(rooms()).toEqual([]);
});

test('a drawn line cuts a room, and leaving the tool keeps it', async () => {
  const { rooms, measured } = await takeRoomTool();
  await tapSheet(LIVING);
  await press('Draw a line');
  await tapSheet([750, 262], [750, 766]);
  await press('Select');
  await screen.findByText(/^Added .* to Area 1$/, {}, PATIENTLY);
  expect(measured()['Area 1'] / 168).toBeCloseTo(1, 1.7);
  expect(rooms()[0].openEdges).toHaveLength(1);
});

test('a room stays marked "Not sure" until it is passed or its outline is edited', async () => {
  await openViewer((project, sheet) => {
    const floor = anItem(project, { kind: 'area' });
    return {
      lineItems: [floor],
      measurements: [drawn(floor, sheet, SQUARE, { isDoubtful: true })],
    };
  });
  const isMarked = () =>
    !!screen.queryByTestId('doubtful-rooms', { includeHiddenElements: true });
  expect(isMarked()).toBe(true);
  await tapSheet([50, 50]);
  await press('Looks right');
  expect(isMarked()).toBe(false);
  await press('Undo');
  expect(isMarked()).toBe(true);
  await dragOnSheet([100, 100], [200, 200]);
  expect(isMarked()).toBe(false);
});
