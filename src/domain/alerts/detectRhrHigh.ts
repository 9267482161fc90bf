import { computeZScore } from '../baseline/computeBaseline';
import { computeGuardedBaseline, resemblesLutealRise } from './lutealGuard';
import {
  listMeasurements,
  RUN_DAY_COUNT,
  SPEC_Z_LIMIT,
  toDeparture,
  type DailyRule,
  type Measurement,
  type Run,
} from './runs';

function isHigh({ value, baseline }: Measurement): boolean {
  return computeZScore(value, baseline) > SPEC_Z_LIMIT;
}

function isHighThroughout(measurements: readonly Measurement[]): boolean {
  return measurements.length === RUN_DAY_COUNT && measurements.every(isHigh);
}

/** True when only a missing day keeps the run from meeting the rule. */
export function isRhrRunInterrupted(run: Run): boolean {
  const measurements = listMeasurements(run, 'rhr');
  return (
    measurements.length > 0 &&
    measurements.length < RUN_DAY_COUNT &&
    measurements.every(isHigh)
  );
}

/** Resting heart rate above mean + 1.5 sd on 3 consecutive days. */
export const detectRhrHigh: DailyRule = run => {
  const measurements = listMeasurements(run, 'rhr');
  if (!isHighThroughout(measurements)) {
    return null;
  }
  const isEarlyLutealRise =
    resemblesLutealRise(run) &&
    !isHighThroughout(listMeasurements(run, 'rhr', computeGuardedBaseline));
  if (isEarlyLutealRise) {
    return null;
  }
  return {
    finding: {
      rule: 'rhrHigh',
      departure: toDeparture('rhr', measurements),
      isLuteal: measurements.every(({ baseline }) => baseline.isLuteal),
    },
    startDate: run.startDate,
  };
};
