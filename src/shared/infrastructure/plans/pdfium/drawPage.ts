import type { RegionRequest } from '../../../application/ports/PlanRenderer';
import { bmpStride } from '../../../domain/bmp';
import {
  allocate,
  floatsAt,
  free,
  integersAt,
  withMemory,
  type Pdfium,
} from './Pdfium';

export type Cut = Omit<RegionRequest, 'signal'>;

/** Top row first, each padded to four bytes. */
export interface Rows {
  readonly bytes: Uint8Array;
  readonly stride: number;
}

/** Awaited between slices of a long drawing, which it stops by rejecting. */
export type Pause = () => Promise<void>;

const FORMATS = {
  grey: { code: 1, bytesPerPixel: 1 },
  colour: { code: 2, bytesPerPixel: 3 },
};
const WITH_ANNOTATIONS = 1;
const TO_BE_CONTINUED = 1;
const SLICE_MS = 25;

export async function drawPage<T>(
  api: Pdfium,
  page: number,
  cut: Cut,
  format: keyof typeof FORMATS,
  take: (rows: Rows) => T,
  pause?: Pause,
): Promise<T> {
  const { width, height, region } = cut;
  const { code, bytesPerPixel } = FORMATS[format];
  const stride = bmpStride(width * bytesPerPixel);
  const start = allocate(api, stride * height);
  const end = start + stride * height;
  const bitmap = api.FPDFBitmap_CreateEx(width, height, code, start, stride);
  try {
    api.pdfium.HEAPU8.fill(255, start, end);
    const isWhole =
      !region.x && !region.y && region.width === 1 && region.height === 1;
    // The call that can pause places a page only on whole pixels, which would shift a part of one.
    if (pause && isWhole) {
      await drawInSlices(api, page, bitmap, cut, pause);
    } else {
      drawAtOnce(api, page, bitmap, cut);
    }
    return take({ bytes: api.pdfium.HEAPU8.subarray(start, end), stride });
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
    free(api, start);
  }
}

function drawAtOnce(
  api: Pdfium,
  page: number,
  bitmap: number,
  { region, width, height }: Cut,
): void {
  const wholeWidth = width / region.width;
  const wholeHeight = height / region.height;
  const across = wholeWidth / api.FPDF_GetPageWidthF(page);
  const down = wholeHeight / api.FPDF_GetPageHeightF(page);
  const [left, top] = [-region.x * wholeWidth, -region.y * wholeHeight];
  withMemory(api, 40, matrix => {
    const clip = matrix + 24;
    floatsAt(api, matrix, 6).set([across, 0, 0, down, left, top]);
    floatsAt(api, clip, 4).set([0, 0, width, height]);
    api.FPDF_RenderPageBitmapWithMatrix(
      bitmap,
      page,
      matrix,
      clip,
      WITH_ANNOTATIONS,
    );
  });
}

async function drawInSlices(
  api: Pdfium,
  page: number,
  bitmap: number,
  { width, height }: Cut,
  pause: Pause,
): Promise<void> {
  await pause();
  let until = Date.now() + SLICE_MS;
  const isDue = api.pdfium.addFunction(() => Number(Date.now() > until), 'ii');
  const pauser = allocate(api, 12);
  integersAt(api, pauser, 3).set([1, isDue, 0]);
  try {
    let state = api.FPDF_RenderPageBitmap_Start(
      bitmap,
      page,
      0,
      0,
      width,
      height,
      0,
      WITH_ANNOTATIONS,
      pauser,
    );
    while (state === TO_BE_CONTINUED) {
      await pause();
      until = Date.now() + SLICE_MS;
      state = api.FPDF_RenderPage_Continue(page, pauser);
    }
  } finally {
    api.FPDF_RenderPage_Close(page);
    free(api, pauser);
    api.pdfium.removeFunction(isDue);
  }
}
