import { Path } from 'react-native-svg';
import type { Shape } from '../../../../shared/domain/geometry/shape';
import { INK, toScreen, type BoardView } from '../../../../shared/ui/board';
import { crossingOf } from '../../domain/crossing';
import type { Aim } from '../../domain/snap';
import { Handles } from './Handles';

/** How far a locked line is drawn on past the point, so that it shows beyond the shape's own edge. */
const OVERSHOOT = 48;

/** A square on the point that will be snapped to, or a guide along each locked angle. */
export function AimMark({ view, aim }: { view: BoardView; aim: Aim }) {
  const { x, y } = toScreen(view, aim.at);
  if (aim.isSnapped) {
    return (
      <Path
        testID="snap-mark"
        d={`M${x - 7} ${y - 7}h14v14h-14Z`}
        fill="none"
        stroke={INK.guide}
        strokeWidth={2}
      />
    );
  }
  return aim.lockedTo.map((anchor, index) => {
    const from = toScreen(view, anchor);
    const beyond = OVERSHOOT / Math.hypot(x - from.x, y - from.y);
    const d = `M${from.x} ${from.y}L${x + (x - from.x) * beyond} ${y + (y - from.y) * beyond}`;
    return (
      <Path
        key={index}
        testID="angle-guide"
        d={d}
        stroke={INK.guide}
        strokeWidth={1}
      />
    );
  });
}

/** A red cross where an outline crosses itself, if it does. */
export function CrossingMark({
  view,
  outline,
}: {
  view: BoardView;
  outline: Shape;
}) {
  const crossing = crossingOf(outline);
  if (!crossing) {
    return null;
  }
  const { x, y } = toScreen(view, crossing);
  return (
    <>
      <Handles
        view={view}
        points={[crossing]}
        colour={INK.fault}
        radius={9}
        isSolid
      />
      <Path
        testID="crossing-mark"
        d={`M${x - 3.5} ${y - 3.5}l7 7m0 -7l-7 7`}
        stroke={INK.paper}
        strokeWidth={2}
      />
    </>
  );
}
