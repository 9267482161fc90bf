import { findLatestPeriod } from '../../database/periodRepository';
import type { SqlExecutor } from '../../database/types';
import { MAX_ANALYZED_DAYS } from '../../domain/cycle/ovulation/selectNights';
import { addDays, countDaysBetween, type IsoDate } from '../../domain/dates';

/**
 * Returns the first date whose phase can differ after a change on
 * `changedDate`. A period logged on that date completes the cycle before it.
 */
export async function findEarliestAffectedDate(
  sql: SqlExecutor,
  changedDate: IsoDate,
): Promise<IsoDate> {
  const period = await findLatestPeriod(sql, addDays(changedDate, -1));
  return period &&
    countDaysBetween(period.startDate, changedDate) <= MAX_ANALYZED_DAYS
    ? period.startDate
    : changedDate;
}
