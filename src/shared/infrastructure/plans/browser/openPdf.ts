import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';
import type { Cut, Rows } from '../pdfium/drawPage';
import { PdfFile, type ByteSource } from '../pdfium/PdfFile';
import { startPdfium, type Pdfium } from '../pdfium/Pdfium';
import { paperOf, type OpenPlan } from './OpenPlan';

const BLOCK_BYTES = 64 * 1024;
const BLOCKS_KEPT = 64;
const STRIP_ROWS = 32;

let started: Promise<Pdfium> | undefined;

export const loadPdfium = (): Promise<Pdfium> =>
  (started ??= fetch(wasmUrl)
    .then(response => response.arrayBuffer())
    .then(startPdfium));

export async function openPdf(
  file: Blob,
  password: string | null,
): Promise<OpenPlan> {
  const pdf = new PdfFile(await loadPdfium(), inBlocks(file), password);
  return {
    sourceType: 'pdf',
    pageCount: pdf.pageCount,
    pageSize: page => pdf.pageSize(page),
    drawCanvas: (page, cut, pause) =>
      pdf.drawColour(page, cut, rows => canvasOf(rows, cut), pause),
    readPixels: (page, cut, pause) => pdf.readPixels(page, cut, pause),
    readText: page => pdf.readText(page),
    close: () => pdf.close(),
  };
}

/** PDFium reads a few hundred bytes at a time, and each read of a file is a trip to another process. */
function inBlocks(file: Blob): ByteSource {
  const reader = new FileReaderSync();
  const blocks = new Map<number, Uint8Array>();
  const slice = (offset: number, length: number) =>
    new Uint8Array(
      reader.readAsArrayBuffer(file.slice(offset, offset + length)),
    );
  return {
    size: file.size,
    read(offset, length) {
      const within = offset % BLOCK_BYTES;
      if (within + length > BLOCK_BYTES) {
        return slice(offset, length);
      }
      const start = offset - within;
      const block = blocks.get(start) ?? slice(start, BLOCK_BYTES);
      blocks.delete(start);
      blocks.set(start, block);
      if (blocks.size > BLOCKS_KEPT) {
        const [oldest] = blocks.keys();
        blocks.delete(oldest);
      }
      return block.subarray(within, within + length);
    },
  };
}

/** A strip at a time, since a copy of the whole picture would wait for garbage collection. */
function canvasOf({ bytes, stride }: Rows, cut: Cut): OffscreenCanvas {
  const { width, height } = cut;
  const paper = paperOf(cut);
  const strip = new ImageData(width, STRIP_ROWS);
  const pixels = new Uint32Array(strip.data.buffer);
  for (let top = 0; top < height; top += STRIP_ROWS) {
    const bottom = Math.min(height, top + STRIP_ROWS);
    for (let y = top, to = 0; y < bottom; y++) {
      for (let x = 0, from = y * stride; x < width; x++, from += 3) {
        pixels[to++] =
          0xff000000 |
          (bytes[from] << 16) |
          (bytes[from + 1] << 8) |
          bytes[from + 2];
      }
    }
    paper.putImageData(strip, 0, top);
  }
  return paper.canvas;
}
