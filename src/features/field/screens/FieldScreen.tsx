import { ScrollView } from 'react-native';
import { JobTopBar } from '../../../shared/ui/job/JobTopBar';
import { Column, Page } from '../../../shared/ui/kit';
import type { ScreenProps } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { ReadingForm } from '../components/ReadingForm';
import { ReadingList } from '../components/ReadingList';
import { useReadingForm } from '../hooks/useReadingForm';
import { useVisit } from '../hooks/useVisit';

function Readings({ itemId }: { itemId?: string }) {
  const isWide = useIsWide();
  const form = <ReadingForm model={useReadingForm(itemId)} />;
  return (
    <Page>
      <JobTopBar title="Field measurements" width={isWide ? 'table' : 'form'} />
      {isWide ? (
        <Column width="table" className="flex-1 flex-row gap-6">
          <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
            {form}
          </ScrollView>
          <ReadingList />
        </Column>
      ) : (
        <Column className="flex-1">
          <ReadingList above={form} />
        </Column>
      )}
    </Page>
  );
}

export default function FieldScreen({ route }: ScreenProps<'Field'>) {
  useVisit('field');
  // A kit that is added from here comes back with its own item to measure.
  return <Readings key={route.params.itemId} itemId={route.params.itemId} />;
}
