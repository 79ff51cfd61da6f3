import { View } from 'react-native';
import type { CostParts, LineItem } from '../../../shared/domain/entities';
import {
  numberSlot,
  optional,
  SlotRefusal,
  type Take,
} from '../../../shared/domain/forms/slots';
import { product } from '../../../shared/domain/numbers/decimal';
import { parseZeroOrMore } from '../../../shared/domain/numbers/parseNumber';
import {
  costOfParts,
  pricedByParts,
} from '../../../shared/domain/pricing/unitCost';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { SlotField } from '../../../shared/ui/forms/SlotField';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Dialog, Text } from '../../../shared/ui/kit';
import { useItemEdit } from '../hooks/useItemEdit';

const partSlot = (name: string, value: number | undefined, suffix: string) =>
  optional(
    numberSlot(name, value, parseZeroOrMore, { suffix, placeholder: 0 }),
  );

export function CostCalculator({
  item,
  onClose,
}: {
  item: LineItem;
  onClose(): void;
}) {
  const notation = useNotation();
  const { currency, labourRates } = useJob(job => job.project);
  const change = useItemEdit(item.id);
  const form = useSlots();

  const { costParts: kept, unit } = item;
  const material = partSlot('Material cost', kept?.material, `/ ${unit}`);
  const hours = partSlot('Labour hours', kept?.labourHours, `/ ${unit}`);
  const rate = partSlot(
    'Labour rate',
    kept?.labourRate ?? labourRates[item.tradeId],
    '/ hr',
  );
  const equipment = partSlot('Equipment', kept?.equipment, `/ ${unit}`);

  const partsFrom = (take: Take): CostParts => {
    // An empty form must not pass for a price of 0, nor a forgotten rate for free labour.
    if ([material, hours, equipment].every(slot => take(slot) === null)) {
      throw new SlotRefusal(
        material.name,
        'Enter a material cost, labour or equipment.',
      );
    }
    if (take(hours) && take(rate) === null) {
      throw new SlotRefusal(rate.name, 'Enter a rate for these hours.');
    }
    return {
      material: take(material) ?? 0,
      labourHours: take(hours) ?? 0,
      labourRate: take(rate) ?? 0,
      equipment: take(equipment) ?? 0,
    };
  };
  const apply = () => {
    const typed = form.read(partsFrom);
    if (typed && change(pricedByParts(typed))) {
      onClose();
    }
  };

  const parts = form.peek(partsFrom);
  const cost = (value: number) => notation.unitCost(value, currency);
  const field = { form, onSubmitEditing: apply };
  const money = { ...field, prefix: notation.currencySign(currency) };
  return (
    <Dialog
      title="Unit cost calculator"
      onClose={onClose}
      footer={<FormButtons action="Apply" onPress={apply} onCancel={onClose} />}
    >
      <SlotField {...money} slot={material} autoFocus={!kept} />
      <View className="flex-row gap-3">
        <SlotField {...field} slot={hours} className="flex-1" />
        <SlotField {...money} slot={rate} className="flex-1" />
      </View>
      <SlotField {...money} slot={equipment} />
      <View
        testID="calculated-cost"
        aria-live="polite"
        className="rounded-xl bg-quiet p-3"
      >
        <Text variant="label" tone="on-quiet">
          Cost per {unit}
        </Text>
        <Text variant="title" figures>
          {parts ? cost(costOfParts(parts)) : '–'}
        </Text>
        <Text tone="on-quiet">
          {parts
            ? `${cost(parts.material)} material + ${cost(product(parts.labourHours, parts.labourRate))} labour + ${cost(parts.equipment)} equipment`
            : 'Material + hours × rate + equipment'}
        </Text>
      </View>
    </Dialog>
  );
}
