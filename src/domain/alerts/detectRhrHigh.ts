import { computeBaseline, computeZScore } from '../baseline/computeBaseline';
import {
  listMeasurements,
  selectRun,
  SPEC_Z_LIMIT,
  toDeparture,
  type DailyRule,
} from './runs';

const RUN_DAY_COUNT = 3;

/** Resting heart rate above mean + 1.5 sd on 3 consecutive days. */
export const detectRhrHigh: DailyRule = (day, history, episode) => {
  const run = selectRun(day, history, episode, RUN_DAY_COUNT);
  const highDays = listMeasurements(run, 'rhr', computeBaseline).filter(
    ({ value, baseline }) => computeZScore(value, baseline) > SPEC_Z_LIMIT,
  );
  if (highDays.length < RUN_DAY_COUNT) {
    return null;
  }
  return {
    finding: {
      rule: 'rhrHigh',
      departure: toDeparture('rhr', highDays),
      isLuteal: highDays.every(({ baseline }) => baseline.isLuteal),
    },
    startDate: run.startDate,
  };
};
