import { bestAtEachPlace } from '../../domain/symbols/bestAtEachPlace';
import type { Sighting } from '../../domain/symbols/findSymbols';
import type { Match } from '../../domain/symbols/judge';
import type { Pattern } from '../../domain/symbols/Pattern';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { sweep } from './sweep';

export async function matchesAmong(
  { work, document, sheet }: OpenSheet,
  { box: symbol }: Pattern,
  all: readonly Sighting[],
  signal?: AbortSignal,
): Promise<Match[]> {
  const sightings = bestAtEachPlace(all, symbol).map(
    ({ centre, difference, ofRim }) => ({ centre, difference, ofRim }),
  );
  const runs = await document.readText(sheet.pageIndex);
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
  return matchesAmong(open, pattern, sightings, options.signal);
}
