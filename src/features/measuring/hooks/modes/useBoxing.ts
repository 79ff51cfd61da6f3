import { useState } from 'react';
import {
  boxAround,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Hands } from '../../../../shared/ui/board';
import { useToolState } from '../useToolState';

/** Takes a box from a drag, or from taps on two opposite corners. */
export function useBoxing(onBox: (box: Box) => void) {
  const [corner, setCorner, cornerNow] = useToolState<SheetPoint | null>(null);
  const [box, setBox] = useState<Box | null>(null);
  const clear = () => {
    setCorner(null);
    setBox(null);
  };
  const close = (from: SheetPoint, to: SheetPoint) => {
    clear();
    onBox(boxAround([from, to]));
  };
  const hands: Hands = {
    onTap({ at }) {
      const first = cornerNow();
      if (first) {
        close(first, at);
      } else {
        setCorner(at);
      }
    },
    onAim({ at }) {
      const first = cornerNow();
      setBox(first && boxAround([first, at]));
      return at;
    },
    grabs: () => true,
    onDrag(from, to) {
      setBox(boxAround([from.at, to.at]));
      return to.at;
    },
    onDrop(from, to) {
      // A finger held still for the loupe is placing a corner.
      if (from.at[0] === to.at[0] && from.at[1] === to.at[1]) {
        hands.onTap?.(to, false);
      } else {
        close(from.at, to.at);
      }
    },
    onDragCancel: () => setBox(null),
  };
  return { corner, box, hands, clear };
}
