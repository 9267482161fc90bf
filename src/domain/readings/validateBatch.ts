import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, type Timestamp } from '../dates';
import { clamp } from '../statistics';
import { getAsleepMinutes } from './sleepSessions';
import type {
  BandMetric,
  ReadingBatch,
  SleepSession,
  StoredReading,
} from './types';

/** Inclusive. The steps limit only rejects corrupt counters. */
export const PHYSICAL_RANGES: Record<BandMetric, { min: number; max: number }> =
  {
    hr: { min: 30, max: 220 },
    rhr: { min: 30, max: 220 },
    hrv: { min: 1, max: 300 },
    spo2: { min: 70, max: 100 },
    skinTemp: { min: 30, max: 40 },
    respRate: { min: 4, max: 60 },
    steps: { min: 0, max: 200_000 },
  };

const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const MAX_AGE_MS = 90 * DAY_MS;
const MAX_COVERAGE_MIN = 30;

/** Values are stored as integer multiples of 1 / VALUE_SCALE. */
export const VALUE_SCALE = 100;

interface ValidatedBatch {
  readings: StoredReading[];
  sleepSessions: SleepSession[];
  /** The rows that were dropped because they are dated in the future or too long ago. */
  misdatedCount: number;
  /** The time of the latest of `readings`. */
  lastReadingAt: Timestamp | null;
}

/** Returns false for NaN and infinite values too. */
export function isInPhysicalRange(metric: BandMetric, value: number): boolean {
  const range = PHYSICAL_RANGES[metric];
  return value >= range.min && value <= range.max;
}

/** True when `time` is in the future, too long ago or not a number. */
export function isMisdated(time: Timestamp, now: Timestamp): boolean {
  return !(time >= now - MAX_AGE_MS && time <= now + MAX_CLOCK_LEAD_MS);
}

function isPlausibleSession(session: SleepSession): boolean {
  const { startedAt, endedAt, remMin, deepMin, lightMin, awakeMin } = session;
  const asleepMin = getAsleepMinutes(session);
  return (
    Math.min(remMin, deepMin, lightMin, awakeMin) >= 0 &&
    asleepMin > 0 &&
    asleepMin + awakeMin <= MINUTES_PER_DAY &&
    endedAt > startedAt &&
    endedAt - startedAt <= DAY_MS
  );
}

export function validateBatch(
  batch: ReadingBatch,
  now: Timestamp,
): ValidatedBatch {
  const coverageMin = clamp(
    Math.round(batch.samplingIntervalMin) || 1,
    1,
    MAX_COVERAGE_MIN,
  );
  const readings: StoredReading[] = [];
  const sleepSessions: SleepSession[] = [];
  let misdatedCount = 0;
  let latestTime = 0;

  for (const { metric, measuredAt, value, isWorn } of batch.readings) {
    if (isWorn === false || !isInPhysicalRange(metric, value)) {
      continue;
    }
    if (!isMisdated(measuredAt, now)) {
      latestTime = Math.max(latestTime, measuredAt);
      readings.push({
        metric,
        measuredAt: Math.round(measuredAt),
        value: Math.round(value * VALUE_SCALE) / VALUE_SCALE,
        coverageMin: metric === 'hr' ? coverageMin : 0,
      });
    } else {
      misdatedCount++;
    }
  }

  for (const session of batch.sleepSessions.filter(isPlausibleSession)) {
    if (
      !isMisdated(session.startedAt, now) &&
      !isMisdated(session.endedAt, now)
    ) {
      sleepSessions.push({
        ...session,
        startedAt: Math.round(session.startedAt),
        endedAt: Math.round(session.endedAt),
      });
    } else {
      misdatedCount++;
    }
  }
  const lastReadingAt = readings.length > 0 ? Math.round(latestTime) : null;
  return { readings, sleepSessions, misdatedCount, lastReadingAt };
}
