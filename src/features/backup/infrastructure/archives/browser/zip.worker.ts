import {
  BlobReader,
  configure,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { expose } from 'comlink';
import {
  fillFile,
  storedFile,
} from '../../../../../shared/infrastructure/files/browser/privateFiles';
import { pathForEntry } from '../../../application/Archiver';

type Report = (fraction: number) => void;

configure({ useWebWorkers: false, chunkSize: 2 ** 20 });

const stop = new AbortController();
const options = { signal: stop.signal, preventClose: true };
const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size, 0);

/** Turns progress through each file into whole percents of them all. */
function progressOver(sizes: number[], report: Report) {
  const total = sum(sizes) || 1;
  let reported = 0;
  return (index: number) => {
    const before = sum(sizes.slice(0, index));
    return (done: number, of: number) => {
      const percent = Math.floor(
        (100 * (before + (sizes[index] * done) / (of || 1))) / total,
      );
      if (percent > reported) {
        reported = percent;
        report(percent / 100);
      }
    };
  };
}

async function filesIn(zipPath: string) {
  const zip = new ZipReader(new BlobReader(await storedFile(zipPath)), {
    ...options,
    checkCrc32: true,
  });
  return (await zip.getEntries()).filter(entry => !entry.directory);
}

const zipping = {
  cancel: () => stop.abort(),

  async pack(
    entries: readonly { name: string; path: string }[],
    zipPath: string,
    report: Report,
  ) {
    const files = await Promise.all(
      entries.map(({ path }) => storedFile(path)),
    );
    const progressOf = progressOver(
      files.map(file => file.size),
      report,
    );
    await fillFile(zipPath, async stream => {
      const zip = new ZipWriter(stream, options);
      for (const [index, { name }] of entries.entries()) {
        await zip.add(name, new BlobReader(files[index]), {
          // Plans and pictures are compressed already.
          level: name.endsWith('.json') ? undefined : 0,
          onprogress: progressOf(index),
        });
      }
      await zip.close();
    });
  },

  unpackedSize: async (zipPath: string) =>
    sum((await filesIn(zipPath)).map(entry => entry.uncompressedSize)),

  async unpack(zipPath: string, folder: string, report: Report) {
    const entries = await filesIn(zipPath);
    const paths = entries.map(entry => pathForEntry(folder, entry.filename));
    const progressOf = progressOver(
      entries.map(entry => entry.uncompressedSize),
      report,
    );
    for (const [index, entry] of entries.entries()) {
      await fillFile(paths[index], stream =>
        entry.getData(stream, { onprogress: progressOf(index) }),
      );
    }
  },
};

export type Zipping = typeof zipping;

expose(zipping);
