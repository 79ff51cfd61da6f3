import { MemoryRecords } from '../../../../test/standins/MemoryRecords';
import { nodeSqlite } from '../../../../test/standins/nodeSqlite';
import {
  anItem,
  drawn,
  seedJobs,
  sheetS,
  SQUARE,
  squareJob,
  UNSCALED,
} from '../../../../test/support/builders';
import {
  everyRecord,
  intricateJob,
  MASONRY,
} from '../../../../test/support/everyRecord';
import { allRecords, openDesk } from '../../../../test/support/openDesk';
import { BUILT_IN_TRADES, GENERAL_TRADE } from '../../domain/entities';
import { StorageFullError } from '../../domain/errors';
import { added, updated } from '../../domain/job/changes';
import { removeItems } from '../../domain/job/removals';
import { openRecords } from '../../infrastructure/records/SqlRecords';
import { writesForJob } from '../storedJobs';

async function atWork() {
  const records = new MemoryRecords();
  const [job, other] = [squareJob(), squareJob({ name: 'Other' })];
  await seedJobs(records, job, other);
  const app = await openDesk(records, job.project.id);
  const [item] = job.lineItems;
  return {
    ...app,
    records,
    item,
    other,
    project: job.project,
    sheet: job.sheets[0],
    price: (unitCost: number) =>
      app.desk.edit('Price', [updated('lineItems', item, { unitCost })]),
    async afterRestart() {
      await app.settled();
      return (await openDesk(records, job.project.id)).desk.job;
    },
  };
}

describe('after a restart', () => {
  test('five reopenings leave every record byte for byte the same', async () => {
    const records = await openRecords(nodeSqlite());
    const job = intricateJob();
    await records.batch(everyRecord(job));
    const before = JSON.stringify(await allRecords(records));
    for (let time = 0; time < 5; time++) {
      const { desk, settled } = await openDesk(records, job.project.id);
      await desk.visit('sheet', job.sheets[0].id);
      await settled();
    }
    expect(JSON.stringify(await allRecords(records))).toBe(before);
  });

  test('a scale with nothing drawn is there, and markers give a sheet no scale', async () => {
    const { desk, project, afterRestart } = await atWork();
    const [calibrated, counted] = [
      sheetS(project, UNSCALED),
      sheetS(project, UNSCALED),
    ];
    const doors = anItem(project, { kind: 'count' });
    const markers = drawn(
      doors,
      counted,
      [1, 2, 3, 4, 5, 6, 7].map(x => [x, 0]),
    );
    desk.edit('Count', [
      added('sheets', calibrated),
      added('sheets', counted),
      added('lineItems', doors),
      added('measurements', markers),
    ]);
    desk.edit('Calibrate', [
      updated('sheets', calibrated, {
        scaleUnitsPerPx: 10 / 3,
        scaleUnit: 'ft',
      }),
    ]);
    const job = await afterRestart();
    expect(job.sheet(calibrated.id)?.scaleUnitsPerPx).toBe(10 / 3);
    expect(job.sheet(counted.id)?.scaleUnitsPerPx).toBeNull();
    expect(job.line(doors.id)?.quantity).toBe(7);
  });

  test('a shape finished just before switching sheets is on its own sheet', async () => {
    const { desk, project, item, afterRestart } = await atWork();
    const [a, b] = [sheetS(project), sheetS(project)];
    desk.edit('Import', [added('sheets', a), added('sheets', b)]);
    desk.edit('Measure', [added('measurements', drawn(item, a, SQUARE))]);
    await desk.visit('sheet', b.id);
    const job = await afterRestart();
    expect([a, b].map(({ id }) => job.measurementsOn(id).length)).toEqual([
      1, 0,
    ]);
  });

  test('an undone edit stays undone, in the total on Start too', async () => {
    const { desk, price, afterRestart } = await atWork();
    price(3);
    price(4);
    desk.undo();
    const job = await afterRestart();
    expect(job.items[0].unitCost).toBe(3);
    expect(job.project.total).toBe(job.bid.total);
  });
});

