import { removeSheets } from '../../../shared/domain/job/removals';
import { counted } from '../../../shared/domain/words';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService, useWatched } from '../../../shared/ui/hooks/useServices';
import { SHEET_FINISHER } from '../application/SheetFinisher';

/** A shorter set is done in moments, and its progress would only push the tiles about. */
const LONG_SET = 8;

/** How far a long set's thumbnails and names have come, or null when there is nothing to wait for. */
export function useFinishing() {
  const desk = useDesk();
  const edit = useEdit();
  const finisher = useService(SHEET_FINISHER);
  const [left, arrived] = useWatched(finisher, () => [
    finisher.unfinished.length,
    finisher.arrivals.length,
  ]);
  const inProject = useJob(job => job.sheets.length);
  const total = Math.max(left, arrived || inProject);

  /** A sheet that has been worked on in the meantime stays. */
  function cancelImport() {
    const untouched = finisher.arrivals.filter(
      id =>
        desk.job.sheet(id)?.scaleUnitsPerPx === null &&
        desk.job.measurementsOn(id).length === 0,
    );
    edit(
      'Cancel import',
      job => removeSheets(job, untouched),
      `Import cancelled: ${counted(untouched.length, 'sheet')} removed`,
    );
  }

  return left > 0 && total >= LONG_SET
    ? {
        done: total - left,
        total,
        cancel: arrived > 0 ? cancelImport : undefined,
      }
    : null;
}
