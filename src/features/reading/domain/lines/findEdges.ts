import type { Work } from '../Work';
import type { Ink } from './Ink';
import { lineBetween, type Line } from './Line';

/** A straight border of ink, which lies to its right. A drawn line has one on each side. */
export interface Edge extends Line {
  /** The share of its length with no break. */
  readonly cover: number;
}

/** In pixels. */
const STRAY = 0.65;

/** A mark holds the border's place within its pixel, in hundredths from this, signed by the side that the ink is on. */
const CENTRED = 64;

/** Borders that run more along one axis of the image than the other. */
interface Borders {
  readonly upright: boolean;
  readonly marks: Int8Array;
  readonly seeds: number[];
}

function* markBorders(ink: Ink): Work<Borders[]> {
  const { width, height, pixels } = ink.image;
  const least = Math.round(ink.faintest * Math.abs(ink.span));
  const [level, upright] = [false, true].map((isUpright): Borders => ({
    upright: isUpright,
    marks: new Int8Array(pixels.length),
    seeds: [],
  }));
  const mark = (borders: Borders, i: number, step: number, change: number) => {
    const sign = change > 0 ? 1 : -1;
    const here = change * sign;
    const before = (pixels[i] - pixels[i - 2 * step]) * sign;
    const after = (pixels[i + 2 * step] - pixels[i]) * sign;
    if (here > before && here >= after) {
      const low = before > 0 ? before : 0;
      const high = after > 0 ? after : 0;
      const offset = (50 * (high - low)) / (2 * here - low - high);
      borders.marks[i] =
        (ink.span > 0 ? sign : -sign) * ((CENTRED + offset + 0.5) | 0);
      // Any edge is long enough to be found from every fourth mark along it.
      if ((step === 1 ? (i / width) | 0 : i % width) % 4 === 0) {
        borders.seeds.push(i);
      }
    }
  };
  const markRow = (row: number) => {
    let i = row * width + 2;
    let before = pixels[i - 1];
    let here = pixels[i];
    for (const end = i + width - 4; i < end; i++) {
      const after = pixels[i + 1];
      const down = pixels[i + width] - pixels[i - width];
      const right = after - before;
      before = here;
      here = after;
      if ((down | right) !== 0) {
        const downward = down < 0 ? -down : down;
        const rightward = right < 0 ? -right : right;
        if (downward > least && 3 * downward > 2 * rightward) {
          mark(level, i, width, down);
        }
        if (rightward > least && 3 * rightward > 2 * downward) {
          mark(upright, i, 1, right);
        }
      }
    }
  };
  for (let row = 2; row < height - 2; row++) {
    markRow(row);
    if (row % 16 === 0) {
      yield;
    }
  }
  return [level, upright];
}

/** Gives a function that follows a border both ways from a mark, fitting a line as it goes, and uses up the marks of an edge. */
function follower(
  ink: Ink,
  { upright, marks }: Borders,
  shortest: number,
  longestBreak: number,
) {
  const { width, height } = ink.image;
  const stepU = upright ? width : 1;
  const stepV = upright ? 1 : width;
  const sizeU = upright ? height : width;
  const sizeV = upright ? width : height;
  const taken = new Int32Array(sizeU);

  return (seed: number): Edge | null => {
    const u0 = upright ? (seed / width) | 0 : seed % width;
    const v0 = upright ? seed % width : (seed / width) | 0;
    const sign = marks[seed] > 0 ? 1 : -1;
    let base = v0 + (marks[seed] * sign - CENTRED) / 100;
    let slope = 0;
    let count = 1;
    /** Marks a step off the line, as on a rough scan: they are no break, but do not bend it. */
    let ragged = 0;
    let sumU = 0;
    let sumV = base;
    let sumUU = 0;
    let sumUV = 0;
    let first = 0;
    let last = 0;
    taken[0] = seed;
    // Forwards a second time, as the line is better known after the way back.
    for (let pass = 0, way = 1; pass < 3; pass++, way = -way) {
      let missed = 0;
      for (let u = (way > 0 ? last : first) + way; ; u += way) {
        const expected = base + slope * u;

        if (
          missed > longestBreak ||
          // Lettering gives many short borders, which must not add up to an edge.
          last - first + missed > 1.5 * count - 1 + ragged ||
          u0 + u < 0 ||
          u0 + u >= sizeU ||
          expected < 1 ||
          expected > sizeV - 2
        ) {
          break;
        }
        missed++;
        const stray = count === 1 ? 2 * STRAY : STRAY;
        for (let row = (expected - 0.5) | 0, end = row + 3; row < end; row++) {
          const i = (u0 + u) * stepU + row * stepV;
          const mark = marks[i] * sign;
          if (mark <= 0) {
            continue;
          }
          const v = row + (mark - CENTRED) / 100;
          if (v - expected < stray && expected - v < stray) {
            taken[count++] = i;
            sumU += u;
            sumV += v;
            sumUU += u * u;
            sumUV += u * v;
            slope =
              (count * sumUV - sumU * sumV) / (count * sumUU - sumU * sumU);
            base = (sumV - slope * sumU) / count;
            first = u < first ? u : first;
            last = u > last ? u : last;
            missed = 0;
            break;
          }
          if (
            count > 3 &&
            v - expected < 2 * STRAY &&
            expected - v < 2 * STRAY
          ) {
            ragged++;
            missed -= 0.5;
          }
        }
      }
    }
    const run = last - first + 1;
    const tooSteep = Math.abs(slope) > (upright ? 0.98 : 1.04);
    if (run * Math.sqrt(1 + slope * slope) < (tooSteep ? 4 : 1) * shortest) {
      return null;
    }
    for (let i = 0; i < count; i++) {
      marks[taken[i]] = 0;
    }
    // The other axis has this one. If long, its marks are still used up, or each would follow it again.
    if (tooSteep) {
      return null;
    }
    const [start, end] = [first - 0.5, last + 0.5].map(u => {
      const major = (u0 + u + 0.5) * ink.pixel;
      const minor = (base + slope * u + 0.5) * ink.pixel;
      return upright ? { x: minor, y: major } : { x: major, y: minor };
    });
    const inkOnRight = sign > 0 !== upright;
    const { x, y, dx, dy, length } = inkOnRight
      ? lineBetween(start, end)
      : lineBetween(end, start);
    return { x, y, dx, dy, length, cover: Math.min(1, (count + ragged) / run) };
  };
}

/** Every straight edge, at any angle and to a fraction of a pixel. Lengths are in the ink's unit. */
export function* findEdges(
  ink: Ink,
  shortest: number,
  longestBreak: number,
): Work<Edge[]> {
  const edges: Edge[] = [];
  for (const borders of yield* markBorders(ink)) {
    const follow = follower(
      ink,
      borders,
      Math.max(6, shortest / ink.pixel),
      Math.max(3, longestBreak / ink.pixel),
    );
    const { seeds, marks } = borders;
    for (let i = 0; i < seeds.length; i++) {
      const edge = marks[seeds[i]] ? follow(seeds[i]) : null;
      if (edge) {
        edges.push(edge);
      }
      if (i % 256 === 0 || edge) {
        yield;
      }
    }
  }
  return edges;
}
