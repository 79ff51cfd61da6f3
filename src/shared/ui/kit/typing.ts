import { createContext } from 'react';

/** How a field tells its dialog that it holds text which closing would lose. */
export const UnsavedTextContext = createContext<(() => void) | null>(null);

let finish: (() => void) | null = null;

/** Called by the field being typed in, with the way to commit its text. */
export function whileTyping(commit: () => void): void {
  finish = commit;
}

/** On a phone a tap on a button does not blur the field, so its text would miss the action that follows. */
export function finishTyping(): void {
  const commit = finish;
  finish = null;
  commit?.();
}
