import type { IsoDate, Timestamp } from '../dates';
import type { VitalKey } from '../vitals/types';

export type AlertRule = 'rhrHigh' | 'multipleVitals' | 'sleepLow' | 'spo2Low';

/** Her figure beside her usual one, both averaged over the days that met the rule. */
export interface Departure<Key extends VitalKey = VitalKey> {
  key: Key;
  value: number;
  usualValue: number;
}

/** The vitals that `multipleVitals` judges together. */
export const COMBINED_VITAL_KEYS = [
  'rhr',
  'skinTemp',
  'respRate',
  'hrv',
] as const;
export type CombinedVitalKey = (typeof COMBINED_VITAL_KEYS)[number];

/** What a daily rule found. It is stored instead of text, so it follows the language. */
export type DailyFinding =
  | {
      rule: 'rhrHigh';
      departure: Departure<'rhr'>;
      /** True when the usual figure already allows for the luteal rise. */
      isLuteal: boolean;
    }
  | {
      rule: 'multipleVitals';
      /** Two or more. */
      departures: Departure<CombinedVitalKey>[];
      isLuteal: boolean;
    }
  | { rule: 'sleepLow'; departure: Departure<'sleepMin' | 'sleepEfficiency'> };

interface Spo2Finding {
  rule: 'spo2Low';
  /** The median of the low readings. */
  value: number;
  /** The median of her recent nights; null when she has none. */
  usualValue: number | null;
  durationMin: number;
}

/** `rhrHigh` and `multipleVitals` share the `vitals` episode. */
export type EpisodeKind = 'vitals' | 'sleep';

export interface Episode {
  /** The first day of the run that opened it. */
  startDate: IsoDate;
  /** The date of its alert. */
  raisedDate: IsoDate;
  /** The latest date on which its condition held. */
  lastDate: IsoDate;
  /** The measured days since `lastDate`. */
  quietDayCount: number;
  hasFollowUp: boolean;
}

export type OpenEpisodes = Record<EpisodeKind, Episode | null>;

export interface DailyAlert {
  date: IsoDate;
  kind: EpisodeKind;
  finding: DailyFinding;
  /** True for the one reminder of an episode that is still open after a week. */
  isFollowUp: boolean;
}

export interface NewAlertRecord {
  kind: EpisodeKind | 'spo2';
  raisedAt: Timestamp;
  /** The latest date on which the alert's condition is known to have held. */
  lastDate: IsoDate;
  finding: DailyFinding | Spo2Finding;
  isFollowUp: boolean;
}

/** An entry of the Alerts list. */
export interface AlertRecord extends NewAlertRecord {
  id: number;
  isDismissed: boolean;
}
