import type { SqlExecutor, SqlValue } from './types';

const ROWS_PER_STATEMENT = 500;

/**
 * Runs `insertClause VALUES (...), (...) conflictClause` over `values`, which
 * holds the rows one after another. Each statement is one call into the native driver.
 */
export async function insertFlatRows(
  sql: SqlExecutor,
  insertClause: string,
  { values, columnCount }: { values: readonly SqlValue[]; columnCount: number },
  conflictClause = '',
): Promise<void> {
  const tuple = `(${'?,'.repeat(columnCount - 1)}?)`;
  const chunkLength = ROWS_PER_STATEMENT * columnCount;
  for (let index = 0; index < values.length; index += chunkLength) {
    const chunk = values.slice(index, index + chunkLength);
    const tuples = `${tuple},`.repeat(chunk.length / columnCount - 1) + tuple;
    await sql.execute(
      `${insertClause} VALUES ${tuples} ${conflictClause}`,
      chunk,
    );
  }
}

/** `insertFlatRows` for `rows` of equal lengths. */
export function insertRows(
  sql: SqlExecutor,
  insertClause: string,
  rows: readonly (readonly SqlValue[])[],
  conflictClause?: string,
): Promise<void> {
  return insertFlatRows(
    sql,
    insertClause,
    { values: rows.flat(), columnCount: rows[0]?.length ?? 1 },
    conflictClause,
  );
}
