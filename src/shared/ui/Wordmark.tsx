import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';
import { Icon, Text } from './kit';

export function Wordmark({ large }: { large?: boolean }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon glyph={Ruler} tone="primary" size={large ? 28 : 24} />
      <Text
        variant={large ? 'title' : 'heading'}
        role={large ? 'heading' : undefined}
      >
        Tallyrod
      </Text>
    </View>
  );
}
