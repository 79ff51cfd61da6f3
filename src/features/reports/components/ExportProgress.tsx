import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionBar, Progress } from '../../../shared/ui/kit';
import type { Exporting } from '../hooks/useExport';

function Bar({
  fraction,
  ...rest
}: NonNullable<Exporting['progress']> & { onCancel(): void }) {
  return <Progress {...rest} fraction={useStore(fraction)} />;
}

export function ExportProgress({ exporting }: { exporting: Exporting }) {
  return (
    exporting.progress && (
      <ActionBar width="table">
        <View className="flex-1">
          <Bar {...exporting.progress} onCancel={exporting.cancel} />
        </View>
      </ActionBar>
    )
  );
}
