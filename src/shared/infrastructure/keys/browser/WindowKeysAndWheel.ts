import type {
  KeyPress,
  KeysAndWheel,
  WheelTurn,
} from '../../../application/ports/KeysAndWheel';

const PIXELS_PER_LINE = 33;
/** Wheel events closer together than this are one swipe. */
const SWIPE_GAP_MS = 150;

const nameOf = ({ key }: KeyboardEvent) =>
  key === ' ' ? 'Space' : key.length === 1 ? key.toLowerCase() : key;

const isInField = ({ target }: Event) =>
  target instanceof Element && target.matches('input, textarea, select');

export class WindowKeysAndWheel implements KeysAndWheel {
  readonly hasMouse = !matchMedia('(pointer: coarse)').matches;
  private listeners: ((press: KeyPress) => boolean)[] = [];
  private readonly held = new Set<string>();
  /** A control that was reached with Tab keeps Enter and Space. One that was only clicked does not. */
  private isTabbing = false;

  constructor() {
    // Capturing comes before the focused button, which would take Enter and Space for itself.
    window.addEventListener('keydown', event => this.hear(event), true);
    window.addEventListener(
      'keyup',
      event =>
        isInField(event) ? this.held.clear() : this.held.delete(nameOf(event)),
      true,
    );
    window.addEventListener(
      'pointerdown',
      () => (this.isTabbing = false),
      true,
    );
    window.addEventListener('blur', () => this.held.clear());
  }

  onKey(listener: (press: KeyPress) => boolean): () => void {
    this.listeners = [listener, ...this.listeners];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  isHeld(key: 'Space' | 'Shift'): boolean {
    return this.held.has(key);
  }

  onWheel(viewId: string, listener: (turn: WheelTurn) => void): () => void {
    const view = document.getElementById(viewId);
    if (!view) {
      throw new Error(`No view has the id ${viewId}.`);
    }
    let lastAt = -Infinity;
    let isSideways = false;
    const hear = (event: WheelEvent) => {
      event.preventDefault();
      const unit =
        event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE;
      const [x, y] = [0 - event.deltaX * unit, 0 - event.deltaY * unit];
      if (event.timeStamp - lastAt > SWIPE_GAP_MS) {
        isSideways = Math.abs(x) > Math.abs(y);
      }
      lastAt = event.timeStamp;
      const { left, top } = view.getBoundingClientRect();
      const at = { x: event.clientX - left, y: event.clientY - top };
      // A trackpad's pinch arrives as small turns with Ctrl held.
      const pixelsToDouble = event.ctrlKey && Math.abs(y) < 50 ? 70 : 300;
      listener(
        !event.ctrlKey && (isSideways || event.shiftKey)
          ? { at, slide: { x, y }, magnify: 1 }
          : { at, slide: { x: 0, y: 0 }, magnify: 2 ** (y / pixelsToDouble) },
      );
    };
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    view.addEventListener('wheel', hear, options);
    // Despite touch-action, Chromium starts an unseen scroll after a quick swipe, and spends the next tap on stopping it.
    view.addEventListener(
      'touchmove',
      event => event.preventDefault(),
      options,
    );
    return () => listening.abort();
  }

  private hear(event: KeyboardEvent): void {
    this.isTabbing ||= event.key === 'Tab';
    if (isInField(event) || event.altKey) {
      return;
    }
    const key = nameOf(event);
    this.held.add(key);
    const isForControl = this.isTabbing && (key === 'Enter' || key === 'Space');
    if (isForControl || ['Control', 'Meta', 'Shift'].includes(key)) {
      return;
    }
    const press = {
      key,
      command: event.ctrlKey || event.metaKey,
      shift: event.shiftKey,
    };
    if (this.listeners.some(listener => listener(press))) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
}
