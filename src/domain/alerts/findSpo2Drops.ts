import { MINUTE_MS, type Timestamp } from '../dates';
import type { StoredReading } from '../readings/types';
import { computeMedian } from '../statistics';

export const SPO2_LIMIT_PERCENT = 92;
export const SPO2_MIN_DURATION_MS = 10 * MINUTE_MS;
const MAX_GAP_MS = 5 * MINUTE_MS;

interface Spo2Drop {
  endedAt: Timestamp;
  durationMin: number;
  medianValue: number;
}

function splitLowRuns(readings: readonly StoredReading[]): StoredReading[][] {
  const runs: StoredReading[][] = [];
  readings.forEach((reading, index) => {
    if (reading.value >= SPO2_LIMIT_PERCENT) {
      return;
    }
    const previous = readings[index - 1];
    const isContinuation =
      previous !== undefined &&
      previous.value < SPO2_LIMIT_PERCENT &&
      reading.measuredAt - previous.measuredAt <= MAX_GAP_MS;
    if (isContinuation) {
      runs.at(-1)?.push(reading);
    } else {
      runs.push([reading]);
    }
  });
  return runs;
}

/**
 * Returns each run of readings below 92 that spans 10 minutes with no gap
 * over 5. `readings` holds SpO2 only, oldest first, as does the result.
 */
export function findSpo2Drops(readings: readonly StoredReading[]): Spo2Drop[] {
  return splitLowRuns(readings).flatMap(run => {
    const endedAt = run.at(-1)?.measuredAt ?? 0;
    const durationMs = endedAt - (run[0]?.measuredAt ?? 0);
    if (durationMs < SPO2_MIN_DURATION_MS) {
      return [];
    }
    return {
      endedAt,
      durationMin: Math.round(durationMs / MINUTE_MS),
      medianValue: computeMedian(run.map(reading => reading.value)),
    };
  });
}
