import { useQuery } from '@tanstack/react-query';
import { SAVE_QUEUE } from '../../../shared/application/SaveQueue';
import type { Sheet } from '../../../shared/domain/entities';
import { CACHED } from '../../../shared/ui/cached';
import { useService } from '../../../shared/ui/hooks/useServices';
import { readSketch } from '../application/readSketch';

export function useSketch(sheet: Sheet, editedAt: string) {
  const saves = useService(SAVE_QUEUE);
  return useQuery({
    queryKey: CACHED.sheetSketch(sheet.id, editedAt),
    queryFn: () => readSketch(saves, sheet),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}
