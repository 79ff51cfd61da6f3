import { useEffect } from 'react';
import { boxAround } from '../../../shared/domain/geometry/points';
import { flatten } from '../../../shared/domain/geometry/shape';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useRoutes, type Routes } from '../../../shared/ui/routes';
import { leaderToMeasure } from '../domain/activeItem';
import { NO_SELECTION, partsOf } from '../domain/selecting';
import { useChoicesStore } from './useChoices';
import type { OpenSheet } from './useOpenSheet';

/** Starts on the item, or centres on the measurement, that the route names. Each is used once, so a reload does not jump. */
export function useArrival(
  { itemId, measurementId }: Routes['Viewer'],
  { camera }: OpenSheet,
): void {
  const job = useJob(open => open);
  const choices = useChoicesStore();
  const routes = useRoutes();

  useEffect(() => {
    const { measureFor, takeTool, activate, set } = choices.getState();
    const item = job.item(itemId ?? '');
    const shape = job.measurement(measurementId ?? '');
    if (shape) {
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
  }, [camera, choices, itemId, job, measurementId, routes]);
}
