import { PX_PER_POINT } from '../../../../shared/domain/entities';
import { INCH } from '../../../../shared/domain/units/units';

export const PAPER_METRES_PER_PX = INCH / 72 / PX_PER_POINT;

/** How far apart two sizes are, as a share of either. */
export const mismatch = (a: number, b: number): number =>
  Math.abs(Math.log(a / b));
