import { countDaysBetween } from '../dates';
import { computeMean, computeMedian } from '../statistics';
import { isWithinOneCyclingStage } from './lifeStages';
import type { CycleHistory, ObservedCycle, UsualLength } from './types';

const USUAL_CYCLE_COUNT = 6;

/** How many earlier periods a cycle depends on: six cycles, with room for excluded ones. */
export const LOOKBACK_PERIOD_COUNT = 10;

const MIN_CYCLES_FOR_MISSED_LOG = 3;
const DOUBLE_LENGTH_TOLERANCE = 0.25;

const MIN_SPREAD_DAYS = 2;
const IRREGULAR_SPREAD_DAYS = 4;
const IRREGULAR_SPREAD_FRACTION = 0.11;
const MAX_SPREAD_DAYS = 7;
const MIN_CYCLES_FOR_SPREAD = 3;

/** The mean absolute deviation times this covers about three cycles in four. */
const SPREAD_PER_DEVIATION = 1.5;

/** Returns the cycles before `periods[periodIndex]` that lie within one life stage, oldest first. */
export function listObservedCycles(
  { periods, lifeStageChanges }: CycleHistory,
  periodIndex: number,
): ObservedCycle[] {
  const cycles: ObservedCycle[] = [];
  const firstIndex = Math.max(0, periodIndex - LOOKBACK_PERIOD_COUNT);
  for (let index = firstIndex; index < periodIndex; index++) {
    const startDate = periods[index]?.startDate;
    const nextStartDate = periods[index + 1]?.startDate;
    if (
      startDate &&
      nextStartDate &&
      isWithinOneCyclingStage(lifeStageChanges, startDate, nextStartDate)
    ) {
      cycles.push({
        startDate,
        lengthDays: countDaysBetween(startDate, nextStartDate),
      });
    }
  }
  return cycles;
}

/** Returns the cycles near twice her median length, which suggest a period that was not logged. */
export function listDoubleCycles(
  cycles: readonly ObservedCycle[],
): ObservedCycle[] {
  if (cycles.length < MIN_CYCLES_FOR_MISSED_LOG) {
    return [];
  }
  const median = computeMedian(
    cycles.slice(-USUAL_CYCLE_COUNT).map(cycle => cycle.lengthDays),
  );
  return cycles.filter(
    ({ lengthDays }) =>
      Math.abs(lengthDays / median - 2) <= DOUBLE_LENGTH_TOLERANCE,
  );
}

/** Returns the lengths behind her usual length, oldest first. */
export function listCountedLengths(cycles: readonly ObservedCycle[]): number[] {
  const doubleCycles = listDoubleCycles(cycles);
  return cycles
    .filter(cycle => !doubleCycles.includes(cycle))
    .slice(-USUAL_CYCLE_COUNT)
    .map(cycle => cycle.lengthDays);
}

export function estimateUsualLength(
  cycles: readonly ObservedCycle[],
  { cycleLengthDays, isIrregular }: CycleHistory['profile'],
): UsualLength | null {
  const lengths = listCountedLengths(cycles);
  const median = lengths.length > 0 ? computeMedian(lengths) : cycleLengthDays;
  if (median === null) {
    return null;
  }
  const minSpreadDays =
    isIrregular && lengths.length < MIN_CYCLES_FOR_SPREAD
      ? Math.max(IRREGULAR_SPREAD_DAYS, median * IRREGULAR_SPREAD_FRACTION)
      : MIN_SPREAD_DAYS;
  const deviation =
    lengths.length > 0
      ? computeMean(lengths.map(length => Math.abs(length - median)))
      : 0;
  return {
    days: Math.round(median),
    spreadDays: Math.round(
      Math.min(
        MAX_SPREAD_DAYS,
        Math.max(minSpreadDays, SPREAD_PER_DEVIATION * deviation),
      ),
    ),
    cycleCount: lengths.length,
  };
}
