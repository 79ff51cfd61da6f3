import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { OwnKit } from '../../../shared/domain/entities';
import { useTradeOptions } from '../../../shared/ui/hooks/useServices';
import {
  Button,
  Checkbox,
  Choice,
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
  const { kitName, rows, ticks, save, remove, close, ...adding } = useKitEditor(
    kit,
    onClose,
  );
  const trades = useTradeOptions();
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
      <Field label="Kit name" maxLength={200} {...kitName.field} />
      {rows.map(({ item, isNew, name, cost, waste }) => {
        const called = item.name || 'new item';
        const isKept = !ticks.unticked.has(item.id);
        return (
          <View key={item.id} className="gap-2 border-t border-line pt-2">
            <Checkbox
              label={`Keep ${called}`}
              value={isKept}
              onChange={isTicked => ticks.set(item.id, isTicked)}
            />
            {isKept && (
              <Field
                label={`Name of ${called}`}
                placeholder="Item name"
                autoFocus={isNew}
                hideLabel
                maxLength={200}
                {...name.field}
              />
            )}
            {isKept && isNew && (
              <>
                <Choice
                  label="Quantity"
                  options={adding.origins.map(({ label, fields }) => ({
                    label,
                    value: fields,
                  }))}
                  value={
                    adding.origins.find(
                      ({ fields }) => fields.follows === item.follows,
                    )?.fields
                  }
                  onChange={fields => adding.changeItem(item.id, { ...fields })}
                />
                <Choice
                  label="Trade"
                  options={trades}
                  value={item.tradeId}
                  onChange={tradeId => adding.changeItem(item.id, { tradeId })}
                />
              </>
            )}
            {isKept && !item.measureOnly && (
              <View className="flex-row gap-3">
                <Field
                  label="Unit cost"
                  aria-label={`Unit cost of ${called}`}
                  className="flex-[2]"
                  suffix={`${kit.currency} per ${item.unit}`}
                  {...NUMBER_KEYBOARD}
                  {...cost.field}
                />
                <Field
                  label="Waste"
                  aria-label={`Waste on ${called}`}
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
      <Button label="Add item" icon={Plus} onPress={adding.addItem} />
    </Dialog>
  );
}
