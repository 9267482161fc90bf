import {
  listBaselineDays,
  listQualifyingDays,
  QUALIFYING_WEAR_MINUTES,
  REQUIRED_BASELINE_DAYS,
  selectHistory,
} from '../baseline/baselineWindow';
import { listValues, MIN_BASELINE_VALUES } from '../baseline/computeBaseline';
import type { ObservedDay } from '../baseline/types';
import { addDays } from '../dates';
import type { BaselineProgress, DailySnapshot } from '../scores/types';
import { computeMedian } from '../statistics';

function describeBaselineProgress(
  today: ObservedDay,
  history: readonly ObservedDay[],
): BaselineProgress {
  const qualifyingDayCount = listQualifyingDays(history, today.date).length;
  const date = addDays(today.date, -1);
  const wearMinutes = history.find(day => day.date === date)?.wearMinutes ?? 0;
  const hasWornBand = history.some(day => day.wearMinutes > 0);
  return {
    isReady: qualifyingDayCount >= REQUIRED_BASELINE_DAYS,
    qualifyingDayCount,
    todayWearMinutes: today.wearMinutes,
    uncountedDay:
      hasWornBand && wearMinutes < QUALIFYING_WEAR_MINUTES
        ? { date, wearMinutes }
        : null,
  };
}

/** Returns the unscored parts of the snapshot. `days` includes the 28 before `today`. */
export function summarizeToday(
  today: ObservedDay,
  days: readonly ObservedDay[],
): Pick<DailySnapshot, 'baseline' | 'steps' | 'usualSteps'> {
  const history = selectHistory(days, today);
  const stepCounts = listValues(listBaselineDays(history, today.date), 'steps');
  return {
    baseline: describeBaselineProgress(today, history),
    steps: today.steps ?? null,
    usualSteps:
      stepCounts.length >= MIN_BASELINE_VALUES
        ? Math.round(computeMedian(stepCounts))
        : null,
  };
}
