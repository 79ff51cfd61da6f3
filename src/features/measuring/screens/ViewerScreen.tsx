import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { UndoRedo } from '../../../shared/ui/job/ProjectTopBar';
import { Blank, Page, TopBar } from '../../../shared/ui/kit';
import type { ScreenProps } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { ItemPanel } from '../components/items/ItemPanel';
import { SheetTable } from '../components/SheetTable';
import { ChoicesContext, newChoices } from '../hooks/useChoices';

export default function ViewerScreen({
  route: { params },
}: ScreenProps<'Viewer'>) {
  const { sheetId } = params;
  const job = useJob(open => open);
  // Without its last view, which is saved after every pan and must not redraw the screen.
  const sheet = useJob(open => {
    const stored = open.sheet(sheetId);
    return stored && { ...stored, lastView: null };
  });
  const [choices] = useState(() =>
    newChoices(
      (job.measurementsOn(sheetId).at(-1) ?? job.items.at(0))?.kind ?? 'length',
    ),
  );
  const isWide = useIsWide();

  if (!sheet) {
    return (
      <Page>
        <TopBar title={job.project.name} width="full">
          <UndoRedo />
        </TopBar>
        <Blank
          icon={FileX}
          title="This sheet has been deleted"
          message="Go back to open another."
        />
      </Page>
    );
  }
  return (
    <Page>
      <ChoicesContext value={choices}>
        <View className="flex-1 flex-row">
          <SheetTable key={sheetId} sheet={sheet} params={params} />
          {isWide && <ItemPanel sheetId={sheetId} />}
        </View>
      </ChoicesContext>
    </Page>
  );
}
