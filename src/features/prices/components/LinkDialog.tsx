import { View } from 'react-native';
import type { LineItem, Price } from '../../../shared/domain/entities';
import { product } from '../../../shared/domain/numbers/decimal';
import { unitOf } from '../../../shared/domain/units/units';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import {
  Dialog,
  Field,
  Note,
  NUMBER_KEYBOARD,
  Text,
} from '../../../shared/ui/kit';
import { coverageOf } from '../domain/takePrice';
import { useLinking } from '../hooks/useLinking';
import { usePriceBook } from '../hooks/usePriceBook';
import { PriceLine } from './PriceLine';

interface Props {
  item: LineItem;
  price: Price;
  onLink(priced: LineItem): void;
  onClose(): void;
}

/** Shows what a price would make of an item's unit cost, and asks for what that takes. */
export function LinkDialog({ item, price, onLink, onClose }: Props) {
  const notation = useNotation();
  const { save } = usePriceBook();
  const linking = useLinking(item, price);
  const { asked, priced, currency } = linking;
  const cost = (value: number | null) =>
    value === null ? 'Unpriced' : notation.unitCost(value, currency);
  const apply = () => {
    linking.showProblems();
    if (priced) {
      if (asked.covers) {
        save([linking.price]);
      }
      onClose();
      onLink(priced);
    }
  };

  const heading = (
    <View className="flex-row items-center gap-3">
      <PriceLine price={price} />
    </View>
  );
  if (!linking.canLink) {
    const [sold, wanted] = [price, item].map(({ unit }) => unitOf(unit).name);
    return (
      <Dialog title="This price does not fit" onClose={onClose}>
        {heading}
        <Note
          warning
          message={`It is in ${sold}, and the item is in ${wanted}. Give the item a conversion that leads to ${sold}, or choose another price.`}
        />
      </Dialog>
    );
  }

  const number = { ...NUMBER_KEYBOARD, onSubmitEditing: apply };
  const money = { ...number, prefix: notation.currencySign(currency) };
  const packSize =
    price.unit === item.unit && !price.covers && coverageOf(item);
  const parts = priced?.costParts;
  return (
    <Dialog
      title="Use this price"
      onClose={onClose}
      footer={<FormButtons action="Apply" onPress={apply} onCancel={onClose} />}
    >
      {heading}
      {asked.covers && (
        <Field
          label={
            price.unit === 'EA' ? 'One covers' : `One ${price.unit} covers`
          }
          suffix={linking.coversUnit}
          hint="Kept with the price, for the next item too."
          {...number}
          {...asked.covers.field}
        />
      )}
      {packSize && (
        <Note
          message={`The item counts on one ${item.unit} covering ${notation.amount(packSize)}. If this one differs, change the item's conversion.`}
        />
      )}
      {asked.exchange && (
        <Field
          label="Exchange rate"
          prefix={`1 ${price.currency} =`}
          suffix={currency}
          {...number}
          {...asked.exchange.field}
        />
      )}
      {asked.labour && (
        <Field
          label="Labour to keep"
          suffix={`/ ${item.unit}`}
          hint={`This price is for material only. How much of the item's ${cost(item.unitCost)} is labour? Enter 0 if none.`}
          {...money}
          {...asked.labour.field}
        />
      )}
      {asked.labourRate && (
        <Field
          label="Labour rate"
          suffix="/ hr"
          hint="Labour is kept as hours at this rate."
          {...money}
          {...asked.labourRate.field}
        />
      )}
      <View
        testID="linked-cost"
        aria-live="polite"
        className="gap-0.5 rounded-xl bg-quiet p-3"
      >
        <Text variant="label" tone="on-quiet">
          Unit cost
        </Text>
        <Text variant="heading">
          {cost(item.unitCost)} → {priced ? cost(priced.unitCost) : '?'} per{' '}
          {item.unit}
        </Text>
        <Text tone="on-quiet">
          {price.basis === 'installed'
            ? 'An installed price replaces the whole cost, labour included.'
            : parts
              ? `${cost(parts.material)} material + ${cost(product(parts.labourHours, parts.labourRate))} labour + ${cost(parts.equipment)} equipment`
              : 'Only the material changes.'}
        </Text>
      </View>
    </Dialog>
  );
}
