import { createContext, useCallback, useContext } from 'react';
import { DESK, type Desk } from '../../application/Desk';
import type { ChangeSet } from '../../domain/job/changes';
import type { JobView } from '../../domain/job/Job';
import { hideToast, showFailure, showToast, useNotices } from '../kit/notices';
import { useService, useWatched } from './useServices';

export const OpenJobContext = createContext<JobView | null>(null);

export const useDesk = () => useService(DESK);

/** Reads the open project. Select the least you need: the component renders again when that changes. */
export function useJob<T>(select: (job: JobView) => T): T {
  const job = useContext(OpenJobContext);
  if (!job) {
    throw new Error('Only a screen with a projectId has an open job.');
  }
  return useWatched(useDesk(), () => select(job));
}

/** Says what the last edit did. The toast goes with the next edit, which its Undo would otherwise hit. */
export function offerUndo(desk: Desk, message: string): void {
  const step = desk.lastStep;
  showToast(message, { label: 'Undo', onPress: () => desk.undo() });
  const { toast } = useNotices.getState();
  const stop = desk.subscribe(() => {
    if (desk.lastStep !== step) {
      stop();
      if (useNotices.getState().toast === toast) {
        hideToast();
      }
    }
  });
}

/** Makes an edit from the job as it is now. A refusal is shown, and gives false. `toast` is shown with Undo. */
export function useEdit(): (
  label: string,
  changesFor: (job: JobView) => ChangeSet,
  toast?: string,
) => boolean {
  const desk = useDesk();
  return useCallback(
    (label, changesFor, toast) => {
      try {
        const before = desk.lastStep;
        desk.edit(label, changesFor(desk.job));
        if (toast && desk.lastStep !== before) {
          offerUndo(desk, toast);
        }
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      }
    },
    [desk],
  );
}
