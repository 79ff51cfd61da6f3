import { stopIfCancelled } from '../../../domain/errors';

interface Terms {
  /** Goes ahead of all that is not. */
  readonly urgent?: boolean;
  readonly signal?: AbortSignal;
}

/**
 * Native code draws on one thread and cannot be interrupted. Calls wait here instead of there, so
 * that a tile can pass a hundred thumbnails, and one that has scrolled away is never drawn.
 */
export class Turns {
  private readonly urgent: (() => void)[] = [];
  private readonly patient: (() => void)[] = [];
  private isBusy = false;

  async take<T>(call: () => Promise<T>, terms: Terms = {}): Promise<T> {
    if (this.isBusy) {
      const line = terms.urgent ? this.urgent : this.patient;
      await new Promise<void>(start => line.push(start));
    }
    this.isBusy = true;
    try {
      stopIfCancelled(terms.signal);
      return await call();
    } finally {
      const next = this.urgent.shift() ?? this.patient.shift();
      this.isBusy = next !== undefined;
      next?.();
    }
  }
}
