import { memo } from 'react';
import { View } from 'react-native';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Tappable, Text } from '../../../shared/ui/kit';
import { useItemRow } from '../hooks/useItemRow';
import { ExtendedCost, indented, RowFlags } from './RowParts';

/** An item in its trade's card, on a phone. */
export const ItemCardRow = memo(function CardRow({
  itemId,
  depth,
  isLast,
}: {
  itemId: string;
  depth: number;
  isLast: boolean;
}) {
  const notation = useNotation();
  const row = useItemRow(itemId);
  if (!row) {
    return null;
  }
  const { line, measured, quantity, currency } = row;
  const { name, unitCost, wastePct, measureOnly } = line.item;
  const bought =
    quantity === measured
      ? ''
      : ` → ${quantity}${wastePct > 0 ? ' with waste' : ''}`;
  const price =
    unitCost === null ? '' : ` × ${notation.unitCost(unitCost, currency)}`;
  const figures = measureOnly ? measured : measured + bought + price;
  return (
    <Tappable
      testID="takeoff-row"
      aria-label={name}
      accessibilityHint={figures}
      onPress={row.open}
      className={`gap-0.5 border-x border-b border-line bg-card py-2.5 pr-4 ${isLast ? 'mb-3 rounded-b-2xl' : ''}`}
      style={indented(depth)}
    >
      <View className="flex-row items-start gap-3">
        <Text
          variant="row"
          weight={depth > 0 ? 'medium' : 'semibold'}
          numberOfLines={3}
          className="flex-1"
        >
          {name}
        </Text>
        <ExtendedCost line={line} currency={currency} />
      </View>
      <Text tone="soft">{figures}</Text>
      {row.follows ? (
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {row.follows}
        </Text>
      ) : null}
      <RowFlags line={line} alternate={row.alternate} />
    </Tappable>
  );
});
