import { useState } from 'react';

export interface Ticks {
  readonly unticked: ReadonlySet<string>;
  readonly count: number;
  set(id: string, isTicked: boolean): void;
  setAll(isTicked: boolean): void;
}

/** Every item starts ticked but `usuallyOff`, and the user's own ticks overrule that. */
export function useTicks(
  items: readonly { id: string }[],
  usuallyOff: readonly string[] = [],
): Ticks {
  const [chosen, setChosen] = useState<Record<string, boolean>>({});
  const off = new Set(usuallyOff);
  const ids = items.map(({ id }) => id);
  const unticked = new Set(ids.filter(id => !(chosen[id] ?? !off.has(id))));
  return {
    unticked,
    count: ids.length - unticked.size,
    set: (id, isTicked) => setChosen(now => ({ ...now, [id]: isTicked })),
    setAll: isTicked =>
      setChosen(Object.fromEntries(ids.map(id => [id, isTicked]))),
  };
}
