import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';
import type { SqlExecutor } from './types';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(
      `Database schema version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(schemaVersion);
  }
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }
  await runInTransaction(sql, async () => {
    for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
      await sql.execute(statement);
    }
    // A PRAGMA takes no bound parameter.
    await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
