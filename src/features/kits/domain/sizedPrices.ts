import {
  roundTo,
  roundUp,
  settle,
} from '../../../shared/domain/numbers/decimal';
import { costOfParts } from '../../../shared/domain/pricing/unitCost';
import {
  ABOVE_STUDS,
  studLengthOf,
} from '../../../shared/domain/quantities/studs';
import {
  amountIn,
  toBase,
  unitOf,
  type Amount,
} from '../../../shared/domain/units/units';
import type { KitItem } from './Kit';

/** Studs come in 8, 9 and 10 ft, then in even feet. Metric ones do the same in steps of 0.3 m. */
function stockLength(wall: Amount, like: Amount): Amount {
  const step =
    unitOf(like.unit).system === 'metric'
      ? { value: 0.3, unit: 'm' }
      : { value: 1, unit: 'ft' };
  const needed = roundUp((toBase(wall) - ABOVE_STUDS) / toBase(step));
  const steps = needed > 10 ? needed + (needed % 2) : Math.max(8, needed);
  return { value: settle(steps * step.value), unit: step.unit };
}

function timesPrice(item: KitItem, factor: number): KitItem {
  const { unitCost, costParts: parts } = item;
  const costParts = parts && {
    ...parts,
    material: roundTo(parts.material * factor, 2),
    labourHours: roundTo(parts.labourHours * factor, 3),
    equipment: roundTo(parts.equipment * factor, 2),
  };
  return {
    ...item,
    costParts,
    unitCost: costParts
      ? costOfParts(costParts)
      : unitCost && roundTo(unitCost * factor, 2),
  };
}

const NAMED_SIZE = /(, [\d.]+ (ft|in|m|mm))?$/;

/** An item that is priced for the `usual` size, such as a stud, a form or a carton, priced in proportion for another. */
export function sizedTo(item: KitItem, usual: Amount, answer: Amount): KitItem {
  const stud = studLengthOf(item);
  const { value: was, unit } = stud ?? usual;
  const size = stud ? stockLength(answer, stud) : answer;
  const value = settle(amountIn(size, unit));
  if (answer === usual || value === was) {
    return item;
  }
  const priced = timesPrice(item, value / was);
  if (unitOf(unit).dimension !== 'length') {
    return priced;
  }
  // Another length is another product, with its own name and its own link to the price book.
  const label = `${roundTo(value, 2)} ${unit}`;
  return {
    ...priced,
    name: item.name.replace(NAMED_SIZE, `, ${label}`),
    kitItemId: `${item.id}@${label}`,
    priceId: null,
    steps: item.steps.map(step =>
      stud && step.type === 'spacing' ? { ...step, studLength: size } : step,
    ),
  };
}
