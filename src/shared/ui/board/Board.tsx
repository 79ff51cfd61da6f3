import {
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';
import { KEYS_AND_WHEEL } from '../../application/ports/KeysAndWheel';
import type { Drawing } from '../../domain/entities';
import { useService } from '../hooks/useServices';
import { touches } from '../kit';
import { BoardGestures } from './BoardGestures';
import type { Camera } from './Camera';
import { Loupe } from './Loupe';
import { PlanPage } from './PlanPage';
import { PlanTiles } from './PlanTiles';
import type { Hands, LoupeSpot } from './Press';
import { useSettledView } from './useCamera';
import type { BoardView } from './view';

/** A wheel has no lift, so its gesture ends when no turn has come for this long. */
const WHEEL_REST_MS = 50;

const { fromCorner } = StyleSheet.create({
  fromCorner: { position: 'absolute', inset: 0, transformOrigin: '0px 0px' },
});

interface Props {
  camera: Camera;
  drawing: Drawing;
  /** A function is asked at each touch, for hands that change without the board being drawn again. */
  hands?: Hands | (() => Hands | undefined);
  /** Shows a crosshair under a mouse. */
  isAiming?: boolean;
  /** The layers over the plan, each a `BoardLayer`. The loupe draws them again for its own view. */
  children?(view: BoardView, isLoupe: boolean): ReactNode;
}

/** The one view that a pan or pinch moves. */
function Carriage({
  camera: { live },
  children,
}: PropsWithChildren<{ camera: Camera }>) {
  const placed = useAnimatedStyle(() => {
    const { x, y, zoom } = live.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });
  return <Animated.View style={[fromCorner, placed]}>{children}</Animated.View>;
}

function Layers({
  camera,
  drawing,
  children,
  spots,
}: Props & { spots: StoreApi<LoupeSpot | null> }) {
  const view = useSettledView(camera);
  if (!view) {
    return null;
  }
  // Undoing the drawn view here, in the same commit as the drawing, is why a redraw never flashes out of place.
  const undone = [
    { scale: 1 / view.zoom },
    { translateX: -view.x },
    { translateY: -view.y },
  ];
  return (
    <>
      <Carriage camera={camera}>
        <PlanPage drawing={drawing} turn={view.turn} />
        {/* Being opaque, it spares the compositor all of the page that it covers. */}
        <View
          testID="board-layers"
          aria-hidden
          className="bg-table web:will-change-transform"
          style={[fromCorner, touches.none, { transform: undone }]}
        >
          <PlanTiles drawing={drawing} view={view} />
          {children?.(view, false)}
        </View>
      </Carriage>
      <Loupe spots={spots} view={view}>
        {magnified => (
          <>
            <PlanTiles drawing={drawing} view={magnified} />
            {children?.(magnified, true)}
          </>
        )}
      </Loupe>
    </>
  );
}

/** A plan to pan, pinch and point at. It fills its parent. */
export function Board({ hands, isAiming, ...layers }: Props) {
  const { camera } = layers;
  const id = useId();
  const keys = useService(KEYS_AND_WHEEL);
  const [spots] = useState(() => createStore<LoupeSpot | null>(() => null));

  useEffect(
    () =>
      keys.onWheel(id, ({ at, slide, magnify }) => {
        camera.move(at, slide, magnify);
        camera.settleAfter(WHEEL_REST_MS);
      }),
    [camera, id, keys],
  );

  return (
    <GestureHandlerRootView>
      <BoardGestures
        camera={camera}
        hands={() => (typeof hands === 'function' ? hands() : hands) ?? {}}
        showLoupe={spot => spots.setState(spot, true)}
      >
        <View
          id={id}
          testID="board"
          collapsable={false}
          className={`flex-1 overflow-hidden bg-table web:overflow-clip ${isAiming ? 'web:cursor-crosshair' : ''}`}
          // A browser follows a tap with a click, which would land in any dialog that the tap opened.
          onTouchEnd={event => event.cancelable && event.preventDefault()}
          onLayout={({ nativeEvent }) => camera.layOut(nativeEvent.layout)}
        >
          <Layers {...layers} spots={spots} />
        </View>
      </BoardGestures>
    </GestureHandlerRootView>
  );
}
