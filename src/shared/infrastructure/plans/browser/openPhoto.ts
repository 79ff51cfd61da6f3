import { imageDimensionsFromData } from 'image-dimensions';
import {
  OversizedImageError,
  UnreadablePlanError,
} from '../../../application/ports/PlanRenderer';
import { LIMITS } from '../../../domain/limits';
import type { Cut } from '../pdfium/drawPage';
import { paperOf, type OpenPlan } from './OpenPlan';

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

  return {
    sourceType: 'image',
    pageCount: 1,
    pageSize: () => ({ width: photo.width, height: photo.height }),
    drawCanvas: async (_, cut) => draw(cut).canvas,
    async readPixels(_, cut) {
      const { width, height } = cut;
      const colours = draw(cut).getImageData(0, 0, width, height).data;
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
