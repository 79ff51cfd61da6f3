import { View } from 'react-native';
import { counted } from '../../../shared/domain/words';
import {
  ActionBar,
  Button,
  Column,
  Note,
  Progress,
} from '../../../shared/ui/kit';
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
  const { sheet, revised, more } = addendum;
  const others = more > 0 ? ` ${counted(more, 'more sheet')} to go.` : '';
  return (
    <Column width="table" className="py-3">
      <Note
        warning
        message={`${sheet.name} is already in this project. Is the one from ${revised.fileName} a revision of it?${others}`}
      >
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button label="Keep both" onPress={addendum.keepBoth} />
          <Button
            label="Replace drawing"
            look="primary"
            onPress={addendum.replace}
          />
        </View>
      </Note>
    </Column>
  );
}
