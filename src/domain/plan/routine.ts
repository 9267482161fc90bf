import {
  MINUTES_PER_DAY,
  parseClockTime,
  toClockTime,
  type ClockTime,
} from '../dates';
import type { Profile } from '../profile/types';
import type { TaskTiming } from './taskTemplate';
import { TASK_CATEGORIES, type Task } from './types';

export type Routine = Pick<Profile, 'wakeTime' | 'sleepTime'>;

const DAYLIGHT_START: ClockTime = '07:00';
const DAYLIGHT_END: ClockTime = '17:30';

function countMinutesBetween(
  firstTime: ClockTime,
  lastTime: ClockTime,
): number {
  const difference = parseClockTime(lastTime) - parseClockTime(firstTime);
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function countAwakeMinutes(routine: Routine): number {
  return countMinutesBetween(routine.wakeTime, routine.sleepTime);
}

/** True when the sun is up at `time` in most of India, all year. */
export function isDaylight(time: ClockTime): boolean {
  return time >= DAYLIGHT_START && time <= DAYLIGHT_END;
}

/** True when the middle of her sleep falls in daylight, as after a night shift. */
export function isDaySleeper(routine: Routine): boolean {
  const sleepMinutes = MINUTES_PER_DAY - countAwakeMinutes(routine);
  return isDaylight(
    toClockTime(parseClockTime(routine.sleepTime) + sleepMinutes / 2),
  );
}

/** Returns a time within her waking hours, however short they are. */
export function resolveTiming(timing: TaskTiming, routine: Routine): ClockTime {
  const awakeMinutes = countAwakeMinutes(routine);
  const offset =
    'afterWakingMin' in timing
      ? Math.min(timing.afterWakingMin, awakeMinutes)
      : Math.max(awakeMinutes - timing.beforeBedMin, 0);
  return toClockTime(parseClockTime(routine.wakeTime) + offset);
}

/**
 * Orders `tasks` from waking to bedtime, with an untimed task in the middle of
 * her waking hours. A day sleeper gets a new list while awake, so hers starts at midnight.
 */
export function sortTasksByTime(
  tasks: readonly Task[],
  routine: Routine,
): Task[] {
  const firstTime = isDaySleeper(routine) ? '00:00' : routine.wakeTime;
  const middleTime = resolveTiming(
    { afterWakingMin: Math.floor(countAwakeMinutes(routine) / 2) },
    routine,
  );
  const getOffset = ({ time }: Task): number =>
    countMinutesBetween(firstTime, time ?? middleTime);
  const getCategoryIndex = ({ category }: Task): number =>
    TASK_CATEGORIES.indexOf(category);
  return [...tasks].sort(
    (first, second) =>
      getOffset(first) - getOffset(second) ||
      getCategoryIndex(first) - getCategoryIndex(second),
  );
}
