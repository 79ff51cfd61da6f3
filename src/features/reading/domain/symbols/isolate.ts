import {
  boxAround,
  distance,
  type Box,
} from '../../../../shared/domain/geometry/points';
import { centreOf, cornersOf, spaceBetween } from '../Lettering';
import type { Work } from '../Work';
import { clustersOf } from './clusters';
import { COS, edgesInRow, SIN, type Edge, type EdgeMap } from './EdgeMap';
import { beyond, outlineOf } from './Outline';
import { isPassing } from './passingLines';
import { sizeOf } from './size';

interface Isolated {
  readonly body: Edge[];
  /** Loose marks inside the body. They are often letters, which stay upright when the body turns. */
  readonly tag: Edge[];
}

const NEIGHBOURS = 1.9;
const THICKEST_STROKE = 5;

export const boxOf = (edges: readonly Edge[]): Box =>
  boxAround(edges.map(({ x, y }) => [x, y]));

/** Next to each other along a stroke, or back to back across it. */
function areJoined(a: Edge, b: Edge): boolean {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const apart = Math.sqrt(dx * dx + dy * dy);
  const aToB = (dx * COS[a.facing] + dy * SIN[a.facing]) / apart;
  const bToA = -(dx * COS[b.facing] + dy * SIN[b.facing]) / apart;
  return apart < NEIGHBOURS
    ? !(aToB > 0.7 && bToA > 0.7)
    : apart < THICKEST_STROKE && aToB < -0.7 && bToA < -0.7;
}

/** Picks out what the user meant by a box, leaving the walls, wires and labels that it also caught. */
export function* isolate(map: EdgeMap, box: Box): Work<Isolated | null> {
  const size = sizeOf(box);
  const middle = centreOf(box);
  const outside = (x: number, y: number) =>
    Math.max(
      Math.abs(x - middle[0]) - box.width / 2,
      Math.abs(y - middle[1]) - box.height / 2,
    );
  const around = Math.round(0.3 * size);
  const own: Edge[] = [];
  for (let y = -around; y <= box.height + around; y++) {
    const [left, right] = [box.x - around, box.x + box.width + around];
    own.push(
      ...edgesInRow(map, Math.round(box.y + y), left, right).filter(
        edge => !isPassing(map, edge, 0.8 * size, outside),
      ),
    );
    yield;
  }
  const isBoxed = ({ x, y }: Edge) => outside(x, y) < 2;
  const strengths = own.filter(isBoxed).map(edge => edge.strength);
  const bold = strengths.sort((a, b) => b - a)[
    Math.floor(strengths.length / 4)
  ];
  const pieces = (yield* clustersOf(
    own.filter(e => e.strength > 0.3 * bold),
    THICKEST_STROKE,
    areJoined,
  ))
    .map(whole => ({ whole, edges: whole.filter(isBoxed) }))
    .filter(({ edges }) => edges.length > 2)
    .map(({ whole, edges }) => {
      const place = boxOf(edges);
      const boxed = edges.length / whole.length;
      const offCentre = distance(centreOf(place), middle) / size;
      const ink = edges.reduce((sum, e) => sum + Math.sqrt(e.strength), 0);
      return { edges, place, boxed, worth: (ink * boxed) / (0.2 + offCentre) };
    })
    .sort((a, b) => b.worth - a.worth);
  yield;

  const kept = pieces.splice(0, 1);
  for (let grew = kept.length > 0; grew;) {
    const edges = kept.flatMap(piece => piece.edges);
    const place = boxOf(edges);
    const next = pieces.findIndex(piece => {
      const joint = boxAround([...cornersOf(place), ...cornersOf(piece.place)]);
      // People centre a box on what they mean, so a piece of it leaves the whole nearer the middle.
      const drift =
        distance(centreOf(joint), middle) - distance(centreOf(place), middle);
      const isClose = spaceBetween(place, piece.place) < 0.12 * size;
      const isLarge = piece.edges.length > 0.3 * edges.length;
      return (
        piece.boxed > 0.8 &&
        (isClose ? drift < 0.03 * size : isLarge && drift < -0.08 * size)
      );
    });
    grew = next >= 0;
    kept.push(...(grew ? pieces.splice(next, 1) : []));
    yield;
  }
  return kept.length > 0 ? splitTag(kept.map(piece => piece.edges)) : null;
}

function splitTag(pieces: readonly Edge[][]): Isolated {
  const all = pieces.flat();
  const outline = outlineOf(all);
  const depth = 0.1 * sizeOf(boxOf(all));
  const inner = pieces.filter(piece =>
    piece.every(({ x, y }) => beyond(outline, x, y) < -depth),
  );
  const tag = inner.flat();
  const body = pieces.filter(piece => !inner.includes(piece)).flat();
  return tag.length < 0.45 * all.length
    ? { body, tag }
    : { body: all, tag: [] };
}
