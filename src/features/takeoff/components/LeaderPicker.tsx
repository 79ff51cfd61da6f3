import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import type { Follow, LineItem } from '../../../shared/domain/entities';
import { useDesk, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useTrade } from '../../../shared/ui/hooks/useServices';
import {
  Blank,
  Button,
  Dialog,
  Dot,
  Field,
  Note,
  Row,
} from '../../../shared/ui/kit';
import { leaderChoices, takeChoices } from '../domain/followChoices';
import { itemsMatching } from '../domain/takeoffRows';

function LeaderRow({ item, onPress }: { item: LineItem; onPress(): void }) {
  const trade = useTrade(item.tradeId);
  const measured = useJob(job => job.line(item.id)?.measured ?? 0);
  return (
    <Row
      title={item.name}
      detail={`${trade.name} · ${useNotation().quantity(measured, item.unit)}`}
      leading={<Dot colour={trade.color} />}
      onPress={onPress}
    />
  );
}

/** Asks which item to follow, and then what to take from it. */
export function LeaderPicker({
  item,
  onPick,
  onClose,
}: {
  item: LineItem;
  onPick(follow: Follow): void;
  onClose(): void;
}) {
  const { job } = useDesk();
  const notation = useNotation();
  const [leaders] = useState(() => leaderChoices(job, item));
  const [search, setSearch] = useState('');
  const [leader, setLeader] = useState<LineItem | null>(null);

  if (leader) {
    const choices = takeChoices(job, item, leader.id);
    return (
      <Dialog
        title={`Take from “${leader.name}”`}
        onClose={onClose}
        content="list"
      >
        <ScrollView>
          {choices.map(({ takes, title, amount }) => (
            <Row
              key={takes}
              title={title}
              detail={notation.quantity(amount.value, amount.unit)}
              onPress={() => onPick({ itemId: leader.id, takes })}
            />
          ))}
          <View className="gap-3 p-4">
            <Note
              message={
                choices.length > 0
                  ? 'Its waste is never passed on.'
                  : `It has nothing more that adds to what “${item.name}” already measures.`
              }
            />
            <Button
              label="Choose another item"
              onPress={() => setLeader(null)}
            />
          </View>
        </ScrollView>
      </Dialog>
    );
  }
  return (
    <Dialog title="Follow an item" onClose={onClose} content="list">
      <Field
        label="Search items"
        placeholder="Search items"
        hideLabel
        icon={Search}
        className="px-4 pb-2"
        value={search}
        onChangeText={setSearch}
      />
      <FlatList
        data={itemsMatching(leaders, search)}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: each }) => (
          <LeaderRow item={each} onPress={() => setLeader(each)} />
        )}
        ListEmptyComponent={
          <Blank
            icon={Link}
            title="No item to follow"
            message="An item cannot follow itself, or one that follows it."
          />
        }
      />
    </Dialog>
  );
}
