import type { GreyImage } from '../../../../shared/domain/page';
import { findEdges } from '../lines/findEdges';
import { Ink } from '../lines/Ink';
import { indexLines } from '../lines/Line';
import type { Work } from '../Work';
import { findBands } from './bands';
import {
  barrierOn,
  CERTAIN,
  LIKELY,
  NEARLY_CERTAIN,
  PROBABLE,
  type Barrier,
} from './Barrier';
import { findBranches } from './branches';
import type { Strip } from './Strip';
import { withoutClutter } from './clutter';
import type { Extent } from './Grid';
import { halftoneOf, onlyHalftone } from './halftone';
import { isLeaf } from './leaves';
import { closeOpenings } from './openings';
import { withoutPatterns } from './patterns';
import { SIZES } from './sizes';
import { findSwings } from './swings';
import { joinedUp } from './joinedUp';
import { mannerOf } from './manner';
import { gradeWalls } from './walls';

/** The walls and openings in part of a sheet, in metres from its top left, read in several ways. */
export interface Survey extends Extent {
  readonly halftone: number | null;
  readonly usual: readonly Barrier[];
  /** With doubtful walls too. */
  readonly lenient: readonly Barrier[];
  /** Good walls, whether or not they part two rooms. */
  readonly crowded: readonly Barrier[];
  /** Where each drawn door would be when shut. */
  readonly doors: readonly Strip[];
  /** Every long line and possible barrier, clutter and all. */
  readonly everything: readonly Barrier[];
}

/** An edge carries on behind a line that crosses it, but not past the mouth of a partition. */
const LONGEST_BREAK = 0.1;

const atLeast = <T extends Barrier>(points: number, barriers: readonly T[]) =>
  barriers.filter(barrier => barrier.points >= points);

/** An opening is found along each face of its wall, and in each reading. */
function eachOnce(openings: readonly Barrier[]): Barrier[] {
  const keyOf = ({ kind, points, x, y, dx, dy, length, thickness }: Barrier) =>
    kind +
    [points, x, y, dx, dy, length, thickness]
      .map(n => Math.round(n * 200))
      .join();
  return [...new Map(openings.map(one => [keyOf(one), one])).values()];
}

export function* surveyWalls({
  image,
  pixel,
  halftone,
}: {
  image: GreyImage;
  pixel: number;
  /** Reads only what is drawn in this grey, or paler. */
  halftone?: number;
}): Work<Survey> {
  const ink = new Ink(
    halftone ? yield* onlyHalftone(image, halftone) : image,
    pixel,
  );
  const allEdges = yield* findEdges(ink, SIZES.shortestWall, LONGEST_BREAK);
  const edges = yield* withoutPatterns(ink, allEdges);
  const bands = yield* findBands(ink, edges);
  const trunks = yield* gradeWalls(ink, bands, mannerOf(bands, edges, pixel));
  const graded = [...trunks, ...(yield* findBranches(ink, trunks))];
  const swings = yield* findSwings(ink, edges, graded);
  const edgesNear = indexLines(edges.filter(edge => !edge.nearPattern));

  const walls = graded.map(wall =>
    isLeaf(wall, swings, graded)
      ? { ...wall, points: Math.min(wall.points, LIKELY) }
      : wall,
  );
  // Doubtful walls stop the search for an opening's far side, so the best walls are also tried alone.
  const found = [
    ...eachOnce([
      ...(yield* closeOpenings(atLeast(LIKELY, walls), swings, edgesNear)),
      ...(yield* closeOpenings(atLeast(CERTAIN, walls), swings, edgesNear)),
    ]),
    ...walls.sort((a, b) => a.points - b.points || a.length - b.length),
  ];
  const joined = yield* joinedUp(atLeast(CERTAIN, found));
  const barriers = found.map(barrier =>
    barrier.points < CERTAIN || joined.has(barrier)
      ? barrier
      : barrierOn(barrier, barrier.kind, NEARLY_CERTAIN),
  );
  const extent = {
    width: image.width * pixel,
    height: image.height * pixel,
    pixel,
  };
  return {
    ...extent,
    halftone: yield* halftoneOf(image, pixel),
    usual: yield* withoutClutter(extent, atLeast(LIKELY, barriers)),
    lenient: yield* withoutClutter(extent, barriers),
    crowded: atLeast(PROBABLE, walls).filter(
      ({ length, points }) => length > 1 || points >= NEARLY_CERTAIN,
    ),
    everything: [
      ...edges
        .filter(
          edge => !edge.nearPattern && edge.length > SIZES.widestDoor + 0.2,
        )
        .map(edge => barrierOn({ ...edge, thickness: 0 }, 'wall', edge.weight)),
      ...barriers,
    ],
    doors: swings.map(({ shut }) => ({ ...shut, thickness: 0 })),
  };
}
