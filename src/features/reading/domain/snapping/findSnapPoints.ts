import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import { findEdges } from '../lines/findEdges';
import { Ink } from '../lines/Ink';
import {
  agreement,
  along,
  apart,
  beside,
  crossing,
  indexLines,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';
import type { Patch } from '../Patch';
import type { Work } from '../Work';

export interface SnapPoint {
  readonly at: SheetPoint;
  /** A line's loose end, rather than a corner or a crossing. */
  readonly isEnd: boolean;
}

/** In sheet pixels. Wider ink is a filled shape, which is measured to its face and not its middle. */
const WIDEST_PEN = 5;
const SHORTEST = 5;
/** Longer than the strokes of lettering. */
const LONG = 24;
const SAME_PLACE = 3;
/** At a small scale a partition's two faces are closer than that, and each has a firm corner of its own. */
const THINNEST_WALL = 1.5;
const FIRM = 10;

/** The middle of each drawn line, and the faces of filled shapes. */
function* linesAmong(
  edges: readonly Line[],
): Work<(Line & { isStroke: boolean })[]> {
  const near = indexLines(edges);
  const lines = [];
  for (const edge of edges) {
    const backs = near(edge, 0, WIDEST_PEN)
      .filter(other => agreement(edge, other) < -0.995)
      .map(other => beside(edge, other))
      .filter(
        ({ from, to, offset }) =>
          to > from && offset > 0 && offset <= WIDEST_PEN,
      )
      .sort((a, b) => b.to - b.from - (a.to - a.from));
    const isStroke =
      backs.reduce((total, { from, to }) => total + to - from, 0) >
      edge.length / 2;
    const widths = backs
      .filter(({ from, to }) => 2 * (to - from) > backs[0].to - backs[0].from)
      .map(({ offset }) => offset);
    const { x, y } = spotOn(edge, 0, isStroke ? Math.min(...widths) / 2 : 0);
    lines.push({
      x,
      y,
      dx: edge.dx,
      dy: edge.dy,
      length: edge.length,
      isStroke,
    });
    yield;
  }
  return lines;
}

/** The corners, crossings and line ends of the drawing in a patch. */
export function* findSnapPoints({
  image,
  box,
  zoom,
}: Patch): Work<SnapPoint[]> {
  const ink = new Ink(image, 1 / zoom);
  const lines = yield* linesAmong(
    yield* findEdges(ink, SHORTEST, WIDEST_PEN + 2),
  );
  const near = indexLines(lines);
  const reaches = (line: Line, spot: Spot) =>
    Math.abs(along(line, spot) - line.length / 2) <
    line.length / 2 + WIDEST_PEN;
  const isInked = ({ x, y }: Spot) => ink.at(x, y) > 2 * ink.faintest;

  const found: { spot: Spot; firmness: number }[] = [];
  for (const line of lines.filter(({ length }) => length >= LONG)) {
    for (const other of near(line, -WIDEST_PEN, WIDEST_PEN, WIDEST_PEN)) {
      const squareness = 1 - Math.abs(agreement(line, other));
      const spot =
        squareness > 0.07 &&
        other.length <= line.length &&
        crossing(line, other);
      if (spot && reaches(line, spot) && reaches(other, spot)) {
        found.push({ spot, firmness: squareness * other.length });
      }
    }
    for (const [end, beyond] of line.isStroke
      ? [
          [0, -2],
          [line.length, line.length + 2],
        ]
      : []) {
      if (![-1, 0, 1].some(aside => isInked(spotOn(line, beyond, aside)))) {
        found.push({ spot: spotOn(line, end), firmness: 0 });
      }
    }
    yield;
  }

  // A dimension's tick crosses its two lines too, but those two place the point best.
  const kept: typeof found = [];
  for (const point of found.sort((a, b) => b.firmness - a.firmness)) {
    const room = point.firmness >= FIRM ? THINNEST_WALL : SAME_PLACE;
    if (kept.every(({ spot }) => apart(spot, point.spot) > room)) {
      kept.push(point);
    }
    yield;
  }
  return kept.map(({ spot, firmness }) => ({
    at: [box.x + spot.x, box.y + spot.y],
    isEnd: firmness === 0,
  }));
}