describe('on a full disk', () => {
  test('a write that could succeed does not overtake one that found no room', async () => {
    const { records, price, settled, saves, afterRestart } = await atWork();
    records.failNextWrite();
    price(3);
    await settled();
    expect(saves.state).toBe('full');
    price(4);
    expect((await afterRestart()).items[0].unitCost).toBe(4);
    expect(saves.state).toBe('saved');
  });

  test('edits stay through a visit to another project, and are saved once there is room', async () => {
    const {
      records,
      desk,
      saves,
      price,
      project,
      other,
      item,
      sheet,
      afterRestart,
    } = await atWork();
    records.isFull = true;
    price(3);
    desk.edit('Measure', [added('measurements', drawn(item, sheet, SQUARE))]);
    await desk.openProject(other.project.id);
    await desk.openProject(project.id);
    await saves.retry();
    expect([saves.state, desk.job.lines[0].extended]).toEqual(['full', 150]);
    expect((await saves.list('projects')).map(({ id }) => id)).toEqual([
      project.id,
      other.project.id,
    ]);

    records.isFull = false;
    await saves.retry();
    expect([saves.state, (await afterRestart()).lines[0].extended]).toEqual([
      'saved',
      150,
    ]);
  });

  test('deleting a project works, and its waiting edits do not bring it back', async () => {
    const { records, saves, price, project, other } = await atWork();
    records.isFull = true;
    price(3);
    await saves.removeProject(other.project.id);
    expect(saves.state).toBe('full');
    await saves.removeProject(project.id);
    records.isFull = false;
    await saves.retry();
    expect([saves.state, await records.list('projects')]).toEqual([
      'saved',
      [],
    ]);
  });

  test('work that must land whole is refused, and not tried again', async () => {
    const { records, saves } = await atWork();
    records.isFull = true;
    await expect(saves.saveOrFail(writesForJob(squareJob()))).rejects.toThrow(
      StorageFullError,
    );
    records.isFull = false;
    await saves.retry();
    expect(await saves.list('projects')).toHaveLength(2);
  });
});

describe('when a write fails for another reason', () => {
  test('later edits land, and a retry saves it with what depended on it', async () => {
    const { records, desk, saves, price, project, sheet, afterRestart } =
      await atWork();
    const tile = anItem(project, { unitCost: 10 });
    records.failNextWrite(new Error('busy'));
    desk.edit('Add', [added('lineItems', tile)]);
    desk.edit('Measure', [added('measurements', drawn(tile, sheet, SQUARE))]);
    price(3);
    expect((await afterRestart()).lines.map(line => line.extended)).toEqual([
      75,
    ]);
    expect(saves.state).toBe('failed');

    await saves.retry();
    const job = await afterRestart();
    expect(job.lines.map(line => line.extended)).toEqual([75, 250]);
    expect([saves.state, job.project.total]).toEqual(['saved', job.bid.total]);
  });

  test('a retry does not put an older copy over a newer', async () => {
    const { records, saves, price, afterRestart } = await atWork();
    records.failNextWrite(new Error('busy'));
    price(3);
    price(4);
    await saves.retry();
    expect((await afterRestart()).items[0].unitCost).toBe(4);
  });
});

describe('a load that fails', () => {
  test('rejects and writes nothing, for a project and at start-up', async () => {
    const { records, desk, project, other } = await atWork();
    const writes = records.writeCount;
    records.readFailure = new Error('unreadable');
    await expect(desk.openProject(other.project.id)).rejects.toThrow(
      'unreadable',
    );
    await expect(openDesk(records)).rejects.toThrow('unreadable');
    expect([desk.projectId, records.writeCount]).toEqual([project.id, writes]);
  });

  test('never lets an edit meant for that project into the one still open', async () => {
    const { desk, other } = await atWork();
    expect(() =>
      desk.edit('Add', [added('lineItems', anItem(other.project))]),
    ).toThrow('no longer open');
  });
});

test('an edit that breaks a rule changes nothing', async () => {
  const { desk, records, price, settled } = await atWork();
  const writes = records.writeCount;
  expect(() => price(-1)).toThrow('0 or more');
  await settled();
  expect([
    desk.job.lines[0].extended,
    desk.lastStep,
    records.writeCount,
  ]).toEqual([50, undefined, writes]);
});

describe('trades', () => {
  test('General, and one that any project uses, cannot be deleted', async () => {
    const { trades } = await atWork();
    await expect(trades.remove(GENERAL_TRADE)).rejects.toThrow(
      'cannot be deleted',
    );
    await expect(
      trades.remove(BUILT_IN_TRADES.find(({ id }) => id === 'flooring')!),
    ).rejects.toThrow('2 items use it');
  });

  test('a deleted built-in trade stays deleted', async () => {
    const { trades, records, settled } = await atWork();
    await trades.remove(BUILT_IN_TRADES[0]);
    await settled();
    expect((await openDesk(records)).trades.all).toEqual(
      BUILT_IN_TRADES.slice(1),
    );
  });

  test('Undo brings back the trade that its item needs', async () => {
    const { trades, desk, saves, records, project, afterRestart } =
      await atWork();
    const wall = anItem(project, { tradeId: MASONRY.id });
    trades.put(MASONRY);
    desk.edit('Add', [added('lineItems', wall)]);
    desk.edit('Delete', removeItems(desk.job, [wall.id]));
    await trades.remove(MASONRY);
    desk.undo();
    expect((await afterRestart()).item(wall.id)).toEqual(wall);
    expect([saves.state, await records.get('trades', MASONRY.id)]).toEqual([
      'saved',
      MASONRY,
    ]);
  });
});
