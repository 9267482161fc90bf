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

function getEpochDay(time: Timestamp): number {
  return Math.floor((time + INDIA_OFFSET_MS) / DAY_MS);
}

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
  const epochDays = new Set<number>();
  let previousNumber = NaN;
  for (const { measuredAt } of readings) {
    const epochDay = getEpochDay(measuredAt);
    if (epochDay !== previousNumber) {
      epochDays.add(epochDay);
      previousNumber = epochDay;
    }
  }
  sessions.forEach(session => epochDays.add(getEpochDay(session.startedAt)));

  const dates = [...epochDays].flatMap(epochDay => [
    toIsoDate(epochDay * DAY_MS),
    toIsoDate((epochDay + 1) * DAY_MS),
  ]);
  return [...new Set(dates)].sort();
}

/** Returns the instants that the vitals of `dates`, oldest first, can be made from. */
export function getSourceRange(dates: readonly IsoDate[]): TimeRange | null {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  return firstDate && lastDate
    ? {
        start: getDayStart(firstDate) - DAY_MS,
        end: getDayStart(lastDate) + DAY_MS,
      }
    : null;
}
