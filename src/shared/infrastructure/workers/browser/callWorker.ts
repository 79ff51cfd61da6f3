import { wrap, type Remote } from 'comlink';
import { Refusal, StorageFullError } from '../../../domain/errors';

/** An error crosses from a worker with its name, but not its class. */
export function rethrow(error: Error): never {
  if (['StorageFullError', 'QuotaExceededError'].includes(error.name)) {
    throw new StorageFullError();
  }
  throw error.name === 'Refusal' ? new Refusal(error.message) : error;
}

/** A first call to a new worker, which fails rather than hangs if the worker cannot load. */
export function callWorker<Api, T>(
  worker: Worker,
  call: (api: Remote<Api>) => Promise<T>,
): Promise<T> {
  const unloadable = new Promise<never>((_, reject) =>
    worker.addEventListener('error', () =>
      reject(
        new Refusal(
          'Part of Tallyrod failed to load. Check the connection, then try again.',
        ),
      ),
    ),
  );
  return Promise.race([call(wrap<Api>(worker)), unloadable]).catch(rethrow);
}
