import type { SheetScale } from '../../../../shared/domain/entities';
import {
  boxAround,
  type Segment,
} from '../../../../shared/domain/geometry/points';
import { STANDARD_SCALES } from '../../../../shared/domain/scales';
import {
  fromBase,
  unitOf,
  type TapeUnit,
} from '../../../../shared/domain/units/units';
import type { SheetSize } from '../Lettering';
import type { Work } from '../Work';
import {
  differentLengths,
  findAgreements,
  type Agreement,
  type Measured,
} from './agreements';
import { mismatch, PAPER_METRES_PER_PX, WRONG } from './paper';
import type { StatedScale } from './scaleNotes';
import { settleUnit } from './settleUnit';

export interface ScaleOffer {
  /** As a drawing would print it. */
  readonly name: string;
  readonly scale: SheetScale;
  readonly source: 'file' | 'note' | 'dimensions';
  /** The longest printed dimension that agrees with it, and how many more do. */
  readonly dimension: { text: string; line: Segment; others: number } | null;
  /** Dimensions agree with it, and their unit is not a guess. */
  readonly isChecked: boolean;
  /** What bare numbers were taken to be in, where nothing on the sheet says. */
  readonly guessedUnit: TapeUnit | null;
}

export interface ScaleReading {
  /** The likeliest first. More than one is a choice for the user. */
  readonly offers: readonly ScaleOffer[];
  /** The name of a scale that the sheet states and its dimensions contradict. */
  readonly contradicted: string | null;
}

type Ratio = Pick<StatedScale, 'ratio' | 'unit'>;

/** Dimensions this near a stated or standard scale are that scale. */
const SAME = 0.004;

/** Dimensions check a scale only if together they are long enough to fix it this closely. */
const PRECISION = 0.006;
/** A view smaller than this share of the sheet is a detail, and not what the sheet is for. */
const DETAIL = 0.3;

const standardNear = ({ ratio, unit }: Ratio, within: number) =>
  STANDARD_SCALES.find(
    scale =>
      (scale.family === 'Metric') === (unit === 'm') &&
      mismatch(scale.ratio, ratio) < within,
  );

function nameOf(scale: Ratio): string {
  const rounded = (value: number) => Number(value.toPrecision(4));
  return (
    standardNear(scale, 1e-4)?.name ??
    (scale.unit === 'm'
      ? `1:${rounded(scale.ratio)}`
      : `1" = ${rounded(scale.ratio / 12)}'`)
  );
}

const offerOf = (scale: Ratio, source: ScaleOffer['source']): ScaleOffer => ({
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

/** Enough to be no accident. A stated scale needs less, and so does one that most dimensions give. */
function isSound(
  { witnesses }: Agreement,
  isStated: boolean,
  shareOfSheet: number,
): boolean {
  const ticked = witnesses.filter(({ hasEnds }) => hasEnds);
  const support = Math.max(
    differentLengths(ticked),
    Math.floor(differentLengths(witnesses) / 2),
  );
  const needed = Math.max(
    (shareOfSheet > 0.5 ? 2 : 4) / (isStated ? 2 : 1),
    witnesses.every(w => w.printed.isBare) ? 2 : 1,
  );
  const error = 1 / Math.hypot(...witnesses.map(w => 1 / w.error));
  return error < PRECISION && support >= needed;
}

/** Weighs what a sheet states against what its dimensions measure. */
export function* offerScales(given: {
  stated: readonly StatedScale[];
  measured: readonly Measured[];
  sheet: SheetSize;
}): Work<ScaleReading> {
  const { stated, sheet } = given;
  const agreements = yield* findAgreements(given.measured);
  const ticked = ({ witnesses }: Agreement) =>
    witnesses.filter(({ hasEnds }) => hasEnds).length;
  const allTicked = agreements.reduce((sum, one) => sum + ticked(one), 0);

  const proven = agreements.flatMap(agreement => {
    const { witnesses } = agreement;
    const readings = settleUnit(agreement, agreements, stated);
    const view = boxAround(witnesses.flatMap(({ line }) => line));
    return readings.flatMap(({ ratio, unit: printedUnit }) => {
      const unit: Ratio['unit'] =
        unitOf(printedUnit).system === 'imperial' ? 'ft' : 'm';
      const note = stated.find(other => mismatch(other.ratio, ratio) < SAME);
      if (
        !isSound(agreement, note !== undefined, ticked(agreement) / allTicked)
      ) {
        return [];
      }
      const exact = (note ?? standardNear({ ratio, unit }, SAME / 2))?.ratio;
      const [{ printed, line }] = witnesses;
      const offer = {
        ...offerOf({ ratio: exact ?? ratio, unit }, 'dimensions'),
        dimension: { text: printed.text, line, others: witnesses.length - 1 },
        isChecked: readings.length === 1,
        guessedUnit: readings.length === 1 ? null : printedUnit,
      };
      const extent = Math.max(
        view.width / sheet.widthPx,
        view.height / sheet.heightPx,
      );
      return { ratio, offer, isDetail: extent < DETAIL };
    });
  });

  const repeats = (scale: Ratio) =>
    stated.filter(other => mismatch(other.ratio, scale.ratio) < WRONG).length;
  const claimed = stated
    .flatMap(({ source, ...scale }) =>
      source === 'ratio' ? [] : { ...scale, offer: offerOf(scale, source) },
    )
    .sort((a, b) => repeats(b) - repeats(a));
  const [main] = proven;
  const isContradicted =
    main !== undefined &&
    claimed.length > 0 &&
    !claimed.some(c => proven.some(p => mismatch(c.ratio, p.ratio) < WRONG));
  // A plan with no dimensions of its own comes before a dimensioned detail beside it.
  const plans = proven.every(({ isDetail }) => isDetail)
    ? claimed.filter(c => proven.every(p => c.ratio > 3 * p.ratio))
    : [];
  const isOverruled = isContradicted && plans.length === 0;
  const offers = [...plans, ...proven, ...(isOverruled ? [] : claimed)].filter(
    (one, i, all) =>
      all.findIndex(o => mismatch(o.ratio, one.ratio) < 3 * WRONG) === i,
  );
  return {
    offers: offers.map(({ offer }) => offer),
    contradicted: isOverruled ? claimed[0].offer.name : null,
  };
}
