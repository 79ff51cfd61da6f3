import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export type Pdfium = WrappedPdfiumModule;

/** The binary is handed in, because the package would otherwise look for it on the network. */
export async function startPdfium(wasmBinary: ArrayBuffer): Promise<Pdfium> {
  const api = await init({ wasmBinary });
  api.PDFiumExt_Init();
  return api;
}

export function allocate(api: Pdfium, bytes: number): number {
  const pointer = api.pdfium.wasmExports.malloc(bytes);
  if (!pointer) {
    throw new Error('There is not enough memory to draw this page.');
  }
  return pointer;
}

export const free = (api: Pdfium, pointer: number): void =>
  api.pdfium.wasmExports.free(pointer);

export function withMemory<T>(
  api: Pdfium,
  bytes: number,
  work: (pointer: number) => T,
): T {
  const pointer = allocate(api, bytes);
  try {
    return work(pointer);
  } finally {
    free(api, pointer);
  }
}

/* Any call can grow the memory and empty older views of it, so these are taken afresh each time. */

export const floatsAt = (api: Pdfium, pointer: number, count: number) =>
  new Float32Array(api.pdfium.HEAPU8.buffer, pointer, count);

export const doublesAt = (api: Pdfium, pointer: number, count: number) =>
  new Float64Array(api.pdfium.HEAPU8.buffer, pointer, count);

export const integersAt = (api: Pdfium, pointer: number, count: number) =>
  new Int32Array(api.pdfium.HEAPU8.buffer, pointer, count);
