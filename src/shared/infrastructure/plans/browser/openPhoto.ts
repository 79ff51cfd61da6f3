import { imageDimensionsFromData } from 'image-dimensions';
import {
  OversizedImageError,
  UnreadablePlanError,
} from '../../../application/ports/PlanRenderer';
import { bmpStride } from '../../../domain/bmp';
import { LIMITS } from '../../../domain/limits';
import type { Cut } from '../pdfium/drawPage';
import { bmpOf, paperOf, type OpenPlan } from './OpenPlan';

/** A JPEG's size comes after its previews and colour profile. */
const HEADER_BYTES = 8_000_000;

export async function openPhoto(file: Blob): Promise<OpenPlan> {
  const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
  const size = imageDimensionsFromData(new Uint8Array(header));
  if (!size) {
    throw new UnreadablePlanError();
  }
  if (size.width * size.height > LIMITS.imagePixels) {
    throw new OversizedImageError();
  }
  // The browser turns it upright by its EXIF tag, and converts CMYK.
  const photo = await createImageBitmap(file).catch(() => {
    throw new UnreadablePlanError();
  });

  const draw = (cut: Cut) => {
    const { region, width, height } = cut;
    const paper = paperOf(cut);
    paper.fillStyle = 'white';
    paper.fillRect(0, 0, width, height);
    paper.imageSmoothingQuality = 'medium';
    paper.scale(width / region.width, height / region.height);
    paper.drawImage(photo, -region.x, -region.y, 1, 1);
    return paper;
  };
  const coloursOf = (cut: Cut) =>
    draw(cut).getImageData(0, 0, cut.width, cut.height).data;

  return {
    sourceType: 'image',
    pageCount: 1,
    pageSize: () => ({ width: photo.width, height: photo.height }),
    drawCanvas: async (_, cut) => draw(cut).canvas,
    async drawBmp(_, cut) {
      const { width, height } = cut;
      const colours = coloursOf(cut);
      const stride = bmpStride(width * 3);
      const bytes = new Uint8Array(stride * height);
      for (let y = 0, from = 0; y < height; y++) {
        for (let x = 0, to = y * stride; x < width; x++, from += 4) {
          bytes[to++] = colours[from + 2];
          bytes[to++] = colours[from + 1];
          bytes[to++] = colours[from];
        }
      }
      return bmpOf(bytes, cut);
    },
    async readPixels(_, cut) {
      const { width, height } = cut;
      const colours = coloursOf(cut);
      const pixels = new Uint8Array(width * height);
      for (let to = 0, from = 0; to < pixels.length; to++, from += 4) {
        pixels[to] =
          (77 * colours[from] +
            151 * colours[from + 1] +
            28 * colours[from + 2]) >>
          8;
      }
      return { width, height, pixels };
    },
    readText: () => [],
    close: () => photo.close(),
  };
}
