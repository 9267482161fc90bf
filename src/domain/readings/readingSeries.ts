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

/** Bands send most series in order, which a scan confirms faster than a sort. */
function sortByTime(readings: StoredReading[]): StoredReading[] {
  let previousTime = -Infinity;
  for (const { measuredAt } of readings) {
    if (measuredAt < previousTime) {
      return readings.sort((left, right) => left.measuredAt - right.measuredAt);
    }
    previousTime = measuredAt;
  }
  return readings;
}

/** A step count only grows, so a lower one is an outdated copy. */
function supersedesStored(
  reading: StoredReading,
  stored: StoredReading,
): boolean {
  return reading.metric === 'steps'
    ? reading.value > stored.value
    : reading.value !== stored.value ||
        reading.coverageMin !== stored.coverageMin;
}

/**
 * Merges one metric's readings in a single pass, and appends those that are new
 * or changed to `changed`. `stored` and `incoming` are oldest first.
 */
function mergeSorted(
  stored: readonly StoredReading[],
  incoming: readonly StoredReading[],
  changed: StoredReading[],
): StoredReading[] {
  const merged: StoredReading[] = [];
  let storedIndex = 0;
  for (const reading of incoming) {
    let next = stored[storedIndex];
    while (next && next.measuredAt <= reading.measuredAt) {
      merged.push(next);
      next = stored[++storedIndex];
    }
    const last = merged[merged.length - 1];
    if (last?.measuredAt !== reading.measuredAt) {
      merged.push(reading);
      changed.push(reading);
    } else if (supersedesStored(reading, last)) {
      merged[merged.length - 1] = reading;
      changed.push(reading);
    }
  }
  return merged.concat(stored.slice(storedIndex));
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
  const changedReadings: StoredReading[] = [];
  for (const metric of BAND_METRICS) {
    series[metric] = mergeSorted(
      series[metric],
      sortByTime(incomingSeries[metric]),
      changedReadings,
    );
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
