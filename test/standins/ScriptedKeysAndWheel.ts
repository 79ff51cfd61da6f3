import type {
  KeyPress,
  KeysAndWheel,
  WheelTurn,
} from '../../src/shared/application/ports/KeysAndWheel';

/** A keyboard and wheel that a test works by hand. */
export class ScriptedKeysAndWheel implements KeysAndWheel {
  readonly hasMouse = false;
  readonly held = new Set<'Space' | 'Shift'>();
  private listeners: ((press: KeyPress) => boolean)[] = [];
  private readonly wheels = new Map<string, (turn: WheelTurn) => void>();

  press(key: string, modifiers: Partial<KeyPress> = {}): void {
    this.listeners.some(listener =>
      listener({ key, command: false, shift: false, ...modifiers }),
    );
  }

  turnWheel(turn: WheelTurn): void {
    this.wheels.forEach(listener => listener(turn));
  }

  onKey(listener: (press: KeyPress) => boolean): () => void {
    this.listeners.unshift(listener);
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  isHeld(key: 'Space' | 'Shift'): boolean {
    return this.held.has(key);
  }

  onWheel(viewId: string, listener: (turn: WheelTurn) => void): () => void {
    this.wheels.set(viewId, listener);
    return () => {
      this.wheels.delete(viewId);
    };
  }
}
