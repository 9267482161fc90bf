import { MINUTE_MS } from '../../src/domain/dates';
import type {
  BandMetric,
  Reading,
  ReadingBatch,
  SleepSession,
} from '../../src/domain/readings/types';

/** Parses India time in 2027, written as `MM-DD HH:mm`. */
export function parseIndiaTime(text: string): number {
  return Date.parse(`2027-${text.replace(' ', 'T')}+05:30`);
}

/** Returns one reading per entry of `values`, `intervalMin` apart from `start` on. */
export function buildReadings(
  metric: BandMetric,
  start: string,
  values: readonly number[],
  intervalMin = 5,
): Reading[] {
  return values.map((value, index) => ({
    metric,
    measuredAt: parseIndiaTime(start) + index * intervalMin * MINUTE_MS,
    value,
  }));
}

/** Returns a session that is light sleep apart from the stages in `overrides`. */
export function buildSleepSession(
  start: string,
  end: string,
  overrides: Partial<SleepSession> = {},
): SleepSession {
  const { remMin = 0, deepMin = 0, awakeMin = 0 } = overrides;
  const startedAt = parseIndiaTime(start);
  const endedAt = parseIndiaTime(end);
  const lightMin =
    (endedAt - startedAt) / MINUTE_MS - remMin - deepMin - awakeMin;
  return {
    startedAt,
    endedAt,
    remMin,
    deepMin,
    lightMin,
    awakeMin,
    ...overrides,
  };
}

export function buildBatch(overrides: Partial<ReadingBatch>): ReadingBatch {
  return {
    readings: [],
    sleepSessions: [],
    samplingIntervalMin: 5,
    ...overrides,
  };
}
