import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { Slot } from '../../domain/forms/slots';
import { lengthParser } from '../../domain/numbers/parseLength';
import { useNotation } from '../hooks/useServices';
import {
  Choice,
  Field,
  LENGTH_KEYBOARD,
  NUMBER_KEYBOARD,
  Segmented,
  type FieldProps,
} from '../kit';
import { slotText, type SlotForm } from './useSlots';

const KEYBOARDS = {
  words: {},
  number: NUMBER_KEYBOARD,
  length: { ...LENGTH_KEYBOARD, selectTextOnFocus: true },
};

const MOST_SEGMENTS = 3;
const NO_UNIT = /^[\d\s.,/½⅓⅔¼¾⅛⅜⅝⅞-]*$/;

export interface Focusable {
  focus(): void;
}

interface Props extends Omit<FieldProps, 'label' | 'ref'> {
  form: SlotForm;
  slot: Slot;
  ref?: Ref<Focusable>;
}

/** Draws a slot. A length shows the unit that a bare number takes, and echoes how any other text was read. */
export function SlotField({ form, slot, className, ref, ...field }: Props) {
  const notation = useNotation();
  const input = useRef<TextInput>(null);
  const refusal = form.refusal?.slotName === slot.name ? form.refusal : null;
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    if (refusal) {
      input.current?.focus();
    }
  }, [refusal]);

  const text = form.textOf(slot);
  const labelled = {
    label: slot.caption ?? slot.name,
    problem: refusal?.message,
    hint: slot.hint,
    className,
  };
  if (slot.options) {
    const Picker = slot.options.length > MOST_SEGMENTS ? Choice : Segmented;
    return (
      <Picker
        {...labelled}
        options={slot.options.map(option => ({
          ...option,
          value: String(option.value),
        }))}
        value={text}
        onChange={value => form.type(slot, value)}
      />
    );
  }

  const placeholder = slotText(slot, 'placeholder', notation);
  const isBare = NO_UNIT.test(text || placeholder);
  const length =
    slot.bareUnit && lengthParser(slot.bareUnit)(text, notation.decimalMark);
  const reading = length?.ok ? notation.editableLength(length.value) : null;
  const isNews =
    reading && reading !== (isBare ? `${text} ${slot.bareUnit}` : text);
  return (
    <Field
      {...labelled}
      {...KEYBOARDS[slot.keys]}
      ref={input}
      aria-label={slot.name}
      hint={isNews ? `Reads as ${reading}` : slot.hint}
      suffix={slot.suffix ?? (isBare ? slot.bareUnit : undefined)}
      placeholder={placeholder}
      value={text}
      onChangeText={typed => form.type(slot, typed)}
      {...field}
    />
  );
}
