import Search from 'lucide-react-native/icons/search';
import {
  memo,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { ScrollView, View } from 'react-native';
import type { Trade } from '../../../shared/domain/entities';
import { Chip, Column, Field } from '../../../shared/ui/kit';
import { useIsRoomy } from '../hooks/useIsRoomy';
import type { TakeoffList } from '../hooks/useTakeoffList';

const TradeChip = memo(function FilterChip({
  trade: { id, name, color },
  selected,
  pick,
}: {
  trade: Trade;
  selected: boolean;
  pick: Dispatch<SetStateAction<readonly string[]>>;
}) {
  return (
    <Chip
      label={name}
      colour={color}
      selected={selected}
      onPress={() =>
        pick(ids =>
          selected ? ids.filter(other => other !== id) : [...ids, id],
        )
      }
    />
  );
});

/** Its children stand beside the search field. */
export function TakeoffFilters({
  list,
  children,
}: PropsWithChildren<{ list: TakeoffList }>) {
  const isRoomy = useIsRoomy();
  const chips = (
    <>
      <Chip
        label="All"
        selected={list.tradeIds.length === 0}
        onPress={() => list.pickTrades([])}
      />
      {list.trades.map(trade => (
        <TradeChip
          key={trade.id}
          trade={trade}
          selected={list.tradeIds.includes(trade.id)}
          pick={list.pickTrades}
        />
      ))}
    </>
  );
  return (
    <Column
      width="table"
      className={`pb-2 ${isRoomy ? 'flex-row flex-wrap items-center gap-x-2' : 'gap-1.5'}`}
    >
      <View
        className={`flex-row items-center gap-2 ${isRoomy ? 'mr-1 w-80' : ''}`}
      >
        <Field
          label="Search name or notes"
          placeholder="Search name or notes"
          hideLabel
          icon={Search}
          autoCorrect={false}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          enterKeyHint="search"
          className="flex-1"
          value={list.search}
          onChangeText={list.setSearch}
        />
        {children}
      </View>
      {isRoomy ? (
        chips
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
        >
          {chips}
        </ScrollView>
      )}
    </Column>
  );
}
