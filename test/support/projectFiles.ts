import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  fileEntry,
  FORMAT,
  jobEntry,
  MANIFEST_ENTRY,
  portable,
  type Manifest,
} from '../../src/features/backup/domain/format';
import { filesOf } from '../../src/shared/application/copyOfJob';
import { BUILT_IN_TRADES, timestamp } from '../../src/shared/domain/entities';
import type { JobContents } from '../../src/shared/domain/job/Job';
import { MASONRY } from './everyRecord';

/** By name in the zip: bytes, or a value to write as JSON. */
export type Entries = Record<string, Uint8Array | object>;

/** What a job's project file holds, with `plan` as each of its files. */
export function entriesOf(job: JobContents, plan: Uint8Array): Entries {
  const carried = portable(job);
  const manifest: Manifest = {
    ...FORMAT,
    savedAt: timestamp(),
    projects: [{ folder: 'job', missingFiles: [] }],
    trades: [...BUILT_IN_TRADES, MASONRY].filter(({ id }) =>
      job.lineItems.some(item => item.tradeId === id),
    ),
    library: null,
  };
  return {
    [MANIFEST_ENTRY]: manifest,
    [jobEntry('job')]: carried,
    ...Object.fromEntries(
      filesOf(carried).map(name => [fileEntry('job', name), plan]),
    ),
  };
}

export const zipped = (entries: Entries): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, value]) => [
        name,
        ArrayBuffer.isView(value)
          ? new Uint8Array(value as Uint8Array)
          : strToU8(JSON.stringify(value)),
      ]),
    ),
    { level: 0 },
  );

export const projectFileOf = (job: JobContents, plan: Uint8Array): Uint8Array =>
  zipped(entriesOf(job, plan));

/** Reads a project file with none of the app's own reading. */
export function contentsOf(file: Uint8Array): {
  manifest: Manifest;
  jobs: JobContents[];
} {
  const entries = unzipSync(file, {
    filter: ({ name }) => name.endsWith('.json'),
  });
  const read = (name: string) => JSON.parse(strFromU8(entries[name]));
  const manifest: Manifest = read(MANIFEST_ENTRY);
  return {
    manifest,
    jobs: manifest.projects.map(({ folder }) => read(jobEntry(folder))),
  };
}
