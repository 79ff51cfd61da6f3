import { seedJobs, squareJob } from '../../../../test/support/builders';
import { MASONRY } from '../../../../test/support/everyRecord';
import { contentsOf } from '../../../../test/support/projectFiles';
import { filesOf } from '../../../shared/application/copyOfJob';
import { readJob } from '../../../shared/application/storedJobs';
import { Cancelled, StorageFullError } from '../../../shared/domain/errors';
import { added, updated } from '../../../shared/domain/job/changes';
import { packEverything, packProject } from '../application/saveProjectFile';
import { isProjectFile } from '../domain/format';
import { newDevice, usedDevice } from './device';

type Office = Awaited<ReturnType<typeof usedDevice>>;

const fileFrom = async ({ files, services, job }: Office) =>
  files.read(await packProject(services, job.project.id));

/** Each id becomes its order of appearance, so that copies compare equal only if they are linked alike. */
function withoutIds(value: unknown): unknown {
  const seen: string[] = [];
  return JSON.parse(
    JSON.stringify(value).replace(
      /[\da-f]{8}-[\da-f-]{27}/g,
      id => `#${seen.includes(id) ? seen.indexOf(id) : seen.push(id) - 1}`,
    ),
  );
}

test('a project reaches another device with its records, total, plans and own trade', async () => {
  const [office, phone] = [await usedDevice(), await newDevice()];
  const { projects, settings } = await phone.open(await fileFrom(office));
  const sent = await readJob(office.saves, office.job.project.id);
  const arrived = await readJob(phone.saves, projects[0].id);

  expect(sent.project.total).toBeGreaterThan(0);
  expect(withoutIds(arrived)).toEqual(
    withoutIds(
      JSON.parse(JSON.stringify(sent).replaceAll('"open sesame"', 'null')),
    ),
  );
  expect(
    await Promise.all(filesOf(arrived).map(path => phone.files.readText(path))),
  ).toEqual(filesOf(sent));
  expect(phone.files.paths).toEqual(filesOf(arrived).sort());
  expect(phone.trades.all).toContainEqual(MASONRY);
  expect([settings, await phone.records.list('prices')]).toEqual([null, []]);
});

test('the file has a safe name and no password, and no working files stay', async () => {
  const { files, services, job } = await usedDevice();
  const path = await packProject(services, job.project.id);
  expect(path).toMatch(/\/Łódź Unit 3 4 2\.tallyrod$/);
  expect(isProjectFile({ name: path })).toBe(true);
  expect(JSON.stringify(contentsOf(await files.read(path)))).not.toContain(
    'sesame',
  );
  expect(await files.list('scratch')).toEqual([]);
});

test('a project that is already there comes in as a copy, and is left as it is', async () => {
  const office = await usedDevice();
  const file = await fileFrom(office);
  const before = await readJob(office.saves, office.job.project.id);
  await office.open(file);
  await office.open(file);
  expect(
    (await office.records.list('projects')).map(({ name }) =>
      name.replace(before.project.name, ''),
    ),
  ).toEqual(['', ' (copy)', ' (copy 2)']);
  expect(await readJob(office.saves, office.job.project.id)).toEqual(before);
});

test("a trade of the same name takes the file's items and labour rate", async () => {
  const phone = await newDevice();
  phone.trades.put({ ...MASONRY, id: 'mine', name: 'masonry' });
  const { projects } = await phone.open(await fileFrom(await usedDevice()));
  expect(projects[0].labourRates).toEqual({ mine: 62.5 });
  expect(
    (await phone.records.list('lineItems')).map(item => item.tradeId),
  ).toEqual(['flooring', 'mine']);
  expect(phone.trades.all).not.toContainEqual(MASONRY);
});

test('an edit that could not be saved is in the file', async () => {
  const office = await usedDevice();
  await office.desk.openProject(office.job.project.id);
  office.records.isFull = true;
  office.desk.edit('Price', [
    updated('lineItems', office.job.lineItems[0], { unitCost: 9 }),
  ]);
  expect(contentsOf(await fileFrom(office)).jobs[0].lineItems[0].unitCost).toBe(
    9,
  );
});

test('no file is handed over that would not open again', async () => {
  const { services, records, job, everything } = await usedDevice();
  await records.put('sheets', { ...job.sheets[0], widthPx: 0 });
  const before = await everything();
  const refusal = `“${job.project.name}” would not open again. It holds an impossible value, at sheets.0.widthPx.`;
  await expect(packProject(services, job.project.id)).rejects.toThrow(refusal);
  expect(await everything()).toEqual(before);
});

