import fc from 'fast-check';
import { Estimate } from '../../../../test/support/Estimate';
import { coveredArea } from '../geometry/overlap';
import {
  signedArea,
  transformPoint,
  type SheetPoint,
} from '../geometry/points';
import { flatten, shapeArea, shapeLength, type Shape } from '../geometry/shape';

const ring = (points: readonly SheetPoint[], arcs: number[] = []): Shape => ({
  points,
  arcs,
  closed: true,
});
const box = (x: number, y: number, width: number, height: number) =>
  ring([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);
const polar = (radius: number, angle: number): SheetPoint => [
  2000 + radius * Math.cos(angle),
  2000 + radius * Math.sin(angle),
];

const side = fc.integer({ min: 1, max: 1000 });
const angles = fc.nat(359).map(degrees => (degrees * Math.PI) / 180);
/** Points at rising angles about a centre never cross. */
const outlines = fc
  .array(side, { minLength: 3, maxLength: 12 })
  .map(radii =>
    radii.map((radius, i) => polar(radius, (2 * Math.PI * i) / radii.length)),
  );

test('area and perimeter hold however an outline is turned, moved, started or wound', () => {
  fc.assert(
    fc.property(outlines, angles, side, (points, angle, shift) => {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const moved = [...points.slice(1), points[0]]
        .reverse()
        .map(point =>
          transformPoint([cos, sin, -sin, cos, shift, -shift], point),
        );
      expect(shapeArea(ring(moved))).toBeCloseTo(shapeArea(ring(points)), 5);
      expect(shapeLength(ring(moved))).toBeCloseTo(
        shapeLength(ring(points)),
        6,
      );
    }),
  );
});

test('two arcs make a true circle, in either direction', () => {
  fc.assert(
    fc.property(side, angles, fc.constantFrom(1, -1), (radius, start, way) => {
      const circle = ring(
        [0, 1, 2, 3].map(i => polar(radius, start + (way * i * Math.PI) / 2)),
        [1, 3],
      );
      expect(shapeArea(circle) / radius ** 2).toBeCloseTo(Math.PI, 6);
      expect(shapeLength(circle) / radius).toBeCloseTo(2 * Math.PI, 6);
    }),
  );
});

test("an arc's area, bulging in or out, agrees with its many chords", () => {
  fc.assert(
    fc.property(fc.integer({ min: -900, max: 190 }), bulge => {
      const bay = ring(
        [
          [0, 0],
          [200, bulge],
          [400, 0],
          [400, 400],
          [0, 400],
        ],
        [1],
      );
      expect(
        shapeArea(bay) / Math.abs(signedArea(flatten(bay, 0.5))),
      ).toBeCloseTo(1, 3);
    }),
  );
});

test('a rectangle covers just the part of another that it overlaps', () => {
  fc.assert(
    fc.property(side, side, side, side, (x, y, width, height) => {
      const overlap =
        Math.max(0, Math.min(600 - x, width)) *
        Math.max(0, Math.min(600 - y, height));
      expect(
        coveredArea(box(0, 0, 600, 600), [box(x, y, width, height)]),
      ).toBeCloseTo(overlap, 6);
    }),
    { numRuns: 60 },
  );
});

test('cut-outs never take more than the area has, or than they have themselves', () => {
  fc.assert(
    fc.property(outlines, outlines, outlines, (outline, a, b) => {
      const most = Math.min(
        shapeArea(ring(outline)),
        shapeArea(ring(a)) + shapeArea(ring(b)),
      );
      expect(
        coveredArea(ring(outline), [ring(a), ring(b)]),
      ).toBeLessThanOrEqual(most + 1e-6);
    }),
    { numRuns: 25 },
  );
});

test('cut-outs that overlap come off once, and one with no area takes nothing', () => {
  const bid = new Estimate();
  const floor = bid.item('area');
  const { id } = bid.room(floor, 10, 10);
  for (const hole of [
    box(0, 0, 40, 40),
    box(20, 0, 40, 40),
    box(90, 90, 0, 0),
    box(90, 90, 50, 0),
  ]) {
    bid.draw(floor, hole.points, { cutsOutOf: id });
  }
  expect(bid.measured(floor)).toBe('94.00 SF');
});

test('a shape with too few points is worth nothing, to its followers too', () => {
  const bid = new Estimate();
  const [floor, wall] = [bid.item('area'), bid.item('length')];
  bid.draw(floor, [
    [0, 0],
    [100, 0],
  ]);
  bid.draw(wall, [[0, 0]]);
  const followers = [
    bid.follower(floor, 'perimeter', { unit: 'LF' }),
    bid.follower(wall, 'count', { unit: 'EA' }),
  ];
  expect(
    [floor, wall, ...followers].map(item => bid.line(item).measured),
  ).toEqual([0, 0, 0, 0]);
});
