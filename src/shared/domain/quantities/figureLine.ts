import type { ConversionStep, LineItem } from '../entities';
import { product, roundUp, settle } from '../numbers/decimal';
import { fromBase, unitOf } from '../units/units';
import { convert, unitAfter } from './convert';
import { resized, type Line, type Stage } from './Line';
import { takesStrips } from './rollGoods';
import { sourceOf, type Surroundings } from './source';
import { areStudsShort } from './studs';

export const OPENINGS_TOO_LARGE = 'has openings larger than their wall';

const isSound = (size: number) => size >= 0 && size < 1e18;

/** No quantity is ever negative, infinite or NaN: such a piece counts as nothing, and says why. */
function sound(
  stage: Stage,
  problems: Set<string>,
  step?: ConversionStep,
): Stage {
  const bad = stage.pieces.find(piece => !isSound(piece.size));
  if (!bad) {
    return stage;
  }
  const hasOpenings =
    !step ||
    step.type === 'openings' ||
    (step.type === 'height' && bad.measurement.openings.length > 0);
  problems.add(
    bad.size < 0 && hasOpenings
      ? OPENINGS_TOO_LARGE
      : 'has a conversion that cannot be worked out',
  );
  return resized(stage, stage.unit, piece =>
    isSound(piece.size) ? piece.size : 0,
  );
}

/** The one quantity pipeline: source, conversion, repeats and sum, waste, then rounding up once. */
export function figureLine(item: LineItem, around: Surroundings): Line {
  const problems = new Set<string>();
  const source = sound(sourceOf(item, around, problems), problems);
  const conversions: Line['conversions'][number][] = [];
  let result = source;
  let sides = 1;
  for (const step of item.steps) {
    const next = unitAfter(step, result.unit, around.system);
    if (next === null) {
      break;
    }
    if (step.type === 'roll' && !result.pieces.every(takesStrips)) {
      problems.add('has an area with no outline to lay whole strips in');
    }
    result = sound(convert(result, step, next, sides), problems, step);
    conversions.push({ ...result, step });
    sides = step.type === 'height' ? step.sides : sides;
  }
  if (areStudsShort(item, source, around)) {
    problems.add('has a wall taller than its stud length');
  }

  const unit = unitOf(item.unit);
  if (
    conversions.length < item.steps.length ||
    unit.dimension !== unitOf(result.unit).dimension
  ) {
    problems.add(`has a conversion that does not lead to ${unit.name}`);
    result = resized(result, item.unit, () => 0);
  }

  const measured = fromBase(result.total, item.unit);
  const withWaste = measured * (1 + item.wastePct / 100);
  const quantity = unit.whole ? roundUp(withWaste) : withWaste;
  return {
    item,
    measured: settle(measured),
    withWaste: settle(withWaste),
    quantity: settle(quantity),
    extended:
      item.unitCost === null || item.measureOnly
        ? null
        : product(quantity, item.unitCost),
    problems: [...problems],
    source,
    conversions,
    result,
  };
}
