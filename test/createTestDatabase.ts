import initSqlJs from 'sql.js';
import { createSqlJsFile } from '../dev/sqlite/createSqlJsFile';
import { createDatabase } from '../src/database/createDatabase';

export async function createTestDatabaseFile(initialBytes?: Uint8Array) {
  return createSqlJsFile(await initSqlJs(), initialBytes);
}

/** Returns an empty, migrated, in-memory SQLite database. */
export async function createTestDatabase() {
  return createDatabase(await createTestDatabaseFile());
}
