import { addDays, countDaysBetween, type IsoDate } from '../dates';
import type { Flow, FlowLog, Period } from './types';

export const MIN_DAYS_BETWEEN_STARTS = 10;
export const ASSUMED_PERIOD_DAYS = 5;
const MIN_GAP_BEFORE_START_DAYS = 3;
const MAX_BRIDGED_GAP_DAYS = 3;

export function isPeriodFlow(flow: Flow): boolean {
  return flow === 'light' || flow === 'medium' || flow === 'heavy';
}

/** Returns the number of days strictly between two dates. */
function countGapDays(firstDate: IsoDate, lastDate: IsoDate): number {
  return countDaysBetween(firstDate, lastDate) - 1;
}

/**
 * Groups `logs`, in ascending date order, into periods. A period depends only
 * on the logs from its start on, so `logs` may begin at any period's start.
 */
export function derivePeriods(logs: readonly FlowLog[]): Period[] {
  const periods: Period[] = [];
  let previousFlowDate: IsoDate | null = null;
  for (const { date, flow } of logs) {
    const period = periods.at(-1);
    if (isPeriodFlow(flow)) {
      if (
        !period ||
        !previousFlowDate ||
        isNewStart(date, period, previousFlowDate)
      ) {
        periods.push({ startDate: date, lastFlowDate: date, noFlowDate: null });
      } else if (
        countGapDays(period.lastFlowDate, date) <= MAX_BRIDGED_GAP_DAYS
      ) {
        period.lastFlowDate = date;
        period.noFlowDate = null;
      }
      previousFlowDate = date;
    } else if (
      flow === 'none' &&
      period &&
      countDaysBetween(period.startDate, date) < ASSUMED_PERIOD_DAYS
    ) {
      period.noFlowDate ??= date;
    }
  }
  return periods;
}

function isNewStart(
  date: IsoDate,
  previousPeriod: Period,
  previousFlowDate: IsoDate,
): boolean {
  return (
    countDaysBetween(previousPeriod.startDate, date) >=
      MIN_DAYS_BETWEEN_STARTS &&
    countGapDays(previousFlowDate, date) >= MIN_GAP_BEFORE_START_DAYS
  );
}

/**
 * A lone start assumes five days, and so does a period that is still within
 * them on `today`. A log without flow ends the assumption early.
 */
export function getPeriodEndDate(
  { startDate, lastFlowDate, noFlowDate }: Period,
  today: IsoDate,
): IsoDate {
  const assumedEndDate = addDays(startDate, ASSUMED_PERIOD_DAYS - 1);
  if (lastFlowDate !== startDate && today > assumedEndDate) {
    return lastFlowDate;
  }
  return noFlowDate ? addDays(noFlowDate, -1) : assumedEndDate;
}
