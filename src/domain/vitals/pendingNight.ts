import { HOUR_MS, type Timestamp } from '../dates';
import type { DailyVitals } from './types';

/** She may fall asleep again for this long after a session ends. */
const SETTLING_PERIOD_MS = HOUR_MS;

/** True while the date's last sleep session is too recent to be judged. */
export function isSleepPending(day: DailyVitals, now: Timestamp): boolean {
  return (
    day.sleepMin !== undefined &&
    day.nightEndedAt !== undefined &&
    now < day.nightEndedAt + SETTLING_PERIOD_MS
  );
}

/** True while the date's night may still go on, so that no alert may judge it. */
export function isNightPending(day: DailyVitals, now: Timestamp): boolean {
  return isSleepPending(day, now) || now < (day.nightEndedAt ?? now);
}

/**
 * Removes the values that a pending night cannot support. After a session,
 * these are the sleep totals. Without one she may not have slept at all, so
 * the medians of her usual sleep window are withheld instead.
 */
export function withholdPendingValues(
  day: DailyVitals,
  now: Timestamp,
): DailyVitals {
  if (isSleepPending(day, now)) {
    return {
      ...day,
      sleepMin: undefined,
      sleepEfficiency: undefined,
      deepMin: undefined,
      remMin: undefined,
    };
  }
  return isNightPending(day, now)
    ? { date: day.date, wearMinutes: day.wearMinutes, steps: day.steps }
    : day;
}