test('a backup goes on without what cannot be copied, and names it', async () => {
  const [office, phone] = [await usedDevice(), await newDevice()];
  const { services, records, files, job } = office;
  const [unsound, unreadable] = ['Loft', 'Porch'].map(name =>
    squareJob({ name }),
  );
  await seedJobs(records, unsound, unreadable);
  await records.put('sheets', { ...unsound.sheets[0], widthPx: 0 });
  const [price] = await records.list('prices');
  await records.put('prices', {
    ...price,
    id: 'bad',
    name: 'Nail',
    amount: -1,
  });
  const [list, read] = [records.list.bind(records), files.read.bind(files)];
  const fail = () => Promise.reject(new Error('I/O error'));
  records.list = (collection, id) =>
    id === unreadable.project.id ? fail() : list(collection, id);
  files.read = (path, range) =>
    path === job.sheets[0].sourceFile ? fail() : read(path, range);

  const leftOut: string[] = [];
  const backup = await packEverything(services, {
    onLeftOut: what => leftOut.push(what),
  });
  expect(leftOut.sort()).toEqual([
    `the plan “${job.sheets[0].fileName}” of “${job.project.name}”`,
    'the price “Nail”',
    'the project “Loft”',
    'the project “Porch”',
  ]);
  await phone.open(await files.read(backup));
  const { name, total } = (await records.get('projects', job.project.id))!;
  expect(await phone.records.list('projects')).toMatchObject([{ name, total }]);
  expect(await phone.records.list('prices')).toEqual([price]);
  // A project's own file may be made just before it is deleted, so it never goes without a plan that is there.
  await expect(packProject(services, job.project.id)).rejects.toThrow('I/O');
});

test('no edit can leave a cut-out or a follower that a file would refuse', async () => {
  const { desk, job } = await usedDevice();
  await desk.openProject(job.project.id);
  const other = { ...job.lineItems[0], id: 'other' };
  const cutOut = job.measurements.find(each => each.cutsOutOf)!;
  expect(() =>
    desk.edit('Paste', [
      added('lineItems', other),
      added('measurements', { ...cutOut, id: 'copy', lineItemId: other.id }),
    ]),
  ).toThrow('A cut-out needs an area of its own item');
  expect(() =>
    desk.edit('Follow', [
      updated('lineItems', job.lineItems[1], {
        follows: [{ itemId: 'deleted', takes: 'measured' }],
      }),
    ]),
  ).toThrow('cannot follow one that has been deleted');
});

test('a project whose plan has gone missing still travels, with its quantities', async () => {
  const [office, phone] = [await usedDevice(), await newDevice()];
  await office.files.remove('projects');
  await phone.open(await fileFrom(office));
  const [{ total }] = await office.records.list('projects');
  expect(await phone.records.list('projects')).toMatchObject([{ total }]);
  expect(await phone.records.list('sheets')).toMatchObject([
    { thumbnailUri: '' },
  ]);
});

test('a backup adds settings, kits and prices, and restoring it overwrites none that are there', async () => {
  const [office, phone] = [await usedDevice(), await newDevice()];
  const backup = await office.files.read(await packEverything(office.services));
  expect((await phone.open(backup)).settings).toEqual(
    (await office.records.list('settings'))[0],
  );
  for (const collection of ['kits', 'prices', 'priceLinks'] as const) {
    expect(await phone.records.list(collection)).toEqual(
      await office.records.list(collection),
    );
  }

  const dearer = { ...(await phone.records.list('prices'))[0], amount: 20 };
  await phone.records.put('prices', dearer);
  await phone.open(backup);
  expect(await phone.records.list('prices')).toEqual([dearer]);
});

test('saving or opening that is cancelled, or finds no room, leaves nothing', async () => {
  const [file, office] = [
    await fileFrom(await usedDevice()),
    await usedDevice(),
  ];
  const before = await office.everything();
  const cancelling = () => {
    const stop = new AbortController();
    return { signal: stop.signal, onProgress: () => stop.abort() };
  };
  await expect(packEverything(office.services, cancelling())).rejects.toThrow(
    Cancelled,
  );
  await expect(office.open(file, cancelling())).rejects.toThrow(Cancelled);
  office.records.failNextWrite();
  await expect(office.open(file)).rejects.toThrow(StorageFullError);
  office.files.isFull = true;
  await expect(office.open(file)).rejects.toThrow(StorageFullError);
  await expect(packEverything(office.services)).rejects.toThrow(
    StorageFullError,
  );
  expect(await office.everything()).toEqual(before);
});
