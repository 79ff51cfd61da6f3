import {
  across,
  agreement,
  along,
  apart,
  beside,
  endOf,
  spotOn,
  type Line,
  type Spot,
} from '../lines/Line';
import { CERTAIN, type Barrier } from './Barrier';
import type { Gap } from './gaps';
import { SIZES } from './sizes';
import { areParallel, holds, middleOf, runWithin, type Strip } from './Strip';
import type { Swing } from './swings';

/** In metres, with its lines. */
const LEAF_THICKNESS = 0.06;

/** Two leaves on their own tracks, each reaching about halfway from its jamb. A sliding window has a sill along each face too. */
export function hasSlidingDoor(gap: Gap, edges: readonly Line[]): boolean {
  const { length, thickness } = gap;
  const runs = edges
    .filter(edge => runWithin(gap, edge, 0.04) > 0.35 * length)
    .map(edge => beside(gap, edge));
  const hasSill = (face: number) =>
    runs.some(
      ({ from, to, offset }) =>
        to - from > 0.85 * length && Math.abs(offset - face) < 0.025,
    );
  const halves = runs.filter(({ from, to }) => to - from < 0.65 * length);
  const near = halves.filter(({ from }) => from < 0.1 * length);
  const far = halves.filter(({ to }) => to > 0.9 * length);
  const standsOff = (these: typeof runs, those: typeof runs) =>
    these.some(a => those.every(b => Math.abs(a.offset - b.offset) > 0.015));
  return (
    length > 2 * SIZES.narrowestDoor &&
    standsOff(near, far) &&
    standsOff(far, near) &&
    !(hasSill(0) && hasSill(thickness))
  );
}

/** Leaves that stand ajar at its jambs and would fill it: a door, a pair, or folding doors. */
export function hasLeafAjar(
  gap: Gap,
  edges: readonly Line[],
  walls: readonly Barrier[],
): boolean {
  const { length, thickness } = gap;
  if (
    length < SIZES.narrowestPassage ||
    length > 2 * SIZES.widestDoor ||
    thickness > SIZES.thickestPartition
  ) {
    return false;
  }
  const slanted = edges.filter(edge => {
    const slant = Math.abs(agreement(gap, edge));
    if (slant < 0.2 || slant > 0.97) {
      return false;
    }
    const middle = spotOn(edge, edge.length / 2);
    return (
      Math.abs(along(gap, middle) - length / 2) < length / 2 &&
      // The border of a tint has only one side.
      edges.some(
        back =>
          agreement(edge, back) < -0.99 &&
          Math.abs(across(back, middle)) < 0.09,
      ) &&
      !walls.some(wall => wall.points >= CERTAIN && holds(wall, middle, 0.04))
    );
  });
  const offLine = (spot: Spot) => Math.abs(across(gap, spot) - thickness / 2);
  const tipOf = (leaf: Line) =>
    offLine(leaf) > offLine(endOf(leaf)) ? leaf : endOf(leaf);
  return [1, 2, 4].some(count => {
    const leaves = slanted.filter(
      edge =>
        Math.min(offLine(edge), offLine(endOf(edge))) < 0.1 + thickness / 2 &&
        edge.length < SIZES.widestDoor &&
        count * edge.length > 0.73 * length &&
        count * edge.length < 1.13 * length,
    );
    const hung = [0, length]
      .map(far => spotOn(gap, far, thickness / 2))
      .filter(jamb =>
        leaves.some(
          leaf =>
            Math.min(apart(jamb, leaf), apart(jamb, endOf(leaf))) <
            0.12 + thickness / 2,
        ),
      ).length;
    // Between two corners, one fold alone is half of a shower's cross.
    const halves = new Set(
      leaves.map(leaf => along(gap, tipOf(leaf)) > length / 2),
    );
    const folds =
      count === 4 &&
      (gap.resumes || gap.jambs > 0 || halves.size > 1) &&
      leaves.some(leaf =>
        leaves.some(
          next =>
            !areParallel(leaf, next) && apart(tipOf(leaf), tipOf(next)) < 0.08,
        ),
      );
    return (
      hung > 0 &&
      (count === 1
        ? gap.resumes
        : hung > 1 || folds || (gap.resumes && !gap.isChance))
    );
  });
}

/** An open leaf looks like a thin wall, by itself or with the face of the wall that it stands beside. */
export const isLeaf = (
  strip: Strip,
  swings: readonly Swing[],
  walls: readonly Barrier[],
): boolean =>
  swings.some(({ leaf }) => {
    const liesAlong = (margin: number) =>
      strip.length < leaf.length + 0.1 &&
      runWithin(strip, leaf, margin) > 0.85 * strip.length;
    // The wall that a door opens against goes on past its tip.
    const goesOn = (wall: Barrier) =>
      wall.points >= CERTAIN &&
      holds(
        wall,
        spotOn(leaf, leaf.length + 0.2, across(leaf, middleOf(strip))),
      );
    return (
      liesAlong(LEAF_THICKNESS) &&
      (liesAlong(LEAF_THICKNESS / 2) || !walls.some(goesOn))
    );
  });
