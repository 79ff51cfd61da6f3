import { useQuery } from '@tanstack/react-query';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import { CACHED } from '../../../shared/ui/cached';
import { useService } from '../../../shared/ui/hooks/useServices';
import {
  atLinkedPrices,
  readLinkedPrices,
  type LinkableKit,
} from '../application/kitLinks';

/** Gives a kit's items the prices that they were linked to in earlier jobs. */
export function useLinkedPrices<K extends LinkableKit>(listed: K) {
  const saves = useService(SAVE_QUEUE);
  const read = () => readLinkedPrices(saves, listed.items);
  const { data } = useQuery({
    queryKey: [
      ...CACHED.linkedPrices(listed.id),
      listed.items.map(item => item.kitItemId),
    ],
    queryFn: read,
  });
  return {
    shown: (kit: K): K => atLinkedPrices(kit, data),
    /** Reads the links again, so that a quick tap cannot add the kit without them. */
    toAdd: async (kit: K): Promise<K> => atLinkedPrices(kit, await read()),
  };
}
