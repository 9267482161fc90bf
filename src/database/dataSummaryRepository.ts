import type { DataSummary } from '../domain/privacy/types';
import type { SqlExecutor } from './types';

/** Band data is counted by its daily summaries, so the readings are never scanned. */
export async function getDataSummary(sql: SqlExecutor): Promise<DataSummary> {
  const [summary] = await sql.execute<DataSummary>(
    `SELECT
       (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS byteCount,
       (SELECT MIN(date) FROM daily_vitals) AS firstBandDate,
       (SELECT COUNT(*) FROM daily_vitals) AS bandDays,
       (SELECT COUNT(*) FROM manual_readings) AS manualReadings,
       (SELECT COUNT(*) FROM cycle_logs) AS cycleDays,
       COALESCE(
         (SELECT total_done_count FROM task_totals ORDER BY date DESC LIMIT 1), 0
       ) AS completedTasks,
       (SELECT COUNT(*) FROM alerts) AS alerts,
       (SELECT COUNT(*) FROM chat_exchanges) AS questions`,
  );
  return summary as DataSummary;
}
