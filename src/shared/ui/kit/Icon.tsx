import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette, type ColourRole } from '../theme';

export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawn,
  tone = 'ink',
  size = 20,
}: {
  glyph: Glyph;
  tone?: ColourRole;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <Drawn color={usePalette()[tone]} size={size} />
    </View>
  );
}
