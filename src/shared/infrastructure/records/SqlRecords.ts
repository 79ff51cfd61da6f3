import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import migrations from '../../../../drizzle/migrations.json';
import {
  toPut,
  toRemove,
  type Collection,
  type Records,
  type RecordStore,
  type Write,
} from '../../application/ports/RecordStore';
import { bringUpToDate } from './bringUpToDate';
import * as schema from './schema';
import type { SqlDriver, SqlValue, Statement } from './SqlDriver';

type Table = SQLiteTable & { id: SQLiteColumn; projectId?: SQLiteColumn };

/** Parents come before their children. A field with no column fails to compile here. */
const TABLES: Record<Collection, Table> = {
  trades: schema.trades,
  projects: schema.projects,
  sheets: schema.sheets,
  lineItems: schema.lineItems,
  measurements: schema.measurements,
  recents: schema.recents,
  settings: schema.settings,
  kits: schema.kits,
  prices: schema.prices,
  priceLinks: schema.priceLinks,
} satisfies { [C in Collection]: { $inferSelect: Required<Records[C]> } };

/** Most values repeat the row before, and records never change, so each such run is parsed once and shared. */
function recordsFrom(table: Table, rows: readonly SqlValue[][]): object[] {
  const columns = Object.entries(getTableColumns(table));
  let record: Record<string, unknown> = Object.fromEntries(
    columns.map(([field]) => [field, null]),
  );
  return rows.map((row, index) => {
    record = { ...record };
    row.forEach((value, place) => {
      if (index === 0 || value !== rows[index - 1][place]) {
        const [field, column] = columns[place];
        record[field] =
          value === null ? null : column.mapFromDriverValue(value);
      }
    });
    return record;
  });
}

class SqlRecords implements RecordStore {
  private readonly db: SqliteRemoteDatabase;

  constructor(private readonly driver: SqlDriver) {
    this.db = drizzle(
      async (query, params) => ({ rows: await driver.query(query, params) }),
      // Drizzle reads the casing only from its third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  async get<C extends Collection>(collection: C, id: string) {
    const table: Table = TABLES[collection];
    const [record] = await this.db.select().from(table).where(eq(table.id, id));
    return (record as Records[C] | undefined) ?? null;
  }

  async list<C extends Collection>(
    collection: C,
    projectId?: string,
    most = -1,
  ) {
    const table: Table = TABLES[collection];
    const rows = await this.db
      .select()
      .from(table)
      .where(
        projectId === undefined
          ? undefined
          : table.projectId && eq(table.projectId, projectId),
      )
      .orderBy(table.id)
      .limit(most)
      .values();
    return recordsFrom(table, rows) as Records[C][];
  }

  put<C extends Collection>(collection: C, record: Records[C]) {
    return this.batch([toPut(collection, record)]);
  }

  remove(collection: Collection, id: string) {
    return this.batch([toRemove(collection, id)]);
  }

  async batch(writes: readonly Write[]) {
    const puts: Statement[] = [];
    const removals: Statement[] = [];
    for (const [collection, table] of Object.entries(TABLES)) {
      const latest = new Map<string, object | null>();
      writes.forEach(
        write =>
          write.collection === collection && latest.set(write.id, write.record),
      );
      const kept = [...latest.values()].filter(record => record !== null);
      const gone = [...latest.keys()].filter(id => latest.get(id) === null);
      if (kept.length > 0) {
        puts.push(this.putting(table, kept));
      }
      if (gone.length > 0) {
        removals.unshift(this.removing(table, gone));
      }
    }
    if (writes.length > 0) {
      await this.driver.transact([...puts, ...removals]);
    }
  }

  /** An upsert, since INSERT OR REPLACE deletes the old row from under its children. */
  private putting(table: Table, records: readonly object[]): Statement {
    const columns = Object.entries(getTableColumns(table));
    const placeholders = columns.map(([field]) => [
      field,
      sql.placeholder(field),
    ]);
    // Setting the id, even to itself, would have SQLite search every table of children.
    const newValues = columns
      .filter(([field]) => field !== 'id')
      .map(([field]) => [
        field,
        sql`excluded.${sql.identifier(toSnakeCase(field))}`,
      ]);
    const insert = this.db
      .insert(table)
      .values(Object.fromEntries(placeholders));
    const query = insert.onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(newValues),
    });
    return {
      sql: query.toSQL().sql,
      runs: records.map(record =>
        columns.map(([field, column]) => {
          const value = (record as Record<string, unknown>)[field] ?? null;
          return value === null
            ? null
            : (column.mapToDriverValue(value) as SqlValue);
        }),
      ),
    };
  }

  private removing(table: Table, ids: readonly string[]): Statement {
    const query = this.db
      .delete(table)
      .where(eq(table.id, sql.placeholder('id')));
    return { sql: query.toSQL().sql, runs: ids.map(id => [id]) };
  }
}

/** The record store of every platform, over that platform's SQLite. */
export async function openRecords(driver: SqlDriver): Promise<RecordStore> {
  await bringUpToDate(driver, migrations);
  return new SqlRecords(driver);
}
