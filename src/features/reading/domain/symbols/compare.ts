import { centreOf } from '../Lettering';
import { median } from '../median';
import type { Work } from '../Work';
import { clustersOf } from './clusters';
import {
  COS,
  edgeNear,
  edgesInRow,
  pixelAt,
  SIN,
  type Edge,
  type EdgeMap,
} from './EdgeMap';

import type { Pattern } from './Pattern';
import { beyond, boxOf } from './Outline';
import { isPassing } from './passingLines';
import { posed, reversed, type Pose } from './Pose';
import { settle, shareFound } from './settle';

export interface Likeness {
  /** 0 for a perfect likeness. */
  readonly unlikeness: number;
  /** The same, for the symbol's outermost strokes alone. */
  readonly ofRim: number;
  /** 1 for each edge of the pattern's body that is there. */
  readonly seen: Uint8Array;
}

/** The band round a symbol in which stray ink is still looked at, as a share of its size. */
const FRINGE = 0.2;
/** Fewer edges than this together are grain, or the corner where two strokes cross. */
const SMALLEST_MARK = 8;

/** In a thicket of lines anything could be hidden, so only this share of a symbol is allowed to be. */
const MOST_COVERED = 0.22;

/** Added ink counts for little past this, so that a boldly marked lookalike is still shown as doubtful. */
const PLAINLY_MARKED = 0.23;

/** What each kind of difference weighs, beside a stroke that is plainly missing. */
const WEIGHT = {
  /** A stroke hidden under a wall or another line. */
  covered: 0.25,
  /** A mark wholly inside the symbol, which is how draughtsmen tell one device from another. */
  mark: 2.5,
  /** Words or linework that run over it from outside. */
  overprint: 0.25,
  /** Ink that only stands close by. */
  neighbour: 0.1,
  /** Letters in the same body that are partly the same, as L2 is to L1. */
  likeTag: 0.35,
  otherTag: 0.8,
};

/** Where the tag fits best, whether it turned with the body or stayed readable, and how much of it is there. */
function placeTag(map: EdgeMap, tag: readonly Edge[], body: Pose) {
  let best = { pose: body, share: shareFound(map, posed(tag, body)) };
  const [x, y] = centreOf(boxOf(tag));
  const middle = [{ x, y, facing: 0, strength: 0 }];
  const [wanted] = posed(middle, body);
  for (let turns = 0; turns < 4 && best.share < 0.9; turns++) {
    const turn = { x: 0, y: 0, angle: (turns * Math.PI) / 2, mirrored: false };
    const [turned] = posed(middle, turn);
    const start = { ...turn, x: wanted.x - turned.x, y: wanted.y - turned.y };
    const pose = settle(map, tag, start);
    const share = shareFound(map, posed(tag, pose));
    best = share > best.share ? { pose, share } : best;
  }
  return best;
}

/** How far a point of the sheet lies outside the posed symbol. */
function outsideOf({ outline }: Pattern, pose: Pose) {
  const back = reversed(pose);
  const [cos, sin] = [Math.cos(back.angle), Math.sin(back.angle)];
  const flip = pose.mirrored ? -1 : 1;
  return (x: number, y: number) =>
    beyond(
      outline,
      back.x + flip * x * cos - y * sin,
      back.y + flip * x * sin + y * cos,
    );
}

/** Those of the sheet's edges that the sample, in this pose, does not have. */
function unlike({ sample }: Pattern, edges: readonly Edge[], pose: Pose) {
  const own = posed(edges, reversed(pose));
  return edges.filter(
    (_, i) =>
      !edgeNear(
        sample.map,
        sample.x + own[i].x,
        sample.y + own[i].y,
        own[i].facing,
      ),
  );
}

const touches = (edge: Edge, others: readonly Edge[]) =>
  others.some(e => Math.abs(e.x - edge.x) + Math.abs(e.y - edge.y) < 4);

/**
 * How unlike the symbol a place is: strokes that it lacks and strokes that it adds, as a share of
 * the symbol's own. Lines that only pass through, and what they hide, are not held against it.
 */
