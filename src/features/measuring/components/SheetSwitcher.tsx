import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { namedLike } from '../../../shared/domain/search';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { StoredPicture } from '../../../shared/ui/job/StoredPicture';
import { Dialog, Field, Tappable, Text } from '../../../shared/ui/kit';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { useRowHeight } from '../hooks/useRowHeight';
import { useSheetCommands } from '../hooks/useSheetCommands';
import { ScaleBadge } from './scale/ScaleBadge';

const ROW_HEIGHT = 72;
const SEARCH_FROM = 8;

export function SheetSwitcher({ onClose }: { onClose(): void }) {
  const openId = useOpenSheet().sheet.id;
  const sheets = useJob(job => job.sheets);
  const { open } = useSheetCommands();
  const [query, setQuery] = useState('');
  const height = useRowHeight(ROW_HEIGHT);
  const isLong = sheets.length >= SEARCH_FROM;
  return (
    <Dialog title="Go to sheet" content="list" onClose={onClose}>
      {isLong && (
        <Field
          label="Search sheets"
          hideLabel
          placeholder="Search sheets"
          icon={Search}
          className="px-4 pb-2"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        key={query}
        data={namedLike(sheets, query)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: index * height,
        })}
        initialScrollIndex={
          query
            ? 0
            : Math.max(
                0,
                Math.min(
                  sheets.length - SEARCH_FROM,
                  sheets.findIndex(({ id }) => id === openId) - 2,
                ),
              )
        }
        ListEmptyComponent={
          <Text tone="soft" className="p-6 text-center">
            No sheet has that in its name.
          </Text>
        }
        renderItem={({ item: sheet }) => (
          <Tappable
            aria-label={sheet.name}
            className={`flex-row items-center gap-3 px-4 ${sheet.id === openId ? 'bg-selected' : 'bg-card'}`}
            style={{ height }}
            onPress={() => {
              onClose();
              open(sheet.id);
            }}
          >
            <StoredPicture
              path={sheet.thumbnailUri}
              className="h-14 w-20 overflow-hidden rounded-lg border border-line"
            />
            <View className="flex-1 items-start gap-1">
              <Text variant="row" numberOfLines={1} className="max-w-full">
                {sheet.name}
              </Text>
              <ScaleBadge sheet={sheet} />
            </View>
          </Tappable>
        )}
      />
    </Dialog>
  );
}
