import { useEffect, useState } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import type { Box } from '../../../shared/domain/geometry/points';
import { useService } from '../../../shared/ui/hooks/useServices';
import {
  compareDrawings,
  type Comparison,
} from '../application/compareDrawings';
import type { DrawingPair } from '../application/readPair';

/** A revision keeps most of its lines, where a shifted sheet keeps little but its border. */
const LINED_UP = 0.65;

interface Outcome {
  readonly picture?: Comparison | null;
  readonly hasFailed?: boolean;
}

/** A box of two drawings in two colours. The last picture of the same pair stays until the next is ready. */
export function useComparison(
  pair: DrawingPair,
  { x, y, width, height }: Box,
): Outcome {
  const shelf = useService(PLAN_SHELF);
  const [last, setLast] = useState<Outcome & { pair?: DrawingPair }>({});
  useEffect(() => {
    const work = new AbortController();
    const settle = (outcome: Outcome) =>
      !work.signal.aborted && setLast({ ...outcome, pair });
    compareDrawings(shelf, pair, { x, y, width, height }, work.signal).then(
      picture => settle({ picture }),
      () => settle({ hasFailed: true }),
    );
    return () => work.abort();
  }, [shelf, pair, x, y, width, height]);
  return last.pair === pair ? last : {};
}

export type WholeComparison = ReturnType<typeof useWholeComparison>;

export function useWholeComparison(pair: DrawingPair) {
  const { widthPx: width, heightPx: height } = pair.after;
  const { picture, hasFailed } = useComparison(pair, {
    x: 0,
    y: 0,
    width,
    height,
  });
  return {
    picture,
    hasFailed,
    isComparing: !picture && !hasFailed,
    isLinedUp: !!picture && picture.agreement >= LINED_UP,
  };
}
