import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAVE_QUEUE } from '../../shared/application/SaveQueue';
import { useService, useWatched } from '../../shared/ui/hooks/useServices';
import { Button, finishTyping, Icon, Text } from '../../shared/ui/kit';

const RETRY_MS = 5000;
const FULL =
  'Storage is full. Keep Tallyrod open and free some space: your edits will then be saved.';

/** Stays for as long as any edit is unsaved, and keeps trying to save it. */
export function UnsavedBanner() {
  const saves = useService(SAVE_QUEUE);
  const reason = useWatched(saves, ({ state, failure }) =>
    state === 'full' ? FULL : state === 'failed' ? failure : null,
  );
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    // The system may end an app that is in the background, with a field still in mid-typing.
    const leaving = AppState.addEventListener(
      'change',
      state => state === 'background' && finishTyping(),
    );
    return () => leaving.remove();
  }, []);

  useEffect(() => {
    if (reason) {
      const timer = setInterval(() => saves.retry(), RETRY_MS);
      return () => clearInterval(timer);
    }
  }, [reason, saves]);

  return reason ? (
    <View
      role="alert"
      className="flex-row items-center gap-3 bg-warning px-4 pt-2"
      style={{ paddingBottom: bottom + 8 }}
    >
      <Icon glyph={TriangleAlert} tone="on-warning" />
      <View className="flex-1">
        <Text tone="on-warning" weight="bold">
          Not saved
        </Text>
        <Text tone="on-warning" variant="caption" numberOfLines={4}>
          {reason}
        </Text>
      </View>
      <Button label="Retry" onPress={() => saves.retry()} />
    </View>
  ) : null;
}
