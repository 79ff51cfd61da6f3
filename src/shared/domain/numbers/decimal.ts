import Big from 'big.js';

/** Geometry and unit conversion leave noise from about the 15th digit, and no bid needs 14. */
const TRUSTED_DIGITS = 13;

/** The decimal that a computed number stands for: 110.00000000000001 is 110. */
export const exact = (value: number | Big): Big =>
  new Big(value).prec(TRUSTED_DIGITS);

export const settle = (value: number): number =>
  Number(value.toPrecision(TRUSTED_DIGITS));

/** Sums over thousands of shapes are noisier than one product, so this trusts fewer digits. */
export const roundUp = (value: number): number =>
  Math.ceil(Number(value.toPrecision(11)));

/** Half away from zero, as on paper: 1.005 gives 1.01. */
export const roundTo = (value: number, places: number): number =>
  exact(value).round(places).toNumber();

export const product = (a: number, b: number): number =>
  exact(new Big(a).times(b)).toNumber();

export const percentOf = (base: number, pct: number): number =>
  new Big(base).times(pct).times(0.01).toNumber();

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total.plus(value), new Big(0)).toNumber();
