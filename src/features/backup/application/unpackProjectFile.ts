import { filesOf } from '../../../shared/application/copyOfJob';
import {
  FILE_STORE,
  type FileStore,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import type { Services } from '../../../shared/application/token';
import {
  Cancelled,
  Refusal,
  stopIfCancelled,
  StorageFullError,
} from '../../../shared/domain/errors';
import type { JobContents } from '../../../shared/domain/job/Job';
import { LIMITS } from '../../../shared/domain/limits';
import {
  DamagedFileError,
  fileEntry,
  jobEntry,
  MANIFEST_ENTRY,
  type Manifest,
} from '../domain/format';
import { readJobEntry, readManifest } from '../domain/readEntries';
import { sizeInWords } from '../domain/sizeInWords';
import { ARCHIVER, type ArchiveWatch } from './Archiver';

interface UnpackedJob {
  readonly contents: JobContents;
  /** Where its plans and thumbnails lie. */
  readonly paths: readonly string[];
}

function refuseIfOver(bytes: number, limit: number, what: string): void {
  if (bytes > limit) {
    throw new Refusal(
      `This project file is too large: ${what} can take up to ${sizeInWords(limit)}.`,
    );
  }
}

function asDamage(error: unknown): never {
  throw error instanceof StorageFullError || error instanceof Cancelled
    ? error
    : new DamagedFileError('It is damaged, cut short or not a Tallyrod file.');
}

async function textOf(files: FileStore, path: string): Promise<string> {
  const size = await files.size(path);
  if (size === null) {
    throw new DamagedFileError('It holds no Tallyrod project.');
  }
  refuseIfOver(size, LIMITS.projectRecordBytes, "a project's records");
  return files.readText(path);
}

async function readJobIn(
  files: FileStore,
  root: string,
  { trades }: Manifest,
  { folder, missingFiles }: Manifest['projects'][number],
): Promise<UnpackedJob> {
  const read = readJobEntry(
    await textOf(files, `${root}/${jobEntry(folder)}`),
    trades,
  );
  const pathOf = (name: string) => `${root}/${fileEntry(folder, name)}`;
  const present = new Set<string>();
  for (const name of filesOf(read)) {
    if ((await files.size(pathOf(name))) !== null) {
      present.add(name);
    }
  }
  const lost = read.sheets
    .flatMap(sheet => [sheet, ...sheet.superseded])
    .find(
      ({ sourceFile }) =>
        !present.has(sourceFile) && !missingFiles.includes(sourceFile),
    );
  if (lost) {
    throw new DamagedFileError(
      `The plan “${lost.fileName}” is missing from it.`,
    );
  }
  const sheets = read.sheets.map(sheet =>
    present.has(sheet.thumbnailUri) ? sheet : { ...sheet, thumbnailUri: '' },
  );
  return { contents: { ...read, sheets }, paths: [...present].map(pathOf) };
}

/** Unpacks a file into `scratch` and checks all of it. Nothing outside that folder is touched. */
export async function unpackProjectFile(
  services: Services,
  file: OutsideFile,
  scratch: string,
  watch: ArchiveWatch,
): Promise<{ manifest: Manifest; jobs: UnpackedJob[] }> {
  const files = services.get(FILE_STORE);
  const archiver = services.get(ARCHIVER);
  const zip = `${scratch}/file.zip`;
  const root = `${scratch}/contents`;

  refuseIfOver(file.size ?? 0, LIMITS.unpackedArchiveBytes, 'its contents');
  await files.keep(file, zip);
  stopIfCancelled(watch.signal);
  refuseIfOver(
    await archiver.unpackedSize(zip).catch(asDamage),
    LIMITS.unpackedArchiveBytes,
    'its contents',
  );
  await archiver.unpack(zip, root, watch).catch(asDamage);
  await files.remove(zip);

  const manifest = readManifest(
    await textOf(files, `${root}/${MANIFEST_ENTRY}`),
  );
  const jobs = [];
  for (const project of manifest.projects) {
    stopIfCancelled(watch.signal);
    jobs.push(await readJobIn(files, root, manifest, project));
  }
  return { manifest, jobs };
}
