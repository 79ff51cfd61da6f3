import fc from 'fast-check';
import {
  anItem,
  aProject,
  drawn,
  sheetS,
  SQUARE,
} from '../../../../test/support/builders';
import {
  distance,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import {
  edgeLength,
  edgesOf,
  shapeArea,
  shapeLength,
} from '../../../shared/domain/geometry/shape';
import { Job } from '../../../shared/domain/job/Job';
import {
  copyParts,
  moveParts,
  movePartsToItem,
  pasteShapes,
} from '../application/editParts';
import { toggleWall } from '../application/editPoints';
import { itemFor } from '../domain/activeItem';
import { crossingOf } from '../domain/crossing';
import { circle, rectangle } from '../domain/figures';
import { pointAlong } from '../domain/nearest';
import {
  deletePoint,
  insertPoint,
  joined,
  movePoint,
  splitEdge,
} from '../domain/pointEdits';
import { partsOf } from '../domain/selecting';
import { snap } from '../domain/snap';
import { NO_DRAFT, trace, type Traced, type Tracing } from '../domain/tracing';

const project = aProject();
const sheet = sheetS(project);
const floor = anItem(project);
const pipe = anItem(project, { kind: 'length' });
const outline = (...points: SheetPoint[]) => ({
  points,
  closed: true,
  arcs: [],
});
const anyPoint = fc.tuple(
  fc.integer({ min: 0, max: 2000 }),
  fc.integer({ min: 0, max: 2000 }),
);

describe('tracing', () => {
  const tapping = (
    kind: Tracing['kind'],
    points: readonly SheetPoint[],
    zoom = 1,
    repeatAt = -1,
  ) =>
    points.reduce<Traced>(
      ({ draft }, at, i) =>
        trace({ kind, figure: 'points' }, draft, {
          type: 'tap',
          at,
          zoom,
          isRepeat: i === repeatAt,
        }),
      { draft: NO_DRAFT },
    );

  test('three clicks and a double-click are four vertices, finished', () => {
    expect(
      tapping('length', [...SQUARE, [3, 100]], 1, 4).finished?.points,
    ).toEqual(SQUARE);
  });

  test.each([0.2, 1, 8])(
    'a tap 8 screen px from the first vertex closes the area at zoom %d',
    zoom => {
      expect(
        tapping('area', [...SQUARE, [-8 / zoom, 0]], zoom).finished?.points,
      ).toEqual(SQUARE);
      expect(
        tapping('area', [...SQUARE, [-20 / zoom, 0]], zoom).finished,
      ).toBeUndefined();
    },
  );

  test('points in a line are no area', () => {
    expect(
      tapping('area', [
        [0, 0],
        [100, 0],
        [200, 0],
        [0, 0],
      ]).draft.problem,
    ).toMatch(/enclose nothing/);
  });
});

describe('crossing', () => {
  test('is found between corners, and exactly at one', () => {
    expect(crossingOf(outline([0, 0], [100, 100], [100, 0], [0, 100]))).toEqual(
      [50, 50],
    );
    expect(
      crossingOf(outline([0, 0], [50, 50], [100, 100], [100, 0], [0, 100])),
    ).toEqual([50, 50]);
  });

  test('is not found where an outline only touches itself, or in a circle', () => {
    expect(
      crossingOf(outline([0, 0], [100, 0], [100, 100], [50, 0], [0, 100])),
    ).toBeNull();
    expect(crossingOf(circle([50, 50], [80, 90]))).toBeNull();
  });
});

test('the next room’s measured corner does not pull a point through the wall', () => {
  expect(snap([0, 2], 0.5, [() => [0, 0], () => [0, 2.4]], []).at).toEqual([
    0, 2.4,
  ]);
});

describe('angle lock', () => {
  test('squares the last corner of a room from both its neighbours', () => {
    expect(
      snap(
        [2, 299],
        1,
        [],
        [
          [400, 300],
          [0, 0],
        ],
      ).at,
    ).toEqual([expect.closeTo(0, 9), 300]);
  });

  test('never turns a line by over 1.5°, or moves a point by over 5 screen px', () => {
    fc.assert(
      fc.property(
        anyPoint,
        anyPoint,
        fc.constantFrom(0.1, 1, 4),
        (anchor, at, zoom) => {
          const moved = distance(snap(at, zoom, [], [anchor]).at, at);
          expect(moved * zoom).toBeLessThanOrEqual(5);
          expect(moved).toBeLessThanOrEqual(distance(anchor, at) * 0.0262);
        },
      ),
    );
  });
});

describe('editing points', () => {
  const room = drawn(
    floor,
    sheet,
    [
      [0, 0],
      [400, 0],
      [500, 150],
      [400, 300],
      [0, 300],
    ],
    {
      arcs: [2],
      openEdges: [3],
      doorways: [
        [
          [100, 0],
          [160, 0],
        ],
      ],
    },
  );

  test('a point inserted on an edge changes no area, wall or doorway, and deleting it restores the shape', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(0, 3, 4),
        fc.integer({ min: 1, max: 9 }),
        (edge, tenths) => {
          const split = insertPoint(
            room,
            edge,
            pointAlong(
              [room.points[edge], room.points[(edge + 1) % 5]],
              tenths / 10,
            ),
          );
          expect(shapeArea(split)).toBeCloseTo(shapeArea(room));
          expect(shapeLength(split, split.openEdges)).toBeCloseTo(
            shapeLength(room, room.openEdges),
          );
          expect(deletePoint(split, edge + 1)).toEqual(room);
        },
      ),
    );
  });

  test.each([
    ['an outline', { ...room, openEdges: [1, 3] }],
    ['a run', { ...room, closed: false }],
    ['a circle', { ...room, ...circle([0, 0], [90, 0]) }],
    ['an arc through the first point', { ...room, arcs: [0, 2] }],
  ])('any edge of %s splits in its middle, and keeps its curve', (_, shape) => {
    edgesOf(shape).forEach(({ from, to }, edge) => {
      const { measurement: split, index } = splitEdge(shape, edge);
      const [before, after] = edgesOf(split).slice(index - 1);
      expect([before.from, after.to]).toEqual([from, to]);
      expect(edgeLength(before)).toBeCloseTo(edgeLength(after), 6);
      expect(shapeArea(split)).toBeCloseTo(shapeArea(shape), 6);
      expect(shapeLength(split, split.openEdges)).toBeCloseTo(
        shapeLength(shape, shape.openEdges),
        6,
      );
    });
  });

  test('a doorway follows its wall at the same width, and goes with it', () => {
    const [[from, to]] = movePoint(room, 0, [0, -300]).doorways;
    expect(distance(from, to)).toBeCloseTo(60);
    expect(from[1]).toBeCloseTo(0.75 * from[0] - 300);
    expect(deletePoint(room, 0).doorways).toEqual([]);
  });

  test('an arc goes straight when it loses an end', () => {
    expect(deletePoint(room, 3)).toMatchObject({ arcs: [], openEdges: [] });
  });

  test('a circle stays a circle', () => {
    const round = drawn(floor, sheet, [], circle([0, 0], [10, 0]));
    expect(shapeArea(movePoint(round, 1, [30, 40]))).toBeCloseTo(
      Math.PI * 2500,
    );
  });

  test('any end joins any end, arcs and all', () => {
    const run = fc
      .uniqueArray(anyPoint, { minLength: 4, maxLength: 4, selector: String })
      .map(points => drawn(pipe, sheet, points, { arcs: [1] }));
    const end = fc.record({ measurement: run, index: fc.constantFrom(0, 3) });
    fc.assert(
      fc.property(end, end, (one, other) => {
        const gap = distance(
          one.measurement.points[one.index],
          other.measurement.points[other.index],
        );
        const whole =
          shapeLength(one.measurement) + gap + shapeLength(other.measurement);
        expect(shapeLength(joined(one, other)) / whole).toBeCloseTo(1, 6);
      }),
    );
  });
});

