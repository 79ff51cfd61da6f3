import { View } from 'react-native';
import { Text } from './Text';

const LOOKS = {
  good: ['bg-good', 'on-good'],
  warning: ['bg-warning', 'on-warning'],
  quiet: ['bg-quiet', 'on-quiet'],
  selected: ['bg-selected', 'on-selected'],
} as const;

export function Badge({
  label,
  look = 'quiet',
}: {
  label: string;
  look?: keyof typeof LOOKS;
}) {
  const [fill, tone] = LOOKS[look];
  return (
    <View className={`max-w-full rounded-full px-2 py-0.5 ${fill}`}>
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function Dot({ colour, size = 10 }: { colour: string; size?: number }) {
  return (
    <View
      className="rounded-full"
      style={{ backgroundColor: colour, width: size, height: size }}
    />
  );
}
