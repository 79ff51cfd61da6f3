import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue, Statement } from '../SqlDriver';

const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });

/** Reads through SQLite's C functions, since the checks around `get` take most of the time of a long list. */
function rowReader({ capi, wasm }: Sqlite3Static, statement: number) {
  const c = wasm.exports;
  const cell = (column: number): SqlValue => {
    switch (c.sqlite3_column_type(statement, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_TEXT: {
        const start = c.sqlite3_column_text(statement, column);
        const end = start + c.sqlite3_column_bytes(statement, column);
        return utf8.decode(wasm.heap8u().subarray(start, end));
      }
      default:
        return c.sqlite3_column_double(statement, column);
    }
  };
  const columns = [...Array(capi.sqlite3_column_count(statement)).keys()];
  return () => columns.map(cell);
}

/** Runs a statement once for each set of parameters, and gives all its rows. */
export function execute(
  sqlite: Sqlite3Static,
  db: Database,
  { sql, runs }: Statement,
): SqlValue[][] {
  const statement = db.prepare(sql);
  try {
    const readRow = rowReader(sqlite, statement.pointer!);
    const rows: SqlValue[][] = [];
    let bound: SqlValue[] = [];
    for (const params of runs) {
      // Binding is slow and a value stays bound, so only those that differ from the last run's are bound again.
      params.forEach(
        (value, index) =>
          value !== bound[index] && statement.bind(index + 1, value),
      );
      while (statement.step()) {
        rows.push(readRow());
      }
      statement.reset();
      bound = params;
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
