import {
  BUILT_IN_TRADES,
  type LineItem,
  type Measurement,
} from '../../../src/shared/domain/entities';
import type { SheetPoint } from '../../../src/shared/domain/geometry/points';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../src/shared/domain/job/changes';
import type { JobContents, JobView } from '../../../src/shared/domain/job/Job';
import {
  removeItems,
  removeMeasurements,
  removeSheets,
} from '../../../src/shared/domain/job/removals';
import { anItem, drawn, sheetS, UNSCALED } from '../../support/builders';
import type { Chance } from '../../support/seeded';

export function randomEdit(job: JobView, { below, oneOf }: Chance): ChangeSet {
  const { project } = job;
  const sheet = oneOf(job.sheets);
  const item = oneOf(job.items);
  const shape = item && oneOf(job.measurementsOf(item.id));
  const triangle = () =>
    [0, 1, 2].map((): SheetPoint => [below(15_000) / 10, below(12_000) / 10]);
  const addSheet = () => [
    added('sheets', sheetS(project, oneOf([{}, UNSCALED]))),
  ];
  const addItem = () => [
    added(
      'lineItems',
      anItem(project, {
        kind: oneOf(['area', 'length', 'count'] as const),
        unitCost: 2,
      }),
    ),
  ];
  const measure = () => [added('measurements', drawn(item, sheet, triangle()))];
  if (!sheet || !item || !shape) {
    return !sheet ? addSheet() : !item ? addItem() : measure();
  }
  return oneOf<() => ChangeSet>([
    measure,
    measure,
    measure,
    measure,
    job.sheets.length < 6 ? addSheet : () => removeSheets(job, [sheet.id]),
    job.items.length < 25 ? addItem : () => removeItems(job, [item.id]),
    () => removeMeasurements(job, [shape.id]),
    () => [updated('measurements', shape, { points: triangle() })],
    () => [updated('measurements', shape, { repeats: 1 + below(4) })],
    () => [
      updated('lineItems', item, {
        unitCost: below(9) === 0 ? null : below(90_000) / 1000,
      }),
    ],
    () => [
      updated('lineItems', item, {
        wastePct: below(30),
        tradeId: oneOf(BUILT_IN_TRADES).id,
      }),
    ],
    () => [
      updated('sheets', sheet, {
        scaleUnitsPerPx: (1 + below(90)) / 997,
        scaleUnit: oneOf(['ft', 'm'] as const),
      }),
    ],
    () => [updated('sheets', sheet, { repeats: 1 + below(3) })],
    () => [
      updated('projects', project, {
        [oneOf(['contingencyPct', 'overheadPct', 'profitPct'])]: below(25),
      }),
    ],
  ])();
}

/** The cost of such a job by school arithmetic, with none of the app's own. */
export function fromScratch({
  project,
  sheets,
  lineItems,
  measurements,
}: JobContents) {
  function sizeOf({
    kind,
    sheetId,
    repeats,
    points: [[ax, ay], [bx, by], [cx, cy]],
  }: Measurement) {
    const sheet = sheets.find(({ id }) => id === sheetId)!;
    const feet =
      (sheet.scaleUnitsPerPx ?? 0) / (sheet.scaleUnit === 'm' ? 0.3048 : 1);
    const size = {
      count: 3,
      length:
        (Math.hypot(bx - ax, by - ay) + Math.hypot(cx - bx, cy - by)) * feet,
      area:
        (Math.abs((bx - ax) * (cy - ay) - (cx - ax) * (by - ay)) / 2) *
        feet ** 2,
    }[kind];
    return size * repeats * sheet.repeats;
  }
  function costOf(item: LineItem) {
    const measured = measurements.reduce(
      (sum, each) => sum + (each.lineItemId === item.id ? sizeOf(each) : 0),
      0,
    );
    const quantity = (measured * (100 + item.wastePct)) / 100;
    return (
      (item.kind === 'count' ? Math.ceil(quantity) : quantity) *
      (item.unitCost ?? 0)
    );
  }
  const subtotal = lineItems.reduce((sum, item) => sum + costOf(item), 0);
  const total = [
    project.contingencyPct,
    project.overheadPct,
    project.profitPct,
  ].reduce((sum, pct) => sum * (1 + pct / 100), subtotal);
  return { subtotal, total };
}
