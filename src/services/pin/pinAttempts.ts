import { getPinDelayMs } from '../../domain/privacy/pinDelay';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';
import { readSetting, type Setting } from '../settings';

/** React Native implements it with a monotonic clock, but its typings omit it. */
declare const performance: { now(): number };

interface PinAttempts {
  failureCount: number;
  remainingDelayMs: number;
}

/**
 * The delay is stored as a duration and counts down on the monotonic clock,
 * so neither a restart nor a change of the phone's time shortens it.
 */
const PIN_ATTEMPTS_SETTING: Setting<PinAttempts> = {
  key: 'pinAttempts',
  defaultValue: { failureCount: 0, remainingDelayMs: 0 },
};

const getCountdown = createContextState(() => ({
  attempts: null as PinAttempts | null,
  updatedAt: 0,
}));

async function saveAttempts(
  context: ServiceContext,
  attempts: PinAttempts,
): Promise<void> {
  Object.assign(getCountdown(context), {
    attempts,
    updatedAt: performance.now(),
  });
  // A full disk must not lock her out; the copy in memory still applies.
  await context.settingsStore
    .setItem(PIN_ATTEMPTS_SETTING.key, JSON.stringify(attempts))
    .catch(error => context.events.emit('error', error));
}

/** Returns the attempts, less the part of the delay that has passed. */
export async function updatePinAttempts(
  context: ServiceContext,
): Promise<PinAttempts> {
  const countdown = getCountdown(context);
  if (!countdown.attempts) {
    countdown.attempts = await readSetting(context, PIN_ATTEMPTS_SETTING);
    countdown.updatedAt = performance.now();
  }
  const { failureCount, remainingDelayMs } = countdown.attempts;
  if (remainingDelayMs > 0) {
    const elapsedMs = performance.now() - countdown.updatedAt;
    await saveAttempts(context, {
      failureCount,
      remainingDelayMs: Math.max(0, remainingDelayMs - elapsedMs),
    });
  }
  return countdown.attempts;
}

export function savePinFailureCount(
  context: ServiceContext,
  failureCount: number,
): Promise<void> {
  return saveAttempts(context, {
    failureCount,
    remainingDelayMs: getPinDelayMs(failureCount),
  });
}
