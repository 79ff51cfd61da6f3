import { View } from 'react-native';
import { GENERAL_TRADE, newLineItem } from '../../../shared/domain/entities';
import {
  choiceSlot,
  numberSlot,
  optional,
  wordsSlot,
} from '../../../shared/domain/forms/slots';
import { added } from '../../../shared/domain/job/changes';
import { KIND_NAMES } from '../../../shared/domain/job/itemNames';
import {
  parseAboveZero,
  parseWholeNumber,
  parseZeroOrMore,
} from '../../../shared/domain/numbers/parseNumber';
import { plainUnit, unitOf } from '../../../shared/domain/units/units';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { SlotField } from '../../../shared/ui/forms/SlotField';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import {
  useNotation,
  useSettings,
  useTradeOptions,
} from '../../../shared/ui/hooks/useServices';
import { afterClosing, Dialog, parseName } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { addTypedCost } from '../application/itemEdits';
import { KINDS } from '../domain/unitChoices';

interface Props {
  tradeId?: string;
  onAdded(): void;
  onClose(): void;
}

function useNameAndTrade(placeholder: string, tradeId = GENERAL_TRADE.id) {
  const trades = useTradeOptions();
  return {
    name: {
      ...wordsSlot('Name', undefined, { placeholder }),
      parse: parseName,
    },
    trade: choiceSlot('Trade', tradeId, trades),
  };
}

/** Asks only what an item cannot do without, then opens its editor. */
export function NewItemDialog({ tradeId, onAdded, onClose }: Props) {
  const { job } = useDesk();
  const settings = useSettings();
  const routes = useRoutes();
  const edit = useEdit();
  const form = useSlots();
  const { name, trade } = useNameAndTrade('Such as Baseboard', tradeId);
  const kind = choiceSlot(
    'Measured by',
    undefined,
    KINDS.map(value => ({
      value,
      label: `${KIND_NAMES[value]} (${plainUnit(value, job.project.unitSystem)})`,
    })),
  );

  const create = () => {
    const item = form.read(take =>
      newLineItem(job, settings, {
        name: take(name),
        tradeId: take(trade),
        kind: take(kind),
      }),
    );
    if (item && edit('Add item', () => [added('lineItems', item)])) {
      onAdded();
      afterClosing(() =>
        routes.navigate('Item', { projectId: item.projectId, itemId: item.id }),
      );
    }
  };

  return (
    <Dialog
      title="New item"
      onClose={onClose}
      footer={
        <FormButtons action="Create item" onPress={create} onCancel={onClose} />
      }
    >
      <SlotField
        form={form}
        slot={name}
        autoFocus
        maxLength={200}
        onSubmitEditing={create}
      />
      <SlotField form={form} slot={kind} />
      <SlotField form={form} slot={trade} />
    </Dialog>
  );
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
