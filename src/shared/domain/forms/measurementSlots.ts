import type {
  LineItem,
  Measurement,
  Opening,
  Overrides,
  TapeReading,
} from '../entities';
import type { JobView } from '../job/Job';
import { reachedBy } from '../job/reach';
import { parseAboveZero, parseWholeNumber } from '../numbers/parseNumber';
import { unitOf, type Amount, type UnitSystem } from '../units/units';
import { listed } from '../words';
import {
  BARE_UNITS,
  lengthSlot,
  numberSlot,
  optional,
  parseTally,
  riseSlot,
  type Slot,
  type SlotGroup,
} from './slots';

export function rectangleSlots(
  system: UnitSystem,
  sides?: { length: Amount; width: Amount },
): SlotGroup<TapeReading> {
  const length = lengthSlot('Length', sides?.length, BARE_UNITS[system].long);
  const width = lengthSlot('Width', sides?.width, BARE_UNITS[system].long);
  return {
    slots: [length, width],
    build: take => ({
      type: 'rectangle',
      length: take(length),
      width: take(width),
    }),
  };
}

export function runSlots(
  system: UnitSystem,
  run?: Amount,
): SlotGroup<TapeReading> {
  const length = lengthSlot('Length', run, BARE_UNITS[system].long);
  return {
    slots: [length],
    build: take => ({ type: 'amount', amount: take(length) }),
  };
}

const amountSlots = (
  slot: Slot<number>,
  unit: string,
): SlotGroup<TapeReading> => ({
  slots: [slot],
  build: take => ({ type: 'amount', amount: { value: take(slot), unit } }),
});

/** Hours, days and weeks come in fractions; things do not. */
export function countSlots(
  item: LineItem | undefined,
  count?: number,
): SlotGroup<TapeReading> {
  const isTime = item?.steps.length === 0 && !unitOf(item.unit).whole;
  return amountSlots(
    isTime
      ? numberSlot('How many', count, parseAboveZero, { suffix: item.unit })
      : numberSlot('How many', count, parseWholeNumber),
    'EA',
  );
}

/** The inputs that edit a typed measurement. */
export function readingSlots(
  typed: TapeReading,
  item: LineItem,
  system: UnitSystem,
): SlotGroup<TapeReading> {
  if (typed.type === 'rectangle') {
    return rectangleSlots(system, typed);
  }
  const { value, unit } = typed.amount;
  switch (item.kind) {
    case 'length':
      return runSlots(system, typed.amount);
    case 'count':
      return countSlots(item, value);
    case 'area':
      return amountSlots(
        numberSlot('Area', value, parseAboveZero, { suffix: unit }),
        unit,
      );
  }
}

/** One input for each size that this measurement could replace, in its item or a follower. */
export function overrideSlots(
  job: JobView,
  item: LineItem,
  { overrides }: Measurement,
): SlotGroup<Overrides> {
  const { long, short } = BARE_UNITS[job.project.unitSystem];
  const all: [keyof Overrides, Slot][] = [
    ['height', lengthSlot('Height', overrides.height, long)],
    ['depth', lengthSlot('Depth', overrides.depth, short)],
    ['rise', riseSlot('Pitch', overrides.rise, job.project.unitSystem)],
    ['dropCount', numberSlot('Drops', overrides.dropCount, parseTally)],
    ['drop', lengthSlot('Drop length', overrides.drop, long)],
  ];
  const offered = all.flatMap(([key, slot]) => {
    const reached = reachedBy(job, item, key);
    const hint = `For ${listed(reached.map(each => each.item.name))}`;
    return reached.length === 0
      ? []
      : {
          key,
          slot: optional({ ...slot, hint, placeholder: reached[0].usual }),
        };
  });
  return {
    slots: offered.map(({ slot }) => slot),
    build(take) {
      const typed = Object.fromEntries(
        offered.map(({ key, slot }) => [key, take(slot)]),
      );
      return Object.fromEntries(
        Object.entries({ ...overrides, ...typed }).filter(
          ([, size]) => size !== null,
        ),
      );
    },
  };
}

const USUAL_OPENINGS = {
  imperial: { door: [3, 80 / 12], window: [3, 5] },
  metric: { door: [0.9, 2.1], window: [1.2, 1.2] },
};

export function usualOpening(
  type: Opening['type'],
  system: UnitSystem,
): Opening {
  const [width, height] = USUAL_OPENINGS[system][type].map(value => ({
    value,
    unit: BARE_UNITS[system].long,
  }));
  return { type, count: 1, width, height };
}

/** `title` tells one row of openings from the next: "Door 1". */
export function openingSlots(
  title: string,
  opening: Opening,
  system: UnitSystem,
): SlotGroup<Opening> {
  const { long } = BARE_UNITS[system];
  const count = numberSlot(`${title} count`, opening.count, parseWholeNumber, {
    caption: 'Count',
  });
  const width = lengthSlot(`${title} width`, opening.width, long, {
    caption: 'Width',
  });
  const height = lengthSlot(`${title} height`, opening.height, long, {
    caption: 'Height',
  });
  return {
    slots: [count, width, height],
    build: take => ({
      type: opening.type,
      count: take(count),
      width: take(width),
      height: take(height),
    }),
  };
}
