import type { Ink } from '../lines/Ink';
import { type Section } from './crossSection';
import { median } from '../median';
import type { Strip } from './Strip';

/** What is drawn between two faces. "Lined" is filled with lines along it, as a window or a wall's layers are. */
export type Body = 'solid' | 'hatched' | 'lined' | 'hollow' | 'cluttered';

/** In metres. */
const WIDEST_HATCH = 0.3;
const WIDEST_LAYER = 0.11;

/** How many marks a line along a strip, `aside` from its face, crosses; none unless they keep coming. */
function marksAlong(
  ink: Ink,
  { x, y, dx, dy, length }: Strip,
  aside: number,
): number {
  let marks = 0;
  let blank = 0;
  let last = 0;
  let turn = 1;
  let way = -1;
  for (let far = 0; far < length; far += ink.pixel) {
    const here = ink.at(x + dx * far - dy * aside, y + dy * far + dx * aside);
    if ((here - turn) * way > 0) {
      turn = here;
    } else if ((turn - here) * way > ink.faintest) {
      turn = here;
      way = -way;
      if (way > 0) {
        marks++;
        blank += far - last > WIDEST_HATCH ? far - last : 0;
        last = far;
      }
    }
    if (far - last > WIDEST_HATCH && blank + far - last > 0.3 * length) {
      return 0;
    }
  }
  return marks;
}

function isHatched(ink: Ink, strip: Strip): boolean {
  const marks = marksAlong(ink, strip, 0.35 * strip.thickness);
  // The floor's own pattern goes on outside.
  const differsAt = (aside: number) =>
    Math.abs(marksAlong(ink, strip, aside) / marks - 1) > 0.12;
  return (
    marks >= 3 &&
    marksAlong(ink, strip, 0.65 * strip.thickness) >= 3 &&
    differsAt(-4 * ink.pixel) &&
    differsAt(strip.thickness + 4 * ink.pixel)
  );
}

export function bodyOf(ink: Ink, strip: Strip, cuts: readonly Section[]): Body {
  const depth = median(cuts.map(({ inside }) => inside.length));
  /** The share of the cuts that meet ink, at each depth. */
  const inked: number[] = Array(depth).fill(0);
  for (const { inside } of cuts) {
    const stride = inside.length / depth;
    for (let i = 0; i < depth; i++) {
      if (inside[((i + 0.5) * stride) | 0] > ink.faintest) {
        inked[i] += 1 / cuts.length;
      }
    }
  }
  const usual = median(inked);
  if (usual > 0.1 && isHatched(ink, strip)) {
    return 'hatched';
  }
  const isLine = inked.map(share => share > 0.8);
  if (isLine.includes(true)) {
    const margin = Math.max(
      isLine.indexOf(true),
      depth - isLine.lastIndexOf(true),
    );
    return margin * ink.pixel < WIDEST_LAYER ? 'lined' : 'cluttered';
  }
  return usual > 0.3 ? 'cluttered' : 'hollow';
}
