import { token } from '../token';

export interface KeyPress {
  /** A character in lower case, or a key's name: `Enter`, `Escape`, `ArrowLeft`, `Space`. */
  readonly key: string;
  /** Ctrl, or Cmd on a Mac. */
  readonly command: boolean;
  readonly shift: boolean;
}

/** A turn of the wheel, or a trackpad's swipe or pinch, in a view's own pixels. */
export interface WheelTurn {
  readonly at: { readonly x: number; readonly y: number };
  readonly slide: { readonly x: number; readonly y: number };
  /** Above 1 zooms in. */
  readonly magnify: number;
}

/** A keyboard and a wheel, on a device that has them. */
export interface KeysAndWheel {
  /** The newest listener hears a key first, and keeps it by returning true. None hears what is typed in a field. */
  onKey(listener: (press: KeyPress) => boolean): () => void;
  /** The device is mainly worked with a mouse or trackpad. */
  readonly hasMouse: boolean;
  isHeld(key: 'Space' | 'Shift'): boolean;
  /** Over the view with this `id`, which from then on does its own scrolling. */
  onWheel(viewId: string, listener: (turn: WheelTurn) => void): () => void;
}

export const KEYS_AND_WHEEL = token<KeysAndWheel>('KeysAndWheel');
