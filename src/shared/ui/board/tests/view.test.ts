import fc from 'fast-check';
import { lookingAt, moved, toScreen, toSheet, turnedBox } from '../view';

const PAGE = { x: 0, y: 0, width: 6000, height: 4000 };
const anySpot = fc.record({
  x: fc.integer({ min: 0, max: 400 }),
  y: fc.integer({ min: 0, max: 600 }),
});
const anyBoard = fc.constantFrom(0, 90, 180, 270).map(turn => {
  const frame = { width: 400, height: 600, turn };
  const reach = {
    frame,
    page: turnedBox(PAGE, turn),
    leastZoom: 0.05,
    mostZoom: 16,
  };
  return { reach, view: lookingAt(frame, { centre: [3000, 2000], zoom: 1 }) };
});

test('a pinch holds the point under the fingers, at any turn and at the limit of zoom', () => {
  fc.assert(
    fc.property(
      anyBoard,
      anySpot,
      anySpot,
      fc.constantFrom(0.5, 1, 3, 100),
      ({ view, reach }, from, to, magnify) => {
        const after = toScreen(
          { ...view, ...moved(view, reach, from, to, magnify) },
          toSheet(view, from),
        );
        expect(after).toEqual({
          x: expect.closeTo(to.x),
          y: expect.closeTo(to.y),
        });
      },
    ),
  );
});

test('the page cannot be thrown out of view', () => {
  const far = fc.constantFrom(-1e6, 1e6);
  fc.assert(
    fc.property(anyBoard, far, far, ({ view, reach }, x, y) => {
      const after = {
        ...view,
        ...moved(view, reach, { x: 0, y: 0 }, { x, y }, 1),
      };
      const [across, down] = toSheet(after, {
        x: x < 0 ? 40 : 360,
        y: y < 0 ? 40 : 560,
      });
      expect(
        across > 0 && across < PAGE.width && down > 0 && down < PAGE.height,
      ).toBe(true);
    }),
  );
});
