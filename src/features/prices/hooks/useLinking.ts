import type { LineItem, Price } from '../../../shared/domain/entities';
import {
  parseAboveZero,
  parseZeroOrMore,
  where,
} from '../../../shared/domain/numbers/parseNumber';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { useEntry, type Entry } from '../../../shared/ui/kit';
import {
  coverageOf,
  isLump,
  isPack,
  takePrice,
  unitsNeeded,
  withLabour,
} from '../domain/takePrice';

const valueOf = ({ parsed }: Entry<number>) => (parsed.ok ? parsed.value : 0);

/** What must be asked before an item can take a price, and the item as the answers leave it. */
export function useLinking(item: LineItem, listed: Price) {
  const notation = useNotation();
  const { currency, labourRates } = useJob(job => job.project);
  const coverage = coverageOf(item);
  const coversUnit = coverage?.unit ?? item.unit;
  const tradeRate = labourRates[item.tradeId];

  const covers = useEntry('', parseAboveZero);
  const exchange = useEntry('', parseAboveZero);
  const labour = useEntry(
    '',
    where(
      parseZeroOrMore,
      part => part <= (item.unitCost ?? 0),
      'Enter no more than the unit cost.',
    ),
  );
  const labourRate = useEntry(
    tradeRate ? notation.editable(tradeRate) : '',
    parseAboveZero,
  );

  const fits = unitsNeeded(item, listed) !== null;
  const splits = listed.basis === 'material' && isLump(item);
  const asked = {
    covers: !fits && covers,
    exchange: listed.currency !== currency && exchange,
    labour: splits && labour,
    labourRate: splits && valueOf(labour) > 0 && labourRate,
  };
  const entries = Object.values(asked).filter(entry => entry !== false);
  const price = fits
    ? listed
    : { ...listed, covers: { value: valueOf(covers), unit: coversUnit } };
  const priced =
    entries.every(({ parsed }) => parsed.ok) &&
    takePrice(
      splits ? withLabour(item, valueOf(labour), valueOf(labourRate)) : item,
      price,
      asked.exchange ? valueOf(exchange) : 1,
    );

  return {
    currency,
    canLink: fits || isPack(listed.unit),
    asked,
    coversUnit,
    /** With what one covers, if that was asked. */
    price,
    priced: typeof priced === 'object' ? priced : null,
    showProblems: () => entries.forEach(entry => entry.check()),
  };
}
