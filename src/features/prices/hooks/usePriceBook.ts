import { useQuery, useQueryClient } from '@tanstack/react-query';
import { toPut, toRemove } from '../../../shared/application/ports/RecordStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Price } from '../../../shared/domain/entities';
import { CACHED } from '../../../shared/ui/cached';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showToast } from '../../../shared/ui/kit';
import { PriceBook } from '../domain/PriceBook';

const putting = (prices: readonly Price[]) =>
  prices.map(price => toPut('prices', price));

export function usePriceBook() {
  const saves = useService(SAVE_QUEUE);
  const cache = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: CACHED.prices,
    queryFn: async () => PriceBook.EMPTY.with(await saves.list('prices')),
    staleTime: Infinity,
  });
  const show = (change: (book: PriceBook) => PriceBook) =>
    cache.setQueryData<PriceBook>(CACHED.prices, book => book && change(book));
  const save = (prices: readonly Price[]) => {
    saves.save(putting(prices));
    show(book => book.with(prices));
  };
  return {
    /** Undefined until it has been read. */
    book: data,
    error,
    retry: refetch,
    save,
    async saveOrFail(prices: readonly Price[]) {
      await saves.saveOrFail(putting(prices));
      show(book => book.with(prices));
    },
    /** Links to them are left, so that Undo makes those whole again. */
    remove(prices: readonly Price[], what: string) {
      saves.save(prices.map(({ id }) => toRemove('prices', id)));
      show(book => book.without(prices));
      showToast(`Deleted ${what}`, {
        label: 'Undo',
        onPress: () => save(prices),
      });
    },
  };
}
