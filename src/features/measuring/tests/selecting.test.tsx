import { screen } from '@testing-library/react-native';
import {
  dragOnSheet,
  runningValue,
  tapSheet,
  touchSheet,
} from '../../../../test/support/board';
import { anItem, drawn } from '../../../../test/support/builders';
import { press } from '../../../../test/support/renderApp';
import type { Kind } from '../../../shared/domain/entities';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { rectangle } from '../domain/figures';
import { openViewer } from './openViewer';

const ROOM = rectangle([0, 0], [400, 400]).points;

/** An item for each shape. */
const openWith = (
  ...shapes: [name: string, kind: Kind, points: readonly SheetPoint[]][]
) =>
  openViewer((project, sheet) => {
    const lineItems = shapes.map(([name, kind]) =>
      anItem(project, { name, kind }),
    );
    return {
      lineItems,
      measurements: lineItems.map((item, i) =>
        drawn(item, sheet, shapes[i][2]),
      ),
    };
  });

test('totals follow a dragged point, which is one edit when it is dropped', async () => {
  const { measured, desk } = await openWith([
    'Pipe',
    'length',
    [
      [0, 0],
      [300, 0],
      [600, 0],
    ],
  ]);
  const finger = await touchSheet([300, 0]);
  await finger.slideTo([300, 400]);
  expect(runningValue()).toHaveTextContent('50.00 LF');
  expect(screen.getByText('50.00 LF so far')).toBeOnTheScreen();
  expect(desk.lastStep).toBeUndefined();
  await finger.lift();

  await press('Delete point');
  expect(measured().Pipe).toBe(30);
  await tapSheet([600, 0]);
  await press('Delete point');
  expect(screen.getByText('Incomplete: it needs 2 points.')).toBeOnTheScreen();
  expect(measured().Pipe).toBe(0);
  await tapSheet([0, 0]);
  await press('Delete point');
  expect(desk.job.contents.measurements).toEqual([]);
});

test('a drag that makes an outline cross itself is refused, and the middle of an edge pulls out a point', async () => {
  const { measured } = await openWith(['Tile', 'area', ROOM]);
  await dragOnSheet([0, 0], [600, 200]);
  expect(screen.getByText('An outline cannot cross itself.')).toBeOnTheScreen();
  expect(measured().Tile).toBe(400);
  await dragOnSheet([400, 200], [600, 200]);
  expect(measured().Tile).toBe(500);
});

test('connecting runs of two items asks which keeps the run', async () => {
  const { measured } = await openWith(
    [
      'Curb',
      'length',
      [
        [0, 0],
        [200, 0],
      ],
    ],
    [
      'Gutter',
      'length',
      [
        [500, 0],
        [300, 0],
      ],
    ],
  );
  await tapSheet([200, 0]);
  await press('Connect');
  await tapSheet([300, 0]);
  await press('Gutter');
  await screen.findByText('25.00 LF so far');
  expect(measured()).toEqual({ Curb: 0, Gutter: 25 });
  expect(runningValue()).toHaveTextContent('25.00 LF');
});

test('a tap takes the marker under an area, and markers move to another item', async () => {
  const { measured } = await openWith(
    [
      'Lights',
      'count',
      [
        [200, 200],
        [600, 100],
        [700, 100],
        [900, 900],
      ],
    ],
    ['Tile', 'area', ROOM],
    ['Fans', 'count', [[1200, 900]]],
  );
  await tapSheet([200, 200]);
  await press('Delete');
  expect(measured()).toEqual({ Lights: 3, Tile: 400, Fans: 1 });

  await press('Select many');
  await dragOnSheet([500, 20], [800, 200]);
  await press('Move to item');
  await press('Fans', 'radio');
  expect(measured()).toEqual({ Lights: 1, Tile: 400, Fans: 3 });
});

test('shapes are duplicated, pasted, nudged and moved whole', async () => {
  const { measured, key, desk } = await openWith(['Tile', 'area', ROOM]);
  await tapSheet([200, 200]);
  await dragOnSheet([200, 200], [300, 250]);
  await key('ArrowDown');
  const [[x, y]] = desk.job.contents.measurements[0].points;
  expect(x).toBeCloseTo(100);
  expect(y).toBeGreaterThan(51);

  await press('Duplicate');
  expect(measured().Tile).toBe(800);
  await key('c', { command: true });
  await key('v', { command: true });
  expect(measured().Tile).toBe(1200);
  await key('z', { command: true });
  expect(measured().Tile).toBe(800);
});

test('a hidden item cannot be selected, and stays in the bid', async () => {
  const { measured, key } = await openWith(
    ['Tile', 'area', ROOM],
    ['Lights', 'count', [[900, 900]]],
  );
  await press(/Active item/);
  await press('Show Tile', 'switch');
  await press('Close');
  await key('a', { command: true });
  await key('Delete');
  expect(measured()).toEqual({ Tile: 400, Lights: 0 });
});

test('"No wall" between two finishes of a 12 × 20 ft room leaves 64 LF of base, not 88', async () => {
  const { measured } = await openViewer((project, sheet) => {
    const [tile, carpet] = ['Tile', 'Carpet'].map(name =>
      anItem(project, { name }),
    );
    const follows = [tile, carpet].map(({ id }) => ({
      itemId: id,
      takes: 'base' as const,
    }));
    return {
      lineItems: [
        tile,
        carpet,
        anItem(project, { name: 'Base', kind: 'length', follows }),
      ],
      measurements: [
        drawn(tile, sheet, rectangle([0, 0], [200, 240]).points),
        drawn(carpet, sheet, rectangle([200, 0], [400, 240]).points),
      ],
    };
  });
  await tapSheet([200, 120]);
  await press('No wall');
  expect(measured().Base).toBe(64);
  await press('No wall');
  expect(measured().Base).toBe(88);
});
