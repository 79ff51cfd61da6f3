import type { LineItem, Measurement, Project, Sheet } from '../entities';

export interface JobRecords {
  projects: Project;
  sheets: Sheet;
  lineItems: LineItem;
  measurements: Measurement;
}

export type JobCollection = keyof JobRecords;

/** One record before and after an edit. Null before is an addition, null after a removal. */
export interface ChangeTo<C extends JobCollection> {
  readonly collection: C;
  readonly id: string;
  readonly before: JobRecords[C] | null;
  readonly after: JobRecords[C] | null;
}

export type Change = { [C in JobCollection]: ChangeTo<C> }[JobCollection];

/** One edit: one undo step and one atomic write. It lists every record that it removes. */
export type ChangeSet = readonly Change[];

export const added = <C extends JobCollection>(
  collection: C,
  record: JobRecords[C],
): ChangeTo<C> => ({
  collection,
  id: record.id,
  before: null,
  after: record,
});

export const updated = <C extends JobCollection>(
  collection: C,
  record: JobRecords[C],
  fields: Partial<JobRecords[C]>,
): ChangeTo<C> => ({
  collection,
  id: record.id,
  before: record,
  after: { ...record, ...fields },
});

export const removed = <C extends JobCollection>(
  collection: C,
  record: JobRecords[C],
): ChangeTo<C> => ({
  collection,
  id: record.id,
  before: record,
  after: null,
});

export const reversed = (changes: ChangeSet): ChangeSet =>
  changes
    .map(
      change =>
        ({ ...change, before: change.after, after: change.before }) as Change,
    )
    .reverse();

/**
 * The same change made to the record as it is now, or null if that changes nothing. Only the fields
 * it touched are carried over, so undoing a rename keeps the thumbnail that was drawn since.
 */
export function replayedOn(
  change: Change,
  current: Change['before'],
): Change | null {
  const { before, after } = change;
  if (!before || !after) {
    return current === after
      ? null
      : ({ ...change, before: current } as Change);
  }
  const fieldsOf = (record: object) => record as Record<string, unknown>;
  const touched = Object.entries(after).filter(
    ([key, value]) =>
      current &&
      value !== fieldsOf(before)[key] &&
      value !== fieldsOf(current)[key],
  );
  return touched.length === 0
    ? null
    : ({
        ...change,
        before: current,
        after: { ...current, ...Object.fromEntries(touched) },
      } as Change);
}
