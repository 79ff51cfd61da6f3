import FileDown from 'lucide-react-native/icons/file-down';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { carriesFiles } from '../src/shared/infrastructure/incoming/browser/droppedFiles';
import { Icon, Text } from '../src/shared/ui/kit';

/** Says what a drop will do, while files are held over the window. */
export function DropHint() {
  // The browser reports entering and leaving every element on the way, so they are counted.
  const [entered, setEntered] = useState(0);

  useEffect(() => {
    const listening = new AbortController();
    const on = (
      type: 'dragenter' | 'dragleave' | 'drop',
      next: (count: number) => number,
    ) =>
      window.addEventListener(
        type,
        event => carriesFiles(event) && setEntered(next),
        { signal: listening.signal },
      );
    on('dragenter', count => count + 1);
    on('dragleave', count => Math.max(0, count - 1));
    on('drop', () => 0);
    return () => listening.abort();
  }, []);

  return entered > 0 ? (
    <View
      className="absolute inset-0 bg-page p-6 opacity-95"
      style={{ pointerEvents: 'none' }}
    >
      <View className="flex-1 items-center justify-center gap-3 rounded-2xl border-2 border-dashed border-primary p-6">
        <Icon glyph={FileDown} tone="primary" size={40} />
        <Text variant="heading">Drop to bring it in</Text>
        <Text tone="soft">PDF plans, photos or a Tallyrod project file</Text>
      </View>
    </View>
  ) : null;
}
