import { unitOf, type TapeUnit } from '../../../../shared/domain/units/units';
import { median } from '../median';
import { differentLengths, type Agreement } from './agreements';
import { mismatch, WRONG } from './paper';
import type { StatedScale } from './scaleNotes';
import { sheetUnitFor, standardNear } from './ScaleOffer';

/** What agreeing dimensions come to, if their numbers are in this unit. */
interface Meaning {
  readonly unit: TapeUnit;
  readonly ratio: number;
  /** The middling dimension, in metres. */
  readonly usual: number;
}

/** In metres: what a middling dimension of a building mostly is at most, and what it could be. */
const USUAL_LIMIT = 9;
const POSSIBLE = { least: 0.05, most: 30 };
/** A print may be reduced, but hardly to less than a third. */
const MOST_REDUCED = 3;

function meaningsOf({ ratio, witnesses }: Agreement): Meaning[] {
  const [{ printed, metres }] = witnesses;
  const usual = median(witnesses.map(w => w.metres));
  return printed.readings.flatMap(reading => {
    const times = reading.metres / metres;
    return witnesses.every(w =>
      w.printed.readings.some(
        r => mismatch(r.metres, w.metres * times) < WRONG,
      ),
    )
      ? { unit: reading.unit, ratio: ratio * times, usual: usual * times }
      : [];
  });
}

const isMetric = ({ unit }: Meaning) => unitOf(unit).system === 'metric';

const isStandard = ({ ratio, unit }: Meaning) =>
  standardNear({ ratio, unit: sheetUnitFor(unit) }, WRONG / 4) !== undefined;

/**
 * Bare numbers agree as well in centimetres as in millimetres. This gives one meaning where the
 * sheet settles which, and all that are left where it does not.
 */
export function settleUnit(
  agreement: Agreement,
  all: readonly Agreement[],
  stated: readonly StatedScale[],
): Meaning[] {
  const isStated = ({ ratio }: Meaning) =>
    stated.some(note => mismatch(note.ratio, ratio) < WRONG);
  const isReduction = ({ ratio }: Meaning) =>
    stated.some(
      note => ratio > 0.95 * note.ratio && ratio < MOST_REDUCED * note.ratio,
    );
  // Every view of a sheet is in one unit, so the best supported view that fits a note speaks for all.
  const sheetUnit = all
    .filter(({ witnesses }) => differentLengths(witnesses) > 1)
    .map(view => meaningsOf(view).filter(isStated))
    .find(fitting => fitting.length === 1)?.[0].unit;
  const meanings = meaningsOf(agreement);
  const tests: ((meaning: Meaning, i: number, left: Meaning[]) => boolean)[] = [
    ({ unit }) => unit === sheetUnit,
    isStated,
    one => meanings.some(o => isStandard(o) && isMetric(o) === isMetric(one)),
    ({ usual }, _, left) =>
      !left.every(isMetric) ||
      (usual > POSSIBLE.least && usual < POSSIBLE.most),
    one => isReduction(one) && (one.unit === 'mm' || one.usual < USUAL_LIMIT),
  ];
  return tests.reduce(
    (left, test) => (left.some(test) ? left.filter(test) : left),
    meanings,
  );
}
