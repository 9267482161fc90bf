import type { CyclePhase } from '../cycle/types';
import type { InputKey } from '../scores/types';
import { computeMean, computeMedian, computeSampleSd } from '../statistics';
import type { DailyVitals, VitalKey } from '../vitals/types';
import type { Baseline, ObservedDay } from './types';

/** Without a floor, a flat week has an sd of 0 and any change scores 0. */
const SD_FLOORS: Record<InputKey, number> = {
  rhr: 2,
  sleepingHr: 2,
  hrv: 4.5,
  spo2: 0.6,
  respRate: 0.5,
  skinTemp: 0.2,
  sleepMin: 30,
  sleepEfficiency: 0.02,
  deepMin: 15,
  remMin: 15,
  systolic: 5,
  diastolic: 5,
  glucoseFasting: 10,
  glucoseAfterMeal: 10,
  vo2max: 1,
};

/** The typical luteal value for a non-luteal one, for each phase-corrected metric. */
const LUTEAL_SHIFTS: Partial<Record<VitalKey, (value: number) => number>> = {
  rhr: value => value + 4,
  sleepingHr: value => value + 4,
  skinTemp: value => value + 0.3,
  hrv: value => value * 0.9,
  respRate: value => value + 0.4,
};

/** The ratio of sd to median absolute deviation in a normal distribution. */
const MAD_TO_SD = 1.4826;

export const MIN_BASELINE_VALUES = 4;
const MIN_PHASE_VALUES = 5;
/** Luteal values take this many days to subside once a period starts. */
const TRANSITION_DAY_COUNT = 2;

/** `values` must not be empty. */
export function describeValues(
  key: InputKey,
  values: readonly number[],
  isLuteal = false,
): Baseline {
  return {
    values,
    mean: computeMean(values),
    sd: Math.max(computeSampleSd(values), SD_FLOORS[key]),
    isLuteal,
  };
}

export function computeZScore(value: number, baseline: Baseline): number {
  return (value - baseline.mean) / baseline.sd;
}

/**
 * Returns the z-score from the median and the median absolute deviation, which
 * a few unusual nights in the baseline do not inflate.
 */
export function computeRobustZScore(
  key: VitalKey,
  value: number,
  { values }: Baseline,
): number {
  const median = computeMedian(values);
  const deviation = computeMedian(values.map(item => Math.abs(item - median)));
  return (value - median) / Math.max(deviation * MAD_TO_SD, SD_FLOORS[key]);
}

export function listValues(
  days: readonly DailyVitals[],
  key: VitalKey | 'steps',
): number[] {
  const values: number[] = [];
  for (const day of days) {
    const value = day[key];
    if (value !== undefined) {
      values.push(value);
    }
  }
  return values;
}

function isLutealDay(day: ObservedDay): boolean {
  return day.cycle?.phase === 'luteal';
}

function listNonLutealValues(
  days: readonly ObservedDay[],
  key: VitalKey,
): number[] {
  return listValues(
    days.filter(day => !isLutealDay(day)),
    key,
  );
}

function computeOverallBaseline(
  key: VitalKey,
  days: readonly ObservedDay[],
): Baseline | null {
  const values = listValues(days, key);
  return values.length >= MIN_BASELINE_VALUES
    ? describeValues(key, values)
    : null;
}

/**
 * Returns the non-luteal days moved by the typical luteal shift; null when
 * `key` has no such shift or `days` has fewer than five non-luteal values.
 */
export function computeShiftedBaseline(
  key: VitalKey,
  days: readonly ObservedDay[],
): Baseline | null {
  const shiftValue = LUTEAL_SHIFTS[key];
  const values = listNonLutealValues(days, key);
  return shiftValue && values.length >= MIN_PHASE_VALUES
    ? describeValues(key, values.map(shiftValue), true)
    : null;
}

function computePhaseBaseline(
  key: VitalKey,
  days: readonly ObservedDay[],
  phase: CyclePhase,
  hasCompletedCycle: boolean,
): Baseline | null {
  const phaseValues = listValues(
    days.filter(
      ({ cycle }) => cycle?.phase === phase && !cycle.isLutealOverdue,
    ),
    key,
  );
  if (hasCompletedCycle && phaseValues.length >= MIN_PHASE_VALUES) {
    return describeValues(key, phaseValues, phase === 'luteal');
  }
  if (phase === 'luteal') {
    return (
      computeShiftedBaseline(key, days) ?? computeOverallBaseline(key, days)
    );
  }
  const nonLutealValues = listNonLutealValues(days, key);
  return nonLutealValues.length >= MIN_PHASE_VALUES
    ? describeValues(key, nonLutealValues)
    : computeOverallBaseline(key, days);
}

/**
 * Returns the phase-corrected baseline that the `key` value of `day` is judged
 * against; null when `day` has no such value or `baselineDays` has too few.
 */
export function computeBaseline(
  key: VitalKey,
  day: ObservedDay,
  baselineDays: readonly ObservedDay[],
): Baseline | null {
  const value = day[key];
  if (value === undefined) {
    return null;
  }
  if (!day.cycle || !LUTEAL_SHIFTS[key]) {
    return computeOverallBaseline(key, baselineDays);
  }
  const { phase, cycleDay, hasCompletedCycle } = day.cycle;
  const own = computePhaseBaseline(key, baselineDays, phase, hasCompletedCycle);
  if (cycleDay > TRANSITION_DAY_COUNT) {
    return own;
  }
  const luteal = computePhaseBaseline(
    key,
    baselineDays,
    'luteal',
    hasCompletedCycle,
  );
  const isLutealNearer =
    own && luteal && Math.abs(value - luteal.mean) < Math.abs(value - own.mean);
  return isLutealNearer ? luteal : own;
}
