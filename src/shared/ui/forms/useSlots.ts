import { useState } from 'react';
import { SlotRefusal, type Slot, type Take } from '../../domain/forms/slots';
import type { Notation } from '../../domain/numbers/Notation';
import { useNotation } from '../hooks/useServices';

export interface SlotForm {
  readonly refusal: SlotRefusal | null;
  textOf(slot: Slot): string;
  type(slot: Slot, text: string): void;
  /** Forgets what was typed, except in these slots. */
  clear(kept?: readonly Slot[]): void;
  /** What the form makes so far, or null while a slot is not ready. */
  peek<T>(build: (take: Take) => T): T | null;
  /** The same, and a refusal shows beside its slot. */
  read<T>(build: (take: Take) => T): T | null;
}

export function slotText(
  slot: Slot,
  part: 'value' | 'placeholder',
  notation: Notation,
): string {
  const value = slot[part];
  if (typeof value === 'number') {
    return notation.editable(slot.shownAs?.(value) ?? value);
  }
  return value && typeof value === 'object'
    ? notation.editableLength(value)
    : String(value ?? '');
}

/** Holds what is typed in a form whose inputs are declared as slots, and so can come and go. */
export function useSlots(): SlotForm {
  const notation = useNotation();
  const [texts, setTexts] = useState<Partial<Record<string, string>>>({});
  const [refusal, setRefusal] = useState<SlotRefusal | null>(null);

  const take: Take = slot => {
    const text = texts[slot.name];
    if (text === undefined && slot.value !== undefined) {
      return slot.value;
    }
    const parsed = slot.parse(text ?? '', notation.decimalMark);
    if (!parsed.ok) {
      throw new SlotRefusal(slot.name, parsed.problem);
    }
    return parsed.value;
  };

  function attempt<T>(
    build: (take: Take) => T,
    onRefusal?: (refusal: SlotRefusal) => void,
  ): T | null {
    try {
      return build(take);
    } catch (error) {
      if (!(error instanceof SlotRefusal)) {
        throw error;
      }
      onRefusal?.(error);
      return null;
    }
  }

  return {
    refusal,
    textOf: slot => texts[slot.name] ?? slotText(slot, 'value', notation),
    type(slot, text) {
      setTexts(now => ({ ...now, [slot.name]: text }));
      setRefusal(null);
    },
    clear(kept = []) {
      setTexts(now =>
        Object.fromEntries(kept.map(({ name }) => [name, now[name]])),
      );
      setRefusal(null);
    },
    peek: build => attempt(build),
    read: build => attempt(build, setRefusal),
  };
}
