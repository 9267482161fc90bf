import type { CycleLog, FlowLog } from '../domain/cycle/types';
import type { IsoDate } from '../domain/dates';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './types';

interface CycleLogRow extends FlowLog {
  symptoms: string;
  hasHeavyFlowWarning: number;
}

/** Returns the logs from `firstDate` to `lastDate`, oldest first. */
export async function listCycleLogs(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<CycleLog[]> {
  const rows = await sql.execute<CycleLogRow>(
    `SELECT date, flow, symptoms, has_heavy_flow_warning AS hasHeavyFlowWarning
     FROM cycle_logs WHERE date BETWEEN ? AND ? ORDER BY date`,
    [firstDate, lastDate],
  );
  return rows.map(row => ({
    ...row,
    symptoms: JSON.parse(row.symptoms),
    hasHeavyFlowWarning: row.hasHeavyFlowWarning === 1,
  }));
}

/** Returns the flow of every log from `firstDate` on, oldest first. */
export function listFlowLogs(
  sql: SqlExecutor,
  firstDate: IsoDate,
): Promise<FlowLog[]> {
  return sql.execute(
    'SELECT date, flow FROM cycle_logs WHERE date >= ? ORDER BY date',
    [firstDate],
  );
}

export function upsertCycleLogs(
  sql: SqlExecutor,
  logs: readonly CycleLog[],
): Promise<void> {
  return insertRows(
    sql,
    'INSERT OR REPLACE INTO cycle_logs (date, flow, symptoms, has_heavy_flow_warning)',
    logs.map(log => [
      log.date,
      log.flow,
      JSON.stringify(log.symptoms),
      Number(log.hasHeavyFlowWarning),
    ]),
  );
}

export async function deleteCycleLog(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<void> {
  await sql.execute('DELETE FROM cycle_logs WHERE date = ?', [date]);
}

/** Gives `date` a medium flow, unless she has logged a period flow for it herself. */
export async function upsertAssessmentLog(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<void> {
  await sql.execute(
    `INSERT INTO cycle_logs VALUES (?, 'medium', '[]', 0, 1)
     ON CONFLICT (date) DO UPDATE SET flow = 'medium' WHERE flow IN ('none', 'spotting')`,
    [date],
  );
}

/** Deletes the logs from `firstDate` on that the assessment wrote and she never edited. */
export async function deleteAssessmentLogs(
  sql: SqlExecutor,
  firstDate: IsoDate,
): Promise<void> {
  await sql.execute(
    'DELETE FROM cycle_logs WHERE date >= ? AND is_from_assessment',
    [firstDate],
  );
}
