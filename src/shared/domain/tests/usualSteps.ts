import { ft, inches } from '../../../../test/support/Estimate';
import type { ConversionStep, Opening } from '../entities';

export const high = (feet: number, sides = 1): ConversionStep => ({
  type: 'height',
  height: ft(feet),
  sides,
});
export const pack = (
  unit: string,
  value: number,
  per: string,
): ConversionStep => ({
  type: 'coverage',
  unit,
  covers: { value, unit: per },
});
export const times = (factor: number, label: string): ConversionStep => ({
  type: 'times',
  factor,
  label,
});
export const STUDS = {
  type: 'spacing',
  spacing: inches(16),
  plusOne: true,
} satisfies ConversionStep;
export const SLAB: ConversionStep = { type: 'depth', depth: inches(4) };
export const DOOR: Opening = {
  type: 'door',
  count: 1,
  width: ft(3),
  height: ft(7),
};
export const WINDOWS: Opening = {
  type: 'window',
  count: 2,
  width: ft(3),
  height: ft(5),
};
