import Database from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { nodeSqlite } from '../../../../test/standins/nodeSqlite';
import { contentsOf } from '../../../../test/support/projectFiles';
import { filesOf } from '../../../shared/application/copyOfJob';
import type { Collection } from '../../../shared/application/ports/RecordStore';
import { SaveQueue } from '../../../shared/application/SaveQueue';
import { readJob } from '../../../shared/application/storedJobs';
import { Job } from '../../../shared/domain/job/Job';
import { openRecords } from '../../../shared/infrastructure/records/SqlRecords';
import { portable } from '../domain/format';
import { newDevice } from './device';

// Format version 1 made these files, and users hold others like them. Never make them again: write a migration.
const frozen = (name: string) => readFileSync(`test/fixtures/format-1/${name}`);
const RECORDS = JSON.parse(frozen('records.json').toString());

/** A file's records come in under new ids. Their links show in the total, which is worked out again. */
const idsBlanked = (value: object): object =>
  JSON.parse(JSON.stringify(value).replace(/[\da-f]{8}-[\da-f-]{27}/g, 'id'));

test('a version 1 database opens with every record, and its bids still add up', async () => {
  const records = await openRecords(
    nodeSqlite(new Database(frozen('database.sqlite'))),
  );
  for (const collection of Object.keys(RECORDS)) {
    expect(await records.list(collection as Collection)).toMatchObject(
      RECORDS[collection],
    );
  }
  for (const { id, total } of RECORDS.projects) {
    expect(new Job(await readJob(new SaveQueue(records), id)).bid.total).toBe(
      total,
    );
  }
});

test('a version 1 project file opens with every project, plan, kit and price', async () => {
  const device = await newDevice();
  const file = new Uint8Array(frozen('backup.tallyrod'));
  const { projects, settings } = await device.open(file);
  const jobs = await Promise.all(
    projects.map(({ id }) => readJob(device.saves, id)),
  );

  expect(jobs).toHaveLength(RECORDS.projects.length);
  expect(idsBlanked(jobs.map(portable))).toMatchObject(
    idsBlanked(contentsOf(file).jobs),
  );
  expect(device.files.paths).toEqual(jobs.flatMap(filesOf).sort());
  expect([settings]).toMatchObject(RECORDS.settings);
  for (const collection of [
    'kits',
    'prices',
    'priceLinks',
    'trades',
  ] as const) {
    expect(await device.records.list(collection)).toMatchObject(
      RECORDS[collection],
    );
  }
});
