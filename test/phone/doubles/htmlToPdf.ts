import { randomUUID } from 'node:crypto';
import type { PDFOptions } from 'react-native-html-to-pdf';
import { device, failure, FOLDERS } from '../device';

/* react-native-html-to-pdf. Its pages are blank. */

let running: PDFOptions | null = null;

export async function generatePDF(options: PDFOptions) {
  const { html, width = 612, height = 792, padding = 10, bgColor } = options;
  if (running && device.os === 'android') {
    throw failure('CONVERSION_IN_PROGRESS', 'Another is in progress');
  }
  if (device.os === 'ios' && (padding !== 0 || bgColor !== '#FFFFFF')) {
    throw new Error('This would print on beige, or inside a margin.');
  }
  running = options;
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  html
    .match(/<section>/g)
    ?.forEach(() =>
      pdf.addPage([Math.trunc(width), Math.trunc(height)]).pushOperators(),
    );
  const bytes = await pdf.save();
  if (running !== options) {
    // On iOS a second call replaces the first, which never settles.
    return new Promise<never>(() => {});
  }
  running = null;

  const filePath = `${FOLDERS.TemporaryDirectoryPath}/${randomUUID()}.pdf`;
  if (device.os === 'android' || !device.isFull) {
    device.write(filePath, bytes);
    device.printed.push(html);
  }
  return { filePath };
}
