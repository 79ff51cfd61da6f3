import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/** Like `useState`, with a way to read it now: a second quick tap can come before the render that the first asked for. */
export function useToolState<T>(
  first: T,
): [state: T, set: (state: T) => void, now: () => T] {
  const [{ store, set }] = useState(() => {
    const made = createStore<T>(() => first);
    return { store: made, set: (state: T) => made.setState(state, true) };
  });
  return [useStore(store), set, store.getState];
}
