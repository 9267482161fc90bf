import { findPairedBand } from '../../database/bandRepository';
import { getProfile } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import type { DailyReport } from '../../domain/advice/scoreState';
import { toIsoDate, type Timestamp } from '../../domain/dates';
import { loadDailySnapshot } from '../insights/loadDailySnapshot';
import { loadSafetyNotices } from '../safety/loadSafetyNotices';

export async function loadDailyReport(
  sql: SqlExecutor,
  now: Timestamp,
): Promise<DailyReport> {
  return {
    snapshot: await loadDailySnapshot(sql, now),
    notices: await loadSafetyNotices(sql, toIsoDate(now)),
    user: await getProfile(sql),
    bandMetrics: (await findPairedBand(sql))?.supportedMetrics ?? null,
  };
}
