import {
  getMinuteOfDay,
  parseClockTime,
  type ClockTime,
  type Timestamp,
} from '../dates';
import { mapProfiles } from '../scores/scoreDay';
import type { DailySnapshot, ScoreInput } from '../scores/types';
import { hasBandScore } from './scoreState';

/**
 * True between midnight and her usual `wakeTime`, while the date has no finished
 * sleep. The pulse of a sleep's first hour would score as raised.
 */
export function isAwaitingSleep(
  snapshot: DailySnapshot,
  wakeTime: ClockTime,
  now: Timestamp,
): boolean {
  return (
    snapshot.baseline.isReady &&
    (snapshot.isSleepPending || !hasBandScore(snapshot)) &&
    getMinuteOfDay(now) < parseClockTime(wakeTime)
  );
}

/**
 * Returns `today` with the band scores of `yesterday`. Midnight falls in the middle
 * of a night worker's day, and would otherwise empty her cards.
 */
export function carryOverScores(
  today: DailySnapshot,
  yesterday: DailySnapshot,
): DailySnapshot {
  return {
    ...today,
    scores: mapProfiles(profile =>
      yesterday.scores[profile].inputs.some(({ source }) => source === 'band')
        ? yesterday.scores[profile]
        : today.scores[profile],
    ),
  };
}

export function isCarriedOver(
  { source, date }: ScoreInput,
  snapshot: DailySnapshot,
): boolean {
  return source === 'band' && date < snapshot.date;
}

export function hasCarriedOverScores(snapshot: DailySnapshot): boolean {
  return Object.values(snapshot.scores).some(({ inputs }) =>
    inputs.some(input => isCarriedOver(input, snapshot)),
  );
}
