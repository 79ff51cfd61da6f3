import { lengthParser } from '../../../../shared/domain/numbers/parseLength';
import {
  toBase,
  unitOf,
  type TapeUnit,
  type UnitSystem,
} from '../../../../shared/domain/units/units';
import { centreOf, type Lettering, type SheetSize } from '../Lettering';
import type { Work } from '../Work';

/** One thing that a printed number could mean. */
export interface Reading {
  readonly metres: number;
  readonly unit: TapeUnit;
}

/** Text that could be a dimension. A bare number has a reading for each unit that it could be in. */
export interface PrintedLength extends Lettering {
  readonly readings: readonly Reading[];
  readonly isBare: boolean;
}

const REMARK =
  /^(?:±|\+\/-|\() ?| ?(?:±|\+\/-|\)|\(?(?:typ|clr|clear|v\.?i\.?f|r\.?o|m\.?o|o\.?a|overall)\.?\)?)$/gi;
const WITH_UNIT = /^\d[\d ./,'-]*(?:['"]|mm|cm|m|ft)$/;

const SIGNS_OF: Record<UnitSystem, RegExp> = {
  imperial: /\d ?(?:'|SF\b|ft\b|feet)/i,
  metric: /\d ?(?:mm|cm|m[2²]?)(?!\w)|\b1 ?: ?\d+[05]$|\d,\d\d\b/,
};

/** The system that the sheet's other words are in, or both where they don't say. */
function systemsOf(all: readonly Lettering[]): UnitSystem[] {
  const systems = ['imperial', 'metric'] as const;
  const signs = systems.map(
    system => all.filter(({ text }) => SIGNS_OF[system].test(text)).length,
  );
  return systems.filter((_, i) => 3 * signs[i] >= Math.max(...signs));
}

function bareUnits(text: string): TapeUnit[] {
  if (/^[1-9]\d{2,4}$/.test(text)) {
    return ['mm', 'cm'];
  }
  // 46.040 is the same length as metres and as millimetres with a mark at the thousands.
  if (/^\d{1,3}[.,]\d{3}$/.test(text)) {
    return ['m'];
  }
  if (/^\d{1,3}[.,]\d\d$/.test(text)) {
    return ['m', 'ft'];
  }
  if (/^\d\d? \d{3}$/.test(text)) {
    return ['mm'];
  }
  return /^\d{1,4}[.,]\d$/.test(text) ? ['m', 'cm', 'mm', 'ft'] : [];
}

function readLength(
  run: Lettering,
  systems: readonly UnitSystem[],
): PrintedLength {
  const text = run.text.replace(REMARK, '');
  const isBare = !WITH_UNIT.test(text);
  const mark = text.includes(',') === text.endsWith('mm') ? '.' : ',';
  const units = bareUnits(text).filter(unit =>
    systems.some(system => system === unitOf(unit).system),
  );
  const readings = (isBare ? units : ['m' as const]).flatMap(unit => {
    const length = lengthParser(unit)(text, mark);
    return length.ok
      ? { metres: toBase(length.value), unit: length.value.unit }
      : [];
  });
  return { ...run, text, readings, isBare };
}

const ZONES = 4;

/**
 * The sheet's possible dimensions, in the order worth measuring: each zone of the sheet in turn
 * gives its longest, so that every view is heard from, and a number already taken waits.
 */
export function* findPrintedLengths(
  all: readonly Lettering[],
  { widthPx, heightPx }: SheetSize,
): Work<PrintedLength[]> {
  const systems = systemsOf(all);
  const lengths: PrintedLength[] = [];
  for (const run of all.filter(({ text }) => /^\W{0,4}\d.{2,22}$/.test(text))) {
    yield;
    const length = readLength(run, systems);
    if (length.readings.length > 0) {
      lengths.push(length);
    }
  }
  // Beside feet and inches, bare numbers are rooms and doors.
  const isImperial = lengths.filter(({ text }) => /'.*"/.test(text)).length > 3;
  const taken = new Map<string, number>();
  const take = (key: string) => {
    taken.set(key, (taken.get(key) ?? 0) + 1);
    return taken.get(key) ?? 0;
  };
  return lengths
    .filter(({ isBare }) => !(isBare && isImperial))
    .sort((a, b) => b.readings[0].metres - a.readings[0].metres)
    .map(length => {
      const [x, y] = centreOf(length.box);
      const zone = [x / widthPx, y / heightPx].map(at =>
        Math.floor(at * ZONES),
      );
      const form = length.text.replace(/\d+/g, '0').slice(0, 2);
      const repeats = take(length.text) - 1;
      const turn =
        repeats > 1 ? 3 * repeats : take(`${zone} ${form}`) + repeats;
      return { length, turn };
    })
    .sort((a, b) => a.turn - b.turn)
    .map(({ length }) => length);
}
