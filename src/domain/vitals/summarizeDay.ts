import {
  DAY_MS,
  getDayStart,
  MINUTE_MS,
  parseClockTime,
  type IsoDate,
  type Timestamp,
} from '../dates';
import type { Profile } from '../profile/types';
import { sliceReadings, type TimeRange } from '../readings/readingSeries';
import {
  getAsleepMinutes,
  removeOverlappingSessions,
} from '../readings/sleepSessions';
import type {
  BandMetric,
  ReadingSeries,
  SleepSession,
  StoredReading,
} from '../readings/types';
import { computeMedian, computeSum } from '../statistics';
import { VITAL_KEYS, type DailyVitals } from './types';

const RESTING_WINDOW_MS = 30 * MINUTE_MS;
/** A window with less data than this could be one stray reading. */
const MIN_RESTING_COVERAGE_MIN = 15;

/** Without a session, less wear than this may all be from before she fell asleep. */
const MIN_NIGHT_WEAR_MIN = 3 * 60;

type SleepSchedule = Pick<Profile, 'sleepTime' | 'wakeTime'>;

export function computeSleepEfficiency(
  asleepMin: number,
  awakeMin: number,
): number {
  return asleepMin / (asleepMin + awakeMin);
}

/** Returns the window that ends on the day which begins at `dayStart`. */
function getUsualSleepWindow(
  dayStart: Timestamp,
  { sleepTime, wakeTime }: SleepSchedule,
): TimeRange {
  const start = dayStart + parseClockTime(sleepTime) * MINUTE_MS;
  const end = dayStart + parseClockTime(wakeTime) * MINUTE_MS;
  return { start: start < end ? start : start - DAY_MS, end };
}

function computeWearMinutes(
  heartRates: readonly StoredReading[],
  dayEnd: Timestamp,
): number {
  let wearMs = 0;
  let nextIndex = 0;
  for (const { measuredAt, coverageMin } of heartRates) {
    const nextTime = heartRates[++nextIndex]?.measuredAt ?? dayEnd;
    wearMs += Math.min(nextTime - measuredAt, coverageMin * MINUTE_MS);
  }
  return Math.round(wearMs / MINUTE_MS);
}

/** Returns the lowest mean of a 30-minute window that ends by `periodEnd`. */
function findLowestWindowMean(
  heartRates: readonly StoredReading[],
  periodEnd: Timestamp,
): number | undefined {
  let lowestMean: number | undefined;
  let valueSum = 0;
  let coverageMin = 0;
  let endIndex = 0;
  heartRates.forEach((first, startIndex) => {
    const windowEnd = first.measuredAt + RESTING_WINDOW_MS;
    let next = heartRates[endIndex];
    while (next && next.measuredAt < windowEnd) {
      valueSum += next.value;
      coverageMin += next.coverageMin;
      next = heartRates[++endIndex];
    }
    if (windowEnd <= periodEnd && coverageMin >= MIN_RESTING_COVERAGE_MIN) {
      const mean = valueSum / (endIndex - startIndex);
      lowestMean = Math.min(lowestMean ?? mean, mean);
    }
    valueSum -= first.value;
    coverageMin -= first.coverageMin;
  });
  return lowestMean;
}

function summarizeSleep(
  sessions: readonly SleepSession[],
): Partial<DailyVitals> {
  const sumOf = (getMinutes: (session: SleepSession) => number): number =>
    computeSum(sessions.map(getMinutes));
  const sleepMin = sumOf(getAsleepMinutes);
  return {
    sleepMin,
    sleepEfficiency: computeSleepEfficiency(
      sleepMin,
      sumOf(session => session.awakeMin),
    ),
    deepMin: sumOf(session => session.deepMin),
    remMin: sumOf(session => session.remMin),
    nightEndedAt: Math.max(...sessions.map(session => session.endedAt)),
  };
}

/** Returns the sessions that end on `date`, longest first. */
function listDaySessions(
  date: IsoDate,
  sessions: readonly SleepSession[],
): SleepSession[] {
  const dayStart = getDayStart(date);
  return removeOverlappingSessions(
    sessions.filter(
      ({ endedAt }) => endedAt >= dayStart && endedAt < dayStart + DAY_MS,
    ),
  );
}

/** Returns the main sleep of `date` or, without one, her usual sleep window. */
export function getNight(
  date: IsoDate,
  sessions: readonly SleepSession[],
  schedule: SleepSchedule,
): TimeRange {
  const [mainSleep] = listDaySessions(date, sessions);
  return mainSleep
    ? { start: mainSleep.startedAt, end: mainSleep.endedAt }
    : getUsualSleepWindow(getDayStart(date), schedule);
}

/**
 * Returns the vitals of `date`, or null when it has no data. `series` must
 * cover that date and its night.
 */
export function summarizeDay(
  date: IsoDate,
  series: ReadingSeries,
  sessions: readonly SleepSession[],
  schedule: SleepSchedule,
): DailyVitals | null {
  const dayStart = getDayStart(date);
  const day = { start: dayStart, end: dayStart + DAY_MS };
  const daySessions = listDaySessions(date, sessions);
  const night = getNight(date, sessions, schedule);

  const nightHeartRates = sliceReadings(series.hr, night);
  const isBrieflyWorn =
    daySessions.length === 0 &&
    nightHeartRates.length > 0 &&
    computeWearMinutes(nightHeartRates, night.end) < MIN_NIGHT_WEAR_MIN;
  const listNightReadings = (metric: BandMetric): StoredReading[] =>
    isBrieflyWorn ? [] : sliceReadings(series[metric], night);

  function computeNightMedian(metric: BandMetric): number | undefined {
    const values = listNightReadings(metric).map(reading => reading.value);
    return values.length > 0 ? computeMedian(values) : undefined;
  }

  const steps = sliceReadings(series.steps, day).map(reading => reading.value);
  const vitals: DailyVitals = {
    date,
    wearMinutes: computeWearMinutes(sliceReadings(series.hr, day), day.end),
    steps: steps.length > 0 ? computeSum(steps) : undefined,
    rhr:
      sliceReadings(series.rhr, day).at(-1)?.value ??
      findLowestWindowMean(listNightReadings('hr'), night.end),
    sleepingHr: computeNightMedian('hr'),
    hrv: computeNightMedian('hrv'),
    spo2: computeNightMedian('spo2'),
    respRate: computeNightMedian('respRate'),
    skinTemp: computeNightMedian('skinTemp'),
    nightEndedAt: night.end,
    ...(daySessions.length > 0 && summarizeSleep(daySessions)),
  };
  const hasData =
    vitals.wearMinutes > 0 ||
    steps.length > 0 ||
    VITAL_KEYS.some(key => vitals[key] !== undefined);
  return hasData ? vitals : null;
}
