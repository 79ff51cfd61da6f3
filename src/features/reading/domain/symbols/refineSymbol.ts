import { distance } from '../../../../shared/domain/geometry/points';
import { centreOf } from '../Lettering';
import type { Work } from '../Work';
import { clustersOf } from './clusters';
import { COS, edgeNear, SIN, type Edge } from './EdgeMap';
import type { Sighting } from './findSymbols';
import { beyond, outlineOf, outsideBox } from './Outline';
import { leavesBox } from './passingLines';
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

/** Unlike a mark in the middle of a symbol, a wire that ends there comes from outside. */
const isWire = (
  { sample: { map, boxed, x, y } }: Pattern,
  piece: readonly Edge[],
) =>
  piece.filter(e => leavesBox(map, { ...e, x: x + e.x, y: y + e.y }, boxed))
    .length >
  piece.length / 3;

/** Only the few most alike have a say, or a crowd of plain circles would vote the ticks off a light. */
const VOTERS = 6;
const LEAST_SEEN = 0.55;
const WORTH_CUTTING = 0.04;

/**
 * Cuts from the sample what its matches show to be no part of the symbol: outer strokes that many
 * of them lack and that run on out of the box, or that hardly any has. Null when there is little to cut.
 */
export function* refineSymbol(given: {
  pattern: Pattern;
  /** The most alike first. */
  sightings: readonly Pick<Sighting, 'centre' | 'seen'>[];
}): Work<Pattern | null> {
  const { pattern } = given;
  const { body, tag, sample, box, radius, zoom } = pattern;
  const shareSeen = (seen: Uint8Array) =>
    seen.reduce((sum, one) => sum + one, 0) / seen.length;
  const others = given.sightings
    .filter(({ centre }) => distance(centre, centreOf(box)) > radius / zoom)
    .slice(0, 3 * VOTERS)
    .map(({ seen }) => seen)
    .filter(seen => shareSeen(seen) > LEAST_SEEN)
    .slice(0, VOTERS);
  const weighed = body.map((edge, index) => ({
    ...edge,
    index,
    support: others.filter(seen => seen[index]).length / others.length,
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
        const sharing = others.filter(
          seen =>
            piece.filter(({ index }) => seen[index]).length >
            0.8 * piece.length,
        );
        // Several that share a stroke are a kind of their own, and the rest only look like them.
        const isStray = piece.some(edge => runsOut(pattern, edge))
          ? support < 0.75
          : support < 0.45 && sharing.length < 2;
        const sticksOut = piece.some(({ x, y }) => beyond(outline, x, y) > 1);
        return isStray && (sticksOut || isWire(pattern, piece));
      })
      .flat(),
  );
  if (cut.size < WORTH_CUTTING * body.length || cut.size > body.length / 2) {
    return null;
  }
  const kept = [...weighed.filter(edge => !cut.has(edge)), ...tag];
  const home = { x: sample.x, y: sample.y, angle: 0, mirrored: false };
  return yield* patternOf(sample, posed(kept, home));
}
