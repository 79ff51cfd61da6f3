import { Path } from 'react-native-svg';
import {
  transformPoint,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Shape } from '../../../../shared/domain/geometry/shape';
import { markerPath } from '../../../../shared/domain/markup/paths';
import { INK, matrixOf, type BoardView } from '../../../../shared/ui/board';

/** The same shape in screen pixels, so that its lines keep their width at any zoom. */
export function onScreen(
  view: BoardView,
  { points, arcs, closed }: Shape,
): Shape {
  const matrix = matrixOf(view);
  return {
    points: points.map(point => transformPoint(matrix, point)),
    arcs,
    closed,
  };
}

interface Props {
  view: BoardView;
  points: readonly SheetPoint[];
  colour: string;
  radius?: number;
  isSolid?: boolean;
}

export function Handles({
  view,
  points,
  colour,
  radius = 5.5,
  isSolid,
}: Props) {
  const matrix = matrixOf(view);
  return (
    points.length > 0 && (
      <Path
        d={points
          .map(point =>
            markerPath('circle', transformPoint(matrix, point), radius),
          )
          .join('')}
        fill={isSolid ? colour : INK.paper}
        stroke={isSolid ? INK.paper : colour}
        strokeWidth={isSolid ? 1.5 : 2}
      />
    )
  );
}
