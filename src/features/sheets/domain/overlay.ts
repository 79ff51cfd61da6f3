import {
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../shared/domain/page';

/** One place on two drawings. */
export interface Overlay {
  readonly before: GreyImage;
  readonly after: GreyImage;
  /** From a pixel of `after` to the one of `before` that lies under it. */
  readonly toBefore: Transform;
}

const EDGE_CONTRAST = 40;
const FEWEST_EDGES = 30;
const MOST_EDGES = 600;

/**
 * Slides the old picture up to `reach` pixels each way to lie on the new, and gives the middle of its lines
 * before and after the slide. Null when no place stands out.
 */
export function bestSlide(
  { before, after, toBefore }: Overlay,
  reach: number,
): Segment | null {
  const oldAt = (x: number, y: number) => {
    const [across, down] = transformPoint(toBefore, [x + 0.5, y + 0.5]);
    return across >= 0 && across < before.width
      ? before.pixels[Math.floor(down) * before.width + Math.floor(across)]
      : NaN;
  };
  // Only the pixels beside the edge of a line say where a drawing is.
  const edges: { at: number; grey: number }[] = [];
  for (let y = reach; y < after.height - reach; y++) {
    for (let x = reach + (y % 3); x < after.width - reach; x += 3) {
      const contrast =
        Math.abs(oldAt(x + 1, y) - oldAt(x - 1, y)) +
        Math.abs(oldAt(x, y + 1) - oldAt(x, y - 1));
      if (contrast > EDGE_CONTRAST) {
        edges.push({ at: y * after.width + x, grey: oldAt(x, y) });
      }
    }
  }
  if (edges.length < FEWEST_EDGES) {
    return null;
  }
  const samples = edges.filter(
    (_, i) => (i * MOST_EDGES) % edges.length < MOST_EDGES,
  );

  const tries: { shift: SheetPoint; misfit: number }[] = [];
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      // Along a lone line every shift fits alike, and then the shortest should win.
      let misfit = Math.hypot(x, y) * samples.length * 0.3;
      for (const { at, grey } of samples) {
        misfit += Math.abs(after.pixels[at + y * after.width + x] - grey);
      }
      tries.push({ shift: [x, y], misfit });
    }
  }
  tries.sort((a, b) => a.misfit - b.misfit);
  const [{ shift, misfit }] = tries;
  const mean = (part: (at: number) => number) =>
    samples.reduce((sum, { at }) => sum + part(at), 0) / samples.length;
  const [x, y] = [mean(at => at % after.width), mean(at => at / after.width)];
  const standsOut =
    misfit < 0.75 * tries[tries.length >> 1].misfit &&
    Math.hypot(...shift) < reach;
  return standsOut
    ? [
        [x, y],
        [x + shift[0], y + shift[1]],
      ]
    : null;
}
