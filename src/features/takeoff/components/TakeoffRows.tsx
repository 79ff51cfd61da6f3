import { useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Column } from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import type { TakeoffRow } from '../domain/takeoffRows';
import type { TakeoffList } from '../hooks/useTakeoffList';
import { ItemCardRow } from './ItemCardRow';
import { ItemTableRow, TableHead } from './ItemTableRow';
import { Subtotal, TradeHeading } from './TakeoffTotals';

// Keyed by place, a search refills the rows on screen instead of building new ones.
const byPlace = (_: TakeoffRow, index: number) => String(index);

/** The items under their trades: cards on a phone and a table where there is room. On a phone, its children come first. */
export function TakeoffRows({
  list,
  children,
}: PropsWithChildren<{ list: TakeoffList }>) {
  const isWide = useIsWide();
  const scroller = useRef<FlatList<TakeoffRow>>(null);
  const filter = `${list.search} ${list.tradeIds}`;
  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const draw = useCallback(
    ({ item: row }: ListRenderItemInfo<TakeoffRow>) => (
      <Column width="table">
        {row.type === 'trade' ? (
          <TradeHeading {...row} isWide={isWide} />
        ) : isWide ? (
          <ItemTableRow itemId={row.itemId} depth={row.depth} />
        ) : (
          <ItemCardRow {...row} />
        )}
      </Column>
    ),
    [isWide],
  );

  return (
    <FlatList
      ref={scroller}
      data={list.rows}
      renderItem={draw}
      keyExtractor={byPlace}
      initialNumToRender={14}
      // Each keystroke of a search draws every mounted row again, seen or not.
      windowSize={list.search ? 2 : 3}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={isWide ? [0] : undefined}
      ListHeaderComponent={
        isWide ? (
          <Column width="table" className="bg-page">
            <TableHead />
          </Column>
        ) : (
          <Column width="table" className="pb-3">
            {children}
          </Column>
        )
      }
      ListFooterComponent={
        <Column width="table" className="pb-6">
          <Subtotal
            shown={list.shownCount}
            all={list.itemCount}
            isWide={isWide}
          />
        </Column>
      }
    />
  );
}
