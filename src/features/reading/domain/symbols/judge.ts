import {
  distance,
  type Box,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Lettering } from '../Lettering';
import type { Work } from '../Work';
import type { Sighting } from './findSymbols';

export interface Match {
  readonly centre: SheetPoint;
  /** Only a sure match counts before the user has looked at it. */
  readonly verdict: 'sure' | 'doubtful' | 'legend';
  readonly difference: number;
}

/** A match is sure within this much of the likeness that the sheet's good matches reach. */
const SURE_WITHIN = 0.13;
/** A scan blurs every symbol, but only this much is put down to that. */
const MOST_BLUR = 0.1;
const DOUBTFUL_WITHIN = 0.38;

/** A legend sets each symbol to the left of its description, in a column of such descriptions. */
function isInLegend(
  [x, y]: SheetPoint,
  size: number,
  descriptions: readonly Lettering[],
): boolean {
  return descriptions.some(
    ({ box }) =>
      box.x > x &&
      box.x - x < 2 * size + 5 * box.height &&
      Math.abs(box.y + box.height / 2 - y) < 0.4 * size + box.height / 2 &&
      new Set(
        descriptions
          .filter(
            other =>
              Math.abs(other.box.x - box.x) < 0.3 * box.height &&
              Math.abs(other.box.y - box.y) < 5 * (size + box.height),
          )
          .map(other => other.text),
      ).size >= 4,
  );
}

/** Keeps the best sighting at each place and says how far to trust it. The most alike come first. */
export function* judgeSightings(given: {
  sightings: readonly Sighting[];
  symbol: Box;
  lettering: readonly Lettering[];
}): Work<Match[]> {
  const { width, height } = given.symbol;
  const size = Math.max(width, height);
  const apart = Math.max(0.6 * Math.min(width, height), 0.3 * size);
  const kept: Sighting[] = [];
  for (const sighting of [...given.sightings].sort(
    (a, b) => a.difference - b.difference,
  )) {
    if (kept.every(({ centre }) => distance(centre, sighting.centre) > apart)) {
      kept.push(sighting);
    }
    yield;
  }
  // The best of all is the sample itself.
  const good = kept
    .slice(1)
    .filter(({ difference }) => difference < SURE_WITHIN + MOST_BLUR);
  const blur = Math.min(
    MOST_BLUR,
    good[Math.floor(good.length / 3)]?.difference ?? 0,
  );
  const descriptions = given.lettering.filter(
    ({ text, upright }) =>
      !upright && text.length > 5 && /\p{L}{4}/u.test(text),
  );
  const matches: Match[] = [];
  for (const { centre, difference } of kept) {
    if (difference < blur + SURE_WITHIN) {
      const isKey = isInLegend(centre, size, descriptions);
      matches.push({ centre, difference, verdict: isKey ? 'legend' : 'sure' });
    } else if (difference < blur + DOUBTFUL_WITHIN) {
      matches.push({ centre, difference, verdict: 'doubtful' });
    }
    yield;
  }
  return matches;
}
