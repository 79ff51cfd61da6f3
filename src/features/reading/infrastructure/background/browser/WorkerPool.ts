import { proxy, wrap, type Remote } from 'comlink';
import { stopIfCancelled } from '../../../../../shared/domain/errors';
import type {
  AnalysisName,
  BackgroundWork,
  InputOf,
  ResultOf,
  WorkOptions,
} from '../../../application/BackgroundWork';
import type { Analyst } from './analysis.worker';

/** One core is left to the screen and one to the plan renderer. */
const MOST_WORKERS = Math.max(
  1,
  Math.min(3, navigator.hardwareConcurrency - 2),
);

interface Hand {
  readonly analyst: Remote<Analyst>;
  /** How to fail each job in hand, should the worker die. */
  readonly jobs: Map<number, (error: Error) => void>;
}

/** Runs analyses in workers, which start when they are first needed. */
export class WorkerPool implements BackgroundWork {
  private hands: Hand[] = [];

  private lastId = 0;

  async run<Name extends AnalysisName>(
    name: Name,
    input: InputOf<Name>,
    { signal, onProgress }: WorkOptions = {},
  ): Promise<ResultOf<Name>> {
    stopIfCancelled(signal);
    const { analyst, jobs } = this.leastBusy();
    const id = ++this.lastId;
    const cancel = () => analyst.cancel(id);
    signal?.addEventListener('abort', cancel);
    const result = await new Promise((resolve, reject) => {
      jobs.set(id, reject);
      analyst
        .run(id, name, input, onProgress && proxy(onProgress))
        .then(resolve, reject);
    }).finally(() => {
      jobs.delete(id);
      signal?.removeEventListener('abort', cancel);
      // An error loses its class on the way from the worker.
      stopIfCancelled(signal);
    });
    return result as ResultOf<Name>;
  }

  private leastBusy(): Hand {
    const [freest] = [...this.hands].sort((a, b) => a.jobs.size - b.jobs.size);
    return freest?.jobs.size === 0 || this.hands.length === MOST_WORKERS
      ? freest
      : this.hire();
  }

  private hire(): Hand {
    const worker = new Worker(
      new URL('./analysis.worker.ts', import.meta.url),
      { type: 'module' },
    );
    const hand: Hand = { analyst: wrap<Analyst>(worker), jobs: new Map() };
    worker.onerror = () => {
      this.hands = this.hands.filter(other => other !== hand);
      worker.terminate();
      hand.jobs.forEach(fail => fail(new Error('the plan reader stopped')));
    };
    this.hands.push(hand);
    return hand;
  }
}
