import { startUp } from '../../../app/bootstrap/startUp';
import { outsideFile } from '../../../../test/standins/MemoryFiles';
import { standInPorts } from '../../../../test/standins/standInPorts';
import { pdfOf, savedWay, wallError } from '../../../../test/support/planFiles';
import { DESK } from '../../../shared/application/Desk';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { LockedPlanError } from '../../../shared/application/ports/PlanRenderer';
import { Cancelled, explainFailure } from '../../../shared/domain/errors';
import { importPlans } from '../application/importPlans';
import type { Attendant } from '../application/PlanIntake';
import { renameSheet } from '../application/sheetEdits';
import { SHEET_FINISHER } from '../application/SheetFinisher';

const picked = (name: string) => outsideFile(name, savedWay(name));

async function device(ports = standInPorts()) {
  const services = await startUp(ports);
  const finisher = services.get(SHEET_FINISHER);
  return {
    ports,
    services,
    desk: services.get(DESK),
    bringIn: (
      files: OutsideFile[],
      attendant: Partial<Attendant> = {},
      projectId: string | null = null,
    ) =>
      importPlans(services, files, projectId, {
        signal: new AbortController().signal,
        report() {},
        askPassword: async () => 'bidset',
        ...attendant,
      }),
    finished: () =>
      new Promise<void>(resolve => {
        finisher.subscribe(() => finisher.unfinished.length === 0 && resolve());
        finisher.resume();
      }),
    async expectNothingLeft() {
      expect(ports.files.paths).toEqual([]);
      expect(await ports.records.list('projects')).toEqual([]);
    },
  };
}

test.each([
  ['plain.pdf', 2448, 1584],
  ['rotate-90.pdf', 2448, 1584],
  ['rotate-270.pdf', 2448, 1584],
  ['cropped.pdf', 2448, 1584],
  ['centred-origin.pdf', 2448, 1584],
  ['locked-for-editing.pdf', 2448, 1584],
  ['Peña Res. 100% CD #2.PDF', 2448, 1584],
  ['user-unit-2.pdf', 2448, 1584],
  ['embedded-scale.pdf', 2448, 1584],
  ['needs-password.pdf', 2448, 1584],
  ['half-size-print.pdf', 1224, 792],
  ['plain.png', 2550, 1650],
  ['transparent.png', 2550, 1650],
  ['cmyk.jpg', 2550, 1650],
  ['white-on-blue.jpg', 2550, 1650],
  ['exif-turned.jpg', 2550, 1650],
  ['over-6000-px.png', 6000, 3883],
])(
  '%s is an upright, unscaled sheet of %i × %i px',
  async (name, widthPx, heightPx) => {
    const { bringIn, finished, desk, services, ports } = await device();
    await bringIn([picked(name)]);
    await finished();
    const [sheet] = desk.job.sheets;
    const stem = name.slice(0, -4);
    expect(desk.job.project.name).toBe(stem);
    expect(sheet).toMatchObject({
      widthPx,
      heightPx,
      scaleUnitsPerPx: null,
      name: /pdf$/i.test(name) ? 'A-101 Floor Plan' : stem,
    });
    expect(await services.get(PLAN_SHELF).use(sheet, wallError)).toBeLessThan(
      0.002,
    );
    expect(ports.files.paths).toEqual([sheet.sourceFile, sheet.thumbnailUri]);
  },
);

test('each page of a set is a sheet of its own size', async () => {
  const { sheets } = await (
    await device()
  ).bringIn([picked('three-mixed-pages.pdf')]);
  expect(
    sheets.map(sheet => [sheet.name, sheet.widthPx, sheet.heightPx]),
  ).toEqual([
    ['three-mixed-pages, page 1', 2448, 1584],
    ['three-mixed-pages, page 2', 2448, 1584],
    ['three-mixed-pages, page 3', 1224, 792],
  ]);
});

test('two files of one name stay apart, and one Undo takes both away', async () => {
  const { bringIn, finished, desk } = await device();
  await bringIn([picked('plain.png')]);
  await bringIn(
    ['plain.pdf', 'half-size-print.pdf'].map(name =>
      outsideFile('plan.pdf', savedWay(name)),
    ),
    {},
    desk.projectId,
  );
  await finished();
  expect(desk.job.sheets.map(sheet => sheet.widthPx)).toEqual([
    2550, 2448, 1224,
  ]);
  desk.undo();
  expect(desk.job.sheets).toHaveLength(1);
});

