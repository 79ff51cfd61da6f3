export type UnitSystem = 'imperial' | 'metric';

/** A number with the unit it was given in. */
export interface Amount {
  readonly value: number;
  readonly unit: string;
}

export type Dimension = 'length' | 'area' | 'volume' | 'weight' | 'count';

export interface Unit {
  readonly code: string;
  readonly name: string;
  readonly dimension: Dimension;
  /** In metres, square metres, cubic metres, kilograms or ones. */
  readonly size: number;
  readonly system?: UnitSystem;
  /** Bought whole, so an item's quantity rounds up. */
  readonly whole?: boolean;
  readonly plural?: string;
}

const FOOT = 0.3048;
export const INCH = 0.0254;
const POUND = 0.45359237;

const measure =
  (system: UnitSystem) =>
  (code: string, name: string, dimension: Dimension, size: number): Unit => ({
    code,
    name,
    dimension,
    size,
    system,
  });
const imperial = measure('imperial');
const metric = measure('metric');
const ones = (code: string, name: string, more?: Partial<Unit>): Unit => ({
  code,
  name,
  dimension: 'count',
  size: 1,
  ...more,
});
const pack = (code: string, plural = `${code}s`) =>
  ones(code, plural, { whole: true, plural });

export const PACK_UNITS: readonly Unit[] = [
  pack('sheet'),
  pack('stick'),
  pack('carton'),
  pack('bundle'),
  pack('roll'),
  pack('bag'),
  pack('box', 'boxes'),
  pack('pail'),
];

/** What an item can be priced in. */
export const ITEM_UNITS: readonly Unit[] = [
  imperial('LF', 'linear feet', 'length', FOOT),
  imperial('SF', 'square feet', 'area', FOOT ** 2),
  imperial('SY', 'square yards', 'area', 9 * FOOT ** 2),
  imperial('SQ', 'roofing squares', 'area', 100 * FOOT ** 2),
  imperial('CY', 'cubic yards', 'volume', 27 * FOOT ** 3),
  imperial('CF', 'cubic feet', 'volume', FOOT ** 3),
  { ...imperial('gal', 'gallons', 'volume', 231 * INCH ** 3), whole: true },
  imperial('lb', 'pounds', 'weight', POUND),
  { ...imperial('ton', 'tons', 'weight', 2000 * POUND), plural: 'tons' },
  metric('m', 'metres', 'length', 1),
  metric('m²', 'square metres', 'area', 1),
  metric('m³', 'cubic metres', 'volume', 1),
  { ...metric('L', 'litres', 'volume', 0.001), whole: true },
  metric('kg', 'kilograms', 'weight', 1),
  metric('t', 'tonnes', 'weight', 1000),
  ones('EA', 'each', { whole: true }),
  ones('hr', 'hours'),
  ones('day', 'days', { plural: 'days' }),
  ones('week', 'weeks', { plural: 'weeks' }),
  ones('LS', 'lump sum'),
  ...PACK_UNITS,
];

/** What a tape or a printed dimension reads in. */
export const TAPE_UNITS = ['ft', 'in', 'm', 'cm', 'mm'] as const;
export type TapeUnit = (typeof TAPE_UNITS)[number];

const BY_CODE = new Map(
  [
    ...ITEM_UNITS,
    imperial('ft', 'feet', 'length', FOOT),
    imperial('in', 'inches', 'length', INCH),
    metric('cm', 'centimetres', 'length', 0.01),
    metric('mm', 'millimetres', 'length', 0.001),
  ].map(unit => [unit.code, unit]),
);

export const isKnownUnit = (code: string): boolean => BY_CODE.has(code);

/** A label that we don't know counts in ones. */
export const unitOf = (code: string): Unit =>
  BY_CODE.get(code) ?? ones(code, code);

export const toBase = ({ value, unit }: Amount): number =>
  value * unitOf(unit).size;

export const fromBase = (base: number, unit: string): number =>
  base / unitOf(unit).size;

export const amountIn = (amount: Amount, unit: string): number =>
  amount.unit === unit ? amount.value : fromBase(toBase(amount), unit);

/** The angle of a roof that rises so much in 12. */
export const degreesOf = (rise: number): number =>
  (Math.atan(rise / 12) * 180) / Math.PI;

const PLAIN_UNITS: Record<UnitSystem, Record<Dimension, string>> = {
  imperial: {
    length: 'LF',
    area: 'SF',
    volume: 'CY',
    weight: 'lb',
    count: 'EA',
  },
  metric: { length: 'm', area: 'm²', volume: 'm³', weight: 'kg', count: 'EA' },
};

export const plainUnit = (dimension: Dimension, system: UnitSystem): string =>
  PLAIN_UNITS[system][dimension];

/** The unit's counterpart in a system. What is bought whole stays, or its rounding would move the bid. */
export function unitInSystem(code: string, system: UnitSystem): string {
  const unit = unitOf(code);
  return unit.whole || (unit.system ?? system) === system
    ? code
    : plainUnit(unit.dimension, system);
}
