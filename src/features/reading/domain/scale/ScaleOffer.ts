import type { SheetScale } from '../../../../shared/domain/entities';
import type { Segment } from '../../../../shared/domain/geometry/points';
import {
  PAPER_METRES_PER_PX,
  STANDARD_SCALES,
} from '../../../../shared/domain/scales';
import {
  fromBase,
  unitOf,
  type TapeUnit,
} from '../../../../shared/domain/units/units';
import { mismatch } from './paper';

export interface ScaleOffer {
  /** As a drawing would print it. */
  readonly name: string;
  readonly scale: SheetScale;
  readonly source: 'file' | 'note' | 'dimensions';
  /** The longest printed dimension that agrees with it, and how many more do. */
  readonly dimension: { text: string; line: Segment; others: number } | null;
  /** Enough dimensions agree with it, and their unit is not a guess. */
  readonly isChecked: boolean;
  /** What bare numbers were taken to be in, where nothing on the sheet says. */
  readonly guessedUnit: TapeUnit | null;
}

export interface ScaleReading {
  /** The likeliest first. More than one is a choice for the user. */
  readonly offers: readonly ScaleOffer[];
  /** The name of a scale that the sheet states and its dimensions contradict. */
  readonly contradicted: string | null;
  /** Its lettering is smaller than anyone draws it, so a note is probably wrong for this print. */
  readonly looksReduced: boolean;
}

export interface Ratio {
  /** Real size over size on paper. */
  readonly ratio: number;
  readonly unit: 'ft' | 'm';
}

export const sheetUnitFor = (unit: string): Ratio['unit'] =>
  unitOf(unit).system === 'imperial' ? 'ft' : 'm';

export const standardNear = ({ ratio, unit }: Ratio, within: number) =>
  STANDARD_SCALES.find(
    scale =>
      (scale.family === 'Metric') === (unit === 'm') &&
      mismatch(scale.ratio, ratio) < within,
  );

function nameOf(scale: Ratio): string {
  const rounded = (value: number) =>
    Number(value.toPrecision(value < 100 ? 3 : 4));
  return (
    standardNear(scale, 1e-4)?.name ??
    (scale.unit === 'm'
      ? `1:${rounded(scale.ratio)}`
      : `1" = ${rounded(scale.ratio / 12)}'`)
  );
}

export const offerOf = (
  scale: Ratio,
  source: ScaleOffer['source'],
): ScaleOffer => ({
  name: nameOf(scale),
  scale: {
    scaleUnit: scale.unit,
    scaleUnitsPerPx: fromBase(scale.ratio * PAPER_METRES_PER_PX, scale.unit),
  },
  source,
  dimension: null,
  isChecked: false,
  guessedUnit: null,
});
