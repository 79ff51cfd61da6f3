import type { Box } from '../../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../../shared/domain/page';
import { centreOf, median } from '../Lettering';
import type { Patch } from '../Patch';
import type { Work } from '../Work';
import {
  COS,
  edgeNear,
  mapEdges,
  SIN,
  TURN,
  type Edge,
  type EdgeMap,
} from './EdgeMap';
import { boxOf, isolate } from './isolate';
import { outlineOf, type Outline } from './Outline';
import { posed, reversed, type Pose } from './Pose';
import { sizeOf } from './size';

/** What to look for. Lengths are in image pixels at `zoom`, and edges are placed about the symbol's middle. */
export interface Pattern {
  /** Around the sample, in sheet pixels. */
  readonly box: Box;
  readonly zoom: number;
  readonly size: number;
  readonly radius: number;
  readonly body: readonly Edge[];
  readonly tag: readonly Edge[];
  readonly outline: Outline;
  /** Edges of the body, spread so that any first few cover the whole of it. */
  readonly probes: readonly Edge[];
  /** Every way of turning and mirroring it that looks different, right angles first. */
  readonly poses: readonly Pose[];
  /** The sample with all that surrounds it, and where its middle is. */
  readonly sample: { map: EdgeMap; x: number; y: number };
  readonly faintest: number;
  readonly inkIsLight: boolean;
}

const FAINTEST = 16;
const FEWEST_EDGES = 20;
const MOST_PROBES = 96;
const ANGLES = [0, 45, 30, 60, 15, 75].flatMap(start =>
  [0, 90, 180, 270].map(right => ((start + right) * Math.PI) / 180),
);

/** Paper is the commonest tone, and ink pulls the mean its own way. */
function hasLightInk({ pixels }: GreyImage): boolean {
  const step = Math.ceil(pixels.length / 2000);
  const tones = Array.from(
    { length: Math.floor(pixels.length / step) },
    (_, i) => pixels[i * step],
  );
  const paper = median(tones);
  const mean = tones.reduce((sum, tone) => sum + tone, 0) / tones.length;
  return paper < 128 && mean > paper;
}

/** Each next edge is the one furthest from those before it, in place or in the way it faces. */
function* spreadOut(edges: readonly Edge[], size: number): Work<Edge[]> {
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

/** Null when the box holds nothing that could be a symbol. The patch must show its surroundings too. */
export function* learnSymbol(given: {
  patch: Patch;
  box: Box;
}): Work<Pattern | null> {
  const { image, zoom, box: covered } = given.patch;
  const inkIsLight = hasLightInk(image);
  const map = yield* mapEdges(image, FAINTEST, inkIsLight);
  const found = yield* isolate(map, {
    x: (given.box.x - covered.x) * zoom - 0.5,
    y: (given.box.y - covered.y) * zoom - 0.5,
    width: given.box.width * zoom,
    height: given.box.height * zoom,
  });
  if (!found || found.body.length < FEWEST_EDGES || isOneLine(found.body)) {
    return null;
  }
  const place = boxOf(found.body);
  const [x, y] = centreOf(place);
  const centred = { x: -x, y: -y, angle: 0, mirrored: false };
  const body = posed(found.body, centred);
  const size = sizeOf(place);
  const isInSample = (edge: Edge, along = 0) =>
    edgeNear(
      map,
      x + edge.x - along * SIN[edge.facing],
      y + edge.y + along * COS[edge.facing],
      edge.facing,
    ) > 0;
  // The edges at corners and stroke ends change with how the pixels fall.
  const steady = body.filter(e => isInSample(e, 1.2) && isInSample(e, -1.2));
  const probes = yield* spreadOut(
    steady.length > body.length / 2 ? steady : body,
    size,
  );

  const poses: Pose[] = [];
  for (const angle of ANGLES) {
    for (const mirrored of [false, true]) {
      const pose = { x: 0, y: 0, angle, mirrored };
      const turned = posed(probes, pose);
      let isNew = true;
      for (let i = 0; isNew && i < poses.length; i++) {
        const back = posed(turned, reversed(poses[i]));
        isNew = back.filter(e => isInSample(e)).length < 0.97 * probes.length;
        yield;
      }
      poses.push(...(isNew ? [pose] : []));
    }
  }
  return {
    box: {
      x: covered.x + (place.x + 0.5) / zoom,
      y: covered.y + (place.y + 0.5) / zoom,
      width: place.width / zoom,
      height: place.height / zoom,
    },
    zoom,
    size,
    radius: Math.max(...body.map(edge => Math.hypot(edge.x, edge.y))),
    body,
    tag: posed(found.tag, centred),
    outline: outlineOf(body),
    probes,
    poses,
    sample: { map, x, y },
    // Low enough for the same symbol in a pale colour, and above most of a scan's grain.
    faintest: Math.max(FAINTEST, median(body.map(e => e.strength)) / 7),
    inkIsLight,
  };
}
