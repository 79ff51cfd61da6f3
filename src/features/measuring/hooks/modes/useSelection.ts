import { useJob } from '../../../../shared/ui/hooks/useJob';
import {
  select,
  stillThere,
  type SelectingEvent,
} from '../../domain/selecting';
import { useChoices, useChoicesStore } from '../useChoices';
import { useOpenSheet } from '../useOpenSheet';

/** What is selected on the open sheet. Selecting one shape makes its item the active one. */
export function useSelection() {
  const { sheet } = useOpenSheet();
  const choices = useChoicesStore();
  const { job } = useJob(open => ({
    job: open,
    shapes: open.measurementsOn(sheet.id),
  }));
  const stored = useChoices(({ selection, hiddenItemIds }) => ({
    selection,
    hiddenItemIds,
  }));
  const shown = ({ selection, hiddenItemIds }: typeof stored) =>
    stillThere(selection, id => {
      const shape = job.measurement(id);
      return shape?.sheetId === sheet.id && !hiddenItemIds.has(shape.lineItemId)
        ? shape
        : undefined;
    });
  const selectionNow = () => shown(choices.getState());

  return {
    selection: shown(stored),
    selectionNow,
    send(event: SelectingEvent) {
      const selection = select(selectionNow(), event);
      const only =
        selection.parts.length === 1 && job.measurement(selection.parts[0].id);
      choices.setState({ selection });
      if (only) {
        choices.getState().activate({ id: only.lineItemId, kind: only.kind });
      }
    },
  };
}
