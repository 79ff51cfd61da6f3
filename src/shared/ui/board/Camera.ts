import { PixelRatio } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Watched } from '../../application/Watched';
import type { Drawing, SheetView } from '../../domain/entities';
import type { Box } from '../../domain/geometry/points';
import {
  lookingAt,
  middleOfFrame,
  moved,
  toSheet,
  turnedBox,
  type BoardView,
  type Frame,
  type Placing,
  type Reach,
  type ScreenPoint,
} from './view';

const MOST_ZOOM = 16;
const CLOSE_LOOK = 1.5;
const GUTTER = 12;

const middleOfBox = ({ x, y, width, height }: Box) =>
  [x + width / 2, y + height / 2] as const;

export interface CameraSetting extends Pick<Drawing, 'widthPx' | 'heightPx'> {
  readonly turn: Frame['turn'];
  /** The height of any controls that float over the board's foot, which a fitted page keeps clear of. */
  readonly footroom: number;
}

/**
 * Where the sheet lies on the board. A gesture moves `live` on every frame with no render; the layers
 * are drawn for `view`, which catches up when the gesture rests.
 */
export class Camera extends Watched {
  /** Null until the board is laid out. */
  view: BoardView | null = null;
  private toShow: Box | null = null;
  private resting: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly live: SharedValue<Placing>,
    readonly reach: SharedValue<Reach | null>,
    private setting: CameraSetting,
    /** What to come back to. Null is the whole page, at any size of board. */
    public outlook: SheetView | null,
  ) {
    super();
  }

  /** The view at this instant, in mid-gesture too. */
  get now(): BoardView | null {
    return this.view && { ...this.view, ...this.live.get() };
  }

  layOut(
    size: Pick<Frame, 'width' | 'height'> | null,
    setting = this.setting,
  ): void {
    this.setting = setting;
    // A screen that another covers is laid out with no size.
    if (size && size.width > 0 && size.height > 0) {
      const frame = {
        width: size.width,
        height: size.height,
        turn: setting.turn,
      };
      this.reach.set(this.reachIn(frame));
      if (this.toShow) {
        const zoom = Math.min(
          CLOSE_LOOK,
          0.6 * this.framing(frame, this.toShow).zoom,
        );
        this.outlook = { centre: middleOfBox(this.toShow), zoom };
        this.toShow = null;
      }
      this.draw(
        this.outlook
          ? lookingAt(frame, this.outlook)
          : this.framing(frame, this.page),
      );
    }
  }

  readonly fit = (): void => {
    this.outlook = null;
    this.layOut(this.view);
  };

  /** Centres a box of the sheet, with room around it, as soon as the board is laid out. */
  show(box: Box): void {
    this.toShow = box;
    this.layOut(this.view);
  }

  slideBy(slide: ScreenPoint): void {
    this.restAt(this.move({ x: 0, y: 0 }, slide, 1));
  }

  zoomBy(magnify: number): void {
    if (this.view) {
      this.restAt(this.move(middleOfFrame(this.view), { x: 0, y: 0 }, magnify));
    }
  }

  /** Gives the view that it moved to, since on a phone `live` holds the old one until the UI thread has had its turn. */
  move(at: ScreenPoint, slide: ScreenPoint, magnify: number): BoardView | null {
    if (!this.view) {
      return null;
    }
    const to = { x: at.x + slide.x, y: at.y + slide.y };
    const placing = moved(
      this.live.get(),
      this.reachIn(this.view),
      at,
      to,
      magnify,
    );
    this.live.set(placing);
    return { ...this.view, ...placing };
  }

  /** Redraws once the camera has been still for this long. */
  readonly settleAfter = (milliseconds: number): void => {
    this.stop();
    this.resting = setTimeout(this.settle, milliseconds);
  };

  readonly settle = (): void => this.restAt(this.now);

  readonly stop = (): void => clearTimeout(this.resting);

  private restAt(now: BoardView | null): void {
    const { view } = this;
    if (
      now &&
      (now.x !== view?.x || now.y !== view.y || now.zoom !== view.zoom)
    ) {
      this.outlook = {
        centre: toSheet(now, middleOfFrame(now)),
        zoom: now.zoom,
      };
      this.draw(now);
    }
  }

  private get page(): Box {
    return {
      x: 0,
      y: 0,
      width: this.setting.widthPx,
      height: this.setting.heightPx,
    };
  }

  private draw(view: BoardView): void {
    this.stop();
    // On whole device pixels, tiles are copied to the screen rather than blurred across it.
    const placing = {
      x: PixelRatio.roundToNearestPixel(view.x),
      y: PixelRatio.roundToNearestPixel(view.y),
      zoom: view.zoom,
    };
    this.live.set(placing);
    this.view = { ...view, ...placing };
    this.announce();
  }

  private framing(frame: Frame, box: Box): BoardView {
    const room = Math.max(
      frame.height / 2,
      frame.height - this.setting.footroom,
    );
    const { width, height } = turnedBox(box, frame.turn);
    const zoom = Math.min(
      Math.max(1, frame.width - 2 * GUTTER) / width,
      Math.max(1, room - 2 * GUTTER) / height,
    );
    return lookingAt(
      frame,
      { centre: middleOfBox(box), zoom },
      { x: frame.width / 2, y: room / 2 },
    );
  }

  private reachIn(frame: Frame): Reach {
    const { zoom } = this.framing(frame, this.page);
    return {
      frame,
      page: turnedBox(this.page, frame.turn),
      leastZoom: zoom / 2,
      mostZoom: Math.max(MOST_ZOOM, 2 * zoom),
    };
  }
}
