import { expose } from 'comlink';
import type {
  AnalysisName,
  InputOf,
} from '../../../application/BackgroundWork';
import { runInSlices } from '../runInSlices';

/** A message, unlike a timer, is not held back by 4 ms. */
const letMessagesIn = () =>
  new Promise<void>(resume => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resume();
    };
    port2.postMessage(null);
  });

const running = new Map<number, AbortController>();

const analyst = {
  async run(
    id: number,
    name: AnalysisName,
    input: unknown,
    onProgress?: (share: number) => void,
  ): Promise<unknown> {
    const control = new AbortController();
    running.set(id, control);
    try {
      const options = { signal: control.signal, onProgress };
      return await runInSlices(
        name,
        input as InputOf<AnalysisName>,
        options,
        letMessagesIn,
      );
    } finally {
      running.delete(id);
    }
  },

  cancel(id: number): void {
    running.get(id)?.abort();
  },
};

export type Analyst = typeof analyst;

expose(analyst);
