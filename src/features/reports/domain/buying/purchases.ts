import type { Trade } from '../../../../shared/domain/entities';
import { roundUp, sum } from '../../../../shared/domain/numbers/decimal';
import {
  baseLines,
  linesByTrade,
} from '../../../../shared/domain/pricing/breakdown';
import type { Line } from '../../../../shared/domain/quantities/Line';
import { amountInSystem } from '../../../../shared/domain/quantities/working';
import { PACK_UNITS, unitOf } from '../../../../shared/domain/units/units';
import type { Estimate } from '../Estimate';

interface Purchase {
  /** Of the first item that needs it. */
  readonly trade: Trade;
  readonly name: string;
  readonly quantity: number;
  readonly unit: string;
  /** What one pack covers, or how wide the roll is. Empty if neither applies. */
  readonly size: string;
}

const NOT_GOODS = ['hr', 'day', 'week', 'LS'];

const isBought = ({ item, quantity }: Line) =>
  quantity > 0 &&
  !item.measureOnly &&
  !item.isBudget &&
  !NOT_GOODS.includes(item.unit) &&
  item.costParts?.material !== 0;

function sizeOf({ item }: Line, { project, notation }: Estimate): string {
  const sizes = item.steps.flatMap(step => {
    if (step.type === 'roll') {
      return `${notation.amount(amountInSystem(step.width, project.unitSystem))} wide`;
    }
    return step.type === 'coverage' &&
      step.unit === item.unit &&
      PACK_UNITS.some(({ code }) => code === item.unit)
      ? `${notation.amount(amountInSystem(step.covers, project.unitSystem))} each`
      : [];
  });
  return sizes.join(', ');
}

/** What to order for the base bid. Items of one name, unit and size are merged, and then rounded up once. */
export function purchases(estimate: Estimate): Purchase[] {
  const merged = new Map<string, Purchase>();
  const bought = baseLines(estimate.lines).filter(isBought);
  for (const { trade, lines } of linesByTrade(bought, estimate.trades)) {
    for (const line of lines) {
      const { name, unit } = line.item;
      const size = sizeOf(line, estimate);
      const key = [
        name.toLowerCase().replace(/\s+/g, ' ').trim(),
        unit,
        size,
      ].join('\n');
      const known = merged.get(key) ?? { trade, name, unit, size, quantity: 0 };
      merged.set(key, {
        ...known,
        quantity: sum([known.quantity, line.withWaste]),
      });
    }
  }
  return [...merged.values()].map(purchase =>
    unitOf(purchase.unit).whole
      ? { ...purchase, quantity: roundUp(purchase.quantity) }
      : purchase,
  );
}
