import type { LineItem } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { unitOf } from '../../../shared/domain/units/units';
import { useDesk, useEdit } from '../../../shared/ui/hooks/useJob';

type Fields = Partial<LineItem>;

/** Edits one item as it is now, with any `others` that change with it. An edit that costs the item its price says so, with Undo. */
export function useItemEdit(itemId: string) {
  const desk = useDesk();
  const edit = useEdit();
  return (
    fields: Fields | ((job: JobView, item: LineItem) => Fields),
    others: readonly LineItem[] = [],
  ): boolean => {
    // A field commits as it unmounts, by when its item or project may have gone.
    const item = desk.projectId ? desk.job.item(itemId) : undefined;
    if (!item) {
      return false;
    }
    const next = {
      ...item,
      ...(typeof fields === 'function' ? fields(desk.job, item) : fields),
    };
    const losesPrice =
      next.unit !== item.unit &&
      item.unitCost !== null &&
      next.unitCost === null;
    return edit(
      'Edit item',
      job => [
        updated('lineItems', item, next),
        ...others.map(other =>
          updated('lineItems', job.item(other.id)!, other),
        ),
      ],
      losesPrice
        ? `Now in ${unitOf(next.unit).name}, so the price per ${item.unit} was cleared`
        : undefined,
    );
  };
}
