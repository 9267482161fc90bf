import type { Database } from '../src/database/types';

/** Returns the rows of every table, by table name. */
export function dumpDatabase(database: Database) {
  return database.read(async sql => {
    const tables = await sql.execute<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    );
    const rowsByTable: Record<string, Record<string, unknown>[]> = {};
    for (const { name } of tables) {
      rowsByTable[name] = await sql.execute(`SELECT * FROM ${name}`);
    }
    return rowsByTable;
  });
}
