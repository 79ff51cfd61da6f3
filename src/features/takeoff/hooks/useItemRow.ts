import { followsText } from '../../../shared/domain/job/followers';
import { measuredText } from '../../../shared/domain/quantities/working';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { useRoutes } from '../../../shared/ui/routes';

/** One item's row. Each reads its own line, so an edit draws only the rows that it reaches. */
export function useItemRow(itemId: string) {
  const notation = useNotation();
  const routes = useRoutes();
  const { line, ...words } = useJob(job => {
    const item = job.item(itemId);
    const alternate = job.project.alternates.find(
      ({ id }) => id === item?.alternate?.id,
    );
    return {
      line: job.line(itemId),
      currency: job.project.currency,
      follows: item ? followsText(job, item) : '',
      alternate:
        alternate &&
        `${item?.alternate?.role === 'add' ? 'Add' : 'Deduct'} alternate: ${alternate.name}`,
    };
  });
  return (
    line && {
      ...words,
      line,
      measured: measuredText(line, notation),
      quantity: notation.quantity(line.quantity, line.item.unit),
      open: () =>
        routes.navigate('Item', { projectId: line.item.projectId, itemId }),
    }
  );
}
