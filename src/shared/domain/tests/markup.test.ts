import fc from 'fast-check';
import { anItem, aProject, SQUARE } from '../../../../test/support/builders';
import { BUILT_IN_TRADES } from '../entities';
import type { SheetPoint } from '../geometry/points';
import { areaAnchor, placeLabels } from '../markup/labels';
import { looksOf } from '../markup/looks';
import { hatchPath, shapePath } from '../markup/paths';
import { ringsOf } from '../markup/rings';

const outline = (...points: SheetPoint[]) => ({
  points,
  closed: true,
  arcs: [],
});
const HOLE = outline([20, 10], [80, 10], [80, 90], [20, 90]);

test('six items of one trade and kind each look different, in shades of its colour', () => {
  const project = aProject();
  for (const [kind, feature] of [
    ['area', 'hatch'],
    ['length', 'dash'],
    ['count', 'marker'],
  ] as const) {
    const items = Array.from({ length: 6 }, () =>
      anItem(project, { kind, tradeId: 'flooring' }),
    );
    const looks = [...looksOf(items, BUILT_IN_TRADES).values()];
    expect(new Set(looks.map(look => String(look[feature]))).size).toBe(6);
    expect(looks[0].colour).toBe('#059669');
    expect(new Set(looks.map(look => look.colour)).size).toBe(5);
    expect(looks.every(look => look.sharesColour)).toBe(true);
  }
});

test.each(BUILT_IN_TRADES)(
  'three areas of $name differ by their tints alone',
  trade => {
    const items = [0, 1, 2].map(() =>
      anItem(aProject(), { tradeId: trade.id }),
    );
    const inks = [...looksOf(items, [trade]).values()].map(({ colour, tint }) =>
      [1, 3, 5].map(
        at => tint * (255 - parseInt(colour.slice(at, at + 2), 16)),
      ),
    );
    inks.forEach((ink, i) =>
      expect(
        Math.hypot(...ink.map((part, j) => part - inks[(i + 1) % 3][j])),
      ).toBeGreaterThan(40),
    );
  },
);

test('an arc is drawn as an arc', () => {
  expect(
    shapePath({
      points: [
        [0, 50],
        [50, 0],
        [100, 50],
      ],
      closed: false,
      arcs: [1],
    }),
  ).toBe('M0 50A50 50 0 0 1 50 0A50 50 0 0 1 100 50');
});

test('neither hatch nor label falls in a cut-out', () => {
  expect(hatchPath(ringsOf(outline(...SQUARE), [HOLE]), [0], 50)).toBe(
    'M0 0L100 0M0 50L20 50M80 50L100 50',
  );
  expect(areaAnchor(outline(...SQUARE), [HOLE])).toEqual([10, 66]);
});

test('labels stay in bounds and never overlap', () => {
  const along = fc.integer({ min: 0, max: 200 });
  const label = fc.record({
    anchor: fc.tuple(along, along),
    width: fc.integer({ min: 20, max: 90 }),
    height: fc.constant(20),
  });
  fc.assert(
    fc.property(fc.array(label, { minLength: 1, maxLength: 20 }), labels => {
      const boxes = placeLabels(labels, {
        x: 0,
        y: 0,
        width: 200,
        height: 200,
      }).map(({ box }) => box);
      expect(boxes).not.toEqual([]);
      boxes.forEach((a, i) => {
        expect(
          a.x >= 0 && a.y >= 0 && a.x + a.width <= 200 && a.y + a.height <= 200,
        ).toBe(true);
        expect(
          boxes
            .slice(i + 1)
            .filter(
              b =>
                a.x < b.x + b.width &&
                b.x < a.x + a.width &&
                a.y < b.y + b.height &&
                b.y < a.y + a.height,
            ),
        ).toEqual([]);
      });
    }),
  );
});
