import { excludeEpisodeDays } from '../alerts/episodes';
import type { OpenEpisodes } from '../alerts/types';
import { listBaselineDays } from '../baseline/baselineWindow';
import { computeBaseline } from '../baseline/computeBaseline';
import type { ObservedDay } from '../baseline/types';
import type { ManualReading } from '../manual/types';
import { computeMean } from '../statistics';
import { SLEEP_KEYS, VITAL_KEYS } from '../vitals/types';
import { compareInput } from './compareInput';
import { findManualInput } from './findManualInput';
import {
  SCORE_PROFILES,
  type DailyScores,
  type InputKey,
  type ScoreInput,
  type ScoreProfile,
} from './types';

/** Each profile's inputs in display order. */
export const PROFILE_INPUTS: Record<ScoreProfile, readonly InputKey[]> = {
  cardiac: ['rhr', 'sleepingHr', 'hrv'],
  sleep: ['sleepMin', 'deepMin', 'remMin', 'sleepEfficiency'],
  recovery: ['hrv', 'rhr', 'sleepMin'],
  respiratory: ['spo2', 'respRate'],
  temperature: ['skinTemp'],
  circulatory: [
    'systolic',
    'diastolic',
    'glucoseFasting',
    'glucoseAfterMeal',
    'vo2max',
  ],
};

export function mapProfiles<Value>(
  getValue: (profile: ScoreProfile) => Value,
): Record<ScoreProfile, Value> {
  return Object.fromEntries(
    SCORE_PROFILES.map(profile => [profile, getValue(profile)]),
  ) as Record<ScoreProfile, Value>;
}

function listBandInputs(
  day: ObservedDay,
  history: readonly ObservedDay[],
  episodes: OpenEpisodes,
): ScoreInput[] {
  const { date } = day;
  const baselineDays = listBaselineDays(history, date);
  const sleepDays = excludeEpisodeDays(baselineDays, episodes.sleep, date);
  const vitalsDays = excludeEpisodeDays(baselineDays, episodes.vitals, date);
  return VITAL_KEYS.flatMap(key => {
    const value = day[key];
    if (value === undefined) {
      return [];
    }
    const days = SLEEP_KEYS.includes(key) ? sleepDays : vitalsDays;
    const baseline = computeBaseline(key, day, days);
    const comparison = baseline && compareInput(key, value, baseline);
    return { key, value, source: 'band', date, comparison };
  });
}

/**
 * Scores `day` against the days before it in `history`. `episodes` are those
 * open on that day, and `manualReadings` is oldest first.
 */
export function scoreDay(
  day: ObservedDay,
  history: readonly ObservedDay[],
  episodes: OpenEpisodes,
  manualReadings: readonly ManualReading[],
): DailyScores {
  const bandInputs = listBandInputs(day, history, episodes);
  return mapProfiles(profile => {
    const inputs = PROFILE_INPUTS[profile].flatMap(
      key =>
        bandInputs.find(input => input.key === key) ??
        findManualInput(key, day.date, manualReadings) ??
        [],
    );
    const subScores = inputs.flatMap(input => input.comparison?.subScore ?? []);
    const score =
      subScores.length > 0 ? Math.round(computeMean(subScores)) : null;
    return { score, inputs };
  });
}
