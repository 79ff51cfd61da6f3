import Database from 'better-sqlite3';
import { StorageFullError } from '../../src/shared/domain/errors';
import type {
  SqlDriver,
  SqlValue,
} from '../../src/shared/infrastructure/records/SqlDriver';

async function guarded<T>(work: () => T): Promise<T> {
  try {
    return work();
  } catch (error) {
    const { code, message } = error as { code: string; message: string };
    // The addon's own errors belong to whichever Jest sandbox loaded it first.
    throw code === 'SQLITE_FULL' ? new StorageFullError() : new Error(message);
  }
}

/** Real SQLite under Node. */
export const nodeSqlite = (db = new Database(':memory:')): SqlDriver => ({
  query: (sql, params = []) =>
    guarded(() => {
      const statement = db.prepare(sql);
      if (statement.reader) {
        return statement.raw().all(params) as SqlValue[][];
      }
      statement.run(params);
      return [];
    }),
  transact: statements =>
    guarded(
      db.transaction(() =>
        statements.forEach(({ sql, runs }) => {
          const statement = db.prepare(sql);
          runs.forEach(params => statement.run(params));
        }),
      ),
    ),
});
