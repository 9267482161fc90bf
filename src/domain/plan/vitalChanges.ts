import {
  computeBaseline,
  computeShiftedBaseline,
  listValues,
  MIN_BASELINE_VALUES,
} from '../baseline/computeBaseline';
import type { ObservedDay } from '../baseline/types';
import type { LifeStage } from '../profile/types';
import { computeMean } from '../statistics';

const COMPARED_KEYS = ['sleepMin', 'sleepEfficiency', 'rhr', 'hrv'] as const;
type ComparedKey = (typeof COMPARED_KEYS)[number];

/** These move with her cycle phase and with pregnancy. */
const HEART_KEYS: readonly ComparedKey[] = ['rhr', 'hrv'];
const MAX_LUTEAL_DAY_DIFFERENCE = 2;

export interface VitalChange {
  key: ComparedKey;
  /** Her first baseline, corrected to the cycle phases of the final days. */
  baselineValue: number;
  finalValue: number;
  /** `steady` when the difference is within one sd of the baseline. */
  trend: 'better' | 'steady' | 'worse';
}

function countLutealDays(days: readonly ObservedDay[]): number {
  return days.filter(day => day.cycle?.phase === 'luteal').length;
}

/** A largely luteal baseline has no correction, so it only suits a similar week. */
function isComparable(
  key: ComparedKey,
  baselineDays: readonly ObservedDay[],
  finalDays: readonly ObservedDay[],
): boolean {
  return (
    !HEART_KEYS.includes(key) ||
    computeShiftedBaseline(key, baselineDays) !== null ||
    Math.abs(countLutealDays(baselineDays) - countLutealDays(finalDays)) <=
      MAX_LUTEAL_DAY_DIFFERENCE
  );
}

function compareVital(
  key: ComparedKey,
  baselineDays: readonly ObservedDay[],
  finalDays: readonly ObservedDay[],
): VitalChange | null {
  const baselines = finalDays
    .map(day => computeBaseline(key, day, baselineDays))
    .filter(baseline => baseline !== null);
  if (
    baselines.length < MIN_BASELINE_VALUES ||
    !isComparable(key, baselineDays, finalDays)
  ) {
    return null;
  }
  const baselineValue = computeMean(baselines.map(({ mean }) => mean));
  const finalValue = computeMean(listValues(finalDays, key));
  const improvement =
    key === 'rhr' ? baselineValue - finalValue : finalValue - baselineValue;
  const isSteady =
    Math.abs(improvement) < computeMean(baselines.map(({ sd }) => sd));
  const direction = improvement > 0 ? 'better' : 'worse';
  return {
    key,
    baselineValue,
    finalValue,
    trend: isSteady ? 'steady' : direction,
  };
}

/** Leaves out a metric that has too few values in either group of days. */
export function listVitalChanges(
  baselineDays: readonly ObservedDay[],
  finalDays: readonly ObservedDay[],
): VitalChange[] {
  return COMPARED_KEYS.map(key =>
    compareVital(key, baselineDays, finalDays),
  ).filter(change => change !== null);
}

/** In pregnancy and after birth the heart figures drift by themselves, whatever the plan did. */
export function isChangeMeaningful(
  { key }: Pick<VitalChange, 'key'>,
  lifeStage: LifeStage,
): boolean {
  return (
    !HEART_KEYS.includes(key) ||
    (lifeStage !== 'pregnant' && lifeStage !== 'postpartum')
  );
}
