import startSqlite, { type PreparedStatement } from '@sqlite.org/sqlite-wasm';
import { StorageFullError } from '../../../domain/errors';
import { holdLock } from '../../workers/browser/holdLock';
import type { SqlDriver, SqlValue } from '../SqlDriver';

/** Binding is the slow part, and a value stays bound, so only those that differ from the last run's are bound again. */
function runEach(
  statement: PreparedStatement,
  runs: readonly SqlValue[][],
): void {
  let bound: SqlValue[] = [];
  for (const params of runs) {
    params.forEach(
      (value, index) =>
        value !== bound[index] && statement.bind(index + 1, value),
    );
    statement.stepReset();
    bound = params;
  }
}

/** SQLite on the browser's private files. It works only in a worker, and in one worker at a time. */
export async function openWasmDriver(folder: string): Promise<SqlDriver> {
  // After a reload, the last page's worker can outlive it for a moment, with the files still open.
  const [{ capi, installOpfsSAHPoolVfs, SQLite3Error }] = await Promise.all([
    startSqlite(),
    holdLock(folder),
  ]);
  const pool = await installOpfsSAHPoolVfs({
    directory: folder,
    initialCapacity: 4,
    // Without this, a failure to open deletes the database.
    preserveOnInitFailure: true,
  });
  const db = new pool.OpfsSAHPoolDb('/tallyrod.db');

  async function guarded<T>(work: () => T): Promise<T> {
    try {
      return work();
    } catch (error) {
      // The pool reports a spent quota as an I/O error.
      const noRoom: number[] = [capi.SQLITE_FULL, capi.SQLITE_IOERR];
      throw error instanceof SQLite3Error &&
        noRoom.includes(error.resultCode & 0xff)
        ? new StorageFullError()
        : error;
    }
  }

  // The write-ahead log needs the exclusive lock here, and makes a write several times faster.
  await guarded(() =>
    db.exec(
      'PRAGMA locking_mode = exclusive; PRAGMA journal_mode = wal; PRAGMA journal_size_limit = 4194304; PRAGMA temp_store = memory',
    ),
  );

  return {
    query: (sql, params = []) =>
      guarded(
        () =>
          db.selectArrays(
            sql,
            params.length > 0 ? params : undefined,
          ) as SqlValue[][],
      ),
    transact: statements =>
      guarded(() => {
        db.exec('BEGIN');
        try {
          for (const { sql, runs } of statements) {
            const statement = db.prepare(sql);
            try {
              runEach(statement, runs);
            } finally {
              statement.finalize();
            }
          }
          db.exec('COMMIT');
        } finally {
          if (!capi.sqlite3_get_autocommit(db)) {
            db.exec('ROLLBACK');
          }
        }
      }),
  };
}
