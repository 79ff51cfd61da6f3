import { View } from 'react-native';
import { Dot } from './Badge';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  selected?: boolean;
  colour?: string;
  icon?: Glyph;
}

/** A pill that is on or off. It looks 36 high, inside a target of 44. */
export function Chip({ label, selected, colour, icon, ...rest }: Props) {
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Tappable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full"
      {...rest}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${selected ? 'border-primary bg-primary' : 'border-line bg-card'}`}
      >
        {colour && (
          <View className="rounded-full bg-card p-px">
            <Dot colour={colour} />
          </View>
        )}
        {icon && <Icon glyph={icon} tone={tone} size={16} />}
        <Text weight="medium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}