export function* compare(
  map: EdgeMap,
  pattern: Pattern,
  pose: Pose,
): Work<Likeness> {
  const { size, tag } = pattern;
  const outside = outsideOf(pattern, pose);
  const body = posed(pattern.body, pose);
  const strengths = body.map(e => edgeNear(map, e.x, e.y, e.facing));
  const gain = median(strengths.map((found, i) => found / body[i].strength));
  const isThere = (edge: Edge, i: number) =>
    strengths[i] > 0.3 * gain * edge.strength;
  const bold = median(strengths);
  const halfTone = median(
    body.filter(isThere).map(e => map.tone[pixelAt(map, e.x, e.y)]),
  );
  yield;
  const tagged = tag.length > 0 ? placeTag(map, tag, pose) : { pose, share: 1 };
  yield;

  const tagWeight = tagged.share > 0.55 ? WEIGHT.likeTag : WEIGHT.otherTag;
  const markWeight = tagged.share < 0.85 ? tagWeight : WEIGHT.mark;

  const reach = pattern.radius + FRINGE * size;
  const passing: Edge[] = [];
  const stray: Edge[] = [];
  for (let y = Math.ceil(pose.y - reach); y <= pose.y + reach; y++) {
    const row = edgesInRow(map, y, pose.x - reach, pose.x + reach).filter(
      edge => edge.strength > 0.5 * bold,
    );
    for (const edge of unlike(
      pattern,
      unlike(pattern, row, pose),
      tagged.pose,
    )) {
      if (outside(edge.x, edge.y) < FRINGE * size) {
        (isPassing(map, edge, size, outside) ? passing : stray).push(edge);
      }
    }
    yield;
  }

  const covering = [...passing];
  let added = 0;
  for (const cluster of yield* clustersOf(stray, 4.5)) {
    const outs = cluster.map(({ x, y }) => outside(x, y));
    const inner = cluster.filter(
      (e, i) => outs[i] < -1 && !touches(e, passing),
    );
    const isMark =
      inner.length >= SMALLEST_MARK && Math.max(...outs) < (FRINGE * size) / 2;

    added +=
      inner.length * (isMark ? markWeight : WEIGHT.overprint) +
      (cluster.length - inner.length) * WEIGHT.neighbour;
    covering.push(...(Math.max(...outs) > (FRINGE * size) / 2 ? cluster : []));
    yield;
  }

  const isInk = ({ x, y, facing }: Edge, far = 1) =>
    map.tone[pixelAt(map, x + far * COS[facing], y + far * SIN[facing])] <
    halfTone;
  const isCovered = (edge: Edge) =>
    touches(edge, passing) ||
    (isInk(edge) && (outside(edge.x, edge.y) > -2 || touches(edge, covering)));
  const missing = body.filter((edge, i) => !isThere(edge, i));
  const covered = Math.min(
    missing.filter(isCovered).length,
    MOST_COVERED * body.length,
  );
  const lacking =
    missing.length -
    (1 - WEIGHT.covered) * covered +
    tagWeight * (1 - tagged.share) * tag.length;
  yield;
  // A part that is filled in is a mark too, though it adds few edges and hides some.
  const inkedOver = [
    ...missing,
    ...posed(tag, tagged.pose).filter(e => !edgeNear(map, e.x, e.y, e.facing)),
  ].filter(e => [-1, 0, 1].every(far => isInk(e, far)) && !isCovered(e)).length;
  added += inkedOver < SMALLEST_MARK ? 0 : WEIGHT.mark * inkedOver;
  const isRim = ({ x, y }: Edge) => outside(x, y) > -2.5;
  const rimLacks =
    missing.filter(e => isRim(e) && !isCovered(e)).length /
    body.filter(isRim).length;
  yield;

  // A grid or a hatch holds every small square and triangle, made of lines that run on past it.
  const few = posed(pattern.probes.slice(0, 16), pose);
  const borrowed =
    few
      .map(e => ({ ...e, strength: edgeNear(map, e.x, e.y, e.facing) }))
      .filter(e => e.strength > 0 && isPassing(map, e, size, outside)).length /
    few.length;
  const total = body.length + tag.length;
  const extra = added / total;
  const ofGrid = Math.max(0, borrowed - 0.4);
  return {
    unlikeness:
      lacking / total +
      Math.min(extra, PLAINLY_MARKED + (extra - PLAINLY_MARKED) / 8) +
      ofGrid,
    ofRim: rimLacks + ofGrid,
    seen: Uint8Array.from(body, (edge, i) => Number(isThere(edge, i))),
  };
}
