import { boxAround } from '../../../../shared/domain/geometry/points';
import type { SheetSize } from '../Lettering';
import type { Work } from '../Work';
import {
  differentLengths,
  findAgreements,
  type Agreement,
  type Measured,
} from './agreements';
import { mismatch, WRONG } from './paper';
import type { StatedScale } from './scaleNotes';
import {
  offerOf,
  sheetUnitFor,
  standardNear,
  type ScaleOffer,
  type ScaleReading,
} from './ScaleOffer';
import { settleUnit } from './settleUnit';

interface Candidate {
  readonly ratio: number;
  readonly offer: ScaleOffer;
}

interface Dimensioned extends Candidate {
  readonly isSound: boolean;
  /** Sound, and too many or too far apart to have been typed over. */
  readonly isProof: boolean;
  readonly isStandard: boolean;
  readonly isDetail: boolean;
}

/** Dimensions this near a stated or standard scale are that scale. */
const SAME = 0.004;
/** Dimensions give a scale only if together they are long enough to fix it this closely. */
const PRECISION = 0.006;
/** A view smaller than this share of the sheet is a detail, and not what the sheet is for. */
const DETAIL = 0.3;

const tickedIn = ({ witnesses }: Agreement) =>
  witnesses.filter(({ hasEnds }) => hasEnds);

/** Enough to be no accident. A stated scale needs less, and so does one that most dimensions give. */
function isNoAccident(
  agreement: Agreement,
  isStated: boolean,
  isMajority: boolean,
): boolean {
  const { witnesses } = agreement;
  const ticked = tickedIn(agreement);
  const isBare = witnesses.every(({ printed }) => printed.isBare);
  const support = Math.max(
    differentLengths(ticked),
    Math.floor(differentLengths(witnesses) / 2),
    ticked.length > 3 && (isStated || !isBare) ? 2 : 0,
  );
  const needed = (isMajority ? 2 : 4) / (isStated ? 2 : 1);
  return support >= Math.max(needed, isBare ? 2 : 1);
}

function fromDimensions(
  agreements: readonly Agreement[],
  stated: readonly StatedScale[],
  { widthPx, heightPx }: SheetSize,
): Dimensioned[] {
  const allTicked = agreements.flatMap(tickedIn).length;
  return agreements.flatMap(agreement => {
    const { witnesses } = agreement;
    const [{ printed, line }] = witnesses;
    const error = 1 / Math.hypot(...witnesses.map(w => 1 / w.error));
    const isMajority = tickedIn(agreement).length > allTicked / 2;
    const view = boxAround(witnesses.flatMap(w => w.line));
    const isDetail =
      Math.max(view.width / widthPx, view.height / heightPx) < DETAIL;
    const meanings =
      error < PRECISION ? settleUnit(agreement, agreements, stated) : [];
    return meanings.flatMap(({ ratio, unit: printedUnit }) => {
      const unit = sheetUnitFor(printedUnit);
      const note = stated.find(other => mismatch(other.ratio, ratio) < SAME);
      const exact = note ?? standardNear({ ratio, unit }, SAME / 2);
      const isSound = isNoAccident(agreement, note !== undefined, isMajority);
      // The two sides of one small thing may both be round figures that it was not drawn to.
      const isProof =
        isSound && (exact !== undefined || !isDetail || witnesses.length > 2);
      const offer = {
        ...offerOf({ ratio: exact?.ratio ?? ratio, unit }, 'dimensions'),
        dimension: { text: printed.text, line, others: witnesses.length - 1 },
        isChecked: isProof && meanings.length === 1,
        guessedUnit: meanings.length === 1 ? null : printedUnit,
      };
      return isSound || (isMajority && !printed.isBare)
        ? {
            ratio,
            offer,
            isSound,
            isProof,
            isStandard: exact !== undefined,
            isDetail,
          }
        : [];
    });
  });
}

/** Weighs what a sheet states against what its dimensions measure. */
export function* offerScales(given: {
  stated: readonly StatedScale[];
  measured: readonly Measured[];
  sheet: SheetSize;
}): Work<Omit<ScaleReading, 'looksReduced'>> {
  const { stated } = given;
  const agree = (a: { ratio: number }, b: { ratio: number }) =>
    mismatch(a.ratio, b.ratio) < WRONG;
  const repeats = (scale: Candidate) =>
    stated.filter(other => agree(other, scale)).length;
  const claimed = stated
    .flatMap(({ source, ...scale }) =>
      source === 'ratio'
        ? []
        : { ratio: scale.ratio, offer: offerOf(scale, source) },
    )
    .sort((a, b) => repeats(b) - repeats(a));

  const all = fromDimensions(
    yield* findAgreements(given.measured),
    stated,
    given.sheet,
  );
  const sound = all.filter(({ isSound }) => isSound);
  // A lone dimension may have been misread, but hardly so as to give a standard scale.
  const lone = sound.length > 0 ? [] : all;
  const leading = [...sound, ...lone.filter(({ isStandard }) => isStandard)];
  // A plan with no dimensions of its own comes before a dimensioned detail beside it.
  const plans = leading.every(({ isDetail }) => isDetail)
    ? claimed.filter(note =>
        leading.every(({ ratio }) => note.ratio > 3 * ratio),
      )
    : [];
  const isContradicted =
    claimed.length > 0 &&
    plans.length === 0 &&
    !stated.some(note => leading.some(other => agree(note, other)));
  const notes =
    isContradicted && sound.some(({ isProof }) => isProof) ? [] : claimed;
  // Of several views' notes, the dimensions speak against the nearest. Prints are seldom enlarged.
  const away = ({ ratio }: StatedScale) =>
    mismatch(ratio, leading[0].ratio) * (ratio > leading[0].ratio ? 10 : 1);
  const denied =
    isContradicted && stated.reduce((a, b) => (away(b) < away(a) ? b : a));
  return {
    offers: [...plans, ...leading, ...notes, ...lone]
      .filter(
        (one, i, list) =>
          list.findIndex(o => mismatch(o.ratio, one.ratio) < 3 * WRONG) === i,
      )
      .map(({ offer }) => offer),
    contradicted: denied ? offerOf(denied, 'note').name : null,
  };
}
