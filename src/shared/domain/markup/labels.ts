import RBush, { type BBox } from 'rbush';
import { boxAround, type Box, type SheetPoint } from '../geometry/points';
import {
  edgeLength,
  edgesOf,
  pointsAlong,
  type Edge,
  type Shape,
} from '../geometry/shape';
import { ringsOf, spansAt } from './rings';

export function middleOf(edge: Edge): SheetPoint {
  const { from, to, bend } = edge;
  // Chords of a little over half its sweep cut a bend in two.
  return bend
    ? pointsAlong(edge, (Math.abs(bend.sweep) / Math.PI) * 100)[0]
    : [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

/** The middle of a run's longest edge. */
export function runAnchor(run: Shape): SheetPoint {
  const edges = edgesOf(run);
  return edges.length === 0
    ? run.points[0]
    : middleOf(
        edges.reduce((longest, edge) =>
          edgeLength(edge) > edgeLength(longest) ? edge : longest,
        ),
      );
}

// Below the middle comes first, since a plan prints the room's name there.
const LEVELS = [0.66, 0.5, 0.34, 0.82, 0.18];

/** A roomy spot inside an area, even an L or one with a hole in its middle. */
export function areaAnchor(
  outline: Shape,
  cutOuts: readonly Shape[] = [],
): SheetPoint {
  const rings = ringsOf(outline, cutOuts);
  const box = boxAround(rings.flat());
  let best = { width: 0, at: outline.points[0] };
  for (const level of LEVELS) {
    const y = box.y + level * box.height;
    for (const [left, right] of spansAt(rings, y)) {
      if (right - left > best.width * 1.5) {
        best = { width: right - left, at: [(left + right) / 2, y] };
      }
    }
  }
  return best.at;
}

/** About how wide a label's text is in semibold Inter. Neither SVG on phones nor a printer can be asked. */
export const textWidth = (text: string, fontSize: number): number =>
  (text.length - 0.45 * (text.match(/[ .,'"·il/-]/g)?.length ?? 0)) *
  0.64 *
  fontSize;

interface WantedLabel {
  readonly anchor: SheetPoint;
  readonly width: number;
  readonly height: number;
}

// In label widths and heights from the anchor.
const STEPS_ASIDE = [
  [0, 0],
  [0, 1.1],
  [0, -1.1],
  [0.6, 0],
  [-0.6, 0],
];

export const boundsOf = ({ x, y, width, height }: Box): BBox => ({
  minX: x,
  minY: y,
  maxX: x + width,
  maxY: y + height,
});

const keptIn = (start: number, size: number, from: number, room: number) =>
  Math.max(from, Math.min(start, from + room - size));

/** Places labels in the order given, each on or beside its anchor and inside `bounds`. One with no clear spot is left out. */
export function placeLabels<T extends WantedLabel>(
  labels: readonly T[],
  bounds: Box,
  keepClear: readonly Box[] = [],
): (T & { readonly box: Box })[] {
  const taken = new RBush<BBox>().load(keepClear.map(boundsOf));
  return labels.flatMap(label => {
    const { anchor, width, height } = label;
    for (const [across, down] of STEPS_ASIDE) {
      const x = keptIn(
        anchor[0] + (across - 0.5) * width,
        width,
        bounds.x,
        bounds.width,
      );
      const y = keptIn(
        anchor[1] + (down - 0.5) * height,
        height,
        bounds.y,
        bounds.height,
      );
      const spot = boundsOf({ x, y, width, height });
      if (!taken.collides(spot)) {
        taken.insert(spot);
        return [{ ...label, box: { x, y, width, height } }];
      }
    }
    return [];
  });
}
