import { useCallback } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import type { Box } from '../../../shared/domain/geometry/points';
import { useService } from '../../../shared/ui/hooks/useServices';
import { compareDrawings } from '../application/compareDrawings';
import type { DrawingPair } from '../application/readPair';
import { useOutcome } from './useOutcome';

const EVERYTHING = { x: 0, y: 0, width: Infinity, height: Infinity };

/** A box of two drawings in two colours. It is undefined while it is awaited, and null if it cannot be made. */
export function useComparison(
  pair: DrawingPair | null,
  { x, y, width, height }: Box = EVERYTHING,
) {
  const shelf = useService(PLAN_SHELF);
  const compare = useCallback(
    async (signal: AbortSignal) =>
      pair
        ? compareDrawings(shelf, pair, { x, y, width, height }, signal)
        : undefined,
    [shelf, pair, x, y, width, height],
  );
  return useOutcome(pair, compare);
}
