import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { counted } from '../../../shared/domain/words';
import {
  Badge,
  Button,
  Card,
  Dialog,
  Icon,
  Tappable,
  Text,
} from '../../../shared/ui/kit';
import type { Warning } from '../domain/bidCheck';
import { useBidCheck } from '../hooks/useBidCheck';

const SHOWN_AT_FIRST = 8;

export function BidCheck() {
  const { warnings, ...check } = useBidCheck();
  const [showsAll, setShowsAll] = useState(false);
  const count = counted(warnings.length, 'warning');

  const row = (warning: Warning) => (
    <View
      key={warning.id}
      className="flex-row items-center border-t border-line"
    >
      <Tappable
        testID="bid-warning"
        aria-label={warning.message}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 px-4 py-2.5"
        onPress={() => {
          setShowsAll(false);
          check.goTo(warning);
        }}
      >
        <Icon glyph={TriangleAlert} tone="caution" size={18} />
        <Text className="flex-1">{warning.message}</Text>
        {warning.dismissKeys.length === 0 && (
          <Icon glyph={ChevronRight} tone="soft" size={18} />
        )}
      </Tappable>
      {warning.dismissKeys.length > 0 && (
        <Button
          label="Dismiss"
          look="plain"
          onPress={() => check.dismiss(warning)}
        />
      )}
    </View>
  );

  return (
    <Card>
      <View className="min-h-12 flex-row items-center justify-between gap-3 px-4">
        <Text variant="label" role="heading">
          Bid check
        </Text>
        {warnings.length > 0 && <Badge label={count} look="warning" />}
      </View>
      {warnings.slice(0, SHOWN_AT_FIRST).map(row)}
      {warnings.length === 0 && (
        <View className="min-h-12 flex-row items-center gap-2.5 border-t border-line px-4 py-2.5">
          <Icon glyph={CircleCheck} tone="soft" size={18} />
          <Text className="flex-1">
            {check.isEmpty
              ? 'Nothing to check yet.'
              : 'All clear. Every item is measured and priced.'}
          </Text>
        </View>
      )}
      {warnings.length > SHOWN_AT_FIRST && (
        <View className="border-t border-line">
          <Button
            label={`Show all ${warnings.length}`}
            look="plain"
            onPress={() => setShowsAll(true)}
          />
        </View>
      )}
      {check.unusedCount > 0 && (
        <View className="border-t border-line">
          <Button
            label={`Remove ${counted(check.unusedCount, 'unused kit item')}`}
            look="plain"
            onPress={check.removeUnused}
          />
        </View>
      )}
      {check.dismissed > 0 && (
        <View className="border-t border-line">
          <Button
            label={`Restore ${counted(check.dismissed, 'dismissed overlap')}`}
            look="plain"
            onPress={check.restore}
          />
        </View>
      )}
      {showsAll && (
        <Dialog title={count} content="list" onClose={() => setShowsAll(false)}>
          <FlatList data={warnings} renderItem={({ item }) => row(item)} />
        </Dialog>
      )}
    </Card>
  );
}
