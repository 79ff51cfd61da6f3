import { onEachPhone, openFromMail, willStartWith } from './onEachPhone';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { ComponentType } from 'react';
import {
  AppRegistry,
  AppState,
  BackHandler,
  Dimensions,
  Image,
  Modal,
} from 'react-native';
import writeWorkbook from 'write-excel-file/universal-single-thread';
import { DRAFTS_KEY } from '../../src/features/measuring/application/KeptDrafts';
import { useNotices } from '../../src/shared/ui/kit/notices';
import { bindSteps, describeChecks } from '../acceptance/underJest';
import truth from '../fixtures/saved-ways/truth.json';
import {
  calibrateSheet,
  dragOnSheet,
  layOutBoard,
  runningValue,
  tapSheet,
} from '../support/board';
import { squareJob } from '../support/builders';
import { pdfOf, savedWay, shiftedPlan } from '../support/planFiles';
import { contentsOf, projectFileOf } from '../support/projectFiles';
import { enter, press } from '../support/renderApp';
import { device, unboxDevice, type Given } from './device';

const PLAN: Given = ['Lot #4 100%.pdf', savedWay('plain.pdf')];
const onPlan = ([x, y]: number[], by = 0) =>
  [x * 2448 + by, y * 1584 + by] as const;

let Entry: ComponentType;
const backHandlers = new Set<(...event: never[]) => unknown>();

beforeAll(() => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  Entry = register.mock.calls[0][1]();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, back) => {
    backHandlers.add(back);
    return { remove: () => backHandlers.delete(back) };
  });
});

function launch() {
  useNotices.setState(useNotices.getInitialState());
  render(<Entry />);
}

async function relaunch(between = () => {}) {
  await screen.unmountAsync();
  between();
  launch();
}

async function importPlan(file: Given, source = 'PDF or file') {
  device.choices.push([file]);
  await press('Import plan');
  await press(source);
}

async function openFirstSheet() {
  const [tile] = await screen.findAllByTestId('sheet-tile');
  await act(async () =>
    fireEvent.press(within(tile).getAllByRole('button')[0]),
  );
  await layOutBoard();
}

/** Presses each in turn, and gives the file that reaches the share sheet. */
async function sharedBy(...buttons: string[]) {
  for (const button of buttons) {
    await press(button);
  }
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return device.shared.pop()!;
}

const reads = (value: string | RegExp) =>
  waitFor(() => expect(runningValue()).toHaveTextContent(value));

async function expectBid(total: string) {
  await press('Bid', 'tab');
  expect(await screen.findByTestId('bid-total')).toHaveTextContent(total);
}

bindSteps({
  importPlan: path => importPlan([basename(path), readFileSync(path)]),
  receive: async entry => String((await sharedBy(entry)).bytes),
  reopenApp: () => relaunch(),
});

