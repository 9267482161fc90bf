import type { IsoDate } from '../domain/dates';
import type { DailyVitals } from '../domain/vitals/types';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

const COLUMNS: Record<keyof DailyVitals, string> = {
  date: 'date',
  wearMinutes: 'wear_minutes',
  steps: 'steps',
  nightEndedAt: 'night_ended_at',
  rhr: 'rhr',
  sleepingHr: 'sleeping_hr',
  hrv: 'hrv',
  spo2: 'spo2',
  respRate: 'resp_rate',
  skinTemp: 'skin_temp',
  sleepMin: 'sleep_min',
  sleepEfficiency: 'sleep_efficiency',
  deepMin: 'deep_min',
  remMin: 'rem_min',
};
const FIELDS = Object.keys(COLUMNS) as (keyof DailyVitals)[];

type DailyVitalsRow = {
  [Field in keyof DailyVitals]-?: DailyVitals[Field] | null;
};

function toDailyVitals(row: DailyVitalsRow): DailyVitals {
  const day: Partial<Record<keyof DailyVitals, unknown>> = {};
  for (const field of FIELDS) {
    if (row[field] !== null) {
      day[field] = row[field];
    }
  }
  return day as DailyVitals;
}

/** Returns the days that have data from `firstDate` to `lastDate`, oldest first. */
export async function listDailyVitals(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DailyVitals[]> {
  const rows = await sql.execute<DailyVitalsRow>(
    `SELECT ${FIELDS.map(field => `${COLUMNS[field]} AS ${field}`).join()}
     FROM daily_vitals WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map(toDailyVitals);
}

export async function hasDailyVitals(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.execute('SELECT 1 FROM daily_vitals LIMIT 1');
  return rows.length > 0;
}

export function upsertDailyVitals(
  sql: SqlExecutor,
  days: readonly DailyVitals[],
): Promise<void> {
  return insertRows(
    sql,
    `INSERT OR REPLACE INTO daily_vitals (${Object.values(COLUMNS).join()})`,
    days.map(day => FIELDS.map(field => day[field] ?? null)),
  );
}

export async function deleteDailyVitals(
  sql: SqlExecutor,
  dates: readonly IsoDate[],
): Promise<void> {
  await sql.execute(
    'DELETE FROM daily_vitals WHERE date IN (SELECT value FROM json_each(?))',
    [JSON.stringify(dates)],
  );
}
