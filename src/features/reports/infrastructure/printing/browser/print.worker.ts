import { expose } from 'comlink';
import pdfMake from 'pdfmake/build/pdfmake';
import type { PageSize } from '../../../domain/print/marks';
import { contentOf } from './contentOf';

const base64Of = (bytes: Uint8Array<ArrayBuffer>) =>
  new FileReaderSync().readAsDataURL(new Blob([bytes])).split(',')[1];

const press = {
  takeFonts(regular: Uint8Array, bold: Uint8Array): void {
    for (const [weight, font] of Object.entries({ normal: regular, bold })) {
      const bytes = font.slice();
      pdfMake.addVirtualFileSystem({ [`${weight}.ttf`]: base64Of(bytes) });
      (self as unknown as WorkerGlobalScope).fonts.add(
        new FontFace('Inter', bytes, { weight }),
      );
    }
    pdfMake.setFonts({ Inter: { normal: 'normal.ttf', bold: 'bold.ttf' } });
    pdfMake.setUrlAccessPolicy(() => false);
  },

  async print(
    html: string,
    { widthPt, heightPt }: PageSize,
    onProgress: (fraction: number) => void,
  ): Promise<Uint8Array> {
    let told = 0;
    const tell = (fraction: number) => {
      if (fraction > told + 0.02) {
        told = fraction;
        onProgress(fraction);
      }
    };
    const content = await contentOf(html, done => tell(0.5 * done));
    pdfMake.setProgressCallback(done => tell(0.6 + 0.4 * done));
    return pdfMake
      .createPdf({
        content,
        pageSize: { width: widthPt, height: heightPt },
        pageMargins: 0,
        version: '1.5',
        defaultStyle: { font: 'Inter' },
        info: { creator: 'Tallyrod', producer: 'Tallyrod' },
      })
      .getBuffer();
  },
};

export type Press = typeof press;

expose(press);
