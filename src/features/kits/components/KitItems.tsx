import { View } from 'react-native';
import type { Kind } from '../../../shared/domain/entities';
import { listed } from '../../../shared/domain/words';
import { useNotation, useTrades } from '../../../shared/ui/hooks/useServices';
import { Checkbox } from '../../../shared/ui/kit';
import { leadersOf, type Kit, type KitItem } from '../domain/Kit';
import type { KitFormModel } from '../hooks/useKitForm';
import { ItemPrice } from './ItemPrice';
import { TickHeading } from './TickHeading';

const BY_HAND: Record<Kind, string> = {
  length: 'by length',
  area: 'by area',
  count: 'by count',
};

function originOf(kit: Kit, item: KitItem): string {
  const leaders = leadersOf(kit, item).map(({ name }) => name);
  if (leaders.length === 0) {
    return item.quantity === null ? BY_HAND[item.kind] : 'typed quantity';
  }
  return `from ${leaders.length > 2 ? `${leaders.length} items above` : listed(leaders)}`;
}

export function KitItems({ form }: { form: KitFormModel }) {
  const { kit, ticks } = form;
  const notation = useNotation();
  const trades = useTrades();
  const detailOf = (item: KitItem) => {
    if (form.doubled.includes(item.id)) {
      return 'Already priced on these measurements';
    }
    if (
      ticks.unticked.has(item.id) &&
      form.staying.some(({ id }) => id === item.id)
    ) {
      return 'Stays at no cost, to carry measurements for the rest';
    }
    return [
      item.tradeId !== kit.tradeId &&
        trades.find(({ id }) => id === item.tradeId)?.name,
      item.wastePct > 0 && `${notation.percent(item.wastePct)} waste`,
      originOf(kit, item),
    ]
      .filter(Boolean)
      .join(' · ');
  };
  return (
    <View>
      <TickHeading
        title={kit.tradeId ? 'Starting prices' : 'Your prices'}
        ticks={ticks}
      />
      {form.choices.map(item => (
        <View key={item.id} className="border-t border-line py-1.5">
          <Checkbox
            label={item.name}
            detail={detailOf(item)}
            value={!ticks.unticked.has(item.id)}
            onChange={isTicked => ticks.set(item.id, isTicked)}
            trailing={<ItemPrice item={item} currency={kit.currency} />}
          />
        </View>
      ))}
    </View>
  );
}
