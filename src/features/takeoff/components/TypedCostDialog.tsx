import { View } from 'react-native';
import {
  choiceSlot,
  numberSlot,
  optional,
} from '../../../shared/domain/forms/slots';
import {
  parseAboveZero,
  parseWholeNumber,
  parseZeroOrMore,
} from '../../../shared/domain/numbers/parseNumber';
import { unitOf } from '../../../shared/domain/units/units';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { SlotField } from '../../../shared/ui/forms/SlotField';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useSettings } from '../../../shared/ui/hooks/useServices';
import { Dialog } from '../../../shared/ui/kit';
import { addTypedCost } from '../application/itemEdits';
import { useNameAndTrade } from '../hooks/useNameAndTrade';

interface Props {
  tradeId?: string;
  onAdded(): void;
  onClose(): void;
}

const COST_UNITS = ['LS', 'EA', 'hr', 'day', 'week'].map(value => ({
  value,
  label: unitOf(value).name,
}));

export function TypedCostDialog({ tradeId, onAdded, onClose }: Props) {
  const settings = useSettings();
  const edit = useEdit();
  const form = useSlots();
  const sign = useNotation().currencySign(useJob(job => job.project.currency));
  const { name, trade } = useNameAndTrade(
    'Permit, dumpster, supervision',
    tradeId,
  );
  const unit = choiceSlot('Unit', undefined, COST_UNITS);
  const quantity = numberSlot(
    'How many',
    1,
    unitOf(form.textOf(unit)).whole ? parseWholeNumber : parseAboveZero,
  );
  const cost = optional(
    numberSlot('Unit cost', undefined, parseZeroOrMore, {
      suffix: `/ ${form.textOf(unit)}`,
    }),
  );

  const add = () => {
    const typed = form.read(take => ({
      name: take(name),
      quantity: take(quantity),
      unit: take(unit),
      unitCost: take(cost),
      tradeId: take(trade),
    }));
    if (
      typed &&
      edit(
        'Add cost',
        job => addTypedCost(job, settings, typed),
        `Added ${typed.name}`,
      )
    ) {
      onAdded();
    }
  };

  return (
    <Dialog
      title="Unmeasured cost"
      onClose={onClose}
      footer={
        <FormButtons action="Add cost" onPress={add} onCancel={onClose} />
      }
    >
      <SlotField form={form} slot={name} autoFocus maxLength={200} />
      <View className="flex-row gap-3">
        <SlotField form={form} slot={quantity} className="flex-1" />
        <SlotField form={form} slot={unit} className="flex-1" />
      </View>
      <SlotField form={form} slot={cost} prefix={sign} onSubmitEditing={add} />
      <SlotField form={form} slot={trade} />
    </Dialog>
  );
}
