import { detectDailyAlerts } from '../alerts/detectDailyAlerts';
import { expireEpisodes } from '../alerts/episodes';
import type { DailyAlert, OpenEpisodes } from '../alerts/types';
import { selectHistory } from '../baseline/baselineWindow';
import type { ObservedDay } from '../baseline/types';
import type { IsoDate } from '../dates';
import type { ManualReading } from '../manual/types';
import { scoreDay } from '../scores/scoreDay';
import type { DailyScores } from '../scores/types';

export interface DayResult {
  date: IsoDate;
  /** The episodes that are open at the end of the day. */
  episodes: OpenEpisodes;
  alerts: DailyAlert[];
  /** Deferred, because most evaluated days need only their alerts. */
  computeScores(manualReadings: readonly ManualReading[]): DailyScores;
}

/**
 * The per-day step of the app and of the replay command. `days` must include
 * the `HISTORY_DAYS` before `day`, and `previousEpisodes` comes from the last
 * evaluated day before it. A date without data needs no step.
 */
export function evaluateDay(
  day: ObservedDay,
  days: readonly ObservedDay[],
  previousEpisodes: OpenEpisodes,
): DayResult {
  const history = selectHistory(days, day);
  const openEpisodes = expireEpisodes(previousEpisodes, day.date);
  const { episodes, alerts } = detectDailyAlerts(day, history, openEpisodes);
  // On the day of an alert, the scores leave out the same days as the alert does.
  const excludedEpisodes = {
    vitals: openEpisodes.vitals ?? episodes.vitals,
    sleep: openEpisodes.sleep ?? episodes.sleep,
  };
  return {
    date: day.date,
    episodes,
    alerts,
    computeScores: manualReadings =>
      scoreDay(day, history, excludedEpisodes, manualReadings),
  };
}

/** Evaluates each of `days` from `firstDate` on. `episodes` are those open before that date. */
export function evaluateDays(
  days: readonly ObservedDay[],
  firstDate: IsoDate,
  episodes: OpenEpisodes,
): DayResult[] {
  const results: DayResult[] = [];
  for (const day of days.filter(({ date }) => date >= firstDate)) {
    results.push(evaluateDay(day, days, results.at(-1)?.episodes ?? episodes));
  }
  return results;
}
