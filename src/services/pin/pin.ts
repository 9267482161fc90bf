import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';
import { generateRandomHex } from '../../database/generateRandomHex';
import { SECOND_MS } from '../../domain/dates';
import { convertDevanagariDigits } from '../../domain/numberInput';
import type { ServiceContext } from '../context';
import { createContextState } from '../createContextState';
import { PIN_SETTING, readSetting, writeSetting } from '../settings';
import { savePinFailureCount, updatePinAttempts } from './pinAttempts';

const SALT_BYTE_COUNT = 16;

const getAttemptMutex = createContextState(() => new Mutex());

/**
 * A slow hash would only delay unlocking: whoever can read this one can try
 * all 10,000 PINs, and can read the database too.
 */
function hashPin(pin: string, salt: string): string {
  // The text is ASCII, so it needs no TextEncoder.
  const bytes = Uint8Array.from(
    salt + convertDevanagariDigits(pin),
    character => character.charCodeAt(0),
  );
  return bytesToHex(sha256(bytes));
}

export async function isPinEnabled(context: ServiceContext): Promise<boolean> {
  return (await readSetting(context, PIN_SETTING)) !== null;
}

export async function setPin(
  context: ServiceContext,
  pin: string,
): Promise<void> {
  const salt = await context.database.read(sql =>
    generateRandomHex(sql, SALT_BYTE_COUNT),
  );
  await savePinFailureCount(context, 0);
  await writeSetting(context, PIN_SETTING, { salt, hash: hashPin(pin, salt) });
}

export function removePin(context: ServiceContext): Promise<void> {
  return writeSetting(context, PIN_SETTING, null);
}

/** Returns the seconds until `verifyPin` accepts another attempt. */
export function loadPinDelaySeconds(context: ServiceContext): Promise<number> {
  return getAttemptMutex(context).runExclusive(async () => {
    const { remainingDelayMs } = await updatePinAttempts(context);
    return Math.ceil(remainingDelayMs / SECOND_MS);
  });
}

/** Counts a wrong `pin`. During a delay it refuses any `pin`, without counting. */
export function verifyPin(
  context: ServiceContext,
  pin: string,
): Promise<boolean> {
  return getAttemptMutex(context).runExclusive(async () => {
    const { failureCount, remainingDelayMs } = await updatePinAttempts(context);
    const stored = await readSetting(context, PIN_SETTING);
    if (!stored || remainingDelayMs > 0) {
      return false;
    }
    const isCorrect = hashPin(pin, stored.salt) === stored.hash;
    await savePinFailureCount(context, isCorrect ? 0 : failureCount + 1);
    return isCorrect;
  });
}
