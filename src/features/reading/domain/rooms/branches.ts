import type { Ink } from '../lines/Ink';
import { shifted, spotOn, type Line } from '../lines/Line';
import { median } from '../median';
import type { Work } from '../Work';
import { CERTAIN, NEARLY_CERTAIN, PROBABLE } from './Barrier';
import { areFilled, COMMON, totalLength } from './manner';
import { SIZES } from './sizes';
import { flipped, holds, indexStrips, lengthened, middleOf } from './Strip';
import type { Wall } from './walls';

/** In metres. An unfilled wall any longer than a nib is found by its edges. */
const SHORTEST_NIB = 0.045;
const LONGEST_NIB = 0.45;

/** Paler ink than this may be a counter's tint, so such a wall is followed by its outline. */
const PALEST_FILL = 0.18;

type Span = readonly [from: number, to: number];

/** The stretches of a line that have more ink than `least`. */
function inkedSpans(ink: Ink, line: Line, least: number): Span[] {
  const spans: Span[] = [];
  let from = NaN;
  let before = ink.beside(line, 0, 0);
  for (let far = ink.pixel; far < line.length; far += ink.pixel) {
    const here = ink.beside(line, far, 0);
    if (here > least !== before > least) {
      const at = far - (ink.pixel * (here - least)) / (here - before);
      if (here > least) {
        from = at;
      } else if (from < at) {
        spans.push([from, at]);
      }
    }
    before = here;
  }
  return spans;
}

/** A wall of no length yet, that leaves a face square between two places on it. */
const budOn = (wall: Wall, face: Line, [from, to]: Span): Wall => ({
  ...wall,
  ...spotOn(face, from),
  dx: face.dy,
  dy: -face.dx,
  length: 0,
  thickness: to - from,
});

/** How far along a strip its fill reaches, looking on from `far`. */
function endOfFill(ink: Ink, wall: Wall, tone: number, far: number): number {
  const isFilled = (share: number) => {
    const here = ink.beside(wall, far, share * wall.thickness);
    // Blur pales a black wall, least of all where walls meet.
    return here > 0.7 * tone && (here < 1.3 * tone || tone > 0.6);
  };
  while (isFilled(0.5) && isFilled(0.3) && isFilled(0.7)) {
    far += ink.pixel;
  }
  return far;
}

/** Whether the fill, `far` along a wall, reaches both its faces and stops there. */
function standsFree(ink: Ink, wall: Wall, tone: number, far: number): boolean {
  const isInked = (aside: number) => ink.beside(wall, far, aside) > tone / 2;
  const clear = wall.pen / 2 + 2 * ink.pixel;
  return (
    [0.15 * wall.thickness, 0.85 * wall.thickness].every(isInked) &&
    ![-clear, -2 * clear, -3 * clear].every(isInked) &&
    ![1, 2, 3].every(times => isInked(wall.thickness + times * clear))
  );
}

/** The rest of a filled wall, and the next piece of it beyond an opening. */
function piersAlong(ink: Ink, onward: Wall, tone: number): Wall[] {
  const rest = { ...onward, length: endOfFill(ink, onward, tone, 0) };
  const { thickness, pen } = onward;
  const clear = pen / 2 + 2 * ink.pixel;
  for (
    let far = rest.length + 0.1;
    far < SIZES.widestOpening / 2;
    far += 2 * ink.pixel
  ) {
    if (ink.beside(onward, far, thickness / 2) > 0.7 * tone) {
      const within = far + clear;
      const length = endOfFill(ink, onward, tone, within) - far;
      if (length > clear + SHORTEST_NIB) {
        return standsFree(ink, onward, tone, far + Math.min(0.08, length / 3))
          ? [rest, { ...onward, ...spotOn(onward, far), length }]
          : [rest];
      }
    }
  }
  return [rest];
}

function filledBranches(ink: Ink, wall: Wall, face: Line, tone: number) {
  const clear = wall.pen / 2 + 2 * ink.pixel;
  return inkedSpans(ink, shifted(face, -clear), 0.6 * tone).flatMap(
    ([from, to]) => {
      const inset = 0.75 * wall.pen;
      const bud = budOn(wall, face, [from + inset, to - inset]);
      const length = endOfFill(ink, bud, tone, clear);
      const isSquare =
        length > 2 * bud.thickness ||
        standsFree(ink, bud, tone, Math.max(clear, 0.6 * length));
      return length > clear && isSquare
        ? [{ ...bud, length: length + wall.pen / 2 }]
        : [];
    },
  );
}