describe('editing shapes', () => {
  const area = drawn(floor, sheet, rectangle([0, 0], [400, 400]).points);
  const hole = drawn(floor, sheet, SQUARE, { cutsOutOf: area.id });
  const tile = anItem(project, { name: 'Tile' });
  const detail = sheetS(project, { scaleUnitsPerPx: 0.0125 });
  const jobWith = (...more: (typeof area)[]) =>
    new Job({
      project,
      sheets: [sheet, detail],
      lineItems: [floor, tile],
      measurements: [area, hole, ...more],
    });

  test('an area takes its cut-outs when it moves, and when it changes item', () => {
    const job = jobWith();
    job.apply(moveParts(job, partsOf(area), [700, 0]));
    job.apply(movePartsToItem(job, partsOf(area), tile));
    expect(job.lines.map(({ measured }) => measured)).toEqual([0, 375]);
    expect(() => movePartsToItem(job, partsOf(hole), floor)).toThrow(
      /stays with its area/,
    );
  });

  test('a copy keeps its real size and its cut-outs on a sheet of another scale', () => {
    const job = jobWith();
    job.apply(
      pasteShapes(job, copyParts(job, partsOf(area)), detail.id, [900, 900]),
    );
    expect(job.line(floor.id)?.measured).toBeCloseTo(750);
  });

  test('"no wall" marks only the stretch of a longer edge that it meets, and none across a partition', () => {
    const alcove = drawn(tile, sheet, rectangle([400, 100], [500, 200]).points);
    const beyond = drawn(tile, sheet, rectangle([0, 100], [392, 200]).points);
    const job = jobWith(alcove, beyond);
    job.apply(toggleWall(job, alcove, 3));
    const walls = [area, alcove, beyond].map(({ id }) =>
      shapeLength(job.measurement(id)!, job.measurement(id)!.openEdges),
    );
    expect(walls).toEqual([1500, 300, 984]);
  });
});

test('a tool takes the item of its kind that was last made or measured, never a follower or a lump sum', () => {
  const [outlets, lights] = [0, 1].map(() =>
    anItem(project, { kind: 'count' }),
  );
  const measurements = [drawn(outlets, sheet, SQUARE)];
  const later = [
    anItem(project, {
      kind: 'count',
      follows: [{ itemId: outlets.id, takes: 'count' }],
    }),
    anItem(project, { kind: 'count', unit: 'LS' }),
  ];
  const contents = {
    project,
    sheets: [sheet],
    lineItems: [outlets, lights, ...later],
    measurements,
  };
  expect(itemFor(new Job(contents), 'count', undefined)).toBe(outlets);
  expect(
    itemFor(new Job({ ...contents, measurements: [] }), 'count', floor.id),
  ).toBe(lights);
});
