import { centreOf, median } from '../Lettering';
import type { Work } from '../Work';
import {
  COS,
  edgeNear,
  edgesInRow,
  pixelAt,
  SIN,
  type Edge,
  type EdgeMap,
} from './EdgeMap';
import { boxOf } from './isolate';
import type { Pattern } from './learnSymbol';
import { beyond } from './Outline';
import { isPassing } from './passingLines';
import { posed, reversed, type Pose } from './Pose';
import { settle, shareFound } from './settle';

/** The band round a symbol in which stray ink still counts against it, as a share of its size. */
const FRINGE = 0.15;

/** What each kind of difference weighs, beside a stroke that is plainly missing or added. */
const WEIGHT = { covered: 0.25, fringe: 0.25, tag: 0.6 };

/** The share of the tag that is there, whether it turned with the body or stayed readable. */
function tagFound(map: EdgeMap, { tag }: Pattern, pose: Pose): number {
  const [x, y] = centreOf(boxOf(tag));
  const centred = posed(tag, { x: -x, y: -y, angle: 0, mirrored: false });
  const [middle] = posed([{ x, y, facing: 0, strength: 0 }], pose);
  let best = shareFound(map, posed(tag, pose));
  for (let turns = 0; turns < 4 && best < 0.9; turns++) {
    const angle = (turns * Math.PI) / 2;
    const start = { x: middle.x, y: middle.y, angle, mirrored: false };
    const placed = posed(centred, settle(map, centred, start));
    best = Math.max(best, shareFound(map, placed));
  }
  return best;
}

/**
 * How unlike the symbol a place is: strokes that it lacks and strokes that it adds, as a share of
 * the symbol's own. Lines that only pass through, and what they hide, are not held against it.
 */
export function* compare(
  map: EdgeMap,
  pattern: Pattern,
  pose: Pose,
): Work<number> {
  const { size, outline, sample, tag } = pattern;
  const back = reversed(pose);
  const [cos, sin] = [Math.cos(back.angle), Math.sin(back.angle)];
  const flip = pose.mirrored ? -1 : 1;
  const outside = (x: number, y: number) =>
    beyond(
      outline,
      back.x + flip * x * cos - y * sin,
      back.y + flip * x * sin + y * cos,
    );

  const body = posed(pattern.body, pose);
  const strengths = body.map(e => edgeNear(map, e.x, e.y, e.facing));
  const gain = median(strengths.map((found, i) => found / body[i].strength));
  const isThere = (edge: Edge, i: number) =>
    strengths[i] > 0.3 * gain * edge.strength;
  const found = body.filter(isThere);
  const bold = median(strengths);
  const halfTone = median(found.map(e => map.tone[pixelAt(map, e.x, e.y)]));
  yield;

  const tagBox = boxOf(tag);
  const [tagX, tagY] = centreOf(tagBox);
  const tagReach = Math.max(tagBox.width, tagBox.height) / 2 + 2;
  const reach = pattern.radius + FRINGE * size;
  const passing: Edge[] = [];
  let added = 0;
  let addedToTag = 0;
  for (let y = Math.ceil(pose.y - reach); y <= pose.y + reach; y++) {
    const row = edgesInRow(map, y, pose.x - reach, pose.x + reach).filter(
      edge => edge.strength > 0.5 * bold,
    );
    posed(row, back).forEach((own, i) => {
      if (edgeNear(sample.map, sample.x + own.x, sample.y + own.y, own.facing)) {
        return;
      }
      const out = beyond(outline, own.x, own.y);
      if (out > FRINGE * size) {
        return;
      }
      if (isPassing(map, row[i], size, outside)) {
        passing.push(row[i]);
      } else if (
        Math.abs(own.x - tagX) < tagReach &&
        Math.abs(own.y - tagY) < tagReach
      ) {
        addedToTag++;
      } else {
        added += out > -1.5 ? WEIGHT.fringe : 1;
      }
    });
    yield;
  }

  const isInk = ({ x, y, facing }: Edge) =>
    map.tone[pixelAt(map, x + COS[facing], y + SIN[facing])] < halfTone;
  const isCovered = (edge: Edge) =>
    passing.some(e => Math.abs(e.x - edge.x) + Math.abs(e.y - edge.y) < 4) ||
    (outside(edge.x, edge.y) > -2 && isInk(edge));
  const lacking = body
    .filter((edge, i) => !isThere(edge, i))
    .reduce((sum, edge) => sum + (isCovered(edge) ? WEIGHT.covered : 1), 0);
  yield;

  const tagLacks = tag.length > 0 ? 1 - tagFound(map, pattern, pose) : 0;
  const inTag = WEIGHT.tag * tagLacks * (tag.length + addedToTag);
  yield;

  // A grid or a hatch holds every small square and triangle, made of lines that run on past it.
  const few = posed(pattern.probes.slice(0, 16), pose);
  const borrowed =
    few
      .map(e => ({ ...e, strength: edgeNear(map, e.x, e.y, e.facing) }))
      .filter(e => e.strength > 0 && isPassing(map, e, size, outside)).length /
    few.length;
  if (globalThis.DEBUG) globalThis.DEBUG(pose, {lacking: lacking/(body.length+tag.length), added: added/(body.length+tag.length), inTag: inTag/(body.length+tag.length), borrowed, gain});
  return (
    (lacking + added + inTag) / (body.length + tag.length) +
    Math.max(0, borrowed - 0.45)
  );
}
