import type { Box } from '../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../shared/domain/page';

/** Grey pixels of part of a sheet. The top left corner of pixel (x, y) is at sheet (box.x + x / zoom, box.y + y / zoom). */
export interface Patch {
  readonly image: GreyImage;
  /** What the image covers, in sheet pixels. */
  readonly box: Box;
  /** Image pixels to a sheet pixel. */
  readonly zoom: number;
}