onEachPhone(() => {
  beforeEach(launch);

  // Between them these import, calibrate, measure, price, share and reopen.
  describeChecks(/Export|Recent work/);

  test('a plan from mail starts the app, and a second asks where it goes, over an open dialog', async () => {
    await screen.findByText('No projects yet');
    await relaunch(() => willStartWith(PLAN));
    await screen.findByTestId('sheet-tile');

    await press('Import plan');
    await act(async () => openFromMail(PLAN));
    await screen.findByText('Add “Lot #4 100%.pdf” to');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
      device.os === 'ios' ? 1 : 2,
    );
    const projects = screen.getAllByRole('button', { name: 'Lot #4 100%' });
    await act(async () => fireEvent.press(projects.at(-1)!));
    await waitFor(() =>
      expect(screen.getAllByTestId('sheet-tile')).toHaveLength(2),
    );

    device.choices.push([]);
    await press('PDF or file');
    await waitFor(() => expect(device.choices).toEqual([]));
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getAllByTestId('sheet-tile')).toHaveLength(2);
  });

  test('a sideways photo comes in upright, as a file if photos are refused', async () => {
    device.allowsPhotos = false;
    await importPlan(
      ['IMG_1.jpg', savedWay('exif-turned.jpg')],
      'Photo library',
    );
    if (device.os === 'ios') {
      await screen.findByText('No access to your photos');
      await press('PDF or file');
    }
    await openFirstSheet();
    const { width, height } = screen.getByTestId('plan-page').props.style;
    expect(width / height).toBeCloseTo(2550 / 1650);
  });

  test('a shape outlasts a turn of the phone and Back, and typing outlasts the app', async () => {
    await importPlan(PLAN);
    await openFirstSheet();
    await calibrateSheet([450, 450], [650, 450], `10'`);
    await press('Area');
    await tapSheet([500, 350], [700, 350]);

    const upright = Dimensions.get('window');
    for (const window of [{ ...upright, width: 844, height: 390 }, upright]) {
      await act(async () => Dimensions.set({ window }));
    }
    await layOutBoard({ width: 700, height: 900 });
    await tapSheet([700, 550], [500, 550]);
    await act(async () => [...backHandlers].reverse().some(back => back()));

    await press('Takeoff', 'tab');
    await press('Area 1');
    await enter('Waste', '0');
    fireEvent.changeText(screen.getByLabelText('Unit cost'), '10');
    const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    await act(async () => onChange('background'));
    expect(screen.getAllByText(/\$1,000\.00/)).not.toEqual([]);
    await relaunch();
    await screen.findAllByText(/\$1,270\.50/);
  });

  test('a shape in progress is there again after the system ends the app', async () => {
    await importPlan(PLAN);
    await openFirstSheet();
    await calibrateSheet([450, 450], [650, 450], `10'`);
    await tapSheet([500, 350], [900, 350]);
    await waitFor(() =>
      expect(
        JSON.parse(device.values.get(DRAFTS_KEY)!)[0].draft.points,
      ).toHaveLength(2),
    );
    // Unmounting would finish the shape, so it is cancelled where storage cannot hear.
    jest.spyOn(device.values, 'set').mockReturnThis();
    await press('Cancel');
    await relaunch();
    await press('Continue');
    await screen.findByRole('button', { name: 'Take back' });
    await reads('20.00 LF');
  });

  test("the system's Back closes a dialog, and on Android asks before it loses typing", async () => {
    const back = () =>
      act(async () => {
        fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1)!, 'requestClose');
      });
    await press('New project');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Maple');
    await back();
    if (device.os === 'android') {
      await screen.findByText('Discard what you typed?');
      await back();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maple');
      await back();
      await press('Discard');
    }
    await waitFor(() =>
      expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen(),
    );
  });

  test('the scale, a room and the outlets are read from the drawing', async () => {
    await importPlan(PLAN);
    await openFirstSheet();
    await press('Use this scale');
    await press('Area');
    await press('Room');
    await tapSheet(onPlan(truth.rooms[0].seed));
    await reads(/^22[34]\.\d\d SF/);

    await press('Count');
    await press('Find matches');
    await dragOnSheet(
      onPlan(truth.outlets[0], -15),
      onPlan(truth.outlets[0], 15),
    );
    await reads(`${truth.outlets.length} EA`);
  });

  test('a revision that has moved lines up by itself', async () => {
    await importPlan(PLAN);
    await screen.findByText('A-101 Floor Plan');
    await importPlan(['Addendum.pdf', await shiftedPlan(20, 12)]);
    await press('Replace drawing');
    await screen.findByText(/^The drawings line up/, {}, { timeout: 150_000 });
    await press('Replace drawing');
    expect(await screen.findByText('Revised')).toBeOnTheScreen();
    const tile = within(screen.getByTestId('sheet-tile'));
    await waitFor(() => expect(tile.UNSAFE_queryByType(Image)).not.toBeNull());
  });

  test('a bid is built with no plan, from a tape, a kit and a budget', async () => {
    await press('Field measurements');
    await enter('Name', 'Site visit');
    await enter('Floor finish name', 'Tile');
    await enter('Room name', 'Kitchen');
    // A kind of reading has the same name. iOS curls the quotes.
    fireEvent.changeText(screen.getAllByLabelText('Length').at(-1)!, '12’ 6”');
    await enter('Width', '8');
    await enter('Height', '8');
    expect(await screen.findByTestId('reading')).toHaveTextContent(
      /100\.00 SF/,
    );

    await press('Back');
    await press('Add from cost kit');
    await enter('Search kits', 'slab');
    await press('4 in slab on grade');
    await press('Add kit');
    await screen.findByRole('button', { name: /^Slab edge forms/ });

    await relaunch();
    await press('Quick budget');
    await enter('Name', 'First figure');
    await enter('Floor area', '1,000');
    await press('Untick all');
    await enter('Framing rate', '5');
    await relaunch();
    await screen.findAllByText(/\$6,352\.50/);
  });

  test("each of the demo's exports reaches the share sheet", async () => {
    await press('Open demo');
    await press('Back');
    await press('Bid', 'tab');
    for (const entry of ['CSV', 'Buy list spreadsheet']) {
      expect(String((await sharedBy('Export', entry)).bytes)).toMatch(/stud/);
    }
    const workbook = await sharedBy('Export', 'Excel workbook');
    expect(unzipSync(workbook.bytes)).toHaveProperty(['xl/workbook.xml']);
    for (const buttons of [
      ['Bid report PDF'],
      ['Buy list PDF'],
      ['Marked-up plan PDF'],
      ['Client proposal PDF', 'Share'],
    ]) {
      const { name, bytes } = await sharedBy('Export', ...buttons);
      expect(name).toMatch(/ - [a-z -]+\.pdf$/);
      const pdf = await PDFDocument.load(new Uint8Array(bytes));
      const html = device.printed.splice(0).join('');
      expect(html.match(/<section>/g)).toHaveLength(pdf.getPageCount());
      expect(html).toMatch(/<style>@font-face/);
    }
  });

  test('a project file from elsewhere opens, and goes on to another phone', async () => {
    const job = squareJob();
    device.choices.push([
      ['Job.tallyrod', projectFileOf(job, savedWay('plain.pdf'))],
    ]);
    await press('Open project file');
    await expectBid('$63.53');

    const { name, bytes } = await sharedBy('Export', 'Project file');
    expect(contentsOf(bytes).jobs[0].measurements).toHaveLength(1);
    await relaunch(() => {
      unboxDevice(device.os);
      willStartWith([name, bytes]);
    });
    await openFirstSheet();
    await press('Back');
    await expectBid('$63.53');
  });

  test('an A4 page keeps its fractions of a point, upright or turned', async () => {
    const pdf = await pdfOf(2, (page, index) => {
      page.setSize(841.89, 595.276);
      page.setRotation(degrees(90 * index));
    });
    await importPlan(['A4.pdf', await pdf.save()]);
    await screen.findAllByTestId('sheet-tile');
    await press('Bid', 'tab');
    const { bytes } = await sharedBy('Export', 'Project file');
    const [long, short] = [1683.78, 1190.552].map(px => expect.closeTo(px));
    expect(contentsOf(bytes).jobs[0].sheets).toMatchObject([
      { widthPx: long, heightPx: short },
      { widthPx: short, heightPx: long },
    ]);
  });

  test('a large PDF goes under the markup as a picture', async () => {
    const pdf = await pdfOf(1);
    pdf.context.register(pdf.context.stream(new Uint8Array(21_000_000)));
    device.choices.push([
      ['Job.tallyrod', projectFileOf(squareJob(), await pdf.save())],
    ]);
    await press('Open project file');
    await press('Bid', 'tab');
    const { bytes } = await sharedBy('Export', 'Marked-up plan PDF');
    expect(bytes.includes('/DCTDecode')).toBe(true);
  });

  test("a supplier's list and workbook come into the price book, which goes out again", async () => {
    const rows = [
      ['Name', 'Unit', 'Price'],
      ['Łódź brick', 'EA', 0.85],
    ];
    const workbook = await writeWorkbook(rows).toArrayBuffer();
    await press('Settings');
    await press('Price book');
    for (const list of [
      ['Yard.csv', 'Name,Unit,Price\nBoard,SF,1.35'],
      ['Yard.xlsx', new Uint8Array(workbook)],
    ] as const) {
      device.choices.push([list]);
      await press('Import prices');
      expect(await screen.findByTestId('import-summary')).toHaveTextContent(
        /^1 added/,
      );
      await press('Import');
    }
    const { bytes } = await sharedBy('Price book menu', 'Export prices');
    expect(String(bytes)).toMatch(/Board.*1\.35/);
    expect(String(bytes)).toMatch(/Łódź brick.*0\.85/);
  });
});