describe('nothing is left behind by', () => {
  const unreadable = "This file couldn't be opened";
  test.each<[string, () => OutsideFile | Promise<OutsideFile>, string]>([
    ['a file cut short', () => picked('broken-cut-short.pdf'), unreadable],
    ['an empty file', () => picked('broken-empty.pdf'), unreadable],
    ['a login page', () => picked('broken-login-page.pdf'), unreadable],
    [
      'too large a file',
      () => ({ ...picked('plain.pdf'), size: 1e9 + 1 }),
      'over 1000 MB',
    ],
    [
      'too many pages',
      async () => outsideFile('set.pdf', await (await pdfOf(2001)).save()),
      'has 2001 pages',
    ],
  ])('%s', async (_, make, message) => {
    const { bringIn, expectNothingLeft } = await device();
    const { failures } = await bringIn([await make()]);
    expect(explainFailure(failures[0].error)).toContain(message);
    await expectNothingLeft();
  });

  test('a disk that fills up half way', async () => {
    const { bringIn, expectNothingLeft, ports } = await device();
    const { failures } = await bringIn([picked('cmyk.jpg')], {
      report: (_, fraction) => (ports.files.isFull = fraction > 0.5),
    });
    expect(explainFailure(failures[0].error)).toContain('Storage is full');
    await expectNothingLeft();
  });

  test('a password that the device cannot use', async () => {
    const { bringIn, expectNothingLeft, ports } = await device();
    jest
      .spyOn(ports.renderer, 'open')
      .mockRejectedValue(new LockedPlanError(false));
    const { failures } = await bringIn([picked('needs-password.pdf')]);
    expect(explainFailure(failures[0].error)).toContain('password-protected');
    await expectNothingLeft();
  });

  test('a password that the user does not have', async () => {
    const { bringIn, expectNothingLeft } = await device();
    expect(
      await bringIn([picked('needs-password.pdf')], {
        askPassword: async () => null,
      }),
    ).toEqual({ sheets: [], failures: [] });
    await expectNothingLeft();
  });

  test('a cancel during the second file', async () => {
    const { bringIn, expectNothingLeft } = await device();
    const work = new AbortController();
    await expect(
      bringIn([picked('plain.pdf'), picked('cropped.pdf')], {
        signal: work.signal,
        report: (_, fraction) => fraction > 0.5 && work.abort(),
      }),
    ).rejects.toBeInstanceOf(Cancelled);
    await expectNothingLeft();
  });
});

test('pages with one title block can be told apart', async () => {
  const { bringIn, finished, desk } = await device();
  await bringIn([picked('three-mixed-pages.pdf')]);
  await finished();
  const names = desk.job.sheets.map(({ name }) => name);
  expect([...new Set(names)]).toEqual(
    Array(3).fill(expect.stringMatching(/^A-101 Floor Plan( \(page \d\))?$/)),
  );
});

test('a name typed before the title block is read stays', async () => {
  const { bringIn, finished, desk } = await device();
  const { sheets } = await bringIn([picked('three-mixed-pages.pdf')]);
  desk.edit('Rename', renameSheet(desk.job, sheets[2].id, 'Ground floor'));
  await finished();
  expect(desk.job.sheets[2]).toMatchObject({
    name: 'Ground floor',
    searchText: expect.stringMatching(/kitchen/i),
  });
});

test('thumbnails left undone carry on after a restart', async () => {
  const first = await device();
  const { sheets } = await first.bringIn([picked('three-mixed-pages.pdf')]);
  first.desk.close();
  const { desk, finished, ports } = await device(first.ports);
  await desk.openProject(sheets[0].projectId);
  const { updatedAt } = desk.job.project;
  expect(desk.job.sheets[2].thumbnailUri).toBe('');
  await finished();
  expect(ports.files.paths).toEqual(
    expect.arrayContaining(desk.job.sheets.map(sheet => sheet.thumbnailUri)),
  );
  expect([desk.lastStep, desk.job.project.updatedAt]).toEqual([
    undefined,
    updatedAt,
  ]);
});
