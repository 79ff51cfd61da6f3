import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { newId, timestamp, type Price } from '../../../shared/domain/entities';
import { settle } from '../../../shared/domain/numbers/decimal';
import {
  orBlank,
  parseAboveZero,
  parseZeroOrMore,
} from '../../../shared/domain/numbers/parseNumber';
import { plainUnit } from '../../../shared/domain/units/units';
import { FormButtons } from '../../../shared/ui/forms/FormButtons';
import { useNotation, useSettings } from '../../../shared/ui/hooks/useServices';
import {
  ask,
  Button,
  Choice,
  Dialog,
  Field,
  NUMBER_KEYBOARD,
  parseName,
  showToast,
  useEntry,
} from '../../../shared/ui/kit';
import { CurrencyField } from '../../../shared/ui/RegionFields';
import {
  identityOf,
  productOf,
  tidied,
  type PriceBook,
  type PriceFields,
} from '../domain/PriceBook';
import { isPack } from '../domain/takePrice';
import { usePriceBook } from '../hooks/usePriceBook';
import { usePriceWords } from '../hooks/usePriceWords';
import { BasisField, unitOptions } from './fields';

interface Props {
  title: string;
  book: PriceBook;
  /** A price of the book, or what a new one starts with. */
  start: Partial<Price>;
  /** An item's material and its whole cost, for the price to follow the choice between them. */
  amounts?: Record<Price['basis'], number | undefined>;
  onSaved?(price: Price): void;
  onClose(): void;
}

export function PriceDialog({
  title,
  book,
  start,
  amounts,
  onSaved,
  onClose,
}: Props) {
  const notation = useNotation();
  const words = usePriceWords();
  const { currency, unitSystem } = useSettings();
  const prices = usePriceBook();
  const stored = book.price(start.id ?? null);
  const figure = (value: number | undefined, fewest: number) =>
    value === undefined ? '' : notation.editable(value, fewest);

  const [form, setForm] = useState({
    code: start.code ?? '',
    section: start.section ?? '',
    unit: start.unit ?? 'EA',
    coversUnit: start.covers?.unit ?? plainUnit('area', unitSystem),
    currency: start.currency ?? currency,
    basis: start.basis ?? 'material',
  });
  const set = (more: Partial<typeof form>) =>
    setForm(now => ({ ...now, ...more }));
  const name = useEntry(start.name ?? '', parseName);
  const amount = useEntry(figure(start.amount, 2), parseZeroOrMore);
  const covers = useEntry(
    figure(start.covers?.value, 0),
    orBlank(parseAboveZero),
  );

  /** Null if another price is known the same way, and the user must think again. */
  async function idFor(fields: PriceFields): Promise<string | null> {
    const alike = book.known(identityOf(fields));
    const others = alike.filter(price => price !== stored);
    const same = others.find(price => productOf(price) === productOf(fields));
    const twin = same ?? others.at(0);
    const clash =
      twin &&
      `“${twin.name}”, at ${words.whole(twin)}, has the same ${twin.code ? 'code' : 'section, name and unit'}.`;
    if (!clash || (stored && !same && alike.includes(stored))) {
      return stored?.id ?? newId();
    }
    if (stored) {
      showToast(clash);
      return null;
    }
    return ask({
      title: 'Replace that price?',
      message: clash,
      answers: same
        ? [{ label: 'Replace', value: twin.id, look: 'primary' }]
        : [
            { label: 'Replace', value: twin.id },
            { label: 'Keep both', value: newId(), look: 'primary' },
          ],
    });
  }

  const save = async () => {
    const [named, typed, size] = [name.check(), amount.check(), covers.check()];
    const hasSize = isPack(form.unit);
    if (!named.ok || !typed.ok || (hasSize && !size.ok)) {
      return;
    }
    // The field shows six places, and a price that was not retyped keeps the rest.
    const given = amounts?.[form.basis] ?? start.amount;
    const isAsGiven = amount.field.value === figure(given, 2);
    const fields = {
      name: tidied(named.value),
      code: tidied(form.code) || null,
      section: tidied(form.section) || null,
      unit: form.unit,
      amount: settle((isAsGiven && given) || typed.value),
      currency: form.currency,
      basis: form.basis,
      covers:
        hasSize && size.ok && size.value
          ? { value: settle(size.value), unit: form.coversUnit }
          : null,
    };
    const id = await idFor(fields);
    if (!id) {
      return;
    }
    const price = { ...fields, id, updatedAt: timestamp() };
    prices.save([price]);
    onClose();
    onSaved?.(price);
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<FormButtons action="Save" onPress={save} onCancel={onClose} />}
    >
      <Field
        label="Name"
        autoFocus={!start.name}
        onSubmitEditing={save}
        {...name.field}
      />
      <View className="flex-row gap-3">
        <Field
          label="Price"
          className="flex-1"
          prefix={notation.currencySign(form.currency)}
          onSubmitEditing={save}
          {...NUMBER_KEYBOARD}
          {...amount.field}
        />
        <Choice
          label="Per"
          className="flex-1"
          options={unitOptions(start.unit ?? 'EA')}
          value={form.unit}
          onChange={unit => set({ unit })}
        />
      </View>
      {isPack(form.unit) && (
        <View className="flex-row gap-3">
          <Field
            label="One covers"
            placeholder="Optional"
            className="flex-1"
            onSubmitEditing={save}
            {...NUMBER_KEYBOARD}
            {...covers.field}
          />
          <Choice
            label="Coverage unit"
            className="flex-1"
            options={unitOptions(form.coversUnit)}
            value={form.coversUnit}
            onChange={coversUnit => set({ coversUnit })}
          />
        </View>
      )}
      <BasisField
        value={form.basis}
        onChange={basis => {
          set({ basis });
          if (
            amounts &&
            amount.field.value === figure(amounts[form.basis], 2)
          ) {
            amount.field.onChangeText(figure(amounts[basis], 2));
          }
        }}
      />
      <View className="flex-row gap-3">
        <Field
          label="Code"
          placeholder="Optional"
          className="flex-1"
          autoCorrect={false}
          value={form.code}
          onChangeText={code => set({ code })}
          onSubmitEditing={save}
        />
        <Field
          label="Section"
          placeholder="Optional"
          className="flex-1"
          value={form.section}
          onChangeText={section => set({ section })}
          onSubmitEditing={save}
        />
      </View>
      <CurrencyField
        value={form.currency}
        onChange={code => set({ currency: code })}
      />
      {stored && (
        <Button
          label="Delete price"
          icon={Trash2}
          look="danger-outline"
          onPress={() => {
            onClose();
            prices.remove([stored], stored.name);
          }}
        />
      )}
    </Dialog>
  );
}
