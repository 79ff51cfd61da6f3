import { explainFailure, StorageFullError } from '../domain/errors';
import {
  PROJECT_PARTS,
  toRemove,
  type Collection,
  type Records,
  type RecordStore,
  type Write,
} from './ports/RecordStore';
import { token } from './token';
import { Watched } from './Watched';

type SaveState = 'saved' | 'saving' | 'full' | 'failed';

interface Batch {
  readonly writes: readonly Write[];
  readonly projectId: string | undefined;
}

const keyOf = ({ collection, id }: Write) => `${collection} ${id}`;

/**
 * The one way to the database. Writes start at once and land in order. Those that find no room wait
 * in memory, and every read sees them as if they had landed.
 */
export class SaveQueue extends Watched {
  private waiting: Batch[] = [];
  /** Batches that failed for another reason than space, set aside so that they cannot jam the rest. */
  private setAside: Batch[] = [];
  private isFull = false;
  private lastFailure = '';
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: RecordStore) {
    super();
  }

  get state(): SaveState {
    if (this.isFull) {
      return 'full';
    }
    if (this.setAside.length > 0) {
      return 'failed';
    }
    return this.waiting.length > 0 ? 'saving' : 'saved';
  }

  /** Why the state is `failed`. */
  get failure(): string {
    return this.lastFailure;
  }

  /** For an edit that is already on screen: it is kept until it can be saved. */
  save(writes: readonly Write[], projectId?: string): void {
    this.waiting.push({ writes, projectId });
    this.inTurn(() => this.drain());
    this.announce();
  }

  /** For work that must leave nothing behind if it fails, such as a restore: it lands whole or rejects. */
  saveOrFail(writes: readonly Write[]): Promise<void> {
    return this.inTurn(async () => {
      await this.drain();
      if (this.isFull) {
        throw new StorageFullError();
      }
      await this.land(writes);
      this.announce();
    });
  }

  /** Tries all that is unsaved, and resolves once that has landed or failed again. */
  retry(): Promise<void> {
    return this.inTurn(async () => {
      this.waiting = [...this.setAside, ...this.waiting];
      this.setAside = [];
      await this.drain();
    });
  }

  /** Goes ahead of the waiting writes, so that it can make room for them. */
  removeProject(projectId: string): Promise<void> {
    return this.inTurn(async () => {
      const parts = await Promise.all(
        PROJECT_PARTS.map(async part =>
          (await this.store.list(part, projectId)).map(({ id }) =>
            toRemove(part, id),
          ),
        ),
      );
      await this.store.batch([
        ...parts.flat(),
        toRemove('projects', projectId),
      ]);
      this.waiting = this.waiting.filter(
        batch => batch.projectId !== projectId,
      );
      this.setAside = this.setAside.filter(
        batch => batch.projectId !== projectId,
      );
      await this.drain();
    });
  }

  get<C extends Collection>(
    collection: C,
    id: string,
  ): Promise<Records[C] | null> {
    return this.inTurn(async () => {
      const stored = await this.store.get(collection, id);
      const unsaved = this.unsaved(collection).get(id);
      return unsaved === undefined ? stored : unsaved;
    });
  }

  list<C extends Collection>(
    collection: C,
    projectId?: string,
    most?: number,
  ): Promise<Records[C][]> {
    return this.inTurn(async () => {
      const stored = await this.store.list(collection, projectId, most);
      const unsaved = this.unsaved(collection);
      const belongs = (record: object) =>
        projectId === undefined ||
        ('projectId' in record && record.projectId === projectId);
      return [
        ...stored.filter(({ id }) => !unsaved.has(id)),
        ...[...unsaved.values()].flatMap(record =>
          record && belongs(record) ? [record] : [],
        ),
      ].sort((a, b) => (a.id < b.id ? -1 : 1));
    });
  }

  private unsaved<C extends Collection>(
    collection: C,
  ): Map<string, Records[C] | null> {
    const writes = [...this.setAside, ...this.waiting].flatMap(
      batch => batch.writes,
    );
    return new Map(
      writes
        .filter(write => write.collection === collection)
        .map(({ id, record }) => [id, record as Records[C] | null]),
    );
  }

  /** Reads take turns with writes, or one could miss a batch that lands while it is under way. */
  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const done = this.turn.then(work);
    this.turn = done.catch(() => undefined);
    return done;
  }

  private async land(writes: readonly Write[]): Promise<void> {
    await this.store.batch(writes);
    if (this.setAside.length > 0) {
      // A retry must not put an older copy over these.
      const newer = new Set(writes.map(keyOf));
      this.setAside = this.setAside
        .map(batch => ({
          ...batch,
          writes: batch.writes.filter(write => !newer.has(keyOf(write))),
        }))
        .filter(batch => batch.writes.length > 0);
    }
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      const [batch] = this.waiting;
      try {
        await this.land(batch.writes);
      } catch (error) {
        if (error instanceof StorageFullError) {
          break;
        }
        this.setAside.push(batch);
        this.lastFailure = explainFailure(error);
      }
      this.waiting.shift();
    }
    this.isFull = this.waiting.length > 0;
    this.announce();
  }
}

export const SAVE_QUEUE = token<SaveQueue>('SaveQueue');
