import Database from 'better-sqlite3';
import { device, failure } from '../device';

/* @op-engineering/op-sqlite, over real SQLite. */

const databases = new WeakMap<object, Database.Database>();

export function open({ location }: { location: string }) {
  if (!device.folders.has(location)) {
    throw failure(14, 'unable to open database file');
  }
  const db = databases.get(device) ?? new Database(':memory:');
  databases.set(device, db);
  db.pragma('foreign_keys = OFF');

  function coded<T>(work: () => T): T {
    try {
      return work();
    } catch (error) {
      throw failure(1, (error as Error).message);
    }
  }

  return {
    executeRaw: async (sql: string, params: unknown[]) =>
      coded(() => {
        const statement = db.prepare(sql);
        if (statement.reader) {
          return { rawRows: statement.raw().all(params) };
        }
        statement.run(params);
        return { rawRows: [] };
      }),

    async executeBatch(commands: [sql: string, runs: unknown[][]][]) {
      // A batch waits for a queue that a plain query skips.
      await Promise.resolve();
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      if (device.isFull) {
        throw failure(device.os === 'ios' ? 13 : 10, 'disk is full');
      }
      coded(
        db.transaction(() =>
          commands.forEach(([sql, runs]) =>
            runs.forEach(params => db.prepare(sql).run(params)),
          ),
        ),
      );
    },
  };
}
