import { listAlertsActiveSince } from '../../database/alertRepository';
import { findPairedBand } from '../../database/bandRepository';
import { listCycleLogs } from '../../database/cycleLogRepository';
import { getProfile } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import {
  carryOverScores,
  isAwaitingSleep,
} from '../../domain/advice/carryOver';
import type { DailyReport } from '../../domain/advice/scoreState';
import {
  addDays,
  getDayStart,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../../domain/dates';
import { loadCycleSummary } from '../cycle/loadCycleSummary';
import { loadDailySnapshot } from '../insights/loadDailySnapshot';
import { loadSafetyNotices } from '../safety/loadSafetyNotices';

async function loadCycleDay(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<DailyReport['cycle']> {
  const { isMenstruating, nextPeriod } = await loadCycleSummary(sql, today);
  const [log] = await listCycleLogs(sql, today, today);
  return {
    isMenstruating,
    isPeriodDue: nextPeriod?.firstDate === today,
    symptoms: log?.symptoms ?? [],
  };
}

export async function loadDailyReport(
  sql: SqlExecutor,
  now: Timestamp,
): Promise<DailyReport> {
  const today = toIsoDate(now);
  const user = await getProfile(sql);
  const snapshot = await loadDailySnapshot(sql, now);
  const yesterdayEnd = getDayStart(today) - 1;
  return {
    snapshot: isAwaitingSleep(snapshot, user.wakeTime, now)
      ? carryOverScores(snapshot, await loadDailySnapshot(sql, yesterdayEnd, 1))
      : snapshot,
    notices: await loadSafetyNotices(sql, today),
    openAlerts: await listAlertsActiveSince(sql, addDays(today, -1)),
    user,
    cycle: await loadCycleDay(sql, today),
    bandMetrics: (await findPairedBand(sql))?.supportedMetrics ?? null,
  };
}
