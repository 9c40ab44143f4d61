export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one statement and returns its rows, if any. */
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects.
   * Other transactions and statements on this database wait until it ends.
   */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Deletes a closed database. A missing database is not an error. */
  deleteDatabase(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The session token, in the platform keystore. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
