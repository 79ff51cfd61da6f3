import { updated, type ChangeSet } from '../job/changes';
import type { JobView } from '../job/Job';
import { costOfParts } from './unitCost';

/** Sets a trade's hourly rate for the project, and reprices every hour of that trade at it. */
export function repriceLabour(
  job: JobView,
  tradeId: string,
  labourRate: number,
): ChangeSet {
  const { project } = job;
  return [
    updated('projects', project, {
      labourRates: { ...project.labourRates, [tradeId]: labourRate },
    }),
    ...job.items.flatMap(item => {
      if (
        item.tradeId !== tradeId ||
        !item.costParts ||
        item.costParts.labourRate === labourRate
      ) {
        return [];
      }
      const costParts = { ...item.costParts, labourRate };
      return updated('lineItems', item, {
        costParts,
        unitCost: costOfParts(costParts),
      });
    }),
  ];
}
