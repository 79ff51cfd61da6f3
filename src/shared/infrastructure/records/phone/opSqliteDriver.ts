import { open } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../../../domain/errors';
import { APP_FOLDER, asWriteFailure } from '../../files/phone/appFolder';
import type { SqlDriver, SqlValue } from '../SqlDriver';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const SQLITE_CANTOPEN = 14;

async function guarded<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const { code } = error as { code?: number };
    if (code === SQLITE_IOERR || code === SQLITE_CANTOPEN) {
      throw await asWriteFailure(error);
    }
    throw code === SQLITE_FULL ? new StorageFullError() : error;
  }
}

export async function openOpSqlite(): Promise<SqlDriver> {
  const db = await guarded(() =>
    open({ name: 'tallyrod.db', location: APP_FOLDER }),
  );
  // op-sqlite starts a batch a tick late and a query at once, so a query could pass the write before it.
  let last: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => {
    const result = last.then(() => guarded(work));
    last = result.catch(() => undefined);
    return result;
  };

  const driver: SqlDriver = {
    query: (sql, params = []) =>
      inTurn(async () => {
        const { rawRows } = await db.executeRaw(sql, params);
        return rawRows as SqlValue[][];
      }),
    transact: statements =>
      inTurn(async () => {
        await db.executeBatch(statements.map(({ sql, runs }) => [sql, runs]));
      }),
  };
  await driver.query('PRAGMA journal_mode = wal');
  // Android gives SQLite no folder for temporary files.
  await driver.query('PRAGMA temp_store = memory');
  return driver;
}
