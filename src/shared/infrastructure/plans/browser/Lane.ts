import { wrap, type Remote } from 'comlink';
import {
  LockedPlanError,
  OversizedImageError,
  UnreadablePlanError,
} from '../../../application/ports/PlanRenderer';
import { Cancelled } from '../../../domain/errors';
import type { PlanWorker } from './plan.worker';

type Call<T> = (worker: Remote<PlanWorker>) => Promise<T>;

interface Terms {
  /** Goes ahead of all that is not. */
  readonly urgent?: boolean;
  readonly signal?: AbortSignal;
  /** Names the page that the call leaves parsed in the worker. */
  readonly page?: string;
}

interface Turn extends Terms {
  take(): Promise<void>;
}

/** An error loses its class on the way out of a worker, and keeps its name. */
const EXPECTED: Record<string, (() => Error) | undefined> = {
  Cancelled: () => new Cancelled(),
  LockedPlanError: () => new LockedPlanError(true),
  OversizedImageError: () => new OversizedImageError(),
  UnreadablePlanError: () => new UnreadablePlanError(),
};

/** One worker, started when it is first wanted, and the calls that wait for it. */
export class Lane {
  /** The page that was last asked for here. */
  page: string | undefined;
  private hired: { worker: Worker; remote: Remote<PlanWorker> } | null = null;
  private waiting: Turn[] = [];
  private current: Turn | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  /** A worker's memory never shrinks, so one that is idle for `idleMs` is ended. */
  constructor(private readonly idleMs: number | null) {}

  get load(): number {
    return this.waiting.length + (this.current ? 1 : 0);
  }

  get isStarted(): boolean {
    return this.hired !== null;
  }

  run<T>(call: Call<T>, terms: Terms = {}): Promise<T> {
    const { signal, page } = terms;
    if (signal?.aborted) {
      return Promise.reject(new Cancelled());
    }
    this.page = page ?? this.page;
    return new Promise((resolve, reject) => {
      const callOff = () => {
        this.waiting = this.waiting.filter(other => other !== turn);
        if (this.current === turn) {
          this.hired?.remote.interrupt();
        }
        reject(new Cancelled());
      };
      const turn: Turn = {
        ...terms,
        take: () =>
          this.send(call)
            .then(resolve, reject)
            .finally(() => signal?.removeEventListener('abort', callOff)),
      };
      signal?.addEventListener('abort', callOff);
      this.waiting.push(turn);
      if (!this.current) {
        this.work();
      }
    });
  }

  private async work(): Promise<void> {
    clearTimeout(this.idleTimer);
    while (this.waiting.length > 0) {
      const next = Math.max(
        0,
        this.waiting.findIndex(turn => turn.urgent),
      );
      const [turn] = this.waiting.splice(next, 1);
      this.current = turn;
      await turn.take();
    }
    this.current = undefined;
    if (this.idleMs !== null) {
      this.idleTimer = setTimeout(() => this.dismiss(), this.idleMs);
    }
  }

  private async send<T>(call: Call<T>): Promise<T> {
    const { worker, remote } = (this.hired ??= hire());
    try {
      return await new Promise<T>((resolve, reject) => {
        worker.onerror = () => reject(new Error('The drawing engine stopped.'));
        call(remote).then(resolve, reject);
      });
    } catch (error) {
      const expected = error instanceof Error && EXPECTED[error.name]?.();
      if (expected) {
        throw expected;
      }
      // PDFium cannot be trusted after a crash, so the next call gets a new worker.
      this.dismiss();
      throw error;
    }
  }

  private dismiss(): void {
    this.hired?.worker.terminate();
    this.hired = null;
    this.page = undefined;
  }
}

function hire() {
  const worker = new Worker(new URL('./plan.worker.ts', import.meta.url), {
    type: 'module',
  });
  return { worker, remote: wrap<PlanWorker>(worker) };
}
