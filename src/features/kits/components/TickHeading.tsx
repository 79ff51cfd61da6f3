import { View } from 'react-native';
import { Button, Text } from '../../../shared/ui/kit';
import type { Ticks } from '../hooks/useTicks';

export function TickHeading({ title, ticks }: { title: string; ticks: Ticks }) {
  const hasAll = ticks.unticked.size === 0;
  return (
    <View className="flex-row items-center justify-between">
      <Text variant="label" className="shrink">
        {title} · {ticks.count} of {ticks.count + ticks.unticked.size}
      </Text>
      <Button
        label={hasAll ? 'Untick all' : 'Tick all'}
        look="plain"
        className="-mr-4"
        onPress={() => ticks.setAll(!hasAll)}
      />
    </View>
  );
}
