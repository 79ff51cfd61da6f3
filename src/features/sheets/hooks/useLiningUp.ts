import { useState } from 'react';
import {
  distance,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import type { Pointer } from '../../../shared/ui/board';
import type { DrawingPair } from '../application/compareDrawings';
import { alignByPoints, enlargementOf, pageOnPage } from '../domain/alignment';

/** How far a careful tap may miss, in screen pixels. */
const MISS = { finger: 3, pen: 1.5, mouse: 1.5 };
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
export function useLiningUp(
  { before, after }: DrawingPair,
  onAligned: (toNew: Transform) => void,
) {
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
  const drawing = isOnOld ? before : after;
  const pins: SheetPoint[] = taps.slice(isOnOld ? 0 : 2).map(({ at }) => at);

  const place = (tap: Pointer) => {
    const all = [...taps, tap];
    if (
      pins.some(
        pin =>
          distance(pin, tap.at) <
          SHORTEST_SPAN * Math.max(drawing.widthPx, drawing.heightPx),
      )
    ) {
      setTooClose(true);
    } else if (all.length < PROMPTS.length) {
      goTo(all);
    } else {
      const [a, b, c, d] = all.map(({ at }) => at);
      const enlargement = distance(c, d) / distance(a, b);
      const misses = all.map(
        ({ device, zoom }, i) =>
          (MISS[device] / zoom) * (i < 2 ? enlargement : 1),
      );
      const likelyScales = [
        enlargementOf(pageOnPage(before, after)),
        1,
        0.5,
        2,
      ];
      onAligned(
        alignByPoints([a, b], [c, d], likelyScales, Math.max(...misses)),
      );
      goTo(null);
    }
  };

  return {
    begin,
    step: {
      isOnOld,
      drawing,
      pins,
      title: `Point ${taps.length + 1} of ${PROMPTS.length}`,
      prompt: PROMPTS[taps.length],
      isTooClose,
      place,
      takeBack: taps.length > 0 ? () => goTo(taps.slice(0, -1)) : undefined,
      cancel: () => goTo(null),
    },
  };
}
