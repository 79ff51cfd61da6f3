/** A scale this far from another is not that scale. */
export const WRONG = 0.01;

/** How far apart two sizes are, as a share of either. */
export const mismatch = (a: number, b: number): number =>
  Math.abs(Math.log(a / b));
