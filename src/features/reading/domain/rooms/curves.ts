import { agreement, apart } from '../lines/Line';
import type { Work } from '../Work';
import { totalLength } from './manner';
import {
  areParallel,
  indexStrips,
  lengthened,
  middleOf,
  touch,
  type Strip,
} from './Strip';

/** In metres. */
const SHORTEST_CURVE = 1.2;
const LONGEST_BREAK = 0.35;

function bendsInto(piece: Strip, next: Strip): boolean {
  const cosine = Math.abs(agreement(piece, next));
  return (
    cosine > 0.9 &&
    Math.abs(piece.thickness - next.thickness) < 0.02 &&
    apart(middleOf(piece), middleOf(next)) > (piece.length + next.length) / 4 &&
    touch(lengthened(piece, LONGEST_BREAK), next, 0)
  );
}

/** It turns all the way along, unlike a dashed frame with round corners. */
function isCurve(chain: readonly Strip[]): boolean {
  const length = totalLength(chain);
  const straightWith = (piece: Strip) =>
    totalLength(chain.filter(other => areParallel(piece, other)));
  return (
    length > SHORTEST_CURVE &&
    chain.every(piece => straightWith(piece) < length / 2)
  );
}

/** A curved wall is read as short straight pieces of one thickness, end to end. Gives the pieces of each curve. */
export function* findCurves<T extends Strip>(
  pieces: readonly T[],
): Work<T[][]> {
  const near = indexStrips(pieces);
  const left = new Set(pieces);
  const curves: T[][] = [];
  for (const first of left) {
    left.delete(first);
    const chain = [first];
    for (const piece of chain) {
      chain.push(
        ...near(piece, 0, piece.thickness, LONGEST_BREAK).filter(
          next => left.has(next) && bendsInto(piece, next) && left.delete(next),
        ),
      );
      yield;
    }
    if (isCurve(chain)) {
      curves.push(chain);
    }
  }
  return curves;
}
