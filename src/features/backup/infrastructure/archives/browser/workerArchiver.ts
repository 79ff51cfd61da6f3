import { proxy, type Remote } from 'comlink';
import { stopIfCancelled } from '../../../../../shared/domain/errors';
import { callWorker } from '../../../../../shared/infrastructure/workers/browser/callWorker';
import type { Archiver, ArchiveWatch } from '../../../application/Archiver';
import type { Zipping } from './zip.worker';

/** Each job has a worker of its own, whose memory goes back as soon as the job ends. */
async function inWorker<T>(
  { signal, onProgress }: ArchiveWatch,
  work: (
    zipping: Remote<Zipping>,
    report: (fraction: number) => void,
  ) => Promise<T>,
): Promise<T> {
  stopIfCancelled(signal);
  const worker = new Worker(new URL('./zip.worker.ts', import.meta.url), {
    type: 'module',
  });
  try {
    return await callWorker(worker, (zipping: Remote<Zipping>) => {
      signal?.addEventListener('abort', () => zipping.cancel());
      return work(
        zipping,
        proxy(fraction => onProgress?.(fraction)),
      );
    });
  } catch (error) {
    stopIfCancelled(signal);
    throw error;
  } finally {
    worker.terminate();
  }
}

export const workerArchiver: Archiver = {
  pack: (entries, zipPath, watch = {}) =>
    inWorker(watch, (zipping, report) =>
      zipping.pack(entries, zipPath, report),
    ),
  unpackedSize: zipPath =>
    inWorker({}, zipping => zipping.unpackedSize(zipPath)),
  unpack: (zipPath, folder, watch = {}) =>
    inWorker(watch, (zipping, report) =>
      zipping.unpack(zipPath, folder, report),
    ),
};
