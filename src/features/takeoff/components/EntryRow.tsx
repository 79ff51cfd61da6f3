import { View } from 'react-native';
import { IconButton, Row, type Glyph } from '../../../shared/ui/kit';

/** A line of one of the editor's lists, with a second thing to do at its end. */
export function EntryRow({
  action,
  ...row
}: {
  title: string;
  detail: string;
  disabled?: boolean;
  onPress(): void;
  action?: { label: string; icon: Glyph; onPress(): void };
}) {
  return (
    <View className="flex-row items-center rounded-xl border border-line">
      <Row {...row} trailing={action ? null : undefined} className="flex-1" />
      {action && <IconButton {...action} tone="soft" className="mr-1" />}
    </View>
  );
}
