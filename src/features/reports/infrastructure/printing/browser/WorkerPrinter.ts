import type { BundledAssets } from '../../../../../shared/application/ports/BundledAssets';
import type { FileStore } from '../../../../../shared/application/ports/FileStore';
import {
  Cancelled,
  stopIfCancelled,
} from '../../../../../shared/domain/errors';
import type { Printer, PrintWatch } from '../../../application/Printer';
import type { PageSize } from '../../../domain/print/marks';
import { joined, partsOf } from './parts';
import { PrintWorker } from './PrintWorker';

/** Exports tend to come in a row, so one worker waits this long for the next before its memory is freed. */
const KEPT_MS = 60_000;
const MOST_WORKERS = 4;

/** Prints with PDFKit in workers, so the screen stays responsive and Cancel takes effect at once. */
export class WorkerPrinter implements Printer {
  private resting: {
    worker: PrintWorker;
    timer: ReturnType<typeof setTimeout>;
  } | null = null;

  constructor(
    private readonly files: FileStore,
    private readonly assets: BundledAssets,
  ) {}

  warmUp(): void {
    this.rest(this.hire());
  }

  async print(
    html: string,
    page: PageSize,
    path: string,
    { signal, onProgress }: PrintWatch = {},
  ): Promise<void> {
    stopIfCancelled(signal);
    const parts = partsOf(
      html,
      Math.min(MOST_WORKERS, navigator.hardwareConcurrency),
    );
    const workers = parts.map(() => this.hire());
    const stop = () =>
      workers.splice(0).forEach(worker => worker.stop(new Cancelled()));
    const done = parts.map(() => 0);
    const printing = workers.map((worker, index) =>
      worker.print(parts[index], page, fraction => {
        done[index] = fraction / parts.length;
        // Progress has a channel of its own, so its last word can arrive after the result.
        if (workers.length > 0) {
          onProgress?.(done.reduce((all, part) => all + part));
        }
      }),
    );
    signal?.addEventListener('abort', stop);
    try {
      const pdf = await joined(printing);
      stopIfCancelled(signal);
      workers.splice(0).forEach(worker => this.rest(worker));
      await this.files.write(path, pdf);
    } finally {
      signal?.removeEventListener('abort', stop);
      stop();
    }
  }

  private hire(): PrintWorker {
    return this.wake() ?? new PrintWorker(this.assets);
  }

  private wake(): PrintWorker | undefined {
    const { resting } = this;
    this.resting = null;
    clearTimeout(resting?.timer);
    return resting?.worker;
  }

  private rest(worker: PrintWorker): void {
    const dismiss = () => this.wake()?.stop();
    dismiss();
    this.resting = { worker, timer: setTimeout(dismiss, KEPT_MS) };
  }
}
