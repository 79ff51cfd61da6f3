import { difference, union, type Geom } from 'polyclip-ts';
import {
  ENTRY_DOORS,
  OUTER_WALL,
  outline,
  PARTITION,
  PARTITIONS,
  rectangle,
  ROOM_DOORS,
  WINDOWS,
  type WallOpening,
} from '../../src/features/demo/domain/house';
import type { Spot } from '../../src/features/demo/domain/planSet';
import type { Pen } from './Pen';

const solid = (spots: readonly Spot[]): Geom => [
  spots.map(([x, y]): [number, number] => [x, y]),
];

function gapFor({ at: [x, y], width, faces }: WallOpening): Geom {
  const [across, down] =
    faces === 'north' || faces === 'south'
      ? [width, OUTER_WALL]
      : [OUTER_WALL, width];
  return solid(
    rectangle(x - across / 2, y - down / 2, x + across / 2, y + down / 2),
  );
}

function partitionBetween([x1, y1]: Spot, [x2, y2]: Spot): Geom {
  const half = PARTITION / 2;
  return solid(
    rectangle(
      Math.min(x1, x2) - half,
      Math.min(y1, y2) - half,
      Math.max(x1, x2) + half,
      Math.max(y1, y2) + half,
    ),
  );
}

function door(
  plan: Pen,
  { at, faces, width }: WallOpening,
  wall: number,
): void {
  const pen = plan.at(at, faces);
  const [hinge, face] = [-width / 2, wall / 2];
  pen.box(hinge, face, hinge + 1.5, face + width, { weight: 0.6 });
  pen.arc([hinge, face], [hinge, face + width], [-hinge, face], {
    weight: 0.3,
  });
}

/** The walls in section, with their doors and windows. */
export function walls(pen: Pen): void {
  const whole = union(
    difference(solid(outline()), solid(outline(OUTER_WALL))),
    ...PARTITIONS.flatMap(({ spots }) =>
      spots.slice(1).map((to, i) => partitionBetween(spots[i], to)),
    ),
  );
  // Every room has a door, so no piece of wall is left with a hole in it.
  for (const [ring] of difference(
    whole,
    ...[...ENTRY_DOORS, ...ROOM_DOORS, ...WINDOWS].map(gapFor),
  )) {
    pen.shape(ring.slice(1), { weight: 1.2, fill: 0.62 });
  }

  const face = OUTER_WALL / 2;
  ROOM_DOORS.forEach(each => door(pen, each, PARTITION));
  for (const entry of ENTRY_DOORS) {
    door(pen, entry, OUTER_WALL);
    pen
      .at(entry.at, entry.faces)
      .box(-entry.width / 2, -face, entry.width / 2, face, { weight: 0.3 });
  }
  for (const { at, faces, width } of WINDOWS) {
    const window = pen.at(at, faces);
    window.box(-width / 2, -face, width / 2, face);
    window.box(-width / 2, -0.6, width / 2, 0.6, { weight: 0.35 });
  }
}
