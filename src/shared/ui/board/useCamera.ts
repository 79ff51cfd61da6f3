import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Drawing, SheetView } from '../../domain/entities';
import { Camera, type CameraSetting } from './Camera';
import type { Placing, Reach } from './view';

interface Options extends Partial<Pick<CameraSetting, 'turn' | 'footroom'>> {
  /** Where to start; the whole page unless given. */
  readonly lastView?: SheetView | null;
}

/** The camera for one `Board`. It keeps its identity, and moving it renders nothing but the board. */
export function useCamera(
  { widthPx, heightPx }: Drawing,
  { turn = 0, footroom = 0, lastView = null }: Options = {},
): Camera {
  const live = useSharedValue<Placing>({ x: 0, y: 0, zoom: 1 });
  const reach = useSharedValue<Reach | null>(null);
  const [camera] = useState(
    () =>
      new Camera(live, reach, { widthPx, heightPx, turn, footroom }, lastView),
  );
  useLayoutEffect(
    () => camera.layOut(camera.view, { widthPx, heightPx, turn, footroom }),
    [camera, widthPx, heightPx, turn, footroom],
  );
  useEffect(() => camera.stop, [camera]);
  return camera;
}

export const useSettledView = (camera: Camera) =>
  useSyncExternalStore(camera.subscribe, () => camera.view);
