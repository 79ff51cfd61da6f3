import type { SheetPoint } from '../../domain/geometry/points';
import { toSheet, type BoardView, type ScreenPoint } from './view';

export type Device = 'finger' | 'mouse' | 'pen';

/** A finger, pen or mouse over the sheet. */
export interface Pointer {
  readonly at: SheetPoint;
  /** Divide a distance on screen by this to get sheet pixels. */
  readonly zoom: number;
  readonly device: Device;
}

/** What a tool does with the pointer. A drag that it does not grab moves the sheet. */
export interface Hands {
  /** `isRepeat` is the second tap of a double tap. */
  onTap?(pointer: Pointer, isRepeat: boolean): void;
  /** The pointer hovers, or is held before it places a point. Returns the point for the loupe to show. */
  onAim?(pointer: Pointer): SheetPoint;
  onAimEnd?(): void;
  grabs?(pointer: Pointer): boolean;
  /** Returns the point for the loupe to show, if any. */
  onDrag?(from: Pointer, to: Pointer): SheetPoint | void;
  onDrop?(from: Pointer, to: Pointer): void;
  /** A second finger, or the system, cut the drag short. */
  onDragCancel?(): void;
}

/** How far a pointer may wander, in screen pixels, and still tap. */
export const SLOP = { finger: 8, pen: 4, mouse: 4 };
const HOLD_MS = 300;
const REPEAT_MS = 400;

export interface LoupeSpot {
  readonly finger: ScreenPoint;
  readonly focus: SheetPoint;
}

interface PressSurroundings {
  hands(): Hands;
  view(): BoardView | null;
  isPanKeyHeld(): boolean;
  /** While the sheet is pinned, one pointer does not move it. */
  pin(isPinned: boolean): void;
  showLoupe(spot: LoupeSpot | null): void;
  /** A finger tapped while the pen has the drawing. */
  onIdleFinger(): void;
}

interface Contact {
  readonly start: ScreenPoint;
  readonly from: Pointer;
  readonly hasGrabbed: boolean;
  last: ScreenPoint;
  stage: 'undecided' | 'aiming' | 'dragging' | 'panning';
}

/** Tells a tap from a hold, a drag and a pan, and hands each to the tool. */
export class Press {
  /** Once a pen has touched the board, it draws and fingers only move the sheet. */
  isPenInUse = false;
  private contact: Contact | null = null;
  private holding: ReturnType<typeof setTimeout> | undefined;
  private lastTap = { x: 0, y: 0, time: -Infinity };

  constructor(private readonly around: PressSurroundings) {}

  hover(spot: ScreenPoint | null, device: Device): void {
    if (!this.contact && device !== 'finger') {
      const pointer = spot && this.pointerAt(spot, device);
      if (pointer) {
        this.around.hands().onAim?.(pointer);
      } else {
        this.around.hands().onAimEnd?.();
      }
    }
  }

  down(start: ScreenPoint, device: Device): void {
    const from = this.pointerAt(start, device);
    if (!from) {
      return;
    }
    this.isPenInUse ||= device === 'pen';
    const isPanning = this.around.isPanKeyHeld();
    const canDraw = !isPanning && !this.isIdle(device);
    const hasGrabbed = canDraw && !!this.around.hands().grabs?.(from);
    const contact: Contact = {
      start,
      from,
      hasGrabbed,
      last: start,
      stage: isPanning ? 'panning' : 'undecided',
    };
    this.contact = contact;
    this.around.pin(hasGrabbed);
    if (canDraw && device === 'finger') {
      this.holding = setTimeout(() => this.take(contact), HOLD_MS);
    } else if (canDraw && device === 'pen' && !hasGrabbed) {
      this.take(contact);
    }
  }

  move(spot: ScreenPoint): void {
    const { contact } = this;
    if (!contact) {
      return;
    }
    contact.last = spot;
    if (contact.stage !== 'undecided') {
      this.follow(contact);
    } else if (apart(spot, contact.start) > SLOP[contact.from.device]) {
      clearTimeout(this.holding);
      contact.stage = contact.hasGrabbed ? 'dragging' : 'panning';
      this.follow(contact);
    }
  }

  up(): void {
    const contact = this.end();
    const to = contact && this.pointerAt(contact.last, contact.from.device);
    if (!contact || !to || contact.stage === 'panning') {
      return;
    }
    if (contact.stage === 'dragging') {
      this.around.hands().onDrop?.(contact.from, to);
    } else if (this.isIdle(to.device)) {
      this.around.onIdleFinger();
    } else {
      const time = Date.now();
      const isRepeat =
        time - this.lastTap.time < REPEAT_MS &&
        apart(contact.last, this.lastTap) < SLOP[to.device];
      this.lastTap = { ...contact.last, time };
      this.around
        .hands()
        .onTap?.(contact.stage === 'aiming' ? to : contact.from, isRepeat);
    }
    if (to.device !== 'mouse') {
      this.around.hands().onAimEnd?.();
    }
  }

  /** Nothing is placed or moved. */
  readonly interrupt = (): void => {
    const stage = this.end()?.stage;
    if (stage === 'dragging') {
      this.around.hands().onDragCancel?.();
    } else if (stage === 'aiming') {
      this.around.hands().onAimEnd?.();
    }
  };

  private isIdle(device: Device): boolean {
    return this.isPenInUse && device === 'finger';
  }

  private take(contact: Contact): void {
    contact.stage = contact.hasGrabbed ? 'dragging' : 'aiming';
    this.around.pin(true);
    this.follow(contact);
  }

  private follow({ stage, from, last }: Contact): void {
    const to = stage === 'panning' ? null : this.pointerAt(last, from.device);
    if (to) {
      const hands = this.around.hands();
      const focus =
        stage === 'dragging'
          ? hands.onDrag?.(from, to)
          : (hands.onAim?.(to) ?? to.at);
      this.around.showLoupe(
        focus && from.device === 'finger' ? { finger: last, focus } : null,
      );
    }
  }

  private end(): Contact | null {
    const { contact } = this;
    this.contact = null;
    clearTimeout(this.holding);
    this.around.pin(false);
    this.around.showLoupe(null);
    return contact;
  }

  private pointerAt(spot: ScreenPoint, device: Device): Pointer | null {
    const view = this.around.view();
    if (!view) {
      return null;
    }
    // Touches come as 32-bit floats, whose noise would export a 100 SF square as 99.9999.
    const [x, y] = toSheet(view, spot).map(
      value => Math.round(value * 100) / 100 + 0,
    );
    return { at: [x, y], zoom: view.zoom, device };
  }
}

const apart = (a: ScreenPoint, b: ScreenPoint) =>
  Math.hypot(a.x - b.x, a.y - b.y);
