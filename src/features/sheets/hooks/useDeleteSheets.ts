import { removeSheets } from '../../../shared/domain/job/removals';
import { counted } from '../../../shared/domain/words';
import { useDesk, useEdit } from '../../../shared/ui/hooks/useJob';
import { askFirst } from '../../../shared/ui/kit';

/** One confirmation, with the count of what goes, and one undo step. Gives whether they went. */
export function useDeleteSheets(): (
  ids: readonly string[],
) => Promise<boolean> {
  const desk = useDesk();
  const edit = useEdit();
  return async ids => {
    const isOne = ids.length === 1;
    const what = isOne ? desk.job.sheet(ids[0])?.name : `${ids.length} sheets`;
    const count = ids.reduce(
      (sum, id) => sum + desk.job.measurementsOn(id).length,
      0,
    );
    const isSure = await askFirst({
      title: `Delete ${what}?`,
      message:
        count > 0
          ? `${isOne ? 'Its' : 'Their'} ${counted(count, 'measurement')} will be deleted too, and come off the bid.`
          : `${isOne ? 'It has' : 'They have'} no measurements, so the bid stays the same.`,
      action: 'Delete',
      danger: true,
    });
    return (
      isSure &&
      edit('Delete sheets', job => removeSheets(job, ids), `Deleted ${what}`)
    );
  };
}
