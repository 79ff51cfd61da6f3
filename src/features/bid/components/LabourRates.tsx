import { View } from 'react-native';
import { parseZeroOrMore } from '../../../shared/domain/numbers/parseNumber';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { RepriceDialog } from '../../../shared/ui/job/RepriceDialog';
import { Dot, NUMBER_KEYBOARD, Text, ValueField } from '../../../shared/ui/kit';
import { useLabourRates } from '../hooks/useLabourRates';

export function LabourRates() {
  const notation = useNotation();
  const { trades, currency, proposed, propose, close } = useLabourRates();
  return (
    <>
      <Text tone="soft">
        {trades.length > 0
          ? 'A rate reprices all the hours of its trade in this project. You see the differences first.'
          : 'No item has labour hours yet. They come from a cost kit or the unit cost calculator.'}
      </Text>
      {trades.map(({ trade, hours, rate }) => (
        <View key={trade.id} className="flex-row items-center gap-2">
          <Dot colour={trade.color} />
          <View className="flex-1">
            <Text variant="row" weight="regular">
              {trade.name}
            </Text>
            <Text variant="caption" tone="soft">
              {notation.quantity(hours, 'hr')}
            </Text>
          </View>
          <ValueField
            label={`${trade.name} labour rate`}
            hideLabel
            alignRight
            className="w-36"
            suffix={`${currency} / hr`}
            placeholder="Mixed"
            text={rate === undefined ? '' : notation.editable(rate, 2)}
            parse={parseZeroOrMore}
            onCommit={typed => typed !== rate && propose(trade, typed)}
            {...NUMBER_KEYBOARD}
          />
        </View>
      ))}
      {proposed && <RepriceDialog {...proposed} onClose={close} />}
    </>
  );
}
