import { MINUTE_MS, SECOND_MS } from '../dates';

export const PIN_LENGTH = 4;

const FIRST_DELAYED_FAILURE = 5;
const FIRST_DELAY_MS = 30 * SECOND_MS;
const MAX_DELAY_MS = 15 * MINUTE_MS;

/** Returns the delay that follows `failureCount` consecutive wrong PINs. */
export function getPinDelayMs(failureCount: number): number {
  if (failureCount < FIRST_DELAYED_FAILURE) {
    return 0;
  }
  return Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - FIRST_DELAYED_FAILURE),
    MAX_DELAY_MS,
  );
}
