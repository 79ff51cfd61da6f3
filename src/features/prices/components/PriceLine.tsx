import { View } from 'react-native';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Text } from '../../../shared/ui/kit';
import type { PriceFields } from '../domain/PriceBook';
import { shownUnit } from '../domain/unknownUnits';
import { perUnit, usePriceWords } from '../hooks/usePriceWords';

/** The two halves of a row: what it is, and what it costs. */
export function PriceLine({
  price,
  was,
}: {
  price: PriceFields;
  was?: PriceFields;
}) {
  const notation = useNotation();
  const words = usePriceWords();
  const unit = shownUnit(price);
  const detail = [
    was && `Was ${words.whole(was)}`,
    was && was.name !== price.name && `“${was.name}”`,
    price.code,
    price.basis === 'installed' && 'Installed',
    price.covers &&
      unit === price.unit &&
      `Covers ${notation.amount(price.covers)}`,
    price.section,
  ].filter(Boolean);
  return (
    <>
      <View className="flex-1">
        <Text variant="row" weight="medium" numberOfLines={2}>
          {price.name}
        </Text>
        {detail.length > 0 && (
          <Text variant="caption" tone="soft" numberOfLines={was ? 2 : 1}>
            {detail.join(' · ')}
          </Text>
        )}
      </View>
      <View className="max-w-[45%] items-end">
        <Text variant="row" figures>
          {words.amount(price)}
        </Text>
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {perUnit(unit)}
        </Text>
      </View>
    </>
  );
}
