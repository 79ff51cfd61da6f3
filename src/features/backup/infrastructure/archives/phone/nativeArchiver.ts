import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { SCRATCH_FOLDER } from '../../../../../shared/application/ports/FileStore';
import { newId } from '../../../../../shared/domain/entities';
import { stopIfCancelled } from '../../../../../shared/domain/errors';
import { asWriteFailure } from '../../../../../shared/infrastructure/files/phone/appFolder';
import type { PhoneFiles } from '../../../../../shared/infrastructure/files/phone/PhoneFiles';
import {
  pathForEntry,
  type Archiver,
  type ArchiveWatch,
} from '../../../application/Archiver';

async function watched(
  { onProgress, signal }: ArchiveWatch,
  work: () => Promise<unknown>,
): Promise<void> {
  const listening = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await work();
  } catch (error) {
    stopIfCancelled(signal);
    throw error;
  } finally {
    listening.remove();
  }
}

const sizeOf = (entries: readonly { size: number }[]) =>
  entries.reduce((sum, { size }) => sum + size, 0);

export function nativeArchiver(files: PhoneFiles): Archiver {
  const entriesOf = (zipPath: string) => listContents(files.fullPath(zipPath));

  return {
    async pack(entries, zipPath, watch = {}) {
      // The library names each entry by its place in a folder, so the files are laid out in one first.
      const folder = `${SCRATCH_FOLDER}/${newId()}`;
      try {
        for (const { name, path } of entries) {
          stopIfCancelled(watch.signal);
          await files.copy(path, pathForEntry(folder, name));
        }
        await files.produce(zipPath, 0, draft =>
          watched(watch, () =>
            zip(files.fullPath(folder), draft, {
              compressionLevel: BEST_SPEED,
              signal: watch.signal,
            }),
          ),
        );
      } finally {
        await files.remove(folder);
      }
    },

    unpackedSize: async zipPath => sizeOf(await entriesOf(zipPath)),

    async unpack(zipPath, folder, watch = {}) {
      const entries = await entriesOf(zipPath);
      for (const { path } of entries) {
        pathForEntry(folder, path.replace(/\/$/, ''));
      }
      try {
        await watched(watch, () =>
          unzip(files.fullPath(zipPath), files.fullPath(folder), {
            signal: watch.signal,
          }),
        );
      } catch (error) {
        throw await asWriteFailure(error, sizeOf(entries));
      }
    },
  };
}
