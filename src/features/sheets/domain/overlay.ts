import type {
  SheetPoint,
  Transform,
} from '../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../shared/domain/page';
import { sumOf } from './sumOf';

/** One place on two drawings. */
export interface Overlay {
  readonly before: GreyImage;
  readonly after: GreyImage;
  /** From a pixel of `after` to the one of `before` that lies under it. */
  readonly toBefore: Transform;
}

/** In pixels of an overlay: the side of the square that is looked for, and how far each way. */
export interface Search {
  readonly side: number;
  readonly reach: number;
}

const UNMOVED: Transform = [1, 0, 0, 1, 0, 0];
const EDGE_CONTRAST = 12;
const FEWEST_EDGES = 30;
const MOST_EDGES = 400;
/** Lines that all run one way fit anywhere along themselves. This is 0 for those, and 1 for lines every way. */
const LEAST_CROSSING = 0.15;
const LEAST_LIKENESS = 0.55;

/** A square of a picture, softened so that a line drawn a little heavier or to one side still covers itself. */
function squareOf(
  { width, height, pixels }: GreyImage,
  [a, b, c, d, e, f]: Transform,
  middle: SheetPoint,
  side: number,
): Float32Array {
  const [left, top] = middle.map(at => Math.floor(at - side / 2) + 0.5);
  const greys = new Float32Array(side * side);
  for (let y = top, at = 0; y < top + side; y++) {
    for (let x = left; x < left + side; x++) {
      const across = Math.min(width - 1, Math.max(0, a * x + c * y + e));
      const down = Math.min(height - 1, Math.max(0, b * x + d * y + f));
      greys[at++] = pixels[(down | 0) * width + (across | 0)] ?? 255;
    }
  }
  for (const next of [1, side, 1, side]) {
    for (let at = 0; at < greys.length - next; at++) {
      greys[at] = (greys[at] + greys[at + next]) / 2;
    }
  }
  return greys;
}

/** Only the pixels at the edges of lines say where a drawing is. Gives none where they could not fix a place. */
function edgesIn(greys: Float32Array, { side, reach }: Search): number[] {
  const stride = side + 2 * reach;
  const edges: number[] = [];
  let [xx, xy, yy] = [0, 0, 0];
  for (let y = reach; y < reach + side - 2; y++) {
    for (let x = reach; x < reach + side - 2; x++) {
      const at = y * stride + x;
      const across = greys[at + 1] - greys[at - 1];
      const down = greys[at + stride] - greys[at - stride];
      const ridge = greys[at + 1] + greys[at + stride] - 2 * greys[at];
      if (Math.abs(across) + Math.abs(down) + Math.abs(ridge) > EDGE_CONTRAST) {
        edges.push(at);
        xx += across * across;
        xy += across * down;
        yy += down * down;
      }
    }
  }
  const crossing = (4 * (xx * yy - xy * xy)) / (xx + yy) ** 2;
  return edges.length < FEWEST_EDGES || crossing < LEAST_CROSSING
    ? []
    : // Steps of the golden ratio never fall in with a line's own rhythm.
      edges.filter((_, i) => (i * 0.618034) % 1 < MOST_EDGES / edges.length);
}

/** How far the old picture's lines around a point have slid on the new, to a fraction of a pixel. */
export function slideAt(
  { before, after, toBefore }: Overlay,
  middle: SheetPoint,
  search: Search,
): SheetPoint | 'blank' | 'gone' {
  const { side, reach } = search;
  const stride = side + 2 * reach;
  const was = squareOf(before, toBefore, middle, stride);
  const edges = edgesIn(was, search);
  if (edges.length === 0) {
    return 'blank';
  }
  const is = squareOf(after, UNMOVED, middle, stride);
  const mean = sumOf(edges, at => was[at]) / edges.length;
  const sought = edges.map(at => was[at] - mean);
  const soughtSpread = sumOf(sought, grey => grey * grey);

  /** A correlation, so that a faint scan is like its original. */
  const likeness = (x: number, y: number) => {
    const shift = y * stride + x;
    let [sum, squares, products] = [0, 0, 0];
    for (let i = 0; i < edges.length; i++) {
      const grey = is[edges[i] + shift];
      sum += grey;
      squares += grey * grey;
      products += grey * sought[i];
    }
    const spread = squares - (sum * sum) / edges.length;
    return products / Math.sqrt(soughtSpread * (spread + 1));
  };

  let best = { x: 0, y: 0, score: -Infinity };
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      // In tiles or hatch many slides fit alike, and then the shortest should win.
      const score = likeness(x, y) - 0.002 * Math.hypot(x, y);
      if (score > best.score) {
        best = { x, y, score };
      }
    }
  }
  const { x, y, score } = best;
  if (score < LEAST_LIKENESS || Math.max(Math.abs(x), Math.abs(y)) === reach) {
    return 'gone';
  }
  const crest = (less: number, more: number) =>
    (more - less) /
    (2 *
      Math.max(1e-6, Math.abs(more - less), 2 * likeness(x, y) - less - more));
  return [
    x + crest(likeness(x - 1, y), likeness(x + 1, y)),
    y + crest(likeness(x, y - 1), likeness(x, y + 1)),
  ];
}
