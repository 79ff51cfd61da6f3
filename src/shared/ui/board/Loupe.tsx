import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';
import { touches } from '../kit';
import { BoardLayer } from './BoardLayer';
import { INK } from './ink';
import type { LoupeSpot } from './Press';
import { lookingAt, type BoardView, type ScreenPoint } from './view';

const RADIUS = 60;
const MAGNIFIES = 3;
/** From the finger to the loupe's middle. */
const AWAY = 110;
const CROSSHAIR = `M${RADIUS - 14} ${RADIUS}h10m8 0h10M${RADIUS} ${RADIUS - 14}v10m0 8v10`;

/** Above the finger, or beside it near the top of the board. */
function middleBeside({ x, y }: ScreenPoint, boardWidth: number): ScreenPoint {
  return y > AWAY + RADIUS
    ? { x: Math.max(RADIUS, Math.min(x, boardWidth - RADIUS)), y: y - AWAY }
    : { x: x + (x > boardWidth / 2 ? -AWAY : AWAY), y: RADIUS + 4 };
}

interface Props {
  spots: StoreApi<LoupeSpot | null>;
  view: BoardView;
  children(magnified: BoardView): ReactNode;
}

/** Shows what is under a held finger. */
export function Loupe({ spots, view, children }: Props) {
  const spot = useStore(spots);
  if (!spot) {
    return null;
  }
  const size = { width: 2 * RADIUS, height: 2 * RADIUS };
  const magnified = lookingAt(
    { ...size, turn: view.turn },
    { centre: spot.focus, zoom: view.zoom * MAGNIFIES },
  );
  const { x, y } = middleBeside(spot.finger, view.width);
  return (
    <View
      testID="loupe"
      className="absolute rounded-full"
      style={[
        touches.none,
        size,
        {
          left: x - RADIUS,
          top: y - RADIUS,
          boxShadow: '0 4px 16px rgba(15, 23, 42, 0.45)',
        },
      ]}
    >
      <View className="flex-1 overflow-hidden rounded-full bg-white">
        {children(magnified)}
        <BoardLayer view={magnified}>
          <Path d={CROSSHAIR} stroke={INK.paper} strokeWidth={3.5} />
          <Path d={CROSSHAIR} stroke={INK.guide} strokeWidth={1.5} />
        </BoardLayer>
      </View>
      <View className="absolute inset-0 rounded-full border-[3px] border-white" />
    </View>
  );
}
