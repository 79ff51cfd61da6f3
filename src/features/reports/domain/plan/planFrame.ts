import { PX_PER_POINT, type Sheet } from '../../../../shared/domain/entities';
import type { Transform } from '../../../../shared/domain/geometry/points';

/** The long side, in points, of the 17 × 11 in sheet that the markup's pens and lettering are sized for. */
export const USUAL_SIDE = 1224;

/** Where a sheet's drawing lies on the page that holds its markup: from the top left, turned as the user views it. */
export interface PlanFrame {
  readonly width: number;
  readonly height: number;
  /** Markup points per sheet pixel. */
  readonly scale: number;
  readonly fromSheet: Transform;
}

/** The markup is enlarged with its sheet, but only by the square root, so a large plan gets finer labels. */
export function frameOf(sheet: Sheet): PlanFrame {
  const longPx = Math.max(sheet.widthPx, sheet.heightPx);
  const scale =
    Math.sqrt(USUAL_SIDE * Math.max(longPx / PX_PER_POINT, 792)) / longPx;
  const [across, down] = [sheet.widthPx * scale, sheet.heightPx * scale];
  const turns: Record<Sheet['turn'], Transform> = {
    0: [scale, 0, 0, scale, 0, 0],
    90: [0, scale, -scale, 0, down, 0],
    180: [-scale, 0, 0, -scale, across, down],
    270: [0, -scale, scale, 0, 0, across],
  };
  const [width, height] = sheet.turn % 180 ? [down, across] : [across, down];
  return { width, height, scale, fromSheet: turns[sheet.turn] };
}
