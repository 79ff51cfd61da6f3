import type { Drawing, Sheet, SheetView } from '../../domain/entities';
import {
  boxAround,
  transformPoint,
  type Box,
  type SheetPoint,
  type Transform,
} from '../../domain/geometry/points';
import { cornersOf } from '../../domain/markup/paths';

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** Where the sheet's top left corner is on the board, and the screen pixels to one of its pixels. */
export type Placing = Readonly<{ x: number; y: number; zoom: number }>;

/** The board's size, and which way up the sheet lies on it. */
export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly turn: Sheet['turn'];
}

export type BoardView = Frame & Placing;

const COS_SIN = { 0: [1, 0], 90: [0, 1], 180: [-1, 0], 270: [0, -1] };

export function matrixOf({
  x,
  y,
  zoom,
  turn,
}: Placing & Pick<Frame, 'turn'>): Transform {
  const [cos, sin] = COS_SIN[turn];
  return [zoom * cos, zoom * sin, -zoom * sin, zoom * cos, x, y];
}

export function toScreen(view: BoardView, point: SheetPoint): ScreenPoint {
  const [x, y] = transformPoint(matrixOf(view), point);
  return { x, y };
}

export function toSheet(view: BoardView, point: ScreenPoint): SheetPoint {
  const [cos, sin] = COS_SIN[view.turn];
  const x = (point.x - view.x) / view.zoom;
  const y = (point.y - view.y) / view.zoom;
  return [x * cos + y * sin, y * cos - x * sin];
}

export const middleOfFrame = ({ width, height }: Frame): ScreenPoint => ({
  x: width / 2,
  y: height / 2,
});

/** The part of the sheet in view, with a margin in screen pixels. */
export const boxInView = (view: BoardView, margin = 0): Box =>
  boxAround([
    toSheet(view, { x: -margin, y: -margin }),
    toSheet(view, { x: view.width + margin, y: view.height + margin }),
  ]);

/** The part of the board that the page covers, in screen pixels. */
export const pageInView = (
  view: BoardView,
  { widthPx, heightPx }: Drawing,
): Box =>
  boxAround(
    [toScreen(view, [0, 0]), toScreen(view, [widthPx, heightPx])].map(
      ({ x, y }) => [
        Math.max(0, Math.min(x, view.width)),
        Math.max(0, Math.min(y, view.height)),
      ],
    ),
  );

/** A box of the sheet as it lies on the board at a zoom of 1, from the sheet's top left corner. */
export const turnedBox = (box: Box, turn: Frame['turn']): Box =>
  boxAround(
    cornersOf(box).map(corner =>
      transformPoint(matrixOf({ x: 0, y: 0, zoom: 1, turn }), corner),
    ),
  );

export function lookingAt(
  frame: Frame,
  { centre, zoom }: SheetView,
  spot = middleOfFrame(frame),
): BoardView {
  const offset = toScreen({ ...frame, x: 0, y: 0, zoom }, centre);
  return { ...frame, zoom, x: spot.x - offset.x, y: spot.y - offset.y };
}

/** How far a gesture may take the sheet. */
export interface Reach {
  readonly frame: Frame;
  /** The whole page, from `turnedBox`. */
  readonly page: Box;
  readonly leastZoom: number;
  readonly mostZoom: number;
}

/** Magnifies about `from`, and carries that point of the sheet to `to`. Some of the page always stays in view. */
export function moved(
  placing: Placing,
  reach: Reach,
  from: ScreenPoint,
  to: ScreenPoint,
  magnify: number,
): Placing {
  'worklet';
  const { frame, page } = reach;
  const zoom = Math.min(
    reach.mostZoom,
    Math.max(reach.leastZoom, placing.zoom * magnify),
  );
  const inView = 80;
  const held = (wanted: number, start: number, length: number, room: number) =>
    Math.min(
      room - inView - start * zoom,
      Math.max(inView - (start + length) * zoom, wanted),
    );
  return {
    zoom,
    x: held(
      to.x - ((from.x - placing.x) * zoom) / placing.zoom,
      page.x,
      page.width,
      frame.width,
    ),
    y: held(
      to.y - ((from.y - placing.y) * zoom) / placing.zoom,
      page.y,
      page.height,
      frame.height,
    ),
  };
}
