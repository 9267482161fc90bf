import {
  deleteAssessmentLogs,
  upsertAssessmentLog,
} from '../../database/cycleLogRepository';
import type { SqlExecutor } from '../../database/types';
import { MIN_DAYS_BETWEEN_STARTS } from '../../domain/cycle/periods';
import { addDays, type IsoDate } from '../../domain/dates';
import { updatePeriods } from './updatePeriods';

/**
 * Stores the assessment's last period date as a log, which she can edit like
 * any other. It replaces an earlier answer that it contradicts.
 */
export async function recordPeriodStart(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<void> {
  const firstConflictDate = addDays(date, 1 - MIN_DAYS_BETWEEN_STARTS);
  await deleteAssessmentLogs(sql, firstConflictDate);
  await upsertAssessmentLog(sql, date);
  await updatePeriods(sql, firstConflictDate);
}
