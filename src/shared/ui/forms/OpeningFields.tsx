import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import type { Opening } from '../../domain/entities';
import {
  openingSlots,
  usualOpening,
} from '../../domain/forms/measurementSlots';
import { SlotRefusal, type Take } from '../../domain/forms/slots';
import { useJob } from '../hooks/useJob';
import { Button, IconButton, Labelled, Text } from '../kit';
import { SlotField } from './SlotField';
import type { SlotForm } from './useSlots';

const LABEL = 'Doors and windows';

export const openingsRefusal = () =>
  new SlotRefusal(LABEL, 'These openings are larger than their wall.');

/** The rows of a list of doors and windows that is being edited. */
export function useOpeningRows(first: readonly Opening[]) {
  const system = useJob(job => job.project.unitSystem);
  // A removed row keeps its place, so that what was typed in the others stays theirs.
  const [all, setAll] = useState(
    first.map(opening => ({ opening, isKept: true })),
  );
  const rows = all.flatMap(({ opening, isKept }, index) => {
    const number = all
      .slice(0, index + 1)
      .filter(row => row.opening.type === opening.type).length;
    const title = `${opening.type === 'door' ? 'Door' : 'Window'} ${number}`;
    const remove = () =>
      setAll(
        all.map((row, i) => (i === index ? { opening, isKept: false } : row)),
      );
    return isKept
      ? { title, remove, ...openingSlots(title, opening, system) }
      : [];
  });
  return {
    rows,
    add: (type: Opening['type']) =>
      setAll([...all, { opening: usualOpening(type, system), isKept: true }]),
    build: (take: Take) => rows.map(row => row.build(take)),
  };
}

export function OpeningFields({
  form,
  openings: { rows, add },
  hideLabel,
}: {
  form: SlotForm;
  openings: ReturnType<typeof useOpeningRows>;
  hideLabel?: boolean;
}) {
  return (
    <Labelled
      label={LABEL}
      hideLabel={hideLabel}
      problem={form.refusal?.slotName === LABEL ? form.refusal.message : null}
    >
      <View className="gap-2">
        {rows.map(({ title, slots, remove }) => (
          <View key={title} className="rounded-xl border border-line pb-3">
            <View className="flex-row items-center pl-3">
              <Text variant="label" className="flex-1">
                {title}
              </Text>
              <IconButton
                label={`Remove ${title.toLowerCase()}`}
                icon={X}
                tone="soft"
                onPress={remove}
              />
            </View>
            <View className="flex-row gap-2 px-3">
              {slots.map(slot => (
                <SlotField
                  key={slot.name}
                  form={form}
                  slot={slot}
                  className={slot.bareUnit ? 'flex-1' : 'w-16'}
                />
              ))}
            </View>
          </View>
        ))}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Add door"
            icon={Plus}
            className="grow"
            onPress={() => add('door')}
          />
          <Button
            label="Add window"
            icon={Plus}
            className="grow"
            onPress={() => add('window')}
          />
        </View>
      </View>
    </Labelled>
  );
}
