import { removeItems } from '../../../shared/domain/job/removals';
import { counted } from '../../../shared/domain/words';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useRoutes } from '../../../shared/ui/routes';
import type { Warning } from '../domain/bidCheck';
import { useProjectEdit } from './useProjectEdit';
import { useWarnings } from './useWarnings';

export function useBidCheck() {
  const routes = useRoutes();
  const edit = useEdit();
  const change = useProjectEdit();
  const { projectId, dismissed, isEmpty } = useJob(job => ({
    projectId: job.project.id,
    dismissed: job.project.dismissedChecks.length,
    isEmpty: job.items.length === 0,
  }));
  const warnings = useWarnings();
  const unused = warnings.filter(({ isUnused }) => isUnused);
  return {
    warnings,
    unusedCount: unused.length,
    dismissed,
    isEmpty,
    goTo: ({ target }: Warning) =>
      'itemId' in target
        ? routes.navigate('Item', { projectId, ...target })
        : routes.navigate('Viewer', { projectId, ...target }),
    dismiss: ({ dismissKeys }: Warning) =>
      change(
        'Dismiss overlap',
        ({ dismissedChecks }) => ({
          dismissedChecks: [...dismissedChecks, ...dismissKeys],
        }),
        'Overlap dismissed',
      ),
    removeUnused: () =>
      edit(
        'Remove unused items',
        job =>
          removeItems(
            job,
            unused.map(({ id }) => id),
          ),
        `Removed ${counted(unused.length, 'unused item')}`,
      ),
    restore: () => change('Restore overlaps', () => ({ dismissedChecks: [] })),
  };
}
