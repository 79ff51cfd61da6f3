import { unzipSync, zipSync, type Zippable } from 'fflate';
import {
  pathForEntry,
  type Archiver,
  type ArchiveWatch,
} from '../../src/features/backup/application/Archiver';
import type { FileStore } from '../../src/shared/application/ports/FileStore';
import { stopIfCancelled } from '../../src/shared/domain/errors';

/** Real zips, made whole in memory by another library than the app's. */
export class MemoryArchiver implements Archiver {
  constructor(private readonly files: FileStore) {}

  async pack(
    entries: readonly { name: string; path: string }[],
    zipPath: string,
    watch?: ArchiveWatch,
  ) {
    const contents: Zippable = {};
    for (const [index, { name, path }] of entries.entries()) {
      contents[name] = await this.files.read(path);
      watch?.onProgress?.((index + 1) / entries.length);
    }
    stopIfCancelled(watch?.signal);
    await this.files.write(zipPath, zipSync(contents, { level: 1 }));
  }

  async unpackedSize(zipPath: string) {
    let size = 0;
    unzipSync(await this.files.read(zipPath), {
      filter({ originalSize }) {
        size += originalSize;
        return false;
      },
    });
    return size;
  }

  async unpack(zipPath: string, folder: string, watch?: ArchiveWatch) {
    const entries = Object.entries(unzipSync(await this.files.read(zipPath)))
      .filter(([name]) => !name.endsWith('/'))
      .map(([name, bytes]) => ({ path: pathForEntry(folder, name), bytes }));
    for (const [index, { path, bytes }] of entries.entries()) {
      stopIfCancelled(watch?.signal);
      await this.files.write(path, bytes);
      watch?.onProgress?.((index + 1) / entries.length);
    }
  }
}
