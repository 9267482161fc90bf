import {
  QUALIFYING_WEAR_MINUTES,
  REQUIRED_BASELINE_DAYS,
} from '../domain/baseline/baselineWindow';
import type { IsoDate } from '../domain/dates';
import type { SqlExecutor } from './types';

/** Returns the span of her first seven qualifying days from `sinceDate` on; null until there are seven. */
export async function findFirstBaselineSpan(
  sql: SqlExecutor,
  sinceDate: IsoDate | null,
): Promise<{ firstDate: IsoDate; lastDate: IsoDate } | null> {
  const rows = await sql.execute<{ date: IsoDate }>(
    'SELECT date FROM daily_vitals WHERE date >= ? AND wear_minutes >= ? ORDER BY date LIMIT ?',
    [sinceDate ?? '', QUALIFYING_WEAR_MINUTES, REQUIRED_BASELINE_DAYS],
  );
  const first = rows[0];
  const last = rows[REQUIRED_BASELINE_DAYS - 1];
  return first && last ? { firstDate: first.date, lastDate: last.date } : null;
}
