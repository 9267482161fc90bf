import { computeBaseline, computeZScore } from '../baseline/computeBaseline';
import {
  listMeasurements,
  selectRun,
  SPEC_Z_LIMIT,
  toDeparture,
  type DailyRule,
} from './runs';

const RUN_NIGHT_COUNT = 3;
const MIN_LOW_NIGHT_COUNT = 2;

/** Sleep duration, or else efficiency, below mean - 1.5 sd on 2 of 3 nights. */
export const detectSleepLow: DailyRule = (day, history, episode) => {
  const run = selectRun(day, history, episode, RUN_NIGHT_COUNT);
  for (const key of ['sleepMin', 'sleepEfficiency'] as const) {
    const lowNights = listMeasurements(run, key, computeBaseline).filter(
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
