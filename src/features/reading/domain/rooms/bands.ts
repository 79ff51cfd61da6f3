import type { Ink } from '../lines/Ink';
import {
  across,
  agreement,
  beside,
  indexByHeading,
  spotOn,
} from '../lines/Line';
import type { Work } from '../Work';
import { bodyOf, type Body } from './body';
import { crossSection, type Section } from './crossSection';
import { median } from '../median';
import type { WeighedEdge } from './patterns';
import { SIZES } from './sizes';
import type { Strip } from './Strip';

/** What lies between two facing edges a wall's thickness apart. It may be a wall, or a sofa's back. */
export interface Band extends Strip {
  readonly body: Body;
  readonly fill: number;
  /** The lighter and the heavier of its two outlines. */
  readonly pen: number;
  readonly heavierPen: number;
  /** How many of its two faces may belong to a floor pattern. */
  readonly patterned: number;
}

const CUT_EVERY = 0.07;

const mayBeRuled = (face: WeighedEdge, back: WeighedEdge) =>
  (face.cover + back.cover) / 2 >= 0.8;

/** Hatch beside a filled wall breaks one of its edges. A heavy dashed line has both broken. */
const mayBeFilled = (face: WeighedEdge, back: WeighedEdge) =>
  Math.max(face.cover, back.cover) >= 0.92;

const lighterPen = (cut: Section) => Math.min(cut.nearPen, cut.farPen);

/** A pale tint with no outline is a watermark or a rug. */
const isSolid = (cut: Section) => cut.fill > (lighterPen(cut) ? 0.09 : 0.2);

function drawnAlike(a: Section, b: Section): boolean {
  if (isSolid(a) || isSolid(b)) {
    return isSolid(a) === isSolid(b);
  }
  const penA = lighterPen(a);
  const penB = lighterPen(b);
  return penA <= 1.5 * penB && penB <= 1.5 * penA;
}

/** Where the drawing changes for good, as from a wall to its window, and not just where a line crosses. */
function changesIn(cuts: readonly Section[]): number[] {
  const starts = [0];
  let model: Section | undefined;
  for (let i = 0; i + 3 < cuts.length; i++) {
    if (
      drawnAlike(cuts[i], cuts[i + 1]) &&
      drawnAlike(cuts[i], cuts[i + 2]) &&
      drawnAlike(cuts[i], cuts[i + 3])
    ) {
      if (model && !drawnAlike(model, cuts[i + 1])) {
        starts.push(i);
      }
      model = cuts[i + 1];
    }
  }
  return [...starts, cuts.length];
}

function* bandsBetween(
  ink: Ink,
  face: WeighedEdge,
  back: WeighedEdge,
): Work<Band[]> {
  const { from, to, offset } = beside(face, back);
  const count = Math.max(
    3,
    Math.round((to - from) / Math.max(CUT_EVERY, offset / 3)),
  );
  const step = (to - from) / count;
  const depthAt = (far: number) => across(back, spotOn(face, far));
  const cuts: Section[] = [];
  for (let i = 0; i < count; i++) {
    // Uneven steps never fall in time with a hatch.
    const far = from + (i + 0.2 + ((i * 0.618) % 1) * 0.6) * step;
    cuts.push(crossSection(ink, face, far, depthAt(far)));
    if (i % 32 === 31) {
      yield;
    }
  }
  const changes = changesIn(cuts);

  return changes.slice(1).flatMap((end, i): Band[] => {
    const run = cuts.slice(changes[i], end);
    const typical = (key: Exclude<keyof Section, 'inside'>) =>
      median(run.map(cut => cut[key]));
    const solid = run.filter(isSolid).length > 0.7 * run.length;
    const pens = [typical('nearPen'), typical('farPen')];
    const pen = Math.min(...pens);
    const outlined = run.filter(cut => lighterPen(cut) > pen / 2).length;
    const isRuled =
      pen > 0 && outlined >= 0.65 * run.length && mayBeRuled(face, back);
    const start = from + changes[i] * step;
    const length = run.length * step;
    const inset = typical('nearInset');
    const thickness = depthAt(start + length / 2) - inset - typical('farInset');
    const isFilled = solid && mayBeFilled(face, back);
    if (!(isFilled || isRuled) || thickness < SIZES.thinnestWall) {
      return [];
    }

    const { x, y } = spotOn(face, start, inset);
    const { dx, dy } = face;
    const body = solid
      ? 'solid'
      : bodyOf(ink, { x, y, dx, dy, length, thickness }, run);
    // A word in capitals has the look of hatch, but no line along its top and bottom.
    if (
      body === 'hatched' &&
      outlined < 0.85 * run.length &&
      Math.min(face.cover, back.cover) < 0.95
    ) {
      return [];
    }
    return [
      {
        x,
        y,
        dx,
        dy,
        length,
        thickness,
        body,
        fill: typical('fill'),
        pen,
        heavierPen: Math.max(...pens),
        patterned: Number(face.nearPattern) + Number(back.nearPattern),
      },
    ];
  });
}

/** A wall's line turns or meets another at its ends. A dash, as round a detail or under a soffit, just stops. */
function isDash(ink: Ink, edge: WeighedEdge): boolean {
  const { pixel } = ink;
  const width = Math.max(edge.weight, 1.5 * pixel);
  if (edge.length > SIZES.widestDoor || width > 5.5 * pixel) {
    return false;
  }
  const blank = ink.beside(edge, edge.length / 2, width / 2) / 4;
  const stopsAt = (end: number, way: number) =>
    [-2, 0, 2].every(step =>
      [-1.5 * pixel, width + 1.5 * pixel].every(
        aside => ink.beside(edge, end + step * pixel, aside) < blank,
      ),
    ) &&
    ink.beside(edge, end + way * (width / 2 + 2 * pixel), width / 2) < blank;
  return stopsAt(0, -1) && stopsAt(edge.length, 1);
}

export function* findBands(
  ink: Ink,
  allEdges: readonly WeighedEdge[],
): Work<Band[]> {
  const edges = allEdges.filter(edge => !isDash(ink, edge));
  yield;
  const near = indexByHeading(edges, -1);
  yield;
  const isFloorHatch = (edge: WeighedEdge, other: WeighedEdge) =>
    edge.nearPattern &&
    (edge.weight < 0.4 * other.weight ||
      (other.nearPattern && edge.weight < 0.8 * ink.pixel));
  const bands: Band[] = [];
  const done = new Set<WeighedEdge>();
  // The longer edge of a pair gives the truer direction.
  for (const face of [...edges].sort((a, b) => b.length - a.length)) {
    done.add(face);
    const thickest = Math.min(SIZES.thickestWall, face.length / 0.6);
    for (const back of near(face, SIZES.thinnestWall, thickest)) {
      const cosine = agreement(face, back);
      if (
        cosine > -0.99 ||
        done.has(back) ||
        !(mayBeRuled(face, back) || mayBeFilled(face, back)) ||
        isFloorHatch(face, back) ||
        isFloorHatch(back, face)
      ) {
        continue;
      }
      const { from, to, offset } = beside(face, back);
      const taper = (to - from) * Math.sqrt(Math.max(0, 1 - cosine ** 2));
      if (
        to - from >= Math.max(0.8 * SIZES.shortestWall, 0.6 * offset) &&
        offset >= SIZES.thinnestWall &&
        offset <= thickest &&
        taper < 0.04
      ) {
        bands.push(...(yield* bandsBetween(ink, face, back)));
        yield;
      }
    }
    yield;
  }
  return bands;
}
