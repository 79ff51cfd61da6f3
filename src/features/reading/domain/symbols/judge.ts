import {
  distance,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { TextRun } from '../../../../shared/domain/page';
import { centreOf, letteringOf, type SheetSize } from '../Lettering';
import type { Work } from '../Work';
import type { Likeness } from './compare';
import { isInLegend, tagAt, wordAt } from './wordsNear';

export interface Match {
  readonly centre: SheetPoint;
  /** Only a sure match counts before the user has looked at it. */
  readonly verdict: 'sure' | 'doubtful' | 'legend';
  readonly unlikeness: number;
  /** What is written in it, where the sheet has a text layer. */
  readonly tag: string;
}

/** A match is sure within this much of the likeness that the sheet's good matches reach. */
const SURE_WITHIN = 0.14;
/** A scan blurs every symbol, but only this much is put down to that. */
const MOST_BLUR = 0.09;
/** Copies of one drawing differ by this much, from how the pixels fall. */
const EXACT = 0.035;
const DOUBTFUL_WITHIN = 0.38;
/** Past this many, or as many as are sure, doubtful ones are chance and not worth the user's time. */
const MOST_DOUBTFUL = 30;

/** Door and room tags each have a number of their own, which is no difference of kind. */
function areNumbered(tags: readonly string[], own: string): boolean {
  const numbers = tags.filter(tag => /\d/.test(tag));
  return (
    numbers.length > 5 &&
    numbers.filter(tag => tag === own).length === 1 &&
    new Set(numbers).size > 0.7 * numbers.length
  );
}

/** An S and a T in like circles are two devices, where L1 and L2 are two types of one. */
const areOtherKinds = (a: string, b: string) =>
  a !== '' && b !== '' && /\p{L}/u.test(a[0] + b[0]) && a[0] !== b[0];

/** Says how far to trust each sighting. The most alike come first. */
export function* judgeSightings(given: {
  sightings: readonly (Omit<Likeness, 'seen'> & { centre: SheetPoint })[];
  symbol: Box;
  runs: readonly TextRun[];
  sheet: SheetSize;
}): Work<Match[]> {
  const { symbol } = given;
  const size = Math.max(symbol.width, symbol.height);
  const lettering = yield* letteringOf(given);
  const home = centreOf(symbol);
  const ownWord = wordAt(home, symbol, lettering);
  const read = [];
  for (const sighting of given.sightings) {
    const tag = tagAt(sighting.centre, symbol, lettering);
    const word = wordAt(sighting.centre, symbol, lettering);
    read.push({ ...sighting, tag, isLetter: word !== '' && word !== ownWord });
    yield;
  }
  const ownTag = tagAt(home, symbol, lettering);
  const isNumbered = areNumbered(
    read.map(({ tag }) => tag),
    ownTag,
  );
  const ranked = read
    .map(one =>
      isNumbered && /\d/.test(one.tag)
        ? { ...one, unlikeness: one.ofRim }
        : one,
    )
    .sort((a, b) => a.unlikeness - b.unlikeness);

  const others = ranked.filter(
    one => distance(one.centre, home) > size / 2 && !one.isLetter,
  );
  const within = (most: number) => others.filter(one => one.unlikeness < most);
  // A plain symbol is half seen all over a busy sheet, and chance alone then comes near the mark.
  const isCrowded =
    within(0.33).length - within(SURE_WITHIN).length >
    Math.max(15, within(SURE_WITHIN).length);
  const leeway = isCrowded ? 0.7 * SURE_WITHIN : SURE_WITHIN;
  const isCrisp = isCrowded || within(MOST_BLUR / 3).length > 1;
  const good = within(isCrisp ? leeway : leeway + MOST_BLUR);
  const blur = Math.min(
    MOST_BLUR,
    good[Math.floor(good.length / 2)]?.unlikeness ?? 0,
  );

  // Where nearly all are exact copies, one that is not may be another device: a third wire makes an outlet 220 V.
  const usual = good[Math.floor(0.95 * good.length)]?.unlikeness ?? 1;
  const limit = good.length > 20 && usual < EXACT ? 2 * EXACT : blur + leeway;

  const matches: Match[] = [];
  let room = Math.max(MOST_DOUBTFUL, good.length) / (isCrowded ? 2 : 1);
  for (const { centre, unlikeness, tag, isLetter } of ranked) {
    if (unlikeness < limit && !isLetter && !areOtherKinds(tag, ownTag)) {
      const verdict = isInLegend(centre, size, lettering) ? 'legend' : 'sure';
      matches.push({ centre, unlikeness, tag, verdict });
    } else if (
      unlikeness < blur + (isLetter ? SURE_WITHIN / 2 : DOUBTFUL_WITHIN) &&
      room-- > 0
    ) {
      matches.push({ centre, unlikeness, tag, verdict: 'doubtful' });
    }
    yield;
  }
  return matches;
}
