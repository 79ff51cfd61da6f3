import wasmUrl from '@embedpdf/pdfium/pdfium.wasm?url';
import type { Cut, Rows } from '../pdfium/drawPage';
import { PdfFile, type ByteSource } from '../pdfium/PdfFile';
import { startPdfium, type Pdfium } from '../pdfium/Pdfium';
import { paperOf, type OpenPlan } from './OpenPlan';

const BLOCK_BYTES = 64 * 1024;
const BLOCKS_KEPT = 64;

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

function canvasOf({ bytes, stride }: Rows, cut: Cut): OffscreenCanvas {
  const { width, height } = cut;
  const image = new ImageData(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, from = y * stride; x < width; x++, from += 3) {
      pixels[to++] =
        0xff000000 |
        (bytes[from] << 16) |
        (bytes[from + 1] << 8) |
        bytes[from + 2];
    }
  }
  const paper = paperOf(cut);
  paper.putImageData(image, 0, 0);
  return paper.canvas;
}
