import type { Box } from '../../../../shared/domain/geometry/points';

/** One length for how large a symbol is, which a long thin one does not shrink to nothing. */
export const sizeOf = ({ width, height }: Box): number =>
  Math.max(Math.sqrt(width * height), Math.max(width, height) / 2.5);

export const grown = (box: Box, by: number): Box => ({
  x: box.x - by,
  y: box.y - by,
  width: box.width + 2 * by,
  height: box.height + 2 * by,
});

/** How far from a symbol's middle, in image pixels, one must see to know which lines only pass through it. */
export const marginFor = (symbol: { radius: number; size: number }): number =>
  Math.ceil(symbol.radius + 0.6 * symbol.size + 10);
