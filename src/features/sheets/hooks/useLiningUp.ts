import { useState } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { Pointer } from '../../../shared/ui/board';
import { useService } from '../../../shared/ui/hooks/useServices';
import { lineUp, type Fit, type Revision } from '../application/lineUp';

/** Of the page's longer side. Over less, a small miss would swing the far side of the sheet. */
const SHORTEST_SPAN = 0.05;

const PROMPTS = [
  'Old drawing: tap a corner that has not changed.',
  'Old drawing: tap a second corner, far from the first.',
  'New drawing: tap the same first corner.',
  'New drawing: tap the same second corner.',
];

export type LiningUp = NonNullable<ReturnType<typeof useLiningUp>['step']>;

/** Two points on the old drawing, then the same two on the new. `step` is null unless that is under way. */
export function useLiningUp(revision: Revision, onAligned: (fit: Fit) => void) {
  const shelf = useService(PLAN_SHELF);
  const [taps, setTaps] = useState<readonly Pointer[] | null>(null);
  const [isTooClose, setTooClose] = useState(false);
  const goTo = (next: readonly Pointer[] | null) => {
    setTaps(next);
    setTooClose(false);
  };
  const begin = () => goTo([]);
  if (!taps) {
    return { begin, step: null };
  }
  const isOnOld = taps.length < 2;
  const drawing = isOnOld ? revision.before : revision.after;
  const pins: SheetPoint[] = taps.slice(isOnOld ? 0 : 2).map(({ at }) => at);

  const isMatching = taps.length === PROMPTS.length;

  const finish = async (all: readonly Pointer[]) => {
    const [a, b, c, d] = all.map(({ at }) => at);
    const enlargement = distance(c, d) / distance(a, b);
    const coarseness = Math.max(
      ...all.map(({ zoom }, i) => (i < 2 ? enlargement : 1) / zoom),
    );
    onAligned(
      await lineUp(shelf, {
        ...revision,
        taps: { from: [a, b], to: [c, d], coarseness },
      }),
    );
    goTo(null);
  };
  const place = (tap: Pointer) => {
    const shortest =
      SHORTEST_SPAN * Math.max(drawing.widthPx, drawing.heightPx);
    if (pins.some(pin => distance(pin, tap.at) < shortest)) {
      setTooClose(true);
    } else if (!isMatching) {
      const all = [...taps, tap];
      goTo(all);
      if (all.length === PROMPTS.length) {
        finish(all);
      }
    }
  };

  return {
    begin,
    step: {
      isOnOld,
      drawing,
      pins,
      isMatching,
      title: isMatching
        ? 'Lining up'
        : `Point ${taps.length + 1} of ${PROMPTS.length}`,
      prompt: PROMPTS[taps.length] ?? 'Matching the lines around your points.',
      isTooClose,
      place,
      takeBack: taps.length > 0 ? () => goTo(taps.slice(0, -1)) : undefined,
      cancel: () => goTo(null),
    },
  };
}
