import { proxy, wrap, type Remote } from 'comlink';
import type { BundledAssets } from '../../../../../shared/application/ports/BundledAssets';
import type { FileStore } from '../../../../../shared/application/ports/FileStore';
import {
  Cancelled,
  stopIfCancelled,
} from '../../../../../shared/domain/errors';
import type { Printer, PrintWatch } from '../../../application/Printer';
import type { PageSize } from '../../../domain/print/marks';
import type { Press } from './print.worker';

/** Exports tend to come in a row, so a worker waits this long for the next before its memory is freed. */
const KEPT_MS = 60_000;

interface Hand {
  readonly worker: Worker;
  readonly press: Remote<Press>;
  hasFonts: boolean;
}

/** Prints with pdfmake in a worker, so the screen stays responsive and Cancel takes effect at once. */
export class WorkerPrinter implements Printer {
  private resting: { hand: Hand; timer: ReturnType<typeof setTimeout> } | null =
    null;

  constructor(
    private readonly files: FileStore,
    private readonly assets: BundledAssets,
  ) {}

  async print(
    html: string,
    page: PageSize,
    path: string,
    { signal, onProgress }: PrintWatch = {},
  ): Promise<void> {
    stopIfCancelled(signal);
    const hand = this.wake() ?? newHand();
    const ended = new AbortController();
    const stopped = new Promise<never>((_, reject) => {
      const until = { signal: ended.signal };
      signal?.addEventListener('abort', () => reject(new Cancelled()), until);
      hand.worker.addEventListener(
        'error',
        () => reject(new Error('the PDF maker could not run.')),
        until,
      );
    });
    // Progress has a channel of its own, so its last word can arrive after the result.
    const report = (fraction: number) =>
      ended.signal.aborted || onProgress?.(fraction);
    try {
      const pdf = await Promise.race([
        this.ready(hand).then(() =>
          hand.press.print(html, page, proxy(report)),
        ),
        stopped,
      ]).finally(() => ended.abort());
      await this.files.write(path, pdf);
      this.rest(hand);
    } catch (error) {
      hand.worker.terminate();
      throw error;
    }
  }

  private async ready(hand: Hand): Promise<void> {
    if (!hand.hasFonts) {
      const [regular, bold] = await Promise.all([
        this.assets.read('print/Inter-Regular.ttf'),
        this.assets.read('print/Inter-Bold.ttf'),
      ]);
      await hand.press.takeFonts(regular, bold);
      hand.hasFonts = true;
    }
  }

  private wake(): Hand | undefined {
    const { resting } = this;
    this.resting = null;
    clearTimeout(resting?.timer);
    return resting?.hand;
  }

  private rest(hand: Hand): void {
    const dismiss = () => this.wake()?.worker.terminate();
    dismiss();
    this.resting = { hand, timer: setTimeout(dismiss, KEPT_MS) };
  }
}

function newHand(): Hand {
  const worker = new Worker(new URL('./print.worker.ts', import.meta.url), {
    type: 'module',
  });
  return { worker, press: wrap<Press>(worker), hasFonts: false };
}
