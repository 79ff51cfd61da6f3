import { useCallback, type ReactNode } from 'react';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { explainFailure, Refusal } from '../../../shared/domain/errors';
import { counted } from '../../../shared/domain/words';
import { offerUndo, useDesk } from '../../../shared/ui/hooks/useJob';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { hideToast, showFailure } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import type { Imported } from '../application/importPlans';
import { useIntake } from './useIntake';

/** With no `projectId`, the plans start a project. Neither call rejects: a failure is shown. */
interface PlanImport {
  pick(projectId: string | null): Promise<void>;
  bringIn(
    files: readonly OutsideFile[],
    projectId: string | null,
  ): Promise<void>;
  readonly dialogs: ReactNode;
}

const FAILURES_NAMED = 3;

const loadImporter = () => import('../application/importPlans');

/** The time that the user spends picking is enough to load all that the import will need. */
const loadAhead = () =>
  Promise.allSettled([
    loadImporter(),
    import('../../../shared/application/pdf/readPages'),
  ]);

function explainEach(failures: Imported['failures']): Refusal {
  const lines = failures
    .slice(0, FAILURES_NAMED)
    .map(({ fileName, error }) => `${fileName}: ${explainFailure(error)}`);
  const more = failures.length - lines.length;
  return new Refusal(
    [
      ...lines,
      ...(more > 0 ? [`And ${counted(more, 'more file')}.`] : []),
    ].join('\n'),
  );
}

export function usePlanImport(): PlanImport {
  const services = useServices();
  const desk = useDesk();
  const routes = useRoutes();
  const { choose, attend, dialogs } = useIntake('Import plan');

  const bringIn = useCallback<PlanImport['bringIn']>(
    async (files, projectId) => {
      if (files.length === 0) {
        return;
      }
      try {
        hideToast();
        const { sheets, failures } = await attend(async attendant =>
          (await loadImporter()).importPlans(
            services,
            files,
            projectId,
            attendant,
          ),
        );
        if (sheets.length > 0) {
          routes.navigate(
            'Project',
            { projectId: sheets[0].projectId, screen: 'Sheets' },
            { pop: true },
          );
        }
        if (failures.length > 0) {
          showFailure(
            files.length === 1 ? failures[0].error : explainEach(failures),
          );
        } else if (
          sheets.length > 0 &&
          desk.job.sheets.length > sheets.length
        ) {
          offerUndo(desk, `Added ${counted(sheets.length, 'sheet')}`);
        }
      } catch (error) {
        showFailure(error);
      }
    },
    [attend, desk, routes, services],
  );

  const pick = useCallback<PlanImport['pick']>(
    projectId =>
      Promise.all([choose('plans'), loadAhead()]).then(
        ([files]) => bringIn(files, projectId),
        showFailure,
      ),
    [bringIn, choose],
  );

  return { pick, bringIn, dialogs };
}