/** Two of the wall's own lines that leave it side by side, and are closed across. */
function outlinedNibs(ink: Ink, wall: Wall, face: Line): Wall[] {
  const clear = wall.pen / 2 + 1.5 * ink.pixel;
  const least = Math.max(
    ink.faintest,
    0.3 * Math.min(1.5, wall.pen / ink.pixel),
  );
  const lines = inkedSpans(ink, shifted(face, -clear), least)
    .filter(([from, to]) => to - from < 2 * wall.pen + 2 * ink.pixel)
    .map(([from, to]) => (from + to) / 2);
  return lines.slice(1).flatMap((to, i) => {
    const width = to - lines[i];
    const isHatch = [lines[i] - lines[i - 1], lines[i + 2] - to].some(
      next => Math.abs(next - width) < ink.pixel,
    );
    if (width > SIZES.thickestPartition || isHatch) {
      return [];
    }
    const bud = budOn(wall, face, [lines[i], to]);
    let length = clear;
    const isInked = (share: number) =>
      ink.beside(bud, length, share * bud.thickness) > least;
    for (; length < LONGEST_NIB && isInked(0) && isInked(1);) {
      length += ink.pixel / 2;
      if ([0.3, 0.5, 0.7].every(isInked)) {
        return [
          {
            ...bud,
            length: length + ink.pixel,
            points: NEARLY_CERTAIN,
            isSlight: true,
          },
        ];
      }
    }
    return [];
  });
}

/**
 * Follows good walls into what has no two long edges to be found by: the nibs at a closet's doors,
 * a pier between windows, a filled wall with hatch against it.
 */
export function* findBranches(ink: Ink, walls: readonly Wall[]): Work<Wall[]> {
  const certain = walls.filter(({ points }) => points >= CERTAIN);
  const near = indexStrips(certain);
  const isUsual = ({ thickness }: Wall) =>
    totalLength(
      certain.filter(wall => Math.abs(wall.thickness / thickness - 1) < 0.15),
    ) >
    COMMON / 2;
  const mostAreFilled = areFilled(certain);
  const branches: Wall[] = [];
  const isNew = (branch: Wall) => {
    const known = [...near(branch, 0, branch.thickness), ...branches];
    const tip = spotOn(branch, branch.length - 0.02, branch.thickness / 2);
    return [middleOf(branch), tip].some(
      spot => !known.some(wall => holds(wall, spot, 0.02)),
    );
  };

  const trunks = walls.filter(
    ({ points, isSlight }) => points >= PROBABLE && !isSlight,
  );
  for (const wall of trunks) {
    const tone = median(
      [0.1, 0.3, 0.5, 0.7, 0.9].map(share =>
        ink.beside(wall, share * wall.length, wall.thickness / 2),
      ),
    );
    const isFilled =
      wall.body === 'solid' && wall.points >= 5 && tone > PALEST_FILL;
    for (const side of [wall, flipped(wall)]) {
      const face = lengthened(side, SIZES.thickestPartition + 0.1);
      const found = isFilled
        ? filledBranches(ink, wall, face, tone)
        : wall.pen > 0 && (wall.body === 'solid' || !mostAreFilled)
          ? outlinedNibs(ink, wall, face)
          : [];
      if (isFilled) {
        const onward = { ...side, ...spotOn(side, side.length) };
        found.push(...piersAlong(ink, onward, tone));
      }
      for (const branch of found) {
        if (
          branch.length >= SHORTEST_NIB &&
          branch.thickness > SIZES.thinnestWall &&
          ((isFilled &&
            branch.length > SIZES.shortestWall &&
            branch.thickness > 0.08 &&
            branch.thickness < SIZES.thickestWall) ||
            isUsual(branch)) &&
          isNew(branch)
        ) {
          branches.push(branch);
          if (isFilled) {
            trunks.push(branch);
          }
        }
      }
      yield;
    }
  }
  return branches;
}
