import { BUNDLED_KITS } from '../../../shared/data/bundledKits';
import type { BundledKit } from '../../../shared/data/kitSchema';
import {
  BUILT_IN_TRADES,
  GENERAL_TRADE,
} from '../../../shared/domain/entities';
import { KIT_CURRENCY } from '../../../shared/domain/pricing/kitRate';
import type { UnitSystem } from '../../../shared/domain/units/units';
import type { Kit, KitItem } from './Kit';

const tradeIdOf = (tradeName: string) =>
  (BUILT_IN_TRADES.find(({ name }) => name === tradeName) ?? GENERAL_TRADE).id;

function itemIn(
  system: UnitSystem,
  bundled: BundledKit['items'][number],
): KitItem {
  const item =
    system === 'metric' ? { ...bundled, ...bundled.metric } : bundled;
  return {
    id: item.id,
    kitItemId: item.id,
    tradeId: tradeIdOf(item.tradeName),
    name: item.name,
    kind: item.kind,
    unit: item.unit,
    unitCost: item.unitCost,
    wastePct: item.wastePct,
    notes: item.notes ?? '',
    costParts: item.costParts ?? null,
    steps: item.steps ?? [],
    follows: item.follows ?? [],
    quantity: item.quantity ?? null,
    measureOnly: item.unitCost === null,
    isStartingPrice: item.unitCost !== null,
    priceId: null,
  };
}

export const builtInKits = (system: UnitSystem): Kit[] =>
  BUNDLED_KITS.map(kit => ({
    id: kit.id,
    name: (system === 'metric' && kit.metricName) || kit.name,
    summary: kit.summary,
    tradeId: tradeIdOf(kit.tradeName),
    currency: KIT_CURRENCY,
    items: kit.items.map(item => itemIn(system, item)),
    questions: kit.questions.map(question => ({
      ...question,
      choices: question.choices?.map(
        ({ metric, ...imperial }) =>
          (system === 'metric' && metric) || imperial,
      ),
    })),
  }));
