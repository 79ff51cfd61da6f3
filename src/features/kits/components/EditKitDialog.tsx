import { View } from 'react-native';
import type { OwnKit } from '../../../shared/domain/entities';
import {
  Button,
  Checkbox,
  Dialog,
  Field,
  NUMBER_KEYBOARD,
} from '../../../shared/ui/kit';
import { useKitEditor } from '../hooks/useKitEditor';

export function EditKitDialog({
  kit,
  onClose,
}: {
  kit: OwnKit;
  onClose(): void;
}) {
  const { kitName, rows, ticks, save, remove, close } = useKitEditor(
    kit,
    onClose,
  );
  return (
    <Dialog
      title="Edit kit"
      onClose={close}
      footer={
        <>
          <Button label="Delete kit" look="danger-outline" onPress={remove} />
          <Button
            label="Save kit"
            look="primary"
            className="grow"
            disabled={ticks.count === 0}
            onPress={save}
          />
        </>
      }
    >
      <Field
        label="Kit name"
        maxLength={200}
        hint="To add items or change conversions, do so in a project and save the kit again under this name."
        {...kitName.field}
      />
      {rows.map(({ item, name, cost, waste }) => {
        const isKept = !ticks.unticked.has(item.id);
        return (
          <View key={item.id} className="gap-2 border-t border-line pt-2">
            <Checkbox
              label={`Keep ${item.name}`}
              value={isKept}
              onChange={isTicked => ticks.set(item.id, isTicked)}
            />
            {isKept && (
              <Field
                label={`Name of ${item.name}`}
                hideLabel
                maxLength={200}
                {...name.field}
              />
            )}
            {isKept && !item.measureOnly && (
              <View className="flex-row gap-3">
                <Field
                  label="Unit cost"
                  aria-label={`Unit cost of ${item.name}`}
                  className="flex-[2]"
                  suffix={`${kit.currency} per ${item.unit}`}
                  {...NUMBER_KEYBOARD}
                  {...cost.field}
                />
                <Field
                  label="Waste"
                  aria-label={`Waste on ${item.name}`}
                  className="flex-1"
                  suffix="%"
                  {...NUMBER_KEYBOARD}
                  {...waste.field}
                />
              </View>
            )}
          </View>
        );
      })}
    </Dialog>
  );
}
