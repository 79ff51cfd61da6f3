import { PLAN_SHELF } from '../../../../shared/application/PlanShelf';
import { recipe } from '../../../../shared/application/token';
import type { Drawing } from '../../../../shared/domain/entities';
import type { Box } from '../../../../shared/domain/geometry/points';
import type { Pattern } from '../../domain/symbols/Pattern';
import { BACKGROUND_WORK, type WorkOptions } from '../BackgroundWork';
import type { OpenSheet } from '../OpenSheet';

export const SYMBOL_FINDER = recipe('SymbolFinder', services => {
  const work = services.get(BACKGROUND_WORK);
  const opening = <T>(sheet: Drawing, read: (open: OpenSheet) => Promise<T>) =>
    services
      .get(PLAN_SHELF)
      .use(sheet, document => read({ sheet, document, work }));
  return {
    /** Null when there is no symbol in the box. */
    async findLike(sheet: Drawing, box: Box, options: WorkOptions) {
      const { findLike } = await import('./findLike');
      return opening(sheet, open => findLike(open, box, options));
    },
    async findMore(sheet: Drawing, pattern: Pattern, options: WorkOptions) {
      const { searchSheet } = await import('./searchSheet');
      return opening(sheet, open => searchSheet(open, pattern, options));
    },
  };
});
