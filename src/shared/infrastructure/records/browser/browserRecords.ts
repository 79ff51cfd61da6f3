import {
  toPut,
  toRemove,
  type RecordStore,
  type Write,
} from '../../../application/ports/RecordStore';
import { callWorker, rethrow } from '../../workers/browser/callWorker';
import { Reserve } from './Reserve';

type Open = (folder: string) => Promise<RecordStore>;

async function openInWorker(folder: string): Promise<RecordStore> {
  const worker = new Worker(new URL('./records.worker.ts', import.meta.url), {
    type: 'module',
  });
  try {
    return await callWorker<Open, RecordStore>(worker, open => open(folder));
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

/** The record store, run in a worker on a folder of the browser's private files. */
export async function openBrowserRecords(folder: string): Promise<RecordStore> {
  const reserve = new Reserve(`${folder}/reserve`);
  const store = await reserve.spendOn(() => openInWorker(folder));

  async function batch(writes: readonly Write[]) {
    const send = () => store.batch(writes).catch(rethrow);
    if (writes.every(write => write.record === null)) {
      await reserve.spendOn(send);
    } else {
      await send();
      reserve.refill();
    }
  }

  return {
    get: (collection, id) => store.get(collection, id).catch(rethrow),
    list: (collection, projectId, most) =>
      store.list(collection, projectId, most).catch(rethrow),
    put: (collection, record) => batch([toPut(collection, record)]),
    remove: (collection, id) => batch([toRemove(collection, id)]),
    batch,
  };
}
