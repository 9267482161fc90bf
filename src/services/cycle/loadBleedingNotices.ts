import { listCycleLogs } from '../../database/cycleLogRepository';
import { findLatestPeriod } from '../../database/periodRepository';
import { listLifeStageChanges } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import {
  detectBleedingNotices,
  getFirstNoticeDate,
} from '../../domain/cycle/bleedingNotices';
import type { IsoDate } from '../../domain/dates';
import type { SafetyNotice } from '../../domain/safety/types';

export async function loadBleedingNotices(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<SafetyNotice[]> {
  return detectBleedingNotices(
    await listCycleLogs(sql, getFirstNoticeDate(today), today),
    await findLatestPeriod(sql, today),
    await listLifeStageChanges(sql),
    today,
  );
}
