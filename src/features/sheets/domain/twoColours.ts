import { bmpHeader, bmpStride } from '../../../shared/domain/bmp';
import type { GreyImage } from '../../../shared/domain/page';
import type { Overlay } from './overlay';

/** Red and blue stay apart in every common kind of colour blindness. */
export const CHANGE_COLOURS = {
  removed: '#DC2626',
  added: '#2563EB',
  same: '#9CA3AF',
};

const LEVELS = 16;
const ROWS_A_SLICE = 64;

/** Indexed by the old pixel's ink × 16 + the new one's. */
const PALETTE = Array.from({ length: LEVELS * LEVELS }, (_, index) => {
  const [before, after] = [index >> 4, index & 15].map(
    ink => ink / (LEVELS - 1),
  );
  const darker = Math.max(before, after);
  // The same line drawn twice differs a little at its edges, which must not look like a change.
  const changed =
    darker &&
    Math.min(
      1,
      Math.max(0, (2.5 * (Math.abs(after - before) - 0.1)) / darker - 1),
    );
  const own = after > before ? CHANGE_COLOURS.added : CHANGE_COLOURS.removed;
  return [1, 3, 5].reduce((colour, at) => {
    const part = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    const ink = changed * part(own) + (1 - changed) * part(CHANGE_COLOURS.same);
    return colour * 256 + Math.round(255 + Math.sqrt(darker) * (ink - 255));
  }, 0);
});

/** Lays two drawings over each other as a BMP, yielding between slices of rows. */
export function* inTwoColours({
  before,
  after,
  toBefore: [a, b, c, d, e, f],
}: Overlay): Generator<void, Uint8Array> {
  const { width, height, pixels } = after;
  const { width: oldWidth, height: oldHeight, pixels: oldPixels } = before;
  const header = bmpHeader(width, height, PALETTE);
  const stride = bmpStride(width);
  const bmp = new Uint8Array(header.length + stride * height);
  bmp.set(header);
  const [oldInkOf, newInkOf] = [before, after].map(inkLevels);

  for (let row = 0; row < height; row++) {
    let x = a * 0.5 + c * (row + 0.5) + e;
    let y = b * 0.5 + d * (row + 0.5) + f;
    let to = header.length + row * stride;
    for (
      let from = row * width, end = from + width;
      from < end;
      from++, x += a, y += b
    ) {
      const isOnOld = x >= 0 && y >= 0 && x < oldWidth && y < oldHeight;
      const was = isOnOld
        ? oldInkOf[oldPixels[(y | 0) * oldWidth + (x | 0)]]
        : 0;
      bmp[to++] = was * LEVELS + newInkOf[pixels[from]];
    }
    if (row % ROWS_A_SLICE === 0) {
      yield;
    }
  }
  return bmp;
}

/** Each grey's distance from the paper, which in a photo is not white and in a blueprint is dark. */
function inkLevels({ pixels }: GreyImage): Uint8Array {
  const samples = Array.from(
    { length: 997 },
    (_, i) => pixels[Math.floor((i * pixels.length) / 997)] ?? 255,
  );
  const paper = samples.sort((one, other) => one - other)[samples.length >> 1];
  return Uint8Array.from({ length: 256 }, (_, grey) => {
    const ink =
      paper < 128 ? (grey - paper) / (255 - paper) : (paper - grey) / paper;
    return Math.round(Math.max(0, ink) * (LEVELS - 1));
  });
}
