import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { ProjectTopBar } from '../../../shared/ui/job/ProjectTopBar';
import { Button, Page, ScrollBody } from '../../../shared/ui/kit';
import { useIsNarrow, useIsWide } from '../../../shared/ui/theme';
import { ExportMenu, ExportProgress } from '../../reports';
import { BidBuildCard } from '../components/BidBuildCard';
import { BidCheck } from '../components/BidCheck';
import { FinalTotal } from '../components/FinalTotal';
import { MoreOfTheBid } from '../components/MoreOfTheBid';
import { useBidExports } from '../hooks/useBidExports';

/** Apart, so that starting and ending an export does not draw them again. */
const BidCards = memo(() => {
  const isWide = useIsWide();
  const half = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <ScrollBody width="table">
      <View className={isWide ? 'flex-row items-start gap-4' : 'gap-3'}>
        <View className={half}>
          <FinalTotal />
          <BidBuildCard />
        </View>
        <View className={half}>
          <BidCheck />
          <MoreOfTheBid />
        </View>
      </View>
    </ScrollBody>
  );
});

export default function BidScreen() {
  const exporting = useBidExports();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Page inTabs>
      <ProjectTopBar>
        <Button
          label="Export"
          look="primary"
          icon={useIsNarrow() ? undefined : Share}
          disabled={!!exporting.progress}
          onPress={() => setChoosing(true)}
        />
      </ProjectTopBar>
      <BidCards />
      <ExportProgress exporting={exporting} />
      <ExportMenu
        isOpen={isChoosing}
        exporting={exporting}
        onClose={() => setChoosing(false)}
      />
    </Page>
  );
}
