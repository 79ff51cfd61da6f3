import { distance } from '../../../../shared/domain/geometry/points';
import { centreOf } from '../Lettering';
import type { Work } from '../Work';
import { clustersOf } from './clusters';
import { COS, edgeNear, SIN, type Edge } from './EdgeMap';
import type { Sighting } from './findSymbols';

import { beyond, outlineOf, outsideBox } from './Outline';
import { patternOf, type Pattern } from './Pattern';
import { posed } from './Pose';

/** Whether an edge goes on past the side of the user's box, as the symbol's own would not. */
function runsOut({ sample }: Pattern, edge: Edge): boolean {
  const [x, y] = [sample.x + edge.x, sample.y + edge.y];
  return (
    outsideBox(sample.boxed, x, y) > 0 &&
    [-3, 3].some(along => {
      const [onX, onY] = [
        x - along * SIN[edge.facing],
        y + along * COS[edge.facing],
      ];
      return (
        outsideBox(sample.boxed, onX, onY) > 2.5 &&
        edgeNear(sample.map, onX, onY, edge.facing) > edge.strength / 2
      );
    })
  );
}

const LEAST_SEEN = 0.55;
const WORTH_CUTTING = 0.04;

/**
 * Cuts from the sample what its matches show to be no part of the symbol: outer strokes that many
 * of them lack and that run on out of the box, or that hardly any has. Null when there is little to cut.
 */
export function* refineSymbol(given: {
  pattern: Pattern;
  sightings: readonly Pick<Sighting, 'centre' | 'seen'>[];
}): Work<Pattern | null> {
  const { pattern } = given;
  const { body, tag, sample, box, radius, zoom } = pattern;
  const shareSeen = (seen: Uint8Array) =>
    seen.reduce((sum, one) => sum + one, 0) / seen.length;
  const votes = body.map(() => 0);
  let voters = 0;
  for (const { centre, seen } of given.sightings) {
    if (
      distance(centre, centreOf(box)) > radius / zoom &&
      shareSeen(seen) > LEAST_SEEN
    ) {
      seen.forEach((one, i) => (votes[i] += one));
      voters++;
    }
    yield;
  }
  const weighed = body.map((edge, i) => ({
    ...edge,
    support: votes[i] / voters,
  }));
  const agreed = weighed.filter(({ support }) => support > 0.7);
  const core = yield* clustersOf(agreed, 3);
  const outline = outlineOf(
    core.filter(piece => piece.length > 0.1 * agreed.length).flat(),
  );
  const outer = weighed.filter(
    ({ x, y, support }) =>
      beyond(outline, x, y) > (support < 0.2 ? -Infinity : 1),
  );
  const cut = new Set(
    (yield* clustersOf(outer, 3))
      .filter(piece => {
        const support =
          piece.reduce((sum, edge) => sum + edge.support, 0) / piece.length;
        return (
          piece.some(({ x, y }) => beyond(outline, x, y) > 1) &&
          support < (piece.some(edge => runsOut(pattern, edge)) ? 0.8 : 0.45)
        );
      })
      .flat(),
  );
  const isSharedWhole = (seen: Uint8Array) => shareSeen(seen) > 0.96;
  const twins =
    given.sightings.filter(({ seen }) => isSharedWhole(seen)).length - 1;
  const isTangled = [...cut].some(edge => runsOut(pattern, edge));
  // Several that match in every stroke are a kind of their own, and the rest only look like them.
  if (
    cut.size < WORTH_CUTTING * body.length ||
    cut.size > body.length / 2 ||
    (twins > 1 && !isTangled)
  ) {
    return null;
  }
  const kept = [...weighed.filter(edge => !cut.has(edge)), ...tag];
  const home = { x: sample.x, y: sample.y, angle: 0, mirrored: false };
  return yield* patternOf(sample, posed(kept, home));
}
