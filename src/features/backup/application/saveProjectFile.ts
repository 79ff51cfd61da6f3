import { lightFormat } from 'date-fns/lightFormat';
import { filesOf } from '../../../shared/application/copyOfJob';
import {
  EXPORTS_FOLDER,
  FILE_STORE,
  SCRATCH_FOLDER,
} from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import { readJob } from '../../../shared/application/storedJobs';
import type { Services } from '../../../shared/application/token';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import { newId, timestamp } from '../../../shared/domain/entities';
import { Refusal, stopIfCancelled } from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import { safeFileName } from '../../../shared/domain/words';
import {
  DamagedFileError,
  ENDING,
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
import { ARCHIVER, type ArchiveWatch } from './Archiver';
import { discard } from './tidyFiles';

interface Order {
  readonly name: string;
  readonly projectIds: readonly string[];
  readonly library: Library | null;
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

/** Writes the records out as JSON, and lists them with the plans that go beside them. */
async function gather(
  services: Services,
  { projectIds, library }: Order,
  scratch: string,
  signal?: AbortSignal,
) {
  const files = services.get(FILE_STORE);
  const entries: { name: string; path: string; size: number }[] = [];
  const add = async (name: string, path: string) => {
    const size = await files.size(path);
    if (size !== null) {
      entries.push({ name, path, size });
    }
    return size;
  };
  const addJson = async (name: string, text: string) => {
    await files.writeText(`${scratch}/${name}`, text);
    const size = await add(name, `${scratch}/${name}`);
    if ((size ?? 0) > LIMITS.projectRecordBytes) {
      throw new Refusal(
        `No file was saved, since a project's records can take up to ${sizeInWords(LIMITS.projectRecordBytes)} in one.`,
      );
    }
  };

  const trades = services.get(TRADE_LIST).all;
  const tradeIds = new Set<string>();
  const projects = [];
  for (const folder of projectIds) {
    stopIfCancelled(signal);
    const contents = await readJob(services.get(SAVE_QUEUE), folder);
    contents.lineItems.forEach(item => tradeIds.add(item.tradeId));
    await addJson(
      jobEntry(folder),
      provenText(`“${contents.project.name}”`, portable(contents), text =>
        readJobEntry(text, trades),
      ),
    );
    const missingFiles = [];
    for (const path of filesOf(contents)) {
      if ((await add(fileEntry(folder, nameOf(path)), path)) === null) {
        missingFiles.push(nameOf(path));
      }
    }
    projects.push({ folder, missingFiles });
  }
  const manifest: Manifest = {
    ...FORMAT,
    savedAt: timestamp(),
    projects,
    trades: trades.filter(trade => library || tradeIds.has(trade.id)),
    library,
  };
  await addJson(MANIFEST_ENTRY, provenText('it', manifest, readManifest));
  return entries;
}

async function pack(
  services: Services,
  order: Order,
  watch: ArchiveWatch,
): Promise<string> {
  const scratch = `${SCRATCH_FOLDER}/${newId()}`;
  const folder = `${EXPORTS_FOLDER}/${newId()}`;
  const path = `${folder}/${safeFileName(order.name, ENDING)}`;
  try {
    const entries = await gather(services, order, scratch, watch.signal);
    if (
      entries.reduce((sum, { size }) => sum + size, 0) >
      LIMITS.unpackedArchiveBytes
    ) {
      throw new Refusal(
        `One file can hold up to ${sizeInWords(LIMITS.unpackedArchiveBytes)}. Save each project's own file instead, from Export on its Bid tab.`,
      );
    }
    await services.get(ARCHIVER).pack(entries, path, watch);
    return path;
  } catch (error) {
    await discard(services, folder);
    throw error;
  } finally {
    await discard(services, scratch);
  }
}

/** Gives the stored file's path. It holds unsaved edits too. */
export async function packProject(
  services: Services,
  projectId: string,
  watch: ArchiveWatch = {},
): Promise<string> {
  const project = await services.get(SAVE_QUEUE).get('projects', projectId);
  return pack(
    services,
    { name: project?.name ?? '', projectIds: [projectId], library: null },
    watch,
  );
}

export async function packEverything(
  services: Services,
  watch: ArchiveWatch = {},
): Promise<string> {
  const saves = services.get(SAVE_QUEUE);
  const [projects, kits, prices, priceLinks] = await Promise.all([
    saves.list('projects'),
    saves.list('kits'),
    saves.list('prices'),
    saves.list('priceLinks'),
  ]);
  return pack(
    services,
    {
      name: `Tallyrod backup ${lightFormat(new Date(), 'yyyy-MM-dd')}`,
      projectIds: projects.map(project => project.id),
      library: {
        settings: services.get(SETTINGS_BOOK).current,
        kits,
        prices,
        priceLinks,
      },
    },
    watch,
  );
}
