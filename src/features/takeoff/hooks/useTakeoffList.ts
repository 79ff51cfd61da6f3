import { useMemo, useState } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { groupByTrade, takeoffRows } from '../domain/takeoffRows';

export type TakeoffList = ReturnType<typeof useTakeoffList>;

export function useTakeoffList() {
  const items = useJob(job => job.items);
  const trades = useTrades();
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<readonly string[]>([]);

  const groups = useMemo(() => groupByTrade(items, trades), [items, trades]);
  // A trade that has lost its last item has no chip left to turn it off with.
  const tradeIds = useMemo(
    () => picked.filter(id => groups.some(({ trade }) => trade.id === id)),
    [groups, picked],
  );
  const rows = useMemo(
    () => takeoffRows(groups, search, tradeIds),
    [groups, search, tradeIds],
  );

  return {
    rows,
    itemCount: items.length,
    shownCount: rows.filter(row => row.type === 'item').length,
    trades: groups.map(({ trade }) => trade),
    tradeIds,
    search,
    setSearch,
    pickTrades: setPicked,
    showAll() {
      setSearch('');
      setPicked([]);
    },
  };
}
