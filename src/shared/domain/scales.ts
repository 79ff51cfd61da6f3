import { PX_PER_POINT, type Sheet, type SheetScale } from './entities';
import { metresPerPx } from './quantities/measure';
import { fromBase, INCH } from './units/units';

/** A scale as a drawing prints it. */
export interface StandardScale {
  readonly name: string;
  readonly family: 'Architectural' | 'Engineering' | 'Metric';
  /** Real size over size on paper: 48 for 1/4" = 1'-0". */
  readonly ratio: number;
}

const TO_THE_FOOT = [
  ['1/32', 384],
  ['1/16', 192],
  ['3/32', 128],
  ['1/8', 96],
  ['3/16', 64],
  ['1/4', 48],
  ['3/8', 32],
  ['1/2', 24],
  ['3/4', 16],
  ['1', 12],
  ['1 1/2', 8],
  ['3', 4],
] as const;

export const STANDARD_SCALES: readonly StandardScale[] = [
  ...TO_THE_FOOT.map(([inches, ratio]) => ({
    name: `${inches}" = 1'-0"`,
    family: 'Architectural' as const,
    ratio,
  })),
  ...[10, 20, 30, 40, 50, 60, 100, 200].map(feet => ({
    name: `1" = ${feet}'`,
    family: 'Engineering' as const,
    ratio: 12 * feet,
  })),
  ...[5, 10, 20, 25, 50, 75, 100, 125, 200, 250, 500, 1000, 1250].map(
    ratio => ({ name: `1:${ratio}`, family: 'Metric' as const, ratio }),
  ),
];

export const PAPER_METRES_PER_PX = INCH / 72 / PX_PER_POINT;

/** The scale of a PDF sheet that is printed at its true size. */
export function scaleAt({ ratio, family }: StandardScale): SheetScale {
  const scaleUnit = family === 'Metric' ? 'm' : 'ft';
  return {
    scaleUnit,
    scaleUnitsPerPx: fromBase(ratio * PAPER_METRES_PER_PX, scaleUnit),
  };
}

/** What a sheet's badge says: `1/4" = 1'-0"` within 1% of that, else "Scale set" or "No scale". */
export function scaleName(
  sheet: SheetScale & Pick<Sheet, 'sourceType'>,
): string {
  const ratio = metresPerPx(sheet) / PAPER_METRES_PER_PX;
  const standard = STANDARD_SCALES.find(
    scale =>
      (scale.family === 'Metric') === (sheet.scaleUnit === 'm') &&
      Math.abs(ratio / scale.ratio - 1) <= 0.01,
  );
  if (ratio === 0) {
    return 'No scale';
  }
  return standard && sheet.sourceType === 'pdf' ? standard.name : 'Scale set';
}
