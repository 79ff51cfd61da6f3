import type { LineItem, Measurement, Project, Sheet } from '../entities';
import { LIMITS } from '../limits';
import type { Change } from './changes';
import type { JobView } from './Job';

const isPercent = (value: number) => value >= 0 && value <= 100;
const isRepeats = (value: number) => Number.isInteger(value) && value >= 1;
const REPEATS_RULE = 'Repeats must be a whole number, 1 or more.';

/** Whether an item follows another, directly or through others. */
export function followsItem(
  job: JobView,
  itemId: string,
  leaderId: string,
): boolean {
  const leaders = new Set(
    job.item(itemId)?.follows.map(follow => follow.itemId),
  );
  // A Set's loop also visits what is added during it.
  leaders.forEach(id =>
    job.item(id)?.follows.forEach(follow => leaders.add(follow.itemId)),
  );
  return leaders.has(leaderId);
}

function projectFault({
  contingencyPct,
  overheadPct,
  profitPct,
  tax,
}: Project) {
  return (
    ![contingencyPct, overheadPct, profitPct, tax?.pct ?? 0].every(isPercent) &&
    'A percentage must be from 0 to 100.'
  );
}

function sheetFault({ scaleUnitsPerPx: scale, repeats }: Sheet) {
  return (
    (scale !== null &&
      !(scale > 0 && scale < Infinity) &&
      'A scale must be greater than 0.') ||
    (!isRepeats(repeats) && REPEATS_RULE)
  );
}

function itemFault(job: JobView, item: LineItem) {
  return (
    (!isPercent(item.wastePct) && 'Waste must be from 0 to 100%.') ||
    (item.unitCost !== null &&
      !(item.unitCost >= 0 && item.unitCost < Infinity) &&
      'A unit cost must be 0 or more.') ||
    (job.measurementsOf(item.id).some(({ kind }) => kind !== item.kind) &&
      'An item cannot change kind while it has measurements.') ||
    (item.follows.some(({ itemId }) => !job.item(itemId)) &&
      'An item cannot follow one that has been deleted.') ||
    (followsItem(job, item.id, item.id) &&
      'Items cannot follow each other in a circle.')
  );
}

function measurementFault(
  job: JobView,
  { lineItemId, sheetId, kind, points, repeats, cutsOutOf }: Measurement,
) {
  const area = cutsOutOf === null ? undefined : job.measurement(cutsOutOf);
  return (
    (job.item(lineItemId)?.kind !== kind &&
      `This measurement needs an item that is measured by ${kind}.`) ||
    (sheetId !== null &&
      !job.sheet(sheetId) &&
      'That sheet has been deleted.') ||
    (cutsOutOf !== null &&
      (area?.lineItemId !== lineItemId || area.cutsOutOf !== null) &&
      'A cut-out needs an area of its own item to cut.') ||
    (points.length > LIMITS.pointsInShape &&
      `A shape can have up to ${LIMITS.pointsInShape} points. Finish this one and start another.`) ||
    (!points.every(([x, y]) => Number.isFinite(x + y)) &&
      'That point is not on the sheet.') ||
    (!isRepeats(repeats) && REPEATS_RULE)
  );
}

/** The rule that a record breaks now that a change is made, if any. Fields refuse these first; this keeps them out of storage. */
export function faultAfter(
  job: JobView,
  { collection, id }: Pick<Change, 'collection' | 'id'>,
): string | false {
  const orphans = 'Its measurements must be deleted with it.';
  switch (collection) {
    case 'projects':
      return projectFault(job.project);
    case 'sheets': {
      const sheet = job.sheet(id);
      return sheet
        ? sheetFault(sheet)
        : job.measurementsOn(id).length > 0 && orphans;
    }
    case 'lineItems': {
      const item = job.item(id);
      return item
        ? itemFault(job, item)
        : job.measurementsOf(id).length > 0 && orphans;
    }
    case 'measurements': {
      const measurement = job.measurement(id);
      return measurement ? measurementFault(job, measurement) : false;
    }
  }
}
