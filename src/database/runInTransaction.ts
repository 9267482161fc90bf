import type { SqlExecutor } from './types';

export async function runInTransaction<Result>(
  sql: SqlExecutor,
  work: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
