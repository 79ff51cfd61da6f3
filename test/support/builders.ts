import {
  toPut,
  type RecordStore,
} from '../../src/shared/application/ports/RecordStore';
import { writesForJob } from '../../src/shared/application/storedJobs';
import {
  BUILT_IN_TRADES,
  firstSettings,
  newLineItem,
  newMeasurement,
  newProject,
  newSheet,
  type LineItem,
  type Measurement,
  type Project,
  type Sheet,
} from '../../src/shared/domain/entities';
import type { SheetPoint } from '../../src/shared/domain/geometry/points';
import type { JobContents } from '../../src/shared/domain/job/Job';

export const SETTINGS = firstSettings({
  unitSystem: 'imperial',
  currency: 'USD',
  paper: 'letter',
});

/** 100 × 100 px: 25 SF on Sheet S. */
export const SQUARE: readonly SheetPoint[] = [
  [0, 0],
  [100, 0],
  [100, 100],
  [0, 100],
];

export const aProject = (fields: Partial<Project> = {}): Project =>
  newProject(SETTINGS, { name: 'Maple Street', ...fields });

/** Sheet S: 200 px is 10 ft. */
export function sheetS(project: Project, fields: Partial<Sheet> = {}): Sheet {
  return newSheet({
    projectId: project.id,
    name: 'Sheet S',
    sortOrder: 0,
    sourceFile: `projects/${project.id}/plan`,
    sourceType: 'pdf',
    pageIndex: 0,
    widthPx: 1584,
    heightPx: 1224,
    fileName: 'plan.pdf',
    password: null,
    scaleUnitsPerPx: 10 / 200,
    scaleUnit: 'ft',
    calibrationPoints: [
      [0, 0],
      [200, 0],
    ],
    scaleChecked: true,
    ...fields,
  });
}

/** Spread into `sheetS` for a sheet with no scale. */
export const UNSCALED = {
  scaleUnitsPerPx: null,
  scaleUnit: null,
  calibrationPoints: null,
  scaleChecked: false,
};

let itemsMade = 0;

/** An area with no waste and no price, unless `fields` say otherwise. */
export const anItem = (
  project: Project,
  fields: Partial<LineItem> = {},
): LineItem =>
  newLineItem(
    { project, nextItemOrder: itemsMade++ },
    { wastePct: 0 },
    { name: 'Flooring', kind: 'area', ...fields },
  );

export const drawn = (
  item: LineItem,
  sheet: Sheet,
  shape: readonly SheetPoint[],
  fields: Partial<Measurement> = {},
): Measurement =>
  newMeasurement(item, { sheetId: sheet.id, points: shape, ...fields });

/** The Square on Sheet S, as "Flooring" at 2.00 a square foot. */
export function squareJob(fields: Partial<Project> = {}): JobContents {
  const project = aProject(fields);
  const sheet = sheetS(project);
  const item = anItem(project, { tradeId: 'flooring', unitCost: 2 });
  return {
    project,
    sheets: [sheet],
    lineItems: [item],
    measurements: [drawn(item, sheet, SQUARE)],
  };
}

export type SeedJob = Pick<JobContents, 'project'> & Partial<JobContents>;

/** Stores jobs as if the app had made them on an earlier day. */
export const seedJobs = (
  records: RecordStore,
  ...jobs: SeedJob[]
): Promise<void> =>
  records.batch([
    ...BUILT_IN_TRADES.map(trade => toPut('trades', trade)),
    ...jobs.flatMap(job =>
      writesForJob({ sheets: [], lineItems: [], measurements: [], ...job }),
    ),
  ]);
