import type { RecordStore } from '../../../application/ports/RecordStore';
import { callWorker, rethrow } from '../../workers/browser/callWorker';

type Open = (folder: string) => Promise<RecordStore>;

/** The record store, run in a worker on a folder of the browser's private files. */
export async function openBrowserRecords(folder: string): Promise<RecordStore> {
  const worker = new Worker(new URL('./records.worker.ts', import.meta.url), {
    type: 'module',
  });
  const store = await callWorker<Open, RecordStore>(worker, open =>
    open(folder),
  ).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
  return {
    get: (collection, id) => store.get(collection, id).catch(rethrow),
    list: (collection, projectId) =>
      store.list(collection, projectId).catch(rethrow),
    put: (collection, record) => store.put(collection, record).catch(rethrow),
    remove: (collection, id) => store.remove(collection, id).catch(rethrow),
    batch: writes => store.batch(writes).catch(rethrow),
  };
}
