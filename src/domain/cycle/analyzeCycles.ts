import { addDays, countDaysBetween, type IsoDate } from '../dates';
import { hasContraceptionBetween, isCycleDate } from './lifeStages';
import { estimateOvulation } from './ovulation/estimateOvulation';
import { MAX_ANALYZED_DAYS, selectNights } from './ovulation/selectNights';
import { getPeriodEndDate } from './periods';
import type {
  Cycle,
  CycleHistory,
  DateRange,
  ObservedCycle,
  Ovulation,
  Period,
} from './types';
import { estimateUsualLength, listObservedCycles } from './usualLength';

/**
 * Returns the cycles that overlap `firstDate` to `lastDate`, oldest first, as
 * known on `today`. A cycle depends only on its own nights, the next period
 * and the `LOOKBACK_PERIOD_COUNT` periods before it, so every range gives the
 * same result for it.
 */
export function analyzeCycles(
  history: CycleHistory,
  firstDate: IsoDate,
  today: IsoDate,
  lastDate: IsoDate = today,
): Cycle[] {
  const periods = history.periods.filter(({ startDate }) => startDate <= today);
  return periods.flatMap((period, index) => {
    const nextStartDate = periods[index + 1]?.startDate ?? null;
    if (
      period.startDate > lastDate ||
      (nextStartDate && nextStartDate <= firstDate)
    ) {
      return [];
    }
    return (
      analyzeCycle(
        history,
        period,
        listObservedCycles(history, index),
        nextStartDate,
        today,
      ) ?? []
    );
  });
}

/** Returns the dates whose nights `analyzeCycles` reads; null when no cycle overlaps the range. */
export function getNightRange(
  periods: readonly Period[],
  firstDate: IsoDate,
  lastDate: IsoDate,
): DateRange | null {
  const starts = periods.map(period => period.startDate);
  const firstStart =
    starts.filter(date => date <= firstDate).at(-1) ?? starts[0];
  const lastStart = starts.filter(date => date <= lastDate).at(-1);
  return firstStart && lastStart
    ? {
        firstDate: firstStart,
        lastDate: addDays(lastStart, MAX_ANALYZED_DAYS - 1),
      }
    : null;
}

/** Returns the last of `cycles` when `today` is one of its days. */
export function findCurrentCycle(
  { lifeStageChanges }: CycleHistory,
  cycles: readonly Cycle[],
  today: IsoDate,
): Cycle | null {
  const cycle = cycles.at(-1);
  return cycle?.lastDate === today &&
    isCycleDate(lifeStageChanges, cycle.startDate, today)
    ? cycle
    : null;
}

/** Returns null for bleeding in a life stage without cycles. */
function analyzeCycle(
  history: CycleHistory,
  period: Period,
  observedCycles: readonly ObservedCycle[],
  nextStartDate: IsoDate | null,
  today: IsoDate,
): Cycle | null {
  const { startDate, lastFlowDate } = period;
  const lastDate = nextStartDate ? addDays(nextStartDate, -1) : today;
  if (
    ![startDate, lastDate].some(date =>
      isCycleDate(history.lifeStageChanges, startDate, date),
    )
  ) {
    return null;
  }
  const cycle = {
    startDate,
    lastFlowDate,
    periodEndDate: getPeriodEndDate(period, today),
    lastDate,
    lengthDays: nextStartDate
      ? countDaysBetween(startDate, nextStartDate)
      : null,
    usualLength: estimateUsualLength(observedCycles, history.profile),
  };
  return { ...cycle, ovulation: findOvulation(history, cycle) };
}

function findOvulation(
  history: CycleHistory,
  { startDate, lastDate, lengthDays, usualLength }: Omit<Cycle, 'ovulation'>,
): Ovulation | null {
  const { lifeStageChanges } = history;
  const dayCount = Math.min(
    countDaysBetween(startDate, lastDate) + 1,
    MAX_ANALYZED_DAYS,
  );
  if (
    hasContraceptionBetween(
      lifeStageChanges,
      startDate,
      addDays(startDate, dayCount - 1),
    )
  ) {
    return null;
  }
  // After a pregnancy or months without a log, the next period says nothing about this ovulation.
  const isComplete =
    lengthDays === dayCount &&
    isCycleDate(lifeStageChanges, startDate, lastDate);
  const estimate = estimateOvulation(
    selectNights(history, startDate, dayCount),
    { dayCount, isComplete, usualLength },
  );
  return (
    estimate && {
      date: addDays(startDate, estimate.cycleDay - 1),
      source: estimate.source,
    }
  );
}
