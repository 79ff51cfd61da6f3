import { stopIfCancelled } from '../domain/errors';

const SLICE_MS = 12;

/**
 * For long loops on the screen's thread. Awaiting the function it gives lets the screen draw once a
 * slice of time is used up, and ends the loop if it has been called off.
 */
export function breathing(signal?: {
  readonly aborted: boolean;
}): () => Promise<void> {
  let since = Date.now();
  return async () => {
    if (Date.now() - since > SLICE_MS) {
      await new Promise<void>(resume => setTimeout(resume, 0));
      since = Date.now();
    }
    stopIfCancelled(signal);
  };
}
