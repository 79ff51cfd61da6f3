import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { afterClosing } from './afterClosing';
import { Dot } from './Badge';
import { Row } from './Card';
import { Dialog } from './Dialog';
import { Labelled, type LabelProps } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { onSpace } from './Toggles';

export interface Option<T> {
  readonly value: T;
  readonly label: string;
  readonly detail?: string;
  readonly colour?: string;
}

interface Props<T> extends LabelProps {
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One of a few short options, all in view. */
export function Segmented<T>({
  options,
  value,
  onChange,
  ...labelled
}: Props<T>) {
  return (
    <Labelled {...labelled}>
      <View
        role="radiogroup"
        aria-label={labelled.label}
        className="flex-row overflow-hidden rounded-xl border border-field-line bg-card"
      >
        {options.map((option, index) => {
          const isChosen = option.value === value;
          const choose = () => onChange(option.value);
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={choose}
              {...onSpace(choose)}
              className={`min-h-11 shrink grow items-center justify-center border-field-line px-2 ${index > 0 ? 'border-l' : ''} ${isChosen ? 'bg-selected' : 'bg-card'}`}
            >
              <Text
                weight="medium"
                tone={isChosen ? 'on-selected' : 'ink'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

/** One of many options, picked from a list. */
export function Choice<T>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...labelled
}: Props<T> & { placeholder?: string }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <Labelled {...labelled}>
      <Tappable
        aria-label={`${labelled.label}: ${chosen?.label ?? placeholder}`}
        onPress={() => setOpen(true)}
        className="min-h-[46px] flex-row items-center gap-2 rounded-xl border border-field-line bg-card px-3"
      >
        {chosen?.colour && <Dot colour={chosen.colour} />}
        <Text
          variant="row"
          weight="regular"
          tone={chosen ? 'ink' : 'soft'}
          className="flex-1"
          numberOfLines={1}
        >
          {chosen?.label ?? placeholder}
        </Text>
        <Icon glyph={ChevronDown} tone="soft" size={18} />
      </Tappable>
      {isOpen && (
        <Dialog
          title={labelled.label}
          onClose={() => setOpen(false)}
          content="rows"
        >
          {options.map((option, index) => (
            <Row
              key={index}
              title={option.label}
              detail={option.detail}
              aria-pressed={option === chosen}
              accessibilityState={{ selected: option === chosen }}
              leading={option.colour ? <Dot colour={option.colour} /> : null}
              trailing={
                option === chosen ? <Icon glyph={Check} tone="primary" /> : null
              }
              onPress={() => {
                setOpen(false);
                afterClosing(() => onChange(option.value));
              }}
            />
          ))}
        </Dialog>
      )}
    </Labelled>
  );
}
