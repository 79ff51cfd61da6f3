import type { ConversionStep, StepOf } from '../../../shared/domain/entities';
import {
  BARE_UNITS,
  choiceSlot,
  lengthSlot,
  numberSlot,
  optional,
  parseTally,
  riseSlot,
  wordsSlot,
  type SlotGroup,
} from '../../../shared/domain/forms/slots';
import { parseAboveZero } from '../../../shared/domain/numbers/parseNumber';
import {
  ITEM_UNITS,
  unitOf,
  type Amount,
  type Unit,
  type UnitSystem,
} from '../../../shared/domain/units/units';

type StepType = ConversionStep['type'];

/** A step with some of its sizes still to be typed. */
export type StepDraft = {
  [T in StepType]: Pick<StepOf<T>, 'type'> & Partial<StepOf<T>>;
}[StepType] & {
  /** The unit that a rate with no figure yet gives. */
  readonly givesUnit?: string;
};

const unitChoice = (
  name: string,
  value: string,
  isOffered: (unit: Unit) => boolean,
) =>
  choiceSlot(
    name,
    value,
    [...new Set([...ITEM_UNITS.filter(isOffered), unitOf(value)])].map(
      unit => ({ value: unit.code, label: unit.name }),
    ),
  );

/** An amount of whatever the step takes in: any length, or else a number in one unit. */
function amountOf(
  name: string,
  amount: Amount | undefined,
  from: string,
  system: UnitSystem,
): SlotGroup<Amount> {
  if (unitOf(from).dimension === 'length') {
    const length = lengthSlot(name, amount, BARE_UNITS[system].long);
    return { slots: [length], build: take => take(length) };
  }
  const unit = amount?.unit ?? from;
  const value = numberSlot(name, amount?.value, parseAboveZero, {
    suffix: unitOf(unit).plural ?? unit,
  });
  return { slots: [value], build: take => ({ value: take(value), unit }) };
}

/** The inputs of a step that takes in the unit `from`. */
export function stepForm(
  step: Exclude<StepDraft, { type: 'openings' }>,
  from: string,
  system: UnitSystem,
): SlotGroup<ConversionStep> {
  const { long, short } = BARE_UNITS[system];
  const { dimension } = unitOf(from);
  const inSystem = (unit: Unit) => (unit.system ?? system) === system;
  const { type } = step;
  switch (type) {
    case 'height': {
      const height = lengthSlot('Height', step.height, long);
      const sides = choiceSlot<number>('Sides', step.sides, [
        { value: 1, label: 'One side' },
        { value: 2, label: 'Both sides' },
      ]);
      return {
        slots: [height, sides],
        build: take => ({ type, height: take(height), sides: take(sides) }),
      };
    }
    case 'depth': {
      const depth = lengthSlot('Depth', step.depth, short);
      return { slots: [depth], build: take => ({ type, depth: take(depth) }) };
    }
    case 'section': {
      const width = lengthSlot('Width', step.width, short);
      const depth = lengthSlot('Depth', step.depth, short);
      return {
        slots: [width, depth],
        build: take => ({ type, width: take(width), depth: take(depth) }),
      };
    }
    case 'pitch': {
      const rise = riseSlot(
        system === 'metric' ? 'Angle' : 'Rise',
        step.rise,
        system,
      );
      const along = choiceSlot('Runs along', step.along, [
        { value: 'slope', label: 'Rake or rafter' },
        { value: 'hip', label: 'Hip or valley' },
      ]);
      return {
        slots: dimension === 'length' ? [rise, along] : [rise],
        build: take => ({ type, rise: take(rise), along: take(along) }),
      };
    }
    case 'drops': {
      const length = lengthSlot('Length of each', step.length, long);
      const count = numberSlot('How many', step.count ?? 1, parseTally, {
        suffix: dimension === 'count' ? 'for each marker' : 'on each run',
      });
      return {
        slots: [length, count],
        build: take => ({ type, length: take(length), count: take(count) }),
      };
    }
    case 'spacing': {
      const spacing = lengthSlot('Spacing', step.spacing, short);
      const plusOne = choiceSlot('Each run has one at', step.plusOne, [
        { value: true, label: 'Both ends' },
        { value: false, label: 'One end' },
      ]);
      const studLength =
        step.studLength &&
        lengthSlot('Stud length', step.studLength, long, {
          hint: 'Change the unit cost and name to match.',
        });
      return {
        slots: [
          spacing,
          ...(dimension === 'length' ? [plusOne] : []),
          ...(studLength ? [studLength] : []),
        ],
        build: take => ({
          type,
          spacing: take(spacing),
          plusOne: take(plusOne),
          ...(studLength && { studLength: take(studLength) }),
        }),
      };
    }
    case 'roll': {
      const width = lengthSlot('Roll width', step.width, long);
      const direction = choiceSlot('Strips run', step.direction, [
        { value: 'least', label: 'Least waste' },
        { value: 'long', label: 'Long way' },
        { value: 'short', label: 'Short way' },
      ]);
      return {
        slots: [width, direction],
        build: take => ({
          type,
          width: take(width),
          direction: take(direction),
        }),
      };
    }
    case 'duct': {
      const width = lengthSlot('Width or diameter', step.width, short);
      const height = optional(
        lengthSlot('Height', step.height ?? undefined, short, {
          hint: 'Leave blank for round duct.',
        }),
      );
      return {
        slots: [width, height],
        build: take => ({ type, width: take(width), height: take(height) }),
      };
    }
    case 'extra': {
      const amount = amountOf('Extra', step.amount, from, system);
      return {
        slots: amount.slots,
        build: take => ({ type, amount: amount.build(take) }),
      };
    }
    case 'times': {
      const factor = numberSlot('How many', step.factor, parseAboveZero);
      const label = wordsSlot('Of what', step.label, {
        placeholder: 'coats, layers, conductors',
      });
      return {
        slots: [factor, label],
        build: take => ({ type, factor: take(factor), label: take(label) }),
      };
    }
    case 'rate': {
      const per = step.per ?? from;
      const value = numberSlot('Amount', step.gives?.value, parseAboveZero, {
        suffix: `per ${per}`,
      });
      const unit = unitChoice(
        'Counted in',
        step.gives?.unit ?? step.givesUnit ?? 'EA',
        inSystem,
      );
      return {
        slots: [value, unit],
        build: take => ({
          type,
          gives: { value: take(value), unit: take(unit) },
          per,
        }),
      };
    }
    case 'coverage': {
      const covers = amountOf('One covers', step.covers, from, system);
      const unit = unitChoice(
        'Bought in',
        step.unit ?? 'EA',
        each => inSystem(each) && (each.whole === true || each.code === 'hr'),
      );
      return {
        slots: [...covers.slots, unit],
        build: take => ({ type, covers: covers.build(take), unit: take(unit) }),
      };
    }
  }
}
