import { filesOf } from '../../../shared/application/copyOfJob';
import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { readJob } from '../../../shared/application/storedJobs';
import type { Services } from '../../../shared/application/token';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import { timestamp } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import {
  DamagedFileError,
  fileEntry,
  FORMAT,
  jobEntry,
  MANIFEST_ENTRY,
  nameOf,
  portable,
  type Library,
  type Manifest,
} from '../domain/format';
import { readJobEntry, readManifest } from '../domain/readEntries';
import { sizeInWords } from '../domain/sizeInWords';

interface Entry {
  readonly name: string;
  readonly path: string;
  readonly size: number;
}

export interface GatheredJob {
  readonly folder: string;
  readonly entries: readonly Entry[];
  readonly missingFiles: readonly string[];
  /** The plans among those, by the names that the user knows. */
  readonly lostPlans: ReadonlySet<string>;
  readonly tradeIds: ReadonlySet<string>;
}

/** A file that could not be opened again is worse than none, since the user may delete the original. */
function provenText(
  what: string,
  value: object,
  read: (text: string) => unknown,
): string {
  const text = JSON.stringify(value);
  try {
    read(text);
  } catch (error) {
    throw error instanceof DamagedFileError
      ? new Refusal(
          `No file was saved, since ${what} would not open again. ${error.fault}`,
        )
      : error;
  }
  return text;
}

async function textEntry(
  services: Services,
  scratch: string,
  name: string,
  text: string,
): Promise<Entry> {
  const files = services.get(FILE_STORE);
  const path = `${scratch}/${name}`;
  await files.writeText(path, text);
  const size = (await files.size(path)) ?? 0;
  if (size > LIMITS.projectRecordBytes) {
    throw new Refusal(
      `No file was saved, since a project's records can take up to ${sizeInWords(LIMITS.projectRecordBytes)} in one.`,
    );
  }
  return { name, path, size };
}

/** Writes a project's records out as JSON, and lists them with the plans that go beside them. */
export async function gatherJob(
  services: Services,
  scratch: string,
  folder: string,
  skipsUnreadable: boolean,
): Promise<GatheredJob> {
  const files = services.get(FILE_STORE);
  const contents = await readJob(services.get(SAVE_QUEUE), folder);
  const text = provenText(
    `“${contents.project.name}”`,
    portable(contents),
    written => readJobEntry(written, services.get(TRADE_LIST).all),
  );
  const entries = [await textEntry(services, scratch, jobEntry(folder), text)];
  const missing: string[] = [];
  for (const path of filesOf(contents)) {
    const size = await (skipsUnreadable
      ? files.read(path, { offset: 0, length: 1 }).then(
          () => files.size(path),
          () => null,
        )
      : files.size(path));
    if (size === null) {
      missing.push(path);
    } else {
      entries.push({ name: fileEntry(folder, nameOf(path)), path, size });
    }
  }
  return {
    folder,
    entries,
    missingFiles: missing.map(nameOf),
    lostPlans: new Set(
      contents.sheets
        .flatMap(sheet => [sheet, ...sheet.superseded])
        .filter(({ sourceFile }) => missing.includes(sourceFile))
        .map(({ fileName }) => fileName),
    ),
    tradeIds: new Set(contents.lineItems.map(item => item.tradeId)),
  };
}

export function manifestEntry(
  services: Services,
  scratch: string,
  jobs: readonly GatheredJob[],
  library: Library | null,
): Promise<Entry> {
  const manifest: Manifest = {
    ...FORMAT,
    savedAt: timestamp(),
    projects: jobs.map(({ folder, missingFiles }) => ({
      folder,
      missingFiles,
    })),
    trades: services
      .get(TRADE_LIST)
      .all.filter(
        ({ id }) => library || jobs.some(job => job.tradeIds.has(id)),
      ),
    library,
  };
  const text = provenText('it', manifest, readManifest);
  return textEntry(services, scratch, MANIFEST_ENTRY, text);
}
