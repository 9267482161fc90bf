import { listBaselineDays } from '../baseline/baselineWindow';
import { computeBaseline } from '../baseline/computeBaseline';
import type { Baseline, ObservedDay } from '../baseline/types';
import { addDays, type IsoDate } from '../dates';
import { computeMean } from '../statistics';
import type { VitalKey } from '../vitals/types';
import { excludeEpisodeDays } from './episodes';
import type { DailyFinding, Departure, Episode } from './types';

/** The spec's limit for resting heart rate and sleep, in sd. */
export const SPEC_Z_LIMIT = 1.5;

export const RUN_DAY_COUNT = 3;

/** The consecutive dates that a rule judges together. */
export interface Run {
  startDate: IsoDate;
  /** The dates that have data, oldest first. */
  days: ObservedDay[];
  /** They end before `startDate`, so the run cannot move its own threshold. */
  baselineDays: readonly ObservedDay[];
}

interface Detection {
  finding: DailyFinding;
  /** The first of the days that met the rule. */
  startDate: IsoDate;
}

export type DailyRule = (run: Run) => Detection | null;

export type BaselineSelector = typeof computeBaseline;

export interface Measurement {
  date: IsoDate;
  value: number;
  baseline: Baseline;
}

/** Returns the run that ends on `day`. `history` holds the days before it. */
export function selectRun(
  day: ObservedDay,
  history: readonly ObservedDay[],
  episode: Episode | null,
): Run {
  const firstDate = addDays(day.date, 1 - RUN_DAY_COUNT);
  const earlierDays = listBaselineDays(history, firstDate);
  // Two nights can meet a rule, so the first run after the learning week is that short.
  const startDate = earlierDays.length > 0 ? firstDate : addDays(firstDate, 1);
  const baselineDays =
    earlierDays.length > 0 ? earlierDays : listBaselineDays(history, startDate);
  return {
    startDate,
    days: [...history.filter(({ date }) => date >= startDate), day],
    baselineDays: excludeEpisodeDays(baselineDays, episode, day.date),
  };
}

/** Returns the `key` values of the run that `getBaseline` gives a baseline for. */
export function listMeasurements(
  run: Run,
  key: VitalKey,
  getBaseline: BaselineSelector = computeBaseline,
): Measurement[] {
  const measurements: Measurement[] = [];
  for (const day of run.days) {
    const value = day[key];
    const baseline = getBaseline(key, day, run.baselineDays);
    if (value !== undefined && baseline) {
      measurements.push({ date: day.date, value, baseline });
    }
  }
  return measurements;
}

/** `measurements` must not be empty. */
export function toDeparture<Key extends VitalKey>(
  key: Key,
  measurements: readonly Measurement[],
  getUsualValue = (baseline: Baseline): number => baseline.mean,
): Departure<Key> {
  return {
    key,
    value: computeMean(measurements.map(({ value }) => value)),
    usualValue: computeMean(
      measurements.map(({ baseline }) => getUsualValue(baseline)),
    ),
  };
}
