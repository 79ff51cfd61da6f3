import { Path, Rect } from 'react-native-svg';
import {
  boxAround,
  transformPoint,
  type Box,
} from '../../../../shared/domain/geometry/points';
import { cornersOf, markerPath } from '../../../../shared/domain/markup/paths';
import { INK, matrixOf, type BoardView } from '../../../../shared/ui/board';
import type { Proposal } from '../../domain/proposals';

/** In screen pixels, so that matches show on the whole sheet too. */
const SMALLEST_RING = 6;

export function SampleBox({ view, box }: { view: BoardView; box: Box }) {
  const matrix = matrixOf(view);
  return (
    <Rect
      {...boxAround(
        cornersOf(box).map(corner => transformPoint(matrix, corner)),
      )}
      fill={INK.guide}
      fillOpacity={0.1}
      stroke={INK.guide}
      strokeWidth={1.5}
    />
  );
}

/** Rings leave the symbols in sight. One that is not counted is dashed, and one sent to another item is square. */
export function MatchMarks({
  view,
  proposals,
  radius,
  colour,
}: {
  view: BoardView;
  proposals: readonly Proposal[];
  radius: number;
  colour: string;
}) {
  const matrix = matrixOf(view);
  const ringsOf = (isOn: boolean) =>
    proposals
      .filter(one => one.isOn === isOn)
      .map(({ centre, sentTo }) =>
        markerPath(
          sentTo ? 'square' : 'circle',
          transformPoint(matrix, centre),
          Math.max(SMALLEST_RING, radius * view.zoom + 2),
        ),
      )
      .join('');
  const [on, off] = [ringsOf(true), ringsOf(false)];
  return (
    <>
      {off !== '' && (
        <Path
          d={off}
          fill="none"
          stroke={INK.fault}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      )}
      {on !== '' && (
        <Path
          d={on}
          fill={colour}
          fillOpacity={0.2}
          stroke={INK.guide}
          strokeWidth={2}
        />
      )}
    </>
  );
}
