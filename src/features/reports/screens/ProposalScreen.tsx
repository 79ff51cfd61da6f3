import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import {
  Button,
  Column,
  IconButton,
  Page,
  TopBar,
  Waiting,
} from '../../../shared/ui/kit';
import { useIsWide } from '../../../shared/ui/theme';
import { ExportProgress } from '../components/ExportProgress';
import { PagePreview } from '../components/PagePreview';
import { ProposalControls } from '../components/ProposalControls';
import { useProposal } from '../hooks/useProposal';

/** A page's small print can be read from this width. */
const READABLE_WIDTH = 760;

export default function ProposalScreen() {
  const view = useProposal();
  const isWide = useIsWide();
  const [room, setRoom] = useState(300);
  const [isZoomed, setZoomed] = useState(false);
  const width = isZoomed ? Math.max(room, READABLE_WIDTH) : room;
  const controls = <ProposalControls view={view} />;
  return (
    <Page>
      <TopBar title="Proposal" subtitle={view.projectName} width="table">
        {room < READABLE_WIDTH && (
          <IconButton
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            icon={isZoomed ? ZoomOut : ZoomIn}
            onPress={() => setZoomed(!isZoomed)}
          />
        )}
        <Button
          label={view.verb}
          look="primary"
          disabled={!!view.exporting.progress}
          onPress={view.send}
        />
      </TopBar>
      <Column width="table" className="flex-1 flex-row gap-6">
        {isWide && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="w-[400px] shrink-0 grow-0"
          >
            {controls}
          </ScrollView>
        )}
        <FlatList
          style={{ flex: 1 }}
          // With no control among the pages, a keyboard could not scroll them.
          tabIndex={isWide ? 0 : undefined}
          data={view.pages}
          extraData={width}
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          removeClippedSubviews={false}
          ListHeaderComponent={
            // A page is as wide as this, less its own border.
            <View
              onLayout={({ nativeEvent }) =>
                setRoom(Math.max(100, Math.floor(nativeEvent.layout.width) - 2))
              }
            >
              {!isWide && controls}
            </View>
          }
          ListEmptyComponent={<Waiting label="Setting the pages" />}
          renderItem={({ item }) => (
            <View className="pb-4">
              <PagePreview marks={item} paper={view.paper} width={width} />
            </View>
          )}
        />
      </Column>
      <ExportProgress exporting={view.exporting} />
    </Page>
  );
}
