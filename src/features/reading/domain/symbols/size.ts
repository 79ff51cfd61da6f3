import type { Box } from '../../../../shared/domain/geometry/points';

/** One length for how large a symbol is, which a long thin one does not shrink to nothing. */
export const sizeOf = ({ width, height }: Box): number =>
  Math.max(Math.sqrt(width * height), Math.max(width, height) / 2.5);
