import type { SharedValue } from 'react-native-reanimated';
import { Camera } from '../Camera';
import type { Reach } from '../view';

/** As on a phone, a write shows only once the UI thread has had its turn. */
function lateValue<T>(value: T) {
  return {
    get: () => value,
    set: (next: T) => Promise.resolve().then(() => (value = next)),
  } as unknown as SharedValue<T>;
}

test('a zoom button redraws the plan without waiting for the UI thread', async () => {
  const camera = new Camera(
    lateValue({ x: 0, y: 0, zoom: 1 }),
    lateValue<Reach | null>(null),
    { widthPx: 2000, heightPx: 1000, turn: 0, footroom: 0 },
    null,
  );
  camera.layOut({ width: 424, height: 800 });
  await Promise.resolve();
  camera.zoomBy(2);
  expect(camera.view?.zoom).toBeCloseTo(0.4);
});
