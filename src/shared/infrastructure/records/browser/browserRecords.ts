import { wrap } from 'comlink';
import type { RecordStore } from '../../../application/ports/RecordStore';
import { Refusal, StorageFullError } from '../../../domain/errors';

/** An error crosses from a worker with its name, but not its class. */
function rethrow(error: Error): never {
  if (['StorageFullError', 'QuotaExceededError'].includes(error.name)) {
    throw new StorageFullError();
  }
  throw error.name === 'Refusal' ? new Refusal(error.message) : error;
}

/** The record store, run in a worker on a folder of the browser's private files. */
export async function openBrowserRecords(folder: string): Promise<RecordStore> {
  const worker = new Worker(new URL('./records.worker.ts', import.meta.url), {
    type: 'module',
  });
  const open = wrap<(folder: string) => Promise<RecordStore>>(worker);
  const unloadable = new Promise<never>((_, reject) =>
    worker.addEventListener('error', () =>
      reject(
        new Refusal(
          'Part of Tallyrod failed to load. Check the connection, then try again.',
        ),
      ),
    ),
  );
  const store = await Promise.race([open(folder), unloadable]).catch(
    (error: Error) => {
      worker.terminate();
      return rethrow(error);
    },
  );
  return {
    get: (collection, id) => store.get(collection, id).catch(rethrow),
    list: (collection, projectId) =>
      store.list(collection, projectId).catch(rethrow),
    put: (collection, record) => store.put(collection, record).catch(rethrow),
    remove: (collection, id) => store.remove(collection, id).catch(rethrow),
    batch: writes => store.batch(writes).catch(rethrow),
  };
}
