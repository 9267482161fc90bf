import { addDays, type IsoDate } from '../dates';
import type { ObservedDay } from './types';

export const BASELINE_WINDOW_DAYS = 28;
export const REQUIRED_BASELINE_DAYS = 7;
export const QUALIFYING_WEAR_MINUTES = 12 * 60;

/** An alert's run starts up to two days before its date, and its baseline before that. */
export const HISTORY_DAYS = BASELINE_WINDOW_DAYS + 2;

/**
 * Returns the earlier days that `day` can be judged against. Those of another
 * band are left out, because two sensors differ by more than she does.
 */
export function selectHistory(
  days: readonly ObservedDay[],
  day: ObservedDay,
): ObservedDay[] {
  const firstDate = addDays(day.date, -HISTORY_DAYS);
  return days.filter(
    ({ date, bandIndex }) =>
      date >= firstDate && date < day.date && bandIndex === day.bandIndex,
  );
}

/** Returns the qualifying days among the 28 before `date`. */
export function listQualifyingDays(
  history: readonly ObservedDay[],
  date: IsoDate,
): ObservedDay[] {
  const firstDate = addDays(date, -BASELINE_WINDOW_DAYS);
  return history.filter(
    day =>
      day.date >= firstDate &&
      day.date < date &&
      day.wearMinutes >= QUALIFYING_WEAR_MINUTES,
  );
}

/** Returns the days that `date` is judged against; none until there are seven. */
export function listBaselineDays(
  history: readonly ObservedDay[],
  date: IsoDate,
): ObservedDay[] {
  const qualifyingDays = listQualifyingDays(history, date);
  return qualifyingDays.length >= REQUIRED_BASELINE_DAYS ? qualifyingDays : [];
}
