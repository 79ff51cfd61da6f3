import type { Edge } from '../lines/findEdges';
import type { Ink } from '../lines/Ink';
import {
  across,
  agreement,
  beside,
  indexLines,
  spotOn,
  type Line,
} from '../lines/Line';
import type { Work } from '../Work';
import { crossSection, median, type Section } from './crossSection';
import { SIZES } from './sizes';

/** A rectangle: a line, and all within `thickness` to its right. */
export interface Strip extends Line {
  readonly thickness: number;
}

/** What lies between two facing edges a wall's thickness apart. It may be a wall, or a sofa's back. */
export interface Band extends Strip {
  readonly body: 'solid' | 'hatched' | 'hollow';
  /** The lighter and the heavier of its two outlines. */
  readonly pen: number;
  readonly heavierPen: number;
}

const CUT_EVERY = 0.07;
const UNBROKEN = 0.8;

const lighterPen = (cut: Section) => Math.min(cut.nearPen, cut.farPen);

/** A pale tint with no outline is a watermark or a rug. */
const isSolid = (cut: Section) => cut.fill > (lighterPen(cut) ? 0.09 : 0.2);

function drawnAlike(a: Section, b: Section): boolean {
  if (isSolid(a) || isSolid(b)) {
    return isSolid(a) === isSolid(b);
  }
  const [penA, penB] = [lighterPen(a), lighterPen(b)];
  return penA <= 1.5 * penB && penB <= 1.5 * penA;
}

/** Where the drawing changes for good, as from a wall to its window, and not just where a line crosses. */
function changesIn(cuts: readonly Section[]): number[] {
  const starts = [0];
  let model: Section | undefined;
  for (let i = 0; i + 2 < cuts.length; i++) {
    if (drawnAlike(cuts[i], cuts[i + 1]) && drawnAlike(cuts[i], cuts[i + 2])) {
      if (model && !drawnAlike(model, cuts[i + 1])) {
        starts.push(i);
      }
      model = cuts[i + 1];
    }
  }
  return [...starts, cuts.length];
}

/** Blocks of ink with clear paper between, which lettering never is. */
function isStriped(cuts: readonly Section[]): boolean {
  const solid = cuts.filter(isSolid).length;
  const even = cuts.filter(cut => cut.shade - cut.fill < 0.06).length;
  const flips = cuts.filter(
    (cut, i) => i > 0 && isSolid(cut) !== isSolid(cuts[i - 1]),
  ).length;
  return (
    flips >= Math.max(3, cuts.length / 4) &&
    solid > 0.3 * cuts.length &&
    even > 0.7 * cuts.length
  );
}

function bandsBetween(ink: Ink, face: Edge, back: Edge): Band[] {
  const { from, to } = beside(face, back);
  const count = Math.max(3, Math.round((to - from) / CUT_EVERY));
  const step = (to - from) / count;
  const depthAt = (far: number) => across(back, spotOn(face, far));
  const cuts = Array.from({ length: count }, (_, i) => {
    const far = from + (i + 0.5) * step;
    return crossSection(ink, face, far, depthAt(far));
  });
  const changes = isStriped(cuts) ? [0, count] : changesIn(cuts);

  return changes.slice(1).flatMap((end, i): Band[] => {
    const run = cuts.slice(changes[i], end);
    const typical = (key: keyof Section) => median(run.map(cut => cut[key]));
    const solid =
      run.filter(isSolid).length > 0.6 * run.length || isStriped(run);
    const pens = [typical('nearPen'), typical('farPen')];
    const pen = Math.min(...pens);
    const outlined = run.filter(cut => lighterPen(cut) > pen / 2).length;
    const isRuled =
      pen > 0 &&
      outlined >= UNBROKEN * run.length &&
      Math.min(face.cover, back.cover) >= UNBROKEN;
    const start = from + changes[i] * step;
    const length = run.length * step;
    const inset = typical('nearInset');
    const thickness = depthAt(start + length / 2) - inset - typical('farInset');
    if (!(solid || isRuled) || thickness < SIZES.thinnestWall) {
      return [];
    }
    const drawnInside = typical('shade') - typical('fill') > 0.06;
    const { x, y } = spotOn(face, start, inset);
    return [
      {
        x,
        y,
        dx: face.dx,
        dy: face.dy,
        length,
        thickness,
        body: solid ? 'solid' : drawnInside ? 'hatched' : 'hollow',
        pen,
        heavierPen: Math.max(...pens),
      },
    ];
  });
}

export function* findBands(ink: Ink, edges: readonly Edge[]): Work<Band[]> {
  const near = indexLines(edges);
  const bands: Band[] = [];
  const done = new Set<Edge>();
  // The longer edge of a pair gives the truer direction.
  for (const face of [...edges].sort((a, b) => b.length - a.length)) {
    done.add(face);
    for (const back of near(face, SIZES.thinnestWall, SIZES.thickestWall)) {
      const cosine = agreement(face, back);
      if (cosine > -0.99 || done.has(back)) {
        continue;
      }
      const { from, to, offset } = beside(face, back);
      const taper = (to - from) * Math.sqrt(Math.max(0, 1 - cosine ** 2));
      if (
        to - from >= Math.max(0.8 * SIZES.shortestWall, 0.6 * offset) &&
        offset >= SIZES.thinnestWall &&
        offset <= SIZES.thickestWall &&
        taper < 0.04
      ) {
        bands.push(...bandsBetween(ink, face, back));
        yield;
      }
    }
    yield;
  }
  return bands;
}
