import type { Sheet } from '../../../../shared/domain/entities';
import {
  boxAround,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../../../../shared/domain/markup/paths';
import type { GreyImage } from '../../../../shared/domain/page';
import type { PlanFrame } from './planFrame';

/** Lettering changes both across and down, where a wall or a dimension line changes one way only. */
const LINE_WEIGHT = 0.15;
/** About that of a quantity's label, in square points. */
const LABEL_AREA = 500;

/** How much of the drawing lies under a box of the page: 0 on blank paper of any colour, and over 10 for a label on lettering. */
export function inkUnder(
  box: Box,
  { width, height, pixels }: GreyImage,
  sheet: Sheet,
  { fromSheet: [a, b, c, d, e, f], scale }: PlanFrame,
): number {
  const zoom = width / sheet.widthPx / scale ** 2;
  const under = boxAround(
    cornersOf(box).map(([x, y]): SheetPoint => [
      (a * (x - e) + b * (y - f)) * zoom,
      (c * (x - e) + d * (y - f)) * zoom,
    ]),
  );
  const [left, top] = [under.x, under.y].map(at => Math.max(1, Math.floor(at)));
  const right = Math.min(width - 1, under.x + under.width + 1);
  const bottom = Math.min(height - 1, under.y + under.height + 1);
  let ink = 0;
  for (let y = top; y <= bottom; y++) {
    for (let at = y * width + left; at <= y * width + right; at++) {
      const across = Math.abs(pixels[at] - pixels[at - 1]);
      const down = Math.abs(pixels[at] - pixels[at - width]);
      ink += 2 * Math.min(across, down) + LINE_WEIGHT * (across + down);
    }
  }
  return ink / (zoom * scale) ** 2 / LABEL_AREA;
}
