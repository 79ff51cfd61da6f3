import { GENERAL_TRADE } from '../../../shared/domain/entities';
import { choiceSlot, wordsSlot } from '../../../shared/domain/forms/slots';
import { useTradeOptions } from '../../../shared/ui/hooks/useServices';
import { parseName } from '../../../shared/ui/kit';

export function useNameAndTrade(
  placeholder: string,
  tradeId = GENERAL_TRADE.id,
) {
  const trades = useTradeOptions();
  return {
    name: {
      ...wordsSlot('Name', undefined, { placeholder }),
      parse: parseName,
    },
    trade: choiceSlot('Trade', tradeId, trades),
  };
}
