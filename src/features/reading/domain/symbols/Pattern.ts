import type { Box } from '../../../../shared/domain/geometry/points';
import { centreOf } from '../Lettering';
import { median } from '../median';
import type { Work } from '../Work';
import {
  COS,
  edgeNear,
  FAINTEST,
  SIN,
  TURN,
  type Edge,
  type EdgeMap,
} from './EdgeMap';
import { boxOf, outlineOf, type Outline } from './Outline';
import { leavesBox } from './passingLines';
import { posed, reversed, type Pose } from './Pose';
import { sizeOf } from './size';
import { splitTag } from './strokes';

/** The boxed symbol with all that surrounds it. */
export interface Sample {
  readonly map: EdgeMap;
  /** What the map covers, in sheet pixels, and its pixels to one of those. */
  readonly covers: Box;
  readonly zoom: number;
  readonly inkIsLight: boolean;
  /** The user's box, in the map. */
  readonly boxed: Box;
  /** The runs of text in that box. */
  readonly words: readonly Box[];
}

/** What to look for. Lengths are in image pixels, and edges are placed about the symbol's middle. */
export interface Pattern {
  /** Around the symbol, in sheet pixels. */
  readonly box: Box;
  /** At which a sheet is searched. */
  readonly zoom: number;
  readonly size: number;
  readonly radius: number;
  readonly body: readonly Edge[];
  /** Loose marks inside the body. They are often letters, which stay upright when the body turns. */
  readonly tag: readonly Edge[];
  readonly outline: Outline;
  /** Edges of the body, spread so that any first few cover the whole of it. */
  readonly probes: readonly Edge[];
  /** The same from the middle of the user's box alone, for where other linework is tangled with the sample or a match. */
  readonly innerProbes: readonly Edge[];
  /** Every way of turning and mirroring it that looks different, right angles first. */
  readonly poses: readonly Pose[];
  readonly sample: Sample & { readonly x: number; readonly y: number };
  readonly faintest: number;
}

const FEWEST_EDGES = 20;
const MOST_PROBES = 96;
/** In degrees past a right angle. A symmetrical symbol has half the poses to try, so it gets finer steps. */
const SLANTS = {
  coarse: [45, 30, 60, 15, 75],
  fine: [45, 30, 60, 10, 20, 37.5, 52.5, 70, 80],
};

/** Each next edge is the one furthest from those before it, in place or in the way it faces. */
export function* spreadOut(edges: readonly Edge[], size: number): Work<Edge[]> {
  const room = edges.map(() => Infinity);
  const chosen = [edges[0]];
  while (chosen.length < Math.min(MOST_PROBES, edges.length)) {
    const last = chosen[chosen.length - 1];
    let furthest = 0;
    edges.forEach(({ x, y, facing }, i) => {
      const turned = 1 - COS[(facing - last.facing + TURN) % TURN];
      const apart = (x - last.x) ** 2 + (y - last.y) ** 2;
      room[i] = Math.min(room[i], apart + (turned * size * size) / 50);
      furthest = room[i] > room[furthest] ? i : furthest;
    });
    chosen.push(edges[furthest]);
    yield;
  }
  return chosen;
}

/** A straight stroke alone would match every line on the sheet. */
function isOneLine(edges: readonly Edge[]): boolean {
  const along = (table: readonly number[]) =>
    edges.reduce((sum, { facing }) => sum + table[(2 * facing) % TURN], 0);
  return Math.hypot(along(COS), along(SIN)) > 0.93 * edges.length;
}

function* differentPoses(
  probes: readonly Edge[],
  isInSample: (edge: Edge) => boolean,
): Work<Pose[]> {
  const poses: Pose[] = [];
  function* add(slant: number): Work<void> {
    for (let i = 0; i < 8; i++) {
      const angle = ((slant + 90 * (i >> 1)) * Math.PI) / 180;
      const pose = { x: 0, y: 0, angle, mirrored: i % 2 === 1 };
      const turned = posed(probes, pose);
      const isSameAs = (other: Pose, count: number) =>
        posed(turned.slice(0, count), reversed(other)).filter(
          e => !isInSample(e),
        ).length <=
        0.03 * probes.length;
      if (
        !poses.some(
          other => isSameAs(other, 12) && isSameAs(other, probes.length),
        )
      ) {
        poses.push(pose);
      }
      yield;
    }
  }
  yield* add(0);
  for (const slant of poses.length > 4 ? SLANTS.coarse : SLANTS.fine) {
    yield* add(slant);
  }
  return poses;
}

/** Takes the symbol's edges in the sample's map. Null when they are too few or too plain to look for. */
export function* patternOf(
  sample: Sample,
  edges: readonly Edge[],
): Work<Pattern | null> {
  if (edges.length < FEWEST_EDGES || isOneLine(edges)) {
    return null;
  }
  const { map, covers, zoom, boxed } = sample;
  const place = boxOf(edges);
  const [x, y] = centreOf(place);
  const size = sizeOf(place);
  const { body, tag } = yield* splitTag(
    posed(edges, { x: -x, y: -y, angle: 0, mirrored: false }),
    sample.words.map(word => ({ ...word, x: word.x - x, y: word.y - y })),
  );
  const isInSample = (edge: Edge, along = 0) =>
    edgeNear(
      map,
      x + edge.x - along * SIN[edge.facing],
      y + edge.y + along * COS[edge.facing],
      edge.facing,
    ) > 0;
  // The edges at corners and stroke ends change with how the pixels fall, and each match has wires of its own.
  const steady: Edge[] = [];
  for (const e of body.filter(o => isInSample(o, 1.2) && isInSample(o, -1.2))) {
    if (!leavesBox(map, { ...e, x: x + e.x, y: y + e.y }, boxed)) {
      steady.push(e);
    }
    yield;
  }
  const probes = yield* spreadOut(
    steady.length > body.length / 3 ? steady : body,
    size,
  );
  const [midX, midY] = centreOf(boxed);
  const away = (edge: Edge) =>
    Math.hypot(
      (x + edge.x - midX) / boxed.width,
      (y + edge.y - midY) / boxed.height,
    );
  const limit = body.map(away).sort((a, b) => a - b)[
    Math.floor(0.6 * body.length)
  ];
  const innerProbes = yield* spreadOut(
    body.filter(edge => away(edge) <= limit),
    size,
  );
  return {
    innerProbes,
    box: {
      x: covers.x + (place.x + 0.5) / zoom,
      y: covers.y + (place.y + 0.5) / zoom,
      width: place.width / zoom,
      height: place.height / zoom,
    },
    zoom,
    size,
    radius: Math.max(...body.map(edge => Math.hypot(edge.x, edge.y))),
    body,
    tag,
    outline: outlineOf(body),
    probes,
    poses: yield* differentPoses(probes, isInSample),
    sample: { ...sample, x, y },
    // Low enough for the same symbol in a pale colour, and above most of a scan's grain.
    faintest: Math.max(FAINTEST, median(body.map(e => e.strength)) / 7),
  };
}

/** The same, looked for only at right angles, which is several times quicker. */
export const squareOn = (pattern: Pattern): Pattern => ({
  ...pattern,
  poses: pattern.poses.filter(
    ({ angle }) => Math.abs(Math.sin(2 * angle)) < 0.01,
  ),
});
