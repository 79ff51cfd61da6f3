import { memo } from 'react';
import { View } from 'react-native';
import type { Drawing } from '../../domain/entities';
import { Pictures } from './Pictures';
import { usePlanTiles } from './usePlanTiles';
import { boxInView, matrixOf, pageInView, type BoardView } from './view';

/** The plan, drawn sharp for one view. */
export const PlanTiles = memo(
  ({ drawing, view }: { drawing: Drawing; view: BoardView }) => {
    const { tiles, isSharp } = usePlanTiles(
      drawing,
      boxInView(view),
      view.zoom,
    );
    return (
      <View testID="plan-tiles" aria-busy={!isSharp} className="absolute">
        <Pictures
          width={view.width}
          height={view.height}
          paper={pageInView(view, drawing)}
          toScreen={matrixOf(view)}
          pictures={tiles}
        />
      </View>
    );
  },
);
