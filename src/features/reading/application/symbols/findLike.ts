import type { Box } from '../../../../shared/domain/geometry/points';
import type { WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';
import { learnSample, searchSheet } from './searchSheet';

export async function findLike(
  open: OpenSheet,
  box: Box,
  options: WorkOptions = {},
) {
  const pattern = await learnSample(open, box, options.signal);
  return (
    pattern && { pattern, matches: await searchSheet(open, pattern, options) }
  );
}
