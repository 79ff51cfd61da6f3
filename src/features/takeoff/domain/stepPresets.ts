import { unitOf, type UnitSystem } from '../../../shared/domain/units/units';
import type { StepDraft } from './stepForms';

type Preset = readonly [label: string, step: StepDraft];

const pack = (
  label: string,
  unit: string,
  value: number,
  per: string,
): Preset => [label, { type: 'coverage', unit, covers: { value, unit: per } }];
const spacing = (value: number, unit: string): Preset => [
  `${value} ${unit}`,
  { type: 'spacing', spacing: { value, unit } },
];
const gauge = (
  label: string,
  value: number,
  unit: string,
  per: string,
): Preset => [label, { type: 'rate', gives: { value, unit }, per }];

const PRESETS: Record<UnitSystem, readonly Preset[]> = {
  imperial: [
    pack('4 × 8 sheet', 'sheet', 32, 'SF'),
    pack('4 × 12 sheet', 'sheet', 48, 'SF'),
    pack('Gallon of paint', 'gal', 350, 'SF'),
    pack('Shingle bundle', 'bundle', 100 / 3, 'SF'),
    pack('10 ft stick', 'stick', 10, 'ft'),
    pack('16 ft stick', 'stick', 16, 'ft'),
    pack('250 ft roll', 'roll', 250, 'ft'),
    pack('80 lb concrete bag', 'bag', 0.6, 'CF'),
    ...[12, 16, 24].map(value => spacing(value, 'in')),
    gauge('26 gauge', 0.906, 'lb', 'SF'),
    gauge('24 gauge', 1.156, 'lb', 'SF'),
    gauge('22 gauge', 1.406, 'lb', 'SF'),
  ],
  metric: [
    pack('1200 × 2400 sheet', 'sheet', 2.88, 'm²'),
    pack('1200 × 3000 sheet', 'sheet', 3.6, 'm²'),
    pack('Litre of paint', 'L', 9, 'm²'),
    pack('3 m stick', 'stick', 3, 'm'),
    pack('6 m stick', 'stick', 6, 'm'),
    pack('100 m roll', 'roll', 100, 'm'),
    ...[300, 400, 600].map(value => spacing(value, 'mm')),
    gauge('0.6 mm steel', 4.71, 'kg', 'm²'),
    gauge('0.8 mm steel', 6.28, 'kg', 'm²'),
    gauge('1.0 mm steel', 7.85, 'kg', 'm²'),
  ],
};

/** Common sizes that fill a step's form in one tap. */
export function stepPresets(
  step: StepDraft,
  from: string,
  system: UnitSystem,
): Preset[] {
  const is = (dimension: string, unit = '') =>
    unitOf(unit).dimension === dimension;
  const { dimension } = unitOf(from);
  return PRESETS[system].filter(
    ([, preset]) =>
      preset.type === step.type &&
      (preset.type !== 'coverage' || is(dimension, preset.covers?.unit)) &&
      (step.type !== 'rate' ||
        (dimension === 'area' &&
          is('weight', step.gives?.unit ?? step.givesUnit))),
  );
}
