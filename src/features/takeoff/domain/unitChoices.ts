import type { LineItem } from '../../../shared/domain/entities';
import { kindOf } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import {
  ITEM_UNITS,
  plainUnit,
  unitOf,
  type Unit,
} from '../../../shared/domain/units/units';

/** Why an item must keep its kind, or null while it is free to change. */
export function kindLock(job: JobView, item: LineItem): string | null {
  if (job.measurementsOf(item.id).length > 0) {
    return 'it has measurements';
  }
  if (item.follows.length > 0) {
    return 'it follows another item';
  }
  return item.steps.length > 0 ? 'it has a conversion' : null;
}

/** The units that an item can be priced in as it stands: the project's plain ones, then its others, then the other system's. */
export function unitChoices(job: JobView, item: LineItem): Unit[] {
  const system = job.project.unitSystem;
  const line = job.line(item.id);
  const reached = unitOf(
    (line?.conversions.at(-1) ?? line?.source ?? item).unit,
  ).dimension;
  const isLocked = kindLock(job, item) !== null;
  const rank = (unit: Unit) =>
    unit.code === plainUnit(unit.dimension, system)
      ? 0
      : (unit.system ?? system) === system
        ? 1
        : 2;
  const offered = ITEM_UNITS.filter(({ dimension }) =>
    isLocked ? dimension === reached : kindOf(dimension),
  );
  return [...new Set([...offered, unitOf(item.unit)])].sort(
    (a, b) => rank(a) - rank(b),
  );
}
