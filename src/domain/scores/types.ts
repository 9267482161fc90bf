import type { IsoDate } from '../dates';
import type { VitalKey } from '../vitals/types';

export const SCORE_PROFILES = [
  'cardiac',
  'sleep',
  'recovery',
  'respiratory',
  'temperature',
  'circulatory',
] as const;
export type ScoreProfile = (typeof SCORE_PROFILES)[number];

export type InputKey =
  | VitalKey
  | 'systolic'
  | 'diastolic'
  | 'glucoseFasting'
  | 'glucoseAfterMeal'
  | 'vo2max';

/** 70 and above, 50 to 69, and below 50. */
export type ScoreLevel = 'usual' | 'slightlyOff' | 'quiteOff';

export interface InputComparison {
  usualValue: number;
  /** The bounds between which the sub-score is at the `usual` level. */
  usualLow: number;
  usualHigh: number;
  /** Unrounded, 0 to 100. */
  subScore: number;
  level: ScoreLevel;
  /** True when the baseline was the luteal one, own or shifted. */
  isLutealBaseline: boolean;
}

export interface ScoreInput {
  key: InputKey;
  /** `sleepEfficiency` is a fraction from 0 to 1. */
  value: number;
  source: 'band' | 'manual';
  date: IsoDate;
  /** Null while this input has too few earlier values to be scored. */
  comparison: InputComparison | null;
}

export interface ProfileScore {
  /** An integer from 0 to 100; null when no input has a comparison. */
  score: number | null;
  /** The inputs that have a value, in the profile's display order. */
  inputs: ScoreInput[];
}

export type DailyScores = Record<ScoreProfile, ProfileScore>;

export interface BaselineProgress {
  isReady: boolean;
  /** Qualifying days among the 28 before today. */
  qualifyingDayCount: number;
  todayWearMinutes: number;
  /** Yesterday, when it follows the first band data and had under 12 hours of wear. */
  uncountedDay: { date: IsoDate; wearMinutes: number } | null;
}

/** What Home and Profile Detail show about today. */
export interface DailySnapshot {
  date: IsoDate;
  baseline: BaselineProgress;
  scores: DailyScores;
  /** Today and the six days before it, oldest first. */
  recentScores: {
    date: IsoDate;
    scores: Record<ScoreProfile, number | null>;
  }[];
  /** True while last night's sleep is recorded but too recent to be judged. */
  isSleepPending: boolean;
  steps: number | null;
  usualSteps: number | null;
}
