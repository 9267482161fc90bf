import type { NightVitals } from '../domain/cycle/types';
import type { IsoDate } from '../domain/dates';
import type { SqlExecutor } from './types';

/** Returns the nights with a skin temperature from `firstDate` to `lastDate`, oldest first. */
export async function listNightVitals(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<NightVitals[]> {
  const rows = await sql.execute<{
    date: IsoDate;
    skinTemp: number;
    rhr: number | null;
  }>(
    `SELECT date, skin_temp AS skinTemp, rhr FROM daily_vitals
     WHERE date BETWEEN ? AND ? AND skin_temp IS NOT NULL ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map(row => ({ ...row, rhr: row.rhr ?? undefined }));
}
