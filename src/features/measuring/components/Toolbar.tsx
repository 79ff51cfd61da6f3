import CircleDot from 'lucide-react-native/icons/circle-dot';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../../../shared/ui/kit';
import { useChoices } from '../hooks/useChoices';

const TOOLS = [
  ['select', 'Select', MousePointer2],
  ['calibrate', 'Calibrate', Ruler],
  ['length', 'Length', Spline],
  ['area', 'Area', Pentagon],
  ['count', 'Count', CircleDot],
] as const;

export function Toolbar({ isRail }: { isRail?: boolean }) {
  const { inHand, takeTool } = useChoices(choices => ({
    inHand: choices.tool,
    takeTool: choices.takeTool,
  }));
  return (
    <View
      role="toolbar"
      aria-label="Tools"
      className={
        isRail ? 'w-[76px] border-r border-line bg-card p-1.5' : 'flex-row'
      }
    >
      {TOOLS.map(([tool, label, icon]) => {
        const isOn = tool === inHand;
        const tone = isOn ? 'on-selected' : 'soft';
        return (
          <Tappable
            key={tool}
            aria-label={label}
            aria-pressed={isOn}
            accessibilityState={{ selected: isOn }}
            className={`flex-1 items-center justify-center gap-0.5 rounded-xl ${isRail ? 'max-h-[60px]' : 'h-14'} ${isOn ? 'bg-selected' : 'bg-card'}`}
            onPress={() => takeTool(tool)}
          >
            <Icon glyph={icon} tone={tone} size={22} />
            <Text
              variant="caption"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
