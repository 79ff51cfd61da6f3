import { useState } from 'react';
import { View } from 'react-native';
import type { LineItem } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { KitRateDialog, useKitRate } from '../../../shared/ui/job/KitRate';
import { afterClosing, Column, Page, TopBar } from '../../../shared/ui/kit';
import type { ScreenProps } from '../../../shared/ui/routes';
import { useIsWide } from '../../../shared/ui/theme';
import { KitFilters, KitList } from '../components/KitList';
import { KitPreview } from '../components/KitPreview';
import { MeasureOffer } from '../components/MeasureOffer';
import { useKitList } from '../hooks/useKitList';

export default function KitsScreen({ route, navigation }: ScreenProps<'Kits'>) {
  const { projectId, sheetId, itemId } = route.params;
  const isWide = useIsWide();
  const projectName = useJob(job => job.project.name);
  const list = useKitList(itemId);
  const [isAskingRate, setAskingRate] = useState(useKitRate() === null);
  const [openId, setOpenId] = useState<string | null>(null);
  const [toMeasure, setToMeasure] = useState<LineItem | null>(null);

  const shown = list.groups.flatMap(group => group.found.map(({ kit }) => kit));
  const kit =
    shown.find(({ id }) => id === openId) ?? (isWide ? shown.at(0) : undefined);
  const leave = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace('Project', { projectId, screen: 'Takeoff' });
  const stopAsking = () => setAskingRate(false);

  return (
    <Page>
      <TopBar
        title="Cost kits"
        subtitle={list.toPrice ? `Price “${list.toPrice.name}”` : projectName}
        width="table"
        onBack={leave}
      />
      <Column width="table" className="flex-1 flex-row gap-4">
        <View className="flex-[2]">
          <KitFilters list={list} />
          <KitList list={list} openId={kit?.id} onOpen={setOpenId} />
        </View>
        {kit && (
          <KitPreview
            key={kit.id}
            kit={kit}
            own={list.own.all.find(({ id }) => id === kit.id)}
            toPrice={list.toPrice}
            onClose={() => setOpenId(null)}
            onAdded={({ toMeasure: next }) => {
              setOpenId(isWide ? kit.id : null);
              afterClosing(next ? () => setToMeasure(next) : leave);
            }}
          />
        )}
      </Column>
      {isAskingRate && (
        <KitRateDialog onSaved={stopAsking} onCancel={stopAsking} />
      )}
      {toMeasure && (
        <MeasureOffer
          item={toMeasure}
          sheetId={sheetId}
          onClose={() => setToMeasure(null)}
          onDone={leave}
        />
      )}
    </Page>
  );
}
