import { listDailyVitals } from '../../database/dailyVitalsRepository';
import { getEpisodesBefore } from '../../database/insightsRepository';
import { listManualReadings } from '../../database/manualReadingRepository';
import type { SqlExecutor } from '../../database/types';
import { HISTORY_DAYS } from '../../domain/baseline/baselineWindow';
import {
  addDays,
  getDayStart,
  listDates,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../../domain/dates';
import { evaluateDays } from '../../domain/insights/evaluateDay';
import { summarizeToday } from '../../domain/insights/summarizeToday';
import { MANUAL_WINDOW_DAYS } from '../../domain/scores/findManualInput';
import { mapProfiles } from '../../domain/scores/scoreDay';
import type { DailySnapshot } from '../../domain/scores/types';
import {
  isSleepPending,
  withholdPendingValues,
} from '../../domain/vitals/pendingNight';
import type { DailyVitals } from '../../domain/vitals/types';
import { loadObservedDays } from './loadObservedDays';

const RECENT_DAY_COUNT = 7;

/** Adds an empty day for each of `dates` that has none, since it can have a manual input. */
function fillMissingDays(
  days: readonly DailyVitals[],
  dates: readonly IsoDate[],
): DailyVitals[] {
  const emptyDays = dates
    .filter(date => !days.some(day => day.date === date))
    .map(date => ({ date, wearMinutes: 0 }));
  return [...days, ...emptyDays].sort((left, right) =>
    left.date < right.date ? -1 : 1,
  );
}

/**
 * Scores are derived from the daily vitals instead of being stored, so that a
 * manual entry, a cycle log or midnight never leaves them out of date. Each of the
 * `recentDayCount` days of `recentScores` costs one evaluation.
 */
export async function loadDailySnapshot(
  sql: SqlExecutor,
  now: Timestamp,
  recentDayCount = RECENT_DAY_COUNT,
): Promise<DailySnapshot> {
  const date = toIsoDate(now);
  const firstDate = addDays(date, 1 - recentDayCount);
  const storedDays = await listDailyVitals(
    sql,
    addDays(firstDate, -HISTORY_DAYS),
    date,
  );
  const settledDays = storedDays.map(day => withholdPendingValues(day, now));
  const days = await loadObservedDays(
    sql,
    fillMissingDays(settledDays, listDates(firstDate, date)),
    date,
  );
  const manualReadings = await listManualReadings(
    sql,
    getDayStart(addDays(firstDate, -MANUAL_WINDOW_DAYS)),
  );
  const episodes = await getEpisodesBefore(sql, firstDate);
  const scoredDays = evaluateDays(days, firstDate, episodes).map(result => ({
    date: result.date,
    scores: result.computeScores(manualReadings),
  }));

  const today = days.at(-1);
  const todayScores = scoredDays.at(-1)?.scores;
  if (!today || !todayScores) {
    throw new Error(`No day was evaluated for date ${date}`);
  }
  return {
    date,
    scores: todayScores,
    recentScores: scoredDays.map(day => ({
      date: day.date,
      scores: mapProfiles(profile => day.scores[profile].score),
    })),
    isSleepPending: storedDays.some(day => isSleepPending(day, now)),
    ...summarizeToday(today, days),
  };
}
