import type { Remote } from 'comlink';
import type { Workbooks } from '../../../application/ports/Workbooks';
import { callWorker } from '../../workers/browser/callWorker';

function inWorker<T>(work: (xlsx: Remote<Workbooks>) => Promise<T>) {
  const worker = new Worker(new URL('./xlsx.worker.ts', import.meta.url), {
    type: 'module',
  });
  return callWorker(worker, work).finally(() => worker.terminate());
}

export const workerWorkbooks: Workbooks = {
  read: bytes => inWorker(xlsx => xlsx.read(bytes)),
  write: tabs => inWorker(xlsx => xlsx.write(tabs)),
};
