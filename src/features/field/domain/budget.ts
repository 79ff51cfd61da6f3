import type { LineItem, Project } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { roundTo } from '../../../shared/domain/numbers/decimal';
import { kitRateOf } from '../../../shared/domain/pricing/kitRate';
import {
  amountIn,
  plainUnit,
  type Amount,
} from '../../../shared/domain/units/units';

export type Basis = 'rate' | 'lump';

/** Starting figures of our own: a trade's cost in US dollars for each square foot of floor in a plain new house. */
const STARTING_RATES = new Map([
  ['framing', 22],
  ['drywall', 9],
  ['flooring', 8.5],
  ['paint', 4.5],
  ['roofing', 8],
  ['concrete', 11],
  ['electrical', 10],
  ['plumbing', 10],
  ['hvac', 9],
  ['openings', 14],
  ['general', 8],
]);

/** In the project's currency, for each unit of floor area. A trade of the user's own has none. */
export function startingRate(project: Project, tradeId: string): number | null {
  const dollars = STARTING_RATES.get(tradeId);
  const exchange = kitRateOf(project);
  const squareFeet = amountIn(
    { value: 1, unit: plainUnit('area', project.unitSystem) },
    'SF',
  );
  return dollars && exchange
    ? roundTo(dollars * exchange * squareFeet, 2)
    : null;
}

export const budgetItemOf = (
  job: JobView,
  tradeId: string,
): LineItem | undefined =>
  job.items.find(item => item.isBudget && item.tradeId === tradeId);

export const basisOf = (item: LineItem): Basis =>
  item.kind === 'area' ? 'rate' : 'lump';

/** Whether a trade is already priced item by item, so that a budget for it would count it twice. */
export const isItemised = (job: JobView, tradeId: string): boolean =>
  job.lines.some(
    ({ item, measured }) =>
      item.tradeId === tradeId && !item.isBudget && measured > 0,
  );

/** The area that the budget's rates are multiplied by, or before there are any, the project's. */
export function floorAreaOf(job: JobView): Amount | null {
  const rated = job.items.find(
    item => item.isBudget && basisOf(item) === 'rate',
  );
  const typed = rated && job.measurementsOf(rated.id).at(0)?.typed;
  return typed?.type === 'amount' ? typed.amount : job.project.floorArea;
}
