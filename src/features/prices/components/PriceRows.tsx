import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import type { Price } from '../../../shared/domain/entities';
import { Blank, Column, Tappable } from '../../../shared/ui/kit';
import { usePriceWords } from '../hooks/usePriceWords';
import { PriceLine } from './PriceLine';

// Keyed by place, a search refills the rows on screen instead of building new ones.
const byPlace = (_: Price, index: number) => String(index);

interface Props {
  prices: readonly Price[];
  /** The list goes back to its top when this changes. */
  filter: string;
  /** Draws the rows as one card on a page, where a dialog has them edge to edge. */
  asCard?: boolean;
  onPress(price: Price): void;
}

function PriceRow({
  price,
  edges,
  onPress,
}: Pick<Props, 'onPress'> & { price: Price; edges: string }) {
  return (
    <Tappable
      testID="price-row"
      aria-label={price.name}
      accessibilityHint={usePriceWords().whole(price)}
      onPress={() => onPress(price)}
      className={`min-h-14 flex-row items-center gap-3 border-t border-line bg-card px-4 py-2.5 ${edges}`}
    >
      <PriceLine price={price} />
    </Tappable>
  );
}

export function PriceRows({ prices, filter, asCard, onPress }: Props) {
  const scroller = useRef<FlatList<Price>>(null);
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const last = prices.length - 1;
  const draw = useCallback(
    ({ item, index }: ListRenderItemInfo<Price>) =>
      asCard ? (
        <Column>
          <PriceRow
            price={item}
            onPress={onPress}
            edges={`border-x ${index === 0 ? 'rounded-t-2xl' : ''} ${index === last ? 'mb-6 rounded-b-2xl border-b' : ''}`}
          />
        </Column>
      ) : (
        <PriceRow price={item} onPress={onPress} edges="" />
      ),
    [asCard, last, onPress],
  );

  return (
    <FlatList
      ref={scroller}
      data={prices}
      renderItem={draw}
      keyExtractor={byPlace}
      initialNumToRender={14}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <Blank
          icon={SearchX}
          title="No prices match"
          message="Try fewer words, or a part of the code."
        />
      }
    />
  );
}
