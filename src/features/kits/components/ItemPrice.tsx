import { View } from 'react-native';
import type { LineItem } from '../../../shared/domain/entities';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Badge, Text } from '../../../shared/ui/kit';

export function ItemPrice({
  item,
  currency,
}: {
  item: Pick<LineItem, 'unit' | 'unitCost' | 'measureOnly'>;
  currency: string;
}) {
  const notation = useNotation();
  if (item.measureOnly) {
    return <Badge label="Measures only" />;
  }
  return item.unitCost === null ? (
    <Badge label="Unpriced" look="warning" />
  ) : (
    <View className="items-end">
      <Text variant="row" figures>
        {notation.unitCost(item.unitCost, currency)}
      </Text>
      <Text variant="caption" tone="soft">
        {item.unit === 'EA' ? 'each' : `per ${item.unit}`}
      </Text>
    </View>
  );
}
