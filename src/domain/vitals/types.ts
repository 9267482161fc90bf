import type { IsoDate, Timestamp } from '../dates';

export const VITAL_KEYS = [
  'rhr',
  'sleepingHr',
  'hrv',
  'spo2',
  'respRate',
  'skinTemp',
  'sleepMin',
  'sleepEfficiency',
  'deepMin',
  'remMin',
] as const;
export type VitalKey = (typeof VITAL_KEYS)[number];

/** The vitals that come from sleep sessions. */
export const SLEEP_KEYS: readonly VitalKey[] = [
  'sleepMin',
  'sleepEfficiency',
  'deepMin',
  'remMin',
];

/** One day of band data, one value per metric. An absent value is unknown. */
export interface DailyVitals extends Partial<Record<VitalKey, number>> {
  date: IsoDate;
  wearMinutes: number;
  steps?: number;
  /** The end of the date's last sleep session or, with none, of her usual sleep window. */
  nightEndedAt?: Timestamp;
}
