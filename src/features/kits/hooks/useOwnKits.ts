import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  toPut,
  toRemove,
  type Write,
} from '../../../shared/application/ports/RecordStore';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { OwnKit } from '../../../shared/domain/entities';
import { CACHED } from '../../../shared/ui/cached';
import { useService } from '../../../shared/ui/hooks/useServices';

const NONE: readonly OwnKit[] = [];

export function useOwnKits() {
  const saves = useService(SAVE_QUEUE);
  const cache = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: CACHED.ownKits,
    queryFn: () => saves.list('kits'),
  });
  const write = (change: Write) => {
    saves.save([change]);
    cache.invalidateQueries({ queryKey: CACHED.ownKits });
  };
  return {
    all: data ?? NONE,
    error,
    retry: refetch,
    save: (kit: OwnKit) => write(toPut('kits', kit)),
    remove: (kit: OwnKit) => write(toRemove('kits', kit.id)),
  };
}
