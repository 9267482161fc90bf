import type { Period } from '../domain/cycle/types';
import type { IsoDate } from '../domain/dates';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

const SELECT_PERIODS =
  'SELECT start_date AS startDate, last_flow_date AS lastFlowDate, no_flow_date AS noFlowDate FROM periods';

/** Returns the latest period that starts on or before `date`. */
export async function findLatestPeriod(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<Period | null> {
  const [period] = await sql.execute<Period>(
    `${SELECT_PERIODS} WHERE start_date <= ? ORDER BY start_date DESC LIMIT 1`,
    [date],
  );
  return period ?? null;
}

/**
 * Returns, oldest first, the periods whose cycles overlap `firstDate` to
 * `lastDate`, the `lookbackCount` periods before them and the one after.
 */
export function listPeriodsAround(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
  lookbackCount: number,
): Promise<Period[]> {
  return sql.execute(
    `${SELECT_PERIODS}
     WHERE start_date >= IFNULL((SELECT start_date FROM periods WHERE start_date <= ?1
         ORDER BY start_date DESC LIMIT 1 OFFSET ?3), '')
       AND start_date <= IFNULL((SELECT MIN(start_date) FROM periods WHERE start_date > ?2), ?2)
     ORDER BY start_date`,
    [firstDate, lastDate, lookbackCount],
  );
}

/** Replaces the periods that start on or after `firstDate`. */
export async function replacePeriods(
  sql: SqlExecutor,
  firstDate: IsoDate,
  periods: readonly Period[],
): Promise<void> {
  await sql.execute('DELETE FROM periods WHERE start_date >= ?', [firstDate]);
  await insertRows(
    sql,
    'INSERT INTO periods',
    periods.map(period => [
      period.startDate,
      period.lastFlowDate,
      period.noFlowDate,
    ]),
  );
}

export async function insertConfirmedLongCycle(
  sql: SqlExecutor,
  startDate: IsoDate,
): Promise<void> {
  await sql.execute('INSERT OR IGNORE INTO confirmed_long_cycles VALUES (?)', [
    startDate,
  ]);
}

export async function listConfirmedLongCycles(
  sql: SqlExecutor,
): Promise<IsoDate[]> {
  const rows = await sql.execute<{ startDate: IsoDate }>(
    'SELECT start_date AS startDate FROM confirmed_long_cycles',
  );
  return rows.map(row => row.startDate);
}
