import type { Timestamp } from '../../src/domain/dates';
import type { Clock } from '../../src/services/devices/clock';

export interface FakeClock extends Clock {
  setTime(time: Timestamp): void;
  advanceTime(durationMs: number): void;
}

/** A clock that moves only when it is told to. */
export function createFakeClock(initialTime: Timestamp): FakeClock {
  let time = initialTime;
  return {
    getTime: () => time,
    setTime(nextTime) {
      time = nextTime;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
