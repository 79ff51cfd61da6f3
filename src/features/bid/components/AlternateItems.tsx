import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Alternate, LineItem } from '../../../shared/domain/entities';
import { namedLike } from '../../../shared/domain/search';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { Button, Chip, Dialog, Field, Text } from '../../../shared/ui/kit';
import { placeInAlternate } from '../application/alternateEdits';

const ROLES = [
  ['add', 'Add'],
  ['deduct', 'Deduct'],
] as const;

export function AlternateItems({
  alternate: { id, name },
  onClose,
}: {
  alternate: Alternate;
  onClose(): void;
}) {
  const edit = useEdit();
  const [sought, setSought] = useState('');
  const all = useJob(job => job.items);
  const items = namedLike(all, sought).filter(
    item => !item.measureOnly && (item.alternate?.id ?? id) === id,
  );

  const row = (item: LineItem) => (
    <View className="flex-row items-center gap-2 border-t border-line px-4 py-1">
      <Text className="flex-1" numberOfLines={3}>
        {item.name}
      </Text>
      {ROLES.map(([role, label]) => {
        const isOn = item.alternate?.role === role;
        return (
          <Chip
            key={role}
            label={label}
            aria-label={`${label} ${item.name}`}
            selected={isOn}
            onPress={() =>
              edit('Change alternate', job =>
                placeInAlternate(job, item.id, isOn ? null : { id, role }),
              )
            }
          />
        );
      })}
    </View>
  );

  return (
    <Dialog
      title={name}
      content="list"
      onClose={onClose}
      footer={<Button label="Done" look="primary" onPress={onClose} />}
    >
      <Field
        label="Search items"
        placeholder="Search items"
        hideLabel
        icon={Search}
        className="px-4 pb-3"
        value={sought}
        onChangeText={setSought}
      />
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={
          <Text tone="soft" className="p-4 text-center">
            {sought
              ? 'No item has that name.'
              : 'Add items on the Takeoff tab first.'}
          </Text>
        }
      />
    </Dialog>
  );
}
