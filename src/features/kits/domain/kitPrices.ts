import type { Project } from '../../../shared/domain/entities';
import { product } from '../../../shared/domain/numbers/decimal';
import { costOfParts } from '../../../shared/domain/pricing/unitCost';
import type { Kit, KitItem } from './Kit';

function pricedItem(item: KitItem, project: Project, rate: number): KitItem {
  const { unitCost, costParts: parts } = item;
  if (!parts) {
    return { ...item, unitCost: unitCost && product(unitCost, rate) };
  }
  const costParts = {
    material: product(parts.material, rate),
    labourHours: parts.labourHours,
    // The project's own rate is already in its currency.
    labourRate:
      project.labourRates[item.tradeId] ?? product(parts.labourRate, rate),
    equipment: product(parts.equipment, rate),
  };
  return { ...item, costParts, unitCost: costOfParts(costParts) };
}

/** The kit in a project's currency and at its labour rates. `rate` is that currency for one of the kit's. */
export const pricedFor = (kit: Kit, project: Project, rate: number): Kit => ({
  ...kit,
  currency: project.currency,
  items: kit.items.map(item => pricedItem(item, project, rate)),
});
