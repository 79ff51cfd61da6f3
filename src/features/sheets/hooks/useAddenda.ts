import { useState } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import { counted } from '../../../shared/domain/words';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { replaceDrawing } from '../application/replaceDrawing';
import { REVISIONS } from '../application/Revisions';
import { renameSheet } from '../application/sheetEdits';
import { findAddenda } from '../domain/addenda';
import { nextFreeName } from '../domain/sheetNames';
import { useIntake } from './useIntake';

/** The next imported sheet that has the name of an earlier one, and the ways to settle it. */
export function useAddenda() {
  const desk = useDesk();
  const edit = useEdit();
  const routes = useRoutes();
  const revisions = useService(REVISIONS);
  const shelf = useService(PLAN_SHELF);
  const { attend, dialogs } = useIntake('Replace drawings');
  const [doubtful, setDoubtful] = useState<readonly string[]>([]);
  const next = useJob(job => {
    const addenda = findAddenda(job);
    return addenda.length > 0
      ? {
          ...addenda[0],
          more: addenda.length - 1,
          untried: addenda.filter(
            ({ revised }) => !doubtful.includes(revised.id),
          ).length,
        }
      : null;
  });

  async function replaceAll() {
    const addenda = findAddenda(desk.job);
    const { sureReplacements } =
      await import('../application/sureReplacements');
    const sure = await attend(attendant =>
      sureReplacements(shelf, desk.job, addenda, attendant),
    );
    setDoubtful(
      addenda
        .map(({ revised }) => revised.id)
        .filter(id => !sure.some(({ importedAs }) => importedAs === id)),
    );
    edit(
      'Replace drawings',
      job => sure.flatMap(replacement => replaceDrawing(job, replacement)),
      `Replaced ${counted(sure.length, 'drawing')}`,
    );
  }

  if (!next) {
    return null;
  }
  const { sheet, revised } = next;
  return {
    ...next,
    dialogs,
    isDoubtful: doubtful.includes(revised.id),
    replaceAll:
      next.untried > 1 ? () => replaceAll().catch(showFailure) : undefined,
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
