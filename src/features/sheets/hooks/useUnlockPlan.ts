import type { ReactNode } from 'react';
import type { Sheet } from '../../../shared/domain/entities';
import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { rememberPassword } from '../application/sheetEdits';
import { useIntake } from './useIntake';

/** A project file holds no password, so a locked plan that came in one asks for it again. */
export function useUnlockPlan(): {
  start(sheet: Sheet): Promise<void>;
  readonly dialogs: ReactNode;
} {
  const services = useServices();
  const desk = useDesk();
  const { attend, dialogs } = useIntake('Unlock plan');

  async function unlock(sheet: Sheet) {
    const { PLAN_INTAKE } = await import('../application/PlanIntake');
    const { password } = await attend(attendant =>
      services.get(PLAN_INTAKE).unlock(sheet, attendant),
    );
    desk.note(rememberPassword(desk.job, sheet.sourceFile, password));
  }

  return { start: sheet => unlock(sheet).catch(showFailure), dialogs };
}
