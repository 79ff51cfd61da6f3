import { expect } from 'expect';
import type {
  FileStore,
  OutsideFile,
} from '../../src/shared/application/ports/FileStore';
import type { IncomingFiles } from '../../src/shared/application/ports/IncomingFiles';
import type { Pickers } from '../../src/shared/application/ports/Pickers';
import type { Sharer } from '../../src/shared/application/ports/Sharer';
import type { Contract } from './Contract';

/** A file's name and text. */
export type Sample = readonly [name: string, text: string];

const SAMPLES: Sample[] = [
  ['Peña 100% CD #2.pdf', 'first'],
  ['site.jpg', 'second'],
];

async function samplesIn(
  files: FileStore,
  given: readonly OutsideFile[],
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for (const file of given) {
    await files.keep(file, 'a/kept');
    samples.push([file.name, await files.readText('a/kept')]);
  }
  return samples;
}

export const pickersContract: Contract<{
  pickers: Pickers;
  files: FileStore;
  /** What the user will choose in the next picker. Nothing is a cancel. */
  willPick(samples: Sample[]): void;
}> = {
  async 'gives the chosen files, which the file store can keep'({
    pickers,
    files,
    willPick,
  }) {
    willPick(SAMPLES);
    expect(await samplesIn(files, await pickers.pickFiles('plans'))).toEqual(
      SAMPLES,
    );
  },

  async 'gives no files for a cancel'({ pickers, willPick }) {
    willPick([]);
    expect(await pickers.pickFiles('projectFile')).toEqual([]);
  },
};

/** Listens until one delivery has come. */
export function firstDelivery({
  incomingFiles,
}: {
  incomingFiles: IncomingFiles;
}): Promise<OutsideFile[]> {
  let stop: () => void;
  return new Promise<OutsideFile[]>(resolve => {
    stop = incomingFiles.subscribe(resolve);
  }).finally(() => stop());
}

export const incomingFilesContract: Contract<{
  files: FileStore;
  send(samples: Sample[]): Promise<void> | void;
  /** Runs `firstDelivery` where the port is. */
  nextDelivery(): Promise<OutsideFile[]>;
}> = {
  async 'delivers files, which the file store can keep'({
    files,
    send,
    nextDelivery,
  }) {
    const delivery = nextDelivery();
    await send([SAMPLES[0]]);
    expect(await samplesIn(files, await delivery)).toEqual([SAMPLES[0]]);
  },

  async 'holds files while nobody listens, and delivers them once'({
    send,
    nextDelivery,
  }) {
    for (const sample of SAMPLES) {
      await send([sample]);
      expect(await nextDelivery()).toMatchObject([{ name: sample[0] }]);
    }
  },
};

export const sharerContract: Contract<{
  sharer: Sharer;
  files: FileStore;
  /** The file that reached the user. */
  received(): Promise<Sample> | Sample;
}> = {
  async 'hands a file over under its own name, and keeps it'({
    sharer,
    files,
    received,
  }) {
    await files.writeText('a/Łódź bid.csv', 'Кухня,25');
    expect(await sharer.share('a/Łódź bid.csv', 'text/csv')).toBe('sent');
    expect(await received()).toEqual(['Łódź bid.csv', 'Кухня,25']);
    expect(await files.list('a')).toHaveLength(1);
  },

  async 'rejects a missing file'({ sharer }) {
    await expect(sharer.share('a/none.csv', 'text/csv')).rejects.toThrow();
  },
};
