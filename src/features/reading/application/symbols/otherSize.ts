import { distance, type Box } from '../../../../shared/domain/geometry/points';
import { centreOf } from '../../domain/Lettering';
import { squareOn, type Pattern } from '../../domain/symbols/Pattern';
import type { WorkOptions } from '../BackgroundWork';

import { learnAt, type Searched } from './learnSample';
import { sweep } from './sweep';

/** From two thirds to twice the sample's size, in steps that move its rim by about a pixel. */
const SIZES = Array.from(
  { length: 18 },
  (_, i) => 2 ** ((i < 6 ? i - 6 : i - 5) / 12),
);
const LIKE_ENOUGH = 0.15;

/** The sample at the size, other than its own, at which the sheet has its best match. */
export async function findOtherSize(
  open: Searched,
  box: Box,
  { zoom, radius, box: symbol }: Pattern,
  options: WorkOptions,
): Promise<Pattern | null> {
  const [x, y] = centreOf(symbol);
  const patterns: Pattern[] = [];
  for (const times of SIZES) {
    const learnt = await learnAt(open, box, zoom * times, options.signal);
    const [width, height] = [symbol.width * times, symbol.height * times];
    const resized = { x: x - width / 2, y: y - height / 2, width, height };
    patterns.push(...(learnt ? [{ ...learnt, zoom, box: resized }] : []));
  }
  const swept =
    patterns.length > 0
      ? await sweep(open, patterns.map(squareOn), options)
      : [];
  const best = swept.map(sightings =>
    sightings
      .filter(({ centre }) => distance(centre, [x, y]) > radius / zoom)
      .reduce((least, one) => Math.min(least, one.unlikeness), Infinity),
  );
  const least = Math.min(...best);
  return least < LIKE_ENOUGH ? patterns[best.indexOf(least)] : null;
}
