import {
  newLineItem,
  newMeasurement,
  type LineItem,
  type Trade,
} from '../../../shared/domain/entities';
import {
  added,
  removed,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { removeItems } from '../../../shared/domain/job/removals';
import { roundTo } from '../../../shared/domain/numbers/decimal';
import { pricedAt } from '../../../shared/domain/pricing/unitCost';
import {
  amountIn,
  plainUnit,
  type Amount,
} from '../../../shared/domain/units/units';
import {
  basisOf,
  budgetItemOf,
  floorAreaOf,
  isItemised,
  startingRate,
  type Basis,
} from '../domain/budget';

const measuredBy = (
  job: JobView,
  basis: Basis,
): Pick<LineItem, 'kind' | 'unit'> =>
  basis === 'rate'
    ? { kind: 'area', unit: plainUnit('area', job.project.unitSystem) }
    : { kind: 'count', unit: 'LS' };

/** Gives a budget item its one typed measurement: the floor area, or one lump. */
function remeasure(
  job: JobView,
  item: LineItem,
  area: Amount | null,
): ChangeSet {
  const isRate = basisOf(item) === 'rate';
  const amount = isRate ? area : { value: 1, unit: 'EA' };
  const old = job
    .measurementsOf(item.id)
    .filter(({ typed }) => typed)
    .map(each => removed('measurements', each));
  if (!amount) {
    return old;
  }
  const name = isRate ? 'Floor area' : 'Lump sum';
  return [
    ...old,
    added(
      'measurements',
      newMeasurement(item, {
        sheetId: null,
        name,
        typed: { type: 'amount', amount },
      }),
    ),
  ];
}

/** Puts trades in the budget. With no amount given, a rate is the starting one and a lump sum is unpriced. */
export function budgetTrades(
  job: JobView,
  trades: readonly Trade[],
  basis: Basis,
  amount?: number,
  area = floorAreaOf(job),
): ChangeSet {
  return trades.flatMap((trade, index) => {
    const starting =
      basis === 'rate' && amount === undefined
        ? startingRate(job.project, trade.id)
        : null;
    const item = newLineItem(
      job,
      { wastePct: 0 },
      {
        ...measuredBy(job, basis),
        name: `${trade.name} budget`,
        tradeId: trade.id,
        unitCost: amount ?? starting,
        isStartingPrice: starting !== null,
        isBudget: true,
        sortOrder: job.nextItemOrder + index,
      },
    );
    return [added('lineItems', item), ...remeasure(job, item, area)];
  });
}

const tradesToBudget = (job: JobView, trades: readonly Trade[]) =>
  trades.filter(
    ({ id }) =>
      startingRate(job.project, id) !== null &&
      !budgetItemOf(job, id) &&
      !isItemised(job, id),
  );

/** Adds each trade that has a starting rate, and neither a budget nor measured items. */
export const fillBudget = (job: JobView, trades: readonly Trade[]): ChangeSet =>
  budgetTrades(job, tradesToBudget(job, trades), 'rate');

export const emptyBudget = (job: JobView): ChangeSet =>
  removeItems(
    job,
    job.items.filter(item => item.isBudget).map(({ id }) => id),
  );

/** An empty budget is also filled. */
export function setFloorArea(
  job: JobView,
  trades: readonly Trade[],
  value: number,
): ChangeSet {
  const floorArea = { value, unit: plainUnit('area', job.project.unitSystem) };
  const items = job.items.filter(item => item.isBudget);
  const fresh = items.length === 0 ? tradesToBudget(job, trades) : [];
  return [
    updated('projects', job.project, { floorArea }),
    ...items
      .filter(item => basisOf(item) === 'rate')
      .flatMap(item => remeasure(job, item, floorArea)),
    ...budgetTrades(job, fresh, 'rate', undefined, floorArea),
  ];
}

export function setAmount(
  job: JobView,
  trade: Trade,
  basis: Basis,
  amount: number | null,
): ChangeSet {
  const item = budgetItemOf(job, trade.id);
  if (item) {
    return [updated('lineItems', item, pricedAt(amount))];
  }
  return amount === null ? [] : budgetTrades(job, [trade], basis, amount);
}

/** Turns a rate into the lump sum that it comes to, or back. With no floor area to go by, the price is cleared. */
export function setBasis(
  job: JobView,
  item: LineItem,
  basis: Basis,
): ChangeSet {
  if (basisOf(item) === basis) {
    return [];
  }
  const area = floorAreaOf(job);
  const cost = job.line(item.id)?.extended;
  const { kind, unit } = measuredBy(job, basis);
  const price =
    area && cost
      ? basis === 'lump'
        ? roundTo(cost, 2)
        : cost / amountIn(area, unit)
      : null;
  const next = {
    ...item,
    ...pricedAt(price),
    kind,
    unit,
    wastePct: 0,
    steps: [],
  };
  return [updated('lineItems', item, next), ...remeasure(job, next, area)];
}
