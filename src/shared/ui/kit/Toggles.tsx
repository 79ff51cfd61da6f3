import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** react-native-web presses only buttons on Space, where a keyboard user expects it of these too. */
export const onSpace = (press: () => void) => ({
  onKeyDown(event: { key?: string; preventDefault(): void }) {
    if (event.key === ' ') {
      event.preventDefault();
      press();
    }
  },
});

function Toggle({
  role,
  label,
  detail,
  value,
  onChange,
  before,
  after,
}: ToggleProps & {
  role: 'switch' | 'checkbox';
  before?: ReactNode;
  after?: ReactNode;
}) {
  const flip = () => onChange(!value);
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      onPress={flip}
      {...onSpace(flip)}
      className="min-h-11 flex-row items-center gap-3 py-1"
    >
      {before}
      <View className="flex-1">
        <Text variant="row" weight="medium">
          {label}
        </Text>
        {detail ? <Text tone="soft">{detail}</Text> : null}
      </View>
      {after}
    </Tappable>
  );
}

export function Switch(props: ToggleProps) {
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-1 ${props.value ? 'items-end bg-primary' : 'items-start bg-soft'}`}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
  return <Toggle role="switch" after={track} {...props} />;
}

export function Tick({ value }: { value: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-md border-2 ${value ? 'border-primary bg-primary' : 'border-soft bg-card'}`}
    >
      {value && <Icon glyph={Check} tone="on-primary" size={16} />}
    </View>
  );
}

export function Checkbox({
  trailing,
  ...props
}: ToggleProps & { trailing?: ReactNode }) {
  return (
    <Toggle
      role="checkbox"
      before={<Tick value={props.value} />}
      after={trailing}
      {...props}
    />
  );
}
