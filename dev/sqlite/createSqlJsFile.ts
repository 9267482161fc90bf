import type { Database, SqlJsStatic } from 'sql.js';
import type { DatabaseFile, SqlValue } from '../../src/database/types';

export interface SqlJsFile extends DatabaseFile {
  /** Returns the file's content; null before it is opened and after removal. */
  exportBytes(): Uint8Array | null;
}

function runStatement<Row>(
  database: Database,
  statement: string,
  parameters: readonly SqlValue[],
): Row[] {
  const prepared = database.prepare(statement, parameters as SqlValue[]);
  try {
    const rows: Row[] = [];
    // `getAsObject` would decode the column names again for every row.
    const columnNames = prepared.getColumnNames();
    while (prepared.step()) {
      const values = prepared.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    prepared.free();
  }
}

/** An in-memory SQLite file that outlives its connections, as a real one does. */
export function createSqlJsFile(
  sqlJs: SqlJsStatic,
  initialBytes?: Uint8Array,
): SqlJsFile {
  let database = initialBytes ? new sqlJs.Database(initialBytes) : null;

  return {
    async open() {
      const opened = (database ??= new sqlJs.Database());
      return {
        execute: async (statement, parameters = []) =>
          runStatement(opened, statement, parameters),
        close: async () => undefined,
      };
    },
    async remove() {
      database?.close();
      database = null;
    },
    exportBytes: () => database?.export() ?? null,
  };
}
