import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { ProjectTopBar } from '../../../shared/ui/job/ProjectTopBar';
import { Button, Page, ScrollBody } from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import { ExportMenu, ExportProgress } from '../../reports';
import { BidBuildCard } from '../components/BidBuildCard';
import { BidCheck } from '../components/BidCheck';
import { FinalTotal } from '../components/FinalTotal';
import { MoreOfTheBid } from '../components/MoreOfTheBid';
import { useBidExports } from '../hooks/useBidExports';

export default function BidScreen() {
  const isWide = useIsWide();
  const exporting = useBidExports();
  const [isChoosing, setChoosing] = useState(false);
  const half = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Page inTabs>
      <ProjectTopBar>
        <Button
          label="Export"
          look="primary"
          icon={Share}
          disabled={!!exporting.progress}
          onPress={() => setChoosing(true)}
        />
      </ProjectTopBar>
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
      <ExportProgress exporting={exporting} />
      <ExportMenu
        isOpen={isChoosing}
        exporting={exporting}
        onClose={() => setChoosing(false)}
      />
    </Page>
  );
}
