import type { JobView } from '../../../shared/domain/job/Job';
import { addKit, type Addition } from './addKit';
import { builtInKits } from './builtInKits';
import type { Answer } from './Kit';
import { answered } from './questions';
import { withoutUnticked } from './ticking';

export interface KitOrder {
  readonly kitId: string;
  /** By each question's label. */
  readonly answers?: Readonly<Record<string, Answer>>;
  /** Items to leave out, by the part of their id after the kit's. */
  readonly without?: readonly string[];
  /** For a leader named the same way, the `kitItemId` of the project's item that is measured in its place. */
  readonly sources?: Readonly<Record<string, string>>;
}

/** Adds a bundled kit at its starting prices, without the picker. */
export function addBuiltInKit(
  job: JobView,
  { kitId, answers = {}, without = [], sources = {} }: KitOrder,
): Addition {
  const kit = builtInKits(job.project.unitSystem).find(
    ({ id }) => id === kitId,
  );
  if (!kit) {
    throw new Error(`There is no kit “${kitId}”.`);
  }
  const unticked = new Set(without.map(key => `${kitId}.${key}`));
  return addKit(
    job,
    { ...kit, items: withoutUnticked(answered(kit, answers).items, unticked) },
    Object.fromEntries(
      Object.entries(sources).map(([key, sourceId]) => [
        `${kitId}.${key}`,
        job.items.filter(({ kitItemId }) => kitItemId === sourceId),
      ]),
    ),
  );
}
