import { MINUTES_PER_DAY } from '../../src/domain/dates';
import { isInPhysicalRange } from '../../src/domain/readings/validateBatch';
import { computeSleepEfficiency } from '../../src/domain/vitals/summarizeDay';
import { VITAL_KEYS, type DailyVitals } from '../../src/domain/vitals/types';
import type { InputDay } from './parseSubject';

/** A day with any valid measurement counts as fully worn. */
export function toDailyVitals(input: InputDay): DailyVitals {
  const day: DailyVitals = { date: input.date, wearMinutes: 0 };
  for (const key of ['skinTemp', 'rhr', 'hrv', 'spo2', 'respRate'] as const) {
    const value = input[key] ?? NaN;
    if (isInPhysicalRange(key, value)) {
      day[key] = value;
    }
  }
  if (input.sleepMin) {
    day.sleepMin = input.sleepMin;
    if (typeof input.awakeMin === 'number') {
      day.sleepEfficiency = computeSleepEfficiency(
        input.sleepMin,
        input.awakeMin,
      );
    }
  }
  if (VITAL_KEYS.some(key => key in day)) {
    day.wearMinutes = MINUTES_PER_DAY;
  }
  return day;
}
