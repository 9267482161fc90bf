import {
  MINUTES_PER_DAY,
  parseClockTime,
  toClockTime,
  type ClockTime,
} from '../dates';
import type { Profile } from '../profile/types';
import type { TaskTiming } from './taskTemplate';

export type Routine = Pick<Profile, 'wakeTime' | 'sleepTime'>;

const DAYLIGHT_START: ClockTime = '07:00';
const DAYLIGHT_END: ClockTime = '17:30';

function countAwakeMinutes({ wakeTime, sleepTime }: Routine): number {
  const difference = parseClockTime(sleepTime) - parseClockTime(wakeTime);
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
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
