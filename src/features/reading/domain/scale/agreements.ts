import { distance } from '../../../../shared/domain/geometry/points';
import { PAPER_METRES_PER_PX } from '../../../../shared/domain/scales';
import type { Work } from '../Work';
import type { Span } from './measureDimension';
import type { PrintedLength, Reading } from './printedLengths';

export interface Measured {
  readonly printed: PrintedLength;
  readonly spans: readonly Span[];
}

/** One reading of one dimension over one span, and the scale that this would make. */
interface Witness extends Span, Reading {
  readonly printed: PrintedLength;
  readonly pixels: number;
  readonly ratio: number;
  /** By what share the span may have been mismeasured. */
  readonly error: number;
}

/** Dimensions that give one scale, longest first. */
export interface Agreement {
  readonly ratio: number;
  readonly witnesses: readonly Witness[];
}

/** In letter heights, so that a reduced print is judged as its original would be. */
const SHORTEST_SPAN = 4;
const SLACK = 0.08;
/** Dimensions are printed rounded. */
const ROUNDING = 0.002;

/** How many clearly different lengths there are. Equal bays, or like numbers in like boxes, agree by nature. */
export function differentLengths(witnesses: readonly Witness[]): number {
  let shortest = Infinity;
  return witnesses.filter(({ pixels }) => {
    const isNew = pixels < 0.92 * shortest;
    shortest = isNew ? pixels : shortest;
    return isNew;
  }).length;
}

const weightOf = (witnesses: readonly Witness[]) =>
  witnesses.reduce(
    (sum, { hasEnds, pixels }) => sum + (hasEnds ? 1 : 0.3) * Math.sqrt(pixels),
    0,
  ) * Math.sqrt(differentLengths(witnesses));

/** Groups dimensions by the scale that they give, the best supported first. Each is counted once. */
export function* findAgreements(
  measured: readonly Measured[],
): Work<Agreement[]> {
  let open = measured
    .flatMap(({ printed, spans }) =>
      spans.flatMap(span =>
        printed.readings.map(reading => {
          const pixels = distance(...span.line);
          const ratio = reading.metres / pixels / PAPER_METRES_PER_PX;
          const error = Math.max(0.5, SLACK * printed.size) / pixels;
          return { ...span, ...reading, printed, pixels, ratio, error };
        }),
      ),
    )
    .filter(({ error, ratio }) => error < SLACK / SHORTEST_SPAN && ratio > 0.9)
    .sort((a, b) => b.pixels - a.pixels);
  const agreements: Agreement[] = [];
  while (open.length > 0) {
    let best: Witness[] = [];
    for (const { ratio } of open) {
      const agreeing = open
        .filter(w => Math.abs(w.ratio / ratio - 1) < ROUNDING + w.error)
        .sort((a, b) => Number(b.hasEnds) - Number(a.hasEnds))
        .filter(
          (w, i, all) => all.findIndex(o => o.printed === w.printed) === i,
        )
        .sort((a, b) => b.pixels - a.pixels);
      best = weightOf(agreeing) > weightOf(best) ? agreeing : best;
      yield;
    }
    const witnesses = best;
    const total = (of: (witness: Witness) => number) =>
      witnesses.reduce((sum, w) => sum + of(w) * w.pixels ** 2, 0);
    agreements.push({ witnesses, ratio: total(w => w.ratio) / total(() => 1) });
    open = open.filter(w => witnesses.every(o => o.printed !== w.printed));
  }
  return agreements;
}
