import { useState } from 'react';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { afterClosing } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import {
  duplicateSheet,
  markReference,
  moveSheets,
  renameSheet,
  repeatSheet,
} from '../application/sheetEdits';
import { parsePlaceAmong } from '../domain/parsePlace';
import { useDeleteSheets } from './useDeleteSheets';
import { useReplaceDrawing } from './useReplaceDrawing';

export function useSheetOptions(sheetId: string, onClose: () => void) {
  const edit = useEdit();
  const routes = useRoutes();
  const replacing = useReplaceDrawing();
  const deleteSheets = useDeleteSheets();
  const [showing, setShowing] = useState<'options' | 'name' | null>('options');
  const { sheet, projectId, position, count } = useJob(job => ({
    sheet: job.sheet(sheetId),
    projectId: job.project.id,
    position: job.sheets.findIndex(({ id }) => id === sheetId) + 1,
    count: job.sheets.length,
  }));

  /** Puts the options away, but stays mounted for the dialogs that follow. */
  const goOn = (next: () => unknown) => () => {
    setShowing(null);
    afterClosing(next);
  };

  return {
    sheet,
    position,
    count,
    showing,
    dialogs: replacing.dialogs,
    parsePosition: parsePlaceAmong(count),
    setName: (name: string) =>
      edit('Rename sheet', job => renameSheet(job, sheetId, name)),
    setRepeats: (repeats: number) =>
      edit('Change repeats', job => repeatSheet(job, sheetId, repeats)),
    setPosition: (place: number) =>
      edit('Move sheet', job => moveSheets(job, [sheetId], place - 1)),
    setReference: (isReference: boolean) =>
      edit('Mark as reference', job =>
        markReference(job, [sheetId], isReference),
      ),
    rename: goOn(() => setShowing('name')),
    replace: goOn(() => replacing.start(sheetId).then(onClose)),
    remove: goOn(() => deleteSheets([sheetId]).then(onClose)),
    duplicate() {
      onClose();
      edit(
        'Duplicate sheet',
        job => duplicateSheet(job, sheetId),
        'Added a copy, ready for its own scale',
      );
    },
    compare() {
      onClose();
      routes.navigate('Revision', { projectId, sheetId });
    },
  };
}
