import { useEffect } from 'react';
import { boxAround } from '../../../shared/domain/geometry/points';
import { flatten } from '../../../shared/domain/geometry/shape';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService, useWatched } from '../../../shared/ui/hooks/useServices';
import { useRoutes, type Routes } from '../../../shared/ui/routes';
import { KEPT_DRAFTS } from '../application/KeptDrafts';
import { leaderToMeasure } from '../domain/activeItem';
import { NO_SELECTION, partsOf } from '../domain/selecting';
import { useChoicesStore } from './useChoices';
import type { OpenSheet } from './useOpenSheet';

/**
 * Starts on the item, or centres on the measurement, that the route names. Each is used once, so a reload does
 * not jump. Work that was left unfinished comes first, since another tool or item would take it half done.
 */
export function useArrival(
  { sheetId, itemId, measurementId }: Routes['Viewer'],
  { camera }: OpenSheet,
): void {
  const job = useJob(open => open);
  const choices = useChoicesStore();
  const routes = useRoutes();
  const drafts = useService(KEPT_DRAFTS);
  const areRead = useWatched(drafts, kept => kept.areRead);

  useEffect(() => {
    if (!areRead) {
      return;
    }
    const { measureFor, takeTool, activate, set } = choices.getState();
    const left = drafts.leftOn(job, sheetId);
    const item = job.item(itemId ?? '');
    const shape = job.measurement(measurementId ?? '');
    if (left) {
      set(left.inHand);
    } else if (shape) {
      takeTool('select');
      activate({ id: shape.lineItemId, kind: shape.kind });
      set({ selection: { ...NO_SELECTION, parts: partsOf(shape) } });
      camera.show(boxAround(flatten(shape)));
    } else if (item) {
      measureFor(leaderToMeasure(job, item));
    }
    if (itemId || measurementId) {
      routes.setParams({ itemId: undefined, measurementId: undefined });
    }
  }, [
    areRead,
    camera,
    choices,
    drafts,
    itemId,
    job,
    measurementId,
    routes,
    sheetId,
  ]);
}
