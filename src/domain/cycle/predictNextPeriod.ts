import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { clamp } from '../statistics';
import type { Cycle, PeriodPrediction } from './types';

const MIN_LUTEAL_DAYS = 11;
const MAX_LUTEAL_DAYS = 15;
const USUAL_LUTEAL_DAYS = 13;
const LUTEAL_SPREAD_DAYS = 3;

/**
 * Returns when the period after `cycle` is due, even if that is in the past.
 * A confirmed ovulation moves the date when her usual length would leave an
 * implausible luteal phase.
 */
function computeDueRange({
  startDate,
  usualLength,
  ovulation,
}: Cycle): PeriodPrediction | null {
  if (ovulation?.source === 'temp') {
    const ovulationDay = countDaysBetween(startDate, ovulation.date) + 1;
    const lutealDays = usualLength
      ? clamp(usualLength.days - ovulationDay, MIN_LUTEAL_DAYS, MAX_LUTEAL_DAYS)
      : USUAL_LUTEAL_DAYS;
    return buildRange(
      addDays(ovulation.date, lutealDays + 1),
      Math.min(usualLength?.spreadDays ?? Infinity, LUTEAL_SPREAD_DAYS),
    );
  }
  return (
    usualLength &&
    buildRange(addDays(startDate, usualLength.days), usualLength.spreadDays)
  );
}

/** Returns the part of the due range from `today` on; null once the period is late. */
export function predictNextPeriod(
  cycle: Cycle,
  today: IsoDate,
): PeriodPrediction | null {
  const range = computeDueRange(cycle);
  if (!range || range.lastDate < today) {
    return null;
  }
  return {
    firstDate: range.firstDate < today ? today : range.firstDate,
    expectedDate: range.expectedDate < today ? today : range.expectedDate,
    lastDate: range.lastDate,
  };
}

export function countLateDays(cycle: Cycle, today: IsoDate): number {
  const range = computeDueRange(cycle);
  return range ? Math.max(0, countDaysBetween(range.lastDate, today)) : 0;
}

function buildRange(
  expectedDate: IsoDate,
  spreadDays: number,
): PeriodPrediction {
  return {
    firstDate: addDays(expectedDate, -spreadDays),
    expectedDate,
    lastDate: addDays(expectedDate, spreadDays),
  };
}
