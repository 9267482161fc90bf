import type { Timestamp } from '../dates';

export const BAND_METRICS = [
  'hr',
  'hrv',
  'rhr',
  'spo2',
  'skinTemp',
  'respRate',
  'steps',
] as const;
export type BandMetric = (typeof BAND_METRICS)[number];

/** A band measurement. `metric` and `measuredAt` together identify it. */
export interface Reading {
  metric: BandMetric;
  measuredAt: Timestamp;
  /** For `steps`, the count of the interval that starts at `measuredAt`. */
  value: number;
  /** False when the sensor reports no skin contact. */
  isWorn?: boolean;
}

/** `startedAt` identifies a session; a night in progress grows between syncs. */
export interface SleepSession {
  startedAt: Timestamp;
  endedAt: Timestamp;
  remMin: number;
  deepMin: number;
  lightMin: number;
  awakeMin: number;
}

/** Unvalidated band data, in any order and possibly with duplicates. */
export interface ReadingBatch {
  readings: Reading[];
  sleepSessions: SleepSession[];
  /** The band's heart-rate sampling interval; it caps one reading's wear time. */
  samplingIntervalMin: number;
}

/** A validated reading, with `value` rounded to hundredths. */
export interface StoredReading extends Omit<Reading, 'isWorn'> {
  /** The most wear time that this reading stands for; 0 unless `metric` is `hr`. */
  coverageMin: number;
}

/** Each metric's readings, oldest first, one per instant. */
export type ReadingSeries = Record<BandMetric, StoredReading[]>;
