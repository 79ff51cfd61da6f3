import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import type { Measurement, Sheet } from '../../../shared/domain/entities';
import {
  transformPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { markerPath, shapePath } from '../../../shared/domain/markup/paths';
import {
  Board,
  BoardLayer,
  type BoardView,
  matrixOf,
  useCamera,
  ZoomButtons,
} from '../../../shared/ui/board';
import { Card, ToastSpot } from '../../../shared/ui/kit';
import { followedBy } from '../domain/alignment';

/** Trade colours would be lost among the red and blue of the changes. */
export const OUTLINE_COLOUR = '#16A34A';

/** A board with a camera of its own. */
export function RevisionBoard({
  turn,
  ...board
}: Omit<ComponentProps<typeof Board>, 'camera'> & Pick<Sheet, 'turn'>) {
  const camera = useCamera(board.drawing, { turn });
  return (
    <View className="flex-1">
      <Board camera={camera} {...board} />
      <Card className="absolute bottom-3 right-3">
        <ZoomButtons camera={camera} />
      </Card>
      <ToastSpot at="plan" />
    </View>
  );
}

interface OutlinesProps {
  view: BoardView;
  measurements: readonly Measurement[];
  /** Where they would go, if they have yet to move. */
  movedBy?: Transform;
}

export const Outlines = memo(
  ({ view, measurements, movedBy }: OutlinesProps) => {
    const toScreen = movedBy
      ? followedBy(movedBy, matrixOf(view))
      : matrixOf(view);
    const paths = measurements.flatMap(measurement => {
      const points = measurement.points.map(point =>
        transformPoint(toScreen, point),
      );
      return measurement.kind === 'count'
        ? points.map(point => markerPath('circle', point, 4))
        : shapePath({ ...measurement, points });
    });
    return (
      <BoardLayer view={view}>
        <Path
          d={paths.join('')}
          fill="none"
          stroke={OUTLINE_COLOUR}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </BoardLayer>
    );
  },
);
