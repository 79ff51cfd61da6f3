import type { ReactNode } from 'react';
import { offerUndo, useDesk } from '../../../shared/ui/hooks/useJob';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { useRoutes } from '../../../shared/ui/routes';
import { useIntake } from './useIntake';

/** `start` asks for the revised file, then opens the Revision screen. It never rejects: a failure is shown. */
export function useReplaceDrawing(): {
  start(sheetId: string): Promise<void>;
  readonly dialogs: ReactNode;
} {
  const services = useServices();
  const desk = useDesk();
  const routes = useRoutes();
  const { choose, attend, dialogs } = useIntake('Replace drawing');

  async function replace(sheetId: string) {
    const [[file], { REVISIONS }] = await Promise.all([
      choose('plan'),
      import('../application/Revisions'),
    ]);
    const sheet = desk.job.sheet(sheetId);
    if (!file || !sheet) {
      return;
    }
    const outcome = await attend(attendant =>
      services.get(REVISIONS).proposeFile(sheet, file, attendant),
    );
    if (outcome === 'restored') {
      offerUndo(desk, `${sheet.fileName} is back`);
    } else {
      routes.navigate('Revision', { projectId: sheet.projectId, sheetId });
    }
  }

  return { start: sheetId => replace(sheetId).catch(showFailure), dialogs };
}
