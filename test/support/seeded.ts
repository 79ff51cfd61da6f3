/** The same run of chances for the same seed. */
export function seeded(seed: number) {
  let state = seed;
  const fraction = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    fraction,
    below,
    oneOf: <T>(all: readonly T[]): T => all[below(all.length)],
  };
}

export type Chance = ReturnType<typeof seeded>;
