import { bestAtEachPlace } from '../../domain/symbols/bestAtEachPlace';
import type { Sighting } from '../../domain/symbols/findSymbols';
import type { Match } from '../../domain/symbols/judge';
import type { Pattern } from '../../domain/symbols/Pattern';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { withText, type Searched } from './learnSample';
import { sweep } from './sweep';

export async function matchesAmong(
  { work, sheet, runs }: Searched,
  { box: symbol }: Pattern,
  all: readonly Sighting[],
  signal?: AbortSignal,
): Promise<Match[]> {
  const sightings = bestAtEachPlace(all, symbol).map(
    ({ centre, unlikeness, ofRim }) => ({ centre, unlikeness, ofRim }),
  );

  return work.run(
    'judgeSightings',
    { sightings, symbol, runs, sheet },
    { signal },
  );
}

export async function searchSheet(
  open: OpenSheet,
  pattern: Pattern,
  options: WorkOptions,
): Promise<Match[]> {
  const [sightings] = await sweep(open, [pattern], options);
  return matchesAmong(await withText(open), pattern, sightings, options.signal);
}
