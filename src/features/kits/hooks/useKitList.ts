import { useMemo, useState } from 'react';
import { BUILT_IN_TRADES } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useTrades } from '../../../shared/ui/hooks/useServices';
import { builtInKits } from '../domain/builtInKits';
import { isMeasuredByHand } from '../domain/Kit';
import { kitFromOwn } from '../domain/ownKits';
import { searchKits } from '../domain/searchKits';
import { useOwnKits } from './useOwnKits';

interface Shelf {
  readonly id: string;
  readonly name: string;
  readonly color?: string;
}

const OWN_SHELF: Shelf = { id: 'own', name: 'My kits' };

/** The kits on offer, by trade. With `itemId`, only those that can price that item's measurements. */
export function useKitList(itemId: string | undefined) {
  const system = useJob(job => job.project.unitSystem);
  const toPrice = useJob(job => (itemId ? job.item(itemId) : undefined));
  const trades = useTrades();
  const own = useOwnKits();
  const [search, setSearch] = useState('');
  const [wantedShelfId, setShelfId] = useState<string | null>(null);

  const kind = toPrice?.kind;
  const kits = useMemo(
    () =>
      [
        ...own.all
          .map(kit => kitFromOwn(kit, system, trades))
          .sort((a, b) => a.name.localeCompare(b.name)),
        ...builtInKits(system),
      ].filter(
        kit =>
          !kind ||
          kit.items.some(item => isMeasuredByHand(item) && item.kind === kind),
      ),
    [own.all, system, trades, kind],
  );

  // A deleted trade keeps its kits, and adding one brings the trade back.
  const kitTrades = BUILT_IN_TRADES.map(
    usual => trades.find(({ id }) => id === usual.id) ?? usual,
  );
  const shelves = [OWN_SHELF, ...kitTrades].filter(({ id }) =>
    kits.some(kit => (kit.tradeId ?? OWN_SHELF.id) === id),
  );
  const shelfId = shelves.find(({ id }) => id === wantedShelfId)?.id ?? null;
  const found = searchKits(kits, search, kitTrades);
  const groups = shelves
    .filter(({ id }) => shelfId === null || id === shelfId)
    .map(shelf => ({
      ...shelf,
      found: found.filter(
        ({ kit }) => (kit.tradeId ?? OWN_SHELF.id) === shelf.id,
      ),
    }))
    .filter(group => group.found.length > 0);

  return {
    own,
    toPrice,
    search,
    setSearch,
    shelves,
    shelfId,
    setShelfId,
    groups,
  };
}

export type KitListModel = ReturnType<typeof useKitList>;
