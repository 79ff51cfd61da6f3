import { format } from 'date-fns/format';
import type { Estimate } from './Estimate';

/** With the month in words, so that it reads one way only. Where paper is Letter, the month comes first. */
export const printedDate = (
  day: Date,
  { paper }: Estimate['settings'],
): string => format(day, paper === 'letter' ? 'MMMM d, yyyy' : 'd MMMM yyyy');
