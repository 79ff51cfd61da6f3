import {
  MouseButton,
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from './Camera';
import { SLOP } from './Press';
import { moved, type ScreenPoint } from './view';

/** A drag that pauses for this long is redrawn, without waiting for the fingers to lift. */
const PAUSE_MS = 250;
/** In screen pixels a second. */
const FLICK_SPEED = { least: 600, most: 3000 };
const GLIDE_MS = 400;

interface Grip extends ScreenPoint {
  readonly fingers: number;
  readonly spread: number;
}

function gripOf({ allTouches }: GestureTouchEvent): Grip {
  'worklet';
  const first = allTouches[0];
  const second = allTouches[1] ?? first;
  return {
    fingers: allTouches.length,
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/**
 * Pans and pinches on the UI thread. It reads the touches themselves, because the pinch gesture drops
 * the first part of a spread, and the sheet would slip under the fingers.
 */
export function useCameraGesture(
  { live, reach, settle, settleAfter, stop }: Camera,
  isPinned: SharedValue<boolean>,
) {
  const grip = useSharedValue<Grip | null>(null);
  const mostFingers = useSharedValue(0);
  const isGliding = useSharedValue(false);

  return usePanGesture({
    minDistance: 0,
    mouseButton: MouseButton.LEFT | MouseButton.MIDDLE,
    onBegin() {
      'worklet';
      cancelAnimation(live);
      isGliding.set(false);
      mostFingers.set(0);
    },
    onTouchesDown(event) {
      'worklet';
      grip.set(gripOf(event));
    },
    onTouchesUp() {
      'worklet';
      grip.set(null);
    },
    onTouchesMove(event) {
      'worklet';
      const [from, to, limits] = [grip.get(), gripOf(event), reach.get()];
      if (!limits || from?.fingers !== to.fingers) {
        grip.set(to);
        return;
      }
      const slop =
        event.pointerType === PointerType.TOUCH ? SLOP.finger : SLOP.mouse;
      const mayBeTap =
        mostFingers.get() === 0 &&
        Math.hypot(to.x - from.x, to.y - from.y) <= slop;
      if (to.fingers > 1 || !(isPinned.get() || mayBeTap)) {
        grip.set(to);
        mostFingers.set(Math.max(mostFingers.get(), to.fingers));
        live.set(moved(live.get(), limits, from, to, to.spread / from.spread));
        scheduleOnRN(settleAfter, PAUSE_MS);
      }
    },
    onDeactivate({ x, y, velocityX, velocityY, pointerType }) {
      'worklet';
      const limits = reach.get();
      const speed = Math.hypot(velocityX, velocityY);
      if (
        limits &&
        mostFingers.get() === 1 &&
        pointerType === PointerType.TOUCH &&
        speed > FLICK_SPEED.least
      ) {
        // A cubic ease-out starts at three times its mean speed.
        const seconds =
          (GLIDE_MS / 3000) * Math.min(1, FLICK_SPEED.most / speed);
        const to = { x: x + velocityX * seconds, y: y + velocityY * seconds };
        const glide = { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) };
        isGliding.set(true);
        scheduleOnRN(stop);
        live.set(
          withTiming(
            moved(live.get(), limits, { x, y }, to, 1),
            glide,
            isFinished => {
              if (isFinished) {
                scheduleOnRN(settle);
              }
            },
          ),
        );
      }
    },
    onFinalize() {
      'worklet';
      if (!isGliding.get()) {
        scheduleOnRN(settle);
      }
    },
  });
}
