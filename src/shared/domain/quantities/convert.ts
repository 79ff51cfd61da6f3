import type { ConversionStep, Opening, StepOf } from '../entities';
import { roundUp } from '../numbers/decimal';
import {
  INCH,
  plainUnit,
  toBase,
  unitInSystem,
  unitOf,
  type Dimension,
  type UnitSystem,
} from '../units/units';
import { resized, sizeOnce, type Piece, type Stage } from './Line';
import { rollArea } from './rollGoods';

type SizedStep = Exclude<
  ConversionStep['type'],
  'extra' | 'times' | 'rate' | 'coverage'
>;

const LEADS: Record<SizedStep, Partial<Record<Dimension, Dimension>>> = {
  height: { length: 'area' },
  depth: { area: 'volume' },
  section: { length: 'volume' },
  pitch: { length: 'length', area: 'area' },
  drops: { length: 'length', count: 'length' },
  spacing: { length: 'count', area: 'length' },
  roll: { area: 'area' },
  duct: { length: 'area' },
  openings: { length: 'length', area: 'area' },
};

/** The unit that a step leads to, or null when it cannot take this one. */
export function unitAfter(
  step: ConversionStep,
  unit: string,
  system: UnitSystem,
): string | null {
  const { dimension } = unitOf(unit);
  const takes = (other: string) => unitOf(other).dimension === dimension;
  switch (step.type) {
    case 'times':
      return unit;
    case 'extra':
      return takes(step.amount.unit) ? unit : null;
    case 'rate':
      return takes(step.per) ? unitInSystem(step.gives.unit, system) : null;
    case 'coverage':
      return takes(step.covers.unit) ? step.unit : null;
    default: {
      const next = LEADS[step.type][dimension];
      return next ? plainUnit(next, system) : null;
    }
  }
}

export const pitchFactor = (
  rise: number,
  along: StepOf<'pitch'>['along'],
): number => Math.sqrt(1 + (rise / 12) ** 2 / (along === 'hip' ? 2 : 1));

const openingsArea = (openings: readonly Opening[], wallHeight = Infinity) =>
  openings.reduce(
    (total, { count, width, height }) =>
      total + count * toBase(width) * Math.min(toBase(height), wallHeight),
    0,
  );

const doorWidths = (openings: readonly Opening[]) =>
  openings.reduce(
    (total, { type, count, width }) =>
      total + (type === 'door' ? count * toBase(width) : 0),
    0,
  );

/** A difference, with what is only rounding noise taken as nothing. */
export const less = (whole: number, part: number): number =>
  Math.abs(whole - part) <= whole * 1e-9 ? 0 : whole - part;

function convertPiece(
  step: Exclude<ConversionStep, { type: 'openings' | 'extra' }>,
  piece: Piece,
  from: Dimension,
): number {
  const { size, overrides } = piece;
  const { openings } = piece.measurement;
  switch (step.type) {
    case 'height': {
      const height = toBase(overrides.height ?? step.height);
      return less(size * height, openingsArea(openings, height)) * step.sides;
    }
    case 'depth':
      return size * toBase(overrides.depth ?? step.depth);
    case 'section':
      return size * toBase(step.width) * toBase(overrides.depth ?? step.depth);
    case 'pitch':
      return size * pitchFactor(overrides.rise ?? step.rise, step.along);
    case 'drops': {
      const drops =
        (overrides.dropCount ?? step.count) *
        toBase(overrides.drop ?? step.length);
      return from === 'count' ? size * drops : size + drops;
    }
    case 'spacing':
      // An inch over is the tracing hand, not another stud.
      return from === 'area'
        ? size / toBase(step.spacing)
        : Math.max(1, roundUp((size - INCH) / toBase(step.spacing))) +
            Number(step.plusOne);
    case 'roll':
      return rollArea(step, piece);
    case 'duct':
      return (
        size *
        (step.height
          ? 2 * (toBase(step.width) + toBase(step.height))
          : Math.PI * toBase(step.width))
      );
    case 'times':
      return size * step.factor;
    case 'rate':
      return (size / unitOf(step.per).size) * toBase(step.gives);
    case 'coverage':
      return (size / toBase(step.covers)) * unitOf(step.unit).size;
  }
}

/** Takes a stage through one step. `sides` is that of the wall it has become, if any. Sizes may come out below zero. */
export function convert(
  stage: Stage,
  step: ConversionStep,
  unit: string,
  sides: number,
): Stage {
  const { dimension } = unitOf(stage.unit);
  if (step.type !== 'openings' && step.type !== 'extra') {
    return resized(stage, unit, piece =>
      piece.size > 0 ? convertPiece(step, piece, dimension) : 0,
    );
  }
  const once = sizeOnce(stage);
  const total =
    step.type === 'extra'
      ? once + toBase(step.amount)
      : less(
          once,
          dimension === 'area'
            ? openingsArea(step.openings) * sides
            : doorWidths(step.openings),
        );
  // These belong to the item as a whole, so each piece takes its share, which repeats with it.
  return resized(stage, unit, piece =>
    once > 0 ? (piece.size / once) * total : 0,
  );
}
