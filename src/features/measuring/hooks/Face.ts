import type { ReactNode } from 'react';
import type { KeyPress } from '../../../shared/application/ports/KeysAndWheel';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import type { BoardView, Hands } from '../../../shared/ui/board';
import type { Glyph } from '../../../shared/ui/kit';

export interface Action {
  readonly label: string;
  readonly icon?: Glyph;
  /** For one that is switched on and off. */
  readonly isOn?: boolean;
  readonly isDestructive?: boolean;
  /** The key that does the same. */
  readonly key?: string;
  run(): void;
}

/** All that a mode of a tool shows and answers to. A mode is a hook that returns one; `modes/index.ts` lists them. */
export interface Face<Draft = unknown> {
  /** The running value, or a few words where there is none. */
  readonly value: string;
  readonly hint: string;
  /** Shown in place of the hint, as an error. */
  readonly problem?: string | null;
  readonly hands?: Hands;
  /** SVG over the finished shapes, in screen pixels. */
  overlay?(view: BoardView): ReactNode;
  /** Floats over the foot of the board. */
  readonly panel?: ReactNode;
  readonly dialog?: ReactNode;
  /** Shown after the tool's modes. */
  readonly chips?: readonly (Action | false)[];
  /** The main button, where that is not Done. */
  readonly action?: Action;
  /** Done, and Enter. */
  done?(): void;
  /** Cancel, and Escape. Give it only while there is something to discard. */
  cancel?(): void;
  /** While it is given, Backspace and Undo do this instead of undoing an edit. */
  takeBack?(): void;
  /** Unfinished work, to keep in case the app is closed: plain JSON, and the same object until it changes. */
  readonly draft?: Draft;
  /** The draft cannot be finished as it stands, so leaving keeps it. */
  readonly isStuck?: boolean;
  /** Takes a kept draft up again. Each of its points must go through `move`. */
  resume?(draft: Draft, move: (point: SheetPoint) => SheetPoint): void;
  /** The mode, tool or sheet is being left. */
  leave?(): void;
  /** Hears keys before the viewer does. */
  onKey?(press: KeyPress): boolean;
}
