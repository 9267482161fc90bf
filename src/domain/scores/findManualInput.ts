import { describeValues } from '../baseline/computeBaseline';
import {
  DAY_MS,
  getDayStart,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../dates';
import type { ManualReading } from '../manual/types';
import { compareInput } from './compareInput';
import type { InputKey, ScoreInput } from './types';

export const MANUAL_WINDOW_DAYS = 90;
const MANUAL_VALIDITY_DAYS = 7;
const MIN_EARLIER_ENTRIES = 3;

function getManualValue(reading: ManualReading, key: InputKey): number | null {
  if (reading.kind !== 'bloodPressure') {
    return reading.kind === key ? reading.value : null;
  }
  if (key === 'systolic') {
    return reading.value;
  }
  return key === 'diastolic' ? reading.diastolic : null;
}

/**
 * Returns the latest `key` entry of the 7 days up to `date`, compared with the
 * earlier entries of the last 90 days. `readings` is oldest first.
 */
export function findManualInput(
  key: InputKey,
  date: IsoDate,
  readings: readonly ManualReading[],
): ScoreInput | null {
  const dayEnd = getDayStart(date) + DAY_MS;
  const windowStart = dayEnd - MANUAL_WINDOW_DAYS * DAY_MS;
  const entries: { measuredAt: Timestamp; value: number }[] = [];
  for (const reading of readings) {
    const { measuredAt } = reading;
    const value = getManualValue(reading, key);
    if (value !== null && measuredAt >= windowStart && measuredAt < dayEnd) {
      entries.push({ measuredAt, value });
    }
  }
  const latest = entries.pop();
  if (!latest || latest.measuredAt < dayEnd - MANUAL_VALIDITY_DAYS * DAY_MS) {
    return null;
  }
  const earlierValues = entries.map(entry => entry.value);
  return {
    key,
    value: latest.value,
    source: 'manual',
    date: toIsoDate(latest.measuredAt),
    comparison:
      earlierValues.length >= MIN_EARLIER_ENTRIES
        ? compareInput(key, latest.value, describeValues(key, earlierValues))
        : null,
  };
}
