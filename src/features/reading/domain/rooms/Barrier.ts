import type { Strip } from './Strip';

/** Points of evidence. What is certain always stops the floor; the rest only where it parts two rooms. */
export const POSSIBLE = 1;
export const LIKELY = 1.75;
export const PROBABLE = 2.25;
export const CERTAIN = 3;

/** As good as certain, but too small to be told from a letter or a fitting by its looks. */
export const NEARLY_CERTAIN = 2.9;

/** Anything that floor stops at. A "line" is one that the user drew. */
export interface Barrier extends Strip {
  readonly kind: 'wall' | 'doorway' | 'window' | 'line';
  readonly points: number;
}

export const barrierOn = (
  { x, y, dx, dy, length, thickness }: Strip,
  kind: Barrier['kind'],
  points: number,
): Barrier => ({ x, y, dx, dy, length, thickness, kind, points });
