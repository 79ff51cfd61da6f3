import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useChoices, useChoicesStore } from './useChoices';

/** Hiding an item only takes its shapes off the board: its quantity and cost stay in the bid. */
export function useVisibility(itemId: string) {
  const desk = useDesk();
  const choices = useChoicesStore();
  const isShown = useChoices(({ hiddenItemIds }) => !hiddenItemIds.has(itemId));
  const hide = (ids: readonly string[]) =>
    choices.setState({ hiddenItemIds: new Set(ids) });
  return {
    isShown,
    toggle() {
      const others = [...choices.getState().hiddenItemIds].filter(
        id => id !== itemId,
      );
      hide(isShown ? [...others, itemId] : others);
    },
    /** A second time brings the others back. */
    isolate() {
      const others = desk.job.items
        .map(({ id }) => id)
        .filter(id => id !== itemId);
      hide(
        others.every(id => choices.getState().hiddenItemIds.has(id))
          ? []
          : others,
      );
    },
  };
}
