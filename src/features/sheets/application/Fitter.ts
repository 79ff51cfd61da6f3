import type { PlanShelf } from '../../../shared/application/PlanShelf';
import type { Drawing } from '../../../shared/domain/entities';
import {
  distance,
  transformPoint,
  type Box,
  type SheetPoint,
  type Transform,
} from '../../../shared/domain/geometry/points';
import {
  alignByPoints,
  enlargementOf,
  inverseOf,
  pageOnPage,
  tiesThatAgree,
  weightOf,
  type Tie,
} from '../domain/alignment';
import type { Landmark } from '../domain/landmarks';
import { slideAt, type Search } from '../domain/overlay';
import { inSlices } from './inSlices';
import { readPair } from './readPair';

/** Where the new drawing has a place of the old. */
type Sighting = ReturnType<typeof slideAt>;

/** The whole page, in ever more pixels. */
const ROUGH_LOOKS = [
  { pixels: 30_000, side: 28, reach: 14 },
  { pixels: 150_000, side: 40, reach: 10 },
  { pixels: 800_000, side: 56, reach: 8 },
];
const CLOSE_LOOK: Search = { side: 96, reach: 10 };
/** A close look is as sharp as the page drawn this wide. */
const CLOSE_PIXELS = 4000;
const FEWEST_TIES = 4;

/** Corrects and checks a guess at how one drawing lies on another, by finding places of the old on the new. */
export class Fitter {
  readonly likelyScales: readonly number[];
  /** A pixel of a close look, in pixels of the new drawing. */
  private readonly step: number;

  constructor(
    private readonly shelf: PlanShelf,
    private readonly before: Drawing,
    private readonly after: Drawing,
    private readonly signal?: AbortSignal,
  ) {
    this.likelyScales = [enlargementOf(pageOnPage(before, after)), 1, 0.5, 2];
    this.step = Math.max(
      0.6,
      Math.max(after.widthPx, after.heightPx) / CLOSE_PIXELS,
    );
  }

  byWords(words: readonly Tie[]): Transform | null {
    return this.fit(words, 3 * this.step)?.toNew ?? null;
  }

  /** Makes a guess exact, and gives the landmarks that then meet. Null unless over `share` of them do. */
  async exactly(
    guess: Transform,
    landmarks: readonly Landmark[],
    share: number,
  ) {
    return (
      (await this.closely(guess, landmarks, share)) ??
      this.closely(await this.roughly(guess, landmarks), landmarks, share)
    );
  }

  /** A place has come off its lines. Where the revision only redrew it, most of the lines around it still meet. */
  async isAdrift(toNew: Transform, [x, y]: SheetPoint): Promise<boolean> {
    const look = await this.readAround(toNew, [x, y], 3);
    const apart = (CLOSE_LOOK.side * this.step) / enlargementOf(toNew);
    const around = [-apart, 0, apart].flatMap((across, _, all) =>
      all.map((down): SheetPoint => [x + across, y + down]),
    );
    const misses = await inSlices(
      eachInTurn(around, place => {
        const sighting = look(place, CLOSE_LOOK);
        return typeof sighting === 'string'
          ? { blank: NaN, gone: Infinity }[sighting]
          : distance(sighting, transformPoint(toNew, place)) / this.step;
      }),
    );
    return (
      misses.filter(miss => miss > 1).length >
      misses.filter(miss => miss <= 1).length
    );
  }

  /** Brings a guess that is out by up to a twentieth of the page near enough for a close look. */
  private async roughly(
    guess: Transform,
    landmarks: readonly Landmark[],
  ): Promise<Transform> {
    const { widthPx: width, heightPx: height } = this.after;
    let toNew = guess;
    for (const { pixels, ...search } of ROUGH_LOOKS) {
      const look = await this.read(
        toNew,
        { x: 0, y: 0, width, height },
        pixels,
      );
      const sightings = await inSlices(
        eachInTurn(landmarks, ({ from }) => look(from, search)),
      );
      const step = Math.sqrt((width * height) / pixels);
      toNew = this.fit(tiesOf(landmarks, sightings), step)?.toNew ?? toNew;
    }
    return toNew;
  }

  private async closely(
    guess: Transform,
    landmarks: readonly Landmark[],
    share: number,
  ) {
    const sightings: Sighting[] = [];
    for (const { from } of landmarks) {
      sightings.push((await this.readAround(guess, from, 1))(from, CLOSE_LOOK));
    }
    const fit = this.fit(tiesOf(landmarks, sightings), this.step);
    const telling = landmarks.filter((_, i) => sightings[i] !== 'blank');
    return fit &&
      fit.met.length >= FEWEST_TIES &&
      weightOf(fit.met) > share * weightOf(telling)
      ? fit
      : null;
  }

  private fit(ties: readonly Tie[], tolerance: number) {
    const met = tiesThatAgree(ties, tolerance);
    const from = met.map(tie => tie.from);
    const to = met.map(tie => tie.to);
    return met.length > 0
      ? {
          met,
          toNew: alignByPoints(from, to, this.likelyScales, tolerance / 3),
        }
      : null;
  }

  /** Draws a square around a place, so many close looks wide. */
  private readAround(toNew: Transform, place: SheetPoint, looks: number) {
    const pixels = looks * CLOSE_LOOK.side + 2 * CLOSE_LOOK.reach;
    const side = pixels * this.step;
    const [x, y] = transformPoint(toNew, place).map(at => at - side / 2);
    return this.read(toNew, { x, y, width: side, height: side }, pixels ** 2);
  }

  /** Draws a box of both drawings, and gives the means to look for places in it. */
  private async read(toNew: Transform, box: Box, pixels: number) {
    const { shelf, before, after, signal } = this;
    const pair = { before, after, toNew };
    const overlay = await readPair(shelf, pair, box, pixels, signal);
    return (place: SheetPoint, search: Search): Sighting => {
      if (!overlay) {
        return 'gone';
      }
      const [x, y] = transformPoint(
        inverseOf(overlay.toPage),
        transformPoint(toNew, place),
      );
      const slide = slideAt(overlay, [x, y], search);
      return typeof slide === 'string'
        ? slide
        : transformPoint(overlay.toPage, [x + slide[0], y + slide[1]]);
    };
  }
}

const tiesOf = (landmarks: readonly Landmark[], sightings: Sighting[]): Tie[] =>
  sightings.flatMap((to, i) =>
    typeof to === 'string' ? [] : { ...landmarks[i], to },
  );

function* eachInTurn<T, U>(items: readonly T[], work: (item: T) => U) {
  const results: U[] = [];
  for (const item of items) {
    results.push(work(item));
    yield;
  }
  return results;
}
