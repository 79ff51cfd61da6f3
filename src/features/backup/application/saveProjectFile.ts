import { lightFormat } from 'date-fns/lightFormat';
import {
  EXPORTS_FOLDER,
  SCRATCH_FOLDER,
} from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import type { Services } from '../../../shared/application/token';
import { newId } from '../../../shared/domain/entities';
import {
  Refusal,
  stopIfCancelled,
  StorageFullError,
} from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import { safeFileName } from '../../../shared/domain/words';
import { ENDING, type Library } from '../domain/format';
import { kitRules, priceRules } from '../domain/manifestRules';
import { sizeInWords } from '../domain/sizeInWords';
import { ARCHIVER, type ArchiveWatch } from './Archiver';
import { gatherJob, manifestEntry, type GatheredJob } from './gatherEntries';
import { discard } from './tidyFiles';

export interface PackWatch extends ArchiveWatch {
  /** Names something that the file had to go without, such as: the project “Loft”. */
  onLeftOut?(what: string): void;
}

interface Order {
  readonly name: string;
  readonly projects: readonly { readonly id: string; readonly name: string }[];
  readonly library: Library | null;
}

async function gatherJobs(
  services: Services,
  scratch: string,
  { projects, library }: Order,
  { signal, onLeftOut }: PackWatch,
): Promise<GatheredJob[]> {
  const isBackup = library !== null;
  const jobs = [];
  for (const { id, name } of projects) {
    stopIfCancelled(signal);
    try {
      const job = await gatherJob(services, scratch, id, isBackup);
      job.lostPlans.forEach(plan =>
        onLeftOut?.(`the plan “${plan}” of “${name}”`),
      );
      jobs.push(job);
    } catch (error) {
      // One bad project must not cost the others their backup. A full disk is no project's fault.
      if (!isBackup || error instanceof StorageFullError) {
        throw error;
      }
      onLeftOut?.(`the project “${name}”`);
    }
  }
  return jobs;
}

async function pack(
  services: Services,
  order: Order,
  watch: PackWatch,
): Promise<string> {
  const scratch = `${SCRATCH_FOLDER}/${newId()}`;
  const folder = `${EXPORTS_FOLDER}/${newId()}`;
  const path = `${folder}/${safeFileName(order.name, ENDING)}`;
  try {
    const jobs = await gatherJobs(services, scratch, order, watch);
    const entries = jobs
      .flatMap(job => job.entries)
      .concat(await manifestEntry(services, scratch, jobs, order.library));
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
  id: string,
  watch: PackWatch = {},
): Promise<string> {
  const name = (await services.get(SAVE_QUEUE).get('projects', id))?.name ?? '';
  return pack(
    services,
    { name, projects: [{ id, name }], library: null },
    watch,
  );
}

export async function packEverything(
  services: Services,
  watch: PackWatch = {},
): Promise<string> {
  const saves = services.get(SAVE_QUEUE);
  const [projects, kits, prices, priceLinks] = await Promise.all([
    saves.list('projects'),
    saves.list('kits'),
    saves.list('prices'),
    saves.list('priceLinks'),
  ]);
  const isSound =
    (noun: string, rules: typeof kitRules | typeof priceRules) =>
    (each: { name: string }) => {
      const { success } = rules.safeParse(each);
      if (!success) {
        watch.onLeftOut?.(`the ${noun} “${each.name}”`);
      }
      return success;
    };
  return pack(
    services,
    {
      name: `Tallyrod backup ${lightFormat(new Date(), 'yyyy-MM-dd')}`,
      projects,
      library: {
        settings: services.get(SETTINGS_BOOK).current,
        kits: kits.filter(isSound('kit', kitRules)),
        prices: prices.filter(isSound('price', priceRules)),
        priceLinks,
      },
    },
    watch,
  );
}
