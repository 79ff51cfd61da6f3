import type { Box } from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../Lettering';
import type { Work } from '../Work';
import { clustersOf } from './clusters';
import { COS, SIN, type Edge } from './EdgeMap';
import { beyond, boxOf, outlineOf, outsideBox } from './Outline';

const NEIGHBOURS = 1.9;
const THICKEST_STROKE = 5;

/** Next to each other along a stroke, or back to back across it. */
function areJoined(a: Edge, b: Edge): boolean {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const apart = Math.sqrt(dx * dx + dy * dy);
  const aToB = (dx * COS[a.facing] + dy * SIN[a.facing]) / apart;
  const bToA = -(dx * COS[b.facing] + dy * SIN[b.facing]) / apart;
  return apart < NEIGHBOURS
    ? !(aToB > 0.5 && bToA > 0.5)
    : apart < THICKEST_STROKE && aToB < -0.7 && bToA < -0.7;
}

/** Gathers edges by the piece of ink that they bound. */
export const piecesOf = (edges: readonly Edge[]): Work<Edge[][]> =>
  clustersOf(edges, THICKEST_STROKE, areJoined);

/** Sets apart the words, and the pieces that stand free, well inside the rest. */
export function* splitTag(
  all: readonly Edge[],
  words: readonly Box[],
): Work<{ body: readonly Edge[]; tag: Edge[] }> {
  const outline = outlineOf(all);
  const { width, height } = boxOf(all);
  const depth = 0.1 * Math.min(width, height);
  const inside = words.filter(word =>
    cornersOf(word).every(([x, y]) => beyond(outline, x, y) < 0),
  );
  const isLetter = ({ x, y }: Edge) =>
    inside.some(word => outsideBox(word, x, y) < 1);
  const pieces = yield* piecesOf(all.filter(edge => !isLetter(edge)));
  const inner = pieces.filter(piece =>
    piece.every(({ x, y }) => beyond(outline, x, y) < -depth),
  );
  const tag = [...inner.flat(), ...all.filter(isLetter)];
  const body = pieces.filter(piece => !inner.includes(piece)).flat();
  return tag.length < 0.6 * all.length ? { body, tag } : { body: all, tag: [] };
}
