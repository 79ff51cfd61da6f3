import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ActionBar, Button, IconButton, Text } from '../../../shared/ui/kit';
import type { SheetSelection } from '../hooks/useSheetSelection';

export function SelectionBar({ selection }: { selection: SheetSelection }) {
  const disabled = selection.count === 0;
  return (
    <ActionBar width="table">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-52 grow-[100] flex-row items-center justify-between">
          <Text variant="row" figures aria-live="polite">
            {selection.count} selected
          </Text>
          <Button
            label={selection.hasAll ? 'Select none' : 'Select all'}
            look="plain"
            onPress={selection.toggleAll}
          />
        </View>
        <View className="max-w-full grow flex-row items-center gap-1">
          <IconButton
            label="Move earlier"
            icon={ArrowLeft}
            disabled={disabled}
            onPress={() => selection.move(-1)}
          />
          <IconButton
            label="Move later"
            icon={ArrowRight}
            disabled={disabled}
            onPress={() => selection.move(1)}
          />
          <Button
            label={
              selection.areReference ? 'Mark to measure' : 'Mark as reference'
            }
            className="shrink grow"
            disabled={disabled}
            onPress={selection.toggleReference}
          />
          <IconButton
            label="Delete selected"
            icon={Trash}
            tone="danger"
            disabled={disabled}
            onPress={selection.remove}
          />
        </View>
      </View>
    </ActionBar>
  );
}
