import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { REVISIONS } from '../application/Revisions';
import { renameSheet } from '../application/sheetEdits';
import { findAddenda } from '../domain/addenda';
import { nextFreeName } from '../domain/sheetNames';

/** The next imported sheet that has the name of an earlier one, and the two ways to settle it. */
export function useAddenda() {
  const edit = useEdit();
  const routes = useRoutes();
  const revisions = useService(REVISIONS);
  const next = useJob(job => {
    const addenda = findAddenda(job);
    return addenda.length > 0
      ? { ...addenda[0], more: addenda.length - 1 }
      : null;
  });
  if (!next) {
    return null;
  }
  const { sheet, revised } = next;
  return {
    ...next,
    replace: () =>
      revisions.proposeSheet(next).then(
        () =>
          routes.navigate('Revision', {
            projectId: sheet.projectId,
            sheetId: sheet.id,
          }),
        showFailure,
      ),
    keepBoth: () =>
      edit('Keep both sheets', job =>
        renameSheet(
          job,
          revised.id,
          revised.name === sheet.name
            ? nextFreeName(job.sheets, sheet.name)
            : revised.name,
        ),
      ),
  };
}
