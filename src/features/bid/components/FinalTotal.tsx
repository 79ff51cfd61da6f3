import { View } from 'react-native';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { TradeBar } from '../../../shared/ui/job/TradeBar';
import { Card, Text } from '../../../shared/ui/kit';
import { useMoney } from '../hooks/useMoney';
import { Figure } from './Figure';

export function FinalTotal() {
  const money = useMoney();
  const { total, byTrade } = useJob(job => ({
    total: job.bid.total,
    byTrade: job.costs.byTrade,
  }));
  const trades = useTrades().filter(({ id }) => byTrade.has(id));
  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <Text variant="label" role="heading">
          Final total
        </Text>
        <Text variant="hero" figures testID="bid-total">
          {money(total)}
        </Text>
      </View>
      <TradeBar />
      <View className="gap-1.5">
        {trades.map(({ id, name, color }) => (
          <Figure
            key={id}
            label={name}
            colour={color}
            value={money(byTrade.get(id) ?? 0)}
          />
        ))}
        {trades.length === 0 && (
          <Text tone="soft">
            Nothing is priced yet. Measure a sheet or add a cost kit, and each
            trade's cost shows here.
          </Text>
        )}
      </View>
    </Card>
  );
}
