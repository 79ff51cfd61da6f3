import {
  GENERAL_TRADE,
  newId,
  type Follow,
  type Kind,
  type OwnKit,
} from '../../../shared/domain/entities';
import { kindOf, KINDS } from '../../../shared/domain/job/itemNames';
import { pricedAt } from '../../../shared/domain/pricing/unitCost';
import { plainUnit, unitOf } from '../../../shared/domain/units/units';
import type { OwnItem } from './ownKits';

interface Origin {
  readonly label: string;
  readonly fields: Pick<OwnItem, 'kind' | 'unit' | 'follows'>;
}

/** Where an item that is added to a saved kit can get its quantity. */
export function originsIn({ items, unitSystem }: OwnKit): Origin[] {
  const origin = (label: string, kind: Kind, ...follows: Follow[]) => ({
    label,
    fields: { kind, unit: plainUnit(kind, unitSystem), follows },
  });
  const from = (leader: OwnItem) => {
    const taking = (what: string, kind: Kind, takes: Follow['takes']) =>
      origin(`The ${what} of ${leader.name}`, kind, {
        itemId: leader.id,
        takes,
      });
    const gives = kindOf(unitOf(leader.unit).dimension);
    const isTraced = leader.follows.length === 0;
    // A wall's area or a roof's slope is worth following; a count of cartons or a carpet's strips are not.
    const isShaped = ['height', 'pitch', 'drops', 'duct'].includes(
      leader.steps.at(-1)?.type ?? '',
    );
    return [
      isShaped &&
        gives &&
        taking(
          gives === leader.kind ? `full ${gives}` : gives,
          gives,
          'converted',
        ),
      isTraced &&
        taking(
          isShaped && gives === leader.kind ? `plan ${gives}` : leader.kind,
          leader.kind,
          'measured',
        ),
      isTraced &&
        leader.kind === 'area' &&
        taking('perimeter', 'length', 'perimeter'),
    ].flatMap(each => each || []);
  };
  return [
    ...items.flatMap(from),
    ...KINDS.map(kind => origin(`Its own ${kind}`, kind)),
  ];
}

export const blankItem = (kit: OwnKit, { fields }: Origin): OwnItem => ({
  ...fields,
  ...pricedAt(null),
  id: newId(),
  tradeId: kit.items.at(-1)?.tradeId ?? GENERAL_TRADE.id,
  name: '',
  wastePct: 0,
  notes: '',
  sortOrder: kit.items.length,
  steps: [],
  measureOnly: false,
  priceId: null,
  kitItemId: null,
});
