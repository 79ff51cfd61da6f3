import { updated, type ChangeSet } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { inAnotherUnit } from '../../../shared/domain/pricing/unitCost';
import {
  unitInSystem,
  type UnitSystem,
} from '../../../shared/domain/units/units';

/** Quantities and prices convert together, so every cost holds. */
export function switchUnitSystem(
  job: JobView,
  unitSystem: UnitSystem,
): ChangeSet {
  return [
    updated('projects', job.project, { unitSystem }),
    ...job.items.flatMap(item => {
      const unit = unitInSystem(item.unit, unitSystem);
      return unit === item.unit
        ? []
        : [updated('lineItems', item, inAnotherUnit(item, unit))];
    }),
  ];
}

/** Converts nothing. The kits' rate was for the old currency, so it is asked again. */
export function switchCurrency(
  { project }: JobView,
  currency: string,
): ChangeSet {
  return currency === project.currency
    ? []
    : [updated('projects', project, { currency, kitRate: null })];
}
