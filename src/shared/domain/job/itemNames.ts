import type { Kind, LineItem } from '../entities';
import type { Dimension } from '../units/units';
import type { JobView } from './Job';

export const KIND_NAMES: Record<Kind, string> = {
  length: 'Length',
  area: 'Area',
  count: 'Count',
};

export const KINDS = Object.keys(KIND_NAMES) as readonly Kind[];

export const kindOf = (dimension: Dimension): Kind | undefined =>
  KINDS.find(kind => kind === dimension);

/** The first of a series of names, counted from 1, that none of these has. */
export function firstFreeName(
  items: readonly { readonly name: string }[],
  nameOf: (number: number) => string,
): string {
  const taken = new Set(items.map(item => item.name));
  let number = 1;
  while (taken.has(nameOf(number))) {
    number++;
  }
  return nameOf(number);
}

/** "Area 1", or the first such name that is free. */
export const freshItemName = (job: JobView, kind: Kind): string =>
  firstFreeName(job.items, number => `${KIND_NAMES[kind]} ${number}`);

/** Whether it still has the name that a measuring tool gave it. */
export const isUnnamed = ({ kind, name }: LineItem): boolean =>
  new RegExp(`^${KIND_NAMES[kind]} \\d+$`).test(name);
