import type {
  OwnKit,
  Price,
  PriceLink,
  RecentFile,
  Settings,
  Trade,
} from '../../domain/entities';
import type { JobRecords } from '../../domain/job/changes';

export interface Records extends JobRecords {
  trades: Trade;
  recents: RecentFile;
  settings: Settings;
  kits: OwnKit;
  prices: Price;
  priceLinks: PriceLink;
}

export type Collection = keyof Records;

/** The collections whose records belong to a project. */
export const PROJECT_PARTS = [
  'measurements',
  'lineItems',
  'sheets',
  'recents',
] as const;

/** Puts a record, or removes it when `record` is null. */
export type Write = {
  [C in Collection]: {
    readonly collection: C;
    readonly id: string;
    readonly record: Records[C] | null;
  };
}[Collection];

export const toPut = <C extends Collection>(
  collection: C,
  record: Records[C],
) => ({ collection, id: record.id, record }) as Write;

export const toRemove = (collection: Collection, id: string): Write => ({
  collection,
  id,
  record: null,
});

/**
 * The local database. Slices reach it through the save queue. A write that finds no room rejects
 * with `StorageFullError`. Nothing cascades: removing a parent that still has children rejects.
 */
export interface RecordStore {
  get<C extends Collection>(
    collection: C,
    id: string,
  ): Promise<Records[C] | null>;
  /** In id order. `projectId` narrows one of the `PROJECT_PARTS`, and `most` cuts the list short. */
  list<C extends Collection>(
    collection: C,
    projectId?: string,
    most?: number,
  ): Promise<Records[C][]>;
  put<C extends Collection>(collection: C, record: Records[C]): Promise<void>;
  remove(collection: Collection, id: string): Promise<void>;
  /** All or nothing. Parents and children may come in any order, and the last write to a record wins. */
  batch(writes: readonly Write[]): Promise<void>;
}
