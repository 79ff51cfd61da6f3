import {
  DEPTH,
  ENTRY_DOORS,
  ROOM_DOORS,
  ROOMS,
  STOOP,
  WIDTH,
  WINDOWS,
  type Room,
  type WallOpening,
} from '../../src/features/demo/domain/house';
import type { Spot } from '../../src/features/demo/domain/planSet';
import { boxAround } from '../../src/shared/domain/geometry/points';
import { dimensions, feetAndInches, overallDimensions } from './annotations';
import { fixtures } from './fixtures';
import type { NotesColumn } from './NotesColumn';
import type { Pen } from './Pen';
import { walls } from './walls';

const NAME_SPOTS: Record<keyof typeof ROOMS, Spot> = {
  kitchen: [88, 78],
  living: [108, 218],
  hall: [262, 156],
  utility: [244, 82],
  bath: [297, 82],
  bedroom1: [384, 248],
  walkIn: [243, 268],
  bedroom2: [408, 82],
  closet: [436, 162],
};

const TYPES: Readonly<Record<string, string>> = {
  1: 'INSULATED ENTRY',
  2: 'PANEL, PREHUNG',
  3: 'PANEL, PREHUNG',
  A: 'DOUBLE HUNG',
  B: 'SLIDER, EGRESS',
  C: 'SLIDER',
};

export function roomNames(pen: Pen, withSizes: boolean): void {
  for (const key of Object.keys(ROOMS) as (keyof typeof ROOMS)[]) {
    const label = pen.at(NAME_SPOTS[key]);
    const { width, height } = boxAround(ROOMS[key].spots);
    const isLarge = Math.min(width, height) > 100;
    label.text(ROOMS[key].name.toUpperCase(), [0, 0], {
      size: isLarge ? 11 : 8,
      bold: true,
    });
    if (withSizes && isLarge) {
      label.text(`${feetAndInches(width)} x ${feetAndInches(height)}`, [0, 9]);
    }
  }
}

const scheduleOf = (openings: readonly WallOpening[]) =>
  [...new Map(openings.map(each => [each.mark, each])).values()].map(
    ({ mark, width, height }) => [
      mark,
      `${feetAndInches(width)} x ${feetAndInches(height)}`,
      TYPES[mark],
      String(openings.filter(each => each.mark === mark).length),
    ],
  );

/** From corner to corner of an outside wall, by the middle of each opening in it. */
function openingDimensions(
  pen: Pen,
  axis: 'x' | 'y',
  wall: number,
  level: number,
): void {
  const [along, across] = axis === 'x' ? [0, 1] : [1, 0];
  const middles = [...ENTRY_DOORS, ...WINDOWS]
    .filter(({ at }) => Math.abs(at[across] - wall) < 6)
    .map(({ at }) => at[along])
    .sort((a, b) => a - b);
  dimensions(pen, axis, wall, level, [0, ...middles, [WIDTH, DEPTH][along]]);
}

export function floorPlan(pen: Pen, column: NotesColumn): void {
  const doors = [...ENTRY_DOORS, ...ROOM_DOORS];
  pen.shape(STOOP);
  pen.text('STOOP', [162, DEPTH + 19], { size: 6.5 });
  fixtures(pen);
  walls(pen);
  roomNames(pen, true);
  for (const { at, faces, mark } of doors) {
    pen.at(at, faces).oval([-2, 14], 4.5);
    pen.at(at, faces).text(mark, [-2, 14]);
  }
  for (const { at, faces, mark } of WINDOWS) {
    const tag = pen.at(at, faces).at([11, 11]);
    tag.shape(
      [0, 1, 2, 3, 4, 5].map((i): Spot => [
        5 * Math.cos((i * Math.PI) / 3),
        5 * Math.sin((i * Math.PI) / 3),
      ]),
    );
    tag.text(mark, [0, 0]);
  }

  const westFaces = (...rooms: Room[]) => [
    0,
    ...rooms.map(({ spots }) => spots[0][0]),
    WIDTH,
  ];
  overallDimensions(pen, -47);
  dimensions(
    pen,
    'x',
    0,
    -34.5,
    westFaces(ROOMS.utility, ROOMS.bath, ROOMS.bedroom2),
  );
  dimensions(
    pen,
    'x',
    DEPTH + 36,
    DEPTH + 65,
    westFaces(ROOMS.walkIn, ROOMS.bedroom1),
  );
  openingDimensions(pen, 'x', 0, -22);
  openingDimensions(pen, 'y', 0, -22);
  openingDimensions(pen, 'y', WIDTH, WIDTH + 26);
  openingDimensions(pen, 'x', DEPTH, DEPTH + 52);

  column.notes('GENERAL NOTES', [
    'DIMENSIONS ARE TO FACE OF FRAMING\nAND CENTRE OF OPENINGS.',
    'OUTSIDE WALLS: 2x6 AT 16" O.C., R-21\nBATTS, 7/16" OSB, WRAP AND LAP SIDING.',
    'PARTITIONS: 2x4 AT 16" O.C., 1/2" GYPSUM\nBOARD EACH SIDE, PAINTED.',
    'CEILINGS ARE 8 FT HIGH, 5/8" BOARD,\nWITH R-38 INSULATION ABOVE.',
    'EACH BEDROOM HAS ONE EGRESS WINDOW.',
    `GROSS FLOOR AREA: ${((WIDTH * DEPTH) / 144).toLocaleString('en-US')} SF.`,
  ]);
  column.schedule('DOOR SCHEDULE', scheduleOf(doors));
  column.schedule('WINDOW SCHEDULE', scheduleOf(WINDOWS));
  column.notes('FLOOR FINISHES', [
    'LIVING, KITCHEN AND HALL: VINYL PLANK.',
    'BEDROOMS AND CLOSETS: CARPET ON PAD.',
    'BATH AND UTILITY: PORCELAIN TILE.',
  ]);
}
