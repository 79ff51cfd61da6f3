import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { Slot } from '../../../shared/domain/forms/slots';
import { OpenSides } from '../../../shared/ui/forms/OpenSides';
import { SlotField, type Focusable } from '../../../shared/ui/forms/SlotField';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { Button, Card, Choice, Segmented, Text } from '../../../shared/ui/kit';
import type { ReadingFormModel } from '../hooks/useReadingForm';

const MODES = [
  { value: 'room', label: 'Room' },
  { value: 'area', label: 'Area' },
  { value: 'length', label: 'Length' },
  { value: 'count', label: 'Count' },
] as const;

/** Enter moves on from field to field, saves after the last and comes back to the first, so the keyboard never closes. */
export function ReadingForm({ model }: { model: ReadingFormModel }) {
  const { form, slots, item, items } = model;
  const isRoom = model.mode === 'room';
  const trades = useTrades();
  const inputs = useRef(new Map<string, Focusable | null>());
  const [hasMore, setMore] = useState(false);

  const order: readonly Slot[] = [slots.itemName, slots.name, ...slots.sizes];
  const focus = (slot: Slot) => inputs.current.get(slot.name)?.focus();
  const add = () => model.add() && focus(slots.name);
  const field = (slot: Slot, className?: string) => {
    const next = order.at(order.indexOf(slot) + 1);
    return (
      <SlotField
        key={slot.name}
        ref={input => {
          inputs.current.set(slot.name, input);
        }}
        form={form}
        slot={slot}
        className={className}
        maxLength={200}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={next ? () => focus(next) : add}
      />
    );
  };

  return (
    <Card className="gap-3 p-4">
      <Segmented
        label="Kind of reading"
        hideLabel
        options={MODES}
        value={model.mode}
        onChange={model.setMode}
      />
      {items.length > 0 && (
        <Choice
          label={isRoom ? 'Floor finish' : 'Item'}
          options={[
            { value: null, label: 'New item' },
            ...items.map(({ id, name, tradeId }) => ({
              value: id,
              label: name,
              colour: trades.find(trade => trade.id === tradeId)?.color,
            })),
          ]}
          value={item?.id ?? null}
          onChange={model.pickItem}
        />
      )}
      {!item && field(slots.itemName)}
      {field(slots.name)}
      <View className="flex-row gap-2">
        {slots.sizes.map(slot => field(slot, 'flex-1'))}
      </View>
      <Text
        testID="reading-figures"
        aria-live="polite"
        tone={model.figures ? 'ink' : 'soft'}
        weight={model.figures ? 'medium' : 'regular'}
      >
        {model.figures ?? 'Enter moves on, and saves after the last field.'}
      </Text>
      {hasMore && isRoom && (
        <OpenSides value={model.openEdges} onChange={model.setOpenEdges} />
      )}
      {hasMore && (
        <SlotField form={form} slot={slots.location} maxLength={200} />
      )}
      <Button label="Add reading" icon={Plus} look="primary" onPress={add} />
      {!hasMore && (
        <Button
          label={isRoom ? 'Open sides and location' : 'Set a location'}
          look="plain"
          className="-my-2"
          onPress={() => setMore(true)}
        />
      )}
    </Card>
  );
}
