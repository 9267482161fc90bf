import { toIsoDate } from '../dates';
import type { ManualReading } from '../manual/types';
import type { LifeStage } from '../profile/types';
import { findReadingNotice } from './findReadingNotice';
import type { SafetyNotice } from './types';

/** A notice lasts as long as its reading can be a score input. */
export const READING_NOTICE_DAYS = 7;

/**
 * Returns the notices that no later reading has cleared. `readings` is oldest
 * first. A reading clears its own kind, and any glucose reading clears a low one.
 */
export function listReadingNotices(
  readings: readonly ManualReading[],
  lifeStage: LifeStage,
): SafetyNotice[] {
  const latestByKind = new Map(
    readings.map(reading => [reading.kind, reading]),
  );
  const latestGlucose = readings
    .filter(({ kind }) => kind.startsWith('glucose'))
    .at(-1);
  const notices = new Map<string, SafetyNotice>();
  for (const reading of latestByKind.values()) {
    const kind = findReadingNotice(reading, lifeStage);
    const isLowGlucose = kind === 'glucoseLow' || kind === 'glucoseVeryLow';
    if (kind && (!isLowGlucose || reading === latestGlucose)) {
      notices.set(kind, {
        kind,
        date: toIsoDate(reading.measuredAt),
        reading,
      });
    }
  }
  return [...notices.values()];
}
