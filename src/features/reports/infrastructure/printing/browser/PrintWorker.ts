import { proxy, wrap } from 'comlink';
import type { BundledAssets } from '../../../../../shared/application/ports/BundledAssets';
import type { PageSize } from '../../../domain/print/marks';
import type { Press } from './print.worker';

/** One worker with PDFKit and the fonts, which it starts to load at once. */
export class PrintWorker {
  private readonly worker = new Worker(
    new URL('./print.worker.ts', import.meta.url),
    { type: 'module' },
  );
  private readonly press = wrap<Press>(this.worker);
  private readonly loaded: Promise<void>;
  private fail: (reason: unknown) => void = () => {};
  private readonly stopped = new Promise<never>((_, reject) => {
    this.fail = reject;
  });

  constructor(assets: BundledAssets) {
    this.worker.onerror = () =>
      this.stop(new Error('the PDF maker could not run.'));
    this.loaded = Promise.all([
      assets.read('print/Inter-Regular.ttf'),
      assets.read('print/Inter-Bold.ttf'),
    ]).then(fonts => this.press.takeFonts(...fonts));
    // A failure is told to whoever prints, and it may be that nobody does.
    Promise.allSettled([this.loaded, this.stopped]);
  }

  print(
    html: string,
    page: PageSize,
    onProgress: (fraction: number) => void,
  ): Promise<Uint8Array> {
    return Promise.race([
      this.loaded.then(() => this.press.print(html, page, proxy(onProgress))),
      this.stopped,
    ]);
  }

  stop(reason?: unknown): void {
    this.worker.terminate();
    this.fail(reason);
  }
}
