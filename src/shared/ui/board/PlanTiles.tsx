import { memo } from 'react';
import { View } from 'react-native';
import { Image, Rect } from 'react-native-svg';
import type { Drawing } from '../../domain/entities';
import { BoardLayer, OnSheet } from './BoardLayer';
import { INK } from './ink';
import { usePlanTiles } from './usePlanTiles';
import { boxInView, type BoardView } from './view';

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
        <BoardLayer view={view}>
          <OnSheet view={view}>
            <Rect
              width={drawing.widthPx}
              height={drawing.heightPx}
              fill={INK.paper}
            />
            {tiles.map(({ key, uri, box }) => (
              <Image
                key={key}
                href={{ uri }}
                preserveAspectRatio="none"
                {...box}
              />
            ))}
          </OnSheet>
        </BoardLayer>
      </View>
    );
  },
);
