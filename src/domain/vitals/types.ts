import type { IsoDate } from '../dates';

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

/** One day of band data, one value per metric. An absent value is unknown. */
export interface DailyVitals extends Partial<Record<VitalKey, number>> {
  date: IsoDate;
  wearMinutes: number;
  steps?: number;
}
