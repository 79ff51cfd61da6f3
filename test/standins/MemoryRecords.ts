import {
  toPut,
  toRemove,
  type Collection,
  type Records,
  type RecordStore,
  type Write,
} from '../../src/shared/application/ports/RecordStore';
import { Disk } from './Disk';

type Row = Record<string, unknown>;

const PARENTS: [child: Collection, field: string, parent: Collection][] = [
  ['sheets', 'projectId', 'projects'],
  ['lineItems', 'projectId', 'projects'],
  ['lineItems', 'tradeId', 'trades'],
  ['measurements', 'projectId', 'projects'],
  ['measurements', 'lineItemId', 'lineItems'],
  ['measurements', 'sheetId', 'sheets'],
  ['recents', 'projectId', 'projects'],
];

const copyOf = <T>(value: unknown): T => JSON.parse(JSON.stringify(value));

export class MemoryRecords extends Disk implements RecordStore {
  /** While set, every read rejects with it. */
  readFailure: Error | null = null;
  /** How many batches have landed. */
  writeCount = 0;
  private readonly tables = new Map<Collection, Map<string, Row>>();

  async get<C extends Collection>(collection: C, id: string) {
    return copyOf<Records[C] | null>(this.readable(collection).get(id) ?? null);
  }

  async list<C extends Collection>(
    collection: C,
    projectId?: string,
    most?: number,
  ) {
    const rows = [...this.readable(collection).values()].filter(
      row => projectId === undefined || row.projectId === projectId,
    );
    return copyOf<Records[C][]>(rows)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .slice(0, most);
  }

  put<C extends Collection>(collection: C, record: Records[C]) {
    return this.batch([toPut(collection, record)]);
  }

  remove(collection: Collection, id: string) {
    return this.batch([toRemove(collection, id)]);
  }

  async batch(writes: readonly Write[]) {
    this.admitWrite(writes.some(write => write.record !== null));
    const before = writes.map(({ collection, id }) => ({
      collection,
      id,
      row: this.table(collection).get(id),
    }));
    writes.forEach(({ collection, id, record }) =>
      this.set(collection, id, copyOf(record)),
    );
    if (this.hasOrphans()) {
      before.forEach(({ collection, id, row }) =>
        this.set(collection, id, row),
      );
      throw new Error('FOREIGN KEY constraint failed');
    }
    this.writeCount++;
  }

  private hasOrphans() {
    return PARENTS.some(([child, field, parent]) => {
      const parents = this.table(parent);
      return [...this.table(child).values()].some(
        row => row[field] !== null && !parents.has(row[field] as string),
      );
    });
  }

  private set(collection: Collection, id: string, row?: Row | null) {
    if (row) {
      this.table(collection).set(id, row);
    } else {
      this.table(collection).delete(id);
    }
  }

  private readable(collection: Collection) {
    if (this.readFailure) {
      throw this.readFailure;
    }
    return this.table(collection);
  }

  private table(collection: Collection) {
    const table = this.tables.get(collection) ?? new Map<string, Row>();
    this.tables.set(collection, table);
    return table;
  }
}
