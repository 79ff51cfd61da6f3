import { across, beside } from '../lines/Line';
import type { Work } from '../Work';
import type { Band } from './bands';
import { CERTAIN } from './Barrier';
import { LONG, looksOf, totalLength, type Manner } from './manner';
import {
  areParallel,
  centreLine,
  indexStrips,
  middleOf,
  type Strip,
} from './Strip';

/** A band while it is being judged. */
export interface Rival extends Band {
  readonly run: number;
  points: number;
  /** It has had its turn, and is not just a layer of a better band. */
  settled: boolean;
  /** It lies against a better band. */
  leans: boolean;
}

export type Near = ReturnType<typeof indexStrips<Rival>>;

/** Too few points for any company to make up. */
const HOPELESS = -1.6;

export const isAsThick = (a: Strip, b: Strip) =>
  Math.abs(a.thickness - b.thickness) < 0.007 + 0.04 * a.thickness;

/** Whether the thinner lies within the line of the thicker. */
export const isInLine = (wall: Strip, other: Strip) =>
  areParallel(wall, other) &&
  Math.abs(across(wall, middleOf(other)) - wall.thickness / 2) <
    Math.abs(wall.thickness - other.thickness) / 2 + 0.025;

/** By itself it is more likely a letter, a tag or a dash than a wall. */
export const isScrap = ({ body, length, thickness }: Band) =>
  length <
  (body === 'solid'
    ? thickness < 0.08
      ? LONG
      : LONG / 2
    : Math.max((body === 'hatched' ? 0.75 : 0.5) * LONG, 3.5 * thickness));

/** One heavy line is as thick as this, and so are a bath's rim and a closet's rod. Few drawings have such walls. */
export const isSlender = ({ thickness }: Band) => thickness < 0.075;

function* byLooks(bands: readonly Band[], manner: Manner): Work<Rival[]> {
  const hopeful = bands.filter(
    band => looksOf(band, Infinity, manner) > HOPELESS,
  );
  const near = indexStrips(hopeful);
  const rivals: Rival[] = [];
  for (const band of hopeful) {
    const run = totalLength(
      near(band, 0, band.thickness, 2 * LONG).filter(
        other => isAsThick(band, other) && isInLine(band, other),
      ),
    );
    rivals.push({
      run,
      points: looksOf(band, run, manner),
      settled: false,
      leans: false,
      ...band,
    });
    yield;
  }
  const claimOf = ({ points, run }: Rival) =>
    points + Math.min(run, 2.5 * LONG) / 5;
  return rivals.sort((a, b) => claimOf(b) - claimOf(a) || b.length - a.length);
}

/** A line beside a wall makes a band with that wall's face, so the better band of the two claims the face. */
function settle(band: Rival, near: Near): void {
  let isLayer = false;
  let against = 0;
  for (const other of near(band, -0.05, band.thickness + 0.05)) {
    if (
      other.settled &&
      !other.leans &&
      other.points > 0 &&
      areParallel(band, other) &&
      (other.body === 'solid' || !isScrap(other))
    ) {
      const { from, to, offset } = beside(centreLine(band), centreLine(other));
      const share = Math.max(0, to - from) / band.length;
      const overhang =
        Math.abs(offset) + (band.thickness - other.thickness) / 2;
      // A lined band may yet prove to be this wall with a door's leaf beside it.
      const standsAlone =
        other.body === 'lined' &&
        band.body === 'hollow' &&
        band.points >= CERTAIN;
      isLayer ||= overhang < 0.02 && share > 0.9 && !standsAlone;
      // A filled wall and a line hard by it blur into one paler, thicker band.
      isLayer ||=
        band.body === 'solid' &&
        other.body === 'solid' &&
        band.fill < 0.7 * other.fill &&
        Math.abs(offset) < band.thickness / 2 &&
        band.thickness < other.thickness + 0.08 &&
        share > 0.9;
      against +=
        overhang >= 0.02 && overhang < band.thickness + 0.04 ? share : 0;
    }
  }
  band.settled = !isLayer;
  band.leans = against > 0.35;
}

/** Scores bands by their looks, and settles which of them has each face. */
export function* rivalsAmong(
  bands: readonly Band[],
  manner: Manner,
): Work<{ standing: Rival[]; near: Near }> {
  const rivals = yield* byLooks(bands, manner);
  const near = indexStrips(rivals);
  for (const band of rivals) {
    settle(band, near);
    yield;
  }
  return { standing: rivals.filter(({ settled }) => settled), near };
}
