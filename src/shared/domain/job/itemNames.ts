import type { Kind, LineItem } from '../entities';
import type { JobView } from './Job';

export const KIND_NAMES: Record<Kind, string> = {
  length: 'Length',
  area: 'Area',
  count: 'Count',
};

/** "Area 1", or the first such name that is free. */
export function freshItemName(job: JobView, kind: Kind): string {
  const taken = new Set(job.items.map(item => item.name));
  let number = 1;
  while (taken.has(`${KIND_NAMES[kind]} ${number}`)) {
    number++;
  }
  return `${KIND_NAMES[kind]} ${number}`;
}

/** Whether it still has the name that a measuring tool gave it. */
export const isUnnamed = ({ kind, name }: LineItem): boolean =>
  new RegExp(`^${KIND_NAMES[kind]} \\d+$`).test(name);
