import Database from 'better-sqlite3';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import migrations from '../../../../../drizzle/migrations.json';
import { nodeSqlite } from '../../../../../test/standins/nodeSqlite';
import { everyRecord } from '../../../../../test/support/everyRecord';
import { largeJob } from '../../../../../test/support/largeJob';
import { allRecords } from '../../../../../test/support/openDesk';
import { writesForJob } from '../../../application/storedJobs';
import { StorageFullError } from '../../../domain/errors';
import { bringUpToDate } from '../bringUpToDate';
import { openRecords } from '../SqlRecords';

async function inUse() {
  const db = new Database(':memory:');
  const driver = nodeSqlite(db);
  const records = await openRecords(driver);
  await records.batch(everyRecord());
  const bytes = db.serialize();
  return { driver, records, isUntouched: () => db.serialize().equals(bytes) };
}

test('the bundled migrations are the generated ones', () => {
  const generated = readMigrationFiles({ migrationsFolder: 'drizzle' });
  expect(migrations).toEqual(
    generated.map(({ sql }) => sql.map(statement => statement.trim())),
  );
});

test('opening again changes nothing', async () => {
  const { driver, isUntouched } = await inUse();
  await openRecords(driver);
  expect(isUntouched()).toBe(true);
});

test('data from a newer version is refused untouched', async () => {
  const { driver, isUntouched } = await inUse();
  await expect(bringUpToDate(driver, migrations.slice(0, -1))).rejects.toThrow(
    'newer version of Tallyrod',
  );
  expect(isUntouched()).toBe(true);
});

test.each([
  [
    'fails in its second step',
    [['DELETE FROM prices'], ['DROP TABLE kits', 'DROP TABLE no_such_table']],
  ],
  ['would leave orphans', [['DELETE FROM sheets']]],
])('an update that %s leaves the old data as it was', async (_, steps) => {
  const { driver, isUntouched } = await inUse();
  await expect(
    bringUpToDate(driver, [...migrations, ...steps]),
  ).rejects.toThrow();
  expect(isUntouched()).toBe(true);
});

test("a rebuild of a parent table, in drizzle-kit's form, keeps every child row", async () => {
  const { driver, records } = await inUse();
  const before = await allRecords(records);
  const [[create]] = await driver.query(
    "SELECT sql FROM sqlite_schema WHERE name = 'projects'",
  );
  await bringUpToDate(driver, [
    ...migrations,
    [
      'PRAGMA foreign_keys=OFF;',
      String(create).replace('projects', '__new_projects'),
      'INSERT INTO `__new_projects` SELECT * FROM `projects`;',
      'DROP TABLE `projects`;',
      'ALTER TABLE `__new_projects` RENAME TO `projects`;',
      'PRAGMA foreign_keys=ON;',
    ],
  ]);
  expect(await allRecords(records)).toEqual(before);
  const [project] = await records.list('projects');
  await expect(records.remove('projects', project.id)).rejects.toThrow(
    'FOREIGN KEY',
  );
});

test('a batch that fills the database is refused whole', async () => {
  const { driver, records, isUntouched } = await inUse();
  await driver.query('PRAGMA max_page_count = 50');
  await expect(
    records.batch(writesForJob(largeJob({ shapes: 1000 }))),
  ).rejects.toThrow(StorageFullError);
  expect(isUntouched()).toBe(true);
});
