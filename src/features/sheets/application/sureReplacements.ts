import type { PlanShelf } from '../../../shared/application/PlanShelf';
import { stopIfCancelled } from '../../../shared/domain/errors';
import type { JobView } from '../../../shared/domain/job/Job';
import { findAddenda, type Addendum } from '../domain/addenda';
import { lineUp } from './lineUp';
import type { Attendant } from './PlanIntake';
import { drawingOf, type Replacement } from './replaceDrawing';

/** The replacements of those addenda that line up by themselves. Together they make one edit. */
export async function sureReplacements(
  shelf: PlanShelf,
  job: JobView,
  addenda: readonly Addendum[],
  { report, signal }: Pick<Attendant, 'report' | 'signal'>,
): Promise<Replacement[]> {
  const sure: Replacement[] = [];
  for (const [done, { sheet, revised }] of addenda.entries()) {
    report(`Lining up ${sheet.name}`, done / addenda.length);
    const measurements = job.measurementsOn(sheet.id);
    const fit = await lineUp(
      shelf,
      { before: sheet, after: revised, measurements },
      signal,
    );
    if (fit.isLinedUp) {
      sure.push({
        ...fit,
        sheetId: sheet.id,
        drawing: drawingOf(revised),
        importedAs: revised.id,
      });
    }
  }
  stopIfCancelled(signal);
  // One that was settled in the meantime would have its measurements moved twice.
  const waiting = findAddenda(job).map(({ revised }) => revised.id);
  return sure.filter(({ importedAs }) => waiting.some(id => id === importedAs));
}
