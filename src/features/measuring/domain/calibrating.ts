import {
  PX_PER_POINT,
  type Sheet,
  type SheetScale,
} from '../../../shared/domain/entities';
import {
  distance,
  type Segment,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { TapeLength } from '../../../shared/domain/numbers/parseLength';
import { metresPerPx } from '../../../shared/domain/quantities/measure';
import {
  amountIn,
  INCH,
  TAPE_UNITS,
  toBase,
  unitOf,
  type Amount,
} from '../../../shared/domain/units/units';

/** In sheet pixels. */
const SHORTEST_SPAN = 10;
const ADVISED_SPAN = 200;
/** Two readings this close agree. */
const AGREEMENT = 0.01;

interface Span {
  readonly points: readonly SheetPoint[];
  readonly problem: string | null;
}

export const NO_SPAN: Span = { points: [], problem: null };

/** The Calibrate tool: two taps make a span. */
export function spanWith({ points }: Span, at: SheetPoint): Span {
  if (points.length !== 1) {
    return { points: [at], problem: null };
  }
  return distance(points[0], at) < SHORTEST_SPAN
    ? {
        points,
        problem: `Too close. The points must be at least ${SHORTEST_SPAN} px apart.`,
      }
    : { points: [points[0], at], problem: null };
}

export function scaleFrom(span: Segment, known: Amount): SheetScale {
  const scaleUnit = unitOf(known.unit).system === 'imperial' ? 'ft' : 'm';
  return {
    scaleUnit,
    scaleUnitsPerPx: amountIn(known, scaleUnit) / distance(...span),
  };
}

/** For a short span, the share by which one pixel would move every area. Null for one that is long enough. */
export function riskOfSpan(span: Segment): number | null {
  const pixels = distance(...span);
  return Math.round(pixels) < ADVISED_SPAN
    ? (pixels / (pixels - 1)) ** 2 - 1
    : null;
}

/** What a known dimension reads at the sheet's present scale, and the share by which that is out. */
export function checkAgainst(sheet: SheetScale, span: Segment, known: Amount) {
  const metres = distance(...span) * metresPerPx(sheet);
  const outBy = Math.abs(metres / toBase(known) - 1);
  return {
    reads: { value: metres, unit: 'm' },
    outBy,
    agrees: outBy <= AGREEMENT,
  };
}

/** Whether two spans are nearer to right angles than to parallel. */
export function isAcross([a, b]: Segment, [c, d]: Segment): boolean {
  const dot = (b[0] - a[0]) * (d[0] - c[0]) + (b[1] - a[1]) * (d[1] - c[1]);
  return Math.abs(dot) < distance(a, b) * distance(c, d) * Math.SQRT1_2;
}

/** Beyond these a drawing is a map, and more likely millimetres were typed as metres or feet. */
const WIDEST_METRES = 1000;
const SMALLEST_RATIO = 2500;
/** No paper is narrower, so more likely "46.040" had a point between its thousands. */
const NARROWEST_METRES = 0.25;

export interface Doubt {
  /** The same figure, in the unit that was more likely meant. */
  readonly likelier: TapeLength;
  /** How wide the sheet would be, where that is what is hard to believe. */
  readonly metresWide?: number;
}

/** Catches a known distance in the wrong unit. `printed` is the scale that the sheet's own dimensions agree on. */
export function doubtAbout(
  sheet: Sheet,
  span: Segment,
  known: TapeLength,
  printed?: SheetScale,
): Doubt | null {
  const { value } = known;
  const scale = metresPerPx(scaleFrom(span, known));
  const metresWide = scale * Math.max(sheet.widthPx, sheet.heightPx);
  const isSitePlan =
    sheet.sourceType === 'pdf' &&
    (scale * 72 * PX_PER_POINT) / INCH <= SMALLEST_RATIO;
  if (known.unit === 'mm' && metresWide < NARROWEST_METRES) {
    return { metresWide, likelier: { value, unit: 'm' } };
  }
  if (known.unit !== 'mm' && metresWide >= WIDEST_METRES && !isSitePlan) {
    return { metresWide, likelier: { value, unit: 'mm' } };
  }
  const unit =
    printed &&
    TAPE_UNITS.find(
      each => checkAgainst(printed, span, { value, unit: each }).agrees,
    );
  return unit && unit !== known.unit ? { likelier: { value, unit } } : null;
}
