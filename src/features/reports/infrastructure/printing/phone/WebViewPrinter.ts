import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import { Refusal, stopIfCancelled } from '../../../../../shared/domain/errors';
import { assetAsBase64 } from '../../../../../shared/infrastructure/assets/phone/phoneAssets';
import type { PhoneFiles } from '../../../../../shared/infrastructure/files/phone/PhoneFiles';
import type { Printer, PrintWatch } from '../../../application/Printer';
import type { PageSize } from '../../../domain/print/marks';

/** On iOS a page that fails to load is never heard of again. */
const PATIENCE_MS = 120_000;

/** The web view cannot read the app's files, so the fonts go inside the page. */
async function fontRules(): Promise<string> {
  // Printing does not wait for a font, and without `swap` text whose font is still loading is invisible.
  const rule = (weight: string, font: string) =>
    `@font-face{font-family:Inter;font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${font})}`;
  return (
    rule('normal', await assetAsBase64('print/Inter-Regular.ttf')) +
    rule('bold', await assetAsBase64('print/Inter-Bold.ttf'))
  );
}

const convert = (options: PDFOptions) =>
  new Promise<{ filePath: string }>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal('The PDF took too long to make. Try again.')),
      PATIENCE_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Prints through the system's web view. It takes one document at a time, and loses any other. */
export class WebViewPrinter implements Printer {
  private last: Promise<unknown> = Promise.resolve();

  constructor(private readonly files: PhoneFiles) {}

  print(html: string, page: PageSize, path: string, watch: PrintWatch = {}) {
    const printing = this.last.then(() =>
      this.files.produce(path, html.length, async draft => {
        stopIfCancelled(watch.signal);
        const { filePath } = await convert({
          html: html.replace('<style>', `<style>${await fontRules()}`),
          // Android takes whole points.
          width: Math.round(page.widthPt),
          height: Math.round(page.heightPt),
          // Left to itself, iOS adds a margin and prints on beige.
          padding: 0,
          bgColor: '#FFFFFF',
        });
        // iOS gives a path even if it could not write there, and then this fails.
        await moveFile(filePath, draft);
        stopIfCancelled(watch.signal);
      }),
    );
    this.last = printing.catch(() => undefined);
    return printing;
  }
}
