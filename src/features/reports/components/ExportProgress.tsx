import { View } from 'react-native';
import { ActionBar, Progress } from '../../../shared/ui/kit';
import type { Exporting } from '../hooks/useExport';

export function ExportProgress({ exporting }: { exporting: Exporting }) {
  return (
    exporting.progress && (
      <ActionBar width="table">
        <View className="flex-1">
          <Progress {...exporting.progress} onCancel={exporting.cancel} />
        </View>
      </ActionBar>
    )
  );
}
