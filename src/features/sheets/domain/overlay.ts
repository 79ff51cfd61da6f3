import {
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import type { GreyImage } from '../../../shared/domain/page';
import { alignByPoints } from './alignment';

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

/** Only the pixels beside the edge of a line say where a drawing is. These are the old one's, by their place in the new. */
function edgesOf({ before, after, toBefore }: Overlay, reach: number) {
  const oldAt = (x: number, y: number) => {
    const [across, down] = transformPoint(toBefore, [x + 0.5, y + 0.5]);
    return across >= 0 && across < before.width
      ? before.pixels[Math.floor(down) * before.width + Math.floor(across)]
      : NaN;
  };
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
  return edges.filter((_, i) => (i * MOST_EDGES) % edges.length < MOST_EDGES);
}

/**
 * Holds the old picture by two points, and moves each up to `reach` pixels, which turns and enlarges it,
 * to where it lies best on the new. It yields between slices of the search.
 */
export function* bestHold(
  overlay: Overlay,
  held: Segment,
  reach: number,
): Generator<void, Segment> {
  const { width, pixels } = overlay.after;
  const samples = edgesOf(overlay, reach).map(({ at, grey }) => ({
    x: (at % width) + 0.5,
    y: Math.floor(at / width) + 0.5,
    grey,
  }));
  const shifts = Array.from({ length: 2 * reach + 1 }, (_, i) => i - reach);
  const [firsts, seconds] = held.map(([x, y]) =>
    shifts.flatMap(across =>
      shifts.map((down): SheetPoint => [x + across, y + down]),
    ),
  );
  let best = { ends: held, misfit: Infinity };
  for (const first of firsts) {
    for (const second of seconds) {
      const [a, b, c, d, e, f] = alignByPoints(held, [first, second], [], 0);
      let misfit = 0;
      for (let i = 0; i < samples.length && misfit < best.misfit; i++) {
        const { x, y, grey } = samples[i];
        const at =
          Math.floor(b * x + d * y + f) * width + Math.floor(a * x + c * y + e);
        misfit += Math.abs((pixels[at] ?? 255) - grey);
      }
      if (misfit < best.misfit) {
        best = { ends: [first, second], misfit };
      }
    }
    yield;
  }
  return best.ends;
}

/**
 * Slides the old picture up to `reach` pixels each way to lie on the new, and gives the middle of its lines
 * before and after the slide. Null when no place stands out.
 */
export function bestSlide(overlay: Overlay, reach: number): Segment | null {
  const { after } = overlay;
  const samples = edgesOf(overlay, reach);
  if (samples.length < FEWEST_EDGES) {
    return null;
  }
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
