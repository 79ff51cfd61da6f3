import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { DEVICE_REGION } from '../../../shared/application/ports/DeviceRegion';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Project } from '../../../shared/domain/entities';
import { CACHED } from '../../../shared/ui/cached';
import { useService } from '../../../shared/ui/hooks/useServices';
import { readRecentWork } from '../application/recentWork';
import { lastEdited } from '../domain/lastEdited';

/** Read again each time the screen comes back into view. */
export function useRecentWork() {
  const saves = useService(SAVE_QUEUE);
  return useQuery({
    queryKey: CACHED.recentWork,
    queryFn: () => readRecentWork(saves),
    enabled: useIsFocused(),
  });
}

export const useLastEdited = (project: Project): string =>
  lastEdited(project.updatedAt, new Date(), useService(DEVICE_REGION).locale);
