import { countDaysBetween, type IsoDate } from '../dates';
import type { Episode, OpenEpisodes } from './types';

export const CLOSING_DAY_COUNT = 2;
export const FOLLOW_UP_DAY_COUNT = 7;
/** After this long, a lasting change becomes her new normal. */
const MAX_EXCLUDED_DAYS = 14;
/** Days without data are unknown rather than quiet, but only for this long. */
export const MAX_UNKNOWN_DAYS = 7;

export const NO_EPISODES: OpenEpisodes = { vitals: null, sleep: null };

/** Returns `episodes` without those whose condition last held too long before `date`. */
export function expireEpisodes(
  episodes: OpenEpisodes,
  date: IsoDate,
): OpenEpisodes {
  const expireEpisode = (episode: Episode | null): Episode | null =>
    episode && countDaysBetween(episode.lastDate, date) <= MAX_UNKNOWN_DAYS
      ? episode
      : null;
  return {
    vitals: expireEpisode(episodes.vitals),
    sleep: expireEpisode(episodes.sleep),
  };
}

/** Returns the `baselineDays` for `date` without the days of an open `episode`. */
export function excludeEpisodeDays<Day extends { date: IsoDate }>(
  baselineDays: readonly Day[],
  episode: Episode | null,
  date: IsoDate,
): readonly Day[] {
  return episode &&
    countDaysBetween(episode.startDate, date) <= MAX_EXCLUDED_DAYS
    ? baselineDays.filter(day => day.date < episode.startDate)
    : baselineDays;
}

/** Returns `episode` after a measured day on which its condition is false. */
export function recordQuietDay(episode: Episode): Episode | null {
  const quietDayCount = episode.quietDayCount + 1;
  return quietDayCount < CLOSING_DAY_COUNT
    ? { ...episode, quietDayCount }
    : null;
}

/**
 * Returns the episode after `date`, on which its condition holds for a run
 * that began on `runStartDate`. It opens one when `episode` is null.
 */
export function recordActiveDay(
  episode: Episode | null,
  date: IsoDate,
  runStartDate: IsoDate,
): Episode {
  const raisedDate = episode?.raisedDate ?? date;
  return {
    startDate: episode?.startDate ?? runStartDate,
    raisedDate,
    lastDate: date,
    quietDayCount: 0,
    hasFollowUp: countDaysBetween(raisedDate, date) >= FOLLOW_UP_DAY_COUNT,
  };
}
