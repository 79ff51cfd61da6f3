import { View } from 'react-native';
import { counted } from '../../../shared/domain/words';
import { ActionBar, Button, Progress, Text } from '../../../shared/ui/kit';
import { useAddenda } from '../hooks/useAddenda';
import { useFinishing } from '../hooks/useFinishing';

/* Both come and go by themselves, so they stand below the tiles, where nothing moves under a finger. */

export function FinishingProgress() {
  const finishing = useFinishing();
  return (
    finishing && (
      <ActionBar width="table">
        <View className="flex-1">
          <Progress
            label={`Preparing sheets: ${finishing.done} of ${finishing.total}`}
            fraction={finishing.done / finishing.total}
            onCancel={finishing.cancel}
          />
        </View>
      </ActionBar>
    )
  );
}

export function AddendumOffer() {
  const addendum = useAddenda();
  if (!addendum) {
    return null;
  }
  const { sheet, revised, more, isDoubtful, replaceAll } = addendum;
  const others = more > 0 ? ` ${counted(more, 'more sheet')} to go.` : '';
  return (
    <ActionBar width="table">
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        <View className="grow-[100] shrink basis-72">
          <Text weight="semibold" numberOfLines={2}>
            {sheet.name} is already in this project.
          </Text>
          <Text tone="soft" numberOfLines={3}>
            {isDoubtful
              ? `The one from ${revised.fileName} did not line up by itself.`
              : `Is the one from ${revised.fileName} its revision?`}
            {others}
          </Text>
        </View>
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          <Button
            label="Keep both"
            className="grow"
            onPress={addendum.keepBoth}
          />
          <Button
            label="Replace drawing"
            look={replaceAll ? 'outline' : 'primary'}
            className="grow"
            onPress={addendum.replace}
          />
          {replaceAll && (
            <Button
              label="Replace all that line up"
              look="primary"
              className="grow"
              onPress={replaceAll}
            />
          )}
        </View>
      </View>
      {addendum.dialogs}
    </ActionBar>
  );
}
