import { computeZScore } from '../baseline/computeBaseline';
import type { Baseline } from '../baseline/types';
import { getScoreLevel, MIN_USUAL_SCORE } from './levels';
import type { InputComparison, InputKey } from './types';

const POINTS_PER_SD = 25;
const USUAL_Z_LIMIT = (100 - MIN_USUAL_SCORE) / POINTS_PER_SD;

/** The direction of departure that lowers each input's score. */
const ADVERSE_DIRECTIONS: Record<InputKey, 'high' | 'low' | 'both'> = {
  rhr: 'high',
  sleepingHr: 'both',
  hrv: 'low',
  spo2: 'low',
  respRate: 'both',
  skinTemp: 'both',
  sleepMin: 'low',
  sleepEfficiency: 'low',
  deepMin: 'low',
  remMin: 'low',
  systolic: 'both',
  diastolic: 'both',
  glucoseFasting: 'both',
  glucoseAfterMeal: 'both',
  vo2max: 'low',
};

const UPPER_LIMITS: Partial<Record<InputKey, number>> = {
  spo2: 100,
  sleepEfficiency: 1,
};

export function compareInput(
  key: InputKey,
  value: number,
  baseline: Baseline,
): InputComparison {
  const zScore = computeZScore(value, baseline);
  const isAdverse = ADVERSE_DIRECTIONS[key] !== (zScore > 0 ? 'low' : 'high');
  const penalty = isAdverse ? Math.abs(zScore) * POINTS_PER_SD : 0;
  const subScore = 100 - Math.min(100, penalty);
  const margin = USUAL_Z_LIMIT * baseline.sd;
  return {
    usualValue: baseline.mean,
    usualLow: Math.max(0, baseline.mean - margin),
    usualHigh: Math.min(UPPER_LIMITS[key] ?? Infinity, baseline.mean + margin),
    subScore,
    level: getScoreLevel(Math.round(subScore)),
    isLutealBaseline: baseline.isLuteal,
  };
}
