export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with bound `parameters` and returns its rows. */
  execute<Row = never>(
    statement: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** The SQLite file, as the platform's driver exposes it. */
export interface DatabaseFile {
  /** Opens the file, and creates it when it does not exist. */
  open(): Promise<SqlConnection>;
  /** Removes the closed file with its journal. */
  remove(): Promise<void>;
}

/**
 * Serialised access to the migrated database. `work` holds the only lock, so
 * it must use its `sql` parameter and never call these methods again.
 */
export interface Database {
  read<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs `work` in a transaction, which rolls back when it rejects. */
  write<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Closes the connection; the next access opens the file again. */
  close(): Promise<void>;
  /** Removes the file; the next access creates an empty one. */
  erase(): Promise<void>;
}

/** The statements that raise the schema version by one. */
export type Migration = readonly string[];
