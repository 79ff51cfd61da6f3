import { settle } from '../numbers/decimal';
import { lengthParser } from '../numbers/parseLength';
import {
  accepted,
  orBlank,
  parseNumber,
  refused,
  where,
  type Parser,
} from '../numbers/parseNumber';
import {
  degreesOf,
  type Amount,
  type TapeUnit,
  type UnitSystem,
} from '../units/units';

export type SlotValue = string | number | boolean | Amount | null;

/** One input of a form, with its rule. */
export interface Slot<T extends SlotValue = SlotValue> {
  /** Its accessible name, which is unique in the form. */
  readonly name: string;
  /** A shorter label to show. */
  readonly caption?: string;
  /** What it holds, to the last digit, until the user types. */
  readonly value?: T;
  readonly parse: Parser<T>;
  readonly keys: 'words' | 'number' | 'length';
  /** The unit of a length that is typed without one. */
  readonly bareUnit?: TapeUnit;
  readonly options?: readonly {
    readonly value: T;
    readonly label: string;
    readonly colour?: string;
  }[];
  /** For a number that is typed in another measure than it is stored in. */
  readonly shownAs?: (value: number) => number;
  readonly suffix?: string;
  readonly hint?: string;
  readonly placeholder?: SlotValue;
}

/** Gives what a slot holds, or throws a `SlotRefusal`. */
export type Take = <T extends SlotValue>(slot: Slot<T>) => T;

/** Some inputs, and what they make together. */
export interface SlotGroup<T> {
  readonly slots: readonly Slot[];
  build(take: Take): T;
}

export class SlotRefusal extends Error {
  override name = 'SlotRefusal';

  constructor(
    readonly slotName: string,
    problem: string,
  ) {
    super(problem);
  }
}

/** What a bare number means: walls and rooms are `long`; depths, spacings and ducts are `short`. */
export const BARE_UNITS: Record<
  UnitSystem,
  Record<'long' | 'short', TapeUnit>
> = {
  imperial: { long: 'ft', short: 'in' },
  metric: { long: 'm', short: 'mm' },
};

type Extras = Pick<Slot, 'caption' | 'suffix' | 'hint' | 'placeholder'>;

export const lengthSlot = (
  name: string,
  value: Amount | undefined,
  bareUnit: TapeUnit,
  extras?: Extras,
): Slot<Amount> => ({
  name,
  value,
  bareUnit,
  parse: lengthParser(bareUnit),
  keys: 'length',
  ...extras,
});

export const numberSlot = (
  name: string,
  value: number | undefined,
  parse: Parser<number>,
  extras?: Extras,
): Slot<number> => ({ name, value, parse, keys: 'number', ...extras });

export const wordsSlot = (
  name: string,
  value: string | undefined,
  extras?: Extras,
): Slot<string> => ({
  name,
  value,
  parse: text => accepted(text.trim()),
  keys: 'words',
  ...extras,
});

/** The first option stands until another is chosen. */
export const choiceSlot = <const T extends string | number | boolean>(
  name: string,
  value: NoInfer<T> | undefined,
  options: NonNullable<Slot<T>['options']>,
): Slot<T> => ({
  name,
  value: value ?? options[0].value,
  options,
  keys: 'words',
  parse(text) {
    const chosen = options.find(option => String(option.value) === text);
    return chosen ? accepted(chosen.value) : refused('Choose one.');
  },
});

export const optional = <T extends SlotValue>(
  slot: Slot<T>,
): Slot<T | null> => ({ ...slot, parse: orBlank(slot.parse) });

export const parseTally = where(
  parseNumber,
  value => Number.isInteger(value) && value >= 0,
  'Enter a whole number, 0 or more.',
);

const parseAngle = where(
  parseNumber,
  angle => angle >= 0 && angle <= 75,
  'Enter 0° to 75°.',
);

/** Roofers write a pitch as 6/12 or 6:12, which is a rise of 6 and not a half, or else in degrees. */
export const parseRise = where<number>(
  (text, mark) => {
    const degrees = /^(.*?)(?:°|deg(?:rees)?)\s*$/i.exec(text);
    if (!degrees) {
      return parseNumber(text.trim().replace(/(?:[/:]|in) ?12$/i, ''), mark);
    }
    const angle = parseAngle(degrees[1], mark);
    return angle.ok
      ? accepted(settle(12 * Math.tan((angle.value * Math.PI) / 180)))
      : angle;
  },
  rise => rise >= 0 && rise <= 48,
  'Enter a rise from 0 to 48.',
);

/** A bare number is a rise in 12 in an imperial project, and degrees in a metric one. */
export const riseSlot = (
  name: string,
  value: number | undefined,
  system: UnitSystem,
): Slot<number> => ({
  name,
  value,
  keys: 'length',
  ...(system === 'imperial'
    ? {
        parse: parseRise,
        suffix: 'in 12',
        hint: 'Or an angle, such as 30 deg.',
      }
    : {
        parse: (text, mark) =>
          parseRise(/^[\d\s.,-]*$/.test(text) ? `${text}°` : text, mark),
        shownAs: degreesOf,
        suffix: 'degrees',
        hint: 'Or a rise, such as 6:12.',
      }),
});
