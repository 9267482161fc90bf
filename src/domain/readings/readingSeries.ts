import type { Timestamp } from '../dates';
import { BAND_METRICS, type ReadingSeries, type StoredReading } from './types';

/** From `start` up to but not including `end`. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

function groupByMetric(readings: readonly StoredReading[]): ReadingSeries {
  const series: ReadingSeries = {
    hr: [],
    hrv: [],
    rhr: [],
    spo2: [],
    skinTemp: [],
    respRate: [],
    steps: [],
  };
  for (const reading of readings) {
    series[reading.metric].push(reading);
  }
  return series;
}

/** A step count only grows, so a lower one is an outdated copy. */
function supersedes(reading: StoredReading, stored: StoredReading): boolean {
  return reading.metric === 'steps'
    ? reading.value > stored.value
    : reading.value !== stored.value ||
        reading.coverageMin !== stored.coverageMin;
}

/** Merges one metric's readings in a single pass. Both lists are oldest first. */
function mergeSorted(
  stored: readonly StoredReading[],
  incoming: readonly StoredReading[],
): { merged: StoredReading[]; changed: StoredReading[] } {
  const merged: StoredReading[] = [];
  const changed: StoredReading[] = [];
  let storedIndex = 0;
  for (const reading of incoming) {
    let next = stored[storedIndex];
    while (next && next.measuredAt <= reading.measuredAt) {
      merged.push(next);
      next = stored[++storedIndex];
    }
    const last = merged.at(-1);
    if (last?.measuredAt !== reading.measuredAt) {
      merged.push(reading);
      changed.push(reading);
    } else if (supersedes(reading, last)) {
      merged[merged.length - 1] = reading;
      changed.push(reading);
    }
  }
  return { merged: merged.concat(stored.slice(storedIndex)), changed };
}

/**
 * Returns all readings as series, and those that `incoming` added or changed,
 * in the order in which to write them. `stored` is oldest first.
 */
export function mergeReadings(
  stored: readonly StoredReading[],
  incoming: readonly StoredReading[],
): { series: ReadingSeries; changedReadings: StoredReading[] } {
  const series = groupByMetric(stored);
  const incomingSeries = groupByMetric(incoming);
  let changedReadings: StoredReading[] = [];
  for (const metric of BAND_METRICS) {
    const { merged, changed } = mergeSorted(
      series[metric],
      incomingSeries[metric].sort(
        (left, right) => left.measuredAt - right.measuredAt,
      ),
    );
    series[metric] = merged;
    changedReadings = changedReadings.concat(changed);
  }
  return { series, changedReadings };
}

/** Returns the index of the first reading at or after `time`, by binary search. */
function findLowerBound(
  readings: readonly StoredReading[],
  time: Timestamp,
): number {
  let lowIndex = 0;
  let highIndex = readings.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((readings[middleIndex]?.measuredAt ?? Infinity) < time) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** `readings` must be ordered by time. */
export function sliceReadings(
  readings: readonly StoredReading[],
  { start, end }: TimeRange,
): StoredReading[] {
  return readings.slice(
    findLowerBound(readings, start),
    findLowerBound(readings, end),
  );
}
