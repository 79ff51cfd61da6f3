import { distance, type Box } from '../../../../shared/domain/geometry/points';
import { bestAtEachPlace } from '../../domain/symbols/bestAtEachPlace';
import type { Match } from '../../domain/symbols/judge';
import type { Pattern } from '../../domain/symbols/Pattern';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { learnSample, withText, type Searched } from './learnSample';
import { findOtherSize } from './otherSize';
import { matchesAmong, searchSheet } from './searchSheet';
import { sweep } from './sweep';

interface Finding {
  readonly pattern: Pattern;
  readonly matches: Match[];
}

/** With less than this share of the sample left, the first sweep may have passed over some matches. */
const MOSTLY_KEPT = 0.65;

/** Sweeps the sheet, and looks again once the matches have shown what in the box was not the symbol. */
async function findAndRefine(
  open: Searched,
  first: Pattern,
  options: WorkOptions,
): Promise<Finding> {
  const { work } = open;
  const { signal } = options;
  const [swept] = await sweep(open, [first], options);
  let found = bestAtEachPlace(swept, first.box);
  const sightings = found.map(({ centre, seen }) => ({ centre, seen }));
  const refined = await work.run(
    'refineSymbol',
    { pattern: first, sightings },
    { signal },
  );
  if (refined) {
    const patches = found.map(({ cutting }) => cutting);
    const edges = ({ body, tag }: Pattern) => body.length + tag.length;
    [found] = await (edges(refined) > MOSTLY_KEPT * edges(first)
      ? work.run('findSymbols', { patches, patterns: [refined] }, { signal })
      : sweep(open, [refined], options));
  }
  const pattern = refined ?? first;
  return { pattern, matches: await matchesAmong(open, pattern, found, signal) };
}

/** The symbol in a box, and its matches on the same sheet; null when the box holds no symbol. */
export async function findLike(
  sheet: OpenSheet,
  box: Box,
  options: WorkOptions = {},
): Promise<Finding | null> {
  const open = await withText(sheet);
  const first = await learnSample(open, box, options.signal);
  if (!first) {
    return null;
  }
  const finding = await findAndRefine(open, first, options);
  const alike = finding.matches.filter(({ verdict }) => verdict !== 'doubtful');
  // A legend is often drawn at a size of its own. With no text to show that it is one, another size is only a doubt.
  const isLegend = alike[0]?.verdict === 'legend';
  const pattern =
    alike.length < 2 && (isLegend || open.runs.length === 0)
      ? await findOtherSize(open, box, first, options)
      : null;
  if (!pattern) {
    return finding;
  }

  const resized = await searchSheet(open, pattern, options);
  return isLegend
    ? { pattern, matches: [...resized, ...alike] }
    : {
        pattern: finding.pattern,
        matches: [
          ...finding.matches,
          ...resized.flatMap(match =>
            match.verdict === 'sure' &&
            finding.matches.every(
              ({ centre }) =>
                distance(centre, match.centre) > first.radius / first.zoom,
            )
              ? { ...match, verdict: 'doubtful' as const }
              : [],
          ),
        ],
      };
}
