import { useQuery, useQueryClient } from '@tanstack/react-query';
import { SMALL_VALUES } from '../../application/ports/SmallValues';
import { CACHED } from '../cached';
import { useService } from './useServices';

/** A remembered choice among `options`, such as the calibration unit. */
export function usePreference<T extends string>(
  key: string,
  options: readonly T[],
  usual: T,
): [T, (value: T) => void] {
  const values = useService(SMALL_VALUES);
  const cache = useQueryClient();
  const queryKey = CACHED.preference(key);
  const { data } = useQuery({
    queryKey,
    queryFn: () => values.get(key),
    staleTime: Infinity,
  });
  const remember = (value: T) => {
    cache.setQueryData(queryKey, value);
    // With no room to store it, the choice still holds until the app closes.
    values.set(key, value).catch(() => undefined);
  };
  return [options.find(option => option === data) ?? usual, remember];
}
