import type { Timestamp } from '../domain/dates';
import type { ManualMeasurement, ManualReading } from '../domain/manual/types';
import type { SqlExecutor } from './types';

const SELECT_READINGS =
  'SELECT id, kind, measured_at AS measuredAt, value, diastolic FROM manual_readings';

/** Returns the readings from `since` on, oldest first. */
export function listManualReadings(
  sql: SqlExecutor,
  since: Timestamp,
): Promise<ManualReading[]> {
  return sql.execute(
    `${SELECT_READINGS} WHERE measured_at >= ? ORDER BY measured_at, id`,
    [since],
  );
}

/** Returns at most `limit` readings, newest first. */
export function listLatestManualReadings(
  sql: SqlExecutor,
  limit: number,
): Promise<ManualReading[]> {
  return sql.execute(
    `${SELECT_READINGS} ORDER BY measured_at DESC, id DESC LIMIT ?`,
    [limit],
  );
}

export async function insertManualReading(
  sql: SqlExecutor,
  { kind, value, diastolic }: ManualMeasurement,
  measuredAt: Timestamp,
): Promise<void> {
  await sql.execute(
    'INSERT INTO manual_readings (kind, measured_at, value, diastolic) VALUES (?, ?, ?, ?)',
    [kind, measuredAt, value, diastolic],
  );
}

export async function deleteManualReading(
  sql: SqlExecutor,
  id: number,
): Promise<void> {
  await sql.execute('DELETE FROM manual_readings WHERE id = ?', [id]);
}
