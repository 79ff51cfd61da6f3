import Calculator from 'lucide-react-native/icons/calculator';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import { FlatList, ScrollView, View } from 'react-native';
import {
  Blank,
  Button,
  Card,
  Column,
  Failed,
  IconButton,
  Page,
  Row,
  Text,
} from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import { Wordmark } from '../../../shared/ui/Wordmark';
import { ContinueCard } from '../components/ContinueCard';
import { NewJobDialog } from '../components/NewJobDialog';
import { RecentJob } from '../components/RecentJob';
import { useJobActions } from '../hooks/useJobActions';
import { useStart } from '../hooks/useStart';

export function StartScreen() {
  const start = useStart();
  const actions = useJobActions(start.projectFile.save);
  const isWide = useIsWide();
  const { data, error, refetch } = start.recent;
  const last = data?.last;

  const waysIn = (
    <View className="gap-3">
      {last && <ContinueCard last={last} onPress={() => start.resume(last)} />}
      <Button
        label="New project"
        icon={Plus}
        look="primary"
        className="min-h-12"
        onPress={() => start.begin('plan')}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Import plan"
          icon={FileUp}
          className="min-h-12 grow"
          onPress={() => start.planImport.pick(null)}
        />
        <Button
          label="Open demo"
          icon={Play}
          className="min-h-12 grow"
          busy={start.isOpeningDemo}
          onPress={start.openDemo}
        />
      </View>
      <Card>
        <Row
          title="Field measurements"
          detail="Type readings from a tape"
          icon={Ruler}
          onPress={() => start.begin('field')}
        />
        <Row
          title="Quick budget"
          detail="A rate or a lump sum for each trade"
          icon={Calculator}
          className="border-t border-line"
          onPress={() => start.begin('budget')}
        />
      </Card>
    </View>
  );

  const nothingYet = error ? (
    <Failed
      title="Your projects couldn't be read"
      error={error}
      onRetry={() => refetch()}
    />
  ) : (
    <Blank
      icon={Layers}
      title="No projects yet"
      message="Import a plan to measure and price it, or try the demo. Everything stays on this device."
    />
  );

  return (
    <Page>
      <Column width="pair" className="flex-1">
        <View
          className={`flex-row items-center ${isWide ? 'min-h-24' : 'min-h-16'}`}
        >
          <View className="flex-1">
            <Wordmark large />
          </View>
          {isWide ? (
            <Button
              label="Open project file"
              icon={FolderOpen}
              className="mr-2"
              onPress={() => start.projectFile.open()}
            />
          ) : (
            <IconButton
              label="Open project file"
              icon={FolderOpen}
              onPress={() => start.projectFile.open()}
            />
          )}
          <IconButton
            label="Settings"
            icon={Settings}
            className="-mr-2"
            onPress={start.openSettings}
          />
        </View>
        {/* Waiting for the list keeps the buttons from moving under a finger when Continue appears. */}
        {(data || error) && (
          <View className="flex-1 flex-row gap-8">
            {isWide && (
              <ScrollView className="max-w-[420px] flex-1">{waysIn}</ScrollView>
            )}
            <FlatList
              className="flex-1"
              data={data?.projects}
              contentContainerStyle={{ gap: 12, paddingBottom: 24 }}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item }) => (
                <RecentJob
                  project={item}
                  actions={actions}
                  onOpen={() => start.open(item)}
                />
              )}
              ListHeaderComponent={
                <>
                  {(!last || error) && nothingYet}
                  {!isWide && waysIn}
                  {last && (
                    <Text
                      variant="label"
                      role="heading"
                      className={isWide ? '' : 'mt-6'}
                    >
                      Recent projects
                    </Text>
                  )}
                </>
              }
            />
          </View>
        )}
      </Column>
      {start.beginning && (
        <NewJobDialog
          beginning={start.beginning}
          onCreate={start.create}
          onClose={() => start.begin(null)}
        />
      )}
      {start.planImport.dialogs}
      {start.projectFile.dialogs}
    </Page>
  );
}
