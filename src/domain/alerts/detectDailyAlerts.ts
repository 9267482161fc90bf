import type { ObservedDay } from '../baseline/types';
import type { VitalKey } from '../vitals/types';
import { detectMultipleVitals } from './detectMultipleVitals';
import { detectRhrHigh, isRhrRunInterrupted } from './detectRhrHigh';
import { detectSleepLow } from './detectSleepLow';
import { recordActiveDay, recordQuietDay } from './episodes';
import { selectRun, type DailyRule, type Run } from './runs';
import {
  COMBINED_VITAL_KEYS,
  type DailyAlert,
  type Episode,
  type EpisodeKind,
  type OpenEpisodes,
} from './types';

interface EpisodeDefinition {
  detect: DailyRule;
  /** A day with none of these values says nothing about the episode. */
  keys: readonly VitalKey[];
  /** True for an unmet run that is no sign of recovery either. */
  isInconclusive?: (run: Run) => boolean;
}

const EPISODE_DEFINITIONS: Record<EpisodeKind, EpisodeDefinition> = {
  vitals: {
    detect: run => detectMultipleVitals(run) ?? detectRhrHigh(run),
    keys: COMBINED_VITAL_KEYS,
    isInconclusive: isRhrRunInterrupted,
  },
  sleep: { detect: detectSleepLow, keys: ['sleepMin'] },
};

function advanceEpisode(
  kind: EpisodeKind,
  day: ObservedDay,
  history: readonly ObservedDay[],
  previous: Episode | null,
): { episode: Episode | null; alerts: DailyAlert[] } {
  const { detect, keys, isInconclusive } = EPISODE_DEFINITIONS[kind];
  if (keys.every(key => day[key] === undefined)) {
    return { episode: previous, alerts: [] };
  }
  const run = selectRun(day, history, previous);
  const detection = detect(run);
  if (!detection) {
    const isQuiet = previous !== null && !isInconclusive?.(run);
    return {
      episode: isQuiet ? recordQuietDay(previous) : previous,
      alerts: [],
    };
  }
  const { date } = day;
  const episode = recordActiveDay(previous, date, detection.startDate);
  const isFollowUp = episode.hasFollowUp && !previous?.hasFollowUp;
  const alert = { date, kind, finding: detection.finding, isFollowUp };
  return { episode, alerts: !previous || isFollowUp ? [alert] : [] };
}

/** Applies the daily rules to `day`. `episodes` are those open before it. */
export function detectDailyAlerts(
  day: ObservedDay,
  history: readonly ObservedDay[],
  episodes: OpenEpisodes,
): { episodes: OpenEpisodes; alerts: DailyAlert[] } {
  const vitals = advanceEpisode('vitals', day, history, episodes.vitals);
  const sleep = advanceEpisode('sleep', day, history, episodes.sleep);
  return {
    episodes: { vitals: vitals.episode, sleep: sleep.episode },
    alerts: [...vitals.alerts, ...sleep.alerts],
  };
}
