export type SqlValue = string | number | null;

/** A statement that runs once for each set of parameters. */
export interface Statement {
  readonly sql: string;
  readonly runs: SqlValue[][];
}

/** One open SQLite connection. Either call rejects with `StorageFullError` when there is no room. */
export interface SqlDriver {
  /** Runs any one statement, and gives its rows with their columns in order. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  /** All or nothing, with no other call let in between. */
  transact(statements: readonly Statement[]): Promise<void>;
}
