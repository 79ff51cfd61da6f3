import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { LineItem } from '../../../../shared/domain/entities';
import {
  underLeaders,
  type PlacedItem,
} from '../../../../shared/domain/job/followers';
import { namedLike } from '../../../../shared/domain/search';
import { Field, Text } from '../../../../shared/ui/kit';
import { useLooks } from '../../hooks/useOpenSheet';
import { useRowHeight } from '../../hooks/useRowHeight';
import { ItemRow } from './ItemRow';

const LONG_LIST = 12;
const ROW_HEIGHT = 60;

/** Leaves out the followers of every leader but one, since only leaders are drawn for. */
function foldedAround(
  rows: readonly PlacedItem[],
  openId: string | undefined,
): PlacedItem[] {
  let leaderId = '';
  return rows.filter(({ item, depth }) => {
    leaderId = depth === 0 ? item.id : leaderId;
    return depth === 0 || leaderId === openId;
  });
}

interface Props {
  items: readonly LineItem[];
  activeId?: string;
  whenEmpty: string;
  onPick(item: LineItem): void;
  onEdit?(item: LineItem): void;
}

/** Items with their followers indented under them, and the active one kept in view. */
export function ItemList({
  items,
  activeId,
  whenEmpty,
  onPick,
  onEdit,
}: Props) {
  const looks = useLooks();
  const [query, setQuery] = useState('');
  const wanted = query.trim();
  const rows = useMemo(() => {
    const all = underLeaders(
      namedLike(items, wanted).filter(item => !item.isBudget),
    );
    return all.length < LONG_LIST || wanted ? all : foldedAround(all, activeId);
  }, [activeId, items, wanted]);

  const height = useRowHeight(ROW_HEIGHT);
  const list = useRef<FlatList<PlacedItem>>(null);
  const scrolled = useRef(0);
  const [room, setRoom] = useState(0);
  const activeTop = height * rows.findIndex(({ item }) => item.id === activeId);
  useEffect(() => {
    const isInView =
      activeTop >= scrolled.current &&
      activeTop + height <= scrolled.current + room;
    if (room > 0 && activeTop >= 0 && !isInView) {
      list.current?.scrollToOffset({
        offset: Math.max(0, activeTop - height),
        animated: false,
      });
    }
  }, [activeTop, height, room]);

  return (
    <>
      {(items.length >= LONG_LIST || query !== '') && (
        <View className="border-b border-line px-3 py-2">
          <Field
            label="Search items"
            hideLabel
            placeholder="Search items"
            icon={Search}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        ref={list}
        data={rows}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: index * height,
        })}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          (scrolled.current = nativeEvent.contentOffset.y)
        }
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={3}
        renderItem={({ item: { item, depth } }) => {
          const look = looks.get(item.id);
          return look ? (
            <ItemRow
              {...{ item, depth, height, look, onPick, onEdit }}
              isActive={item.id === activeId}
            />
          ) : null;
        }}
        ListEmptyComponent={
          <Text tone="soft" className="p-6 text-center">
            {wanted ? 'No item has that in its name.' : whenEmpty}
          </Text>
        }
      />
    </>
  );
}
