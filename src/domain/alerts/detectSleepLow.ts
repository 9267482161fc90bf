import { computeZScore } from '../baseline/computeBaseline';
import {
  listMeasurements,
  SPEC_Z_LIMIT,
  toDeparture,
  type DailyRule,
} from './runs';

const MIN_LOW_NIGHT_COUNT = 2;

/** Sleep duration, or else efficiency, below mean - 1.5 sd on 2 of 3 nights. */
export const detectSleepLow: DailyRule = run => {
  for (const key of ['sleepMin', 'sleepEfficiency'] as const) {
    const lowNights = listMeasurements(run, key).filter(
      ({ value, baseline }) => computeZScore(value, baseline) < -SPEC_Z_LIMIT,
    );
    const [firstNight] = lowNights;
    if (firstNight && lowNights.length >= MIN_LOW_NIGHT_COUNT) {
      return {
        finding: { rule: 'sleepLow', departure: toDeparture(key, lowNights) },
        startDate: firstNight.date,
      };
    }
  }
  return null;
};
