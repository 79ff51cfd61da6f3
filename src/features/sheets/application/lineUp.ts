import type { PlanShelf } from '../../../shared/application/PlanShelf';
import type {
  Drawing,
  Measurement,
  Sheet,
} from '../../../shared/domain/entities';
import { stopIfCancelled } from '../../../shared/domain/errors';
import {
  distance,
  transformPoint,
  type Segment,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import { WHOLE_PAGE } from '../../../shared/domain/page';
import { alignByPoints, pageOnPage } from '../domain/alignment';
import { busyPlaces, spreadOut, tiesByWords } from '../domain/landmarks';
import { Fitter } from './Fitter';

/** Two taps on each drawing, where a screen pixel was `coarseness` pixels of the new one. */
interface Taps {
  readonly from: Segment;
  readonly to: Segment;
  readonly coarseness: number;
}

export interface Revision {
  readonly before: Drawing & Pick<Sheet, 'scaleChecked'>;
  readonly after: Drawing;
  readonly measurements: readonly Pick<Measurement, 'points'>[];
  readonly taps?: Taps;
}

export interface Fit {
  /** From the old drawing's pixel space into the new one's. */
  readonly toNew: Transform;
  /** The lines were seen to meet under `toNew`. Without that, nothing says that the scale fits the new page. */
  readonly isLinedUp: boolean;
}

/* Of a tap, in screen pixels. */
const USUAL_MISS = 3;
const WORST_MISS = 16;
/** A plan can move while the rest of its sheet stays, and then the measurements must go with the plan. */
const MEASURED_WEIGHT = 3;
const OVERVIEW_SIDE = 600;
/** The share of landmarks that must meet, and of measured places that may be adrift. The user's two points are evidence too. */
const PROOF = {
  alone: { met: 0.55, adrift: 0 },
  withTaps: { met: 0.25, adrift: 0.3 },
};

/**
 * Lays the old drawing on the new. A first guess comes from the user's taps, or else from the words that both
 * pages print and from their sizes. It counts only once the lines themselves meet, seen close up.
 */
export async function lineUp(
  shelf: PlanShelf,
  revision: Revision,
  signal?: AbortSignal,
): Promise<Fit> {
  const { before, after, measurements, taps } = revision;
  const fitter = new Fitter(shelf, before, after, signal);
  const tapped = ({ from, to, coarseness }: Taps, miss: number) =>
    alignByPoints(from, to, fitter.likelyScales, miss * coarseness);
  const proof = taps ? PROOF.withTaps : PROOF.alone;
  let doubtful: Transform | undefined;
  try {
    const measured = spreadOut(measurements.flatMap(({ points }) => points));
    const chosen = [...measured, ...(taps?.from ?? [])];
    const { landmarks, words } = await survey(shelf, revision, chosen, signal);
    const guesses = taps
      ? [tapped(taps, WORST_MISS), tapped(taps, 0)]
      : [fitter.byWords(words), pageOnPage(before, after)];
    // With nothing measured yet, a scale has to hold wherever there is plan.
    const vital =
      chosen.length === 0 && before.scaleChecked
        ? landmarks.map(({ from }) => from)
        : measured;
    for (const guess of guesses) {
      const fit = guess && (await fitter.exactly(guess, landmarks, proof.met));
      if (fit && (!taps || meetsTaps(fit.toNew, taps))) {
        const { toNew, met } = fit;
        let adrift = 0;
        for (const place of vital) {
          const isMet = met.some(({ from }) => from === place);
          adrift += Number(!isMet && (await fitter.isAdrift(toNew, place)));
        }
        if (adrift <= proof.adrift * vital.length) {
          return { toNew, isLinedUp: true };
        }
        doubtful ??= toNew;
      }
    }
  } catch {
    // With the old plan file gone there is nothing to match.
    stopIfCancelled(signal);
  }
  return {
    toNew:
      doubtful ?? (taps ? tapped(taps, USUAL_MISS) : pageOnPage(before, after)),
    isLinedUp: false,
  };
}

const meetsTaps = (toNew: Transform, { from, to, coarseness }: Taps) =>
  from.every(
    (tap, i) =>
      distance(transformPoint(toNew, tap), to[i]) < WORST_MISS * coarseness,
  );

async function survey(
  shelf: PlanShelf,
  { before, after }: Revision,
  chosen: readonly SheetPoint[],
  signal?: AbortSignal,
) {
  const wordingOf = async (page: Drawing) => ({
    ...page,
    runs: await shelf.use(page, plan => plan.readText(page.pageIndex)),
  });
  const zoom = OVERVIEW_SIDE / Math.max(before.widthPx, before.heightPx);
  const [oldWording, newWording, overview] = await Promise.all([
    wordingOf(before),
    wordingOf(after),
    shelf.use(before, plan =>
      plan.readPixels(before.pageIndex, {
        region: WHOLE_PAGE,
        width: Math.ceil(before.widthPx * zoom),
        height: Math.ceil(before.heightPx * zoom),
        signal,
      }),
    ),
  ]);
  const landmarks = [
    ...chosen.map(from => ({ from, weight: MEASURED_WEIGHT })),
    ...busyPlaces(overview, oldWording, chosen).map(from => ({
      from,
      weight: 1,
    })),
  ];
  return { landmarks, words: tiesByWords(oldWording, newWording, landmarks) };
}
