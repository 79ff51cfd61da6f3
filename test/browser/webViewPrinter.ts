import type { BrowserContext } from '@playwright/test';
import type { AppPorts } from '../../src/app/bootstrap/AppPorts';
import type { Printer } from '../../src/features/reports/application/Printer';
import { stopIfCancelled } from '../../src/shared/domain/errors';

/** Prints with Chromium's own engine, as an Android phone does. */
export const webViewPrinter = (
  context: BrowserContext,
  { files, assets }: Pick<AppPorts, 'files' | 'assets'>,
): Printer => ({
  async print(html, _, path, watch) {
    const page = await context.newPage();
    await page.setContent(html);
    for (const [weight, cut] of [
      ['normal', 'Regular'],
      ['bold', 'Bold'],
    ] as const) {
      const font = Buffer.from(await assets.read(`print/Inter-${cut}.ttf`));
      await page.addStyleTag({
        content: `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/ttf;base64,${font.toString('base64')})}`,
      });
    }
    await page.evaluate(
      'Promise.all([...document.fonts].map(font => font.load())).then(() => null)',
    );
    const pdf = await page.pdf({ preferCSSPageSize: true });
    await page.close();
    stopIfCancelled(watch?.signal);
    await files.write(path, new Uint8Array(pdf));
  },
});
