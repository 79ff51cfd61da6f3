import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { newId, type Trade } from '../../../shared/domain/entities';
import {
  useNotation,
  useSettings,
  useTrades,
} from '../../../shared/ui/hooks/useServices';
import { Card, Dot, Row, Text } from '../../../shared/ui/kit';
import { unusedColour } from '../domain/tradeColours';
import { TradeDialog } from './TradeDialog';

export function TradesCard() {
  const trades = useTrades();
  const { labourRates, currency } = useSettings();
  const notation = useNotation();
  const [editing, edit] = useState<Trade | null>(null);
  const add = () =>
    edit({
      id: newId(),
      name: '',
      color: unusedColour(trades.map(trade => trade.color)),
      builtIn: false,
    });
  return (
    <Card>
      <Text variant="label" role="heading" className="p-4 pb-3">
        Trades, colours and labour rates
      </Text>
      {trades.map(trade => (
        <Row
          key={trade.id}
          title={trade.name}
          detail={
            trade.id in labourRates
              ? `${notation.unitCost(labourRates[trade.id], currency)} an hour`
              : undefined
          }
          leading={<Dot colour={trade.color} size={20} />}
          className="border-t border-line"
          onPress={() => edit(trade)}
        />
      ))}
      <Row
        title="Add trade"
        icon={Plus}
        trailing={null}
        className="border-t border-line"
        onPress={add}
      />
      {editing && <TradeDialog trade={editing} onClose={() => edit(null)} />}
    </Card>
  );
}
