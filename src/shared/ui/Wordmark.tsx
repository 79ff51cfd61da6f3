import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Text } from './kit';

/** The drawing of assets/icon.svg: four tally marks, with a measuring rod for the fifth. */
function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={14} fill="#2563EB" />
      <Path
        d="M18.5 16v32M27.5 16v32M36.5 16v32M45.5 16v32"
        stroke="#FFFFFF"
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <G transform="rotate(-24 32 32)">
        <Rect
          x={7}
          y={26}
          width={50}
          height={12}
          rx={3}
          fill="#FBBF24"
          stroke="#2563EB"
          strokeWidth={2.5}
        />
        <Path
          d="M14 27v5.5M20 27v3.5M26 27v5.5M32 27v3.5M38 27v5.5M44 27v3.5M50 27v5.5"
          stroke="#1E3A8A"
          strokeWidth={1.5}
        />
      </G>
    </Svg>
  );
}

export function Wordmark({ large }: { large?: boolean }) {
  return (
    <View className="flex-row items-center gap-3">
      <Mark size={large ? 36 : 28} />
      <Text
        variant={large ? 'title' : 'heading'}
        role={large ? 'heading' : undefined}
      >
        Tallyrod
      </Text>
    </View>
  );
}
