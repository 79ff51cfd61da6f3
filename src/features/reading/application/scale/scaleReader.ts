import { PAGE_ENTRIES } from '../../../../shared/application/pdf/PageEntries';
import { PLAN_SHELF } from '../../../../shared/application/PlanShelf';
import { recipe } from '../../../../shared/application/token';
import type { Drawing } from '../../../../shared/domain/entities';
import { BACKGROUND_WORK } from '../BackgroundWork';

export const SCALE_READER = recipe('ScaleReader', services => ({
  async read(sheet: Drawing, signal: AbortSignal) {
    const { readScale } = await import('./readScale');
    const work = services.get(BACKGROUND_WORK);
    const embedded = await services.get(PAGE_ENTRIES).scalesOf(sheet);
    return services
      .get(PLAN_SHELF)
      .use(sheet, document =>
        readScale({ sheet, document, work }, embedded, signal),
      );
  },
}));
