import { PACK_UNITS } from '../../../../shared/domain/units/units';

const SPELLINGS: Record<string, string> = {
  ...Object.fromEntries(PACK_UNITS.map(({ code, name }) => [code, name])),
  LF: 'ft foot feet lft lnft linft linearft linearfoot linearfeet linealft linealfoot linealfeet rft',
  SF: 'sqft ft2 sft sqfoot sqfeet squareft squarefoot squarefeet',
  SY: 'sqyd yd2 squareyard squareyards',
  SQ: 'sqs square squares',
  CY: 'cuyd yd3 cubicyard cubicyards',
  CF: 'cuft ft3 cubicfoot cubicfeet',
  gal: 'gals gallon gallons',
  lb: 'lbs pound pounds',
  ton: 'tn tons',
  m: 'mtr mtrs metre metres meter meters lm linm rm rmt lfm',
  'm²': 'm2 sm sqm qm sqmtr sqmetre sqmeter squaremetre squaremetres squaremeter squaremeters',
  'm³': 'm3 cum cbm cubicmetre cubicmetres cubicmeter cubicmeters',
  L: 'ltr litre litres liter liters',
  kg: 'kgs kilo kilogram kilograms',
  t: 'tonne tonnes',
  mm: '',
  cm: '',
  in: 'inch inches',
  EA: 'e each no nos nr pc pcs pce piece pieces unit units stk stück',
  hr: 'h hrs hour hours',
  day: 'days',
  week: 'wk weeks',
  LS: 'lumpsum',
  sheet: 'sheets sht sh',
  carton: 'cartons ctn',
  bundle: 'bundles bdl bndl',
  roll: 'rolls rl',
  bag: 'bags bg',
  box: 'boxes bx',
};

const squeezed = (label: string) =>
  label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.^-]/g, '');

const BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([code, others]) =>
    `${squeezed(code)} ${others}`
      .trim()
      .split(' ')
      .map(spelling => [spelling, code] as const),
  ),
);

/** A price is for `count` of `unit`. A bare C or 100 names no unit. */
interface PricedPer {
  readonly count: number;
  readonly unit: string | null;
}

const IN_BULK = new Map<string, PricedPer>([
  ['e', { count: 1, unit: null }],
  ['c', { count: 100, unit: null }],
  ['hundred', { count: 100, unit: null }],
  ['thousand', { count: 1000, unit: null }],
  ['clf', { count: 100, unit: 'LF' }],
  ['csf', { count: 100, unit: 'SF' }],
  ['mlf', { count: 1000, unit: 'LF' }],
  ['mft', { count: 1000, unit: 'LF' }],
  ['msf', { count: 1000, unit: 'SF' }],
  ['msqft', { count: 1000, unit: 'SF' }],
  ['mbf', { count: 1000, unit: 'BF' }],
]);

export type MeaningOfM = 'metre' | 'thousand';

export const withoutPer = (label: string): string =>
  label.replace(/^(?:per\b|[$€£]? ?\/) ?/i, '');

export const isUnitLabel = (label: string): boolean => {
  const spelling = squeezed(withoutPer(label));
  return BY_SPELLING.has(spelling) || IN_BULK.has(spelling);
};

/** A label that is not understood is kept as the unit. */
export function readUnit(written: string, m: MeaningOfM): PricedPer {
  const label = withoutPer(written);
  const spelling = squeezed(label);
  if (spelling === 'm' && m === 'thousand') {
    return { count: 1000, unit: null };
  }
  const [, figure, rest] = /^(1,?0*)(\D.*)?$/.exec(spelling) ?? [];
  const count = Number(figure?.replace(',', ''));
  // "10 ft" is a length of pipe, where "100 ft" is a way to quote wire.
  if (figure && (!rest || (count !== 10 && BY_SPELLING.has(rest)))) {
    return { count, unit: BY_SPELLING.get(rest) ?? null };
  }
  return (
    IN_BULK.get(spelling) ??
    (/^[1-9]\d*$/.test(label)
      ? { count: Number(label), unit: null }
      : {
          count: 1,
          unit: spelling ? (BY_SPELLING.get(spelling) ?? label) : null,
        })
  );
}
