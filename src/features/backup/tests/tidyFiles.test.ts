import { allRecords } from '../../../../test/support/openDesk';
import { toRemove } from '../../../shared/application/ports/RecordStore';
import { filesOf } from '../../../shared/application/copyOfJob';
import { removeSheets } from '../../../shared/domain/job/removals';
import { tidyFiles } from '../application/tidyFiles';
import { usedDevice } from './device';

async function setUp() {
  const device = await usedDevice();
  const { desk, job, services } = device;
  return {
    ...device,
    wanted: filesOf(job).sort(),
    tidy: async () => (await tidyFiles(services)).done,
    async deleteSheet() {
      await desk.openProject(job.project.id);
      desk.edit('Delete sheet', removeSheets(desk.job, [job.sheets[0].id]));
    },
  };
}

test('working files and half-done imports go; plans, superseded ones and thumbnails stay', async () => {
  const { files, job, wanted, tidy } = await setUp();
  for (const path of [
    'scratch/a/b',
    'exports/a/bid.pdf',
    'projects/never-saved/plan',
    `projects/${job.project.id}/half`,
  ]) {
    await files.writeText(path, 'left behind');
  }
  await tidy();
  expect(files.paths).toEqual(wanted);
});

test('a plan goes with its last sheet, once Undo can no longer want it', async () => {
  const { files, desk, wanted, tidy, deleteSheet } = await setUp();
  await deleteSheet();
  await tidy();
  expect(files.paths).toEqual(wanted);
  desk.close();
  await tidy();
  expect(files.paths).toEqual([]);
});

test('no plan goes while a write is unsaved, or when records cannot be read', async () => {
  const { files, records, desk, saves, wanted, tidy, deleteSheet } =
    await setUp();
  records.isFull = true;
  await deleteSheet();
  desk.close();
  await tidy();
  records.isFull = false;
  await saves.retry();
  records.readFailure = new Error('unreadable');
  await tidy();
  expect(files.paths).toEqual(wanted);
});

test('no plan goes on the word of an empty database', async () => {
  const { files, records, wanted, tidy } = await setUp();
  await records.batch(
    (await allRecords(records)).flatMap(({ collection, all }) =>
      all.map(({ id }) => toRemove(collection, id)),
    ),
  );
  await tidy();
  expect(files.paths).toEqual(wanted);
});

test('an import that begins while tidying goes on is left alone', async () => {
  const { files, services } = await setUp();
  const { done } = await tidyFiles(services);
  await files.writeText('projects/being-imported/plan', 'new');
  await done;
  expect(files.paths).toContain('projects/being-imported/plan');
});
