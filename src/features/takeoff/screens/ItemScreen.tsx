import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { removeItems } from '../../../shared/domain/job/removals';
import type { Line } from '../../../shared/domain/quantities/Line';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { JobTopBar } from '../../../shared/ui/job/JobTopBar';
import {
  askFirst,
  Blank,
  Button,
  Page,
  ScrollBody,
} from '../../../shared/ui/kit';
import { useGoBack, type ScreenProps } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { PriceBookFold } from '../../prices';
import { whatGoesWith } from '../application/itemEdits';
import { AlternateFold } from '../components/AlternateFold';
import { ConversionFold } from '../components/ConversionFold';
import { FollowsFold } from '../components/FollowsFold';
import { ItemFields } from '../components/ItemFields';
import { ItemFigures } from '../components/ItemFigures';
import { LinkedMeasurements } from '../components/LinkedMeasurements';

function Editor({ line }: { line: Line }) {
  const { item } = line;
  const isWide = useIsWide();
  const desk = useDesk();
  const edit = useEdit();
  const goBack = useGoBack();

  const remove = async () => {
    const isAgreed = await askFirst({
      title: `Delete “${item.name}”?`,
      message: whatGoesWith(desk.job, item),
      action: 'Delete',
      danger: true,
    });
    if (isAgreed) {
      goBack();
      edit(
        'Delete item',
        job => removeItems(job, [item.id]),
        `Deleted ${item.name}`,
      );
    }
  };

  const column = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <ScrollBody width={isWide ? 'table' : 'form'}>
      <ItemFigures line={line} />
      <View className={isWide ? 'flex-row gap-3' : 'gap-3'}>
        <View className={column}>
          <ItemFields item={item} />
          {!item.measureOnly && <PriceBookFold item={item} />}
        </View>
        <View className={column}>
          <LinkedMeasurements line={line} />
          <ConversionFold line={line} />
          <FollowsFold item={item} />
          {!item.measureOnly && <AlternateFold item={item} />}
          <Button
            label="Delete item"
            icon={Trash2}
            look="danger-outline"
            className={isWide ? 'self-end' : ''}
            onPress={remove}
          />
        </View>
      </View>
    </ScrollBody>
  );
}

export default function ItemScreen({ route }: ScreenProps<'Item'>) {
  const isWide = useIsWide();
  const line = useJob(job => job.line(route.params.itemId));
  return (
    <Page>
      <JobTopBar
        title={line?.item.name ?? 'Line item'}
        width={isWide ? 'table' : 'form'}
      />
      {line ? (
        <Editor key={line.item.id} line={line} />
      ) : (
        <Blank
          icon={SearchX}
          title="This item has been deleted"
          message="Go back to see the project's other items."
        />
      )}
    </Page>
  );
}
