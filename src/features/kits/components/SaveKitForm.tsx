import Package from 'lucide-react-native/icons/package';
import { FlatList, View } from 'react-native';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { Blank, Button, Checkbox, Dialog, Field } from '../../../shared/ui/kit';
import { useSaveKit } from '../hooks/useSaveKit';
import { ItemPrice } from './ItemPrice';
import { TickHeading } from './TickHeading';

const TITLE = 'Save as a kit';

export default function SaveKitForm({ onClose }: { onClose(): void }) {
  const { name, choices, ticks, currency, save } = useSaveKit(onClose);
  const trades = useTrades();
  if (choices.length === 0) {
    return (
      <Dialog title={TITLE} onClose={onClose}>
        <Blank
          icon={Package}
          title="No items to save"
          message="Add and price some items, then save them as a kit for the next project."
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={TITLE}
      content="list"
      onClose={onClose}
      footer={
        <Button
          label="Save kit"
          look="primary"
          className="grow"
          disabled={ticks.count === 0}
          onPress={save}
        />
      }
    >
      <Field
        label="Kit name"
        className="px-4"
        hint="A kit keeps prices, waste and conversions, but no measurements."
        autoFocus
        maxLength={200}
        onSubmitEditing={save}
        {...name.field}
      />
      <FlatList
        data={choices}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListHeaderComponent={<TickHeading title="Items" ticks={ticks} />}
        renderItem={({ item }) => (
          <View className="border-t border-line py-1.5">
            <Checkbox
              label={item.name}
              detail={trades.find(({ id }) => id === item.tradeId)?.name}
              value={!ticks.unticked.has(item.id)}
              onChange={isTicked => ticks.set(item.id, isTicked)}
              trailing={<ItemPrice item={item} currency={currency} />}
            />
          </View>
        )}
      />
    </Dialog>
  );
}
