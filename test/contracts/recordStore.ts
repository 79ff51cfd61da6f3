import { expect } from 'expect';
import {
  toPut,
  toRemove,
  type RecordStore,
} from '../../src/shared/application/ports/RecordStore';
import { writesForJob } from '../../src/shared/application/storedJobs';
import { BUILT_IN_TRADES } from '../../src/shared/domain/entities';
import {
  aProject,
  drawn,
  seedJobs,
  SQUARE,
  squareJob,
} from '../support/builders';
import { everyRecord } from '../support/everyRecord';
import type { Contract } from './Contract';

export const recordStoreContract: Contract<RecordStore> = {
  async 'starts empty, and takes an empty batch or the removal of nothing'(
    store,
  ) {
    await store.batch([]);
    await store.remove('projects', 'none');
    expect(await store.get('projects', 'none')).toBeNull();
    expect(await store.list('projects')).toEqual([]);
  },

  async 'gives back every field of every collection'(store) {
    const writes = everyRecord();
    await store.batch(writes);
    for (const { collection, id, record } of writes) {
      expect(await store.get(collection, id)).toEqual(record);
    }
  },

  async 'keeps numbers to the last bit, and text as typed'(store) {
    const names = [
      "'); DROP TABLE projects; --",
      'Łódź Кухня 🏠',
      '007',
      'null',
      '',
      'two\r\nlines',
      '1e3',
    ];
    const projects = [
      0.1 + 0.2,
      1 / 3,
      5e-324,
      1.7976931348623157e308,
      2 ** 53 + 2,
      1e12,
      0,
    ].map((total, index) =>
      aProject({
        name: names[index],
        total,
        kitRate: total,
        labourRates: { paint: total },
      }),
    );
    await store.batch(projects.map(project => toPut('projects', project)));
    expect(await store.list('projects')).toEqual(projects);
  },

  async "lists in id order, all records, one project's or the first few"(
    store,
  ) {
    const [first, second] = [squareJob(), squareJob()];
    await seedJobs(store, second, first);
    expect(await store.list('sheets')).toEqual([
      ...first.sheets,
      ...second.sheets,
    ]);
    expect(await store.list('sheets', second.project.id)).toEqual(
      second.sheets,
    );
    expect(await store.list('sheets', undefined, 1)).toEqual(first.sheets);
  },

  async 'puts over a parent and keeps its children'(store) {
    const job = squareJob();
    await seedJobs(store, job);
    await store.put('projects', { ...job.project, name: 'Renamed' });
    await store.put('sheets', { ...job.sheets[0], calibrationPoints: null });
    expect(await store.list('projects')).toMatchObject([{ name: 'Renamed' }]);
    expect(await store.list('sheets')).toMatchObject([
      { calibrationPoints: null },
    ]);
    expect(await store.list('measurements')).toHaveLength(1);
  },

  async 'refuses to remove a parent that has children'(store) {
    const job = squareJob();
    await seedJobs(store, job);
    await expect(store.remove('projects', job.project.id)).rejects.toThrow();
    await expect(store.remove('sheets', job.sheets[0].id)).rejects.toThrow();
    await expect(
      store.remove('lineItems', job.lineItems[0].id),
    ).rejects.toThrow();
    await expect(store.remove('trades', 'flooring')).rejects.toThrow();
    expect(await store.list('measurements')).toHaveLength(1);
  },

  async 'takes parents and children in any order'(store) {
    const writes = [
      ...BUILT_IN_TRADES.map(trade => toPut('trades', trade)),
      ...writesForJob(squareJob()),
    ];
    await store.batch([...writes].reverse());
    expect(await store.list('measurements')).toHaveLength(1);
    await store.batch(
      writes.map(({ collection, id }) => toRemove(collection, id)),
    );
    expect(await store.list('projects')).toEqual([]);
  },

  async 'lets the last write to a record win'(store) {
    const [kept, gone] = [aProject(), aProject()];
    await store.batch([
      toRemove('projects', kept.id),
      toPut('projects', gone),
      toPut('projects', { ...kept, name: 'Earlier' }),
      toPut('projects', kept),
      toRemove('projects', gone.id),
    ]);
    expect(await store.list('projects')).toEqual([kept]);
  },

  async 'keeps nothing of a batch that fails, and works afterwards'(store) {
    const { project, measurements } = squareJob();
    await expect(
      store.batch([
        toPut('projects', project),
        toPut('measurements', measurements[0]),
      ]),
    ).rejects.toThrow();
    expect(await store.list('projects')).toEqual([]);
    await store.put('projects', project);
    expect(await store.list('projects')).toEqual([project]);
  },

  async 'takes a batch with more values than one SQL statement can'(store) {
    const job = squareJob();
    const measurements = Array.from({ length: 2000 }, () =>
      drawn(job.lineItems[0], job.sheets[0], SQUARE),
    );
    await seedJobs(store, { ...job, measurements });
    expect(
      await store.get('measurements', measurements[1999].id),
    ).toMatchObject({ value: 25 });
  },
};
