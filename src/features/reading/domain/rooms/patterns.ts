import type { Edge } from '../lines/findEdges';
import type { Ink } from '../lines/Ink';
import { agreement, beside, indexByHeading } from '../lines/Line';
import type { Work } from '../Work';
import { median } from '../median';
import { SIZES } from './sizes';

export interface WeighedEdge extends Edge {
  /** The width of a black line with as much ink as the one that it borders. */
  readonly weight: number;
  /** It is like the pattern next to it, so it may be that pattern's last line. */
  nearPattern: boolean;
}

function weightOf(ink: Ink, { x, y, dx, dy, length }: Edge): number {
  const weightAt = (share: number) => {
    let total = 0;
    for (let depth = 0, before = 0; depth < 6; depth++) {
      const far = length * share;
      const aside = depth * ink.pixel;
      const here = ink.at(x + dx * far - dy * aside, y + dy * far + dx * aside);
      if (depth > 2 && here > before + 0.02) {
        break;
      }
      total += before = here;
    }
    return total * ink.pixel;
  };
  return median(
    (length < 1 ? [0.2, 0.53, 0.8] : [0.13, 0.3, 0.52, 0.71, 0.9]).map(
      weightAt,
    ),
  );
}

/** Leaves out tiles, boards and stair treads: like lines, evenly spaced, with more of them on both sides. */
export function* withoutPatterns(
  ink: Ink,
  edges: readonly Edge[],
): Work<WeighedEdge[]> {
  const weighed: WeighedEdge[] = [];
  for (const edge of edges) {
    const { x, y, dx, dy, length, cover } = edge;
    weighed.push({
      x,
      y,
      dx,
      dy,
      length,
      cover,
      weight: weightOf(ink, edge),
      nearPattern: false,
    });
    yield;
  }
  const near = indexByHeading(weighed, 1);
  yield;
  const reach = 2 * SIZES.thickestWall;
  const kept: WeighedEdge[] = [];
  const widelySpaced: WeighedEdge[] = [];
  for (const edge of weighed) {
    if (edge.length < SIZES.narrowestDoor) {
      kept.push(edge);
      continue;
    }
    const alike: { other: WeighedEdge; offset: number }[] = [];
    for (const other of near(edge, -reach, reach)) {
      const likeness = other.weight / edge.weight;
      if (likeness > 0.6 && likeness < 1.6 && agreement(edge, other) > 0.999) {
        const { from, to, offset } = beside(edge, other);
        if (to - from > 0.5 * Math.min(edge.length, other.length)) {
          alike.push({ other, offset });
        }
      }
    }
    const has = (wanted: number) =>
      alike.some(
        ({ offset, other }) =>
          Math.abs(offset - wanted) < 1.2 * ink.pixel &&
          other.length > 0.3 * edge.length,
      );
    const beyond = (step: number) =>
      [2, 3, 4, Infinity].findIndex(times => !has(times * step));
    const pitch = alike
      .map(({ offset }) => offset)
      .filter(offset => offset > 2 * ink.pixel)
      .sort((a, b) => a - b)
      .find(
        step =>
          has(-step) &&
          // The layers of a wall can make five even lines.
          3 + beyond(step) + beyond(-step) >
            (step > SIZES.thickestPartition ? 3 : 5),
      );
    if (pitch) {
      alike.forEach(
        ({ other, offset }) =>
          (other.nearPattern ||= Math.abs(offset) < 3.2 * pitch),
      );
      if (pitch > SIZES.thickestPartition) {
        widelySpaced.push(edge);
      }
    } else {
      kept.push(edge);
    }
    yield;
  }

  // A wall's face can fall in step with dimensions and fittings by chance. Its other face shows it for a wall.
  const facing = indexByHeading(
    kept.filter(({ length }) => length >= SIZES.narrowestDoor),
    -1,
  );
  for (const edge of widelySpaced) {
    const isBack = (other: WeighedEdge) => {
      const { from, to, offset } = beside(edge, other);
      return (
        agreement(edge, other) < -0.999 &&
        offset > SIZES.thinnestWall &&
        to - from > 0.9 * Math.max(edge.length, other.length)
      );
    };
    if (
      edge.weight > 0.8 * ink.pixel &&
      facing(edge, SIZES.thinnestWall, SIZES.thickestPartition).some(isBack)
    ) {
      kept.push(edge);
    }
    yield;
  }
  return kept;
}
