import {
  computeBaseline,
  computeRobustZScore,
} from '../baseline/computeBaseline';
import { clamp, computeMean, computeMedian, computeSum } from '../statistics';
import { computeGuardedBaseline } from './lutealGuard';
import {
  listMeasurements,
  RUN_DAY_COUNT,
  toDeparture,
  type BaselineSelector,
  type DailyRule,
  type Measurement,
  type Run,
} from './runs';
import { COMBINED_VITAL_KEYS, type CombinedVitalKey } from './types';

/** Clipping each night makes a lasting change count for more than one extreme night. */
const MAX_NIGHT_Z = 1.25;
/** Two clipped nights of the three reach these means, and one never does. */
const DEPARTURE_Z = 0.75;
const COMBINED_Z = 0.8;
const MIN_NIGHT_COUNT = 2;
const MIN_DEPARTING_VITALS = 2;

interface VitalTrend {
  key: CombinedVitalKey;
  /** The mean clipped z-score of the run; a missing night counts as usual. */
  meanZ: number;
  departingNights: Measurement[];
}

/** Returns the clipped z-score, positive in the direction of strain. */
function scoreNight(key: CombinedVitalKey, night: Measurement): number {
  const zScore = computeRobustZScore(key, night.value, night.baseline);
  return clamp(key === 'hrv' ? -zScore : zScore, -MAX_NIGHT_Z, MAX_NIGHT_Z);
}

function listTrends(run: Run, getBaseline: BaselineSelector): VitalTrend[] {
  return COMBINED_VITAL_KEYS.flatMap(key => {
    const nights = listMeasurements(run, key, getBaseline);
    if (nights.length < MIN_NIGHT_COUNT) {
      return [];
    }
    const zScores = nights.map(night => scoreNight(key, night));
    return {
      key,
      meanZ: computeSum(zScores) / RUN_DAY_COUNT,
      departingNights: nights.filter(
        night => scoreNight(key, night) >= DEPARTURE_Z,
      ),
    };
  });
}

function listLastNightDepartures(
  run: Run,
  getBaseline: BaselineSelector,
): CombinedVitalKey[] {
  const lastNight = { ...run, days: run.days.slice(-1) };
  return COMBINED_VITAL_KEYS.filter(key =>
    listMeasurements(lastNight, key, getBaseline).some(
      night => scoreNight(key, night) >= DEPARTURE_Z,
    ),
  );
}

/** Returns the vitals that still depart on the last night; none when the rule is not met. */
function findDepartingTrends(
  run: Run,
  getBaseline: BaselineSelector,
): VitalTrend[] {
  const lastNightKeys = listLastNightDepartures(run, getBaseline);
  if (lastNightKeys.length < MIN_DEPARTING_VITALS) {
    return [];
  }
  const trends = listTrends(run, getBaseline);
  const departingTrends = trends.filter(
    ({ key, meanZ }) => meanZ >= DEPARTURE_Z && lastNightKeys.includes(key),
  );
  // HRV largely mirrors heart rate, so averaging it in would count one signal twice.
  const independentZScores = trends
    .filter(({ key }) => key !== 'hrv')
    .map(({ meanZ }) => meanZ);
  const isMet =
    departingTrends.length >= MIN_DEPARTING_VITALS &&
    computeMean(independentZScores) >= COMBINED_Z;
  return isMet ? departingTrends : [];
}

/** Two or more of resting heart rate, temperature, breathing and HRV depart together. */
export const detectMultipleVitals: DailyRule = run => {
  const trends = findDepartingTrends(run, computeBaseline);
  if (
    trends.length === 0 ||
    findDepartingTrends(run, computeGuardedBaseline).length === 0
  ) {
    return null;
  }
  const nights = trends.flatMap(trend => trend.departingNights);
  return {
    finding: {
      rule: 'multipleVitals',
      departures: trends.map(({ key, departingNights }) =>
        toDeparture(key, departingNights, ({ values }) =>
          computeMedian(values),
        ),
      ),
      isLuteal: nights.every(({ baseline }) => baseline.isLuteal),
    },
    startDate: nights.map(({ date }) => date).sort()[0] ?? run.startDate,
  };
};
