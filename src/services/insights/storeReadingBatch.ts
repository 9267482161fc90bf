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
import { getDayStart, HOUR_MS, type Timestamp } from '../../domain/dates';
import { mergeReadings } from '../../domain/readings/readingSeries';
import { mergeSleepSessions } from '../../domain/readings/sleepSessions';
import type {
  ReadingBatch,
  SleepSession,
  StoredReading,
} from '../../domain/readings/types';
import { validateBatch } from '../../domain/readings/validateBatch';
import {
  getSourceRange,
  listAffectedDates,
} from '../../domain/vitals/affectedDays';
import { getNight, summarizeDay } from '../../domain/vitals/summarizeDay';
import { recordSpo2Alerts } from '../alerts/recordSpo2Alerts';
import { markInsightsStale } from './markInsightsStale';

/** A drop in SpO2 can begin before midnight. */
const SPO2_LOOKBACK_MS = HOUR_MS;

interface StoredBatch {
  /** The new or changed readings and sessions. */
  storedCount: number;
  misdatedCount: number;
  /** The time of the batch's latest valid reading. */
  lastReadingAt: Timestamp | null;
}

/** Returns the number of new or changed readings and sessions. */
async function storeChanges(
  sql: SqlExecutor,
  readings: readonly StoredReading[],
  sleepSessions: readonly SleepSession[],
): Promise<number> {
  const range = getSourceRange(listAffectedDates(readings, sleepSessions));
  if (!range) {
    return 0;
  }
  const { sessions, changedSessions } = mergeSleepSessions(
    await listSleepSessions(sql, range),
    sleepSessions,
  );
  // Every sync repeats last night's session, which must not make it read yesterday again.
  const [firstDate] = listAffectedDates(readings, changedSessions);
  if (!firstDate) {
    return 0;
  }

  const profile = await getProfile(sql);
  const start = Math.min(
    getNight(firstDate, sessions, profile).start,
    getDayStart(firstDate) - SPO2_LOOKBACK_MS,
  );
  // Merging in memory spares a large back-fill from being read back after its insert.
  const { series, changedReadings } = mergeReadings(
    await listReadings(sql, { start, end: range.end }),
    readings,
  );

  const dates = listAffectedDates(changedReadings, changedSessions);
  const [staleDate] = dates;
  if (staleDate) {
    await upsertReadings(sql, changedReadings);
    await upsertSleepSessions(sql, changedSessions);
    // A date loses its only data when its session grows past midnight.
    await deleteDailyVitals(sql, dates);
    await upsertDailyVitals(
      sql,
      dates.flatMap(
        date => summarizeDay(date, series, sessions, profile) ?? [],
      ),
    );
    await recordSpo2Alerts(sql, series.spo2);
    await markInsightsStale(sql, staleDate);
  }
  return changedReadings.length + changedSessions.length;
}

/** Validates and upserts `batch`, summarises the days that it changes and marks them stale. */
export async function storeReadingBatch(
  sql: SqlExecutor,
  batch: ReadingBatch,
  now: Timestamp,
): Promise<StoredBatch> {
  const { readings, sleepSessions, misdatedCount, lastReadingAt } =
    validateBatch(batch, now);
  const storedCount = await storeChanges(sql, readings, sleepSessions);
  return { storedCount, misdatedCount, lastReadingAt };
}
