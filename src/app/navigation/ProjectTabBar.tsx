import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { WarningCount } from '../../features/bid';
import { Icon, Tappable, Text, type Glyph } from '../../shared/ui/kit';
import { useIsShort, useIsWide } from '../../shared/ui/theme';
import { Wordmark } from '../../shared/ui/Wordmark';

const GLYPHS: Record<string, Glyph> = {
  Sheets: Layers,
  Takeoff: ListChecks,
  Bid: ReceiptText,
};

/** Tabs under the thumb on a phone, and a side rail on a wide or short screen. */
export function ProjectTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const tabs = state.routes.map(({ key, name }, index) => {
    const isCurrent = index === state.index;
    const tone = isCurrent ? (isWide ? 'on-selected' : 'primary') : 'soft';
    const layout = isWide
      ? `min-h-11 flex-row gap-3 rounded-xl px-3 ${isCurrent ? 'bg-selected' : 'bg-card'}`
      : 'min-h-14 min-w-[76px] flex-1 justify-center gap-0.5 bg-card';
    return (
      <Tappable
        key={key}
        role="tab"
        aria-label={name}
        aria-selected={isCurrent}
        className={`items-center ${layout}`}
        onPress={() => navigation.navigate(name)}
      >
        <Icon glyph={GLYPHS[name]} tone={tone} size={22} />
        <Text
          variant={isWide ? 'row' : 'caption'}
          weight={isWide ? 'semibold' : 'medium'}
          tone={tone}
          className={isWide ? 'flex-1' : ''}
        >
          {name}
        </Text>
        {isWide && name === 'Bid' && <WarningCount />}
      </Tappable>
    );
  });

  return isWide ? (
    <View
      className="w-56 gap-6 border-r border-line bg-card px-4"
      style={{ paddingTop: insets.top + 28 }}
    >
      <View className="px-3">
        <Wordmark />
      </View>
      <View role="tablist" className="gap-1">
        {tabs}
      </View>
    </View>
  ) : (
    <View
      role="tablist"
      className={`border-line bg-card ${isShort ? 'border-r' : 'flex-row border-t'}`}
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      {tabs}
    </View>
  );
}
