import { useCallback, useEffect, useState } from 'react';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { useRoutes } from '../../../shared/ui/routes';
import { sortSheets } from '../application/sheetEdits';
import { SHEET_FINISHER } from '../application/SheetFinisher';
import { searchSheets } from '../domain/searchSheets';
import { usePlanImport } from './usePlanImport';
import { useSheetSelection } from './useSheetSelection';

export function useSheets() {
  const routes = useRoutes();
  const edit = useEdit();
  const finisher = useService(SHEET_FINISHER);
  const planImport = usePlanImport();
  const [query, setQuery] = useState('');
  const [optionsFor, showOptions] = useState<string | null>(null);
  const { projectId, count } = useJob(job => ({
    projectId: job.project.id,
    count: job.sheets.length,
  }));
  const shownIds = useJob(job =>
    searchSheets(job.sheets, count > 1 ? query : '').map(({ id }) => id),
  );
  const selection = useSheetSelection(shownIds);

  useEffect(() => finisher.resume(), [finisher]);

  return {
    count,
    shownIds,
    query,
    setQuery,
    selection,
    optionsFor,
    showOptions,
    dialogs: planImport.dialogs,
    open: useCallback(
      (sheetId: string) => routes.navigate('Viewer', { projectId, sheetId }),
      [projectId, routes],
    ),
    importPlan: () => planImport.pick(projectId),
    measureOnSite: () => routes.navigate('Field', { projectId }),
    sort: () => edit('Sort sheets', sortSheets, 'Sorted by name'),
  };
}
