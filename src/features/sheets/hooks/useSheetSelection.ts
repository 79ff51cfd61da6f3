import { useCallback, useState } from 'react';
import { counted } from '../../../shared/domain/words';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { markReference, moveSheets } from '../application/sheetEdits';
import { useDeleteSheets } from './useDeleteSheets';

export type SheetSelection = ReturnType<typeof useSheetSelection>;

/** Selecting many sheets. `chosen` is null while a tap opens a sheet instead. */
export function useSheetSelection(shownIds: readonly string[]) {
  const edit = useEdit();
  const deleteSheets = useDeleteSheets();
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  const ids = useJob(job => [...(chosen ?? [])].filter(id => job.sheet(id)));
  const areReference = useJob(
    job => ids.length > 0 && ids.every(id => !job.sheet(id)?.needsMeasurement),
  );
  const hasAll = shownIds.length > 0 && shownIds.every(id => chosen?.has(id));
  const end = () => setChosen(null);

  return {
    chosen,
    count: ids.length,
    hasAll,
    areReference,
    begin: () => setChosen(new Set()),
    end,
    toggle: useCallback(
      (id: string) =>
        setChosen(now => {
          const next = new Set(now);
          return next.delete(id) ? next : next.add(id);
        }),
      [],
    ),
    toggleAll: () => setChosen(new Set(hasAll ? [] : [...ids, ...shownIds])),
    move: (places: -1 | 1) =>
      edit('Move sheets', job =>
        moveSheets(
          job,
          ids,
          job.sheets.findIndex(({ id }) => chosen?.has(id)) + places,
        ),
      ),
    toggleReference() {
      const said = `${counted(ids.length, 'sheet')} marked ${areReference ? 'to measure' : 'as reference'}`;
      if (
        edit(
          'Mark as reference',
          job => markReference(job, ids, !areReference),
          said,
        )
      ) {
        end();
      }
    },
    async remove() {
      if (await deleteSheets(ids)) {
        end();
      }
    },
  };
}
