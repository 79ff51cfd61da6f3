import { View } from 'react-native';
import { KIT_CURRENCY } from '../../../shared/domain/pricing/kitRate';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { KitRateDialog, RateDialog } from '../../../shared/ui/job/KitRate';
import { Button, Text } from '../../../shared/ui/kit';
import type { KitFormModel } from '../hooks/useKitForm';

/** The rate that a kit in another currency is converted at, and the way to change it. */
export function KitExchange({
  from,
  to,
  rate,
  isAsking,
  setAsking,
  setOtherRate,
}: KitFormModel['exchange']) {
  const notation = useNotation();
  const close = () => setAsking(false);
  return from === to ? null : (
    <View className="flex-row items-center rounded-xl border border-line pl-3">
      <Text className="flex-1 py-2" tone={rate === null ? 'caution' : 'soft'}>
        {rate === null
          ? `These prices are in ${from}. This project is in ${to}.`
          : `Converted at 1 ${from} = ${notation.number(rate, 0, 6)} ${to}`}
      </Text>
      <Button
        label={rate === null ? 'Set rate' : 'Change rate'}
        look="plain"
        onPress={() => setAsking(true)}
      />
      {isAsking &&
        (from === KIT_CURRENCY ? (
          <KitRateDialog onSaved={close} onCancel={close} />
        ) : (
          <RateDialog
            from={from}
            rate={rate}
            message={`This kit was saved with prices in ${from}. The saved kit stays as it is.`}
            onCancel={close}
            onRate={given => {
              setOtherRate(given);
              close();
            }}
          />
        ))}
    </View>
  );
}
