import {
  copyOfJob,
  pathInProject,
} from '../../../shared/application/copyOfJob';
import {
  FILE_STORE,
  projectFolder,
  SCRATCH_FOLDER,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import {
  toPut,
  type Write,
} from '../../../shared/application/ports/RecordStore';
import {
  SAVE_QUEUE,
  type SaveQueue,
} from '../../../shared/application/SaveQueue';
import { writesForJob } from '../../../shared/application/storedJobs';
import type { Services } from '../../../shared/application/token';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import {
  newId,
  type Project,
  type Settings,
} from '../../../shared/domain/entities';
import { stopIfCancelled } from '../../../shared/domain/errors';
import type { JobContents } from '../../../shared/domain/job/Job';
import { DamagedFileError, type Library } from '../domain/format';
import { freeName, TradeMatch } from '../domain/settlingIn';
import type { ArchiveWatch } from './Archiver';
import { discard } from './tidyFiles';
import { unpackProjectFile } from './unpackProjectFile';

interface Opened {
  readonly projects: readonly Project[];
  /** A backup's settings, which are left for the caller to take or not. */
  readonly settings: Settings | null;
}

const UNPACKING_SHARE = 0.9;

/** Kits, prices and links that are already here stay as they are. */
async function writesForLibrary(
  saves: SaveQueue,
  library: Library,
): Promise<Write[]> {
  const writes = await Promise.all(
    (['kits', 'prices', 'priceLinks'] as const).map(async collection => {
      const here = new Set((await saves.list(collection)).map(({ id }) => id));
      return library[collection].flatMap(each =>
        here.has(each.id) ? [] : [toPut(collection, each)],
      );
    }),
  );
  return writes.flat();
}

/** New ids throughout mean that no file, however it was made, can write over a record that is here. */
function asNewcomer(
  contents: JobContents,
  others: readonly Project[],
): JobContents {
  const { project } = contents;
  return copyOfJob({
    ...contents,
    project: {
      ...project,
      name: freeName(
        project.name,
        others.map(other => other.name),
      ),
      isDemo: project.isDemo && !others.some(other => other.isDemo),
      sheetCount: contents.sheets.length,
    },
  });
}

function figured(job: JobContents): Write[] {
  try {
    return writesForJob(job);
  } catch {
    throw new DamagedFileError('Its quantities cannot be worked out.');
  }
}

/** Brings in all that a file holds, or none of it. */
export async function openProjectFile(
  services: Services,
  file: OutsideFile,
  { onProgress, signal }: ArchiveWatch = {},
): Promise<Opened> {
  const saves = services.get(SAVE_QUEUE);
  const trades = services.get(TRADE_LIST);
  const scratch = `${SCRATCH_FOLDER}/${newId()}`;
  const projects: Project[] = [];
  let library: Library | null;
  try {
    const { manifest, jobs } = await unpackProjectFile(
      services,
      file,
      scratch,
      {
        signal,
        onProgress: fraction => onProgress?.(fraction * UNPACKING_SHARE),
      },
    );
    const match = new TradeMatch(manifest.trades, trades.all);
    const here = await saves.list('projects');
    const writes = [match.added.map(trade => toPut('trades', trade))];
    for (const { contents, paths } of jobs) {
      const job = asNewcomer(match.job(contents), [...here, ...projects]);
      projects.push(job.project);
      writes.push(figured(job));
      // Files go first: if the app is killed now, start-up removes a folder that no project owns.
      for (const path of paths) {
        await services
          .get(FILE_STORE)
          .move(path, pathInProject(path, job.project.id));
      }
    }
    library = manifest.library && match.library(manifest.library);
    if (library) {
      writes.push(await writesForLibrary(saves, library));
    }
    stopIfCancelled(signal);
    await saves.saveOrFail(writes.flat());
  } catch (error) {
    await discard(services, ...projects.map(({ id }) => projectFolder(id)));
    throw error;
  } finally {
    await discard(services, scratch);
  }
  await trades.load();
  return { projects, settings: library?.settings ?? null };
}
