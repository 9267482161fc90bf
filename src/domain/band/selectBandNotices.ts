import {
  countDaysBetween,
  DAY_MS,
  HOUR_MS,
  toIsoDate,
  type Timestamp,
} from '../dates';
import type { PairedBand, SyncProblem } from './types';

const LOW_BATTERY_PERCENT = 20;
const MEMORY_WARNING_DAYS = 2;
const NO_DATA_AFTER_MS = 12 * HOUR_MS;

export type BandNotice =
  | { kind: SyncProblem | 'wrongDate' | 'awaitingData' | 'noData' }
  | { kind: 'memoryFull' }
  /** `dayCount` is the days left after today; the band then overwrites data. */
  | { kind: 'memoryFilling'; dayCount: number }
  | { kind: 'lowBattery'; percent: number };

function selectSyncNotice(
  band: PairedBand,
  problem: SyncProblem | null,
  now: Timestamp,
): BandNotice | null {
  if (problem) {
    return { kind: problem };
  }
  if (band.lastMisdatedAt !== null && now - band.lastMisdatedAt < DAY_MS) {
    return { kind: 'wrongDate' };
  }
  const silenceMs = band.lastSyncAt - (band.lastReadingAt ?? band.pairedAt);
  if (silenceMs >= NO_DATA_AFTER_MS) {
    return { kind: 'noData' };
  }
  return band.lastReadingAt === null ? { kind: 'awaitingData' } : null;
}

function selectMemoryNotice(
  { memoryDays, lastSyncAt }: PairedBand,
  now: Timestamp,
): BandNotice | null {
  const oldestUnsyncedDate = toIsoDate(lastSyncAt);
  const dayCount =
    memoryDays - 1 - countDaysBetween(oldestUnsyncedDate, toIsoDate(now));
  if (memoryDays === 0 || dayCount > MEMORY_WARNING_DAYS) {
    return null;
  }
  return dayCount < 0
    ? { kind: 'memoryFull' }
    : { kind: 'memoryFilling', dayCount };
}

function selectBatteryNotice(
  { battery, lastSyncAt }: PairedBand,
  now: Timestamp,
): BandNotice | null {
  const isCurrent = now - lastSyncAt < DAY_MS;
  return isCurrent && battery !== null && battery <= LOW_BATTERY_PERCENT
    ? { kind: 'lowBattery', percent: battery }
    : null;
}

/** Returns what she should know about `band`, most pressing first. */
export function selectBandNotices(
  band: PairedBand,
  problem: SyncProblem | null,
  now: Timestamp,
): BandNotice[] {
  return [
    selectSyncNotice(band, problem, now),
    // The warning waits for a failed sync, since a successful one clears it.
    problem && selectMemoryNotice(band, now),
    selectBatteryNotice(band, now),
  ].filter(notice => notice !== null);
}
