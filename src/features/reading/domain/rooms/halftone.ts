import type { GreyImage } from '../../../../shared/domain/page';
import type { Work } from '../Work';
import { COMMON } from './manner';

const WHITE = 255;
/** Halftones lie between these greys. */
const DARKEST = 90;
const PALEST = 225;
const EVERY_ROW = 8;

/** The grey that a services plan shows the building in: that of its broad lines with no black edge. Null if it has none. */
export function* halftoneOf(
  { width, height, pixels }: GreyImage,
  pixel: number,
): Work<number | null> {
  const counts = new Uint32Array(PALEST);
  for (let row = 0; row < height - 1; row += EVERY_ROW) {
    for (let i = row * width + 2, end = i + width - 3; i < end; i++) {
      const grey = pixels[i];
      if (
        grey < PALEST &&
        grey > DARKEST &&
        pixels[i - 2] === WHITE &&
        pixels[i - 1] > grey &&
        pixels[i + 1] === grey &&
        pixels[i + width] === grey
      ) {
        counts[grey]++;
      }
    }
    yield;
  }
  const most = Math.max(...counts);
  return most * EVERY_ROW * pixel > 2 * COMMON ? counts.indexOf(most) : null;
}

/** Rubs out the ducts, wiring and notes that are darker than a halftone. */
export function* onlyHalftone(
  image: GreyImage,
  halftone: number,
): Work<GreyImage> {
  const { width } = image;
  const pixels = new Uint8Array(image.pixels);
  const darkest = Math.round(0.85 * halftone);
  for (let i = 0; i < pixels.length;) {
    for (const end = i + width; i < end; i++) {
      if (image.pixels[i] < darkest) {
        pixels[i - 1] = pixels[i] = pixels[i + 1] = WHITE;
        pixels[i - width] = pixels[i + width] = WHITE;
      }
    }
    yield;
  }
  return { ...image, pixels };
}
