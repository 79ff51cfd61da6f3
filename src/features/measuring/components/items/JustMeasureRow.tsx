import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../../../shared/ui/kit';
import { JUST_MEASURE } from '../../hooks/useTarget';

export function JustMeasureRow({
  isOn,
  onPress,
}: {
  isOn: boolean;
  onPress(): void;
}) {
  return (
    <Tappable
      aria-label={JUST_MEASURE}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      className={`min-h-14 flex-row items-center gap-2.5 border-b border-line px-3.5 ${isOn ? 'bg-selected' : 'bg-card'}`}
      onPress={onPress}
    >
      <Icon glyph={Ruler} tone="soft" />
      <View className="flex-1">
        <Text weight="semibold">{JUST_MEASURE}</Text>
        <Text variant="caption" tone={isOn ? 'on-selected' : 'soft'}>
          Check a size. Nothing is saved.
        </Text>
      </View>
    </Tappable>
  );
}
