import { SETTINGS } from '../../../../test/support/builders';
import { BUILT_IN_TRADES } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { Notation } from '../../../shared/domain/numbers/Notation';
import { setInPages } from '../application/printFlow';
import { estimateOf } from '../domain/Estimate';
import type { Flow } from '../domain/print/flow';

export const snapshot = (job: JobView, locale = 'en-US', settings = SETTINGS) =>
  estimateOf(job, {
    trades: BUILT_IN_TRADES,
    settings,
    notation: new Notation(locale),
    today: new Date(2027, 0, 8),
  });

export const marksOf = (flow: Flow) => setInPages(flow, async () => {});

/** The text of each page, with " | " between its pieces. */
export const textOf = async (flow: Flow): Promise<string[]> =>
  (await marksOf(flow)).map(page =>
    page.flatMap(mark => (mark.type === 'text' && mark.text) || []).join(' | '),
  );
