import { act } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { readJob } from '../../../shared/application/storedJobs';
import { BUILT_IN_TRADES, PX_PER_POINT } from '../../../shared/domain/entities';
import { StorageFullError } from '../../../shared/domain/errors';
import { Job } from '../../../shared/domain/job/Job';
import { isUnpriced } from '../../../shared/domain/quantities/Line';
import { DEMO } from '..';

async function openDemo() {
  const { services, ports } = await renderApp();
  const { projectId } = await act(() => services.get(DEMO).create());
  return {
    ports,
    job: new Job(await readJob(services.get(SAVE_QUEUE), projectId)),
  };
}

test('the demo is measured and priced in every trade, with one price left to give', async () => {
  const { job } = await openDemo();
  expect(job.project).toMatchObject({
    isDemo: true,
    total: job.bid.total,
    sheetCount: 4,
  });
  expect(
    BUILT_IN_TRADES.filter(({ id }) => !job.costs.byTrade.get(id)),
  ).toEqual([]);
  expect(
    job.lines
      .filter(line => line.quantity === 0 || line.problems.length > 0)
      .map(line => line.item.name),
  ).toEqual([]);
  expect(job.items.filter(isUnpriced).map(item => item.name)).toEqual([
    '50 gal water heater',
  ]);

  const measured = (id: string) =>
    job.lines.find(line => line.item.kitItemId === id)?.measured;
  expect(measured('slab-on-grade.mesh')).toBe(40 * 26);
  expect(measured('shingle-roof.roof')).toBeCloseTo(
    42 * 28 * Math.hypot(1, 0.5),
  );
  // 132 LF × 8 ft, less two doors of 20 SF and 114 SF of windows.
  expect(measured('exterior-wall.wall')).toBe(902);
  // Two rooms of 5 × 10 ft, less doors of 30 and 32 in.
  expect(measured('tile-floor.base')).toBeCloseTo(60 - 62 / 12);
});

test('each sheet is its page of the bundled plan, calibrated and with a thumbnail', async () => {
  const { job, ports } = await openDemo();
  const plan = await ports.renderer.open(job.sheets[0].sourceFile);
  for (const sheet of job.sheets) {
    const words = (await plan.readText(sheet.pageIndex)).map(({ text }) =>
      text.trim(),
    );
    expect(words).toEqual(
      expect.arrayContaining([
        sheet.name.split(' ')[0],
        `40'-0"`,
        `SCALE: 1/4" = 1'-0"`,
      ]),
    );
    expect((await plan.pageSize(sheet.pageIndex)).width * PX_PER_POINT).toBe(
      sheet.widthPx,
    );
    // A quarter of an inch is 18 points.
    expect(sheet).toMatchObject({
      scaleUnitsPerPx: 1 / (18 * PX_PER_POINT),
      scaleChecked: true,
    });
    expect(ports.files.paths).toContain(sheet.thumbnailUri);
  }
});

test.each(['files', 'records'] as const)(
  'a demo that finds no room for its %s leaves nothing behind',
  async store => {
    const { services, ports } = await renderApp();
    ports[store].isFull = true;
    await act(() =>
      expect(services.get(DEMO).create()).rejects.toThrow(StorageFullError),
    );
    expect(ports.files.paths).toEqual([]);
    expect(await services.get(SAVE_QUEUE).list('projects')).toEqual([]);
  },
);
