import type { ConversionStep, Overrides } from '../entities';
import type { Notation } from '../numbers/Notation';
import {
  amountIn,
  fromBase,
  unitInSystem,
  unitOf,
  type Amount,
  type UnitSystem,
} from '../units/units';
import { pitchFactor } from './convert';
import { sizeOnce, type Line, type Stage } from './Line';

const OTHER_TAPE_UNIT: Record<string, string> = {
  ft: 'm',
  in: 'mm',
  m: 'ft',
  cm: 'in',
  mm: 'in',
};

/** A size in the project's system, whichever it was typed in. */
export function amountInSystem(amount: Amount, system: UnitSystem): Amount {
  const isOwn = (unitOf(amount.unit).system ?? system) === system;
  const unit = isOwn
    ? amount.unit
    : (OTHER_TAPE_UNIT[amount.unit] ?? unitInSystem(amount.unit, system));
  return { value: amountIn(amount, unit), unit };
}

/** What a step does, as the working shows it: "× 8 ft × 2 sides". */
export function describeStep(
  step: ConversionStep,
  before: Stage,
  after: Stage,
  system: UnitSystem,
  notation: Notation,
): string {
  const size = (amount: Amount) =>
    notation.amount(amountInSystem(amount, system));
  /** The step's own figure, or each figure that measurements override it with. */
  const used = <K extends keyof Overrides>(
    key: K,
    usual: NonNullable<Overrides[K]>,
    show: (value: NonNullable<Overrides[K]>) => string,
  ) => {
    const values = new Set(
      before.pieces.map(piece => piece.overrides[key] ?? usual),
    );
    return [...new Set([...values].map(show))].join(' or ') || show(usual);
  };
  const number = (value: number) => notation.number(value);
  const { dimension } = unitOf(before.unit);
  const runs = before.pieces.reduce(
    (total, piece) => total + (piece.size > 0 ? piece.repeats : 0),
    0,
  );

  switch (step.type) {
    case 'height': {
      const openings = before.pieces.some(
        piece => piece.measurement.openings.length > 0,
      )
        ? ' less openings'
        : '';
      return `× ${used('height', step.height, size)}${openings}${step.sides === 1 ? '' : ` × ${number(step.sides)} sides`}`;
    }
    case 'depth':
      return `× ${used('depth', step.depth, size)}`;
    case 'section':
      return `× ${size(step.width)} × ${used('depth', step.depth, size)}`;
    case 'pitch':
      return `× ${used('rise', step.rise, rise => `${notation.number(pitchFactor(rise, step.along), 3, 3)} (${notation.pitch(rise, system)}${step.along === 'hip' ? ' hip' : ''})`)}`;
    case 'drops': {
      const drops = `${used('dropCount', step.count, number)} × ${used('drop', step.length, size)}`;
      return dimension === 'count'
        ? `× ${drops}`
        : `+ ${drops}${runs > 1 ? ` on each of ${number(runs)} runs` : ''}`;
    }
    case 'spacing':
      return dimension === 'area'
        ? `÷ ${size(step.spacing)}`
        : `at ${size(step.spacing)}${step.plusOne ? ', plus 1 a run' : ''}`;
    case 'roll':
      return `in strips ${size(step.width)} wide`;
    case 'duct':
      return `× girth of ${size(step.width)}${step.height ? ` × ${size(step.height)}` : ' round'}`;
    case 'openings':
      return `− ${notation.quantity(fromBase(before.total - after.total, before.unit), before.unit)} of openings`;
    case 'extra': {
      const repeats = before.total / sizeOnce(before);
      return `+ ${size(step.amount)}${repeats > 1 ? ` × ${number(repeats)}` : ''}`;
    }
    case 'times':
      return `× ${number(step.factor)} ${step.label}`.trim();
    case 'rate': {
      const rate =
        amountIn(step.gives, after.unit) /
        amountIn({ value: 1, unit: step.per }, before.unit);
      return `× ${notation.amount({ value: rate, unit: after.unit })} per ${before.unit}`;
    }
    case 'coverage':
      return `÷ ${number(amountIn(step.covers, before.unit))}`;
  }
}

/** One line that shows how a quantity came about: "135.00 LF × 8 ft = 1,080.00 SF; ÷ 32 = 33.75, so 34 sheets". */
export function workingOf(
  line: Line,
  system: UnitSystem,
  notation: Notation,
): string {
  const { item, source } = line;
  const inUnit = (base: number, unit: string): Amount => ({
    value: fromBase(base, unit),
    unit,
  });
  const show = ({ value, unit }: Amount) => notation.quantity(value, unit);
  if (source.total === 0) {
    return show(inUnit(0, source.unit));
  }

  const moves: { does: string; gives: Amount }[] = [];
  const once = sizeOnce(source);
  const { doorways = 0 } = source;
  if (doorways > 0) {
    moves.push({
      does: `− ${show(inUnit(doorways, source.unit))} of doorways`,
      gives: inUnit(once, source.unit),
    });
  }
  const repeats = [...new Set(source.pieces.map(piece => piece.repeats))];
  if (repeats.some(times => times !== 1)) {
    const factors = repeats
      .filter(times => times !== 1)
      .map(times => `× ${notation.number(times)}`);
    const does =
      repeats.length === 1
        ? `${factors[0]} repeats`
        : `with repeats (part ${factors.join(', part ')})`;
    moves.push({ does, gives: inUnit(source.total, source.unit) });
  }
  line.conversions.forEach((after, i) => {
    const before = line.conversions[i - 1] ?? source;
    if (after.total !== before.total || after.unit !== before.unit) {
      moves.push({
        does: describeStep(after.step, before, after, system, notation),
        gives: inUnit(after.total, after.unit),
      });
    }
  });
  const perUnit = amountIn({ value: 1, unit: item.unit }, line.result.unit);
  if (perUnit !== 1) {
    const does =
      perUnit > 1
        ? `÷ ${notation.number(perUnit)}`
        : `× ${notation.number(1 / perUnit)}`;
    moves.push({ does, gives: { value: line.measured, unit: item.unit } });
  }
  if (item.wastePct > 0) {
    moves.push({
      does: `+ ${notation.percent(item.wastePct, 4)} waste`,
      gives: { value: line.withWaste, unit: item.unit },
    });
  }

  const rounding =
    line.quantity === line.withWaste
      ? ''
      : `, so ${notation.quantity(line.quantity, item.unit)}`;
  const start =
    moves.length > 0
      ? inUnit(once + doorways, source.unit)
      : { value: line.measured, unit: item.unit };
  // "34.00, so 35 sheets" would read as a mistake.
  const unrounded = (value: number) =>
    notation.number(value, 2, value % 1 < 0.005 ? 6 : 2);
  const sums = moves.map(
    ({ does, gives }, i) =>
      `${does} = ${rounding && i === moves.length - 1 ? unrounded(gives.value) : show(gives)}`,
  );
  return `${show(start)} ${sums.join('; ')}`.trim() + rounding;
}

/** The quantity before waste. An item that only measures also says what was traced: "40.00 LF → 320.00 SF". */
export function measuredText(
  { item, measured, source }: Line,
  notation: Notation,
): string {
  const converted = notation.quantity(measured, item.unit);
  const traced =
    item.measureOnly && item.steps.length > 0
      ? notation.quantity(fromBase(source.total, source.unit), source.unit)
      : converted;
  return traced === converted ? converted : `${traced} → ${converted}`;
}
