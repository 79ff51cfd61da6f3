import { useCallback } from 'react';
import type { LineItem } from '../../../shared/domain/entities';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useRoutes } from '../../../shared/ui/routes';
import { leaderToMeasure } from '../domain/activeItem';
import { useChoices } from './useChoices';
import { useActiveItem } from './useTarget';

/** What the item panel and the item picker both offer. */
export function useItemPicking(sheetId: string) {
  const { job, items } = useJob(open => ({ job: open, items: open.items }));
  const projectId = job.project.id;
  const routes = useRoutes();
  const { kind, measureFor, takeTool, choose } = useChoices(choices => ({
    kind: choices.kind,
    measureFor: choices.measureFor,
    takeTool: choices.takeTool,
    choose: choices.set,
  }));
  const isMeasuring = useChoices(({ tool }) => tool === kind);
  const { item, isJustMeasuring } = useActiveItem(kind);
  return {
    items,
    kind,
    activeId: item?.id,
    isJustMeasuring,
    pick: useCallback(
      (picked: LineItem) => measureFor(leaderToMeasure(job, picked)),
      [job, measureFor],
    ),
    edit: useCallback(
      ({ id }: LineItem) => routes.navigate('Item', { projectId, itemId: id }),
      [projectId, routes],
    ),
    addKit: () => routes.navigate('Kits', { projectId, sheetId }),
    justMeasure() {
      takeTool(isMeasuring ? kind : 'length');
      choose({ isJustMeasuring: !isJustMeasuring });
    },
  };
}
