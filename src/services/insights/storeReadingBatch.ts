import {
  deleteDailyVitals,
  upsertDailyVitals,
} from '../../database/dailyVitalsRepository';
import { getProfile } from '../../database/profileRepository';
import {
  listReadings,
  listSleepSessions,
  upsertReadings,
  upsertSleepSessions,
} from '../../database/readingRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate, Timestamp } from '../../domain/dates';
import { mergeReadings } from '../../domain/readings/readingSeries';
import { mergeSleepSessions } from '../../domain/readings/sleepSessions';
import type {
  ReadingBatch,
  ReadingSeries,
  SleepSession,
} from '../../domain/readings/types';
import { validateBatch } from '../../domain/readings/validateBatch';
import {
  getSourceRange,
  listAffectedDates,
} from '../../domain/vitals/affectedDays';
import { summarizeDay } from '../../domain/vitals/summarizeDay';
import { recordSpo2Alerts } from '../alerts/recordSpo2Alerts';
import { markInsightsStale } from './markInsightsStale';

async function saveDailyVitals(
  sql: SqlExecutor,
  dates: readonly IsoDate[],
  series: ReadingSeries,
  sessions: readonly SleepSession[],
): Promise<void> {
  const profile = await getProfile(sql);
  // A date loses its only data when its session grows past midnight.
  await deleteDailyVitals(sql, dates);
  await upsertDailyVitals(
    sql,
    dates.flatMap(date => summarizeDay(date, series, sessions, profile) ?? []),
  );
}

/**
 * Validates and upserts `batch`, summarises the days that it changes and marks
 * them stale. `storedCount` counts the new or changed readings and sessions.
 */
export async function storeReadingBatch(
  sql: SqlExecutor,
  batch: ReadingBatch,
  now: Timestamp,
): Promise<{ storedCount: number; misdatedCount: number }> {
  const { readings, sleepSessions, misdatedCount } = validateBatch(batch, now);
  const batchDates = listAffectedDates(readings, sleepSessions);
  const [firstDate] = batchDates;
  if (!firstDate) {
    return { storedCount: 0, misdatedCount };
  }

  // Merging in memory spares a large back-fill from being read back after its insert.
  const range = getSourceRange(firstDate, batchDates.at(-1) ?? firstDate);
  const { series, changedReadings } = mergeReadings(
    await listReadings(sql, range),
    readings,
  );
  const { sessions, changedSessions } = mergeSleepSessions(
    await listSleepSessions(sql, range),
    sleepSessions,
  );

  const changedDates = listAffectedDates(changedReadings, changedSessions);
  const [staleDate] = changedDates;
  if (staleDate) {
    await upsertReadings(sql, changedReadings);
    await upsertSleepSessions(sql, changedSessions);
    await saveDailyVitals(sql, changedDates, series, sessions);
    await recordSpo2Alerts(sql, series.spo2);
    await markInsightsStale(sql, staleDate);
  }
  return {
    storedCount: changedReadings.length + changedSessions.length,
    misdatedCount,
  };
}
