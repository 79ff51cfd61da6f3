import startSqlite from '@sqlite.org/sqlite-wasm';
import { StorageFullError } from '../../../domain/errors';
import { holdLock } from '../../workers/browser/holdLock';
import type { SqlDriver, Statement } from '../SqlDriver';
import { execute } from './execute';

const PRAGMAS = [
  // In a private window each read or write of a page is a round trip to another process.
  'page_size = 32768',
  // The write-ahead log needs the exclusive lock here, and makes a write several times faster.
  'locking_mode = exclusive',
  'journal_mode = wal',
  // A tab ends without closing the database, so each start reads the whole log.
  'wal_autocheckpoint = 200',
  'journal_size_limit = 4194304',
  'temp_store = memory',
];

/** SQLite on the browser's private files. It works only in a worker, and in one worker at a time. */
export async function openWasmDriver(folder: string): Promise<SqlDriver> {
  // After a reload, the last page's worker can outlive it for a moment, with the files still open.
  const [sqlite] = await Promise.all([startSqlite(), holdLock(folder)]);
  const { capi, installOpfsSAHPoolVfs, SQLite3Error } = sqlite;
  const pool = await installOpfsSAHPoolVfs({
    directory: folder,
    initialCapacity: 4,
    // Without this, a failure to open deletes the database.
    preserveOnInitFailure: true,
  });
  const db = new pool.OpfsSAHPoolDb('/tallyrod.db');

  // The pool reports a spent quota as an I/O error.
  const noRoom: number[] = [capi.SQLITE_FULL, capi.SQLITE_IOERR];
  const isOutOfRoom = (error: unknown) =>
    error instanceof SQLite3Error && noRoom.includes(error.resultCode & 0xff);

  async function guarded<T>(work: () => T): Promise<T> {
    try {
      return work();
    } catch (error) {
      throw isOutOfRoom(error) ? new StorageFullError() : error;
    }
  }

  await guarded(() => db.exec(PRAGMAS.map(each => `PRAGMA ${each};`)));

  function commit(statements: readonly Statement[]): void {
    db.exec('BEGIN');
    try {
      statements.forEach(statement => execute(sqlite, db, statement));
      db.exec('COMMIT');
    } finally {
      if (!capi.sqlite3_get_autocommit(db)) {
        db.exec('ROLLBACK');
      }
    }
  }

  return {
    query: (sql, params = []) =>
      guarded(() => execute(sqlite, db, { sql, runs: [params] })),
    transact: statements =>
      guarded(() => {
        try {
          commit(statements);
        } catch (error) {
          if (!isOutOfRoom(error)) {
            throw error;
          }
          // The browser grants room in large steps, so emptying the log into the database often needs less than growing it.
          db.exec('PRAGMA wal_checkpoint(RESTART)');
          commit(statements);
        }
      }),
  };
}
