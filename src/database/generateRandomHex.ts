import type { SqlExecutor } from './types';

/** Hermes has no `crypto`; SQLite seeds its generator from the operating system. */
export async function generateRandomHex(
  sql: SqlExecutor,
  byteCount: number,
): Promise<string> {
  const [row] = await sql.execute<{ hex: string }>(
    'SELECT hex(randomblob(?)) AS hex',
    [byteCount],
  );
  if (!row) {
    throw new Error(`randomblob(${byteCount}) returned no row`);
  }
  return row.hex;
}
