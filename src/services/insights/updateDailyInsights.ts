import { findPairedBand } from '../../database/bandRepository';
import {
  claimPendingNotifications,
  insertAlerts,
  listAlertsActiveSince,
  updateAlertLastDate,
} from '../../database/alertRepository';
import {
  hasDailyVitals,
  listDailyVitals,
} from '../../database/dailyVitalsRepository';
import {
  getEpisodesBefore,
  getInsightsProgress,
  replaceDailyEpisodes,
  saveInsightsProgress,
} from '../../database/insightsRepository';
import type { SqlExecutor } from '../../database/types';
import { MAX_UNKNOWN_DAYS } from '../../domain/alerts/episodes';
import { reconcileAlerts } from '../../domain/alerts/reconcileAlerts';
import { HISTORY_DAYS } from '../../domain/baseline/baselineWindow';
import {
  addDays,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../../domain/dates';
import {
  evaluateDays,
  type DayResult,
} from '../../domain/insights/evaluateDay';
import { isNightPending } from '../../domain/vitals/pendingNight';
import { notifyAlerts } from '../alerts/notifyAlerts';
import type { ServiceContext, Topic } from '../context';
import { findEarliestAffectedDate } from '../cycle/findEarliestAffectedDate';
import { loadObservedDays } from './loadObservedDays';

/** Returns the earliest date with a change; the passing of a day counts as one. */
async function findChangedDate(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<IsoDate | null> {
  const { staleDate, evaluatedDate } = await getInsightsProgress(sql);
  if (staleDate === null && evaluatedDate === today) {
    return null;
  }
  return [staleDate ?? today, evaluatedDate ?? today, today].sort()[0] ?? today;
}

async function saveAlerts(
  sql: SqlExecutor,
  firstDate: IsoDate,
  results: readonly DayResult[],
  now: Timestamp,
): Promise<void> {
  const { newRecords, extendedRecords } = reconcileAlerts(
    results,
    await listAlertsActiveSince(sql, addDays(firstDate, -MAX_UNKNOWN_DAYS)),
    now,
  );
  await insertAlerts(sql, newRecords);
  for (const record of extendedRecords) {
    await updateAlertLastDate(sql, record);
  }
}

/** Returns false when there is nothing to evaluate. */
async function evaluateStaleDays(
  sql: SqlExecutor,
  now: Timestamp,
): Promise<boolean> {
  const today = toIsoDate(now);
  const changedDate = await findChangedDate(sql, today);
  if (!changedDate || !(await hasDailyVitals(sql))) {
    return false;
  }
  const firstDate = await findEarliestAffectedDate(sql, changedDate);
  const days = await listDailyVitals(
    sql,
    addDays(firstDate, -HISTORY_DAYS),
    today,
  );
  // A night that looked short at the last sync may have gone on since.
  const lastSyncAt = (await findPairedBand(sql))?.lastSyncAt ?? now;
  const knownUntil = Math.min(now, lastSyncAt);
  const pendingDate =
    days.find(day => isNightPending(day, knownUntil))?.date ?? null;
  const settledDays = days.filter(
    day => pendingDate === null || day.date < pendingDate,
  );
  const results = evaluateDays(
    await loadObservedDays(sql, settledDays, today),
    firstDate,
    await getEpisodesBefore(sql, firstDate),
  );
  await replaceDailyEpisodes(sql, firstDate, results);
  await saveAlerts(sql, firstDate, results, now);
  await saveInsightsProgress(sql, {
    staleDate: pendingDate,
    evaluatedDate: today,
  });
  return true;
}

/**
 * Evaluates the days from the earliest change up to today, lists their alerts
 * and notifies. It is one transaction, so a failed run leaves the days stale.
 * The caller's `changedTopics` share its event, so that the screens reload once.
 */
export async function updateDailyInsights(
  context: ServiceContext,
  changedTopics: readonly Topic[] = [],
): Promise<void> {
  const { hasChanged, claimedAlerts } = await context.database.write(
    async sql => ({
      hasChanged: await evaluateStaleDays(sql, context.clock.getTime()),
      claimedAlerts: await claimPendingNotifications(sql),
    }),
  );
  const topics = [...changedTopics];
  if (hasChanged) {
    topics.push('insights');
  }
  if (claimedAlerts.length > 0) {
    topics.push('alerts');
  }
  if (topics.length > 0) {
    context.events.emit('change', topics);
  }
  await notifyAlerts(context, claimedAlerts);
}
