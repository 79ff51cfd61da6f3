import { View } from 'react-native';
import { useJob } from '../hooks/useJob';
import { useTrades } from '../hooks/useServices';

/** Each trade's share of the cost, in its colour. */
export function TradeBar() {
  const { byTrade, subtotal } = useJob(job => job.costs);
  const trades = useTrades().filter(({ id }) => byTrade.get(id));
  return (
    <View
      aria-hidden
      className={`h-2.5 flex-row gap-0.5 rounded ${trades.length > 0 ? '' : 'bg-quiet'}`}
    >
      {trades.map(({ id, color }) => (
        <View
          key={id}
          className="min-w-1 rounded"
          style={{
            backgroundColor: color,
            flex: (100 * (byTrade.get(id) ?? 0)) / subtotal,
          }}
        />
      ))}
    </View>
  );
}
