import type { LineItem, Settings } from '../../../shared/domain/entities';
import { kindOf } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import {
  inAnotherUnit,
  pricedAt,
} from '../../../shared/domain/pricing/unitCost';
import { figureLine } from '../../../shared/domain/quantities/figureLine';
import type { Line } from '../../../shared/domain/quantities/Line';
import {
  ITEM_UNITS,
  plainUnit,
  unitOf,
} from '../../../shared/domain/units/units';
import { unitsAlong } from '../domain/stepOffers';
import { kindLock } from '../domain/unitChoices';

/** The figures that an item would have, without changing the job. */
export const trialLine = (job: JobView, item: LineItem): Line =>
  figureLine(item, {
    system: job.project.unitSystem,
    measurementsOf: id => job.measurementsOf(id),
    sheet: id => job.sheet(id),
    leader: id => job.line(id),
  });

/** A price for one kind of thing says nothing about another, so it goes, and the item is flagged as unpriced. */
const unpricedIn = (item: LineItem, unit: string): LineItem => ({
  ...item,
  ...pricedAt(null),
  priceId: null,
  unit,
});

/** The item priced in another unit. In the same dimension its cost holds; in another it changes kind, if it is free to. */
export function withUnit(
  job: JobView,
  item: LineItem,
  unit: string,
  settings: Pick<Settings, 'wastePct'>,
): LineItem {
  const { dimension } = unitOf(unit);
  if (dimension === unitOf(item.unit).dimension) {
    return inAnotherUnit(item, unit);
  }
  const kind = kindLock(job, item)
    ? item.kind
    : (kindOf(dimension) ?? item.kind);
  const usualWaste = (of: LineItem['kind']) =>
    of === 'count' ? 0 : settings.wastePct;
  const wastePct =
    item.wastePct === usualWaste(item.kind) ? usualWaste(kind) : item.wastePct;
  return unpricedIn({ ...item, kind, wastePct }, unit);
}

/** The item with other steps or leaders, in the unit that they lead to. Steps that no longer fit are dropped. */
export function reshaped(
  job: JobView,
  item: LineItem,
  fields: Partial<Pick<LineItem, 'steps' | 'follows'>>,
): LineItem {
  const system = job.project.unitSystem;
  const unitsOf = (of: LineItem) =>
    unitsAlong(
      of.steps,
      trialLine(job, { ...of, steps: [] }).source.unit,
      system,
    );
  const wanted = { ...item, ...fields };
  const units = unitsOf(wanted);
  const next = {
    ...wanted,
    kind: kindOf(unitOf(units[0]).dimension) ?? item.kind,
    steps:
      units.length > wanted.steps.length
        ? wanted.steps
        : wanted.steps.slice(0, units.length - 1),
  };

  const reached = unitOf(units[units.length - 1]);
  const unit = ITEM_UNITS.includes(reached)
    ? reached.code
    : plainUnit(reached.dimension, system);
  if (reached.dimension !== unitOf(item.unit).dimension) {
    return unpricedIn(next, unit);
  }
  if (unit === item.unit || reached.code === unitsOf(item).at(-1)) {
    return next;
  }
  // Sheets, boxes and hours all count in ones, but are not the same thing.
  return reached.dimension === 'count'
    ? unpricedIn(next, unit)
    : inAnotherUnit(next, unit);
}
