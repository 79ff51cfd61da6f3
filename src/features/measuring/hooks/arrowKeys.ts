import type { KeyPress } from '../../../shared/application/ports/KeysAndWheel';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import {
  toSheet,
  type BoardView,
  type ScreenPoint,
} from '../../../shared/ui/board';

export const ARROWS: Partial<Record<string, ScreenPoint>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** One screen pixel the way an arrow points, or ten with Shift, on a turned sheet too. */
export function nudgeFor(
  { key, shift }: KeyPress,
  view: BoardView,
): SheetPoint | undefined {
  const arrow = ARROWS[key];
  return (
    arrow &&
    toSheet({ ...view, x: 0, y: 0, zoom: view.zoom / (shift ? 10 : 1) }, arrow)
  );
}
