import { useEffect, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import {
  accepted,
  refused,
  type Parsed,
  type Parser,
} from '../../domain/numbers/parseNumber';
import { useNotation } from '../hooks/useServices';
import { Field, type FieldProps } from './Field';
import { UnsavedTextContext, whileTyping } from './typing';

export const parseName: Parser<string> = text =>
  text.trim() ? accepted(text.trim()) : refused('Enter a name.');

export const parseText: Parser<string> = text => accepted(text.trim());

/** No number pad has ' " or /, and only iOS has a keyboard that opens on them. */
export const LENGTH_KEYBOARD = {
  keyboardType: Platform.select<TextInputProps['keyboardType']>({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
  }),
  autoCorrect: false,
  autoCapitalize: 'none',
} as const;

export const NUMBER_KEYBOARD = {
  inputMode: 'decimal',
  // The number pad on iOS has no Enter key unless one is asked for.
  enterKeyHint: 'done',
  selectTextOnFocus: true,
} as const;

interface Props<T> extends Omit<FieldProps, 'value' | 'problem'> {
  /** The stored value, as text. */
  text: string;
  parse: Parser<T>;
  onCommit(value: T): void;
}

/**
 * Edits a stored value in place. What was typed is committed on Enter, on leaving the field and on
 * leaving the screen. Text that is refused stays, with the reason beside it, and the old value is kept.
 */
export function ValueField<T>({
  text,
  parse,
  onCommit,
  onBlur,
  onSubmitEditing,
  ...field
}: Props<T>) {
  const { decimalMark } = useNotation();
  const [draft, setDraft] = useState<{ text: string; problem?: string } | null>(
    null,
  );
  const pending = useRef<(() => void) | null>(null);
  useEffect(() => () => pending.current?.(), []);
  // A refused text must not hide a value that Undo or another control has set since, or pass to the next item of a reused row.
  useEffect(
    () => setDraft(now => (now?.problem ? null : now)),
    [text, field.label],
  );

  const commit = () => pending.current?.();
  const type = (typed: string) => {
    setDraft({ text: typed });
    pending.current = () => {
      pending.current = null;
      const parsed = parse(typed, decimalMark);
      setDraft(parsed.ok ? null : { text: typed, problem: parsed.problem });
      if (parsed.ok && typed !== text) {
        onCommit(parsed.value);
      }
    };
    whileTyping(commit);
  };

  return (
    <UnsavedTextContext value={null}>
      <Field
        value={draft?.text ?? text}
        problem={draft?.problem}
        onChangeText={type}
        onBlur={event => {
          commit();
          onBlur?.(event);
        }}
        onSubmitEditing={event => {
          commit();
          onSubmitEditing?.(event);
        }}
        {...field}
      />
    </UnsavedTextContext>
  );
}

export interface Entry<T> {
  /** Spread these on a `Field`. */
  readonly field: {
    value: string;
    problem: string | null;
    onChangeText(text: string): void;
  };
  readonly parsed: Parsed<T>;
  /** Gives `parsed`, and from then on shows its problem beside the field. */
  check(): Parsed<T>;
}

/** One field of a form that has its own Save button. */
export function useEntry<T>(firstText: string, parse: Parser<T>): Entry<T> {
  const [{ value, isChecked }, set] = useState({
    value: firstText,
    isChecked: false,
  });
  const parsed = parse(value, useNotation().decimalMark);
  return {
    parsed,
    field: {
      value,
      problem: isChecked && !parsed.ok ? parsed.problem : null,
      onChangeText: text => set({ value: text, isChecked: false }),
    },
    check() {
      set(now => ({ ...now, isChecked: true }));
      return parsed;
    },
  };
}
