import { NewerDatabaseError } from '../database/migrateDatabase';

/** The causes of a failed service call that have their own message. */
export type Failure = 'diskFull' | 'newerDatabase' | 'unknown';

/** The messages of SQLITE_FULL and ENOSPC. */
const DISK_FULL_PATTERN = /disk is full|no space left/i;

export function classifyFailure(error: unknown): Failure {
  if (error instanceof NewerDatabaseError) {
    return 'newerDatabase';
  }
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'unknown';
}
