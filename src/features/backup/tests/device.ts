import { MemoryArchiver } from '../../../../test/standins/MemoryArchiver';
import {
  MemoryFiles,
  outsideFile,
} from '../../../../test/standins/MemoryFiles';
import { MemoryRecords } from '../../../../test/standins/MemoryRecords';
import { SETTINGS } from '../../../../test/support/builders';
import {
  everyRecord,
  intricateJob,
} from '../../../../test/support/everyRecord';
import { allRecords, openDesk } from '../../../../test/support/openDesk';
import { filesOf } from '../../../shared/application/copyOfJob';
import { DESK } from '../../../shared/application/Desk';
import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import {
  SETTINGS_BOOK,
  SettingsBook,
} from '../../../shared/application/SettingsBook';
import type { Services } from '../../../shared/application/token';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import { ARCHIVER, type ArchiveWatch } from '../application/Archiver';
import { openProjectFile } from '../application/openProjectFile';

/** The services that backups use, on a device in memory. */
export async function newDevice(records = new MemoryRecords()) {
  const files = new MemoryFiles();
  const archiver = new MemoryArchiver(files);
  const app = await openDesk(records);
  const settings = new SettingsBook(app.saves, SETTINGS);
  await settings.load();
  const services = new Map<unknown, unknown>([
    [FILE_STORE, files],
    [ARCHIVER, archiver],
    [SAVE_QUEUE, app.saves],
    [TRADE_LIST, app.trades],
    [DESK, app.desk],
    [SETTINGS_BOOK, settings],
  ]) as Services;
  return {
    ...app,
    records,
    files,
    archiver,
    services,
    open: (bytes: Uint8Array, watch?: ArchiveWatch) =>
      openProjectFile(services, outsideFile('job.tallyrod', bytes), watch),
    everything: async () => [
      files.paths,
      await allRecords(records),
      app.trades.all,
    ],
  };
}

/** One with a job and something in every collection. Each file holds its own path. */
export async function usedDevice(job = intricateJob()) {
  const records = new MemoryRecords();
  await records.batch(everyRecord(job));
  const device = await newDevice(records);
  await Promise.all(
    filesOf(job).map(path => device.files.writeText(path, path)),
  );
  return { ...device, job };
}
