import { useState } from 'react';
import {
  countSlots,
  rectangleSlots,
  runSlots,
} from '../../../shared/domain/forms/measurementSlots';
import {
  BARE_UNITS,
  lengthSlot,
  wordsSlot,
  type Slot,
  type Take,
} from '../../../shared/domain/forms/slots';
import type { JobView } from '../../../shared/domain/job/Job';
import { useSlots } from '../../../shared/ui/forms/useSlots';
import { useAskBeforeLeaving } from '../../../shared/ui/hooks/useAskBeforeLeaving';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation, useSettings } from '../../../shared/ui/hooks/useServices';
import {
  addReading,
  figuresOf,
  itemForReadings,
} from '../application/addReading';
import {
  itemsFor,
  modeOf,
  readingsOf,
  spareName,
  type Reading,
  type ReadingMode,
} from '../domain/readings';

const ROOM_FIGURES = [' floor', ' perimeter', ' walls', ' ceiling'];

/** Carries on from the last reading: the given item's, or else the project's. */
function firstMode(job: JobView, itemId?: string): ReadingMode {
  const item = itemId ? job.item(itemId) : undefined;
  const last = readingsOf(job).find(
    ({ lineItemId }) => !item || lineItemId === item.id,
  );
  return last ? modeOf(last) : (item?.kind ?? 'room');
}

export type ReadingFormModel = ReturnType<typeof useReadingForm>;

export function useReadingForm(firstItemId?: string) {
  const { job } = useDesk();
  const settings = useSettings();
  const notation = useNotation();
  const edit = useEdit();
  const form = useSlots();
  const [mode, setMode] = useState(() => firstMode(job, firstItemId));
  /** Null asks for a new item. */
  const [picked, setPicked] = useState<
    Partial<Record<ReadingMode, string | null>>
  >({ [mode]: firstItemId });
  const [openEdges, setOpenEdges] = useState<readonly number[]>([]);
  const items = useJob(now => itemsFor(now, mode));
  const last = useJob(now =>
    readingsOf(now).find(each => modeOf(each) === mode),
  );

  const itemId =
    picked[mode] === undefined
      ? (items.find(({ id }) => id === firstItemId)?.id ?? last?.lineItemId)
      : picked[mode];
  const item = items.find(({ id }) => id === itemId);
  const isRoom = mode === 'room';
  const system = job.project.unitSystem;

  const itemName = wordsSlot(isRoom ? 'Floor finish name' : 'Item name', '', {
    placeholder: spareName(job, mode),
  });
  const name = wordsSlot(isRoom ? 'Room name' : 'Reading name', '', {
    placeholder: 'Such as Kitchen',
  });
  const location = wordsSlot('Location', '', {
    placeholder: 'Such as Level 2',
    hint: 'Stays set for the next readings.',
  });
  const height = lengthSlot(
    'Height',
    last?.overrides.height,
    BARE_UNITS[system].long,
  );
  const size =
    mode === 'count'
      ? countSlots(item)
      : mode === 'length'
        ? runSlots(system)
        : rectangleSlots(system);
  const sizes: readonly Slot[] = isRoom ? [...size.slots, height] : size.slots;

  const readingFrom = (take: Take): Reading => ({
    name: take(name),
    typed: size.build(take),
    height: isRoom ? take(height) : null,
    location: take(location),
    openEdges: isRoom ? openEdges : [],
  });
  const draft = form.peek(readingFrom);
  useAskBeforeLeaving(
    [name, ...size.slots].some(slot => form.textOf(slot).trim() !== ''),
    {
      title: 'Discard this reading?',
      message: 'To keep it, cancel and choose Add reading.',
    },
  );

  return {
    form,
    mode,
    items,
    item,
    slots: { itemName, name, sizes, location },
    openEdges,
    setOpenEdges,
    figures:
      draft &&
      figuresOf(job, settings, mode, draft)
        .map(
          (line, i) =>
            notation.quantity(
              line.measured,
              mode === 'count' && item?.steps.length === 0
                ? item.unit
                : line.item.unit,
            ) + (isRoom ? ROOM_FIGURES[i] : ''),
        )
        .join(' · '),
    setMode,
    pickItem: (id: string | null) => setPicked({ ...picked, [mode]: id }),
    /** Saves the reading, and readies the form for the next. */
    add(): boolean {
      const typed = form.read(take => ({
        reading: readingFrom(take),
        target: item ?? itemForReadings(job, settings, mode, take(itemName)),
      }));
      if (
        !typed ||
        !edit('Add reading', now =>
          addReading(now, settings, typed.target, typed.reading),
        )
      ) {
        return false;
      }
      setPicked({ ...picked, [mode]: typed.target.id });
      setOpenEdges([]);
      form.clear([location]);
      return true;
    },
  };
}
