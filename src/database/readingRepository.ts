import type { TimeRange } from '../domain/readings/readingSeries';
import type {
  BandMetric,
  SleepSession,
  StoredReading,
} from '../domain/readings/types';
import { VALUE_SCALE } from '../domain/readings/validateBatch';
import { insertFlatRows, insertRows } from './insertRows';
import type { SqlExecutor } from './types';

/** A reading's id is `measuredAt * IDS_PER_INSTANT` plus its metric's code. */
const IDS_PER_INSTANT = 8;

/** Append only: a metric's index is the code that stored ids hold. */
const METRICS_BY_CODE: readonly BandMetric[] = [
  'hr',
  'hrv',
  'rhr',
  'spo2',
  'skinTemp',
  'respRate',
  'steps',
];

type ReadingRow = [id: number, scaledValue: number, coverageMin: number];

/** Returns the readings in the range, oldest first. */
export async function listReadings(
  sql: SqlExecutor,
  { start, end }: TimeRange,
): Promise<StoredReading[]> {
  // One JSON text crosses the driver several times faster than a row object per reading.
  const [result] = await sql.execute<{ json: string }>(
    `SELECT json_group_array(json_array(id, scaled_value, coverage_min)) AS json
     FROM (SELECT * FROM readings WHERE id >= ? AND id < ? ORDER BY id)`,
    [start * IDS_PER_INSTANT, end * IDS_PER_INSTANT],
  );
  const rows: ReadingRow[] = JSON.parse(result?.json ?? '[]');
  return rows.map(row => ({
    metric: METRICS_BY_CODE[row[0] % IDS_PER_INSTANT] as BandMetric,
    measuredAt: Math.floor(row[0] / IDS_PER_INSTANT),
    value: row[1] / VALUE_SCALE,
    coverageMin: row[2],
  }));
}

/** Of two `readings` with the same metric and instant, the later one is kept. */
export function upsertReadings(
  sql: SqlExecutor,
  readings: readonly StoredReading[],
): Promise<void> {
  // One flat list spares a back-fill an array for each of its readings.
  const values: number[] = [];
  for (const { metric, measuredAt, value, coverageMin } of readings) {
    values.push(
      measuredAt * IDS_PER_INSTANT + METRICS_BY_CODE.indexOf(metric),
      Math.round(value * VALUE_SCALE),
      coverageMin,
    );
  }
  return insertFlatRows(
    sql,
    'INSERT OR REPLACE INTO readings (id, scaled_value, coverage_min)',
    { values, columnCount: 3 },
  );
}

/** Returns the sessions that start in the range, oldest first. */
export function listSleepSessions(
  sql: SqlExecutor,
  { start, end }: TimeRange,
): Promise<SleepSession[]> {
  return sql.execute(
    `SELECT started_at AS startedAt, ended_at AS endedAt, rem_min AS remMin,
       deep_min AS deepMin, light_min AS lightMin, awake_min AS awakeMin
     FROM sleep_sessions WHERE started_at >= ? AND started_at < ?
     ORDER BY started_at`,
    [start, end],
  );
}

export function upsertSleepSessions(
  sql: SqlExecutor,
  sessions: readonly SleepSession[],
): Promise<void> {
  return insertRows(
    sql,
    `INSERT OR REPLACE INTO sleep_sessions
       (started_at, ended_at, rem_min, deep_min, light_min, awake_min)`,
    sessions.map(session => [
      session.startedAt,
      session.endedAt,
      session.remMin,
      session.deepMin,
      session.lightMin,
      session.awakeMin,
    ]),
  );
}
