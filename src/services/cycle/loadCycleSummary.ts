import { listCycleLogs } from '../../database/cycleLogRepository';
import type { SqlExecutor } from '../../database/types';
import {
  RECENT_LOG_DAYS,
  summarizeCycle,
  type CycleSummary,
} from '../../domain/cycle/summarizeCycle';
import { addDays, type IsoDate } from '../../domain/dates';
import { loadCycleHistory } from './loadCycleHistory';

export async function loadCycleSummary(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<CycleSummary> {
  return summarizeCycle(
    await loadCycleHistory(sql, today, today),
    await listCycleLogs(sql, addDays(today, 1 - RECENT_LOG_DAYS), today),
    today,
  );
}
