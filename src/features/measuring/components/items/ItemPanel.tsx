import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { BidTotalText } from '../../../../shared/ui/job/ProjectTopBar';
import { TradeBar } from '../../../../shared/ui/job/TradeBar';
import { IconButton, Text } from '../../../../shared/ui/kit';
import { useItemPicking } from '../../hooks/useItemPicking';
import { ItemList } from './ItemList';
import { JustMeasureRow } from './JustMeasureRow';
import { NewItemDialog } from './NewItemDialog';

export const NO_ITEMS =
  'No items yet. Add a cost kit, or start measuring and name the item later.';

/** Beside the board on a wide screen: every item with its live quantity, and the bid total. */
export function ItemPanel({ sheetId }: { sheetId: string }) {
  const picking = useItemPicking(sheetId);
  const [isMaking, setMaking] = useState(false);
  return (
    <View className="w-[340px] border-l border-line bg-card">
      <View className="h-[60px] flex-row items-center border-b border-line pl-4 pr-1">
        <Text variant="heading" role="heading" className="flex-1">
          Line items
        </Text>
        <IconButton
          label="Add from cost kit"
          icon={PackagePlus}
          onPress={picking.addKit}
        />
        <IconButton
          label="New item"
          icon={Plus}
          onPress={() => setMaking(true)}
        />
      </View>
      <JustMeasureRow
        isOn={picking.isJustMeasuring}
        onPress={picking.justMeasure}
      />
      <View className="flex-1">
        <ItemList
          items={picking.items}
          activeId={picking.activeId}
          whenEmpty={NO_ITEMS}
          onPick={picking.pick}
          onEdit={picking.edit}
        />
      </View>
      <View className="gap-3 border-t border-line p-4">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label">Bid total</Text>
          <Text variant="title" figures numberOfLines={1} className="shrink">
            <BidTotalText />
          </Text>
        </View>
        <TradeBar />
      </View>
      {isMaking && (
        <NewItemDialog
          kind={picking.kind}
          onMade={picking.pick}
          onClose={() => setMaking(false)}
        />
      )}
    </View>
  );
}
