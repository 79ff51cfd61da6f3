import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  GestureDetector,
  PointerType,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { KEYS_AND_WHEEL } from '../../application/ports/KeysAndWheel';
import { useService } from '../hooks/useServices';
import { showToast } from '../kit';
import type { Camera } from './Camera';
import { Press, type Device, type Hands, type LoupeSpot } from './Press';
import { useCameraGesture } from './useCameraGesture';

const deviceOf = (type: PointerType): Device =>
  type === PointerType.TOUCH
    ? 'finger'
    : type === PointerType.STYLUS
      ? 'pen'
      : 'mouse';

interface Props {
  camera: Camera;
  hands(): Hands;
  showLoupe(spot: LoupeSpot | null): void;
  children: ReactElement;
}

/** Shares the pointers on its child between the camera and the tool. */
export function BoardGestures({ camera, hands, showLoupe, children }: Props) {
  const keys = useService(KEYS_AND_WHEEL);
  const isPinned = useSharedValue(false);
  const latest = useRef(hands);
  useLayoutEffect(() => {
    latest.current = hands;
  });
  const [press] = useState(() => {
    const made: Press = new Press({
      hands: () => latest.current(),
      view: () => camera.now,
      isPanKeyHeld: () => keys.isHeld('Space'),
      pin: value => isPinned.set(value),
      showLoupe,
      onIdleFinger: () =>
        showToast('The pen draws, and fingers move the sheet.', {
          label: 'Use a finger',
          onPress: () => (made.isPenInUse = false),
        }),
    });
    return made;
  });
  useEffect(() => press.interrupt, [press]);

  const pointer = usePanGesture({
    testID: 'board-pointer',
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({ x, y, pointerType }) =>
      press.down({ x, y }, deviceOf(pointerType)),
    onUpdate: ({ x, y }) => press.move({ x, y }),
    onTouchesDown: ({ numberOfTouches }) =>
      numberOfTouches > 1 && press.interrupt(),
    onDeactivate: ({ canceled }) => canceled && press.interrupt(),
    // On phones a pan that never moved ends as failed, and that is a tap.
    onFinalize: () => press.up(),
  });
  const hover = useHoverGesture({
    disableReanimated: true,
    onUpdate: ({ x, y, pointerType }) =>
      press.hover({ x, y }, deviceOf(pointerType)),
    onFinalize: ({ pointerType }) => press.hover(null, deviceOf(pointerType)),
  });
  const gesture = useSimultaneousGestures(
    pointer,
    useCameraGesture(camera, isPinned),
    hover,
  );
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
