import {
  BUILT_IN_TRADES,
  GENERAL_TRADE,
  newId,
  timestamp,
  type LineItem,
  type OwnKit,
  type Project,
  type Trade,
} from '../../../shared/domain/entities';
import { inAnotherUnit } from '../../../shared/domain/pricing/unitCost';
import { studLengthOf } from '../../../shared/domain/quantities/studs';
import {
  unitInSystem,
  type UnitSystem,
} from '../../../shared/domain/units/units';
import { counted } from '../../../shared/domain/words';
import type { Kit, KitItem, KitQuestion } from './Kit';
import { answerIn } from './questions';

export type OwnItem = OwnKit['items'][number];

/** What a kit keeps of an item: nothing that belongs to one project. */
const templateOf = (item: OwnItem): Omit<KitItem, 'quantity'> => ({
  id: item.id,
  kitItemId: item.id,
  tradeId: item.tradeId,
  name: item.name,
  kind: item.kind,
  unit: item.unit,
  unitCost: item.unitCost,
  wastePct: item.wastePct,
  notes: item.notes,
  costParts: item.costParts,
  steps: item.steps,
  follows: item.follows,
  measureOnly: item.measureOnly,
  priceId: item.priceId,
  isStartingPrice: item.isStartingPrice,
});

/** `items` include every leader that they follow. */
export function newOwnKit(
  project: Project,
  name: string,
  items: readonly LineItem[],
): OwnKit {
  const ids = Object.fromEntries(items.map(({ id }) => [id, newId()]));
  return {
    id: newId(),
    name,
    unitSystem: project.unitSystem,
    currency: project.currency,
    updatedAt: timestamp(),
    items: items.map((item, sortOrder) => ({
      ...templateOf(item),
      id: ids[item.id],
      sortOrder,
      kitItemId: null,
      follows: item.follows.map(follow => ({
        ...follow,
        itemId: ids[follow.itemId],
      })),
    })),
  };
}

const USUAL_QUESTIONS = [
  { label: 'Wall height', step: 'height', field: 'height' },
  { label: 'Roof pitch', step: 'pitch', field: 'rise' },
  { label: 'Depth', step: 'depth', field: 'depth' },
  { label: 'Spacing', step: 'spacing', field: 'spacing' },
] as const;

/** A size is asked only where all the items that use it agree, so that one answer cannot flatten a difference. */
const questionsFor = (items: readonly KitItem[]): KitQuestion[] =>
  USUAL_QUESTIONS.flatMap(question => {
    const asked = items.filter(item => answerIn(item, question) !== undefined);
    const sizes = new Set(
      asked.map(item => JSON.stringify(answerIn(item, question))),
    );
    const studs = question.step === 'height' ? items.filter(studLengthOf) : [];
    return sizes.size === 1
      ? {
          ...question,
          itemIds: asked.map(({ id }) => id),
          pricesOf: studs.map(({ id }) => id),
        }
      : [];
  }).slice(0, 3);

/** A saved kit in a project's unit system. An item whose trade has since been deleted goes under General. */
export function kitFromOwn(
  own: OwnKit,
  system: UnitSystem,
  trades: readonly Trade[],
): Kit {
  const tradeIds = new Set([...BUILT_IN_TRADES, ...trades].map(({ id }) => id));
  const items = own.items.map(item => ({
    ...inAnotherUnit(templateOf(item), unitInSystem(item.unit, system)),
    tradeId: tradeIds.has(item.tradeId) ? item.tradeId : GENERAL_TRADE.id,
    quantity:
      item.unit === 'LS' && item.kind === 'count' && item.follows.length === 0
        ? 1
        : null,
  }));
  return {
    id: own.id,
    name: own.name,
    summary: `${counted(items.length, 'item')}, saved in ${own.unitSystem} units and ${own.currency}.`,
    tradeId: null,
    currency: own.currency,
    questions: questionsFor(items),
    items,
  };
}
