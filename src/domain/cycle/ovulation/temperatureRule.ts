import { computeMean } from '../../statistics';
import type { Night } from './selectNights';

export const LOW_NIGHT_COUNT = 6;
export const HIGH_NIGHT_COUNT = 3;
export const MIN_RISE_C = 0.2;

/** In floating point, 34.3 - 34.1 is just below 0.2. */
const TOLERANCE_C = 1e-6;

/** A noisy or gradual rise meets the rule a few nights after its start. */
const MAX_DELAY_NIGHTS = 6;

/** Whether the three nights from `index` average 0.2 °C above the six before. */
function hasRiseAt(temperatures: readonly number[], index: number): boolean {
  if (
    index < LOW_NIGHT_COUNT ||
    index + HIGH_NIGHT_COUNT > temperatures.length
  ) {
    return false;
  }
  const lowMean = computeMean(
    temperatures.slice(index - LOW_NIGHT_COUNT, index),
  );
  const highMean = computeMean(
    temperatures.slice(index, index + HIGH_NIGHT_COUNT),
  );
  return highMean - lowMean >= MIN_RISE_C - TOLERANCE_C;
}

/** Whether the 0.2 °C rule holds just after `ovulationDay`. */
export function meetsTemperatureRule(
  nights: readonly Night[],
  ovulationDay: number,
): boolean {
  const firstHighIndex = nights.filter(
    night => night.cycleDay <= ovulationDay,
  ).length;
  const temperatures = nights.map(night => night.skinTemp);
  for (let delay = 0; delay <= MAX_DELAY_NIGHTS; delay++) {
    if (hasRiseAt(temperatures, firstHighIndex + delay)) {
      return true;
    }
  }
  return false;
}
