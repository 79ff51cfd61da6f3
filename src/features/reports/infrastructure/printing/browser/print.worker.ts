import { expose } from 'comlink';
import { create } from 'fontkit';
import { DOMParser } from 'linkedom/worker';
import PDFDocument from 'pdfkit';
import type { PageSize } from '../../../domain/print/marks';
import { drawElement } from './drawElement';

/** By weight. Parsing them takes longer than printing a page, so it is done once for all documents. */
const fonts = new Map<string, unknown>();

const bytesOf = (pdf: PDFKit.PDFDocument) =>
  new Promise<ArrayBuffer>((resolve, reject) => {
    const chunks: BlobPart[] = [];
    pdf.on('data', chunk => chunks.push(chunk));
    pdf.on('end', () => resolve(new Blob(chunks).arrayBuffer()));
    pdf.on('error', reject);
    pdf.end();
  });

const press = {
  takeFonts(regular: Uint8Array, bold: Uint8Array): void {
    for (const [weight, bytes] of Object.entries({ normal: regular, bold })) {
      fonts.set(weight, create(bytes));
      (self as unknown as WorkerGlobalScope).fonts.add(
        new FontFace('Inter', bytes.slice(), { weight }),
      );
    }
  },

  async print(
    html: string,
    { widthPt, heightPt }: PageSize,
    onProgress: (fraction: number) => void,
  ): Promise<Uint8Array> {
    const pdf = new PDFDocument({
      autoFirstPage: false,
      font: '',
      pdfVersion: '1.5',
      info: { Creator: 'Tallyrod', Producer: 'Tallyrod' },
    });
    // PDFKit takes a parsed font, which its published types do not yet say.
    fonts.forEach((font, weight) =>
      pdf.registerFont(weight, font as Uint8Array),
    );
    const pages = new DOMParser().parseFromString(html, 'text/html').body
      .children;
    for (const [index, page] of [...pages].entries()) {
      pdf.addPage({ size: [widthPt, heightPt], margin: 0 });
      for (const element of page.children) {
        await drawElement(pdf, element);
      }
      onProgress((index + 1) / pages.length);
    }
    return new Uint8Array(await bytesOf(pdf));
  },
};

export type Press = typeof press;

expose(press);
