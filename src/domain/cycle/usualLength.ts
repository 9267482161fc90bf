import { countDaysBetween } from '../dates';
import { clamp, computeMean, computeMedian } from '../statistics';
import { isWithinOneCyclingStage } from './lifeStages';
import type { CycleHistory, UsualLength } from './types';

const USUAL_CYCLE_COUNT = 6;

/** How many earlier periods a cycle depends on: six cycles, with room for excluded ones. */
export const LOOKBACK_PERIOD_COUNT = 10;

const MIN_CYCLES_FOR_MISSED_LOG = 3;
const DOUBLE_LENGTH_TOLERANCE = 0.25;

const MIN_SPREAD_DAYS = 2;
const IRREGULAR_SPREAD_DAYS = 4;
const MAX_SPREAD_DAYS = 7;
const MIN_CYCLES_FOR_SPREAD = 3;

/** The mean absolute deviation times this covers about three cycles in four. */
const SPREAD_PER_DEVIATION = 1.5;

/** Returns the lengths of the cycles before `periods[periodIndex]`, oldest first. */
export function listObservedLengths(
  { periods, lifeStageChanges }: CycleHistory,
  periodIndex: number,
): number[] {
  const lengths: number[] = [];
  const firstIndex = Math.max(0, periodIndex - LOOKBACK_PERIOD_COUNT);
  for (let index = firstIndex; index < periodIndex; index++) {
    const startDate = periods[index]?.startDate;
    const nextStartDate = periods[index + 1]?.startDate;
    if (
      startDate &&
      nextStartDate &&
      isWithinOneCyclingStage(lifeStageChanges, startDate, nextStartDate)
    ) {
      lengths.push(countDaysBetween(startDate, nextStartDate));
    }
  }
  return lengths;
}

/** Returns a test for lengths near twice her median, which suggest a period that was not logged. */
export function createMissedLogTest(
  observedLengths: readonly number[],
): (lengthDays: number) => boolean {
  if (observedLengths.length < MIN_CYCLES_FOR_MISSED_LOG) {
    return () => false;
  }
  const median = computeMedian(observedLengths.slice(-USUAL_CYCLE_COUNT));
  return lengthDays =>
    Math.abs(lengthDays / median - 2) <= DOUBLE_LENGTH_TOLERANCE;
}

export function estimateUsualLength(
  observedLengths: readonly number[],
  { cycleLengthDays, isIrregular }: CycleHistory['profile'],
): UsualLength | null {
  const suggestsMissedLog = createMissedLogTest(observedLengths);
  const lengths = observedLengths
    .filter(length => !suggestsMissedLog(length))
    .slice(-USUAL_CYCLE_COUNT);
  const minSpreadDays =
    isIrregular && lengths.length < MIN_CYCLES_FOR_SPREAD
      ? IRREGULAR_SPREAD_DAYS
      : MIN_SPREAD_DAYS;
  if (lengths.length === 0) {
    return cycleLengthDays === null
      ? null
      : { days: cycleLengthDays, spreadDays: minSpreadDays, cycleCount: 0 };
  }
  const median = computeMedian(lengths);
  const deviation = computeMean(
    lengths.map(length => Math.abs(length - median)),
  );
  return {
    days: Math.round(median),
    spreadDays: clamp(
      Math.round(SPREAD_PER_DEVIATION * deviation),
      minSpreadDays,
      MAX_SPREAD_DAYS,
    ),
    cycleCount: lengths.length,
  };
}
