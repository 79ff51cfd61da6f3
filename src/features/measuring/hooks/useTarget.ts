import {
  GENERAL_TRADE,
  type Kind,
  type Measurement,
} from '../../../shared/domain/entities';
import type { ChangeSet } from '../../../shared/domain/job/changes';
import { freshItemName } from '../../../shared/domain/job/itemNames';
import type { JobView } from '../../../shared/domain/job/Job';
import { fromBase } from '../../../shared/domain/units/units';
import { INK } from '../../../shared/ui/board';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import {
  useNotation,
  useSettings,
  useTrade,
} from '../../../shared/ui/hooks/useServices';
import { measurementsAfter, type Target } from '../application/addShapes';
import { itemFor } from '../domain/activeItem';
import { useChoices } from './useChoices';
import { useLooks, useOpenSheet } from './useOpenSheet';

export const JUST_MEASURE = 'Just measure';

/** The item that the next shape of a kind goes to. With none yet, `name` is that of the item that will be made. */
export function useActiveItem(kind: Kind) {
  const { chosenId, isJustMeasuring } = useChoices(choices => ({
    chosenId: choices.itemIds[kind],
    isJustMeasuring: choices.isJustMeasuring,
  }));
  const { item, name } = useJob(job => {
    const found = isJustMeasuring ? undefined : itemFor(job, kind, chosenId);
    return {
      item: found,
      name:
        found?.name ??
        (isJustMeasuring ? JUST_MEASURE : freshItemName(job, kind)),
    };
  });
  const general = useTrade(GENERAL_TRADE.id);
  const look = useLooks().get(item?.id ?? '');
  return {
    item,
    name,
    look,
    isJustMeasuring,
    colour: isJustMeasuring ? INK.text : (look?.colour ?? general.color),
  };
}

/** All that is measured for an item so far, before any conversion. It follows a drag. */
export function useSoFar(itemId: string | undefined): string | undefined {
  const notation = useNotation();
  return useJob(job => {
    const source = itemId ? job.line(itemId)?.source : undefined;
    return (
      source &&
      notation.quantity(fromBase(source.total, source.unit), source.unit)
    );
  });
}

/** The active item, and the way to add to it on the open sheet. */
export function useTarget(kind: Kind) {
  const active = useActiveItem(kind);
  const { location, activate } = useChoices(choices => ({
    location: choices.location,
    activate: choices.activate,
  }));
  const target: Target = {
    kind,
    location,
    itemId: active.item?.id,
    sheetId: useOpenSheet().sheet.id,
    wastePct: useSettings().wastePct,
  };
  const edit = useEdit();
  return {
    ...active,
    /** One undo step. Gives the measurements that it made, or null if it was refused. */
    add(
      label: string,
      changesFor: (job: JobView, to: Target) => ChangeSet,
      toast?: string,
    ): Measurement[] | null {
      let changes: ChangeSet = [];
      if (!edit(label, job => (changes = changesFor(job, target)), toast)) {
        return null;
      }
      const made = measurementsAfter(changes);
      made
        .slice(0, 1)
        .forEach(({ lineItemId }) => activate({ id: lineItemId, kind }));
      return made;
    },
  };
}
