import type { SqlExecutor, SqlValue } from './types';

const ROWS_PER_STATEMENT = 500;

/**
 * Runs `insertClause VALUES (...), (...) conflictClause` over `rows`, which
 * must have equal lengths. Each statement is one call into the native driver.
 */
export async function insertRows(
  sql: SqlExecutor,
  insertClause: string,
  rows: readonly (readonly SqlValue[])[],
  conflictClause = '',
): Promise<void> {
  const tuple = `(${rows[0]?.map(() => '?').join()})`;
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(index, index + ROWS_PER_STATEMENT);
    const tuples = Array<string>(chunk.length).fill(tuple).join();
    await sql.execute(
      `${insertClause} VALUES ${tuples} ${conflictClause}`,
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}
