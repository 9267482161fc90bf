import {
  DAY_MS,
  getDayStart,
  INDIA_OFFSET_MS,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../dates';
import type { TimeRange } from '../readings/readingSeries';
import type { SleepSession, StoredReading } from '../readings/types';

/**
 * Returns, oldest first, the dates whose vitals can depend on `readings` or
 * `sessions`. A night crosses midnight, so an instant counts towards its own
 * date and the next.
 */
export function listAffectedDates(
  readings: readonly StoredReading[],
  sessions: readonly SleepSession[],
): IsoDate[] {
  // Integer day numbers keep date formatting out of the per-reading loop.
  const dayNumbers = new Set<number>();
  const addInstant = (time: Timestamp): void => {
    dayNumbers.add(Math.floor((time + INDIA_OFFSET_MS) / DAY_MS));
  };
  readings.forEach(reading => addInstant(reading.measuredAt));
  sessions.forEach(session => addInstant(session.startedAt));

  const dates = [...dayNumbers].flatMap(dayNumber => [
    toIsoDate(dayNumber * DAY_MS),
    toIsoDate((dayNumber + 1) * DAY_MS),
  ]);
  return [...new Set(dates)].sort();
}

/** Returns the instants that the vitals of `firstDate` to `lastDate` are made from. */
export function getSourceRange(
  firstDate: IsoDate,
  lastDate: IsoDate,
): TimeRange {
  return {
    start: getDayStart(firstDate) - DAY_MS,
    end: getDayStart(lastDate) + DAY_MS,
  };
}
