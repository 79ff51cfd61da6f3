import Search from 'lucide-react-native/icons/search';
import { FlatList, ScrollView, View } from 'react-native';
import { explainFailure } from '../../../shared/domain/errors';
import {
  Blank,
  Button,
  Card,
  Chip,
  Dot,
  Field,
  Note,
  Row,
  Text,
} from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import type { KitListModel } from '../hooks/useKitList';

export function KitFilters({ list }: { list: KitListModel }) {
  const chips = [
    { id: null, name: 'All', color: undefined },
    ...list.shelves,
  ].map(({ id, name, color }) => (
    <Chip
      key={id}
      label={name}
      colour={color}
      selected={list.shelfId === id}
      onPress={() => list.setShelfId(id)}
    />
  ));
  return (
    <View className="gap-2 pb-2">
      <Field
        label="Search kits"
        hideLabel
        icon={Search}
        placeholder="Search kits and their items"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={list.search}
        onChangeText={list.setSearch}
      />
      {useIsWide() ? (
        <View className="flex-row flex-wrap gap-x-2">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
        >
          <View className="flex-row gap-2 px-4">{chips}</View>
        </ScrollView>
      )}
    </View>
  );
}

export function KitList({
  list,
  openId,
  onOpen,
}: {
  list: KitListModel;
  openId: string | undefined;
  onOpen(kitId: string): void;
}) {
  const { own } = list;
  return (
    <FlatList
      data={list.groups}
      initialNumToRender={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 12, paddingBottom: 24 }}
      ListHeaderComponent={
        own.error && (
          <Note
            warning
            message={`Your own kits could not be read. ${explainFailure(own.error)}`}
          >
            <Button label="Try again" onPress={own.retry} />
          </Note>
        )
      }
      ListEmptyComponent={
        <Blank
          icon={Search}
          title="No kits match"
          message="Try a material or a trade, such as “tile” or “plumbing”."
        >
          <Button
            label="Show all kits"
            onPress={() => {
              list.setSearch('');
              list.setShelfId(null);
            }}
          />
        </Blank>
      }
      renderItem={({ item: group }) => (
        <Card>
          <View className="flex-row items-center gap-2 px-4 py-3">
            {group.color && <Dot colour={group.color} />}
            <Text variant="label" role="heading" className="shrink">
              {group.name}
            </Text>
          </View>
          {group.found.map(({ kit, itemNames }) => (
            <View key={kit.id} className="border-t border-line">
              <Row
                title={kit.name}
                detail={itemNames.join(' · ') || kit.summary}
                accessibilityState={{ selected: kit.id === openId }}
                onPress={() => onOpen(kit.id)}
              />
              {kit.id === openId && (
                <View className="absolute inset-y-0 left-0 w-1 bg-primary" />
              )}
            </View>
          ))}
        </Card>
      )}
    />
  );
}
