import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { LineItem } from '../../../../shared/domain/entities';
import { underLeaders } from '../../../../shared/domain/job/followers';
import { Field, Text } from '../../../../shared/ui/kit';
import { useLooks } from '../../hooks/useOpenSheet';
import { ItemRow } from './ItemRow';

const SEARCH_FROM = 12;

interface Props {
  items: readonly LineItem[];
  activeId?: string;
  whenEmpty: string;
  onPick(item: LineItem): void;
  onEdit?(item: LineItem): void;
}

/** Items with their followers indented under them. */
export function ItemList({
  items,
  activeId,
  whenEmpty,
  onPick,
  onEdit,
}: Props) {
  const looks = useLooks();
  const [query, setQuery] = useState('');
  const wanted = query.trim().toLowerCase();
  const rows = useMemo(
    () =>
      underLeaders(
        items.filter(
          item => !item.isBudget && item.name.toLowerCase().includes(wanted),
        ),
      ),
    [items, wanted],
  );
  return (
    <>
      {(items.length >= SEARCH_FROM || query !== '') && (
        <View className="border-b border-line px-3 py-2">
          <Field
            label="Find an item"
            hideLabel
            placeholder="Find an item"
            icon={Search}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={rows}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={3}
        renderItem={({ item: { item, depth } }) => {
          const look = looks.get(item.id);
          return look ? (
            <ItemRow
              {...{ item, depth, look, onPick, onEdit }}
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
