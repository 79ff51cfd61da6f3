import { readFileSync } from 'node:fs';
import { PdfFile } from '../../src/shared/infrastructure/plans/pdfium/PdfFile';
import {
  startPdfium,
  type Pdfium,
} from '../../src/shared/infrastructure/plans/pdfium/Pdfium';

let started: Promise<Pdfium> | undefined;

/** Opens a PDF in Node, with the code that the desktop app's worker runs. */
export async function openPdf(
  bytes: Uint8Array,
  password: string | null = null,
): Promise<PdfFile> {
  started ??= startPdfium(
    new Uint8Array(
      readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
    ).buffer,
  );
  return new PdfFile(
    await started,
    {
      size: bytes.length,
      read: (offset, length) => bytes.subarray(offset, offset + length),
    },
    password,
  );
}
